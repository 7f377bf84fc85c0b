import { hasResult, hasScore, playCounts, STAGES } from '../../contract';
import { alignedTo } from './pick';

export const POINTS = { exact: 3, outcome: 1, missed: 0 };

/**
 * How a pick compares with the score of a match that is in play or over, leaving out any shoot-out.
 * Null if there is no such score, or if the pick is for other teams.
 */
export function verdictOn(pick, match) {
  const score = hasScore(match) && playCounts(match) && alignedTo(pick, match);
  if (!score) return null;
  const { home, away } = score;
  if (home === match.homeScore && away === match.awayScore) return 'exact';
  return Math.sign(home - away) === Math.sign(match.homeScore - match.awayScore) ? 'outcome' : 'missed';
}

export const settledPoints = (pick, match) =>
  hasResult(match) ? (POINTS[verdictOn(pick, match)] ?? null) : null;

export const isSettled = (prediction) => prediction.points !== null;

/** A number for each matchday and knockout round, in the order of play. */
export const roundOrder = ({ stage, matchday }) => STAGES.indexOf(stage) * 10 + (matchday ?? 0);

/**
 * The total, the count of each verdict, and the points of each matchday and knockout round.
 * `provisional` is what the matches in play would add.
 */
export function tally(predictions) {
  const counts = { exact: 0, outcome: 0, missed: 0 };
  const rounds = new Map();
  let total = 0;
  let provisional = 0;
  for (const prediction of predictions) {
    const verdict = verdictOn(prediction, prediction.match);
    if (!isSettled(prediction)) {
      provisional += POINTS[verdict] ?? 0;
      continue;
    }
    const { stage, matchday } = prediction.match;
    const order = roundOrder(prediction.match);
    counts[verdict] += 1;
    total += prediction.points;
    rounds.set(order, { stage, matchday, points: (rounds.get(order)?.points ?? 0) + prediction.points });
  }
  const inOrder = [...rounds.values()].sort((a, b) => roundOrder(a) - roundOrder(b));
  return { total, provisional, counts, rounds: inOrder };
}
