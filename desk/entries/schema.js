// The entries that the page can send. What they put in a file is checked again by the feed's own reader.
import * as z from 'zod';
import { EVENT_TYPES, minuteText, parseMinute, PERIODS, SIDES } from '../../contract/index.js';
import { STATISTICS } from '../../server/feed/records.js';
import { Refusal } from '../refusal.js';
import { bySide } from '../view/fields.js';

const instant = z.int().min(0).max(Date.UTC(9999));
const kickoff = z.iso.datetime({ offset: true });
const period = z.enum(PERIODS);
const shirt = z.int().min(1).max(99);
const team = z.string().regex(/^[a-z]{3}$/);
const minute = z
  .string()
  .refine(parseMinute)
  .transform((typed) => minuteText(parseMinute(typed)));
const oneLine = z.string().transform((typed) =>
  typed
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize(),
);
const note = oneLine.optional();
const id = z.string().max(200);

const event = z.strictObject({
  minute: minute.optional(),
  type: z.enum([...EVENT_TYPES, 'SECOND_YELLOW']),
  team,
  player: shirt.optional(),
  assist: shirt.optional(),
  off: shirt.optional(),
  ban: z.int().optional(),
});
const kick = z.strictObject({ team, player: shirt.optional(), scored: z.boolean() });
const lineup = z.strictObject({ formation: oneLine.optional(), starters: z.array(shirt).optional() });
const stats = z.strictObject(bySide(() => z.partialRecord(z.enum(STATISTICS), z.int().optional())));
const mark = z.object({ kind: z.string(), period: period.optional(), at: instant });
const request = z.string().regex(/^[a-z0-9]{6,20}$/);
const losses = z.array(id).max(500);

/**
 * `request` is made up by the page, once for each entry. `at` is the time of the tap, if that was not now.
 * `confirmed` has the questions about this entry that the editor has said yes to.
 */
const entry = (name, shape) =>
  z.strictObject({
    do: z.literal(name),
    request,
    at: instant.optional(),
    confirmed: z.array(z.string().max(300)).max(100).optional(),
    ...shape,
  });

const inEitherList = (name, shapeFor) =>
  z.discriminatedUnion('list', [
    entry(name, { list: z.literal('events'), ...shapeFor(event) }),
    entry(name, { list: z.literal('shootout'), ...shapeFor(kick) }),
  ]);

const entrySchema = z.discriminatedUnion('do', [
  inEitherList('add', (value) => ({ value })),
  inEitherList('correct', (value) => ({ id, was: value, value })),
  inEitherList('remove', (value) => ({ id, was: value })),
  entry('countGoals'),
  entry('start', { period }),
  entry('end', { period }),
  entry('finish'),
  entry('reopen'),
  entry('award', { homeScore: z.int(), awayScore: z.int(), note }),
  entry('withdrawAward'),
  entry('suspend', { note }),
  entry('abandon', { note }),
  entry('resume'),
  entry('postpone', { note }),
  entry('move', { was: kickoff, kickoff, note }),
  entry('replay', { kickoff, note }),
  entry('setMinute', { minute }),
  entry('retime', { mark, to: instant }),
  entry('takeBack', { mark }),
  entry('lineup', { side: z.enum(SIDES), was: lineup, value: lineup }),
  entry('stats', { was: stats, value: stats }),
  entry('note', { was: z.string().optional(), value: note }),
  entry('undo', { of: request }),
  entry('restore', { losses }),
  entry('dismiss', { losses }),
]);

export function parseEntry(body) {
  const { data, error } = entrySchema.safeParse(body);
  if (!error) return data;
  const field = error.issues[0].path.findLast((step) => typeof step === 'string');
  throw new Refusal(field === 'minute' ? 'badMinute' : 'invalid', { field });
}
