import * as z from 'zod/mini';
import { createFeedClient, createPoller, feedOrigin, pathsInPlay } from '../../feed';
import { kickoffOf, MINUTE } from '../../time';
import { selectNow, tickClock } from '../clock';
import { appLeft, appShown, deviceChanged, isInForeground } from '../device';
import { observe } from '../observe';
import { shapedBy } from '../storage';
import { loadPath } from './feedThunks';
import { freshnessSlice } from './freshnessSlice';
import { matchesSlice, selectMatches } from './matchesSlice';
import { storedPages } from './pageSlices';

const recordOf = (value) => z.record(z.string(), value);
const matchesSchema = z
  .object({ ids: z.array(z.string()), entities: recordOf(z.looseObject({ kickoffUtc: z.string() })) })
  .check(z.refine(({ ids, entities }) => ids.every((id) => entities[id])));
const freshnessSchema = z.object({ updatedAt: recordOf(z.number()), isReplay: z.boolean() });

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

export const feedSubject = {
  stored: [
    { slice: matchesSlice, version: 1, ...shapedBy(matchesSchema) },
    { slice: freshnessSlice, version: 1, ...shapedBy(freshnessSchema) },
    ...storedPages,
  ],
  createServices({ dispatch, getState }) {
    const now = () => dispatch((_, __, { clock }) => clock.now());
    return {
      feed: createFeedClient({ origin: feedOrigin(), now }),
      poller: createPoller({
        load: (path) => dispatch(loadPath(path)),
        getPathsInPlay: () => pathsInPlay(selectMatches(getState()), now()),
      }),
      requests: { count: 0, takenByPath: new Map(), clockSetBy: null },
    };
  },
  listeners: [
    { actionCreator: appShown, effect: (action, { extra }) => extra.poller.wake() },
    { actionCreator: appLeft, effect: (action, { extra }) => extra.poller.sleep() },
    {
      actionCreator: deviceChanged,
      effect: ({ payload }, { extra }) => payload.isOnline && isInForeground() && extra.poller.wake(),
    },
  ],
  watchers: [keepTime],
  close: ({ poller }) => poller.sleep(),
};
