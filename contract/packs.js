// What lets a phone hold the whole tournament: packs of answers that change seldom, and the totals of the
// matches under way, which the packs leave out.
import * as z from 'zod/mini';
import { count, id, teamStatsSchema } from './records.js';

/** An entry of `/packs`: the ids of the matches, or of the teams, whose answers `/packs/{id}` holds. */
export const packEntrySchema = z.object({
  id,
  revision: z.string(),
  matches: z.optional(z.array(id)),
  teams: z.optional(z.array(id)),
});

export const packSchema = z.object({ revision: z.string(), answers: z.record(z.string(), z.unknown()) });

// A player on the pitch has `minutesBefore` in place of `minutes`, so that a new minute changes one number.
const playerTotalsSchema = z.object({
  goals: count,
  assists: count,
  yellow: count,
  red: count,
  matchesPlayed: count,
  minutes: z.nullish(count),
  minutesBefore: z.nullish(z.int()),
});

/** A row of `/totals`: the tournament so far of one match's teams, and of the players who took part. */
export const totalsSchema = z.object({
  matchId: id,
  minutes: count,
  teams: z.record(id, teamStatsSchema),
  players: z.record(id, playerTotalsSchema),
});

/** A team's answer from a pack, brought up to date by the row of `/totals` that has the team. */
export function withTotals({ team, squad }, { minutes: minutesPlayed, teams, players }) {
  function updated(player) {
    if (!players[player.id]) return player;
    const { minutes, minutesBefore, ...totals } = players[player.id];
    return { ...player, ...totals, minutes: minutes ?? minutesBefore + minutesPlayed };
  }
  return { team, squad: squad.map(updated), stats: teams[team.id] };
}

/** A match's record without the teams that its slots would get as it stands, which any goal may change. */
export const withoutProspects = ({ homeAsItStands, awayAsItStands, ...match }) => match;
