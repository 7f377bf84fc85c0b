import * as z from 'zod/mini';
import { PoolError } from './PoolError';
import { predictionSchema } from './prediction';

const VERSION = 1;

const storedSchema = z.object({ version: z.literal(VERSION), predictions: z.array(predictionSchema) });

export const encodeStored = (predictions) => JSON.stringify({ version: VERSION, predictions });

/** The predictions in the stored text; null means that none were ever stored. */
export function decodeStored(text) {
  if (text === null) return [];
  let stored;
  try {
    stored = JSON.parse(text);
    return storedSchema.parse(stored).predictions;
  } catch {
    throw new PoolError(stored?.version > VERSION ? 'storageNewer' : 'storageDamaged');
  }
}
