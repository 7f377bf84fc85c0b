const TIMEOUT_MS = 8000;

/**
 * Resolves to `{ answer }`, to the desk's `{ refusal }`, or to `{ silence }` when nothing is known:
 * 'locked' if the desk has another key by now, and 'away' otherwise.
 */
export async function ask(address, body) {
  const post = {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  try {
    const response = await fetch(address, { ...(body && post), signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (response.status === 403) return { silence: 'locked' };
    return { [response.ok ? 'answer' : 'refusal']: await response.json() };
  } catch {
    return { silence: 'away' };
  }
}
