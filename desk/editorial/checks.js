// The desk saves only what the feed would publish, and asks the feed's own readers.
import { KINDS } from '../../server/content/kinds.js';
import { ContentError } from '../../server/content/text.js';
import { Refusal } from '../refusal.js';

export const invalid = (...faults) => new Refusal('invalid', { faults });

/** Runs `read`, and turns the faults of a file that cannot be used into a refusal. */
export function orRefuse(reason, read) {
  try {
    return read();
  } catch (error) {
    throw error instanceof ContentError ? new Refusal(reason, { faults: error.faults }) : error;
  }
}

export function checkFile(store, kind, id, bytes) {
  const { maxBytes, read } = KINDS[kind];
  if (bytes.length > maxBytes) {
    throw invalid({ part: 'size', code: 'tooLarge', values: { size: bytes.length, limit: maxBytes } });
  }
  const { record } = orRefuse('invalid', () => read(bytes, id));
  const faults = store.referenceFaultsOf(kind, record);
  if (faults.length > 0) throw invalid(...faults);
}

/** `ids` has those of the kind's files. */
export function checkRoomFor(kind, id, ids) {
  const limit = KINDS[kind].maxFiles;
  if (!ids.has(id) && ids.size >= limit) {
    throw invalid({ part: 'file', code: 'tooManyFiles', values: { limit, kind } });
  }
}
