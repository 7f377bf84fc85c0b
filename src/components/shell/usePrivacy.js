import AsyncStorage from '@react-native-async-storage/async-storage';
import { fromFeatures, useLaunch } from '../../redux';

async function wipePhone() {
  const wipes = [() => AsyncStorage.clear(), ...fromFeatures('erase')];
  const results = await Promise.allSettled(wipes.map(async (wipe) => wipe()));
  return results.every(({ status }) => status === 'fulfilled') ? 'privacy.erased' : 'privacy.eraseFailed';
}

/** The feed's client, and what starts the app again as on a first install. */
export function usePrivacy() {
  const { services, restart } = useLaunch();
  return { feed: services.feed, eraseEverything: () => restart(wipePhone) };
}
