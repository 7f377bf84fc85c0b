import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { sameJson } from '../sameJson';

/** A selector that returns its last result whenever the new one is equal, so that nothing redraws for it. */
export const createStableSelector = (inputs, derive) =>
  createSelector(inputs, derive, { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: sameJson } });
