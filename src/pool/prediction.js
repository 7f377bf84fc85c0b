import { facing, teamsOf } from './pairing';
import { isSettled, settledPoints } from './scoring';

export const MAX_GOALS = 20;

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
  'interruption',
  'awaitingNewTime',
  'homeScore',
  'awayScore',
  'homePens',
  'awayPens',
  'afterExtraTime',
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

/** An entry turned to face its match, with what is known of that match and its points worked out afresh. */
export const settle = (entry, match) => ({
  ...entryOf(facing(entry, match) ?? entry),
  points: settledPoints(entry, match),
  match: Object.fromEntries(
    KEPT_FIELDS.filter((field) => match[field] != null).map((field) => [field, match[field]]),
  ),
});

/** Whether settling a prediction by this match would leave it as it is. */
export const isUpToDate = (prediction, match) =>
  KEPT_FIELDS.every((field) => prediction.match[field] === (match[field] ?? undefined));

/** Whether another team has taken a place in the prediction's match. */
export const isSetAside = (prediction) => !facing(prediction, prediction.match);

export const isPending = (prediction) => !isSettled(prediction) && !isSetAside(prediction);

/** One tap on a stepper. The first tap on an untouched pair starts from 0–0. */
export function step(score, side, change) {
  const { home, away } = score ?? { home: 0, away: 0 };
  const next = { home, away };
  next[side] = Math.min(MAX_GOALS, Math.max(0, next[side] + change));
  return next;
}
