/**
 * `kind` is 'unreachable', 'busy' for a 429, or 'refused' when asking again would not help.
 * `retryAfter` is the wait in ms that the feed asked for.
 */
export class FeedError extends Error {
  constructor(kind, { status, retryAfter } = {}) {
    super(`The feed request failed: ${kind}`);
    Object.assign(this, { kind, status, retryAfter });
  }

  /** What the fan is told: 'unreachable', 'down' for a 5xx, 'missing' for a 404, or 'refused'. */
  get problem() {
    if (this.kind === 'unreachable') return this.status >= 500 ? 'down' : 'unreachable';
    return this.status === 404 ? 'missing' : 'refused';
  }
}
