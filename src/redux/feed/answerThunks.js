// Takes answers into the store. `source` is `{turn, feedTime, isReplay}` of the request or the message.
import { FeedError, paths, priorityOf, routeOf, withoutQuery } from '../../feed';
import { withPostponement } from '../../pool';
import { sameJson } from '../../sameJson';
import { feedTimeReceived } from '../clock';
import { answerReceived, pagesDropped, requestFailed } from './events';
import { matchesReceived, selectConfirmedMatch, selectMatch, selectMatches } from './matchesSlice';
import { selectPage } from './pageSlices';

// A tournament never loses all of these, so an empty answer is a fault.
const NEVER_EMPTIED = [paths.matches, paths.teams, paths.standings, paths.packs];
// For these a 404 is the feed's own word that there is none.
const OPTIONAL = ['/articles/{id}', paths.jackpot, paths.publisher];

const matchKey = (id) => `match ${id}`;

export const isBehind =
  (path) =>
  (dispatch, getState, { answerOrder }) =>
    answerOrder.isBehind(path, selectPage(getState(), path));

/**
 * `listed` are `{match, events}`, with `events` only from the stream. `listTag` names the version of the whole
 * list that the phone then holds, if that is known.
 */
export const receiveMatches =
  ({ listed, goneIds = [], listTag }, { turn, feedTime }) =>
  (dispatch, getState, { answerOrder, silences, clock }) => {
    const state = getState();
    const changes = [];
    const confirmedIds = [];
    const removedIds = goneIds.filter((id) => !answerOrder.isOvertaken(matchKey(id), turn));
    let isListAsGiven = removedIds.length === goneIds.length;

    for (const { match: record, events } of listed) {
      const key = matchKey(record.id);
      const before = selectMatch(state, record.id);
      const latest = withPostponement(record, feedTime ?? clock.now());
      const match = sameJson(latest, before) ? before : latest;
      if (answerOrder.isOvertaken(key, turn)) {
        isListAsGiven &&= match === before;
        continue;
      }
      const silence = silences.since(key, paths.matches);
      if (match !== before || events) changes.push({ before, match, events, silence });
      if (!selectConfirmedMatch(state, match.id)) confirmedIds.push(match.id);
      answerOrder.markTaken(key, turn);
      silences.confirm(key);
    }
    removedIds.forEach((id) => answerOrder.markTaken(matchKey(id), turn));

    const hasChanged = removedIds.length > 0 || changes.some(({ before, match }) => match !== before);
    const keptTag = hasChanged ? null : state.matches.listTag;
    const newTag = (isListAsGiven && listTag) || keptTag;
    if (hasChanged || changes.length + confirmedIds.length > 0 || newTag !== state.matches.listTag)
      dispatch(matchesReceived({ changes, removedIds, confirmedIds, listTag: newTag }));
  };

/** `page` is `{etag, data}`, or null if the kept one is confirmed. */
export const receivePage =
  (path, page, { turn, isReplay }) =>
  (dispatch, getState, { answerOrder, silences, clock }) => {
    answerOrder.markTaken(path, turn);
    dispatch(answerReceived({ path, page, at: clock.now(), silence: silences.since(path), isReplay }));
    silences.confirm(path);
  };

function matchesIn(path, { data, etag, isPartial }, state) {
  const listed = data.map((match) => ({ match }));
  if (path !== paths.matches) return { listed };
  // A match that is malformed in this answer keeps its copy.
  const listedIds = new Set(data.map(({ id }) => id));
  const gone = isPartial ? [] : selectMatches(state).filter(({ id }) => !listedIds.has(id));
  return { listed, goneIds: gone.map(({ id }) => id), listTag: etag };
}

const receiveFetched = (path, answer, source) => (dispatch, getState) => {
  const kept = selectPage(getState(), path);
  const data = sameJson(kept?.data, answer.data) ? kept.data : answer.data;
  const isUnchanged = data === kept?.data && answer.etag === kept.etag;
  // Only a list moves a score. A detail that was polled beside it may come from a lagging copy of the feed.
  if (withoutQuery(path) === paths.matches)
    dispatch(receiveMatches(matchesIn(path, answer, getState()), source));
  dispatch(receivePage(path, isUnchanged ? null : { etag: answer.etag, data }, source));
};

const receiveFailure =
  (path, error, turn) =>
  (dispatch, getState, { answerOrder }) => {
    const isWithdrawn = error.status === 404 && OPTIONAL.includes(routeOf(path));
    if (isWithdrawn && answerOrder.stands(path, undefined, turn)) {
      answerOrder.markTaken(path, turn);
      dispatch(pagesDropped([path]));
      dispatch(requestFailed({ path, problem: error.problem }));
    } else if (!answerOrder.isStreamed(path)) {
      if (!answerOrder.isOvertaken(path, turn)) dispatch(requestFailed({ path, problem: error.problem }));
    } else if (dispatch(isBehind(withoutQuery(path)))) {
      // The stream says that the feed has it, so a refusal is only another fault.
      dispatch(requestFailed({ path, problem: error.kind === 'refused' ? 'down' : error.problem }));
    }
  };

async function fetchAnswer(feed, path, kept, signal) {
  const answer = await feed.getAnswer(path, kept, { priority: priorityOf(path), signal });
  const isEmptied = answer.data.length === 0 && kept?.data.length > 0;
  if (isEmptied && NEVER_EMPTIED.includes(path)) throw new FeedError('unreachable');
  return answer;
}

/** Asks for one path, and takes the answer if it stands. Resolves to a FeedError, or to nothing. */
export const loadPath =
  (path) =>
  async (dispatch, getState, { feed, answerOrder, stream, ended }) => {
    const askedTurn = answerOrder.nextTurn();
    let answer;
    try {
      answer = await fetchAnswer(feed, path, selectPage(getState(), path), ended);
    } catch (error) {
      if (!ended.aborted) dispatch(receiveFailure(path, error, askedTurn));
      return error;
    }
    await stream.resumption();
    if (ended.aborted || !answerOrder.stands(path, answer, askedTurn)) return undefined;

    // The version that the stream names is the newest, however long ago it was asked for.
    const turn = answerOrder.isStreamed(path) ? answerOrder.nextTurn() : askedTurn;
    const source = { turn, feedTime: answer.feedTime, isReplay: answer.isReplay };
    if (!answerOrder.isStreamed(paths.matches) && !answerOrder.isOvertaken('clock', turn)) {
      answerOrder.markTaken('clock', turn);
      dispatch(feedTimeReceived(answer));
    }
    return dispatch(receiveFetched(path, answer, source));
  };
