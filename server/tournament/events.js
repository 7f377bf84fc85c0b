// What a match's events say about its players.
import { isGoal } from '../../contract/index.js';

export const playerIdOf = (teamId, number) => (number === undefined ? undefined : `${teamId}-${number}`);

export const isCard = ({ type }) => type === 'YELLOW' || type === 'RED';

export function cardsOf(events, teamId) {
  const count = (type) => events.filter((event) => event.teamId === teamId && event.type === type).length;
  return { yellow: count('YELLOW'), red: count('RED') };
}

/** A team's cards in one match, as one list for each person. Officials have no id, so each card is a new person. */
export function cardsByPerson(events, teamId) {
  const people = new Map();
  for (const card of events.filter((event) => event.teamId === teamId && isCard(event))) {
    const person = card.playerId ?? card;
    people.set(person, [...(people.get(person) ?? []), card]);
  }
  return [...people.values()];
}

/** Leaves out the team officials' cards. */
export const playersEvents = (events) => events.filter(({ playerId }) => playerId);

/** The player whom an event takes off the pitch, if any. */
export const playerLeaving = ({ type, playerId, relatedPlayerId }) =>
  ({ SUB: relatedPlayerId, RED: playerId })[type];

/** Who is playing after a team's events, and who has been replaced or sent off. */
export function lineupAfter(starterIds, events) {
  const onPitch = new Set(starterIds);
  const gone = new Set();
  for (const event of events) {
    if (event.type === 'SUB' && event.playerId) onPitch.add(event.playerId);
    const leaving = playerLeaving(event);
    if (!leaving) continue;
    onPitch.delete(leaving);
    gone.add(leaving);
  }
  return { onPitch, gone };
}

/** The ids of those who played. A goal or a change shows it even with no lineup; a card may go to the bench. */
export const playersOf = ({ lineups, events }) =>
  new Set([
    ...lineups.flatMap(({ starterIds }) => starterIds),
    ...events
      .filter((event) => isGoal(event) || event.type === 'SUB')
      .flatMap(({ playerId, relatedPlayerId }) => [playerId, relatedPlayerId]),
  ]);
