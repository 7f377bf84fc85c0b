// Events and kicks. Each is found by its id, never by its place, which a hand edit can change.
import {
  byMinute,
  hasBegun,
  hasTeam,
  isGoal,
  parseMinute,
  scoreFrom,
  scoringSide,
} from '../../contract/index.js';
import { goalsOf, isoOf } from '../../server/tournament/index.js';
import { isSame } from '../files/draft.js';
import { Refusal } from '../refusal.js';
import { entryMinutes } from '../view/clock.js';
import { itemsOf } from '../view/fields.js';
import { merge } from './details.js';
import { itemKey, SCORE_FIELDS, writeIds } from './facts.js';
import { ask, checkIsNew, minuteMeant } from './questions.js';
import { checkNotLost } from './restore.js';

const COUNTS = { events: 'Score', shootout: 'Pens' };
const YELLOWS = ['YELLOW', 'SECOND_YELLOW'];

/** A score that the file states wins over the goals, so it must move with them, unless it was awarded. */
function moveStatedScore({ draft, match, file }, list, value, step) {
  if (file.awarded || !(list === 'events' ? isGoal(value) : value.scored)) return;
  const field = scoringSide(match, { type: value.type, teamId: value.team }) + COUNTS[list];
  const stated = Number(draft.get([field]));
  if (Number.isInteger(stated)) draft.set([field], Math.max(0, stated + step));
}

/** A goal of the past, for a side whose stated score has more goals than are listed, is one of those. */
function isInStatedScore(match, { type, team, minute }) {
  if (!isGoal({ type })) return false;
  const field = `${scoringSide(match, { type, teamId: team })}Score`;
  const isPast = match.status === 'FINISHED' || (minute && byMinute(parseMinute(minute), match) < 0);
  return isPast && match[field] > scoreFrom(match, goalsOf(match))[field];
}

/** A stated minute must not stay behind the last event. */
function moveStatedMinute({ draft, match }, minute) {
  if (match.status !== 'LIVE' || !draft.get(['minute'])) return;
  if (byMinute(parseMinute(minute), match) <= 0) return;
  draft.set(['minute'], minute);
  draft.set(['addedMinute'], undefined);
}

function find(context, list, id) {
  checkNotLost(context, [{ key: itemKey(list, id) }]);
  return itemsOf(context.match, list).find((item) => item.id === id);
}

function checkTeam(match, { team }) {
  if (!hasTeam(match, team)) throw new Refusal('changed');
}

function minuteOf(context, event) {
  if (event.minute) return minuteMeant(context, event);
  const kind = event.type === 'SUB' ? 'change' : 'play';
  const minute = entryMinutes(context.matchAt(context.at))[kind] ?? entryMinutes(context.match)[kind];
  if (!minute) throw new Refusal('badMinute', { field: 'minute' });
  return minute;
}

export function add(context, { request, list, value }) {
  const { draft, match, at } = context;
  const id = `${match.id}-${request}`;
  if (find(context, list, id)) return;
  if (!hasBegun(match)) throw new Refusal('notNow');
  checkTeam(match, value);

  const minute = list === 'events' ? minuteOf(context, value) : undefined;
  const { minute: typed, ...fields } = value;
  checkIsNew(context, list, { minute, ...fields });
  // An entry with its minute typed in was made late, so the time of the tap says nothing about it.
  draft.insert(list, { minute, ...fields, at: typed ? undefined : isoOf(at), id });
  if (!isInStatedScore(match, value)) moveStatedScore(context, list, value, 1);
  if (minute) moveStatedMinute(context, minute);
}

export function correct(context, { list, id, was, value }) {
  const { draft, match } = context;
  const item = find(context, list, id);
  if (!item) throw new Refusal('changed');
  checkTeam(match, value);
  writeIds(context, list, id);

  const path = [list, item.place];
  const minute = value.minute === was.minute ? value.minute : value.minute && minuteMeant(context, value);
  const merged = merge(draft, path, { present: item.value, was, value: { ...value, minute } });
  if (merged.minute !== item.value.minute) draft.set([...path, 'at'], undefined);
  const counts = ({ team, type, scored }) => [team, isGoal({ type }), type === 'OWN_GOAL', scored];
  if (isSame(counts(merged), counts(item.value))) return;
  moveStatedScore(context, list, item.value, -1);
  moveStatedScore(context, list, merged, 1);
}

export function remove(context, { list, id, was }) {
  const item = find(context, list, id);
  if (!item) return;
  if (!isSame(item.value, was)) throw new Refusal('changed');
  writeIds(context, list, id);
  context.draft.set([list, item.place], undefined);
  moveStatedScore(context, list, item.value, -1);
}

/** Drops a stated score, so that it comes from the goals and the kicks. */
export function countGoals({ draft, file }) {
  if (file.awarded) throw new Refusal('notNow');
  for (const field of SCORE_FIELDS) draft.set([field], undefined);
}

const yellowsOf = (file, { team, player }) =>
  itemsOf(file, 'events').filter(
    ({ value }) => YELLOWS.includes(value.type) && value.team === team && value.player === player,
  );

/**
 * When an entry adds a player's yellow or takes one away, his first is a booking and his second a sending-off.
 * Either change is asked about. `after` is the file with the entry made.
 */
export function renumberYellows(context, after) {
  const { draft, file: before } = context;
  const signature = (cards) => cards.map(({ id, value }) => [id, value.type]);
  for (const { id, place, value } of itemsOf(after, 'events')) {
    if (!YELLOWS.includes(value.type) || !value.player) continue;
    const [earlier, cards] = [yellowsOf(before, value), yellowsOf(after, value)];
    const type = YELLOWS[cards.findIndex((card) => card.id === id)];
    // The editor may know of a first yellow that nobody has entered yet.
    const isMeant =
      cards.length === 1 && !earlier.some((card) => card.id === id && card.value.type === value.type);
    if (!type || type === value.type || isMeant || isSame(signature(earlier), signature(cards))) continue;

    ask(context, type === 'YELLOW' ? 'becomesFirstYellow' : 'becomesSecondYellow', id, { values: { value } });
    writeIds({ draft, file: after }, 'events', id);
    draft.set(['events', place, 'type'], type);
    draft.set(['events', place, 'ban'], undefined);
  }
}
