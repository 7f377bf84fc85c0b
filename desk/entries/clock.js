// Periods, stoppages and the kickoff. An entry that the file already has changes nothing, so it can be sent again.
import { PERIODS } from '../../contract/index.js';
import { matchMinute } from '../../server/content/fields.js';
import { MINUTE_MS } from '../../server/tournament/periods.js';
import { hasBegun, isUnderWay } from '../page/states.js';
import { Refusal } from '../refusal.js';
import { marksOf, nextStep, periodOf, stampOf } from '../view/clock.js';

const TYPED_CLOCK = ['minute', 'addedMinute', 'period'];
const PLAY = ['afterExtraTime', 'events', 'shootout', 'periods', 'suspensions', 'stats', ...TYPED_CLOCK];
const TYPED_SCORE = ['homeScore', 'awayScore', 'homePens', 'awayPens'];

function need(condition) {
  if (!condition) throw new Refusal('notNow');
}

const clear = (draft, fields) => fields.forEach((field) => draft.set([field], undefined));

// Two editors' taps can arrive out of order, and the marks must not be.
const stampNow = ({ match, at }) => stampOf(Math.max(at, ...marksOf(match).map((mark) => mark.at)));

const openSuspension = (match) => match.suspensions.find(({ end }) => end === undefined);

const isSameMark = (a, b) => a.kind === b.kind && a.period === b.period && a.at === b.at;

/** An undo of this entry must not pass over a later step of the clock. */
function settle(draft, status) {
  draft.set(['status'], status);
  for (const field of ['periods', 'suspensions']) draft.dependOn([field]);
}

function endSuspension(context) {
  const open = openSuspension(context.match);
  if (open) context.draft.set(['suspensions', open.entry, 'end'], stampNow(context));
}

export function start(context, { period }) {
  const { draft, match } = context;
  if (hasBegun(match) && PERIODS.indexOf(periodOf(match).name) >= PERIODS.indexOf(period)) return;
  need(nextStep(match)?.do === 'start' && nextStep(match).period === period);
  // A match that is set back to SCHEDULED by hand may still have the times of an earlier try.
  clear(draft, hasBegun(match) ? TYPED_CLOCK : [...TYPED_CLOCK, 'periods', 'suspensions']);
  if (match.state === 'POSTPONED') draft.set(['note'], undefined);
  draft.set(['periods', period, 'start'], stampNow(context));
  settle(draft, 'LIVE');
}

export function end(context, { period }) {
  const { draft, match } = context;
  if (match.stamps[period]?.end) return;
  need(match.state === 'LIVE' && periodOf(match).name === period);
  endPeriod(context);
  settle(draft, 'HALFTIME');
}

function endPeriod(context) {
  const { name } = periodOf(context.match);
  if (!context.match.stamps[name]?.end) context.draft.set(['periods', name, 'end'], stampNow(context));
  clear(context.draft, TYPED_CLOCK);
}

export function finish(context) {
  if (context.match.state === 'FINISHED') return;
  need(hasBegun(context.match));
  endSuspension(context);
  endPeriod(context);
  settle(context.draft, 'FINISHED');
}

/** Takes back a full time. One that was typed by hand may have no time stamp to go with it. */
export function reopen({ draft, match }) {
  if (match.state !== 'FINISHED') return;
  const marks = marksOf(match);
  const last = marks.findLast(({ period }) => period);
  const whistle = last?.kind === 'end' ? last : undefined;
  const resumption = marks.find(({ kind, at }) => kind === 'resume' && at === whistle?.at);
  for (const mark of [whistle, resumption].filter(Boolean)) draft.set(mark.path, undefined);
  settle(draft, resumption ? 'SUSPENDED' : 'LIVE');
}

function interrupt(context, status, note) {
  const { draft, match, at } = context;
  const wasResumedSince = match.suspensions.some((suspension) => suspension.end > at);
  if (match.state === status || wasResumedSince) return;
  need(isUnderWay(match));
  if (!openSuspension(match)) draft.insert('suspensions', { start: stampNow(context) });
  if (note !== undefined) draft.set(['note'], note);
  settle(draft, status);
}

export const suspend = (context, { note }) => interrupt(context, 'SUSPENDED', note);

