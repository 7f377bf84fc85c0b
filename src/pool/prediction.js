import * as z from 'zod/mini';
import { count, id, instant, matchSchema } from '../../contract';
import { settledPoints } from './scoring';

export const MAX_GOALS = 20;

const goals = count.check(z.maximum(MAX_GOALS));

/** What the fan entered, and when. */
export const entrySchema = z.object({
  matchId: id,
  home: goals,
  away: goals,
  createdAt: instant,
  updatedAt: instant,
});

// Enough of the match to lock, score and show a prediction without the feed's cache.
const KEPT_FIELDS = [
  'id',
  'stage',
  'group',
  'matchday',
  'homeTeamId',
  'awayTeamId',
  'kickoffUtc',
  'status',
  'homeScore',
  'awayScore',
  'homePens',
  'awayPens',
];

const keptMatchSchema = z.extend(
  z.pick(matchSchema, Object.fromEntries(KEPT_FIELDS.map((field) => [field, true]))),
  { awaitingNewTime: z.optional(z.boolean()) },
);

export const predictionSchema = z.extend(entrySchema, { points: z.nullable(count), match: keptMatchSchema });

export const entryOf = ({ matchId, home, away, createdAt, updatedAt }) => ({
  matchId,
  home,
  away,
  createdAt,
  updatedAt,
});

/** An entry with what is known of its match, and its points worked out afresh. */
export const settle = (entry, match) => ({
  ...entryOf(entry),
  points: settledPoints(entry, match),
  match: Object.fromEntries(
    [...KEPT_FIELDS, 'awaitingNewTime']
      .filter((field) => match[field] != null)
      .map((field) => [field, match[field]]),
  ),
});

/** One tap on a stepper. The first tap on an untouched pair starts from 0–0. */
export function step(score, side, change) {
  const { home, away } = score ?? { home: 0, away: 0 };
  const next = { home, away };
  next[side] = Math.min(MAX_GOALS, Math.max(0, next[side] + change));
  return next;
}

export const isSameScore = (a, b) => a?.home === b?.home && a?.away === b?.away;
