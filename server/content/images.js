// Crests and article pictures, in the sizes and formats that phones get.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import sharp from 'sharp';
import { contentHash } from '../hash.js';
import { ContentError } from './text.js';

const CREST_SIZE = 96;
const PICTURE_BOX = { width: 720, height: 1080 };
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

/** Upright, no larger than a phone needs, and without the camera's metadata. */
export async function renderPicture(original) {
  try {
    const bytes = await sharp(original, { limitInputPixels: MAX_MEGAPIXELS * 1e6 })
      .autoOrient()
      .resize({ ...PICTURE_BOX, fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 70 })
      .toBuffer();
    return { url: `/pictures/${contentHash(bytes)}.webp`, bytes };
  } catch (error) {
    throw ContentError.of(
      'picture',
      `must be a whole image of at most ${MAX_MEGAPIXELS} megapixels (${error.message.split('\n')[0]})`,
    );
  }
}
