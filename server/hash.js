import { createHash } from 'node:crypto';

/** Short, since it travels in a header of every request and every answer. */
export const contentHash = (bytes) => createHash('sha256').update(bytes).digest('base64url').slice(0, 12);
