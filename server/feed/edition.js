// Everything that the feed says at one instant. Each part is worked out when it is first asked for.
import { byId, byKickoff, utcDayOf } from '../../contract/index.js';
import { fillBracket } from '../tournament/bracket.js';
import { playerTotals, scorersOf } from '../tournament/players.js';
import { replayMatch } from '../tournament/replay.js';
import { standingsOf } from '../tournament/standings.js';
import { editorialOf } from './editorial.js';
import { indexed, lazy } from './lookups.js';
import { matchDetail, matchRecord, teamDetail, teamRecord } from './records.js';

const compareText = (a, b) => Number(a > b) - Number(a < b);
const byDraw = (a, b) => compareText(a.group, b.group) || (a.order ?? 99) - (b.order ?? 99) || byId(a, b);

/** An instant that remembers the nearest later one it was compared with: nothing changes before that. */
function momentAt(now) {
  const moment = {
    nextChange: Infinity,
    hasReached(instant) {
      if (instant > now) moment.nextChange = Math.min(moment.nextChange, instant);
      return instant <= now;
    },
  };
  return moment;
}

/** `amend` lets the stand-in change a match before the tables and the bracket are derived. */
export function editionOf(content, { now, isReplay, amend = (match) => match }) {
  const moment = momentAt(now);

  const teams = content.teams.toSorted(byDraw);
  const known = content.matches.map((match) => amend(isReplay ? replayMatch(match, moment) : match));
  const standings = standingsOf(teams, known);
  const matches = fillBracket(known, standings).sort(byKickoff);

  const [matchesById, teamsById] = [indexed(matches), indexed(teams)];
  const players = lazy(() => indexed(teams.flatMap(({ squad }) => squad)));
  const totals = lazy(() => playerTotals(teams, matches));
  const matchDays = lazy(() => new Set(matches.map(utcDayOf)));
  const editorial = editorialOf(content, { moment, isReplay, matches, players });

  return {
    validFrom: now,
    validUntil: moment.nextChange,
    players,
    matches: () => matches.map(matchRecord),
    hasMatchesOn: (day) => matchDays().has(day),
    matchesOn: (day) => matches.filter((match) => utcDayOf(match) === day).map(matchRecord),
    match: (id) => matchesById.has(id) && matchDetail(matchesById.get(id), players()),
    standings: () => standings,
    scorers: () => scorersOf(totals()),
    teams: () => teams.map(teamRecord),
    team: (id) => teamsById.has(id) && teamDetail(teamsById.get(id), matches, totals()),
    ...editorial,
  };
}
