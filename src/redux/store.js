import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { appLeft } from './device';
import { persisted } from './storage';
import { fromFeatures } from './features';

/** Opens the store with what is on the phone. It asks nothing of the network until `start`. */
export async function openStore() {
  const lifetime = new AbortController();
  const ended = lifetime.signal;
  const dispatch = (action) => store.dispatch(action);
  const getState = () => store.getState();
  const services = { ended };
  for (const create of fromFeatures('createServices'))
    Object.assign(services, create({ ...services, dispatch, getState }));

  const listening = createListenerMiddleware({ extra: services });
  fromFeatures('listeners').forEach((listener) => listening.startListening(listener));
  listening.startListening({ actionCreator: appLeft, effect: () => persistor.flush() });

  const store = configureStore({
    reducer: Object.fromEntries([
      ...fromFeatures('slices').map((slice) => [slice.name, slice.reducer]),
      ...fromFeatures('stored').map((stored) => [stored.slice.name, persisted(stored, dispatch)]),
    ]),
    devTools: false,
    // Both checks walk the whole cache on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      }).prepend(listening.middleware),
  });

  const persistor = await new Promise((resolve) => {
    const opening = persistStore(store, null, () => resolve(opening));
  });
  await Promise.all(fromFeatures('open').map((open) => dispatch(open())));

  const stops = [];
  const start = () => fromFeatures('watchers').forEach((watch) => stops.push(watch(store, services)));

  /** Finishes the writes under way, after which this store never writes or asks for anything again. */
  async function close() {
    stops.splice(0).forEach((stop) => stop?.());
    lifetime.abort();
    const closing = fromFeatures('close').map((closeFeature) => closeFeature(services, dispatch));
    const flushed = persistor.flush();
    persistor.pause();
    await Promise.all([flushed, ...closing]);
  }

  return { store, services, start, close };
}
