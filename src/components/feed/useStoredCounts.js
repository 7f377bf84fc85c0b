import { useEffect, useSyncExternalStore } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { findDocuments, selectStoredCounts } from '../../redux';
import { useImageSupply } from './useImageSupply';

function useImageCount(kind) {
  const { cache } = useImageSupply(kind);
  return useSyncExternalStore(cache.subscribeToCount, cache.count);
}

/** How much of the feed the phone has stored: `{matches, details, squads, articles, pages, images}`. */
export function useStoredCounts() {
  const dispatch = useDispatch();
  useEffect(() => void dispatch(findDocuments()), [dispatch]);
  const counts = useSelector(selectStoredCounts, shallowEqual);
  return { ...counts, images: useImageCount('crests') + useImageCount('pictures') };
}
