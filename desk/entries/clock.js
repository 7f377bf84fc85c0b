// Periods, stoppages, the kickoff and an awarded result. A step that a colleague has just taken changes nothing.
import { hasBegun, isAbandoned, isUnderWay, parseMinute, PERIODS, stateOf } from '../../contract/index.js';
import { isoOf, MINUTE_MS } from '../../server/tournament/index.js';
import { Refusal } from '../refusal.js';
import { lacksWinner, marksOf, nextStepOf, periodOf } from '../view/clock.js';
import { revert, SCORE_FIELDS } from './facts.js';
import { ask } from './questions.js';

const TYPED_CLOCK = ['minute', 'addedMinute', 'period'];
const PLAY = ['afterExtraTime', 'events', 'shootout', 'periods', 'suspensions', 'stats', ...TYPED_CLOCK];

function need(condition) {
  if (!condition) throw new Refusal('notNow');
}

const clear = (draft, fields) => fields.forEach((field) => draft.set([field], undefined));

// Two editors' taps can arrive out of order, and the marks must not be.
const stampNow = ({ match, at }) => isoOf(Math.max(at, ...marksOf(match).map((mark) => mark.at)));

const openSuspension = (match) => match.suspensions.find(({ end }) => end === undefined);

const isSameMark = (a, b) => a.kind === b.kind && a.period === b.period && a.at === b.at;

const setStatus = (draft, status) => draft.set(['status'], status);

function endSuspension(context) {
  const open = openSuspension(context.match);
  if (open) context.draft.set(['suspensions', open.entry, 'end'], stampNow(context));
}

/** A note that said why a match was put off or moved has done its work once the match begins. */
const wasRescheduled = ({ match, history }) =>
  stateOf(match) === 'POSTPONED' ||
  history.versionsOf('kickoffUtc').length > 0 ||
  history.versionsOf('status').some(({ value }) => value === 'POSTPONED' || value === 'ABANDONED');

export function start(context, { period }) {
  const { draft, match } = context;
  if (hasBegun(match) && PERIODS.indexOf(periodOf(match).name) >= PERIODS.indexOf(period)) return;
  need(nextStepOf(match)?.do === 'start' && nextStepOf(match).period === period);
  // A match that is set back to SCHEDULED by hand may still have the times of an earlier try.
  clear(draft, hasBegun(match) ? TYPED_CLOCK : [...TYPED_CLOCK, 'periods', 'suspensions']);
  if (!hasBegun(match) && wasRescheduled(context)) draft.set(['note'], undefined);
  draft.set(['periods', period, 'start'], stampNow(context));
  setStatus(draft, 'LIVE');
}

export function end(context, { period }) {
  const { draft, match } = context;
  if (match.stamps[period]?.end) return;
  need(stateOf(match) === 'LIVE' && periodOf(match).name === period);
  endPeriod(context);
  setStatus(draft, 'HALFTIME');
}

function endPeriod(context) {
  const { name } = periodOf(context.match);
  if (!context.match.stamps[name]?.end) context.draft.set(['periods', name, 'end'], stampNow(context));
  clear(context.draft, TYPED_CLOCK);
}

function endPlay(context) {
  endSuspension(context);
  endPeriod(context);
}

export function finish(context) {
  const { draft, match } = context;
  if (stateOf(match) === 'FINISHED') return;
  need(hasBegun(match));
  if (lacksWinner(match)) ask(context, 'noWinner', match.id);
  endPlay(context);
  setStatus(draft, 'FINISHED');
}

/** The journal's record of the entry that gave a fact its present value, unless a hand did. */
function recordBehind({ history, facts }, key) {
  const { value, record } = history.versionsOf(key).at(-1) ?? {};
  return value === facts.get(key) ? record : undefined;
}

/** Takes back a full time, to wherever the match was before it. */
export function reopen(context) {
  const { draft, match, file, history } = context;
  if (stateOf(match) !== 'FINISHED') return;
  need(!file.awarded);
  const record = recordBehind(context, 'status');
  if (record) return revert(context, record);

  // It was typed by hand, with or without the time of the whistle.
  const last = marksOf(match).findLast(({ period }) => period);
  const wasInBreak = history.versionsOf('status').at(-1)?.value === 'HALFTIME';
  const isBreak = last?.kind === 'end' && (wasInBreak || ['FIRST_HALF', 'EXTRA_FIRST'].includes(last.period));
  if (last?.kind === 'end' && !isBreak) draft.set(last.path, undefined);
  setStatus(draft, isBreak ? 'HALFTIME' : 'LIVE');
}

/** The organiser's result, for a match that was played, cut short or never begun. */
export function award(context, { homeScore, awayScore, note }) {
  const { draft, match } = context;
  need(match.homeTeamId && match.awayTeamId);
  if (match.stage !== 'GROUP' && homeScore === awayScore)
    throw new Refusal('needsWinner', { field: 'score' });
  if (hasBegun(match) && stateOf(match) !== 'FINISHED') endPlay(context);
  // Each new field goes to the top.
  const fields = { note, awarded: true, awayScore, homeScore, homePens: undefined, awayPens: undefined };
  for (const [field, value] of Object.entries(fields)) draft.set([field], value);
  setStatus(draft, 'FINISHED');
}

