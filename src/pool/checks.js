// These run at every launch before the first score shows, so they are plain functions and not schemas.
import { MAX_GOALS } from './prediction';

// Ids become object keys, so the names that every object inherits are refused.
export const isId = (value) =>
  typeof value === 'string' && value.length > 0 && value.length <= 120 && !(value in Object.prototype);

export const isCount = (value) => Number.isSafeInteger(value) && value >= 0;

export const isGoals = (value) => isCount(value) && value <= MAX_GOALS;

// It must have a zone, or its meaning would depend on the phone's.
const isInstant = (value) =>
  typeof value === 'string' &&
  /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/.test(value) &&
  !Number.isNaN(Date.parse(value));

const hasTeamIds = ({ homeTeamId, awayTeamId }) =>
  [homeTeamId, awayTeamId].every((id) => id === undefined || isId(id));

export const isDraft = (draft) => isGoals(draft?.home) && isGoals(draft.away) && hasTeamIds(draft);

/** What is wrong with an entry: its 'match', 'score' or 'date'. Null if nothing is. */
export function entryFault(entry) {
  if (!isId(entry?.matchId) || !hasTeamIds(entry)) return 'match';
  if (!isDraft(entry)) return 'score';
  return isInstant(entry.createdAt) && isInstant(entry.updatedAt) ? null : 'date';
}

export const isDeletion = (edit) =>
  [edit?.matchId, edit?.homeTeamId, edit?.awayTeamId].every(isId) && isInstant(edit.deletedAt);

/** The status may be any text, so that one which the feed gains later cannot make the predictions unreadable. */
export const isMatchCopy = (match) =>
  isId(match?.id) &&
  hasTeamIds(match) &&
  isInstant(match.kickoffUtc) &&
  [match.stage, match.status].every((text) => typeof text === 'string') &&
  [match.homeScore, match.awayScore].every((score) => score === undefined || isCount(score));
