import { createContext, useContext, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { noticeRaised } from './notice';
import { openStore } from './store';

const LaunchContext = createContext(null);

/**
 * `{services, restart}`. `restart(meanwhile)` closes the store, awaits `meanwhile()` and opens a new store,
 * which shows the notice whose key `meanwhile` gave.
 */
export const useLaunch = () => useContext(LaunchContext);

/** Opens the store, and shows its children while it is open. A failure to start or draw calls `onFailure(restart)`. */
export function StoreProvider({ onFailure, children }) {
  const [attempt, setAttempt] = useState({});
  const [launch, setLaunch] = useState(null);

  useEffect(() => {
    const opening = openStore();
    const close = () => opening.then((opened) => opened.close()).catch(() => {});

    async function restart(meanwhile) {
      setLaunch(null);
      await close();
      setAttempt({ notice: await meanwhile() });
    }

    opening
      .then(({ store, services, start }) => {
        start();
        if (attempt.notice) store.dispatch(noticeRaised(attempt.notice));
        setLaunch({ store, services, restart });
      })
      .catch(() => onFailure(restart));
    return () => void close();
  }, [attempt, onFailure]);

  if (!launch) return null;
  return (
    <ErrorBoundary fallback={null} onError={() => onFailure(launch.restart)}>
      <Provider store={launch.store}>
        <LaunchContext value={launch}>{children}</LaunchContext>
      </Provider>
    </ErrorBoundary>
  );
}
