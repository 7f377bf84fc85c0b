// From a phone's photo to a file in pictures/.
import { readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { idOfFile } from '../../server/content/fileNames.js';
import { listKind } from '../../server/content/folder.js';
import { renderPicture } from '../../server/content/images.js';
import { KINDS } from '../../server/content/kinds.js';
import { contentHash } from '../../server/hash.js';
import { replaceFile } from '../files/replaceFile.js';
import { Refusal } from '../refusal.js';
import { checkRoomFor } from './checks.js';

export const MAX_PHOTO_BYTES = 20_000_000;
// The largest that phones' cameras make by default is 108.
const MAX_MEGAPIXELS = 110;
// Twice what the feed serves, so that its own scaling starts from enough detail.
const KEPT_BOX = { width: 1440, height: 5760, fit: 'inside', withoutEnlargement: true };

// An unfinished form may still name a photo that is newer than this.
const UNUSED_AFTER_MS = 7 * 24 * 60 * 60_000;
const UPLOADED = /photo-[a-z0-9-]+/g;

// How a JPEG, a PNG and a WebP begin, in hexadecimal.
const SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

const isPhoto = (chunks) => SIGNATURE.test(Buffer.concat(chunks, SIGNATURE_BYTES).toString('hex'));

/** Refuses a file of another format at its first bytes, without waiting for the rest. */
async function receive(stream) {
  const chunks = [];
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    chunks.push(chunk);
    if (stream.bytesRead >= SIGNATURE_BYTES && !isPhoto(chunks)) break;
  }
  stream.resume();
  if (!isPhoto(chunks)) throw new Refusal('notPhoto');
  if (stream.truncated) throw new Refusal('tooLarge');
  return Buffer.concat(chunks);
}

/** sharp writes no metadata unless asked, so the place where the photo was taken is left behind. */
const upright = (original) =>
  sharp(original, { limitInputPixels: MAX_MEGAPIXELS * 1e6 })
    .autoOrient()
    .resize(KEPT_BOX)
    .webp({ quality: 85, effort: 2 })
    .toBuffer();

function refuseBroken(error) {
  throw error instanceof Refusal ? error : new Refusal('brokenPhoto');
}

/** Deletes the old uploads that no article names. It reads the files' text, so that a broken article counts too. */
async function deleteUnused({ folder, now }, pictures) {
  const unused = new Map(
    [...pictures].filter(([id, { file }]) => id.match(UPLOADED)?.[0] === id && file.endsWith('.webp')),
  );
  for (const { file } of (await listKind(folder, 'articles')).files.values()) {
    const text = await readFile(path.join(folder, file), 'utf8');
    for (const id of text.match(UPLOADED) ?? []) unused.delete(id);
  }
  for (const { id, file } of unused.values()) {
    if (now() - (await stat(path.join(folder, file))).mtimeMs < UNUSED_AFTER_MS) continue;
    await rm(path.join(folder, file), { force: true });
    pictures.delete(id);
  }
}

/** Resolves to the picture's `name`. It comes from the bytes, so a photo that is sent twice is kept once. */
export async function savePhoto({ folder, now }, stream) {
  const bytes = await receive(stream).then(upright).catch(refuseBroken);
  const id = idOfFile(`photo-${contentHash(bytes)}`);
  const { files } = await listKind(folder, 'pictures');
  if (files.size >= KINDS.pictures.maxFiles) await deleteUnused({ folder, now }, files);
  checkRoomFor('pictures', id, files);
  await replaceFile(path.join(folder, 'pictures', `${id}.webp`), () => ({ bytes }));
  return { name: `${id}.webp` };
}

/** The WebP that the feed serves for the picture that an article names, unless it is missing or broken. */
export async function servedPicture({ folder }, name) {
  const { file } = (await listKind(folder, 'pictures')).files.get(idOfFile(name)) ?? {};
  const picture = file && (await renderPicture(path.join(folder, file)).catch(() => undefined));
  return picture?.full.bytes;
}
