// Which files a content folder holds.
import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { idOfFile } from './fileNames.js';
import { KINDS } from './kinds.js';

// What editors and file managers leave beside the real files.
const LITTER = /^[.~#]|~$|\.(tmp|swp|bak|part|crdownload)$|^(thumbs\.db|desktop\.ini)$/i;

const namesIn = (folder) =>
  readdirSync(folder)
    .filter((name) => !LITTER.test(name))
    .sort();

function statOf(file) {
  try {
    return statSync(file);
  } catch {
    // It went between the listing and now, or it is a link that leads nowhere.
    return undefined;
  }
}

/** Each content file by its path in the folder, with a `version` that changes whenever it is written. */
export function listFiles(folder) {
  const files = new Map();
  function add(kind, file) {
    const stats = statOf(path.join(folder, file));
    if (stats)
      files.set(file, { kind, size: stats.size, version: `${stats.ino} ${stats.ctimeMs} ${stats.size}` });
  }

  for (const name of namesIn(folder)) {
    const kind = name.toLowerCase();
    if (['jackpot', 'publisher'].includes(idOfFile(name))) add(idOfFile(name), name);
    else if (Object.hasOwn(KINDS, kind) && statOf(path.join(folder, name))?.isDirectory()) {
      for (const inner of namesIn(path.join(folder, name))) add(kind, `${name}/${inner}`);
    }
  }
  return files;
}
