// What the tables' rows say beyond the finished matches.
import { isDeepStrictEqual } from 'node:util';
import { isInPlay } from '../../contract/index.js';
import { fatesOf } from './fate.js';
import { groupsOf } from './groups.js';
import { countsAsItStands, standingsOf } from './standings.js';

/** The rows with `live`, where the matches in play make a difference, and with `fate`, where it is certain. */
export function withProspects(standings, teams, matches) {
  const asItStands = matches.some(isInPlay) ? standingsOf(teams, matches, countsAsItStands) : standings;
  const fates = fatesOf(groupsOf(teams, matches));
  return standings.map((row) => {
    const present = asItStands.find((other) => other.teamId === row.teamId);
    const { group, teamId, ...live } = present;
    return {
      ...row,
      ...(!isDeepStrictEqual(present, row) && { live }),
      ...(fates.has(teamId) && { fate: fates.get(teamId) }),
    };
  });
}
