export { commitFamily } from './commitFamily';
export {
  ME,
  selectFamilyProblem,
  selectIsFamilyLoaded,
  selectLatePicks,
  selectMyId,
  selectMyName,
  selectOtherPlayerCount,
  selectPlayerName,
  selectRanking,
  selectRevealedIds,
  selectRevealedPicks,
  selectRounds,
  selectUnacceptedCount,
} from './familySelectors';
export {
  acceptLate,
  addMessages,
  chooseName,
  issueCode,
  loadFamily,
  previewMessages,
  previewPaste,
  removePlayer,
  renamePlayer,
  startFamilyAfresh,
  withMe,
} from './familyThunks';
