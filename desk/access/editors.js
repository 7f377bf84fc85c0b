// The editors who have a link. Each is a file in the state folder that holds the name and is called by the key's
// hash. Nothing is cached, so a running desk follows a change at once.
import { createHash, randomBytes } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

export const newKey = () => randomBytes(16).toString('hex');

export const hashOf = (key) => createHash('sha256').update(key).digest('hex');

const folderIn = (stateFolder) => path.join(stateFolder, 'editors');

// Whoever removes José may type “jose”.
const { compare } = new Intl.Collator('en', { sensitivity: 'base' });

function allEditors(stateFolder) {
  const folder = folderIn(stateFolder);
  return (statSync(folder, { throwIfNoEntry: false }) ? readdirSync(folder) : [])
    .filter((file) => /^[0-9a-f]{64}$/.test(file))
    .map((file) => path.join(folder, file))
    .map((file) => ({ file, name: readFileSync(file, 'utf8') }));
}

const editorsNamed = (stateFolder, name) =>
  allEditors(stateFolder).filter((editor) => compare(editor.name, name) === 0);

export const listEditors = (stateFolder) =>
  allEditors(stateFolder)
    .map(({ name }) => name)
    .sort(compare);

/** Gives the new editor's key, or undefined if the name is taken. */
export function addEditor(stateFolder, name) {
  if (editorsNamed(stateFolder, name).length > 0) return undefined;
  const [folder, key] = [folderIn(stateFolder), newKey()];
  // Root may add an editor, under any umask, and the desk's own user must still be able to read it.
  if (mkdirSync(folder, { recursive: true, mode: 0o700 })) chmodSync(folder, 0o755);
  writeFileAtomic.sync(path.join(folder, hashOf(key)), name, { mode: 0o644 });
  return key;
}

/** Gives whether there was such an editor. */
export function removeEditor(stateFolder, name) {
  const editors = editorsNamed(stateFolder, name);
  for (const { file } of editors) rmSync(file);
  return editors.length > 0;
}

/** The name of the editor who has this key, if any. */
export function editorWithKey(stateFolder, key) {
  const file = path.join(folderIn(stateFolder), hashOf(key));
  return existsSync(file) ? readFileSync(file, 'utf8') : undefined;
}
