import { isInPlay } from '../../../contract';
import { POINTS, roundOrder, verdictOn } from '../scoring';
import { isCounted } from './player';

function scoreOf({ id, picks }, matches, round) {
  const row = { id, points: 0, provisional: 0, exact: 0 };
  for (const pick of picks) {
    const match = matches[pick.matchId];
    const verdict = match && (round === null || roundOrder(match) === round) && verdictOn(pick, match);
    if (!verdict || !isCounted(pick, match)) continue;
    row.points += POINTS[verdict];
    if (isInPlay(match)) row.provisional += POINTS[verdict];
    if (verdict === 'exact') row.exact += 1;
  }
  return row;
}

const byMerit = (a, b) => b.points - a.points || b.exact - a.exact;

/**
 * Rows of `{id, rank, points, provisional, exact}` for players given as `{id, picks}`, as they would stand if
 * the matches in play ended now. `round` is a `roundOrder`, or null for all. Equal rows share a rank.
 */
export function rank(players, matches, round = null) {
  const rows = players.map((player) => scoreOf(player, matches, round)).sort(byMerit);
  return rows.map((row) => ({ ...row, rank: rows.findIndex((other) => byMerit(other, row) === 0) + 1 }));
}
