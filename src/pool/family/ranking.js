import { isInPlay } from '../../../contract';
import { POINTS, verdictOn } from '../scoring';
import { isCounted } from './player';

const FIGURES = ['points', 'provisional', 'exact'];

/** A player's `{id, points, provisional, exact}` from a Map of matches by id, as if those in play ended now. */
export function scoreOf({ id, picks }, matches) {
  const score = { id, points: 0, provisional: 0, exact: 0 };
  for (const pick of picks) {
    const match = matches.get(pick.matchId);
    const verdict = match && verdictOn(pick, match);
    if (!verdict || !isCounted(pick, match)) continue;
    score.points += POINTS[verdict];
    if (isInPlay(match)) score.provisional += POINTS[verdict];
    if (verdict === 'exact') score.exact += 1;
  }
  return score;
}

const byMerit = (a, b) => b.points - a.points || b.exact - a.exact;

/** Adds up each player's scores, and gives them in order, each with its `rank`. Equal rows share one. */
export function rank(scores) {
  const totals = new Map();
  for (const score of scores) {
    const total = totals.get(score.id);
    if (total) FIGURES.forEach((figure) => (total[figure] += score[figure]));
    else totals.set(score.id, { ...score });
  }
  const rows = [...totals.values()].sort(byMerit);
  return rows.map((row) => ({ ...row, rank: rows.findIndex((other) => byMerit(other, row) === 0) + 1 }));
}
