import { useSelector } from 'react-redux';
import { selectPoolMatch } from '../../redux/pool';
import { selectRevealedPicks } from '../../redux/pool/family';
import { PickRow } from './PickRow';

/** Everyone's picks for a match, once it is locked. */
export function PickRows({ id }) {
  const match = useSelector((state) => selectPoolMatch(state, id));
  const picks = useSelector((state) => selectRevealedPicks(state, id));
  return picks.map(({ id: playerId, pick }) => (
    <PickRow key={playerId} playerId={playerId} pick={pick} match={match} />
  ));
}
