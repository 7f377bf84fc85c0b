export { exportPredictions, importPredictions, previewImport } from './backupThunks';
export {
  draftChanged,
  draftDropped,
  draftsCleared,
  draftsSlice,
  selectDraft,
  selectDrafts,
} from './draftsSlice';
export {
  selectLockReason,
  selectNextLock,
  selectOpenIds,
  selectPendingIds,
  selectPoolMatch,
  selectUnpredictedCount,
  selectUnsavedIds,
} from './poolSelectors';
export {
  predictionsSettled,
  predictionsSlice,
  predictionsStored,
  predictionsUnreadable,
  selectPrediction,
  selectPredictionCount,
  selectPredictions,
  selectPredictionsById,
  selectPredictionsProblem,
  selectTally,
} from './predictionsSlice';
export { setAsideDamaged, updateStored } from './predictionsStorage';
export {
  clearPredictions,
  commit,
  deletePrediction,
  explainingRefusal,
  loadPredictions,
  restorePrediction,
  saveDrafts,
  settlePredictions,
  startPredictionsAfresh,
  stepDraft,
} from './predictionThunks';
export { poolSubject } from './subject';
