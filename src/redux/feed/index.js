export { loadPath } from './answerThunks';
export { answerReceived, pageDropped, streamHeard } from './events';
export { selectAreScoresOld, selectIsReplay, selectProblem, selectUpdatedAt } from './freshnessSlice';
export {
  matchesReceived,
  selectHasMatches,
  selectHeardMatch,
  selectMatch,
  selectMatches,
  selectMatchesById,
} from './matchesSlice';
export { selectAnswer, selectPage, selectStoredPages } from './pageSlices';
export { refreshByHand, watchPath } from './refreshThunks';
export { feedSubject } from './subject';
export { selectTeam, selectTeamsById } from './teamSelectors';
