import path from 'node:path';

/** A file's name without its ending, in plain lower case: `Crónica final.md` is `cronica-final`. */
export const idOfFile = (file) =>
  path
    .parse(file)
    .name.normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
