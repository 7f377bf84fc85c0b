import { isGoal, scoringSide } from '../../contract/index.js';

export const playerIdOf = (teamId, number) => (number === undefined ? undefined : `${teamId}-${number}`);

export const byMinute = (a, b) => a.minute - b.minute || (a.addedMinute ?? 0) - (b.addedMinute ?? 0);

export function scoreFrom(match, events) {
  const score = { homeScore: 0, awayScore: 0 };
  for (const goal of events.filter(isGoal)) score[`${scoringSide(match, goal)}Score`] += 1;
  return score;
}

export function cardsOf(events, teamId) {
  const count = (type) => events.filter((event) => event.teamId === teamId && event.type === type).length;
  return { yellow: count('YELLOW'), red: count('RED') };
}

/** Whether a published match's play counts. An abandoned one's does not. */
export const hasStarted = (match) => match.status !== 'SCHEDULED' && match.status !== 'POSTPONED';

/** Whether there is play to show, in a file or as published. */
export const hasKickedOff = (match) => hasStarted(match) || match.interruption === 'ABANDONED';

/** Leaves out the team officials' cards. */
export const playersEvents = (events) => events.filter(({ playerId }) => playerId);
