import { useSelector } from 'react-redux';
import { ME, selectPlayerName } from '../../redux/pool/family';
import { useWording } from '../common/useWording';

/** What to call a player of the family pool, the fan included. */
export function usePoolName(id) {
  const { t } = useWording();
  const name = useSelector((state) => selectPlayerName(state, id));
  if (id !== ME) return name;
  return name ? t('family.named', { name }) : t('family.you');
}
