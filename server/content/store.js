// The content in service: for each file, the last version that was good.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { id as idSchema } from '../../contract/index.js';
import { withPictures } from './articleBody.js';
import { listFiles } from './folder.js';
import { idOfFile } from './fileNames.js';
import { KINDS } from './kinds.js';
import { REFERENCE_CHECKS } from './references.js';
import { ContentError } from './text.js';

export const describeFault = ({ file, field, cause }) => `${file}: ${field}: ${cause}`;

const byKind = (make) => Object.fromEntries(Object.keys(KINDS).map((kind) => [kind, make(kind)]));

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
  // For each kind, by path: { id, version, latest, faults, published }. `latest` is what the file holds
  // now, and is unset while the file is broken or not yet read.
  const shelves = byKind(() => new Map());

  async function reread(file, listed, entry) {
    const outcome = await readRecord(folder, file, { ...listed, id: entry.id }).then(
      (latest) => ({ latest, faults: [] }),
      (error) => ({
        latest: undefined,
        faults: error.faults ?? [['file', `cannot be read (${error.code ?? error.message})`]],
      }),
    );
    Object.assign(entry, outcome, { version: listed.version });
  }

  function publish() {
    const faults = [];
    const records = byKind(() => new Map());
    // A reference to a file that exists but is broken is that file's fault, and holds nothing else back.
    const ids = byKind((kind) => new Set([...shelves[kind].values()].map(({ id }) => id)));

    function admit(kind, entry, report) {
      if (records[kind].has(entry.id)) return report('name of file', `another file has the id “${entry.id}”`);
      const check = entry.latest && REFERENCE_CHECKS[kind];
      const slips = check ? [...check(entry.latest, { records, ids })] : entry.faults;
      for (const slip of slips) report(...slip);
      if (slips.length === 0) entry.published = entry.latest;

      const { id, published } = entry;
      if (!published) return;
      records[kind].set(
        id,
        kind === 'articles' ? withPictures(published, { records, ids }, report) : published,
      );
    }

    for (const [kind, shelf] of Object.entries(shelves)) {
      for (const [file, entry] of shelf)
        admit(kind, entry, (field, cause) => faults.push({ file, field, cause }));
    }
    const content = byKind((kind) => [...records[kind].values()]);
    content.pictures = content.pictures.flatMap(({ full, thumbnail }) => [full, thumbnail]);
    return { content, faults };
  }

  /** Brings in what changed on disk, among the files for which `isDue(file, kind)` holds. */
  async function load(files = listFiles(folder), isDue = () => true) {
    for (const [kind, shelf] of Object.entries(shelves)) {
      for (const file of shelf.keys()) if (!files.has(file) && isDue(file, kind)) shelf.delete(file);
    }

    const excess = [];
    for (const [file, { kind }] of files) {
      const { maxFiles } = KINDS[kind];
      if (shelves[kind].has(file)) continue;
      if (shelves[kind].size < maxFiles) shelves[kind].set(file, { id: idOfFile(file), faults: [] });
      else excess.push({ file, field: 'file', cause: `is past the limit of ${maxFiles} for ${kind}` });
    }

    for (const [file, listed] of files) {
      const entry = shelves[listed.kind].get(file);
      if (entry && entry.version !== listed.version && isDue(file, listed.kind))
        await reread(file, listed, entry);
    }
    const { content, faults } = publish();
    return { content, faults: [...faults, ...excess], fileCount: files.size };
  }

  return { folder, load };
}
