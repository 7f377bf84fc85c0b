// Drives the real store with no screens, for tests that run thousands of steps.
import { paths } from '../../../src/feed';
import { openStore } from '../../../src/redux/store';
import { loadPath, openDocument, selectAnswer } from '../../../src/redux/feed';
import { draftChanged, saveDrafts } from '../../../src/redux/pool';
import { settle } from './time';

export const comparable = (answer) =>
  answer &&
  JSON.parse(
    JSON.stringify(answer, (key, field) => (field?.length === 0 ? undefined : (field ?? undefined))),
  );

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
    isStreaming: () => services.answerOrder.isStreamed(paths.matches),
    /** What a screen would show for a path, without nulls and empty lists, which mean the same as none. */
    async shown(path) {
      await dispatch(openDocument(path));
      return comparable(selectAnswer(getState(), path));
    },
    /** Resolves once the matches are in, and their results written. */
    poll: () => dispatch(loadPath(paths.matches)).then(() => services.predictionWrites()),
    save(matchId, home, away) {
      dispatch(draftChanged({ matchId, score: { home, away } }));
      return dispatch(saveDrafts([matchId]));
    },
  };
}

let running;
afterEach(async () => {
  await running?.close();
  running = undefined;
});

/** Launches the app without its screens, in place of any that this test launched before. */
export async function launchStore() {
  await running?.close();
  running = await openPhone();
  running.start();
  await settle();
  return running;
}
