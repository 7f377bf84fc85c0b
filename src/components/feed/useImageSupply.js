import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { getImageSupply } from '../../redux';

export function useImageSupply(kind) {
  const dispatch = useDispatch();
  return useMemo(() => dispatch(getImageSupply(kind)), [dispatch, kind]);
}
