// Everything that the feed says at one instant. Each part is worked out when it is first asked for.
import { utcDayOf } from '../../contract/index.js';
import { deriveTournament, playerTotals, scorersOf, tableRowsOf } from '../tournament/index.js';
import { editorialOf } from './editorial.js';
import { indexed, lazy } from './lookups.js';
import { matchDetail, matchRecord, teamDetail, teamRecord } from './records.js';
import { totalsOf } from './totals.js';

/** `amend` lets the stand-in change a match before the tables and the bracket are derived. */
export function editionOf(content, { now, isReplay, amend }) {
  const tournament = deriveTournament(content, { now, isReplay, amend });
  const { teams, teamsById, matches } = tournament;

  const matchesById = indexed(matches);
  const players = lazy(() => indexed(teams.flatMap(({ squad }) => squad)));
  const totals = lazy(() => playerTotals(teams, matches));
  const matchDays = lazy(() => new Set(matches.map(utcDayOf)));
  const editorial = editorialOf(content, { tournament, isReplay });

  const team = (id) => teamsById.has(id) && teamDetail(teamsById.get(id), matches, totals());

  return {
    validFrom: now,
    validUntil: tournament.time.nextChange,
    source: { teams, matches },
    players,
    matches: () => matches.map(matchRecord),
    hasMatchesOn: (day) => matchDays().has(day),
    matchesOn: (day) => matches.filter((match) => utcDayOf(match) === day).map(matchRecord),
    match: (id) => matchesById.has(id) && matchDetail(matchesById.get(id), players()),
    /** All that `match(id)` is made from, apart from `players()`. */
    matchSource: (id) => matchesById.get(id),
    standings: lazy(() => tableRowsOf(tournament)),
    scorers: () => scorersOf(totals()),
    teams: () => teams.map(teamRecord),
    team,
    totals: () => totalsOf(matches, team),
    ...editorial,
  };
}
