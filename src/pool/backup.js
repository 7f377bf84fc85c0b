import { isBeforeKickoff } from './lock';
import { PoolError } from './PoolError';
import { entryOf, entrySchema, isSameScore } from './prediction';

const FORMAT = 'world-cup-live-scores/predictions';
const VERSION = 1;
export const MAX_BACKUP_BYTES = 1_000_000;

export const writeBackup = (predictions) =>
  JSON.stringify({ format: FORMAT, version: VERSION, predictions: predictions.map(entryOf) }, null, 2);

function parseJson(text) {
  // trim() also takes off a byte-order mark.
  const trimmed = text.trim();
  if (!trimmed) throw new PoolError('fileEmpty');
  // UTF-16 read as UTF-8 has a NUL beside every letter.
  if (trimmed.replaceAll('\0', '').includes(FORMAT) && trimmed.includes('\0'))
    throw new PoolError('fileEncoding');
  try {
    return JSON.parse(trimmed);
  } catch {
    throw new PoolError(trimmed.includes(FORMAT) ? 'fileDamaged' : 'fileWrong');
  }
}

/** The entries in a backup's text. Any fault refuses the whole file. */
export function readBackup(text) {
  const backup = parseJson(text);
  if (backup?.format !== FORMAT) throw new PoolError('fileWrong');
  if (backup.version > VERSION) throw new PoolError('fileNewer');
  if (backup.version !== VERSION || !Array.isArray(backup.predictions)) throw new PoolError('fileDamaged');

  const seen = new Set();
  return backup.predictions.map((record, index) => {
    const { data: entry, error } = entrySchema.safeParse(record);
    const position = index + 1;
    if (error) throw new PoolError('fileEntry', { position, field: error.issues[0].path[0] ?? 'matchId' });
    if (seen.has(entry.matchId)) throw new PoolError('fileRepeat', { position });
    seen.add(entry.matchId);
    return entry;
  });
}

export const IMPORT_FATES = ['added', 'replaced', 'same', 'older', 'locked', 'late', 'unknown'];

function fateOf(entry, { match, existing, isLocked }) {
  if (!match) return 'unknown';
  if (isSameScore(existing, entry)) return 'same';
  if (existing && isLocked) return 'locked';
  if (!isBeforeKickoff(match, Date.parse(entry.updatedAt))) return 'late';
  if (!existing) return 'added';
  return Date.parse(entry.updatedAt) > Date.parse(existing.updatedAt) ? 'replaced' : 'older';
}

/** Sorts a backup's entries by what importing does with each. `lookUp` tells what this phone has for a match. */
export function planImport(entries, lookUp) {
  const plan = Object.fromEntries(IMPORT_FATES.map((fate) => [fate, []]));
  for (const entry of entries) plan[fateOf(entry, lookUp(entry.matchId))].push(entry);
  return plan;
}
