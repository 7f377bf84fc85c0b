import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { loadFamily, selectIsFamilyLoaded } from '../../redux/pool/family';

/** Reads the stored family pool the first time that a screen needs it. Gives whether that is done. */
export function useFamily() {
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectIsFamilyLoaded);
  useEffect(() => void (isLoaded || dispatch(loadFamily())), [dispatch, isLoaded]);
  return isLoaded;
}
