// Who plays a match, and where they come from.
import { hasResult, hasTeam, parseSlot, SIDES } from '../../../contract/index.js';
import { teamInSlot } from '../../tournament/bracket.js';
import { hasKickedOff } from '../../tournament/events.js';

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
    yield [`${side}Slot`, `unknown match: matches/ has no “${slot.matchId}”`];
  }
  const decided = teamInSlot(slotName, bracket);
  if (slot && teamsById.has(named) && (decided ? decided !== named : !canTake(named, slot, bracket))) {
    const instead = decided ? `, which goes to “${decided}”` : '';
    yield [`${side}TeamId`, `“${named}” cannot take the slot ${slotName}${instead}`];
  }
  if (match[`${side}TeamId`]) return;

  const isStalled = ({ isWhole, matches }) => !isWhole && matches.length > 0 && matches.every(hasResult);
  const stalled =
    slot?.groups && (slot.place === 3 ? bracket.groups : groupsIn(slot, bracket)).find(isStalled);
  if (stalled) {
    yield [`${side}Slot`, `stays empty until group ${stalled.group} has its four teams and six matches`];
  } else if (hasKickedOff(file) || file.events.length > 0) {
    const reason = slot ? `the slot ${slotName} is not decided` : 'there is no slot';
    yield [`${side}TeamId`, `is missing, and ${reason}; the match needs its teams now`];
  }
}

export function* teamFaults(file, match, context) {
  const { teamsById, bracket, ids } = context;
  if (match.homeTeamId && match.homeTeamId === match.awayTeamId) yield ['awayTeamId', 'is the home team too'];
  if (file.nextMatchId && !ids.matches.has(file.nextMatchId)) {
    yield ['nextMatchId', `unknown match: matches/ has no “${file.nextMatchId}”`];
  }

  for (const side of SIDES) {
    const field = `${side}TeamId`;
    const team = teamsById.get(file[field]);
    if (file[field] && !ids.teams.has(file[field])) {
      yield [field, `unknown team: teams/ has no “${file[field]}”`];
    }
    if (file.stage === 'GROUP') {
      if (team && team.group !== file.group) {
        yield [field, `“${team.id}” is in group ${team.group}, not ${file.group}`];
      }
      continue;
    }
    const faults = [...slotFaults(file, match, side, context)];
    const isInRound = (other) =>
      other.stage === file.stage && other.id !== file.id && hasTeam(other, team.id);
    const other = team && faults.length === 0 && [...bracket.played.values()].find(isInRound);
    yield* other ? [[field, `“${team.id}” also plays ${other.id}, in the same round`]] : faults;
  }
}
