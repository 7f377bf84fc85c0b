import { useSelector } from 'react-redux';
import { selectPoolMatch, selectRevealedPicks } from '../redux';
import { PickRow } from './PickRow';

/** Everyone's picks for a match, once it is locked. */
export function PickRows({ id }) {
  const match = useSelector((state) => selectPoolMatch(state, id));
  const picks = useSelector((state) => selectRevealedPicks(state, id));
  return picks.map(({ id: playerId, pick }) => (
    <PickRow key={playerId} playerId={playerId} pick={pick} match={match} />
  ));
}
