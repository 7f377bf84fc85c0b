// The records of one kind: for each id, the last version of its file that was good.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { contentHash } from '../hash.js';
import { endingOf, listKind, statOf, versionOf } from './folder.js';
import { KINDS } from './kinds.js';
import { inTurns } from './pace.js';
import { ContentError } from './text.js';

const unreadable = (error) => ({ code: 'unreadable', values: { error: error.code ?? error.message } });
const faultsOf = (error) => error.faults ?? [{ part: 'file', ...unreadable(error) }];

/**
 * `check(record)` gives the references that hold a record back. `onChange({ file, isGone })` hears of each
 * save that enters service, and each file that leaves it.
 */
export function createCollection({ folder, kind, lastGood, check, onChange }) {
  const { read, maxBytes, maxFiles, isRendered } = KINDS[kind];
  // By id: { file, version, hash, latest, faults, record }. `latest` is what the file reads as now, and is
  // unset while it is broken; `record` is what is served.
  const entries = new Map();
  let strays = [];
  let isFirstRefresh = true;
  // Cached until something changes, so that the store can compare by identity.
  let view;
  let records;

  const statIn = (file) => statOf(path.join(folder, file));

  function serve(entry, record) {
    entry.record = record;
    records = view = undefined;
  }

  function restoreText(id, entry) {
    const copy = lastGood.recall(kind, id);
    try {
      if (copy) serve(entry, read(copy.bytes, id, endingOf(copy.file)).record);
    } catch {
      // A copy that an earlier release accepted may not be good now.
    }
  }

  function restoreRendering(id, entry) {
    const { record, version, hash } = lastGood.recall(kind, id) ?? {};
    if (!record) return;
    Object.assign(entry, { version, hash });
    serve(entry, record);
  }

  function serveIfGood(id, entry) {
    const { latest } = entry;
    const refusals = latest && check(latest.record);
    if (latest) entry.faults = [...latest.faults, ...refusals];
    view = undefined;
    if (!latest || refusals.length > 0) {
      if (!entry.record && !isRendered) restoreText(id, entry);
    } else if (latest.copy) {
      // The copy is written first, so that anything served also survives a crash.
      lastGood.keep(kind, id, latest.copy);
      latest.copy = undefined;
      serve(entry, latest.record);
      if (entry.version !== entry.versionAtStart) onChange({ file: entry.file });
    }
  }

  async function reread({ file, id, size, version }) {
    const entry = entries.get(id);
    const isAsListed = () => versionOf(statIn(file)) === version;
    let outcome, hash;
    try {
      if (size > maxBytes)
        throw new ContentError({ part: 'size', code: 'tooLarge', values: { size, limit: maxBytes } });
      const bytes = readFileSync(path.join(folder, file));
      if (!isAsListed()) return;
      hash = contentHash(bytes);
      if (hash === entry.hash && file === entry.file) {
        entry.version = version;
        return;
      }
      const { record, faults } = await read(bytes, id, endingOf(file));
      const copy = { file, version, hash, ...(isRendered ? { record } : { bytes }) };
      outcome = { version, latest: { record, faults, copy } };
    } catch (error) {
      if (!isAsListed()) return;
      // A read that the system refused is tried again at the next refresh.
      outcome = { version: error.syscall ? undefined : version, latest: undefined, faults: faultsOf(error) };
    }
    Object.assign(entry, outcome, { file, hash });
    serveIfGood(id, entry);
  }

  function remove(id) {
    const entry = entries.get(id);
    entries.delete(id);
    lastGood.forget(kind, id);
    records = view = undefined;
    if (entry?.record) onChange({ file: entry.file, isGone: true });
  }

  function addEntry(listed, refuse) {
    const { file, id, version } = listed;
    if (entries.has(id)) return;
    if (entries.size >= maxFiles) {
      refuse({ file, kind, id, part: 'file', code: 'tooManyFiles', values: { limit: maxFiles, kind } });
      return;
    }
    entries.set(id, { file, faults: [], versionAtStart: isFirstRefresh ? version : undefined });
    view = undefined;
    if (isRendered) restoreRendering(id, entries.get(id));
  }

  function setStrays(faults) {
    if (JSON.stringify(faults) !== JSON.stringify(strays)) [strays, view] = [faults, undefined];
  }

  /**
   * Brings in what changed on disk. `mayRemove(count)` says whether the files that are missing may go now.
   * Changed files are read after `settle()`, unless they have changed again, for as long as `mayRead()`;
   * `onRead()` follows each.
   */
  async function refresh({ mayRemove = () => true, mayRead = () => true, settle, onRead } = {}) {
    const listing = await listKind(folder, kind).catch((error) => {
      if (!error.syscall) throw error;
      if (error.code === 'ENOENT') return;
      setStrays([{ file: `${kind}/`, kind, part: 'folder', ...unreadable(error) }]);
    });
    if (!listing) return;
    const { files, strays: found } = listing;

    const missing = (isFirstRefresh ? lastGood.idsOf(kind) : [...entries.keys()]).filter(
      (id) => !files.has(id),
    );
    if (isFirstRefresh || mayRemove(missing.length)) await inTurns(missing, remove);
    await inTurns(files.values(), (listed) => addEntry(listed, (fault) => found.push(fault)));
    isFirstRefresh = false;

    const changed = [...files.values()].filter(({ file, id, version }) => {
      const entry = entries.get(id);
      return entry && (entry.version !== version || entry.file !== file);
    });
    if (changed.length > 0 || found.length > strays.length) await settle?.();
    setStrays(found.filter(({ file }) => statIn(file)));
    // A save by delete and rename must not briefly hand the id to another file that has it too.
    const isBack = (old, file) =>
      old !== file &&
      !found.some((stray) => stray.file === old) &&
      statIn(old) &&
      statIn(old).ino !== statIn(file)?.ino;
    await inTurns(changed, async (listed) => {
      if (!mayRead() || isBack(entries.get(listed.id).file, listed.file)) return;
      await reread(listed);
      onRead?.();
    });
  }

  function buildView() {
    const all = [...entries];
    records ??= all.flatMap(([, { record }]) => record ?? []);
    const faults = all.flatMap(([id, { file, faults }]) =>
      faults.map((fault) => ({ file, kind, id, ...fault })),
    );
    return {
      records,
      ids: new Set(entries.keys()),
      faults: [...faults, ...strays],
      fileCount: entries.size + strays.length,
    };
  }

  return {
    refresh,
    /** To be called when what `check` consults has changed. */
    recheck: () => entries.forEach((entry, id) => entry.latest && serveIfGood(id, entry)),
    view: () => (view ??= buildView()),
    fileOf: (id) => entries.get(id)?.file,
  };
}
