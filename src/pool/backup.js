// A backup is { entries, family }. Its file has only gained optional fields, so release 1.0.0 still reads it.
import { SECOND } from '../time';
import { entryFault } from './checks';
import { NO_FAMILY, packFamily, playerIdFrom, unpackFamily } from './family';
import { facing, hasTeams, isSamePick, pickKey } from './pairing';
import { PoolError } from './PoolError';
import { entryOf, isSetAside } from './prediction';
import { parseJson } from './storedFormat';

const FORMAT = 'world-cup-live-scores/predictions';
const VERSION = 1;
export const MAX_BACKUP_BYTES = 1_000_000;

export const writeBackup = (predictions, family) =>
  JSON.stringify({
    format: FORMAT,
    version: VERSION,
    predictions: predictions.filter((prediction) => !isSetAside(prediction)).map(entryOf),
    setAside: predictions.filter(isSetAside).map(entryOf),
    family: packFamily(family),
  });

function parseFile(text) {
  // trim() also takes off a byte-order mark.
  const trimmed = text.trim();
  if (!trimmed) throw new PoolError('fileEmpty');
  // UTF-16 read as UTF-8 has a NUL beside every letter.
  if (trimmed.replaceAll('\0', '').includes(FORMAT) && trimmed.includes('\0'))
    throw new PoolError('fileEncoding');
  const json = parseJson(trimmed);
  if (json === undefined && trimmed.includes(FORMAT)) throw new PoolError('fileDamaged');
  return json;
}

function readEntries(records) {
  const seen = new Set();
  return records.map((record, index) => {
    const fault = entryFault(record) ?? (seen.has(pickKey(record)) && 'repeat');
    if (fault) throw new PoolError(`fileEntry.${fault}`, { position: index + 1 });
    seen.add(pickKey(record));
    return entryOf(record);
  });
}

/** The backup in a file's text. Any fault refuses the whole file. */
export function readBackup(text) {
  const { format, version, predictions, setAside = [], family: packed } = parseFile(text) ?? {};
  if (format !== FORMAT) throw new PoolError('fileWrong');
  if (version > VERSION) throw new PoolError('fileNewer');
  if (version !== VERSION || ![predictions, setAside].every(Array.isArray))
    throw new PoolError('fileDamaged');
  const family = packed === undefined ? NO_FAMILY : unpackFamily(packed);
  if (!family) throw new PoolError('fileFamily');
  return { entries: readEntries([...predictions, ...setAside]), family };
}

/** Whether a backup seems to be the fan's own, and not a relative's. On a phone with nothing yet, it does. */
export function seemsOwn({ entries, family }, predictions, me) {
  if (me && me.id === family.me?.id) return true;
  if (predictions.length === 0 && !me?.name) return true;
  const made = new Set(predictions.map(({ matchId, createdAt }) => matchId + createdAt));
  return entries.some(({ matchId, createdAt }) => made.has(matchId + createdAt));
}

const facingKnown = (entry, match) => (match && facing(entry, match)) || entry;

/** A relative's backup as the message that they would have sent. */
export function messageFrom({ entries, family: { me } }, name, matchOf) {
  const timesOf = (field) => entries.map((entry) => Date.parse(entry[field]));
  const sentAt = Math.max(0, ...timesOf('updatedAt'));
  // A file that names no player is known again by the instant of its first prediction.
  const first = Math.max(0, Math.min(sentAt, ...timesOf('createdAt')));
  return {
    id: me?.id ?? playerIdFrom((first % 2 ** 40) / 2 ** 40),
    name,
    serial: Math.max(me?.serial ?? 0, Math.floor(sentAt / SECOND)),
    sentAt,
    picks: entries
      .map((entry) => facingKnown(entry, matchOf(entry.matchId)))
      .filter(hasTeams)
      .map(({ createdAt, updatedAt, ...pick }) => pick),
  };
}

export const IMPORT_FATES = ['added', 'replaced', 'same', 'older', 'locked', 'unknown'];

// The kickoff plays no part: the app that made the entry had the match open, whatever its time says now.
function fateOf(entry, existing, { matchOf, lockOf }) {
  if (!matchOf(entry.matchId)) return 'unknown';
  if (!existing) return 'added';
  if (isSamePick(existing, entry)) return 'same';
  if (lockOf(entry.matchId)) return 'locked';
  return Date.parse(entry.updatedAt) > Date.parse(existing.updatedAt) ? 'replaced' : 'older';
}

/** Sorts a backup's entries by what importing does with each. `held` is this phone's, by `pickKey`. */
export function planImport(entries, held, moment) {
  const plan = Object.fromEntries(IMPORT_FATES.map((fate) => [fate, []]));
  for (const given of entries) {
    const entry = facingKnown(given, moment.matchOf(given.matchId));
    plan[fateOf(entry, held.get(pickKey(entry)), moment)].push(entry);
  }
  return plan;
}
