// Crests and article pictures, in the sizes and formats that phones get.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';
import { contentHash } from '../hash.js';
import { ContentError } from './text.js';

const CREST_SIZE = 96;
// Tall enough for a long infographic to stay legible.
const PICTURE_BOX = { width: 720, height: 2880 };
const THUMBNAIL_BOX = { width: 256, height: 256 };
// The app refuses a larger one.
const MAX_PICTURE_BYTES = 500_000;
const MAX_MEGAPIXELS = 50;

const flagsPackage = createRequire(import.meta.url).resolve('circle-flags/package.json');

// Each image is rendered once, so libvips' own cache would only hold memory.
sharp.cache(false);

export const flagFile = (flag) => path.join(path.dirname(flagsPackage), 'flags', `${flag}.svg`);

/** Named after the flag, so that the address changes when a team's flag does. */
export const crestUrlOf = (team) => `/crests/${team.flag}.png`;

export const renderCrest = async (flag) =>
  sharp(await readFile(flagFile(flag)))
    .resize(CREST_SIZE, CREST_SIZE)
    .png({ palette: true })
    .toBuffer();

async function rendition(image) {
  const bytes = await image.webp({ quality: 70 }).toBuffer();
  return { url: `/pictures/${contentHash(bytes)}.webp`, bytes };
}

const within = (image, box) => image.resize({ ...box, fit: 'inside', withoutEnlargement: true });

async function fullRendition(image, { width, height }) {
  const full = await rendition(within(image, { width, height }));
  if (full.bytes.length <= MAX_PICTURE_BYTES) return full;
  return fullRendition(image, { width: Math.round(width * 0.8), height: Math.round(height * 0.8) });
}

/** `full` and `thumbnail`: whole, upright, no larger than a phone needs, and without the camera's metadata. */
export async function renderPicture(original) {
  try {
    const upright = sharp(original, { limitInputPixels: MAX_MEGAPIXELS * 1e6 }).autoOrient();
    const full = await fullRendition(upright, PICTURE_BOX);
    return { full, thumbnail: await rendition(within(sharp(full.bytes), THUMBNAIL_BOX)) };
  } catch {
    throw new ContentError({
      part: 'picture',
      code: 'brokenPicture',
      values: { megapixels: MAX_MEGAPIXELS },
    });
  }
}