export function withdrawAward(context) {
  const { draft, match, file } = context;
  if (!file.awarded) return;
  const record = recordBehind(context, 'awarded');
  if (record) return revert(context, record);
  clear(draft, ['awarded', ...SCORE_FIELDS]);
  if (marksOf(match).length + match.events.length === 0) setStatus(draft, 'SCHEDULED');
}

function interrupt(context, status, note) {
  const { draft, match, at } = context;
  const wasResumedSince = match.suspensions.some((suspension) => suspension.end > at);
  if (stateOf(match) === status || wasResumedSince) return;
  need(isUnderWay(match));
  if (!openSuspension(match)) draft.insert('suspensions', { start: stampNow(context) });
  if (note !== undefined) draft.set(['note'], note);
  setStatus(draft, status);
}

export const suspend = (context, { note }) => interrupt(context, 'SUSPENDED', note);

export const abandon = (context, { note }) => interrupt(context, 'ABANDONED', note);

/** The note gave the reason for the stoppage, so it goes with it. */
export function resume(context) {
  const { draft, match, at } = context;
  if (!match.interruption || openSuspension(match)?.start > at) return;
  endSuspension(context);
  draft.set(['note'], undefined);
  setStatus(draft, match.stamps[periodOf(match).name]?.end ? 'HALFTIME' : 'LIVE');
}

export function postpone({ draft, match }, { note }) {
  need(!hasBegun(match));
  if (note !== undefined) draft.set(['note'], note);
  setStatus(draft, 'POSTPONED');
}

/** A postponed match is on again once it has a kickoff to come. One that has begun keeps its state. */
export function move({ draft, match, now }, { was, kickoff, note }) {
  const isAt = (instant) => Date.parse(match.kickoffUtc) === Date.parse(instant);
  if (!isAt(was) && !isAt(kickoff)) throw new Refusal('changed');
  if (!isAt(kickoff)) draft.set(['kickoffUtc'], isoOf(kickoff));
  if (note !== undefined) draft.set(['note'], note);
  const isOnlyTheNote = isAt(kickoff) && note !== undefined;
  if (!hasBegun(match) && !isOnlyTheNote && Date.parse(kickoff) > now) setStatus(draft, 'SCHEDULED');
}

/** An abandoned match is to be played again from 0–0. */
export function replay({ draft, match }, { kickoff, note }) {
  need(isAbandoned(match) || !hasBegun(match));
  clear(draft, [...PLAY, ...SCORE_FIELDS, 'lineups']);
  draft.set(['kickoffUtc'], isoOf(kickoff));
  draft.set(['note'], note);
  setStatus(draft, 'SCHEDULED');
}

/** Moves the period's start so that the clock shows `minute`, and runs on from there. */
export function setMinute({ draft, match, at }, { minute: typed }) {
  const { name, from, to } = periodOf(match);
  const { minute, addedMinute = 0 } = parseMinute(typed);
  need(stateOf(match) === 'LIVE' && to);
  if (minute <= from || minute > to)
    throw new Refusal('otherPeriod', { field: 'minute', values: { from: from + 1, to } });

  const stoppages = match.suspensions.filter(({ start: since }) => since >= match.stamps[name]?.start);
  const stopped = stoppages.reduce((sum, stoppage) => sum + (stoppage.end - stoppage.start), 0);
  const newStart = at - stopped - (minute + addedMinute - from - 0.5) * MINUTE_MS;
  if (stoppages[0]?.start < newStart) throw new Refusal('outOfOrder', { field: 'minute' });

  // An editor who came late has tapped through the earlier periods just now, so they move back too.
  const earlier = marksOf(match).filter(
    (mark) => mark.period !== name && mark.at <= (match.stamps[name]?.start ?? at),
  );
  const overlap = (earlier.at(-1)?.at ?? -Infinity) - newStart;
  if (overlap > 0) for (const mark of earlier) draft.set(mark.path, isoOf(mark.at - overlap));
  draft.set(['periods', name, 'start'], isoOf(newStart));
  clear(draft, TYPED_CLOCK);
  setStatus(draft, 'LIVE');
}

export function retime({ draft, match, at }, { mark, to }) {
  const marks = marksOf(match);
  if (marks.some((other) => isSameMark(other, { ...mark, at: to }))) return;
  const index = marks.findIndex((other) => isSameMark(other, mark));
  if (index < 0) throw new Refusal('changed');
  if (to < marks[index - 1]?.at || to > (marks[index + 1]?.at ?? at))
    throw new Refusal('outOfOrder', { field: 'time' });
  draft.set(marks[index].path, isoOf(to));
}

/** Removes the clock's last mark, and with it an abandonment. */
export function takeBack({ draft, match }, { mark }) {
  const marks = marksOf(match);
  if (!marks.some((other) => isSameMark(other, mark))) return;
  const [last, before] = marks.toReversed();
  if (!isSameMark(last, mark) || stateOf(match) === 'FINISHED') throw new Refusal('changed');

  if (last.kind === 'suspend') draft.set(['note'], undefined);
  // With its start goes the whole period or suspension.
  draft.set(last.path.at(-1) === 'start' ? last.path.slice(0, -1) : last.path, undefined);
  const status = { suspend: 'SUSPENDED', end: 'HALFTIME' }[before?.kind] ?? 'LIVE';
  setStatus(draft, last.period === PERIODS[0] && last.kind === 'start' ? 'SCHEDULED' : status);
}
