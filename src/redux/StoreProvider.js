import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { MINUTE } from '../time';
import { noticeRaised } from './notice';
import { clearCache } from './storage';
import { openStore } from './store';
import { gathered } from './subjects';

// A second failure this soon is not the cache's doing, and clearing it again would only cost data.
const RECOVERY_PAUSE = MINUTE;

const PrivacyContext = createContext(null);

/** `{feed, eraseEverything}` */
export const usePrivacy = () => useContext(PrivacyContext);

async function wipePhone() {
  const wipes = [() => AsyncStorage.clear(), ...gathered('erase')];
  const results = await Promise.allSettled(wipes.map(async (wipe) => wipe()));
  return results.every(({ status }) => status === 'fulfilled') ? 'privacy.erased' : 'privacy.eraseFailed';
}

/**
 * Shows its children once the store is open. Erasing everything launches a new store, as on a first install.
 * So does a failure to start or to draw, with only the cache cleared; if that does not help, `Failure` shows.
 */
export function StoreProvider({ Failure, children }) {
  const [launch, setLaunch] = useState({});
  const [running, setRunning] = useState(null);
  const recoveredAt = useRef(-Infinity);

  useEffect(() => {
    const opening = openStore();
    const close = () => opening.then((opened) => opened.close()).catch(() => {});

    async function relaunch(prepare) {
      setRunning(null);
      await close();
      setLaunch({ notice: await prepare() });
    }

    const startWithoutCache = () =>
      relaunch(() =>
        clearCache().then(
          () => 'feed.recovered',
          () => {},
        ),
      );

    function recover() {
      const isRepeat = performance.now() - recoveredAt.current < RECOVERY_PAUSE;
      recoveredAt.current = performance.now();
      if (!isRepeat) return startWithoutCache();
      setRunning({ retry: startWithoutCache });
      return close();
    }

    opening
      .then(({ store, services, start }) => {
        start();
        if (launch.notice) store.dispatch(noticeRaised(launch.notice));
        setRunning({
          store,
          recover,
          privacy: { feed: services.feed, eraseEverything: () => relaunch(wipePhone) },
        });
      })
      .catch(recover);
    return () => void close();
  }, [launch]);

  if (!running) return null;
  if (running.retry) return <Failure onRetry={running.retry} />;
  return (
    <ErrorBoundary fallback={null} onError={running.recover}>
      <Provider store={running.store}>
        <PrivacyContext value={running.privacy}>{children}</PrivacyContext>
      </Provider>
    </ErrorBoundary>
  );
}
