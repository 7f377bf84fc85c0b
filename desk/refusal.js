// Every other refusal is a conflict with what the file holds.
const STATUS_CODES = { invalid: 422, unwritable: 507 };

/**
 * An entry that the desk did not save. The page words `reason` in the editor's language, and adds `detail`.
 * - changed: someone else changed the same thing first
 * - notNow: the match is not at a point where this can happen
 * - otherPeriod, outOfOrder, hasEntries: the clock cannot be corrected so
 * - invalid: the feed would leave the entry out, or refuse the file
 * - unreadable: the match's file must be mended by hand first
 * - unwritable: the disk refused
 */
export class Refusal extends Error {
  constructor(reason, detail) {
    super([reason, detail].filter(Boolean).join(': '));
    Object.assign(this, { reason, detail, statusCode: STATUS_CODES[reason] ?? 409 });
    this.answer = { reason, detail };
  }
}
