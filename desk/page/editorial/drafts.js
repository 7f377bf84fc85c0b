// A form as it is being filled in. It is kept in the browser until it is saved or discarded.
//
// A draft is `{ key, kind, id, was, values, isEdited, isConfirmed, unanswered }`. `was` is the record as the editor
// last saw it, and `unanswered` a save that the desk may or may not have taken. `isConfirmed` is set once the
// editor has been told of a record that looks the same.
import { ask } from '../state/ask.js';
import { newRequestId } from '../state/outbox.js';
import { forget, keep, keptUnder } from '../state/storage.js';

const PREFIX = 'editorial.draft.';

export const keptDrafts = () => keptUnder(PREFIX);
export const keepDraft = (draft) => keep(PREFIX + draft.key, draft);
export const forgetDraft = (draft) => forget(PREFIX + draft.key);

export const newDraft = (kind, { id, was = {}, values = was }) => ({
  key: newRequestId(),
  kind,
  id,
  was,
  values,
});

const areSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/**
 * Resolves as `ask` does, and calls `update` with each change to the draft. An unanswered save is sent again as
 * it was, and what has been typed since follows as a correction, so that a record is never added twice.
 */
export async function saveDraft(draft, update) {
  const { kind, id, was, values, isConfirmed } = draft;
  const save = draft.unanswered ?? { request: newRequestId(), id, was, values, isConfirmed };
  update({ unanswered: save });
  const result = await ask(`editorial/${kind}`, save);
  if (result.silence) return result;

  const progress = {
    unanswered: undefined,
    ...(result.answer && { id: result.answer.id, was: save.values }),
  };
  update(progress);
  return areSame(save.values, values) ? result : saveDraft({ ...draft, ...progress }, update);
}

export const withdraw = ({ kind, id, was }) =>
  ask(`editorial/${kind}/withdraw`, { request: newRequestId(), id, was });
