// The backup and the family pool are imported by their own paths, since a launch needs neither.
export { draftChanged, draftDropped, selectDraft, selectDrafts } from './draftsSlice';
export { enterScore, stepDraft } from './draftThunks';
export {
  selectClosedPredictions,
  selectIsPoolOver,
  selectLockReason,
  selectNextLock,
  selectOpenIds,
  selectPoolMatch,
  selectPrediction,
  selectPredictionsById,
  selectSetAside,
  selectUnpredictedCount,
  selectUnpredictedSoonCount,
  selectUnsavedIds,
} from './poolSelectors';
export {
  selectPredictionByKey,
  selectPredictionCount,
  selectPredictions,
  selectPredictionsProblem,
  selectTally,
} from './predictionsSlice';
export {
  clearPredictions,
  deletePrediction,
  loadPredictions,
  restorePrediction,
  saveDrafts,
  startPredictionsAfresh,
} from './predictionThunks';
export { poolFeature } from './feature';
