/** A refusal whose `reason` is a key under `pool.refusal` in the catalogues. */
export class PoolError extends Error {
  constructor(reason, details = {}) {
    super(reason);
    this.reason = reason;
    this.details = details;
  }
}