export const abandon = (context, { note }) => interrupt(context, 'ABANDONED', note);

/** The note gave the reason for the stoppage, so it goes with it. */
export function resume(context) {
  const { draft, match, at } = context;
  if (!match.interruption || openSuspension(match)?.start > at) return;
  endSuspension(context);
  draft.set(['note'], undefined);
  settle(draft, match.stamps[periodOf(match).name]?.end ? 'HALFTIME' : 'LIVE');
}

export function postpone({ draft, match }, { note }) {
  need(!hasBegun(match));
  if (note !== undefined) draft.set(['note'], note);
  settle(draft, 'POSTPONED');
}

/** A postponed match is on again once it has a new kickoff. One that has begun keeps its state. */
export function move({ draft, match }, { was, kickoff, note }) {
  const isAt = (instant) => Date.parse(match.kickoffUtc) === Date.parse(instant);
  if (!isAt(was) && !isAt(kickoff)) throw new Refusal('changed');
  if (!isAt(kickoff)) draft.set(['kickoffUtc'], stampOf(kickoff));
  if (note !== undefined) draft.set(['note'], note);
  if (!hasBegun(match)) settle(draft, 'SCHEDULED');
}

/** An abandoned match is to be played again from 0–0. */
export function replay({ draft, match }, { kickoff, note }) {
  need(match.state === 'ABANDONED' || !hasBegun(match));
  clear(draft, [...PLAY, ...TYPED_SCORE, 'lineups']);
  draft.set(['kickoffUtc'], stampOf(kickoff));
  draft.set(['note'], note);
  settle(draft, 'SCHEDULED');
}

/** Moves the period's start so that the clock shows `minute`, and runs on from there. */
export function setMinute({ draft, match, at }, { minute: typed }) {
  const { name, from, to } = periodOf(match);
  const { minute, addedMinute = 0 } = matchMinute.parse(typed);
  need(match.state === 'LIVE' && to);
  if (minute <= from || minute > to) throw new Refusal('otherPeriod');

  const stoppages = match.suspensions.filter(({ start: since }) => since >= match.stamps[name]?.start);
  const stopped = stoppages.reduce((sum, stoppage) => sum + (stoppage.end - stoppage.start), 0);
  const newStart = at - stopped - (minute + addedMinute - from - 0.5) * MINUTE_MS;
  if (stoppages[0]?.start < newStart) throw new Refusal('outOfOrder');

  // An editor who came late has tapped through the earlier periods just now, so they move back too.
  const earlier = marksOf(match).filter(
    (mark) => mark.period !== name && mark.at <= (match.stamps[name]?.start ?? at),
  );
  const overlap = (earlier.at(-1)?.at ?? -Infinity) - newStart;
  if (overlap > 0) for (const mark of earlier) draft.set(mark.path, stampOf(mark.at - overlap));
  draft.set(['periods', name, 'start'], stampOf(newStart));
  clear(draft, TYPED_CLOCK);
  settle(draft, 'LIVE');
}

export function retime({ draft, match, at }, { mark, to }) {
  const marks = marksOf(match);
  if (marks.some((other) => isSameMark(other, { ...mark, at: to }))) return;
  const index = marks.findIndex((other) => isSameMark(other, mark));
  if (index < 0) throw new Refusal('changed');
  if (to < marks[index - 1]?.at || to > (marks[index + 1]?.at ?? at)) throw new Refusal('outOfOrder');
  draft.set(marks[index].path, stampOf(to));
}

/** Removes the clock's last mark, and with it an abandonment. */
export function takeBack({ draft, match }, { mark }) {
  const marks = marksOf(match);
  if (!marks.some((other) => isSameMark(other, mark))) return;
  const [last, before] = marks.toReversed();
  if (!isSameMark(last, mark) || match.state === 'FINISHED') throw new Refusal('changed');

  if (last.kind === 'suspend') draft.set(['note'], undefined);
  // With its start goes the whole period or suspension.
  draft.set(last.path.at(-1) === 'start' ? last.path.slice(0, -1) : last.path, undefined);
  const status = { suspend: 'SUSPENDED', end: 'HALFTIME' }[before?.kind] ?? 'LIVE';
  settle(draft, last.period === PERIODS[0] && last.kind === 'start' ? 'SCHEDULED' : status);
}
