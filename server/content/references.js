// What one file says about another. Each check yields `[field, cause]` for a reference that leads nowhere.
import { parseSlot, SIDES } from '../../contract/index.js';

function* unknownPlayer(name, playerId, { records: { teams }, ids }) {
  if (!playerId) return;
  const [teamId] = playerId.split('-');
  const squad = teams.get(teamId)?.squad;
  if (squad ? squad.some((player) => player.id === playerId) : ids.teams.has(teamId)) return;
  yield [name, `unknown player: no squad in teams/ has “${playerId}”`];
}

function* unknownMatch(name, matchId, { ids }) {
  if (matchId && !ids.matches.has(matchId)) yield [name, `unknown match: matches/ has no “${matchId}”`];
}

function* unknownTeam(name, teamId, { ids }) {
  if (teamId && !ids.teams.has(teamId)) yield [name, `unknown team: teams/ has no “${teamId}”`];
}

function* match(record, known) {
  const unknownTeams = SIDES.flatMap((side) => [
    ...unknownTeam(`${side}TeamId`, record[`${side}TeamId`], known),
  ]);
  if (unknownTeams.length > 0) return yield* unknownTeams;

  yield* unknownMatch('nextMatchId', record.nextMatchId, known);
  for (const side of SIDES) {
    yield* unknownMatch(`${side}Slot`, parseSlot(record[`${side}Slot`])?.matchId, known);
    const team = known.records.teams.get(record[`${side}TeamId`]);
    if (record.stage === 'GROUP' && team && team.group !== record.group) {
      yield [`${side}TeamId`, `“${team.id}” is in group ${team.group}, not ${record.group}`];
    }
  }
  for (const { line, type, playerId, relatedPlayerId } of record.events) {
    yield* unknownPlayer(`events #${line + 1} player`, playerId, known);
    yield* unknownPlayer(`events #${line + 1} ${type === 'SUB' ? 'off' : 'assist'}`, relatedPlayerId, known);
  }
  for (const { side, starterIds } of record.lineups) {
    for (const playerId of starterIds) yield* unknownPlayer(`lineups ${side} starters`, playerId, known);
  }
}

function* availability(record, known) {
  yield* unknownTeam('team', record.teamId, known);
  if (known.ids.teams.has(record.teamId)) yield* unknownPlayer('player', record.playerId, known);
  yield* unknownMatch('expectedReturnMatchId', record.expectedReturnMatchId, known);
}

const transfers = (record, known) => unknownPlayer('playerId', record.playerId, known);

export const REFERENCE_CHECKS = { matches: match, availability, transfers };
