// Drives the real store with no screens, for tests that run thousands of steps.
import { paths } from '../../../src/feed';
import { openStore } from '../../../src/redux/store';
import { loadPath } from '../../../src/redux/feed';
import { draftChanged, saveDrafts } from '../../../src/redux/pool';

export async function openPhone() {
  const { store, services, start, close } = await openStore();
  const { dispatch, getState } = store;
  return {
    dispatch,
    getState,
    subscribe: store.subscribe,
    start,
    close,
    clock: services.clock,
    /** Resolves once the matches are in, and their results written. */
    poll: () => dispatch(loadPath(paths.matches)).then(() => services.predictionWrites()),
    save(matchId, home, away) {
      dispatch(draftChanged({ matchId, score: { home, away } }));
      return dispatch(saveDrafts([matchId]));
    },
  };
}
