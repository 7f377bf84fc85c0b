const TIMEOUT_MS = 8000;
const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * Resolves to `{ answer }`, to the desk's `{ refusal }`, or to `{ silence }` when nothing is known:
 * 'locked' if this address no longer opens the desk, and 'away' otherwise. A form or a file is sent as it is.
 */
export async function ask(address, body) {
  const isUpload = body instanceof FormData || body instanceof Blob;
  const json = { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
  const post = { method: 'POST', ...(isUpload ? { body } : json) };
  const signal = AbortSignal.timeout(isUpload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS);
  try {
    const response = await fetch(address, { ...(body && post), signal });
    // Only a wrong key is ever rate-limited.
    if (response.status === 403 || response.status === 429) return { silence: 'locked' };
    return { [response.ok ? 'answer' : 'refusal']: await response.json() };
  } catch {
    return { silence: 'away' };
  }
}
