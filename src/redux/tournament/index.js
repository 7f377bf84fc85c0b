export { selectAbsence, selectAbsences, selectAbsencesFrom } from './absences';
export { selectPlayerFigures, selectTeamFigures, selectTeamIdOfPlayer } from './figures';
export {
  isAhead,
  selectCurrentMatch,
  selectKnockoutLinks,
  selectMatchesOf,
  selectMatchIdsOf,
  selectResultsOf,
  selectUpcomingMatches,
} from './matches';
export { selectMinute, selectScoresAge, selectShownMatch, shownMatch } from './shownMatch';
export { selectTables } from './tables';
