/** Times how long the phone has gone without word of each path or match, which tells news from backlog. */
export function createSilences() {
  const confirmedAt = new Map();
  return {
    confirm: (key) => void confirmedAt.set(key, Date.now()),
    /** The ms since any of these keys was last confirmed, or Infinity if none has been since launch. */
    since: (...keys) => Date.now() - Math.max(...keys.map((key) => confirmedAt.get(key) ?? -Infinity)),
  };
}
