import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadFamily, ME, selectIsFamilyLoaded, selectPlayerName } from '../../redux';
import { useWording } from '../common/useWording';

/** Reads the stored family pool the first time that a screen needs it. Gives whether that is done. */
export function useFamily() {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectIsFamilyLoaded);
  useEffect(() => void (isLoaded || dispatch(loadFamily())), [dispatch, isLoaded]);
  return isLoaded;
}

/** What to call a player of the family pool, the fan included. */
export function usePoolName(id) {
  const { t } = useWording();
  const name = useSelector((state) => selectPlayerName(state, id));
  if (id !== ME) return name;
  return name ? t('family.named', { name }) : t('family.you');
}
