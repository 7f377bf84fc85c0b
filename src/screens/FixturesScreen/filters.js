import { parseSlot, SIDES, STAGES } from '../../../contract';

/** A matchday is a number, and a knockout round is a stage. */
export const ROUNDS = [1, 2, 3, ...STAGES.filter((stage) => stage !== 'GROUP')];

const isInRound = (match, round) => match.matchday === round || match.stage === round;

/** Whether a knockout match has, or may yet have, a team from the group. */
const drawsFromGroup = (match, group, teamsById) =>
  SIDES.some((side) => {
    const team = teamsById[match[`${side}TeamId`]];
    return team ? team.group === group : parseSlot(match[`${side}Slot`])?.groups?.includes(group);
  });

/** A group alone gives its six matches; with a knockout round, it gives its teams' matches in that round. */
export function fitsFilters(match, { group, round }, teamsById) {
  if (round && !isInRound(match, round)) return false;
  if (!group) return true;
  return typeof round === 'string' ? drawsFromGroup(match, group, teamsById) : match.group === group;
}
