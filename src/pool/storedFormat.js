import { entryFault, isKeptMatch } from './checks';
import { PoolError } from './PoolError';
import { settle } from './prediction';

const VERSION = 2;

export const encodeStored = (predictions) => JSON.stringify({ version: VERSION, predictions });

/** The JSON in `text`, or undefined if it is none. */
export function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const isPrediction = (record) => !entryFault(record) && isKeptMatch(record.match);

/** The predictions in the stored text; null means that none were ever stored. */
export function decodeStored(text) {
  if (text === null) return [];
  const { version, predictions } = parseJson(text) ?? {};
  if (version > VERSION) throw new PoolError('storageNewer');
  const isWhole =
    [1, VERSION].includes(version) && Array.isArray(predictions) && predictions.every(isPrediction);
  if (!isWhole) throw new PoolError('storageDamaged');
  // Version 1 named no teams. Settling gives each prediction those in its copy of the match.
  return predictions.map((prediction) => settle(prediction, prediction.match));
}
