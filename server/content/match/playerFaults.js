// Who does what in a match, and whether they can have.
import { byMinute, hasTeam, isGoal } from '../../../contract/index.js';
import { isCard, isUnknownPlayer, lineupAfter } from '../../tournament/index.js';

const RELATED_FIELDS = { GOAL: 'assist', SUB: 'off' };

const unknownPlayer = (field, id, outcome) => ({
  field,
  code: 'unknownPlayer',
  values: { id },
  outcome,
  isLeftOut: true,
});

function outcomeFor(entry) {
  if (isCard(entry)) return 'cardLeftOut';
  return isGoal(entry) ? 'goalCounts' : undefined;
}

const about = (player, code) => ({ code, values: { player } });

function* unknownTeamsAndPlayers(list, entries, match, { teamsById }) {
  for (const entry of entries) {
    const name = `${list} #${entry.entry + 1}`;
    if (!hasTeam(match, entry.teamId)) {
      yield {
        field: `${name} team`,
        code: match.homeTeamId && match.awayTeamId ? 'notPlaying' : 'notKnownToPlay',
        values: { team: entry.teamId },
        outcome: isGoal(entry) ? 'goalMissing' : 'lineLeftOut',
        isLeftOut: true,
      };
      continue;
    }
    const team = teamsById.get(entry.teamId);
    const players = { player: entry.playerId, [RELATED_FIELDS[entry.type]]: entry.relatedPlayerId };
    for (const [field, playerId] of Object.entries(players)) {
      if (isUnknownPlayer(playerId, team)) {
        yield unknownPlayer(`${name} ${field}`, playerId, outcomeFor(entry));
      }
    }
  }
}

/** Why a player cannot be on the pitch. Within a minute the order of events is not known, so any will do. */
function whyNotOnPitch(playerId, starterIds, before, upTo = before) {
  if (lineupAfter([], before).gone.has(playerId)) return about(playerId, 'alreadyOff');
  const hasComeOn = upTo.some(
    (event) => event.type === 'SUB' && [playerId, undefined].includes(event.playerId),
  );
  if (starterIds && !starterIds.includes(playerId) && !hasComeOn) {
    return about(playerId, 'neverOn');
  }
  return undefined;
}

function causesIn(event, own, starterIds) {
  const { type, playerId, relatedPlayerId, secondYellow } = event;
  const earlier = own.slice(0, own.indexOf(event));
  const had = (card) => earlier.some((other) => other.type === card && other.playerId === playerId);
  const absence = (id, before) =>
    id &&
    whyNotOnPitch(
      id,
      starterIds,
      before,
      own.filter((other) => byMinute(other, event) <= 0),
    );

  if (playerId && playerId === relatedPlayerId) return { player: about(playerId, 'namedTwice') };
  if (isGoal(event)) {
    const before = own.filter((other) => byMinute(other, event) < 0);
    return { player: absence(playerId, before), assist: absence(relatedPlayerId, before) };
  }
  if (type === 'SUB') {
    const { onPitch, gone } = lineupAfter(starterIds, earlier);
    if (onPitch.has(playerId)) return { player: about(playerId, 'alreadyOn') };
    return {
      player: gone.has(playerId) && about(playerId, 'alreadyOff'),
      off: absence(relatedPlayerId, earlier),
    };
  }
  if (!playerId) return {};
  if (had('RED')) return { player: about(playerId, 'alreadySentOff') };
  if (type === 'YELLOW' && had('YELLOW')) {
    return { type: about(playerId, 'alreadyBooked') };
  }
  return { type: secondYellow && !had('YELLOW') && about(playerId, 'noFirstYellow') };
}

export function* playerFaults(file, match, context) {
  yield* unknownTeamsAndPlayers('events', [...file.events, ...file.untimedGoals], match, context);
  yield* unknownTeamsAndPlayers('shootout', file.shootout, match, context);
  for (const { side, teamId, starterIds } of match.lineups) {
    for (const playerId of starterIds.filter((id) => isUnknownPlayer(id, context.teamsById.get(teamId)))) {
      yield unknownPlayer(`lineups ${side} starters`, playerId);
    }
  }

  const eventsOf = (teamId) => match.events.filter((event) => event.teamId === teamId);
  const startersOf = (teamId) => match.lineups.find((lineup) => lineup.teamId === teamId)?.starterIds;
  for (const event of match.events) {
    const causes = causesIn(event, eventsOf(event.teamId), startersOf(event.teamId));
    for (const [field, cause] of Object.entries(causes)) {
      if (cause) yield { field: `events #${event.entry + 1} ${field}`, ...cause };
    }
  }
  for (const { teamId, playerId, entry } of match.shootout) {
    const cause = playerId && whyNotOnPitch(playerId, startersOf(teamId), eventsOf(teamId));
    if (cause) yield { field: `shootout #${entry + 1} player`, ...cause };
  }
}
