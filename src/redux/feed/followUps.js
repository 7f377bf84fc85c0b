// The requests that a polled answer calls for. The stream brings these changes by itself.
import { SIDES, utcDayOf } from '../../../contract';
import { dayAskedBy, idIn, LIST_PATHS, paths, routeOf, withoutQuery } from '../../feed';
import { sameJson } from '../../sameJson';
import { isRefusal } from './ageSelectors';
import { answerReceived } from './events';
import { matchesReceived, selectMatch, selectMatches } from './matchesSlice';
import { selectPage } from './pageSlices';

const SCORE_FIELDS = ['homeScore', 'awayScore', 'homeRedCards', 'awayRedCards'];

const isOver = ({ status }) => status === 'FINISHED';
const hasProspects = ({ homeAsItStands, awayAsItStands }) => homeAsItStands || awayAsItStands;

// A feed with only the core routes has no packs and no totals.
const thoseHeld = (state, wanted) => wanted.filter((path) => selectPage(state, path));

function followScores({ payload: { changes } }, { getState, extra: { poller, stream, answerOrder } }) {
  if (answerOrder.isStreamed(paths.matches)) return;
  for (const { before, match } of changes) {
    if (!before) continue;
    const hasScoreChanged = SCORE_FIELDS.some((field) => before[field] !== match[field]);
    if (before.status !== match.status || (hasScoreChanged && isOver(match)))
      poller.pollTwice(thoseHeld(getState(), [paths.packs, paths.totals]));
    if (!hasScoreChanged && before.status === match.status) continue;
    // A result fills the bracket's slots, and any play moves those held as it stands. Asked for at once, a
    // lagging list would take the change back.
    if (isOver(before) || isOver(match) || selectMatches(getState()).some(hasProspects))
      poller.recheck([paths.matches]);
    if (!hasScoreChanged && isOver(before) === isOver(match)) continue;

    stream.distrustLateOpening();
    const pages = [paths.match(match.id), ...SIDES.map((side) => paths.team(match[`${side}TeamId`]))];
    const shown = poller.watchedPaths().filter((path) => pages.includes(path));
    poller.pollTwice([paths.standings, paths.scorers, ...thoseHeld(getState(), [paths.totals]), ...shown]);
  }
}

function followDetail({ path, page }, { getState, getOriginalState, extra: { poller } }) {
  const before = selectPage(getOriginalState(), path)?.data;
  // A card or a change moves the players' figures, and no score.
  if (before && !sameJson(before.events, page.data.events))
    poller.pollTwice(thoseHeld(getState(), [paths.scorers, paths.totals]));
  const listed = selectMatch(getState(), idIn(path));
  if (listed && listed.status !== page.data.match.status) poller.recheck([paths.matches]);
}

/** A match that has left its day was moved, and only the whole list says where to. */
function followDay({ path, page }, { getState, extra: { poller } }) {
  const isMissing = (match) =>
    utcDayOf(match) === dayAskedBy(path) && !page.data.some(({ id }) => id === match.id);
  if (selectMatches(getState()).some(isMissing)) poller.pollTwice([paths.matches]);
}

function followPage({ payload }, listening) {
  if (!payload.page || listening.extra.answerOrder.isStreamed(payload.path)) return;
  if (dayAskedBy(payload.path)) followDay(payload, listening);
  if (routeOf(payload.path) === '/matches/{id}') followDetail(payload, listening);
}

/**
 * A refusal is not retried. But if the matches were refused too, the whole feed was, and that is now over.
 * Left alone, a refused `/packs` would pass for a feed that has none, and screens would ask for themselves.
 */
function followRecovery({ payload: { path } }, { getOriginalState, extra: { poller } }) {
  const { problems } = getOriginalState().freshness;
  if (withoutQuery(path) === paths.matches && isRefusal(problems[paths.matches]))
    poller.poll(LIST_PATHS.filter((list) => list !== paths.matches && isRefusal(problems[list])));
}

export const followUps = [
  { actionCreator: answerReceived, effect: followRecovery },
  { actionCreator: matchesReceived, effect: followScores },
  { actionCreator: answerReceived, effect: followPage },
];
