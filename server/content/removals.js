// Tells a deleted file from a folder that is being moved or replaced, whose files must stay in service.

// A file goes once no other has gone or come back for this long. A copy over a network has longer pauses.
const STILL_MS = 400;
const STILL_AFTER_ABSENCE_MS = 3000;

const ESSENTIAL_KINDS = ['teams', 'matches'];
const MEANWHILE = 'what was last read stays in service';

/** The fault of a folder that is not there, or has lost its teams or its matches, if that is so. */
export function absenceOf({ folder, shelves }, layout) {
  if (layout.error) {
    const state = layout.error === 'ENOENT' ? 'is missing' : `cannot be read (${layout.error})`;
    return { file: folder, field: 'folder', cause: `${state}; ${MEANWHILE}` };
  }
  const lost = ESSENTIAL_KINDS.find(
    (kind) => shelves[kind].view().ids.size > 0 && layout.namesOf(kind).length === 0,
  );
  return lost && { file: `${lost}/`, field: 'folder', cause: `is missing; ${MEANWHILE}` };
}

export function createRemovals(isAbsent, now = () => performance.now()) {
  const missing = new Map();
  let holdUntil = 0;
  let returnUntil = 0;

  return {
    /** Told how many files of a kind are missing, says whether they may go. */
    allows(kind, count) {
      const hasChanged = count !== (missing.get(kind) ?? 0);
      missing.set(kind, count);
      if (isAbsent() || (hasChanged && now() < returnUntil)) returnUntil = now() + STILL_AFTER_ABSENCE_MS;
      if (hasChanged) holdUntil = now() + STILL_MS;
      const isStill = now() >= Math.max(holdUntil, returnUntil);
      if (isStill) missing.delete(kind);
      return isStill;
    },
    /** Whether a kind has files whose time will soon be up. */
    isWaiting: (kind) => missing.get(kind) > 0 && !isAbsent(),
  };
}
