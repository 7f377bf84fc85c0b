// What a file says about teams, players and matches. A reference that leads nowhere holds the file back.
import { hasTeam, SIDES } from '../../contract/index.js';

function* unknownPlayer(field, id, { teams, ids }) {
  if (!id) return;
  const [teamId] = id.split('-');
  const squad = teams.find((team) => team.id === teamId)?.squad;
  if (squad ? squad.some((player) => player.id === id) : ids.teams.has(teamId)) return;
  yield { field, code: 'unknownPlayer', values: { id } };
}

function* availability({ teamId, playerId, playerName, expectedReturnMatchId: matchId }, known) {
  if (!known.ids.teams.has(teamId)) yield { field: 'team', code: 'unknownTeam', values: { id: teamId } };
  // A note with a name outlives its player's place in the squad.
  else if (!playerName) yield* unknownPlayer('player', playerId, known);
  if (matchId && !known.ids.matches.has(matchId)) {
    yield { field: 'expectedReturnMatchId', code: 'unknownMatch', values: { id: matchId } };
  }
}

const transfers = (record, known) => unknownPlayer('playerId', record.playerId, known);

/** An unknown team is only reported, unless it stands for a team whose goals and cards would then be lost. */
function* matches(match, { ids }) {
  const isOrphan = ({ teamId }) => ids.teams.has(teamId) && !hasTeam(match, teamId);
  for (const field of SIDES.map((side) => `${side}TeamId`)) {
    const id = match[field];
    if (id && !ids.teams.has(id) && match.events.some(isOrphan)) {
      yield { field, code: 'unknownTeam', values: { id } };
    }
  }
}

const CHECKS = { availability, transfers, matches };

/** `known` has the `teams` in service, and the `ids` of the teams and matches that have a file. */
export const referenceFaults = (kind, record, known) => [...(CHECKS[kind]?.(record, known) ?? [])];
