// The content in service: for each file, the last version that was good.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { id as idSchema } from '../../contract/index.js';
import { withPictures } from './articlePictures.js';
import { listFiles } from './folder.js';
import { KINDS, idOfFile } from './kinds.js';
import { REFERENCE_CHECKS } from './references.js';
import { ContentError } from './text.js';

export const describeFault = ({ file, field, cause }) => `${file}: ${field}: ${cause}`;

async function readRecord(folder, file, { kind, size, id }) {
  const { endings, maxBytes, read } = KINDS[kind];
  if (!endings.includes(path.extname(file).toLowerCase())) {
    throw ContentError.of('name of file', `must end in ${endings.join(' or ')}`);
  }
  if (!idSchema.safeParse(id).success) {
    throw ContentError.of('name of file', 'must have 1 to 120 letters or digits, and be no reserved word');
  }
  if (size > maxBytes) throw ContentError.of('size', `${size} bytes is over the limit of ${maxBytes}`);
  return read(readFileSync(path.join(folder, file)), id);
}

export function createContentStore(folder) {
  // By path: { kind, id, version, latest, faults, published }. `latest` is unset while the file is broken.
  const entries = new Map();

  async function reread(file, listed) {
    const entry = entries.get(file) ?? { kind: listed.kind, id: idOfFile(file) };
    entries.set(file, Object.assign(entry, listed, { latest: undefined, faults: [] }));
    try {
      entry.latest = await readRecord(folder, file, entry);
    } catch (error) {
      entry.faults = error.faults ?? [['file', `cannot be read (${error.code ?? error.message})`]];
    }
  }

  function publish() {
    const faults = [];
    const records = Object.fromEntries(Object.keys(KINDS).map((kind) => [kind, new Map()]));
    const filesOf = (kind) => [...entries].filter(([, entry]) => entry.kind === kind);
    const known = { teams: records.teams, matchIds: new Set(filesOf('matches').map(([, { id }]) => id)) };

    for (const [kind, { maxFiles }] of Object.entries(KINDS)) {
      for (const [file, entry] of filesOf(kind)) {
        const report = (field, cause) => faults.push({ file, field, cause });
        if (records[kind].has(entry.id)) report('name of file', `another file already has the id “${entry.id}”`);
        else if (records[kind].size >= maxFiles) report('file', `is past the limit of ${maxFiles} in ${kind}`);
        else {
          const slips = entry.latest ? [...(REFERENCE_CHECKS[kind]?.(entry.latest, known) ?? [])] : entry.faults;
          for (const slip of slips) report(...slip);
          if (slips.length === 0) entry.published = entry.latest;
          if (!entry.published) continue;
          const isArticle = kind === 'articles';
          records[kind].set(
            entry.id,
            isArticle ? withPictures(entry.published, records.pictures, report) : entry.published,
          );
        }
      }
    }
    const content = Object.fromEntries(Object.entries(records).map(([kind, byId]) => [kind, [...byId.values()]]));
    return { content, faults, fileCount: entries.size };
  }

  /** Brings in what changed on disk, except the files that `isSettled` says are still being written. */
  async function load(files = listFiles(folder), isSettled = () => true) {
    for (const file of entries.keys()) {
      if (!files.has(file) && isSettled(file)) entries.delete(file);
    }
    for (const [file, listed] of files) {
      if (entries.get(file)?.version !== listed.version && isSettled(file)) await reread(file, listed);
    }
    return publish();
  }

  return { folder, load };
}
