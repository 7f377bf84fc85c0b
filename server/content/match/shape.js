// The fields of a match file.
import * as z from 'zod';
import {
  EVENT_TYPES,
  GROUPS,
  id,
  INTERRUPTIONS,
  parseSlot,
  PERIODS,
  SIDES,
  STAGES,
  STATUSES,
} from '../../../contract/index.js';
import * as field from '../fields.js';
import { each, entries, entry, group, freeText } from './readers.js';
import { rescueGoal, rescueKick } from './rescue.js';

const { shirt } = field;
const tally = field.whole(99);
const minutes = field.row(field.matchMinute, 99);
const stamp = field.instant.transform((iso) => Date.parse(iso));
const notReserved = (schema) =>
  schema.refine((typed) => id.safeParse(typed).success, field.issueFor('reservedWord'));
const name = notReserved(field.reference);
const entryId = notReserved(field.identifier);
const slot = field
  .text()
  .transform((typed) => typed.toUpperCase())
  .refine(parseSlot, field.issueFor('notSlot'));
const note = field.text(200).transform((typed) => typed.replace(/[\s\p{Cc}]+/gu, ' ').trim());
const percentage = z.preprocess(
  (typed) => (typeof typed === 'string' ? typed.replace(/\s*%\s*$/, '') : typed),
  field.whole(100),
);

const EVENT = {
  id: entryId,
  minute: field.matchMinute,
  type: field.oneOf([...EVENT_TYPES, 'SECOND_YELLOW']),
  team: name,
  player: shirt,
  assist: shirt,
  off: shirt,
  ban: field.whole(20),
  at: stamp,
};

const KICK = { id: entryId, team: name, player: shirt, scored: field.yesOrNo, at: stamp };

const LINEUP = {
  formation: field.text(20),
  starters: field
    .row(shirt, 11)
    .refine((numbers) => new Set(numbers).size === 11, field.issueFor('notEleven')),
};

const STATS = {
  possession: percentage,
  shots: tally,
  shotsOnTarget: tally,
  corners: tally,
  fouls: tally,
  shotMinutes: minutes,
  cornerMinutes: minutes,
  foulMinutes: minutes,
};

export const readMatchFields = group({
  id: name,
  stage: field.oneOf(STAGES),
  group: field.oneOf(GROUPS),
  matchday: field.whole(3, 1),
  homeTeamId: name,
  awayTeamId: name,
  homeSlot: slot,
  awaySlot: slot,
  homePlaceholder: freeText(field.text()),
  awayPlaceholder: freeText(field.text()),
  nextMatchId: name,
  kickoffUtc: field.instant,
  stadium: freeText(field.text()),
  city: freeText(field.text()),
  status: field.oneOf([...STATUSES, ...INTERRUPTIONS]),
  note: freeText(note),
  period: field.oneOf(PERIODS),
  minute: field.matchMinute,
  addedMinute: tally,
  homeScore: tally,
  awayScore: tally,
  homePens: tally,
  awayPens: tally,
  afterExtraTime: field.yesOrNo,
  awarded: field.yesOrNo,
  events: entries(entry(EVENT, ['minute', 'type', 'team'], rescueGoal(EVENT)), 200),
  shootout: entries(entry(KICK, ['team', 'scored'], rescueKick(KICK)), 100),
  lineups: each(SIDES, entry(LINEUP, ['starters'])),
  stats: each(SIDES, group(STATS)),
  periods: each(PERIODS, entry({ start: stamp, end: stamp, lastMinute: field.matchMinute }, [])),
  suspensions: entries(entry({ id: entryId, start: stamp, end: stamp }, ['start']), 20),
});
