// Who plays a match, and where they come from.
import { hasBegun, hasResult, hasTeam, parseSlot, SIDES } from '../../../contract/index.js';
import { teamInSlot } from '../../tournament/index.js';

const groupsIn = (slot, { groups }) => groups.filter(({ group }) => slot.groups?.includes(group));

/** Whether a team can still take a slot that is not decided. */
function canTake(teamId, slot, bracket) {
  if (slot.matchId) {
    const feeder = bracket.played.get(slot.matchId);
    return !feeder?.homeTeamId || !feeder.awayTeamId || hasTeam(feeder, teamId);
  }
  const { group, rank } = bracket.standings.find((row) => row.teamId === teamId);
  return groupsIn(slot, bracket).some((one) => one.group === group && (!one.isOver || rank === slot.place));
}

function* slotFaults(file, match, side, { bracket, teamsById, ids }) {
  const [slotName, named] = [file[`${side}Slot`], file[`${side}TeamId`]];
  const slot = parseSlot(slotName);
  if (slot?.matchId && !ids.matches.has(slot.matchId)) {
    yield { field: `${side}Slot`, code: 'unknownMatch', values: { id: slot.matchId } };
  }
  const decided = teamInSlot(slotName, bracket);
  if (slot && teamsById.has(named) && (decided ? decided !== named : !canTake(named, slot, bracket))) {
    const values = { team: named, slot: slotName, other: decided };
    yield { field: `${side}TeamId`, code: decided ? 'slotGoesToAnother' : 'cannotTakeSlot', values };
  }
  if (match[`${side}TeamId`]) return;

  const isStalled = ({ isComplete, matches }) =>
    !isComplete && matches.length > 0 && matches.every(hasResult);
  const stalled =
    slot?.groups && (slot.place === 3 ? bracket.groups : groupsIn(slot, bracket)).find(isStalled);
  if (stalled) {
    yield { field: `${side}Slot`, code: 'groupIncomplete', values: { group: stalled.group } };
  } else if (hasBegun(file) || file.events.length > 0) {
    yield { field: `${side}TeamId`, code: slot ? 'slotUndecided' : 'noSlot', values: { slot: slotName } };
  }
}

export function* teamFaults(file, match, context) {
  const { teamsById, bracket, ids } = context;
  if (match.homeTeamId && match.homeTeamId === match.awayTeamId)
    yield { field: 'awayTeamId', code: 'playsItself' };
  if (file.nextMatchId && !ids.matches.has(file.nextMatchId)) {
    yield { field: 'nextMatchId', code: 'unknownMatch', values: { id: file.nextMatchId } };
  }

  for (const side of SIDES) {
    const field = `${side}TeamId`;
    const team = teamsById.get(file[field]);
    if (file[field] && !ids.teams.has(file[field])) {
      yield { field, code: 'unknownTeam', values: { id: file[field] } };
    }
    if (file.stage === 'GROUP') {
      if (team && team.group !== file.group) {
        yield { field, code: 'wrongGroup', values: { team: team.id, actual: team.group, group: file.group } };
      }
      continue;
    }
    const faults = [...slotFaults(file, match, side, context)];
    const isInRound = (other) =>
      other.stage === file.stage && other.id !== file.id && hasTeam(other, team.id);
    const other = team && faults.length === 0 && [...bracket.played.values()].find(isInRound);
    yield* other ? [{ field, code: 'playsTwice', values: { team: team.id, match: other.id } }] : faults;
  }
}
