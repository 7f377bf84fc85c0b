// The phone's region, screen, app state and links.
import { AppState, Dimensions, Share } from 'react-native';

export const system = {};
const appStateListeners = new Set();

export function setScreen({ width = 320, fontScale = 1 } = {}) {
  const size = { width, height: 640, scale: 2, fontScale };
  Dimensions.set({ window: size, screen: size });
}

export function setAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
}

export function reset() {
  Object.assign(system, { locale: 'en-GB', timeZone: 'America/Caracas', opened: [], sharedTexts: [] });
  setScreen();
  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  Share.share = async ({ message }) => system.sharedTexts.push(message);
}

export const localizationModule = {
  getLocales: () => [{ languageTag: system.locale }],
  getCalendars: () => [{ timeZone: system.timeZone }],
};

export const linkingModule = {
  openSettings: async () => system.opened.push('settings'),
  openURL: async (url) => system.opened.push(url),
};
