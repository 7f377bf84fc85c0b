export { selectAbsence, selectAbsences, selectAbsencesFrom } from './absences';
export { selectPlayerFigures, selectTeamFigures, selectTeamIdOfPlayer } from './figures';
export { selectKnockoutLinks, selectMatchIdsOf, selectResultsOf, selectShownMatch } from './matches';
export { isOverdue, selectMovedAt, tournamentSubject } from './overdue';
export { selectTables } from './tables';
