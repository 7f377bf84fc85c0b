import { isAnyOf } from '@reduxjs/toolkit';
import { clockTicked } from '../clock';
import { createQueue } from '../../createQueue';
import { matchesReceived } from '../feed';
import { storedDrafts } from './draftsSlice';
import { reviewDrafts } from './draftThunks';
import { familySlice } from './familySlice';
import { predictionsSlice } from './predictionsSlice';
import { loadPredictions, settlePredictions } from './predictionThunks';

export const poolFeature = {
  slices: [predictionsSlice, familySlice],
  stored: [storedDrafts],
  createServices: ({ ended }) => ({ predictionWrites: createQueue(ended) }),
  listeners: [
    {
      matcher: isAnyOf(matchesReceived, clockTicked),
      // A store that is closing could not show the notice.
      effect: (action, { dispatch, extra }) => extra.ended.aborted || dispatch(reviewDrafts()),
    },
    { actionCreator: matchesReceived, effect: (action, { dispatch }) => dispatch(settlePredictions()) },
  ],
  open: loadPredictions,
  close: ({ predictionWrites }) => predictionWrites(),
};
