import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createLocalPushGateway } from '../alerts';
import { createFeedClient, createPoller, feedOrigin, pathsInPlay } from '../feed';
import { createClock } from '../time';
import { tickClock } from './clockSlice';
import { deviceSlice } from './deviceSlice';
import { loadPath } from './feedThunks';
import { selectMatches } from './matchesSlice';
import { noticeRaised, noticeSlice } from './noticeSlice';
import { createPersistedReducers } from './persistence';
import { loadPredictions } from './predictionThunks';
import { predictionsSlice } from './predictionsSlice';

/** Runs tasks one at a time; with no task, it waits its turn. Once `ended`, it drops those not yet begun. */
function createQueue(ended) {
  let last = Promise.resolve();
  return (task = () => {}) => {
    const result = last.then(() => (ended.aborted ? undefined : task()));
    last = result.catch(() => {});
    return result;
  };
}

/** Opens the store with what is on the phone. It asks nothing of the network. */
export async function openStore() {
  const lifetime = new AbortController();
  const clock = createClock();
  const services = {
    clock,
    ended: lifetime.signal,
    feed: createFeedClient({ origin: feedOrigin(), now: clock.now }),
    poller: createPoller({
      load: (path) => store.dispatch(loadPath(path)),
      getPathsInPlay: () => pathsInPlay(selectMatches(store.getState()), clock.now()),
    }),
    requests: { count: 0, takenByPath: new Map(), clockSetBy: null, claimedImages: new Set() },
    push: createLocalPushGateway(),
    predictionWrites: createQueue(lifetime.signal),
    notificationChanges: createQueue(lifetime.signal),
  };

  const store = configureStore({
    reducer: {
      ...createPersistedReducers({
        onSettingsUnsaved: () => store.dispatch(noticeRaised('settings.unsaved')),
      }),
      device: deviceSlice.reducer,
      notice: noticeSlice.reducer,
      predictions: predictionsSlice.reducer,
    },
    devTools: false,
    // Both checks walk the whole cache on every action.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false }),
  });

  const persistor = await new Promise((resolve) => {
    const opening = persistStore(store, null, () => resolve(opening));
  });
  clock.restore(store.getState().clock);
  store.dispatch(tickClock());
  await store.dispatch(loadPredictions());

  /** Finishes the writes under way, after which this store never writes or asks for anything again. */
  async function close() {
    lifetime.abort();
    services.poller.sleep();
    store.dispatch(tickClock());
    const flushed = persistor.flush();
    persistor.pause();
    await Promise.all([flushed, services.predictionWrites(), services.notificationChanges()]);
  }

  return { store, services, close, flush: persistor.flush };
}
