import { useCallback, useSyncExternalStore } from 'react';
import { useImageSupply } from './useImageSupply';

/** Follows one image's file: its `uri` while the phone has it, and what to call if it cannot be drawn. */
export function useKeptImage(kind, address) {
  const { shelf, discard } = useImageSupply(kind);
  const subscribe = useCallback(
    (listener) => (address ? shelf.subscribe(address, listener) : () => {}),
    [shelf, address],
  );
  const uri = useSyncExternalStore(subscribe, () => address && shelf.uriOf(address));
  return { uri, onError: () => discard(address) };
}
