/**
 * `kind` is 'unreachable', 'busy' for a 429, or 'refused' when asking again would not help.
 * `retryAfter` is the wait in ms that the feed asked for.
 */
export class FeedError extends Error {
  constructor(kind, { status, retryAfter } = {}) {
    super(`The feed request failed: ${kind}`);
    Object.assign(this, { kind, status, retryAfter });
  }
}
