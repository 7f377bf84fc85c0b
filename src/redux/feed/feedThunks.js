import { hasResult, utcDayOf } from '../../../contract';
import { dayAskedBy, FeedError, paths, routeOf, TABLE_PATHS } from '../../feed';
import { withPostponement } from '../../pool';
import { sameJson } from '../../sameJson';
import { SECOND } from '../../time';
import { hearFeedTime } from '../clock';
import { noticeRaised } from '../notice';
import { answerReceived, requestFailed } from './events';
import { matchesReceived, selectMatch, selectMatches } from './matchesSlice';
import { selectPage } from './pageSlices';

// A shared cache may hold an answer for 5 s. A longer step back is a replay being rewound.
const SHARED_CACHE_LAG = 6 * SECOND;
// A tournament never loses all of these, so an empty answer is a fault.
const NEVER_EMPTIED = [paths.matches, paths.teams, paths.standings];

/** Whether an answer is older than one already taken. Both are `{request, feedTime}`. */
function isOutdated(stamp, taken) {
  if (!taken) return false;
  const lag = stamp.feedTime && taken.feedTime - stamp.feedTime;
  return stamp.request < taken.request || (lag > 0 && lag <= SHARED_CACHE_LAG);
}

const resultOf = (match) => match && hasResult(match) && [match.homeScore, match.awayScore];

const receiveMatches =
  (path, { data, isPartial }, stamp) =>
  (dispatch, getState, { poller, clock }) => {
    const state = getState();
    const { heard } = state.matches;
    const listed = Array.isArray(data) ? data : [data.match];
    const isNews = ({ id }) => !isOutdated(stamp, heard[id]);
    const current = listed
      .filter(isNews)
      .map((match) => withPostponement(match, stamp.feedTime ?? clock.now()));
    const changed = current.filter((match) => !sameJson(match, selectMatch(state, match.id)));

    const listedIds = new Set(listed.map(({ id }) => id));
    const unlisted = isPartial ? [] : selectMatches(state).filter((match) => !listedIds.has(match.id));
    const removedIds = path === paths.matches ? unlisted.filter(isNews).map(({ id }) => id) : [];
    const changes = changed.map((match) => ({
      before: selectMatch(state, match.id),
      match,
      silence: stamp.at - (heard[match.id]?.at ?? -Infinity),
    }));
    dispatch(matchesReceived({ changes, removedIds, heardIds: current.map(({ id }) => id), stamp }));

    // A match that has left its day was moved, and only the whole list says where to.
    const day = dayAskedBy(path);
    if (day && unlisted.some((match) => utcDayOf(match) === day)) poller.chase([paths.matches]);

    for (const match of changed) {
      const before = selectMatch(state, match.id);
      if (!before) continue;
      // A result also moves the tables and fills the bracket's slots.
      if (!sameJson(resultOf(before), resultOf(match))) poller.chase([...TABLE_PATHS, paths.matches]);
    }
  };

const receiveAnswer =
  (path, answer, request) =>
  (dispatch, getState, { clock, requests }) => {
    const stamp = { request, feedTime: answer.feedTime, at: Date.now() };
    const previous = requests.takenByPath.get(path);
    if (isOutdated(stamp, previous)) return;
    requests.takenByPath.set(path, stamp);

    if (!isOutdated(stamp, requests.clockSetBy)) {
      requests.clockSetBy = stamp;
      dispatch(hearFeedTime(answer.feedTime));
    }

    const kept = selectPage(getState(), path);
    const data = sameJson(kept?.data, answer.data) ? kept.data : answer.data;
    const page = data === kept?.data && answer.etag === kept.etag ? null : { etag: answer.etag, data };
    dispatch(
      answerReceived({
        path,
        page,
        at: clock.now(),
        silence: stamp.at - (previous?.at ?? -Infinity),
        isReplay: answer.isReplay,
      }),
    );

    if (routeOf(path).startsWith(paths.matches)) dispatch(receiveMatches(path, answer, stamp));
  };

/** Asks for one path and takes in its answer. Resolves to 'ok', 'refused' or 'unreachable'. */
export const loadPath =
  (path) =>
  async (dispatch, getState, { feed, requests, ended }) => {
    const request = ++requests.count;
    const kept = selectPage(getState(), path);
    let answer;
    try {
      answer = await feed.getAnswer(path, kept);
      const isEmptied = answer.data.length === 0 && kept?.data.length > 0;
      if (isEmptied && NEVER_EMPTIED.includes(path)) throw new FeedError('unreachable');
    } catch ({ kind }) {
      if (!isOutdated({ request }, requests.takenByPath.get(path)))
        dispatch(requestFailed({ path, problem: kind }));
      return kind;
    }
    if (!ended.aborted) dispatch(receiveAnswer(path, answer, request));
    return 'ok';
  };

/** A refresh that the fan asked for, which is the only kind that reports its failure in a toast. */
export const refreshByHand =
  (path) =>
  async (dispatch, getState, { poller }) => {
    // The Pool refreshes the matches, and shows the jackpot beside them.
    const extras = [...poller.owedPaths(), ...(path === paths.matches ? [paths.jackpot] : [])];
    poller.refresh(extras.filter((extra) => extra !== path));
    const [outcome] = await poller.refresh([path]);
    if (outcome !== 'ok') dispatch(noticeRaised(`feed.toast.${outcome}`));
  };

/** Returns the function that stops watching. */
export const watchPath =
  (path) =>
  (dispatch, getState, { poller }) =>
    poller.watch(path);
