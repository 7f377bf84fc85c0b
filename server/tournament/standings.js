// The group tables and the table of thirds, under the 2026 rules.
import { hasResult, hasScore, hasTeam, isInPlay, otherSide } from '../../contract/index.js';
import { groupsOf } from './groups.js';

/** A team's record over the given finished matches. */
export function recordOf(teamId, results) {
  const record = { played: 0, won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const match of results.filter((result) => hasTeam(result, teamId))) {
    const side = match.homeTeamId === teamId ? 'home' : 'away';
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

export function conductOf(teamId, results) {
  let conduct = 0;
  for (const { events } of results) {
    const cardsByPerson = new Map();
    for (const card of events) {
      if (card.teamId !== teamId || (card.type !== 'YELLOW' && card.type !== 'RED')) continue;
      // Officials have no id, so each of their cards counts as another person's.
      const person = card.playerId ?? card;
      cardsByPerson.set(person, [...(cardsByPerson.get(person) ?? []), card]);
    }
    for (const cards of cardsByPerson.values()) conduct -= deductionFor(cards);
  }
  return conduct;
}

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

/** Each of a group's teams with all that ranks it. */
export const entriesOf = ({ group, members }, results) =>
  members.map(({ team, order }) => ({
    team,
    order,
    row: { group, teamId: team.id, ...recordOf(team.id, results) },
    conduct: conductOf(team.id, results),
  }));

/** Whether a match has a score that stands for now, or for good. */
export const countsAsItStands = (match) => hasResult(match) || (isInPlay(match) && hasScore(match));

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
