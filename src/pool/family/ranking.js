import { hasResult, isUnderWay } from '../../../contract';
import { kickoffOf } from '../../time';
import { POINTS, verdictOn } from '../scoring';

const FIGURES = ['points', 'provisional', 'exact', 'missing'];

/**
 * A player's `{id, points, provisional, exact, missing}` from a Map of matches by id, as if those in play ended now.
 * `missing` counts the results that came after their message and have no pick in it: a later message may have one.
 */
export function scoreOf({ id, picks, sentAt = Infinity }, matches) {
  const score = { id, points: 0, provisional: 0, exact: 0, missing: 0 };
  const unpicked = new Set(matches.values());
  for (const pick of picks) {
    const match = matches.get(pick.matchId);
    const verdict = match && verdictOn(pick, match);
    if (!verdict) continue;
    unpicked.delete(match);
    score.points += POINTS[verdict];
    if (isUnderWay(match)) score.provisional += POINTS[verdict];
    if (verdict === 'exact') score.exact += 1;
  }
  for (const match of unpicked) if (hasResult(match) && kickoffOf(match) > sentAt) score.missing += 1;
  return score;
}

const byMerit = (a, b) => b.points - a.points || b.exact - a.exact;

/**
 * Adds up each player's scores, and gives them in order, each with its `rank`. Equal rows share a rank, and stay
 * in the order of `ids`.
 */
export function rank(ids, scores) {
  const totals = new Map(ids.map((id) => [id, { id, points: 0, provisional: 0, exact: 0, missing: 0 }]));
  for (const score of scores) FIGURES.forEach((figure) => (totals.get(score.id)[figure] += score[figure]));
  const rows = [...totals.values()].sort(byMerit);
  return rows.map((row) => ({ ...row, rank: rows.findIndex((other) => byMerit(other, row) === 0) + 1 }));
}
