// The phone's region, screen, splash, app state and links.
import { AppState, Dimensions, Share } from 'react-native';

export const system = {};
const appStateListeners = new Set();

// As on Hermes: a formatter takes the phone's zone of the moment, while Date keeps that of the process.
// iOS only guesses at a date's parts, so none can be relied on.
Intl.DateTimeFormat = class extends Intl.DateTimeFormat {
  constructor(locale, options) {
    super(locale, { ...options, timeZone: options?.timeZone ?? system.timeZone });
  }

  formatToParts(date) {
    return [{ type: 'literal', value: this.format(date) }];
  }
};

export function setScreen({ width = 320, fontScale = 1 } = {}) {
  const size = { width, height: 640, scale: 2, fontScale };
  Dimensions.set({ window: size, screen: size });
}

export function setAppState(state) {
  AppState.currentState = state;
  appStateListeners.forEach((listener) => listener(state));
}

export function reset() {
  Object.assign(system, {
    locale: 'en-GB',
    timeZone: 'America/Caracas',
    uses24hourClock: true,
    opened: [],
    sharedTexts: [],
  });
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
  getCalendars: () => [{ timeZone: system.timeZone, uses24hourClock: system.uses24hourClock }],
};

// Each launch shows the splash, which the app asks to keep over whatever is drawn until it is hidden.
export const splashModule = {
  preventAutoHideAsync: async () => true,
  hideAsync: async () => void (system.isSplashUp = false),
};

export const linkingModule = {
  openSettings: async () => system.opened.push('settings'),
  openURL: async (url) => system.opened.push(url),
};
