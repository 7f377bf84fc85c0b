// The requests that a polled answer calls for. The stream brings these changes by itself.
import { SIDES, utcDayOf } from '../../../contract';
import { dayAskedBy, paths, TABLE_PATHS } from '../../feed';
import { answerReceived } from './events';
import { matchesReceived, selectMatches } from './matchesSlice';

const TABLE_FIELDS = ['homeScore', 'awayScore', 'homeRedCards', 'awayRedCards'];

const isOver = ({ status }) => status === 'FINISHED';

function followScores({ payload: { changes } }, { extra: { poller } }) {
  for (const { before, match, events } of changes) {
    if (!before || events) continue;
    const hasEndedOrResumed = isOver(before) !== isOver(match);
    if (!hasEndedOrResumed && TABLE_FIELDS.every((field) => before[field] === match[field])) continue;
    const teamPages = SIDES.map((side) => paths.team(match[`${side}TeamId`]));
    poller.chase([...TABLE_PATHS, ...poller.watchedPaths().filter((path) => teamPages.includes(path))]);
    // A result also fills the bracket's slots.
    if (hasEndedOrResumed || isOver(match)) poller.chase([paths.matches]);
  }
}

/** A match that has left its day was moved, and only the whole list says where to. */
function followMovedMatch({ payload: { path, page } }, { getState, extra: { poller } }) {
  const day = dayAskedBy(path);
  if (!day || !page) return;
  const isMissing = (match) => utcDayOf(match) === day && !page.data.some(({ id }) => id === match.id);
  if (selectMatches(getState()).some(isMissing)) poller.chase([paths.matches]);
}

export const followUps = [
  { actionCreator: matchesReceived, effect: followScores },
  { actionCreator: answerReceived, effect: followMovedMatch },
];
