import { paths } from '../../feed';
import { useAnswer } from '../feed/useAnswer';
import { useWatched } from '../feed/useWatched';

/** A player's name. A feed may give only the id, and then the team's squad has the name. */
export function usePlayerName({ teamId, playerId, playerName }) {
  const squadPath = playerId && !playerName ? paths.team(teamId) : null;
  useWatched(squadPath);
  const page = useAnswer(squadPath);
  return playerName ?? page?.squad.find(({ id }) => id === playerId)?.name ?? playerId;
}
