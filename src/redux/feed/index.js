export { selectCurrentAt, selectIsAwaitingNewer, selectProblem } from './ageSelectors';
export {
  selectAnswer,
  selectListedArticles,
  selectPublisher,
  selectStoredCounts,
  selectTeam,
  selectTeamsById,
} from './answerSelectors';
export { loadPath } from './answerThunks';
export { selectUnreadFile } from './documents/documentsSlice';
export { findDocuments, openDocument } from './documents/documentThunks';
export { documentsFeature } from './documents/feature';
export { answerReceived, confirmsList } from './events';
export { selectIsReplay, selectUpdatedAt } from './freshnessSlice';
export {
  matchesReceived,
  selectHasMatches,
  selectConfirmedMatch,
  selectDistances,
  selectMatch,
  selectMatches,
  selectMatchesById,
} from './matchesSlice';
export { refreshByHand, watchPath } from './refreshThunks';
export { feedFeature } from './feature';
