// The fan's record is { predictions, deletions }. For each `pickKey` it holds one edit, the latest: a prediction,
// or a deletion { matchId, homeTeamId, awayTeamId, deletedAt } that keeps an older backup from bringing one back.
import { byPickKey, pickKey, teamsOf } from './pick';

export const NO_PREDICTIONS = { predictions: [], deletions: [] };

export const editsOf = ({ predictions, deletions }) => [...deletions, ...predictions];

export const editTimeOf = (edit) => Date.parse(edit.deletedAt ?? edit.updatedAt);

export const deletionOf = (pick, deletedAt) => ({ matchId: pick.matchId, ...teamsOf(pick), deletedAt });

export function withEdits(record, edits) {
  const latest = [...byPickKey([...editsOf(record), ...edits]).values()];
  return {
    predictions: latest.filter((edit) => !edit.deletedAt),
    deletions: latest.filter((edit) => edit.deletedAt),
  };
}

// An edit is always later than the one that it replaces, even if the phone's clock was wrong for that one.
const timeAfter = (previous, now) =>
  new Date(previous ? Math.max(now, editTimeOf(previous) + 1) : now).toISOString();

export function withPicksSaved(record, picks, now) {
  const held = byPickKey(editsOf(record));
  const entries = picks.map((pick) => {
    const previous = held.get(pickKey(pick));
    const updatedAt = timeAfter(previous, now);
    return { ...pick, createdAt: previous?.createdAt ?? pick.createdAt ?? updatedAt, updatedAt };
  });
  return withEdits(record, entries);
}

export const withPredictionDeleted = (record, prediction, now) =>
  withEdits(record, [deletionOf(prediction, timeAfter(prediction, now))]);
