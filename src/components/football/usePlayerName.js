import { useSelector } from 'react-redux';
import { paths } from '../../feed';
import { selectAnswer } from '../../redux/feed';
import { useWatched } from '../feed/useWatched';

/** A player's name. A feed may give only the id, and then the team's squad has the name. */
export function usePlayerName({ teamId, playerId, playerName }) {
  const squadPath = playerId && !playerName ? paths.team(teamId) : null;
  useWatched(squadPath);
  const fromSquad = useSelector(
    (state) => squadPath && selectAnswer(state, squadPath)?.squad.find(({ id }) => id === playerId)?.name,
  );
  return playerName ?? fromSquad ?? playerId;
}
