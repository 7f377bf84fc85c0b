// What an absence or a transfer says about the tournament. Each check yields `[field, cause]` for a reference
// that leads nowhere.

function* unknownPlayer(name, playerId, { teams, ids }) {
  if (!playerId) return;
  const [teamId] = playerId.split('-');
  const squad = teams.find(({ id }) => id === teamId)?.squad;
  if (squad ? squad.some((player) => player.id === playerId) : ids.teams.has(teamId)) return;
  yield [name, `unknown player: no squad in teams/ has “${playerId}”`];
}

function* availability({ teamId, playerId, expectedReturnMatchId: matchId }, known) {
  if (known.ids.teams.has(teamId)) yield* unknownPlayer('player', playerId, known);
  else yield ['team', `unknown team: teams/ has no “${teamId}”`];
  if (matchId && !known.ids.matches.has(matchId)) {
    yield ['expectedReturnMatchId', `unknown match: matches/ has no “${matchId}”`];
  }
}

const transfers = (record, known) => unknownPlayer('playerId', record.playerId, known);

export const REFERENCE_CHECKS = { availability, transfers };
