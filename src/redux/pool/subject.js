import * as z from 'zod/mini';
import { createQueue } from '../createQueue';
import { matchesReceived } from '../feed';
import { shapedBy } from '../storage';
import { draftsSlice } from './draftsSlice';
import { predictionsSlice } from './predictionsSlice';
import { loadPredictions, settlePredictions } from './predictionThunks';

const draftsSchema = z.object({ scores: z.record(z.string(), z.object({ home: z.int(), away: z.int() })) });

export const poolSubject = {
  slices: [predictionsSlice],
  stored: [{ slice: draftsSlice, key: 'drafts', version: 1, ...shapedBy(draftsSchema) }],
  createServices: ({ ended }) => ({ predictionWrites: createQueue(ended) }),
  listeners: [
    { actionCreator: matchesReceived, effect: (action, { dispatch }) => dispatch(settlePredictions()) },
  ],
  open: loadPredictions,
  close: ({ predictionWrites }) => predictionWrites(),
};
