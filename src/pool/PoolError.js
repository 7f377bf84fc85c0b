/** A refusal whose `reason` is a key under `pool.refusal` in the catalogues. */
export class PoolError extends Error {
  constructor(reason, details = {}) {
    super(reason);
    this.reason = reason;
    this.details = details;
  }
}

/** For a promise's `catch`: turns any other error into a refusal with this reason. */
export const refusingAs = (reason) => (error) => {
  throw error instanceof PoolError ? error : new PoolError(reason);
};
