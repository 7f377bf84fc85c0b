// Tells a deleted file from a folder that is being moved or replaced, whose files must stay in service.

// A file goes once no other has gone or come back for this long. A copy over a network has longer pauses.
const STILL_MS = 400;
const STILL_AFTER_ABSENCE_MS = 3000;

const ESSENTIAL_KINDS = ['teams', 'matches'];

/** The fault of a folder that is not there, or has lost its teams or its matches, if that is so. */
export function missingFolderFault({ folder, collections }, layout) {
  if (layout.error) {
    const code = layout.error === 'ENOENT' ? 'folderMissing' : 'folderUnreadable';
    return { file: folder, part: 'folder', code, values: { error: layout.error } };
  }
  const lost = ESSENTIAL_KINDS.find(
    (kind) => collections[kind].view().ids.size > 0 && layout.namesOf(kind).length === 0,
  );
  return lost && { file: `${lost}/`, part: 'folder', code: 'folderMissing' };
}

export function createRemovals(isAbsent, now = () => performance.now()) {
  const missing = new Map();
  let holdUntil = 0;
  let returnUntil = 0;

  return {
    /** Whether a kind's `count` missing files may be withdrawn now. */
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
