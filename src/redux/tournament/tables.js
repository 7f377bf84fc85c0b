// The feed's standings, arranged for drawing. No place and no fate is worked out here.
import { createSelector } from '@reduxjs/toolkit';
import { isUnderWay, QUALIFYING_THIRDS } from '../../../contract';
import { paths } from '../../feed';
import { createStableSelector } from '../createStableSelector';
import { selectAnswer } from '../feed';
import { selectorOfMatches } from './matches';

const selectPlayingTeamIds = createStableSelector(
  [selectorOfMatches((match) => match.group && isUnderWay(match))],
  (matches) => matches.flatMap((match) => [match.homeTeamId, match.awayTeamId]),
);

const countsMatchInPlay = (row) => Boolean(row.live) && row.live.played !== row.played;

function markOf({ fate }, { played, rank, thirdRank }) {
  if (fate) return fate === 'THROUGH' ? 'through' : 'out';
  const isQualifying = rank <= 2 || (thirdRank && thirdRank <= QUALIFYING_THIRDS);
  return played > 0 && isQualifying ? 'held' : null;
}

/** `ranking` is 'rank' or 'thirdRank'. */
function lineOf(row, ranking, playingIds) {
  const figures = row.live ?? row;
  // A team that has only now become third has moved within its group.
  const moved = row[ranking] ? row[ranking] - figures[ranking] : row.rank - figures.rank;
  return {
    teamId: row.teamId,
    group: row.group,
    rank: figures[ranking],
    figures,
    isProvisional: countsMatchInPlay(row),
    mark: markOf(row, figures),
    // Before its first result, a team's place is only the order of the draw.
    placesGained: row.played > 0 ? moved : 0,
    isPlaying: playingIds.includes(row.teamId),
  };
}

function tableOf(rows, ranking, playingIds, isProvisional) {
  const lines = rows.map((row) => lineOf(row, ranking, playingIds)).sort((a, b) => a.rank - b.rank);
  if (isProvisional) return { lines, caveat: 'asItStands' };
  if (!lines.some((line) => line.isPlaying)) return { lines };
  // This feed's table leaves out the matches in play, so nobody is known to hold a place.
  const withoutHold = (line) => (line.mark === 'held' ? { ...line, mark: null } : line);
  return { lines: lines.map(withoutHold), caveat: 'notCounted' };
}

/**
 * `{groups, thirds, marks}`, or undefined before the standings arrive. A table is `{group, lines, caveat}`, and
 * counts the matches in play if the feed does. `marks` are the kinds of mark in use, for the legend.
 */
export const selectTables = createSelector(
  [(state) => selectAnswer(state, paths.standings), selectPlayingTeamIds],
  (standings, playingIds) => {
    if (!standings) return undefined;
    const groups = [...new Set(standings.map(({ group }) => group))].map((group) => {
      const rows = standings.filter((row) => row.group === group);
      return { group, ...tableOf(rows, 'rank', playingIds, rows.some(countsMatchInPlay)) };
    });
    const thirds = standings.filter((row) => (row.live ?? row).thirdRank);
    const hasThirds = thirds.some((row) => (row.live ?? row).played > 0);
    return {
      groups,
      thirds: hasThirds ? tableOf(thirds, 'thirdRank', playingIds, standings.some(countsMatchInPlay)) : null,
      marks: ['through', 'held', 'out'].filter((mark) =>
        groups.some(({ lines }) => lines.some((line) => line.mark === mark)),
      ),
    };
  },
);
