// The feed's records. Unknown fields are dropped, and every field beyond the core model is optional.
import * as z from 'zod/mini';
import {
  BANS,
  EVENT_TYPES,
  FATES,
  GROUPS,
  INTERRUPTIONS,
  PERIODS,
  POSITIONS,
  STAGES,
  STATUSES,
} from './football.js';

// Ids become object keys, so the names that every object inherits are refused.
export const id = z.string().check(
  z.minLength(1),
  z.maxLength(120),
  z.refine((value) => !(value in Object.prototype), 'is a reserved word'),
);
export const instant = z.iso.datetime({ offset: true });
export const count = z.int().check(z.minimum(0));
const text = z.string();
const group = z.enum(GROUPS);
const maybe = z.nullish;

export const teamSchema = z.object({
  id,
  name: text,
  code: z.string().check(z.length(3)),
  group,
  crestUrl: text,
  coach: text,
  worldRanking: maybe(count),
});

export const playerSchema = z.object({
  id,
  teamId: id,
  name: text,
  position: z.enum(POSITIONS),
  number: count,
  goals: maybe(count),
  assists: maybe(count),
  minutes: maybe(count),
  yellow: maybe(count),
  red: maybe(count),
  matchesPlayed: maybe(count),
});

export const teamStatsSchema = z.object({
  played: count,
  goalsFor: count,
  goalsAgainst: count,
  yellow: count,
  red: count,
});

export const matchSchema = z.object({
  id,
  stage: z.enum(STAGES),
  group: maybe(group),
  matchday: maybe(count),
  homeTeamId: maybe(id),
  awayTeamId: maybe(id),
  homePlaceholder: maybe(text),
  awayPlaceholder: maybe(text),
  homeSlot: maybe(text),
  awaySlot: maybe(text),
  homeAsItStands: maybe(id),
  awayAsItStands: maybe(id),
  kickoffUtc: instant,
  resumedUtc: maybe(instant),
  stadium: text,
  city: text,
  status: z.enum(STATUSES),
  period: maybe(z.enum(PERIODS)),
  minute: maybe(count),
  addedMinute: maybe(count),
  homeScore: maybe(count),
  awayScore: maybe(count),
  homePens: maybe(count),
  awayPens: maybe(count),
  afterExtraTime: maybe(z.boolean()),
  interruption: maybe(z.enum(INTERRUPTIONS)),
  awarded: maybe(z.boolean()),
  inDoubt: maybe(z.boolean()),
  note: maybe(text),
  homeRedCards: maybe(count),
  awayRedCards: maybe(count),
  nextMatchId: maybe(id),
});

export const eventSchema = z.object({
  id,
  matchId: id,
  minute: count,
  addedMinute: maybe(count),
  type: z.enum(EVENT_TYPES),
  teamId: id,
  playerId: maybe(id),
  playerName: maybe(text),
  relatedPlayerId: maybe(id),
  relatedPlayerName: maybe(text),
  secondYellow: maybe(z.boolean()),
});

export const kickSchema = z.object({
  teamId: id,
  playerId: maybe(id),
  playerName: maybe(text),
  scored: z.boolean(),
});

export const matchStatsSchema = z.object({
  matchId: id,
  teamId: id,
  possession: maybe(count),
  shots: maybe(count),
  shotsOnTarget: maybe(count),
  corners: maybe(count),
  fouls: maybe(count),
  yellow: maybe(count),
  red: maybe(count),
});

export const lineupSchema = z.object({
  teamId: id,
  formation: maybe(text),
  starters: z.array(playerSchema),
});

const standingFigures = {
  played: count,
  won: count,
  drawn: count,
  lost: count,
  goalsFor: count,
  goalsAgainst: count,
  goalDiff: z.int(),
  points: z.int(),
  rank: count,
  thirdRank: maybe(count),
};

export const standingSchema = z.object({
  group,
  teamId: id,
  ...standingFigures,
  live: maybe(z.object(standingFigures)),
  fate: maybe(z.enum(FATES)),
});

export const scorerSchema = z.object({
  playerId: id,
  playerName: maybe(text),
  teamId: id,
  goals: count,
  assists: count,
  minutes: count,
  rank: count,
});

export const availabilitySchema = z.object({
  id,
  playerId: id,
  playerName: maybe(text),
  teamId: id,
  status: z.enum(['OUT', 'DOUBTFUL']),
  reason: text,
  ban: maybe(z.enum(BANS)),
  expectedReturnMatchId: maybe(id),
  updatedAt: instant,
  sample: maybe(z.boolean()),
});

export const transferSchema = z.object({
  id,
  playerId: maybe(id),
  playerName: text,
  fromClub: text,
  toClub: text,
  feeText: maybe(text),
  status: z.enum(['RUMOUR', 'AGREED', 'OFFICIAL']),
  date: z.union([instant, z.iso.date()]),
  sample: maybe(z.boolean()),
});

export const articleSchema = z.object({
  id,
  title: text,
  author: text,
  publishedAt: instant,
  category: text,
  imageUrl: maybe(text),
  thumbnailUrl: maybe(text),
  revision: maybe(text),
  bodyMarkdown: text,
  important: z.boolean(),
  sample: maybe(z.boolean()),
});

/** An article without its body. `revision` changes whenever the article does. */
export const headlineSchema = z.extend(z.omit(articleSchema, { bodyMarkdown: true }), { revision: text });

export const jackpotSchema = z.object({
  amount: z.number().check(z.minimum(0)),
  currency: text,
  howToEnter: maybe(text),
  rules: maybe(text),
  updatedAt: instant,
  sample: maybe(z.boolean()),
});

export const publisherSchema = z.object({
  name: text,
  website: maybe(text),
  contact: maybe(text),
  sample: maybe(z.boolean()),
});

/** An entry of `/packs`: the ids of the matches, or of the teams, whose answers `/packs/{id}` holds. */
export const packEntrySchema = z.object({
  id,
  revision: text,
  matches: z.optional(z.array(id)),
  teams: z.optional(z.array(id)),
});

export const packSchema = z.object({ revision: text, answers: z.record(text, z.unknown()) });

// A player on the pitch has `minutesBefore` in place of `minutes`, so that a new minute changes one number.
const playerTotalsSchema = z.object({
  goals: count,
  assists: count,
  yellow: count,
  red: count,
  matchesPlayed: count,
  minutes: maybe(count),
  minutesBefore: maybe(z.int()),
});

/** A row of `/totals`: the tournament so far of one match's teams, and of the players who took part. */
export const totalsSchema = z.object({
  matchId: id,
  minutes: count,
  teams: z.record(id, teamStatsSchema),
  players: z.record(id, playerTotalsSchema),
});
