// The group tables and the table of thirds, under the 2026 rules.
import {
  hasResult,
  hasScore,
  hasTeam,
  otherSide,
  playCounts,
  QUALIFYING_THIRDS,
  sideOf,
} from '../../contract/index.js';
import { cardsByPerson } from './events.js';
import { groupsOf } from './groups.js';

/** A team's record over the given finished matches. */
export function recordOf(teamId, results) {
  const record = { played: 0, won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const match of results.filter((result) => hasTeam(result, teamId))) {
    const side = sideOf(match, teamId);
    const scored = match[`${side}Score`];
    const conceded = match[`${otherSide(side)}Score`];
    record.played += 1;
    record[['lost', 'drawn', 'won'][Math.sign(scored - conceded) + 1]] += 1;
    record.goalsFor += scored;
    record.goalsAgainst += conceded;
  }
  return {
    ...record,
    goalDiff: record.goalsFor - record.goalsAgainst,
    points: 3 * record.won + record.drawn,
  };
}

/** What one person's cards in one match cost. */
function deductionFor(cards) {
  const yellows = cards.filter(({ type }) => type === 'YELLOW').length;
  const red = cards.find(({ type }) => type === 'RED');
  if (red?.secondYellow || yellows > 1) return 3;
  return (red ? 4 : 0) + yellows;
}

export const conductOf = (teamId, results) =>
  results
    .flatMap(({ events }) => cardsByPerson(events, teamId))
    .reduce((conduct, cards) => conduct - deductionFor(cards), 0);

export const byRecord = (a, b) => b.points - a.points || b.goalDiff - a.goalDiff || b.goalsFor - a.goalsFor;

const UNRANKED = Number.MAX_SAFE_INTEGER;
export const byOverall = (a, b) =>
  byRecord(a.row, b.row) ||
  b.conduct - a.conduct ||
  (a.team.worldRanking ?? UNRANKED) - (b.team.worldRanking ?? UNRANKED) ||
  a.order - b.order;

/** Sorts, and gathers those that `compare` cannot tell apart. */
export function tiers(entries, compare) {
  const gathered = [];
  for (const entry of entries.toSorted(compare)) {
    if (gathered.length > 0 && compare(gathered.at(-1)[0], entry) === 0) gathered.at(-1).push(entry);
    else gathered.push([entry]);
  }
  return gathered;
}

export function matchesAmong(entries, matches) {
  const ids = entries.map(({ team }) => team.id);
  return matches.filter((match) => ids.includes(match.homeTeamId) && ids.includes(match.awayTeamId));
}

function breakTie(level, results) {
  if (level.length === 1) return level;
  const among = matchesAmong(level, results);
  const parts = tiers(level, (a, b) => byRecord(recordOf(a.team.id, among), recordOf(b.team.id, among)));
  return parts.length === 1 ? level.toSorted(byOverall) : parts.flatMap((part) => breakTie(part, among));
}

/** Each of a group's teams, with the figures that rank it. */
export const entriesOf = ({ group, members }, results) =>
  members.map(({ team, order }) => ({
    team,
    order,
    row: { group, teamId: team.id, ...recordOf(team.id, results) },
    conduct: conductOf(team.id, results),
  }));

/** StandingRow[] of the matches that count, by group and rank. The order of `teams` is the last tiebreak. */
export function standingsOf(teams, matches, counts = hasResult) {
  const tables = groupsOf(teams, matches).map((group) => {
    const results = group.matches.filter(counts);
    const levels = tiers(entriesOf(group, results), (a, b) => b.row.points - a.row.points);
    return levels.flatMap((level) => breakTie(level, results));
  });

  const thirds = tables.flatMap((table) => table.slice(2, 3)).sort(byOverall);
  return tables.flatMap((table) =>
    table.map((entry, index) => ({
      ...entry.row,
      rank: index + 1,
      ...(index === 2 && { thirdRank: thirds.indexOf(entry) + 1 }),
    })),
  );
}

/** The tables as they would be if the matches under way ended now. */
export const liveStandingsOf = (teams, matches) =>
  standingsOf(teams, matches, (match) => playCounts(match) && hasScore(match));

/**
 * The ties that only the order of the draw breaks, each `{ group, teamIds }`: in a group that is over, and
 * with no `group`, for the last places among the thirds. Reversing that order shows them.
 */
export function tiesLeftToTheDraw({ teams, matches, standings, bracket }) {
  const reversed = standingsOf(teams.toReversed(), matches);
  const ties = [];
  for (const { group } of bracket.groups.filter(({ isOver }) => isOver)) {
    const [ids, otherIds] = [standings, reversed].map((rows) =>
      rows.filter((row) => row.group === group).map(({ teamId }) => teamId),
    );
    const hasMoved = (id, index) => id !== otherIds[index];
    const teamIds = ids.slice(ids.findIndex(hasMoved), ids.findLastIndex(hasMoved) + 1);
    if (teamIds.length > 0) ties.push({ group, teamIds });
  }

  const goesThrough = ({ thirdRank }) => thirdRank <= QUALIFYING_THIRDS;
  const thirds = standings.filter(
    (row, index) => row.rank === 3 && goesThrough(row) !== goesThrough(reversed[index]),
  );
  if (thirds.length > 0 && bracket.groups.every(({ isOver }) => isOver)) {
    ties.push({ teamIds: thirds.map(({ teamId }) => teamId) });
  }
  return ties;
}
