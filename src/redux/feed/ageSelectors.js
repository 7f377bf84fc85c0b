// How old what the phone holds of a path is, and why it cannot be made newer.
import { createSelector } from '@reduxjs/toolkit';
import { isUnderWay } from '../../../contract';
import { daysInPlay, idIn, listPathOf, paths, routeOf } from '../../feed';
import { kickoffOf, MINUTE } from '../../time';
import { selectNow } from '../clock';
import { selectEntryOf, selectIsCurrent, selectKept } from './documents/documentsSlice';
import { selectUpdatedAt } from './freshnessSlice';
import { selectMatch, selectMatches } from './matchesSlice';
import { selectPage } from './pageSlices';

// Well past the quick poll, so that it never shows while polls are answered.
const OLD_AFTER = 2 * MINUTE;
const SCORE_PATHS = [paths.matches, paths.standings, paths.scorers, paths.teams];

export const isRefusal = (problem) => problem === 'refused' || problem === 'missing';
const isTeam = (path) => routeOf(path) === '/teams/{id}';

/** The entry of the document that keeps a path up to date. No pack does that for a match under way. */
function selectSource(state, path) {
  const match = routeOf(path) === '/matches/{id}' && selectMatch(state, idIn(path));
  return match && isUnderWay(match) ? undefined : selectEntryOf(state, path);
}

/** A feed that refuses `/packs` while it answers for the matches has only the core routes. */
const selectHasNoPacks = ({ freshness: { problems } }) =>
  isRefusal(problems[paths.packs]) && !problems[paths.matches];

/** Whether no document will bring a path: an article that is not listed, or any on a feed with no packs. */
export function selectNeedsOwnRequest(state, path) {
  if (listPathOf(path) !== paths.articles) return Boolean(listPathOf(path)) && selectHasNoPacks(state);
  const listed = selectPage(state, paths.articles)?.data;
  return listed
    ? !listed.some(({ id }) => id === idIn(path))
    : isRefusal(state.freshness.problems[paths.articles]);
}

function selectRequestProblem(state, path) {
  const { problems } = state.freshness;
  const listPath = listPathOf(path);
  if (!listPath || selectNeedsOwnRequest(state, path)) return problems[path];
  const ofList = isRefusal(problems[listPath]) ? (problems[paths.matches] ?? 'refused') : problems[listPath];
  if (!selectEntryOf(state, path))
    return problems[path] ?? ofList ?? (selectPage(state, listPath) && 'missing');
  const entry = selectSource(state, path);
  if (!entry) return problems[path];
  const ofDocument = selectIsCurrent(state, entry)
    ? undefined
    : (problems[entry.path] ?? problems[routeOf(entry.path)]);
  return ofDocument ?? ofList;
}

/** Why a path could not be refreshed, as a FeedError's `problem`, or undefined if all is well. */
export const selectProblem = (state, path) =>
  selectRequestProblem(state, path) ?? (state.device.isOnline ? undefined : 'unreachable');

const selectOutdatedAt = (state, entry) =>
  entry && !selectIsCurrent(state, entry) && selectKept(state, entry)?.file
    ? state.freshness.outdatedAt[entry.path]
    : undefined;

/** When all that the phone shows for a path was last known to be up to date, or undefined if it has nothing. */
export function selectCurrentAt(state, path) {
  const ofPage = selectUpdatedAt(state, path);
  const entry = ofPage ? selectSource(state, path) : selectEntryOf(state, path);
  if (!selectKept(state, entry)?.file) return ofPage;
  const ofDocument = selectOutdatedAt(state, entry) ?? selectUpdatedAt(state, listPathOf(path));
  const ofTotals = (isTeam(path) && selectUpdatedAt(state, paths.totals)) || Infinity;
  return Math.min(Math.max(ofPage ?? 0, ofDocument ?? 0), ofTotals) || undefined;
}

const selectHasPlayMovedOn = createSelector(
  [selectMatches, (state) => selectUpdatedAt(state, paths.matches), selectNow],
  (matches, updatedAt, now) =>
    daysInPlay(matches, updatedAt).length > 0 ||
    matches.map(kickoffOf).some((kickoff) => kickoff > updatedAt && kickoff < now - OLD_AFTER),
);

const isOld = (state, instant) => selectNow(state) - instant > OLD_AFTER;

/** Whether play has moved on since, as when the app is reopened next morning, and the newer has yet to come. */
export function selectIsAwaitingNewer(state, path) {
  if (!SCORE_PATHS.some((scorePath) => path.startsWith(scorePath))) return false;
  if (isOld(state, selectUpdatedAt(state, paths.matches)) && selectHasPlayMovedOn(state)) return true;
  return (
    Boolean(selectOutdatedAt(state, selectSource(state, path))) && isOld(state, selectCurrentAt(state, path))
  );
}
