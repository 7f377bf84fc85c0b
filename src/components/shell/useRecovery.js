import { useCallback, useRef, useState } from 'react';
import { clearCache } from '../../redux';
import { MINUTE } from '../../time';

// A second failure this soon is not the cache's doing, and clearing it again would only cost data.
const RECOVERY_PAUSE = MINUTE;

/**
 * `recover(restart)` starts the app again without its cache. If that has just been tried, it first waits for
 * the fan to call `retry`, which is undefined otherwise.
 */
export function useRecovery() {
  const [waiting, setWaiting] = useState(null);
  const failedAt = useRef(-Infinity);

  const recover = useCallback((restart) => {
    const isRepeat = performance.now() - failedAt.current < RECOVERY_PAUSE;
    failedAt.current = performance.now();
    return restart(async () => {
      if (isRepeat) await new Promise((retry) => setWaiting({ retry }));
      setWaiting(null);
      return clearCache().then(
        () => 'feed.recovered',
        () => undefined,
      );
    });
  }, []);

  return { recover, retry: waiting?.retry };
}
