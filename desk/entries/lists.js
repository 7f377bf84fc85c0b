// Events and kicks. Each is found by its id, never by its place, which a hand edit can change.
import { isGoal, scoringSide, SIDES } from '../../contract/index.js';
import { matchMinute } from '../../server/content/fields.js';
import { byMinute, scoreFrom } from '../../server/tournament/events.js';
import { goalsOf } from '../../server/tournament/settle.js';
import { isSame } from '../files/draft.js';
import { isCollection } from '../files/render.js';
import { hasBegun } from '../page/states.js';
import { Refusal } from '../refusal.js';
import { entryMinutes, stampOf } from '../view/clock.js';
import { entriesOf } from '../view/lists.js';
import { merge } from './merge.js';

const COUNTS = { events: 'Score', shootout: 'Pens' };

/** A score that the file states wins over the goals, so it must move with them. */
function moveStatedScore({ draft, match }, list, entry, step) {
  if (!(list === 'events' ? isGoal(entry) : entry.scored)) return;
  const field = scoringSide(match, { type: entry.type, teamId: entry.team }) + COUNTS[list];
  const stated = Number(draft.get([field]));
  if (Number.isInteger(stated)) draft.set([field], Math.max(0, stated + step));
}

/** A goal of the past, for a side whose stated score has more goals than are listed, is one of those. */
function isInStatedScore(match, { type, team, minute }) {
  if (!isGoal({ type })) return false;
  const field = `${scoringSide(match, { type, teamId: team })}Score`;
  const isPast = match.state === 'FINISHED' || (minute && byMinute(matchMinute.parse(minute), match) < 0);
  return isPast && match[field] > scoreFrom(match, goalsOf(match))[field];
}

/** A stated minute must not stay behind the last event. */
function moveStatedMinute({ draft, match }, minute) {
  if (match.status !== 'LIVE' || !draft.get(['minute'])) return;
  if (byMinute(matchMinute.parse(minute), match) <= 0) return;
  draft.set(['minute'], minute);
  draft.set(['addedMinute'], undefined);
}

/** An entry typed by hand has an id made from its minute and its place, which a change would give to another. */
function fixIds({ draft, match }, list, id) {
  const stem = (full) => full.replace(/_\d+$/, '');
  const lasting = { isLasting: true };
  for (const entry of entriesOf(match, list).filter((other) => stem(other.id) === stem(id))) {
    const path = [list, entry.place];
    if (isCollection(draft.get(path))) draft.set([...path, 'id'], entry.id, lasting);
    // The feed made this goal out from a line that is not YAML, so there are no fields to change.
    else if (entry.id === id) draft.set(path, { ...entry.value, id }, lasting);
  }
}

const find = (match, list, id) => entriesOf(match, list).find((entry) => entry.id === id);

function checkTeam(match, { team }) {
  if (!SIDES.some((side) => match[`${side}TeamId`] === team)) throw new Refusal('changed');
}

function minuteOfTap({ match, matchAt, at }, { type }) {
  const kind = type === 'SUB' ? 'change' : 'play';
  return entryMinutes(matchAt(at))[kind] ?? entryMinutes(match)[kind];
}

/** The entry's id comes from the request's, so a retry finds it there, after a restart too. */
export function add(context, { request, list, value }) {
  const { draft, match, at } = context;
  const id = `${match.id}-${request}`;
  if (find(match, list, id)) return;
  if (!hasBegun(match)) throw new Refusal('notNow');
  checkTeam(match, value);

  const minute = list === 'events' ? (value.minute ?? minuteOfTap(context, value)) : undefined;
  // An entry with its minute typed in was made late, so the time of the tap says nothing about it.
  draft.insert(list, { minute, ...value, at: value.minute ? undefined : stampOf(at), id });
  if (!isInStatedScore(match, value)) moveStatedScore(context, list, value, 1);
  if (minute) moveStatedMinute(context, minute);
}

export function correct(context, { list, id, was, value }) {
  const { draft, match } = context;
  const entry = find(match, list, id);
  if (!entry) throw new Refusal('changed');
  checkTeam(match, value);
  fixIds(context, list, id);

  const path = [list, entry.place];
  const merged = merge(draft, path, { present: entry.value, was, value });
  if (merged.minute !== entry.value.minute) draft.set([...path, 'at'], undefined);
  const counts = ({ team, type, scored }) => [team, isGoal({ type }), type === 'OWN_GOAL', scored];
  if (isSame(counts(merged), counts(entry.value))) return;
  moveStatedScore(context, list, entry.value, -1);
  moveStatedScore(context, list, merged, 1);
}

export function remove(context, { list, id, was }) {
  const entry = find(context.match, list, id);
  if (!entry) return;
  if (!isSame(entry.value, was)) throw new Refusal('changed');
  fixIds(context, list, id);
  context.draft.set([list, entry.place], undefined);
  moveStatedScore(context, list, entry.value, -1);
}

/** Drops a stated score, so that it comes from the goals and the kicks. */
export function countGoals({ draft }) {
  for (const side of SIDES) for (const count of Object.values(COUNTS)) draft.set([side + count], undefined);
}
