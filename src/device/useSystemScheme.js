import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

function subscribe(listener) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** 'light' or 'dark'. react-native-web's own hook misses a change during the first drawing. */
export const useSystemScheme = () =>
  useSyncExternalStore(subscribe, () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'));
