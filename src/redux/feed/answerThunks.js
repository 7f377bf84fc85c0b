// Takes answers into the store, from polls and from the stream alike.
import { FeedError, paths, priorityOf, routeOf } from '../../feed';
import { withPostponement } from '../../pool';
import { sameJson } from '../../sameJson';
import { hearFeedTime } from '../clock';
import { answerReceived, pageDropped, requestFailed } from './events';
import { matchesReceived, selectHeardMatch, selectMatch, selectMatches } from './matchesSlice';
import { selectPage } from './pageSlices';

// A tournament never loses all of these, so an empty answer is a fault.
const NEVER_EMPTIED = [paths.matches, paths.teams, paths.standings];
// For these a 404 is the newspaper's own word that there is none.
const WITHDRAWABLE = ['/articles/{id}', paths.jackpot, paths.publisher];

const matchKey = (id) => `match ${id}`;

export const receiveFeedTime =
  (stamp) =>
  (dispatch, getState, { answerOrder }) => {
    if (answerOrder.admit('clock', stamp)) dispatch(hearFeedTime(stamp.feedTime));
  };

/** `wholeListTag` is given, if only as null, when `listed` is every match. `events` go with a streamed match. */
export const receiveMatches =
  ({ listed = [], goneIds = [], wholeListTag, events }, stamp) =>
  (dispatch, getState, { answerOrder, clock }) => {
    const state = getState();
    const admit = (id) => answerOrder.admit(matchKey(id), stamp);
    const feedTime = stamp.feedTime ?? clock.now();
    const changes = [];
    const heardIds = [];
    let isWholeList = wholeListTag !== undefined;

    for (const record of listed) {
      const before = selectMatch(state, record.id);
      const latest = withPostponement(record, feedTime);
      const match = sameJson(latest, before) ? before : latest;
      if (!admit(match.id)) {
        isWholeList &&= match === before;
        continue;
      }
      if (match !== before || events) {
        changes.push({
          before,
          match,
          events,
          silence: answerOrder.silenceOf(matchKey(match.id), paths.matches),
        });
      }
      if (!selectHeardMatch(state, match.id)) heardIds.push(match.id);
      answerOrder.confirm([matchKey(match.id)]);
    }
    const removedIds = goneIds.filter(admit);

    const hasChanged = removedIds.length > 0 || changes.some(({ before, match }) => match !== before);
    const keptTag = hasChanged ? null : state.matches.listTag;
    const listTag = isWholeList && removedIds.length === goneIds.length ? wholeListTag : keptTag;
    if (hasChanged || changes.length + heardIds.length > 0 || listTag !== state.matches.listTag) {
      dispatch(matchesReceived({ changes, removedIds, heardIds, listTag }));
    }
  };

function matchesIn(path, { data, etag, isPartial }, { isStreamed }, state) {
  if (!Array.isArray(data)) return { listed: [data.match], events: isStreamed ? data.events : undefined };
  if (path !== paths.matches || isPartial) return { listed: data };
  const listedIds = new Set(data.map(({ id }) => id));
  const gone = selectMatches(state).filter(({ id }) => !listedIds.has(id));
  return { listed: data, goneIds: gone.map(({ id }) => id), wholeListTag: etag };
}

/** `answer` is `{data, etag, isPartial}`. One that is older than what the phone has is dropped. */
export const receiveAnswer =
  (path, answer, stamp) =>
  (dispatch, getState, { answerOrder, clock }) => {
    if (!answerOrder.admit(path, stamp)) return;
    const kept = selectPage(getState(), path);
    const data = sameJson(kept?.data, answer.data) ? kept.data : answer.data;
    const page = data === kept?.data && answer.etag === kept.etag ? null : { etag: answer.etag, data };
    const silence = answerOrder.silenceOf(path);

    if (path.startsWith(paths.matches))
      dispatch(receiveMatches(matchesIn(path, answer, stamp, getState()), stamp));
    dispatch(answerReceived({ path, page, at: clock.now(), silence, isReplay: stamp.isReplay }));
    answerOrder.confirm([path]);
  };

/** Asks for one path and takes in its answer. Resolves to a FeedError, or to nothing if all went well. */
export const loadPath =
  (path) =>
  async (dispatch, getState, { feed, answerOrder, ended }) => {
    const askedTurn = answerOrder.nextTurn();
    const kept = selectPage(getState(), path);
    let answer;
    try {
      answer = await feed.getAnswer(path, kept, { priority: priorityOf(path), signal: ended });
      const isEmptied = answer.data.length === 0 && kept?.data.length > 0;
      if (isEmptied && NEVER_EMPTIED.includes(path)) throw new FeedError('unreachable');
    } catch (error) {
      const stamp = { askedTurn, heardTurn: answerOrder.nextTurn(), etag: null };
      const isWithdrawn = error.status === 404 && WITHDRAWABLE.includes(routeOf(path));
      const isNews = isWithdrawn ? answerOrder.admit(path, stamp) : !answerOrder.isOutdated(path, stamp);
      const problem = error.kind === 'unreachable' ? 'unreachable' : 'refused';
      if (!isNews || ended.aborted) return error;
      if (isWithdrawn) dispatch(pageDropped(path));
      dispatch(requestFailed({ path, problem }));
      return error;
    }
    if (ended.aborted) return undefined;
    const { feedTime, isReplay, etag } = answer;
    const stamp = { askedTurn, heardTurn: answerOrder.nextTurn(), feedTime, isReplay, etag };
    dispatch(receiveFeedTime(stamp));
    return dispatch(receiveAnswer(path, answer, stamp));
  };
