// The server's own objects as the contract's records. The schemas drop every field that is not public.
import {
  eventSchema,
  hasResult,
  hasTeam,
  isInPlay,
  matchSchema,
  SIDES,
  teamSchema,
} from '../../contract/index.js';
import { crestUrlOf } from '../content/images.js';
import { cardsOf, hasStarted } from '../tournament/events.js';
import { recordOf } from '../tournament/standings.js';

const STATISTICS = ['possession', 'shots', 'shotsOnTarget', 'corners', 'fouls'];

const withoutNulls = (record) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value != null));

export const teamRecord = (team) =>
  teamSchema.parse({ ...team, code: team.id.toUpperCase(), crestUrl: crestUrlOf(team) });

export function matchRecord(match) {
  // The badge counts players sent off, so a team official's card earns none.
  const playersEvents = match.events.filter(({ playerId }) => playerId);
  const redCards = (side) => (hasStarted(match) ? cardsOf(playersEvents, match[`${side}TeamId`]).red : null);
  return withoutNulls(
    matchSchema.parse({
      homeRedCards: redCards('home'),
      awayRedCards: redCards('away'),
      ...match,
      ...(!isInPlay(match) && { period: null, minute: null, addedMinute: null }),
    }),
  );
}

export const eventRecord = (event, matchId, players) => ({
  ...withoutNulls(
    eventSchema.parse({
      ...event,
      matchId,
      playerName: event.playerName ?? players.get(event.playerId)?.name,
      relatedPlayerName: event.relatedPlayerName ?? players.get(event.relatedPlayerId)?.name,
    }),
  ),
  playerId: event.playerId ?? null,
});

function statsRecords(match) {
  const sides = hasStarted(match) ? SIDES.filter((side) => match[`${side}TeamId`]) : [];
  return sides.map((side) => ({
    matchId: match.id,
    teamId: match[`${side}TeamId`],
    ...Object.fromEntries(STATISTICS.map((name) => [name, match.stats[side]?.[name] ?? null])),
    ...(match.hasTimeline ? cardsOf(match.events, match[`${side}TeamId`]) : { yellow: null, red: null }),
  }));
}

export const matchDetail = (match, players) => ({
  match: matchRecord(match),
  events: match.events.map((event) => eventRecord(event, match.id, players)),
  stats: statsRecords(match),
  lineups: match.lineups
    .filter(({ teamId }) => hasTeam(match, teamId))
    .map(({ teamId, formation, starterIds }) => ({
      teamId,
      formation,
      starters: starterIds.flatMap((id) => players.get(id) ?? []),
    })),
});

export function teamDetail(team, matches, totals) {
  const results = matches.filter(hasResult);
  const { played, goalsFor, goalsAgainst } = recordOf(team.id, results);
  const events = results.flatMap((match) => match.events);
  return {
    team: teamRecord(team),
    squad: team.squad.map(({ id }) => totals.get(id)),
    stats: { played, goalsFor, goalsAgainst, ...cardsOf(events, team.id) },
  };
}
