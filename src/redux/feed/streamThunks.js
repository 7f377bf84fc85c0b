// Takes the stream's messages into the store, and asks for whatever they say has changed.
import { SIDES } from '../../../contract';
import { LONGEST_SILENCE, patchedTable, paths, readAnswer } from '../../feed';
import { SECOND } from '../../time';
import { receiveAnswer, receiveFeedTime, receiveMatches } from './answerThunks';
import { streamHeard } from './events';
import { selectMatches } from './matchesSlice';
import { selectAnswer, selectPage } from './pageSlices';

// Long enough for a shared cache to have the change, and spread out, since every phone hears it at once.
const catchUpDelay = () => (2.5 + 2.5 * Math.random()) * SECOND;

export const checkIsBehind =
  (path) =>
  (dispatch, getState, { answerOrder }) =>
    answerOrder.isBehind(path, selectPage(getState(), path)?.etag);

const receiveDetail =
  (id, detail, stamp) =>
  (dispatch, getState, { answerOrder }) => {
    if (!detail) return dispatch(receiveMatches({ goneIds: [id] }, stamp));
    const answer = readAnswer(paths.match(id), detail);
    dispatch(receiveAnswer(paths.match(id), { ...answer, etag: null }, stamp));
    // A team's page counts its players' goals, cards and minutes, which the stream does not carry.
    const teamIds = SIDES.map((side) => answer.data.match[`${side}TeamId`]).filter(Boolean);
    return teamIds.forEach((teamId) => answerOrder.announce(paths.team(teamId), stamp));
  };

const receiveTablePatch =
  (table, patch, stamp) =>
  (dispatch, getState, { answerOrder }) => {
    const path = paths[table];
    const rows = !dispatch(checkIsBehind(path)) && selectAnswer(getState(), path);
    const answer = rows && readAnswer(path, patchedTable(table, rows, patch));
    // A patch fits only the table that the feed had just before it.
    if (answer && !answer.isPartial) dispatch(receiveAnswer(path, { ...answer, etag: null }, stamp));
    else answerOrder.announce(path, stamp);
  };

export const receiveMessage =
  ({ stamp, details, tables, tags, isOpening }) =>
  (dispatch, getState, { answerOrder, clock, poller, stream }) => {
    dispatch(receiveFeedTime(stamp));
    // What is on screen may have changed while nobody listened.
    if (isOpening) poller.watchedPaths().forEach((path) => answerOrder.announce(path, stamp));
    for (const [path, etag] of Object.entries(tags)) answerOrder.announce(path, { ...stamp, etag });
    for (const [id, detail] of details) dispatch(receiveDetail(id, detail, stamp));
    for (const [table, patch] of Object.entries(tables)) {
      if (patch) dispatch(receiveTablePatch(table, patch, stamp));
    }

    const current = stream
      .coveredPaths()
      .filter((path) => !dispatch(checkIsBehind(path)) && selectPage(getState(), path));
    // That a match is still postponed once its kickoff has passed is news, though nothing has changed.
    const postponed = selectMatches(getState()).filter(({ status }) => status === 'POSTPONED');
    if (current.includes(paths.matches)) dispatch(receiveMatches({ listed: postponed }, stamp));
    answerOrder.confirm(current);
    dispatch(streamHeard({ paths: current, at: clock.now() }));
    poller.catchUp(isOpening ? 0 : catchUpDelay());
  };

/** Hands back to the polls. `heardAt` is when the last message came, if any did. */
export const fallBackToPolling =
  (heardAt) =>
  (dispatch, getState, { poller }) => {
    if (heardAt === undefined) return poller.poll(poller.openMatches());
    // At any time before the next poll would have been due, so that phones do not all ask at once.
    const leeway = Math.min(LONGEST_SILENCE, Math.max(0, heardAt + LONGEST_SILENCE - Date.now()));
    return poller.wakeAfter(Math.random() * leeway);
  };
