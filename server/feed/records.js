// Turns the server's own objects into the contract's records. The schemas drop every field that is not public.
import {
  eventSchema,
  hasBegun,
  hasScore,
  hasTeam,
  isAbandoned,
  isUnderWay,
  kickSchema,
  matchSchema,
  playCounts,
  SIDES,
  teamSchema,
} from '../../contract/index.js';
import { crestUrlOf } from '../content/images.js';
import { cardsOf, playersEvents, recordOf } from '../tournament/index.js';

export const STATISTICS = ['possession', 'shots', 'shotsOnTarget', 'corners', 'fouls'];

const withoutNulls = (record) =>
  Object.fromEntries(Object.entries(record).filter(([, value]) => value != null));

export const teamRecord = (team) =>
  teamSchema.parse({ ...team, code: team.id.toUpperCase(), crestUrl: crestUrlOf(team) });

export function matchRecord(match) {
  // The badge counts players sent off, so a team official's card earns none.
  const events = playersEvents(match.events);
  const redCards = (side) => (hasBegun(match) ? cardsOf(events, match[`${side}TeamId`]).red : null);
  return withoutNulls(
    matchSchema.parse({
      homeRedCards: redCards('home'),
      awayRedCards: redCards('away'),
      ...match,
      afterExtraTime: (match.status === 'FINISHED' && match.afterExtraTime) || null,
      awarded: (match.status === 'FINISHED' && match.awarded) || null,
      inDoubt: (isUnderWay(match) && match.inDoubt) || null,
      ...(!isUnderWay(match) && !isAbandoned(match) && { period: null, minute: null, addedMinute: null }),
    }),
  );
}

const eventRecord = (event, matchId, players) => ({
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

const kickRecord = ({ playerId = null, ...kick }, players) =>
  kickSchema.parse({ ...kick, playerId, playerName: players.get(playerId)?.name ?? null });

function statsRecords(match) {
  const sides = hasBegun(match) ? SIDES.filter((side) => match[`${side}TeamId`]) : [];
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
  ...(match.shootout.length > 0 && { shootout: match.shootout.map((kick) => kickRecord(kick, players)) }),
});

export function teamDetail(team, matches, totals) {
  // Like its players' figures, these include a match under way and leave out the officials' cards.
  const begun = matches.filter((match) => playCounts(match) && hasTeam(match, team.id));
  const { goalsFor, goalsAgainst } = recordOf(team.id, begun.filter(hasScore));
  const events = playersEvents(begun.flatMap((match) => match.events));
  return {
    team: teamRecord(team),
    squad: team.squad.map(({ id }) => totals.get(id)),
    stats: { played: begun.length, goalsFor, goalsAgainst, ...cardsOf(events, team.id) },
  };
}
