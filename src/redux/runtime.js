// Connects an open store to time passing, to the phone and to the fan's settings.
import { AppState } from 'react-native';
import { readRegion, removeTemporaryFiles } from '../device';
import { keepAppForOffline, pathsInPlay, watchConnection } from '../feed';
import { i18n } from '../i18n';
import { kickoffOf, MINUTE } from '../time';
import { checkPermission, selectMatchesToRemind, selectWording, updateReminders } from './alertThunks';
import { selectNow, tickClock } from './clockSlice';
import { deviceChanged, selectIsOnline, selectPermission } from './deviceSlice';
import { selectMatches } from './matchesSlice';
import { selectLanguage, selectTopics } from './settingsSlice';

/** Calls `react` with the selectors' values, now and whenever one changes. Returns the unsubscriber. */
function observe(store, selectors, react) {
  let last = [];
  function check() {
    const values = selectors.map((select) => select(store.getState()));
    if (values.every((value, index) => value === last[index])) return;
    last = values;
    react(...values);
  }
  check();
  return store.subscribe(check);
}

const isInForeground = () => AppState.currentState !== 'background';

/** Ticks at every whole minute and at every kickoff, when it also polls. */
function keepTime(store, { clock, poller }) {
  let timer;
  const stopObserving = observe(store, [selectNow, selectMatches], (lastTick, matches) => {
    const nextMinute = lastTick - (lastTick % MINUTE) + MINUTE;
    const nextKickoff = matches.map(kickoffOf).find((kickoff) => kickoff > lastTick) ?? Infinity;
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        const now = store.dispatch(tickClock());
        if (now >= nextKickoff && isInForeground()) poller.refresh(pathsInPlay(matches, now));
      },
      Math.max(1, Math.min(nextMinute, nextKickoff) - clock.now()),
    );
  });
  return () => {
    stopObserving();
    clearTimeout(timer);
  };
}

function followPhone({ dispatch, getState }, { poller }, flush) {
  function enterForeground() {
    dispatch(deviceChanged(readRegion()));
    dispatch(tickClock());
    dispatch(checkPermission());
    poller.wake();
  }

  let wasInForeground = isInForeground();
  const appState = AppState.addEventListener('change', () => {
    // iOS passes through "inactive" for every system dialog, which is not leaving the app.
    if (isInForeground() === wasInForeground) return;
    wasInForeground = isInForeground();
    if (wasInForeground) return enterForeground();
    poller.sleep();
    dispatch(tickClock());
    flush();
  });

  const stopWatching = watchConnection((isOnline) => {
    if (isOnline === selectIsOnline(getState())) return;
    dispatch(deviceChanged({ isOnline }));
    if (isOnline && isInForeground()) poller.wake();
  });

  if (wasInForeground) enterForeground();
  return () => {
    appState.remove();
    stopWatching();
  };
}

function followAlertSettings(store, { push: { gateway }, notificationChanges }) {
  let subscribed = [];
  return observe(store, [selectTopics, selectPermission], (topics) =>
    notificationChanges(async () => {
      await gateway.unsubscribe(subscribed.filter((topic) => !topics.includes(topic)));
      await gateway.subscribe(topics);
      subscribed = topics;
    }),
  );
}

function followReminders(store) {
  const selectClockErrorMinutes = (state) => Math.round(state.clock.offset / MINUTE);
  const selectors = [selectPermission, selectMatchesToRemind, selectWording, selectClockErrorMinutes];
  // Until the permission is known, pending reminders stay as they are.
  return observe(store, selectors, (permission) => permission && store.dispatch(updateReminders()));
}

/** Starts the app's life around an open store. Returns the function that stops it. */
export function startRuntime({ store, services, flush }) {
  removeTemporaryFiles();
  keepAppForOffline();
  const stops = [
    observe(store, [selectLanguage], (language) => i18n.changeLanguage(language)),
    keepTime(store, services),
    followAlertSettings(store, services),
    followReminders(store),
    followPhone(store, services, flush),
  ];
  return () => stops.forEach((stop) => stop());
}
