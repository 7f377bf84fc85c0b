// Each player's tournament so far, matches in play included.
import { playCounts, rankScorers, stateOf } from '../../contract/index.js';
import { isWalkover } from './clock.js';
import { isCard, playerLeaving, playersOf } from './events.js';
import { fullLength, minutesPlayedBy } from './periods.js';

function minutesSoFar(match) {
  const wasPlayedOut = match.status === 'FINISHED' && !(match.awarded && match.minute != null);
  if (wasPlayedOut || match.period === 'PENALTIES') return fullLength(match.periods);
  const atLeast = { minute: stateOf(match) === 'HALFTIME' ? 45 : 0 };
  const reached = [atLeast, ...match.events, ...(match.minute == null ? [] : [match])];
  return Math.max(...reached.map((when) => minutesPlayedBy(match.periods, when)));
}

/** Minutes on the pitch for everyone who took part, added time included. */
function minutesByPlayer(match) {
  const end = minutesSoFar(match);
  const spells = new Map(
    match.lineups.flatMap(({ starterIds }) => starterIds.map((id) => [id, { on: 0, off: end }])),
  );
  for (const event of match.events) {
    // A change in the 46th minute leaves that minute to the player coming on.
    const at = Math.max(0, minutesPlayedBy(match.periods, event) - 1);
    if (event.type === 'SUB') spells.set(event.playerId, { on: at, off: end });
    const leaving = spells.get(playerLeaving(event) ?? null);
    if (leaving) leaving.off = Math.min(leaving.off, at);
  }
  return new Map([...spells].map(([id, { on, off }]) => [id, Math.max(1, off - on)]));
}

/** Every player by id, with goals, assists, minutes, cards and matches played. */
export function playerTotals(teams, matches) {
  const none = { goals: 0, assists: 0, minutes: 0, yellow: 0, red: 0, matchesPlayed: 0 };
  const totals = new Map(
    teams.flatMap(({ squad }) => squad.map((player) => [player.id, { ...player, ...none }])),
  );
  function add(playerId, name, amount = 1) {
    if (totals.has(playerId)) totals.get(playerId)[name] += amount;
  }

  for (const match of matches.filter((one) => playCounts(one) && !isWalkover(one))) {
    const minutes = minutesByPlayer(match);
    for (const { type, playerId, relatedPlayerId } of match.events) {
      if (type === 'GOAL' || type === 'PENALTY_GOAL') add(playerId, 'goals');
      if (type === 'GOAL') add(relatedPlayerId, 'assists');
      if (isCard({ type })) add(playerId, type.toLowerCase());
    }
    for (const playerId of playersOf(match)) {
      add(playerId, 'matchesPlayed');
      add(playerId, 'minutes', minutes.get(playerId) ?? 0);
    }
  }
  for (const player of totals.values()) player.minutes = Math.round(player.minutes);
  return totals;
}

export const scorersOf = (totals) =>
  rankScorers(
    [...totals.values()]
      .filter(({ goals }) => goals > 0)
      .map(({ id, name, teamId, goals, assists, minutes }) => ({
        playerId: id,
        playerName: name,
        teamId,
        goals,
        assists,
        minutes,
      })),
  );
