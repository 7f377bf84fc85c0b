import { alignedTo, teamsOf } from './pick';
import { settledPoints } from './scoring';

export const MAX_GOALS = 20;

// Enough of the match to lock, score and show a prediction without the feed's cache.
const COPIED_FIELDS = [
  'id',
  'stage',
  'group',
  'matchday',
  'homeTeamId',
  'awayTeamId',
  'kickoffUtc',
  'status',
  'interruption',
  'awaitingNewTime',
  'homeScore',
  'awayScore',
  'homePens',
  'awayPens',
  'afterExtraTime',
  'awarded',
];

/** What the fan entered, for which teams, and when. */
export const entryOf = (prediction) => ({
  matchId: prediction.matchId,
  ...teamsOf(prediction),
  home: prediction.home,
  away: prediction.away,
  createdAt: prediction.createdAt,
  updatedAt: prediction.updatedAt,
});

/** A prediction: the entry with its sides as the match has them, its points, and a copy of the match. */
export const settle = (entry, match) => ({
  ...entryOf(alignedTo(entry, match) ?? entry),
  points: settledPoints(entry, match),
  match: Object.fromEntries(
    COPIED_FIELDS.filter((field) => match[field] != null).map((field) => [field, match[field]]),
  ),
});

/** Whether settling a prediction by this match would leave it as it is. */
export const isUpToDate = (prediction, match) =>
  COPIED_FIELDS.every((field) => prediction.match[field] === (match[field] ?? undefined));

/** Whether another team has taken a place in the prediction's match. */
export const isSetAside = (prediction) => !alignedTo(prediction, prediction.match);

/** One tap on a stepper. The first tap on an untouched pair starts from 0–0. */
export function step(score, side, change) {
  const { home, away } = score ?? { home: 0, away: 0 };
  const next = { home, away };
  next[side] = Math.min(MAX_GOALS, Math.max(0, next[side] + change));
  return next;
}
