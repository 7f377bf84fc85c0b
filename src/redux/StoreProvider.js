import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { noticeRaised } from './notice';
import { openStore } from './store';
import { gathered } from './subjects';

const PrivacyContext = createContext(null);

/** `{feed, eraseEverything}` */
export const usePrivacy = () => useContext(PrivacyContext);

async function wipePhone() {
  const wipes = [() => AsyncStorage.clear(), ...gathered('erase')];
  const results = await Promise.allSettled(wipes.map(async (wipe) => wipe()));
  return results.every(({ status }) => status === 'fulfilled') ? 'privacy.erased' : 'privacy.eraseFailed';
}

/** Shows its children once the store is open. Erasing everything launches a new store, as on a first install. */
export function StoreProvider({ children }) {
  const [launch, setLaunch] = useState({});
  const [running, setRunning] = useState(null);

  useEffect(() => {
    const started = openStore().then((opened) => {
      opened.start();
      async function eraseEverything() {
        setRunning(null);
        await opened.close();
        setLaunch({ notice: await wipePhone() });
      }
      if (launch.notice) opened.store.dispatch(noticeRaised(launch.notice));
      setRunning({ store: opened.store, privacy: { feed: opened.services.feed, eraseEverything } });
      return opened.close;
    });
    return () => void started.then((close) => close());
  }, [launch]);

  return (
    running && (
      <Provider store={running.store}>
        <PrivacyContext value={running.privacy}>{children}</PrivacyContext>
      </Provider>
    )
  );
}
