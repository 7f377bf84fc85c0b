// Which files a content folder holds, and which of them are not read.
import { readdirSync, statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { id as idSchema } from '../../contract/index.js';
import { idOfFile } from './fileNames.js';
import { KINDS } from './kinds.js';
import { inTurns } from './pace.js';

// What editors, file managers and atomic writers leave beside the real files.
const TEMPORARY =
  /^[.~#]|~$|\.(tmp|swp|bak|part|filepart|crdownload|(ya?ml|json|md)\.\d+)$|^(thumbs\.db|desktop\.ini)$/i;
// What a newsroom may keep at the top for its own use.
const OWN_USE = /^(_|readme|l[eé]eme|lost\+found$)/i;

const PLACES = Object.entries(KINDS).map(([kind, { isSingle }]) => (isSingle ? `${kind}.yaml` : `${kind}/`));

const withoutTemporary = (names) => names.filter((name) => !TEMPORARY.test(name)).sort();

export function statOf(file) {
  try {
    return statSync(file, { throwIfNoEntry: false });
  } catch {
    // Such as a link that leads round in a circle.
    return undefined;
  }
}

/** Changes whenever the file is written. */
export const versionOf = (stats) => stats && `${stats.ino} ${stats.ctimeMs} ${stats.size}`;

function kindAtTop(folder, name) {
  if (KINDS[idOfFile(name)]?.isSingle) return idOfFile(name);
  const kind = name.toLowerCase();
  return Object.hasOwn(KINDS, kind) && statOf(path.join(folder, name))?.isDirectory() ? kind : undefined;
}

/** The top of the folder: `namesOf(kind)` that hold a kind, the `strays` that are not read, and the `error` if it is not there. */
export function layoutOf(folder) {
  let names = [];
  let error;
  try {
    names = withoutTemporary(readdirSync(folder));
  } catch ({ code }) {
    error = code;
  }
  const places = names.map((name) => ({ name, kind: kindAtTop(folder, name) }));
  return {
    error,
    namesOf: (kind) => places.filter((place) => place.kind === kind).map(({ name }) => name),
    strays: places
      .filter(({ name, kind }) => !kind && !OWN_USE.test(name))
      .map(({ name }) => ({ file: name, part: 'place', code: 'misplaced', values: { places: PLACES } })),
  };
}

export const endingOf = (file) => path.extname(file).toLowerCase();

function namingFault(file, id, stats, { endings }) {
  if (!stats.isFile()) return { code: 'notAFile' };
  if (!endings.includes(endingOf(file))) {
    return { code: 'wrongEnding', values: { endings: endings.slice(0, -1), lastEnding: endings.at(-1) } };
  }
  if (!idSchema.safeParse(id).success) return { code: 'badFileName' };
  return undefined;
}

/**
 * Of two files with one id, the lower is read: the plainly named one, then the one with the usual ending.
 * It depends on nothing but names, so that every process agrees, before a restart and after.
 */
function rankOf({ file, id }, kind) {
  const { isSingle, endings } = KINDS[kind];
  const isPlain = file === (isSingle ? id : `${kind}/${id}`) + endingOf(file);
  return (isPlain ? 0 : endings.length) + endings.indexOf(endingOf(file));
}

async function pathsOf(folder, kind) {
  const names = layoutOf(folder).namesOf(kind);
  if (KINDS[kind].isSingle) return names;
  const inner = async (name) =>
    withoutTemporary(await readdir(path.join(folder, name))).map((file) => `${name}/${file}`);
  return (await Promise.all(names.map(inner))).flat();
}

/** One kind's `files`, as `{ file, id, size, version }` by id, and its `strays`, as faults. */
export async function listKind(folder, kind) {
  const files = new Map();
  const strays = [];
  const refuse = ({ file, id }, cause) => strays.push({ file, kind, id, part: 'name', ...cause });

  await inTurns(await pathsOf(folder, kind), (file) => {
    const stats = statOf(path.join(folder, file));
    // It went after the listing, or it is a link that leads nowhere.
    if (!stats) return;
    const listed = { file, id: idOfFile(file), size: stats.size, version: versionOf(stats) };
    const cause = namingFault(file, listed.id, stats, KINDS[kind]);
    const sameId = files.get(listed.id);
    if (cause) refuse(listed, cause);
    else if (!sameId) files.set(listed.id, listed);
    else {
      const [winner, loser] = [sameId, listed].sort((a, b) => rankOf(a, kind) - rankOf(b, kind));
      files.set(listed.id, winner);
      refuse(loser, { code: 'duplicateId', values: { file: winner.file, id: winner.id } });
    }
  });
  return { files, strays };
}
