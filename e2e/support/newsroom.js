// A feed with the real tournament, and articles and pictures that a test writes.
import { createHash } from 'node:crypto';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { inPackage } from '../../server/cli/options.js';
import { folderWith, writeFiles } from '../../server/test/folders.js';
import { startStandIn } from './standIn.js';

const noise = (seed, length) =>
  createHash('shake256', { outputLength: length }).update(String(seed)).digest();

const SYLLABLES = 'ba ca ción de do el es go la li ma men mi na no pa que ra re se ta ti to un'.split(' ');
const VOCABULARY = Array.from({ length: 4096 }, (_, word) =>
  [...noise(word, 1 + (word % 4))].map((byte) => SYLLABLES[byte % SYLLABLES.length]).join(''),
);

/** Ten paragraphs of 100 words, which compress about as well as a match report does. */
export function report(seed) {
  const words = [...noise(seed, 1000)].map((byte, at, all) => VOCABULARY[(byte * all.at(at - 1)) % 4096]);
  return Array.from({ length: 10 }, (_, at) => `${words.slice(at * 100, (at + 1) * 100).join(' ')}.`).join(
    '\n\n',
  );
}

/** Blotches that weigh what a photograph does. */
export const photograph = (seed, width = 720, height = 480) =>
  sharp(noise(seed, 60 * 40 * 3), { raw: { width: 60, height: 40, channels: 3 } })
    .resize(width, height, { fit: 'fill' })
    .jpeg()
    .toBuffer();

export async function startNewsroom(files) {
  const folder = folderWith(files);
  cpSync(inPackage('content'), folder, {
    recursive: true,
    filter: (from) => !/(articles|pictures)$/.test(from),
  });
  const feed = await startStandIn('--content', folder);
  return {
    ...feed,
    publish: (more) => writeFiles(folder, more),
    withdraw: (file) => rmSync(path.join(folder, file)),
  };
}
