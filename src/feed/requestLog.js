const MAX_ENTRIES = 500;

/** The requests made since launch, for the Privacy screen. It lives in memory only. */
export function createRequestLog() {
  const listeners = new Set();
  let snapshot = { total: 0, newestFirst: [] };

  return {
    add(entry) {
      const total = snapshot.total + 1;
      const older = snapshot.newestFirst.slice(0, MAX_ENTRIES - 1);
      snapshot = { total, newestFirst: [{ ...entry, number: total }, ...older] };
      listeners.forEach((listener) => listener());
    },
    read: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
