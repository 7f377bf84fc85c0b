// Who is through or out, whatever is still to happen.
//
// Every way of winning, drawing or losing a group's open matches is tried. Their margins and cards are not:
// each team has a best and a worst case instead, and only an order that holds between those is certain.
import { hasResult, QUALIFYING_THIRDS } from '../../contract/index.js';
import { byOverall, byRecord, entriesOf, matchesAmong, recordOf, tiers } from './standings.js';

// With more of its matches open, a group is treated as wide open, which keeps this to 27 outcomes a group.
const MOST_OPEN_MATCHES = 3;
const ANY_MARGIN = 1e6;
const LEAST_SCORES = [
  { homeScore: 1, awayScore: 0 },
  { homeScore: 0, awayScore: 0 },
  { homeScore: 0, awayScore: 1 },
];

const outcomesOf = (open) =>
  open.reduce(
    (outcomes, { homeTeamId, awayTeamId }) =>
      outcomes.flatMap((outcome) =>
        LEAST_SCORES.map((score) => [...outcome, { homeTeamId, awayTeamId, ...score }]),
      ),
    [[]],
  );

const isAbove = (a, b) => byOverall(a, b) < 0;

function withCases(entry, outcome) {
  const { played, won, lost, points, goalDiff, goalsFor } = recordOf(entry.team.id, outcome);
  const caseOf = (direction, canGrow) => ({
    ...entry,
    row: {
      points: entry.row.points + points,
      goalDiff: entry.row.goalDiff + goalDiff + (canGrow ? direction * ANY_MARGIN : 0),
      goalsFor: entry.row.goalsFor + goalsFor + (played && direction > 0 ? ANY_MARGIN : 0),
    },
    conduct: entry.conduct + (played ? direction * ANY_MARGIN : 0),
  });
  return { team: entry.team, best: caseOf(1, won > 0), worst: caseOf(-1, lost > 0) };
}

/** For teams level on points, the pairs `[above, below]` that no margin can turn round. */
function certainPairs(level, matches) {
  if (level.length === 1) return [];
  const among = matchesAmong(level, matches);
  const areMarginsKnown = among.every(hasResult);
  const compare = areMarginsKnown ? byRecord : (a, b) => b.points - a.points;
  const parts = tiers(level, (a, b) => compare(recordOf(a.team.id, among), recordOf(b.team.id, among)));
  if (parts.length > 1) return pairsOf(parts, (part) => (areMarginsKnown ? certainPairs(part, among) : []));

  // Two teams that draw have equal records against each other, whatever the score.
  if (!areMarginsKnown && level.length > 2) return [];
  return level.flatMap((a) => level.filter((b) => a !== b && isAbove(a.worst, b.best)).map((b) => [a, b]));
}

const pairsOf = (parts, pairsWithin) =>
  parts.flatMap((part, index) => [
    ...pairsWithin(part),
    ...part.flatMap((above) =>
      parts.slice(index + 1).flatMap((lower) => lower.map((below) => [above, below])),
    ),
  ]);

/** Each team in each outcome, with its highest and lowest rank. None if the group is wide open. */
function rankRangesOf(group) {
  const open = group.matches.filter((match) => !hasResult(match));
  if (!group.isComplete || open.length > MOST_OPEN_MATCHES) return [];
  const results = group.matches.filter(hasResult);
  const entries = entriesOf(group, results);

  return outcomesOf(open).flatMap((outcome) => {
    const teams = entries.map((entry) => withCases(entry, outcome));
    const levels = tiers(teams, (a, b) => b.best.row.points - a.best.row.points);
    const pairs = pairsOf(levels, (level) => certainPairs(level, [...results, ...outcome]));
    return teams.map((team) => ({
      ...team,
      highest: 1 + pairs.filter(([, below]) => below === team).length,
      lowest: teams.length - pairs.filter(([above]) => above === team).length,
    }));
  });
}

/** The best and the worst that a group's third can be. */
function thirdOf(ranges) {
  const thirds = ranges.filter(({ highest, lowest }) => highest <= 3 && lowest >= 3);
  const cases = (name) => thirds.map((third) => third[name]).sort(byOverall);
  return { best: cases('best').at(0), worst: cases('worst').at(-1) };
}

/** `THROUGH` or `OUT` by team id, for the teams of which that is certain. */
export function qualificationOf(groups) {
  const rangesByGroup = groups.map(rankRangesOf);
  const thirds = rangesByGroup.map(thirdOf);
  const decided = new Map();

  for (const [index, ranges] of rangesByGroup.entries()) {
    const rivals = thirds.toSpliced(index, 1);
    const leaveNoRoom = (isAhead) => rivals.filter(isAhead).length >= QUALIFYING_THIRDS;
    const isThrough = ({ lowest, worst }) =>
      lowest < 3 || (lowest === 3 && !leaveNoRoom((rival) => !rival.best || isAbove(rival.best, worst)));
    const isOut = ({ highest, best }) =>
      highest > 3 || (highest === 3 && leaveNoRoom((rival) => rival.worst && isAbove(rival.worst, best)));

    for (const team of new Set(ranges.map((range) => range.team))) {
      const own = ranges.filter((range) => range.team === team);
      if (own.every(isThrough)) decided.set(team.id, 'THROUGH');
      if (own.every(isOut)) decided.set(team.id, 'OUT');
    }
  }
  return decided;
}
