// Who does what in a match, and whether they can have.
import { hasTeam, isGoal } from '../../../contract/index.js';
import { byMinute } from '../../tournament/events.js';
import { pitchAfter } from '../../tournament/pitch.js';
import { isUnknownPlayer } from '../../tournament/settle.js';

const RELATED_FIELDS = { GOAL: 'assist', SUB: 'off' };

const unknownPlayer = (playerId) => `unknown player: no squad in teams/ has “${playerId}”`;

function outcomeFor(entry) {
  if (entry.type === 'YELLOW' || entry.type === 'RED') return '. The card is left out';
  return isGoal(entry) ? '. The goal still counts' : '';
}

function* strangers(list, entries, match, { teamsById }) {
  for (const entry of entries) {
    const name = `${list} #${entry.entry + 1}`;
    if (!hasTeam(match, entry.teamId)) {
      const outcome = isGoal(entry) ? 'THIS GOAL IS MISSING FROM THE SCORE' : 'The line is left out';
      const cause = match.homeTeamId && match.awayTeamId ? 'is not playing' : 'is not known to be playing';
      yield [`${name} team`, `“${entry.teamId}” ${cause} in this match. ${outcome}`, true];
      continue;
    }
    const team = teamsById.get(entry.teamId);
    const players = { player: entry.playerId, [RELATED_FIELDS[entry.type]]: entry.relatedPlayerId };
    for (const [field, playerId] of Object.entries(players)) {
      if (isUnknownPlayer(playerId, team)) {
        yield [`${name} ${field}`, unknownPlayer(playerId) + outcomeFor(entry), true];
      }
    }
  }
}

/** Why a player cannot be on the pitch. Within a minute the order of events is not known, so any will do. */
function absenceOf(playerId, starterIds, before, upTo = before) {
  if (pitchAfter([], before).gone.has(playerId)) return `“${playerId}” has already left the pitch`;
  const hasComeOn = upTo.some(
    (event) => event.type === 'SUB' && [playerId, undefined].includes(event.playerId),
  );
  if (starterIds && !starterIds.includes(playerId) && !hasComeOn) {
    return `“${playerId}” did not start, and has not come on`;
  }
  return undefined;
}

function causesIn(event, own, starterIds) {
  const { type, playerId, relatedPlayerId, secondYellow } = event;
  const earlier = own.slice(0, own.indexOf(event));
  const had = (card) => earlier.some((other) => other.type === card && other.playerId === playerId);
  const absence = (id, before) =>
    id &&
    absenceOf(
      id,
      starterIds,
      before,
      own.filter((other) => byMinute(other, event) <= 0),
    );

  if (playerId && playerId === relatedPlayerId) return { player: `“${playerId}” is named twice in the line` };
  if (isGoal(event)) {
    const before = own.filter((other) => byMinute(other, event) < 0);
    return { player: absence(playerId, before), assist: absence(relatedPlayerId, before) };
  }
  if (type === 'SUB') {
    const { onPitch, gone } = pitchAfter(starterIds, earlier);
    if (onPitch.has(playerId)) return { player: `“${playerId}” is playing already; player is who comes on` };
    return {
      player: gone.has(playerId) && `“${playerId}” has already left the pitch`,
      off: absence(relatedPlayerId, earlier),
    };
  }
  if (!playerId) return {};
  if (had('RED')) return { player: `“${playerId}” has already been sent off` };
  if (type === 'YELLOW' && had('YELLOW')) {
    return { type: `“${playerId}” has a YELLOW already; write SECOND_YELLOW if they were sent off` };
  }
  return { type: secondYellow && !had('YELLOW') && `“${playerId}” has no earlier YELLOW` };
}

export function* playerFaults(file, match, context) {
  yield* strangers('events', [...file.events, ...file.untimedGoals], match, context);
  yield* strangers('shootout', file.shootout, match, context);
  for (const { side, teamId, starterIds } of match.lineups) {
    for (const playerId of starterIds.filter((id) => isUnknownPlayer(id, context.teamsById.get(teamId)))) {
      yield [`lineups ${side} starters`, unknownPlayer(playerId), true];
    }
  }

  const eventsOf = (teamId) => match.events.filter((event) => event.teamId === teamId);
  const startersOf = (teamId) => match.lineups.find((lineup) => lineup.teamId === teamId)?.starterIds;
  for (const event of match.events) {
    const causes = causesIn(event, eventsOf(event.teamId), startersOf(event.teamId));
    for (const [field, cause] of Object.entries(causes)) {
      if (cause) yield [`events #${event.entry + 1} ${field}`, cause];
    }
  }
  for (const { teamId, playerId, entry } of match.shootout) {
    const cause = playerId && absenceOf(playerId, startersOf(teamId), eventsOf(teamId));
    if (cause) yield [`shootout #${entry + 1} player`, cause];
  }
}
