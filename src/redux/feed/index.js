export { answerReceived, requestFailed } from './events';
export { loadPath, refreshByHand, watchPath } from './feedThunks';
export { freshnessSlice, selectIsReplay, selectProblem, selectUpdatedAt } from './freshnessSlice';
export {
  matchesReceived,
  matchesSlice,
  selectHasMatches,
  selectHeardMatch,
  selectMatch,
  selectMatches,
  selectMatchesById,
} from './matchesSlice';
export { selectAnswer, selectPage, storedPages } from './pageSlices';
export { feedSubject } from './subject';
export { selectTeam, selectTeamsById } from './teamSelectors';
