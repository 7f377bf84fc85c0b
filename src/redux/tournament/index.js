export { selectAbsence, selectAbsences, selectAbsencesFrom } from './absences';
export {
  selectKnockoutLinks,
  selectMatchIdsOf,
  selectResultsOf,
  selectShownMatch,
  isOverdue,
} from './matches';
export { selectTables } from './tables';
export { selectPlayerFigures, selectTeamFigures } from './figures';
