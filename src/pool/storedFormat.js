import { entryFault, isDeletion, isMatchCopy } from './checks';
import { NO_PREDICTIONS } from './edits';
import { PoolError } from './PoolError';
import { settle } from './prediction';

// Version 1 named no teams, and versions 1 and 2 had no deletions.
const VERSION = 3;

export const encodePredictions = ({ predictions, deletions }) =>
  JSON.stringify({ version: VERSION, predictions, deletions });

/** The JSON in `text`, or undefined if it is none. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const isListOf = (list, test) => Array.isArray(list) && list.every(test);

const isPrediction = (record) => !entryFault(record) && isMatchCopy(record.match);

/** The fan's record in the stored text, which is null if nothing was ever stored. */
export function decodePredictions(text) {
  if (text === null) return NO_PREDICTIONS;
  const { version, predictions, deletions = [] } = parseJson(text) ?? {};
  if (version > VERSION) throw new PoolError('storageNewer');
  if (!(version >= 1 && isListOf(predictions, isPrediction) && isListOf(deletions, isDeletion)))
    throw new PoolError('storageDamaged');
  // Settling also gives a version 1 prediction the teams in its copy of the match.
  return { predictions: predictions.map((prediction) => settle(prediction, prediction.match)), deletions };
}
