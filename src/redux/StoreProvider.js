import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { removeAllNotifications } from '../alerts';
import { removeCachedFiles } from '../device';
import { noticeRaised } from './noticeSlice';
import { startRuntime } from './runtime';
import { openStore } from './store';

const PrivacyContext = createContext(null);

/** `{feed, eraseEverything}` */
export const usePrivacy = () => useContext(PrivacyContext);

async function wipePhone() {
  const wipes = [() => AsyncStorage.clear(), removeAllNotifications, removeCachedFiles];
  const results = await Promise.allSettled(wipes.map(async (wipe) => wipe()));
  return results.every(({ status }) => status === 'fulfilled') ? 'privacy.erased' : 'privacy.eraseFailed';
}

/** Shows its children once the store is open. Erasing everything launches a new store, as on a first install. */
export function StoreProvider({ children }) {
  const [launch, setLaunch] = useState({});
  const [running, setRunning] = useState(null);

  useEffect(() => {
    const started = openStore().then((opened) => {
      const stopRuntime = startRuntime(opened);
      function stop() {
        stopRuntime();
        return opened.close();
      }
      async function eraseEverything() {
        setRunning(null);
        await stop();
        setLaunch({ notice: await wipePhone() });
      }
      if (launch.notice) opened.store.dispatch(noticeRaised(launch.notice));
      setRunning({ store: opened.store, privacy: { feed: opened.services.feed, eraseEverything } });
      return stop;
    });
    return () => void started.then((stop) => stop());
  }, [launch]);

  return (
    running && (
      <Provider store={running.store}>
        <PrivacyContext value={running.privacy}>{children}</PrivacyContext>
      </Provider>
    )
  );
}
