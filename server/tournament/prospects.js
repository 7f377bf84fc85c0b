import { groupsOf } from './groups.js';
import { liveStandingsOf } from './standings.js';
import { tableRowsOf } from './tournament.js';

export const withProspects = (standings, teams, matches) =>
  tableRowsOf({
    standings,
    liveStandings: liveStandingsOf(teams, matches),
    bracket: { groups: groupsOf(teams, matches) },
  });
