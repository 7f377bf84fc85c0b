// Every other refusal is a conflict with what the file holds.
const STATUS_CODES = { invalid: 422, tooLarge: 413, unwritable: 507 };

/**
 * An entry that the desk did not save. The page words `reason` and its `values` in the editor's language
 * (see `refusals` in page/words/english.js), and shows it at `field`. `faults` are the feed's own, as codes.
 * With a `question`, the entry is saved if it comes again with that among its `confirmed`.
 */
export class Refusal extends Error {
  constructor(reason, { field, values, faults, question } = {}) {
    super(reason);
    Object.assign(this, { reason, field, values, faults, question });
  }

  get statusCode() {
    return STATUS_CODES[this.reason] ?? 409;
  }

  get answer() {
    return { ...this };
  }
}
