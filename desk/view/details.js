// A match's lineups and statistics, in the file's own terms.
import { SIDES } from '../../contract/index.js';
import { STATISTICS } from '../../server/feed/records.js';

export const shirtOf = (playerId) => (playerId ? Number(playerId.split('-')[1]) : undefined);

export const bySide = (make) => Object.fromEntries(SIDES.map((side) => [side, make(side)]));

export const lineupOf = (match, side) => match.lineups.find((lineup) => lineup.side === side);

export const lineupsOf = (match) =>
  bySide((side) => ({
    formation: lineupOf(match, side)?.formation,
    starters: lineupOf(match, side)?.starterIds.map(shirtOf),
  }));

export const statsOf = (match) =>
  bySide((side) => Object.fromEntries(STATISTICS.map((name) => [name, match.stats[side]?.[name]])));
