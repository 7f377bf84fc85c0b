import { useMemo, useState } from 'preact/hooks';

/**
 * A form over something that others can change too. `was` is what the editor saw, which the desk checks;
 * it is read again once the desk has said that it changed, so that a second save replaces it knowingly. Gives `[was, value, edit]`.
 */
export function useEdits(present, refusal) {
  const conflict = refusal?.reason === 'changed' && refusal;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a refresh must not change what is being edited.
  const was = useMemo(() => present, [conflict]);
  const [edits, setEdits] = useState({});
  return [was, { ...was, ...edits }, (more) => setEdits((earlier) => ({ ...earlier, ...more }))];
}

/** The minute at which a form was opened. Unless it is retyped, the desk works it out from the time of the tap. */
export function useMinute(running = '') {
  const [opened] = useState(running);
  const [typed, setTyped] = useState();
  return {
    field: { value: typed ?? opened, onChange: setTyped },
    shown: typed || opened,
    typed,
  };
}

/** An entry as it is now, or as it was opened if it has gone. */
export const presentValue = (entries, entry) => (entries.find(({ id }) => id === entry.id) ?? entry).value;

export const shirtFrom = (submitted) => Number(submitted) || undefined;
