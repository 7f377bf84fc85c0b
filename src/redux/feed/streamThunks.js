// Takes the stream's messages into the store, and asks for whatever they say has changed.
import { patched } from '../../../contract';
import { LONGEST_SILENCE, patchedTable, paths, readAnswer, versionHeld } from '../../feed';
import { SECOND } from '../../time';
import { feedTimeReceived } from '../clock';
import { isBehind, receiveMatches, receivePage } from './answerThunks';
import { messageReceived } from './events';
import { selectMatch, selectMatches } from './matchesSlice';
import { selectPage } from './pageSlices';

// By then a shared cache, and any other copy of the feed, should have what the stream has said.
const USUAL_LAG = 5 * SECOND;

// Spread out, since every phone hears of a change at once.
const catchUpDelay = () => (USUAL_LAG * (1 + Math.random())) / 2;

/** The matches that a message changes, as `receiveMatches` takes them. `answers` are its details, by id. */
function matchesIn({ details, prospects = {}, lists }, answers, state) {
  const listed = [...answers.values()].map(({ match, events }) => ({ match, events }));
  const goneIds = [...details.keys()].filter((id) => !answers.has(id));
  const heldVersion = versionHeld(selectPage(state, paths.matches));
  // A patch fits only the version that it was made from.
  if (!lists.matches || heldVersion !== lists.matches.from) return { listed, goneIds };
  const records = Object.entries(prospects).map(([id, patch]) => patched(selectMatch(state, id), patch));
  const moved = readAnswer(paths.matches, records).data.map((match) => ({ match }));
  return { listed: [...listed, ...moved], goneIds, listTag: lists.matches.to };
}

const receiveTable =
  (table, { from, to, patch }, source) =>
  (dispatch, getState) => {
    const page = selectPage(getState(), paths[table]);
    const data = versionHeld(page) === from && patchedTable(table, page.data, patch);
    if (data) dispatch(receivePage(paths[table], { etag: to, data }, source));
  };

/** That a match is still postponed once its kickoff has passed is news, though nothing has changed. */
const confirmPostponed = (source) => (dispatch, getState) => {
  const { etag } = selectPage(getState(), paths.matches);
  const postponed = selectMatches(getState()).filter(({ status }) => status === 'POSTPONED');
  dispatch(receiveMatches({ listed: postponed.map((match) => ({ match })), listTag: etag }, source));
};

export const receiveMessage =
  (message) =>
  (dispatch, getState, { answerOrder, silences, clock, poller, stream }) => {
    const { feedTime, isReplay, isOpening, details, lists } = message;
    const { matches, ...tables } = lists;
    const source = { turn: answerOrder.nextTurn(), feedTime, isReplay };
    answerOrder.markTaken('clock', source.turn);
    dispatch(feedTimeReceived({ feedTime, isReplay, isStreamed: true }));

    const answers = new Map();
    for (const [id, detail] of details) if (detail) answers.set(id, readAnswer(paths.match(id), detail).data);
    dispatch(receiveMatches(matchesIn(message, answers, getState()), source));
    for (const [id, data] of answers) dispatch(receivePage(paths.match(id), { etag: null, data }, source));
    for (const [table, change] of Object.entries(tables)) dispatch(receiveTable(table, change, source));

    const named = stream.namedPaths();
    const behind = named.filter((path) => dispatch(isBehind(path)));
    const current = named.filter((path) => !behind.includes(path) && selectPage(getState(), path));
    if (current.includes(paths.matches)) dispatch(confirmPostponed(source));
    current.forEach(silences.confirm);
    dispatch(messageReceived({ paths: current, at: clock.now(), isOpening }));
    if (behind.length > 0) poller.catchUp(isOpening ? 0 : catchUpDelay());
  };

/** Hands back to the polls. `lastMessageAt` is undefined if the stream never opened. */
export const fallBackToPolling =
  (lastMessageAt) =>
  (dispatch, getState, { poller }) => {
    if (lastMessageAt === undefined) return poller.followNewPaths();
    // At any time before the next poll would have been due, so that phones do not all ask at once.
    const pollAt = lastMessageAt + USUAL_LAG + Math.random() * (LONGEST_SILENCE - USUAL_LAG);
    return poller.restartAfter(Math.min(LONGEST_SILENCE, Math.max(0, pollAt - Date.now())));
  };
