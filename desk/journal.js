// Every entry that the desk has saved, with its editor and its time: a file of JSON lines that only grows.
//
// An entry's record is flushed before its content file is replaced, and a line `{ request, isSaved }` follows.
// If a crash comes between the two, the content file's hash tells whether it was replaced.
import * as fs from 'node:fs';
import path from 'node:path';
import { contentHash } from '../server/hash.js';
import { bytesOf, flushFolder, replaceFile } from './files/replaceFile.js';

const NEW_LINE = 0x0a;

const hashOf = (bytes) => (bytes ? contentHash(bytes) : '');

function parsed(line) {
  try {
    return [JSON.parse(line)];
  } catch {
    // A crash or a full disk cut this line short, so its entry was never saved.
    return [];
  }
}

/** It is private, unless its folder has been opened to a group so that two people's desks can share it. */
function create(file) {
  if (fs.existsSync(file)) return;
  const folder = path.dirname(file);
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  fs.appendFileSync(file, '');
  fs.chmodSync(file, fs.statSync(folder).mode & 0o660);
  flushFolder(folder);
}

export function openJournal({ contentFolder, stateFolder, now }) {
  const journalFile = path.join(stateFolder, `journal-${contentHash(fs.realpathSync(contentFolder))}.jsonl`);
  create(journalFile);

  /** By request: the latest record, which may not have been saved. */
  const records = new Map();
  const unsettled = new Set();
  /** By kind and id: the saved records, oldest first. */
  const savedRecords = new Map();
  let bytesRead = 0;

  function take(line) {
    if (line.entry) records.set(line.request, { ...line, isSaved: false });
    if (line.isSaved === undefined) return void unsettled.add(line.request);
    unsettled.delete(line.request);
    const record = records.get(line.request);
    if (!line.isSaved || !record || record.isSaved) return;
    record.isSaved = true;
    const key = `${record.kind}/${record.id}`;
    savedRecords.set(key, [...(savedRecords.get(key) ?? []), record]);
  }

  function withJournal(act) {
    const descriptor = fs.openSync(journalFile, 'a+', 0o600);
    try {
      return act(descriptor);
    } finally {
      fs.closeSync(descriptor);
    }
  }

  /** Another desk may share the file. Gives whether it ends in a whole line. */
  function readNewLines(descriptor) {
    const { size } = fs.fstatSync(descriptor);
    if (size < bytesRead) bytesRead = 0;
    const bytes = Buffer.alloc(size - bytesRead);
    fs.readSync(descriptor, bytes, 0, bytes.length, bytesRead);
    const end = bytes.lastIndexOf(NEW_LINE) + 1;
    bytesRead += end;
    bytes.toString('utf8', 0, end).split('\n').filter(Boolean).flatMap(parsed).forEach(take);
    return end === bytes.length;
  }

  const append = (line) =>
    withJournal((descriptor) => {
      const start = readNewLines(descriptor) ? '' : '\n';
      fs.writeFileSync(descriptor, Buffer.from(`${start}${JSON.stringify(line)}\n`));
      if (line.entry) fs.fsyncSync(descriptor);
      readNewLines(descriptor);
    });

  function settle(request, isSaved) {
    try {
      append({ request, isSaved });
    } catch {
      // The entry itself is safe, and the hash settles it again after a restart.
      take({ request, isSaved });
    }
  }

  function refresh() {
    withJournal(readNewLines);
    for (const request of [...unsettled]) {
      const { file, hashBefore } = records.get(request);
      settle(request, hashOf(bytesOf(path.join(contentFolder, file))) !== hashBefore);
    }
    return bytesRead;
  }

  refresh();

  return {
    /** Takes in what another desk has added. Gives a number that changes with each entry. */
    refresh,

    /** The saved records of one file, oldest first. */
    recordsOf: (kind, id) => savedRecords.get(`${kind}/${id}`) ?? [],

    /** The saved records of each file of a kind. */
    histories: (kind) => [...savedRecords.values()].filter(([first]) => first.kind === kind),

    /**
     * Changes `file`, in the content folder, unless this `request` has been saved before. `change(bytes)` is as
     * for `replaceFile`, and gives `{ bytes, answer, changes }`. Resolves to the request's first `answer`.
     */
    async save({ request, editor, kind, id, file, entry }, change) {
      function changeOnce(bytes) {
        refresh();
        const earlier = records.get(request);
        return earlier?.isSaved ? { bytes, answer: earlier.answer, isRepeat: true } : change(bytes);
      }

      function recordAround(commit, { bytes, answer, changes, isRepeat }, before) {
        if (isRepeat) return commit();
        const time = new Date(now()).toISOString();
        const record = { time, editor, request, kind, id, file, entry, answer, changes };
        const hashBefore = hashOf(before);
        if (hashOf(bytes) === hashBefore) {
          append({ ...record, isSaved: true });
          return commit();
        }
        append({ ...record, hashBefore });
        const isSaved = commit();
        settle(request, isSaved);
        return isSaved;
      }

      return (await replaceFile(path.join(contentFolder, file), changeOnce, recordAround)).answer;
    },
  };
}
