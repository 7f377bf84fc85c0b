// Bans, from the cards. A ban covers the team's next matches in the order in which they are really played.
import { byId, hasTeam, playCounts } from '../../contract/index.js';
import { cardsByPerson, playersOf } from './events.js';

// Single yellows are wiped after the group stage and after the quarter-finals.
const YELLOW_WINDOWS = { GROUP: 1, R32: 2, R16: 2, QF: 2, SF: 3, THIRD: 3, FINAL: 3 };

const playedAt = (match) => Date.parse(match.resumedUtc ?? match.kickoffUtc);
const byPlay = (a, b) => playCounts(b) - playCounts(a) || playedAt(a) - playedAt(b) || byId(a, b);

/** A team's matches, played and then scheduled. A postponed or abandoned one neither gives nor serves a ban. */
const scheduleOf = (teamId, matches) =>
  matches
    .filter((match) => hasTeam(match, teamId) && (playCounts(match) || match.status === 'SCHEDULED'))
    .sort(byPlay);

/** Of one player's cards in a match, the yellow that adds up with others. The two of a sending-off do not. */
function singleYellowOf(cards) {
  const yellows = cards.filter(({ type }) => type === 'YELLOW');
  const red = cards.find(({ type }) => type === 'RED');
  return red && (red.secondYellow || yellows.length > 1) ? undefined : yellows[0];
}

/** Each card that a team's players were shown, with its `match` and the `defaultLength` of its ban: 1 or 0. */
function* bookingsOf(teamId, schedule) {
  const windowOfYellow = new Map();
  for (const match of schedule.filter(playCounts)) {
    for (const cards of cardsByPerson(match.events, teamId).filter(([{ playerId }]) => playerId)) {
      const [{ playerId }] = cards;
      const yellow = singleYellowOf(cards);
      const isSecond = Boolean(yellow) && windowOfYellow.get(playerId) === YELLOW_WINDOWS[match.stage];
      if (yellow) windowOfYellow.set(playerId, isSecond ? undefined : YELLOW_WINDOWS[match.stage]);
      for (const card of cards) {
        yield { card, match, defaultLength: Number(card.type === 'RED' || (isSecond && card === yellow)) };
      }
    }
  }
}

/** By event id, how many matches each player's card in a match bans him for, unless the card has a `ban`. */
export function defaultBansIn(match, matches) {
  const bookings = [match.homeTeamId, match.awayTeamId]
    .filter(Boolean)
    .flatMap((teamId) => [...bookingsOf(teamId, scheduleOf(teamId, matches))])
    .filter((booking) => booking.match.id === match.id);
  return new Map(bookings.map(({ card, defaultLength }) => [card.id, defaultLength]));
}

/**
 * Every ban so far: its `kind`, the `card` and the `match` that gave it, and its `length`. `missed` are the
 * matches that it covers and `returnMatch` the one after them, as far as the team's matches are known.
 */
export function bansOf({ teams, matches }) {
  return teams.flatMap(({ id: teamId }) => {
    const schedule = scheduleOf(teamId, matches);
    return [...bookingsOf(teamId, schedule)].flatMap(({ card, match, defaultLength }) => {
      const length = card.ban ?? defaultLength;
      if (length === 0) return [];
      const later = schedule.slice(schedule.indexOf(match) + 1);
      const kind = card.type === 'RED' ? 'RED_CARD' : 'YELLOW_CARDS';
      const [missed, returnMatch] = [later.slice(0, length), later[length]];
      return { teamId, playerId: card.playerId, kind, card, match, length, missed, returnMatch };
    });
  });
}

/** Each `{ matchId, playerId, cardMatchId }` where a banned player starts or takes part. An award settles it. */
export const bannedPlayersFielded = (tournament) =>
  bansOf(tournament).flatMap(({ playerId, match: cardMatch, missed }) =>
    missed
      .filter((match) => !match.awarded && playersOf(match).has(playerId))
      .map((match) => ({ matchId: match.id, playerId, cardMatchId: cardMatch.id })),
  );
