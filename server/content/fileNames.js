import path from 'node:path';

/** Text in plain lower case, with hyphens for all but letters and digits. */
export const slugOf = (text) =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');

/** `Crónica final.md` is `cronica-final`. */
export const idOfFile = (file) => slugOf(path.parse(file).name);
