import { useCallback, useSyncExternalStore } from 'react';
import { useImageSupply } from './useImageSupply';

/** Follows one image's file: its `uri` while the phone has it, and what to call if it cannot be drawn. */
export function useKeptImage(kind, address) {
  const { cache, discard } = useImageSupply(kind);
  const subscribe = useCallback(
    (listener) => (address ? cache.subscribe(address, listener) : () => {}),
    [cache, address],
  );
  const uri = useSyncExternalStore(subscribe, () => address && cache.uriOf(address));
  return { uri, onError: () => discard(address) };
}
