// An answer whose bytes are made once, however many phones ask for it.
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { contentHash } from '../hash.js';

const COMPRESSORS = {
  br: (bytes) =>
    brotliCompressSync(bytes, {
      params: { [constants.BROTLI_PARAM_QUALITY]: 6, [constants.BROTLI_PARAM_SIZE_HINT]: bytes.length },
    }),
  gzip: (bytes) => gzipSync(bytes, { level: 9 }),
};

/**
 * `bytesIn(encoding)` gives the body in one of `encodings`, or as it is for `identity`.
 * The ETag is weak because every encoding shares it.
 */
export function answerOf(bytes, type, { status = 200, encoded = {}, encodings = Object.keys(encoded) } = {}) {
  const bodies = { ...encoded, identity: bytes };
  return {
    status,
    type,
    encodings,
    etag: `W/"${contentHash(bytes)}"`,
    // zlib answers with a slice of a larger buffer, which the copy lets go.
    bytesIn: (encoding) => (bodies[encoding] ??= Buffer.from(COMPRESSORS[encoding](bytes))),
  };
}

export const jsonAnswer = (document, status = 200) =>
  answerOf(Buffer.from(JSON.stringify(document)), 'application/json; charset=utf-8', {
    status,
    encodings: Object.keys(COMPRESSORS),
  });

export const errorAnswer = (status, error) => jsonAnswer({ error }, status);
