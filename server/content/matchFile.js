// A match file: its fields, the slips that it can hold, and the match that it describes.
import { EVENT_TYPES, GROUPS, hasScore, parseSlot, PERIODS, SIDES, STAGES, STATUSES } from '../../contract/index.js';
import { byMinute, hasStarted, isGoal, playerIdOf, scoreFrom } from '../tournament/events.js';
import { completePeriods } from '../tournament/periods.js';
import * as field from './fields.js';

const shirt = field.whole(99, 1);
const tally = field.whole(99).optional();
const minutes = field.row(field.matchMinute, 99).optional();
const slot = field
  .text()
  .transform((typed) => typed.toUpperCase())
  .refine(parseSlot, 'must look like 1A, 2B, 3ABCDF, W74 or L101');

const eventFields = field.fields({
  id: field.reference.optional(),
  minute: field.matchMinute,
  type: field.oneOf([...EVENT_TYPES, 'SECOND_YELLOW']),
  team: field.reference,
  player: shirt.optional(),
  assist: shirt.optional(),
  off: shirt.optional(),
  at: field.instant.optional(),
});

const lineupFields = field.fields({
  formation: field.text(20).optional(),
  starters: field
    .row(shirt, 11)
    .refine((numbers) => new Set(numbers).size === 11, 'must be eleven different shirt numbers'),
});

const statsFields = field.fields({
  possession: field.whole(100).optional(),
  shots: tally,
  shotsOnTarget: tally,
  corners: tally,
  fouls: tally,
  shotMinutes: minutes,
  cornerMinutes: minutes,
  foulMinutes: minutes,
});

const periodFields = field.fields({
  start: field.instant.optional(),
  end: field.instant.optional(),
  lastMinute: field.matchMinute.optional(),
});

export const matchFields = field.fields({
  id: field.reference.optional(),
  stage: field.oneOf(STAGES),
  group: field.oneOf(GROUPS).optional(),
  matchday: field.whole(3, 1).optional(),
  homeTeamId: field.reference.optional(),
  awayTeamId: field.reference.optional(),
  homeSlot: slot.optional(),
  awaySlot: slot.optional(),
  homePlaceholder: field.text().optional(),
  awayPlaceholder: field.text().optional(),
  nextMatchId: field.reference.optional(),
  kickoffUtc: field.instant,
  stadium: field.text(),
  city: field.text(),
  status: field.oneOf(STATUSES),
  period: field.oneOf(PERIODS).optional(),
  minute: field.matchMinute.optional(),
  addedMinute: tally,
  homeScore: tally,
  awayScore: tally,
  homePens: tally,
  awayPens: tally,
  events: field.list(eventFields, 200).optional(),
  lineups: field.each(SIDES, lineupFields).optional(),
  stats: field.each(SIDES, statsFields).optional(),
  periods: field.each(PERIODS, periodFields).optional(),
});

// An id comes from the team and the minute, so it survives a corrected scorer and edits to other lines.
function toEvents(lines, matchId) {
  const seen = new Map();
  return lines.map(({ id, minute: when, type, team, player, assist, off, at }, line) => {
    const kind = isGoal({ type }) ? 'goal' : type.toLowerCase();
    const stem = id ?? [matchId, team, kind, when.minute, when.addedMinute].filter(Boolean).join('-');
    seen.set(stem, (seen.get(stem) ?? 0) + 1);
    return {
      id: seen.get(stem) > 1 ? `${stem}_${seen.get(stem)}` : stem,
      ...when,
      type: type === 'SECOND_YELLOW' ? 'RED' : type,
      secondYellow: type === 'SECOND_YELLOW' || undefined,
      teamId: team,
      playerId: playerIdOf(team, player),
      relatedPlayerId: playerIdOf(team, assist ?? off),
      at: at && Date.parse(at),
      line,
    };
  });
}

export function toMatch({ minute, events, lineups = {}, stats = {}, periods = {}, ...facts }, id) {
  const match = {
    ...facts,
    id,
    minute: minute?.minute,
    addedMinute: minute?.addedMinute ?? facts.addedMinute,
    hasTimeline: events !== undefined,
    events: toEvents(events ?? [], id).sort(byMinute),
    lineups: SIDES.filter((side) => lineups[side]).map((side) => ({
      side,
      teamId: facts[`${side}TeamId`],
      formation: lineups[side].formation,
      starterIds: lineups[side].starters.map((number) => playerIdOf(facts[`${side}TeamId`], number)),
    })),
    stats,
  };
  return { ...match, periods: completePeriods(match, periods) };
}

/** Yields `[field, cause]` wherever the file disagrees with itself. */
export function* matchSlips(typed, match) {
  const isGroupMatch = match.stage === 'GROUP';
  const teamIds = [match.homeTeamId, match.awayTeamId];

  if (isGroupMatch && !match.group) yield ['group', 'is missing; a group match needs it'];
  if (match.homeTeamId && match.homeTeamId === match.awayTeamId) yield ['awayTeamId', 'is the home team too'];
  for (const side of SIDES) {
    const isNeeded = isGroupMatch || match.events.length > 0 || typed.lineups?.[side];
    if (isNeeded && !match[`${side}TeamId`]) {
      yield [`${side}TeamId`, 'is missing; a group match, events and lineups need it'];
    }
  }
  for (const count of ['Score', 'Pens']) {
    const missing = SIDES.filter((side) => match[side + count] === undefined);
    if (missing.length === 1) yield [missing[0] + count, 'is missing; give both sides or neither'];
  }
  if (match.homePens !== undefined && (isGroupMatch || match.homeScore !== match.awayScore)) {
    yield ['homePens', 'belongs to a drawn knockout match only'];
  }
  if (!hasStarted(match) && match.events.some(isGoal))
    yield ['status', `is ${match.status}, but a goal is listed`];

  for (const [line, { minute: when, type, team, assist, off }] of (typed.events ?? []).entries()) {
    const name = `events #${line + 1}`;
    if (!teamIds.includes(team)) yield [`${name} team`, `“${team}” is not playing in this match`];
    if (assist && type !== 'GOAL') yield [`${name} assist`, 'belongs to a GOAL only'];
    if (off && type !== 'SUB') yield [`${name} off`, 'belongs to a SUB only'];
    if (isGroupMatch && when.minute > 90) {
      yield [`${name} minute`, `a group match has no extra time; write 90+${when.minute - 90}`];
    }
  }

  const { homeScore, awayScore } = scoreFrom(match, match.events);
  const given = hasScore(match) ? `${match.homeScore}–${match.awayScore}` : undefined;
  if (match.events.length > 0 && (given ?? '0–0') !== `${homeScore}–${awayScore}`) {
    yield [
      homeScore === (match.homeScore ?? 0) ? 'awayScore' : 'homeScore',
      `the score is ${given ?? 'missing'}, but the goal events make it ${homeScore}–${awayScore}`,
    ];
  }

  for (const [index, { name, start, end }] of match.periods.entries()) {
    if (end < start) yield [`periods ${name}`, 'ends before it starts'];
    if (start < match.periods[index - 1]?.end) yield [`periods ${name}`, 'starts before the last one ends'];
  }
}
