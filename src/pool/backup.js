// A backup is { predictions, deletions, family }, where the predictions have no points and no copy of their match.
import { SECOND } from '../time';
import { entryFault, isDeletion } from './checks';
import { deletionOf, editsOf, editTimeOf } from './edits';
import { NO_FAMILY, packFamily, playerIdFrom, unpackFamily } from './family';
import { alignedTo, byPickKey, hasTeams, isSamePick, pickKey } from './pick';
import { PoolError } from './PoolError';
import { entryOf, isSetAside } from './prediction';
import { isListOf, parseJson } from './storedFormat';

const FORMAT = 'world-cup-live-scores/predictions';
// The file has only gained fields, so every release still reads it.
const VERSION = 1;
export const MAX_BACKUP_BYTES = 1_000_000;

export const writeBackup = ({ predictions, deletions }, family) =>
  JSON.stringify({
    format: FORMAT,
    version: VERSION,
    predictions: predictions.filter((prediction) => !isSetAside(prediction)).map(entryOf),
    setAside: predictions.filter(isSetAside).map(entryOf),
    deletions,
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
  const {
    format,
    version,
    predictions,
    setAside = [],
    deletions = [],
    family: packed,
  } = parseFile(text) ?? {};
  if (format !== FORMAT) throw new PoolError('fileWrong');
  if (version > VERSION) throw new PoolError('fileNewer');
  const hasLists = [predictions, setAside].every(Array.isArray) && isListOf(deletions, isDeletion);
  if (version !== VERSION || !hasLists) throw new PoolError('fileDamaged');
  const family = packed === undefined ? NO_FAMILY : unpackFamily(packed);
  if (!family) throw new PoolError('fileFamily');
  return {
    predictions: readEntries([...predictions, ...setAside]),
    deletions: deletions.map((deletion) => deletionOf(deletion, deletion.deletedAt)),
    family,
  };
}

const lastEditOf = (backup) => editsOf(backup).reduce((last, edit) => Math.max(last, editTimeOf(edit)), 0);

/** Whether a backup seems to be the fan's own and not a relative's, by the surest sign that there is. */
export function seemsOwn(backup, predictions, me) {
  const { me: owner, players } = backup.family;
  if (me && me.id === owner?.id) return true;
  if (players.some(({ id }) => id === me?.id)) return false;
  if (me?.name && owner?.name) return me.name.toLowerCase() === owner.name.toLowerCase();
  const made = new Set(predictions.map(({ matchId, createdAt }) => matchId + createdAt));
  if (backup.predictions.some(({ matchId, createdAt }) => made.has(matchId + createdAt))) return true;
  // A fan starts on a new phone after they stop on the old one. Relatives predict side by side.
  const lastEdit = lastEditOf(backup);
  return predictions.every(({ createdAt }) => Date.parse(createdAt) >= lastEdit);
}

const alignedIfKnown = (entry, match) => (match && alignedTo(entry, match)) || entry;

/** A relative's backup as the message that they would have sent. */
export function messageFrom(backup, name, matchOf) {
  const { me } = backup.family;
  const lastEdit = lastEditOf(backup);
  const serial = Math.max(me?.serial ?? 0, Math.floor(lastEdit / SECOND));
  // A file that names no player is known again by the time of its first prediction.
  const firstMade = backup.predictions.reduce(
    (first, { createdAt }) => Math.min(first, Math.abs(Date.parse(createdAt))),
    lastEdit,
  );
  return {
    id: me?.id ?? playerIdFrom((firstMade % 2 ** 40) / 2 ** 40),
    name,
    serial,
    sentAt: serial * SECOND,
    picks: backup.predictions
      .map((entry) => alignedIfKnown(entry, matchOf(entry.matchId)))
      .filter(hasTeams)
      .map(({ createdAt, updatedAt, ...pick }) => pick),
  };
}

/** What an import can do with one of the file's edits, in the order that the preview lists them. */
export const IMPORT_ACTIONS = [
  'add',
  'replace',
  'delete',
  'same',
  'older',
  'deletedHere',
  'locked',
  'unknown',
];

// A locked match can still gain a prediction: the phone that made it had the match open.
function actionFor(edit, held, { matchOf, lockOf }) {
  if (!matchOf(edit.matchId)) return edit.deletedAt ? 'ignore' : 'unknown';
  const isLater = !held || editTimeOf(edit) > editTimeOf(held);
  if (!held || held.deletedAt) {
    if (edit.deletedAt) return isLater ? 'remember' : 'ignore';
    return isLater ? 'add' : 'deletedHere';
  }
  if (!edit.deletedAt && isSamePick(held, edit)) return 'same';
  if (lockOf(edit.matchId)) return 'locked';
  if (!isLater) return 'older';
  return edit.deletedAt ? 'delete' : 'replace';
}

/** `{edits, counts}`: the backup's edits that an import applies to the fan's record, and a count of each action. */
export function planImport(backup, record, context) {
  const held = byPickKey(editsOf(record));
  const plan = { edits: [], counts: {} };
  for (const given of editsOf(backup)) {
    const edit = given.deletedAt ? given : alignedIfKnown(given, context.matchOf(given.matchId));
    const action = actionFor(edit, held.get(pickKey(edit)), context);
    plan.counts[action] = (plan.counts[action] ?? 0) + 1;
    if (['add', 'replace', 'delete', 'remember'].includes(action)) plan.edits.push(edit);
  }
  return plan;
}
