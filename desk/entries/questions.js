// Entries that are probably a mistake. The desk asks, and saves one only when it comes again confirmed.
// This runs under the file's lock, so of two editors who tap at once, the second is asked.
import { isGoal, minuteText, parseMinute, scoringSide } from '../../contract/index.js';
import { Refusal } from '../refusal.js';
import { entryMinutes, periodOf } from '../view/clock.js';
import { itemsOf } from '../view/fields.js';
import { asEntered, itemIn } from './facts.js';

/** How far apart two people may put one event, or an editor's clock and the desk's. */
const SLACK_MINUTES = 2;
const JUST_NOW_MS = 60_000;

const totalOf = ({ minute, addedMinute = 0 }) => minute + addedMinute;

/** `about` tells this question from another with the same reason, so that one answer does not cover both. */
export function ask({ confirmed }, reason, about, details) {
  const question = `${reason} ${about}`;
  if (!confirmed.includes(question)) throw new Refusal(reason, { ...details, question });
}

export const areClose = (a, b) =>
  Math.abs(totalOf(parseMinute(a.minute)) - totalOf(parseMinute(b.minute))) <= SLACK_MINUTES;

/** Whether two events could be one, as two people saw it. They may well disagree on a goal's scorer. */
export function areAlike(match, a, b) {
  const sideOf = ({ team, type }) => scoringSide(match, { teamId: team, type });
  if (isGoal(a) || isGoal(b)) return isGoal(a) && isGoal(b) && sideOf(a) === sideOf(b);
  if (a.team !== b.team || (a.type === 'SUB') !== (b.type === 'SUB')) return false;
  return a.player === b.player || (a.off !== undefined && a.off === b.off);
}

export const askAboutDuplicate = (context, list, { id, value, isLost }) =>
  ask(context, isLost ? 'duplicateOfLost' : 'duplicate', id, {
    values: { value, ...context.history.authorsOf(list, id).enteredBy },
  });

function eventLike({ match, history, editor, now }, event) {
  const lost = history.losses
    .flatMap(({ changes }) => changes)
    .filter(({ key, was }) => itemIn(key)?.list === 'events' && !was)
    .map(({ value }) => ({ id: value.id, value: asEntered(value), isLost: true }));

  function isColleaguesLatest({ id }) {
    const { enteredBy } = history.authorsOf('events', id);
    return enteredBy && enteredBy.editor !== editor && now - Date.parse(enteredBy.time) < JUST_NOW_MS;
  }
  return [...lost, ...itemsOf(match, 'events')].findLast(
    (item) => areAlike(match, item.value, event) && (areClose(item.value, event) || isColleaguesLatest(item)),
  );
}

// The sides take turns, and so do a side's players.
function kickLike({ match }, { team, player }) {
  const [last, beforeIt] = itemsOf(match, 'shootout').toReversed();
  if (last?.value.team === team) return last;
  return player && beforeIt?.value.team === team && beforeIt.value.player === player ? beforeIt : undefined;
}

export function checkIsNew(context, list, value) {
  const duplicate = (list === 'events' ? eventLike : kickLike)(context, value);
  if (duplicate) askAboutDuplicate(context, list, duplicate);
}

/** The minute that an editor means: on television, 90+3 shows as 93. One that is still to come is asked about. */
export function minuteMeant(context, { minute: typed, type }) {
  const { match, file } = context;
  const { name, from, to, length } = periodOf(match);
  const isClockKept = to && match.stamps[name]?.start !== undefined && file.minute === undefined;
  if (!isClockKept || (type === 'SUB' && typed === entryMinutes(match).change)) return typed;

  const clock = match.minute == null ? { minute: to, addedMinute: from + length - to } : match;
  const isReached = (minute) => totalOf(minute) <= totalOf(clock) + SLACK_MINUTES;
  let meant = parseMinute(typed);
  // Any later minute would say that the match went to extra time.
  const mustBeAdded = name === 'SECOND_HALF' || isReached(meant);
  if (meant.minute > to && mustBeAdded) meant = { minute: to, addedMinute: totalOf(meant) - to };

  if (meant.minute >= clock.minute && !isReached(meant)) {
    const values = { minute: minuteText(meant), clock: minuteText(clock) };
    ask(context, 'aheadOfClock', typed, { field: 'minute', values });
  }
  return minuteText(meant);
}
