import { hasResult, hasScore, STAGES } from '../../contract';

export const POINTS = { exact: 3, outcome: 1, missed: 0 };

/** How a prediction compares with the match's present score. The score leaves out any shoot-out. */
export function verdictOn({ home, away }, match) {
  if (!hasScore(match)) return null;
  if (home === match.homeScore && away === match.awayScore) return 'exact';
  return Math.sign(home - away) === Math.sign(match.homeScore - match.awayScore) ? 'outcome' : 'missed';
}

export const settledPoints = (prediction, match) =>
  hasResult(match) ? POINTS[verdictOn(prediction, match)] : null;

export const isSettled = (prediction) => prediction.points !== null;

const roundOrder = ({ stage, matchday }) => STAGES.indexOf(stage) * 10 + (matchday ?? 0);

/** The total, the count of each verdict, and the points of each matchday and knockout round. */
export function tally(predictions) {
  const counts = { exact: 0, outcome: 0, missed: 0 };
  const rounds = new Map();
  let total = 0;
  for (const prediction of predictions.filter(isSettled)) {
    const { stage, matchday } = prediction.match;
    const order = roundOrder(prediction.match);
    counts[verdictOn(prediction, prediction.match)] += 1;
    total += prediction.points;
    rounds.set(order, { stage, matchday, points: (rounds.get(order)?.points ?? 0) + prediction.points });
  }
  return { total, counts, rounds: [...rounds.values()].sort((a, b) => roundOrder(a) - roundOrder(b)) };
}
