// The kinds of value that editors type. YAML hands every value over as text, and these give it a meaning.
import { DateTime } from 'luxon';
import * as z from 'zod';

export const isBlank = (value) => value == null || value === '';
/** Whether a parsed YAML scalar stands for no value. In quotes, `null` and `~` are text. */
export const isNull = ({ type, value }) => type === 'PLAIN' && (value === 'null' || value === '~');
const isMapping = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
const expecting = (what) => ({
  error: ({ input }) => (input === undefined ? 'is missing' : `must be ${what}`),
});
export const simplified = (word) => word.toLowerCase().replace(/[\s_-]/g, '');

/** A value on one line. `read` gives its meaning, or calls `refuse` with the cause. */
const scalar = (read) =>
  z
    .string(expecting('one value, not a list or a group of fields; put quotes around it'))
    .transform((typed, context) =>
      read(typed.trim(), (cause) => {
        context.issues.push({ code: 'custom', input: typed, message: `“${typed.slice(0, 60)}” ${cause}` });
        return z.NEVER;
      }),
    );

export const text = (limit = 120) =>
  scalar((typed, refuse) =>
    typed.length > limit ? refuse(`is over the limit of ${limit} characters`) : typed,
  );

export const whole = (limit, least = 0) =>
  scalar((typed, refuse) =>
    /^\d+$/.test(typed) && Number(typed) >= least && Number(typed) <= limit
      ? Number(typed)
      : refuse(`must be a whole number from ${least} to ${limit}`),
  );

export const oneOf = (words) =>
  scalar(
    (typed, refuse) =>
      words.find((word) => simplified(word) === simplified(typed)) ??
      refuse(`must be one of ${words.join(', ')}`),
  );

export const yesOrNo = scalar((typed, refuse) => {
  if (/^(true|yes|s[ií])$/i.test(typed)) return true;
  return /^(false|no)$/i.test(typed) ? false : refuse('must be true or false');
});

export const reference = text().transform((typed) => typed.toLowerCase());

export const shaped = (pattern, example) =>
  scalar((typed, refuse) => (pattern.test(typed) ? typed : refuse(`must look like ${example}`)));

/** A site's address. The app opens only `https:`, which is taken as meant when no scheme is typed. */
export const website = scalar((typed, refuse) => {
  const address = /^[a-z]+:/i.test(typed) ? typed : `https://${typed}`;
  return /^https:\/\/[^\s/@]+\.[^\s/@]+(\/\S*)?$/i.test(address) &&
    address.length <= 200 &&
    URL.canParse(address)
    ? address.replace(/^https/i, 'https')
    : refuse('must be an https address, such as https://example.com');
});

function isRealOffset(zone) {
  const [, sign, hours = 0, minutes = 0] = /^([+-])(\d\d):?(\d\d)?$/.exec(zone) ?? [];
  return Number(minutes) < 60 && Number(hours) + minutes / 60 <= (sign === '+' ? 14 : 12);
}

function readInstant(typed, refuse) {
  const [, day, time, zone] =
    /^(\d{4}-\d\d-\d\d)(?:[T ]+(\d\d?:\d\d(?::\d\d(?:\.\d+)?)?) *(Z|UTC|[+-]\d\d(?::?\d\d)?)?)?$/i.exec(
      typed,
    ) ?? [];
  if (!time) return refuse('must be a date and time with its zone, such as 2026-06-24T18:00-04:00');
  if (!zone) return refuse('has no time zone; add Z for UTC, or an offset such as -04:00');
  if (!isRealOffset(zone)) return refuse('has an offset that no place has; they run from -12:00 to +14:00');
  const parsed = DateTime.fromISO(`${day}T${time.replace(/^\d:/, '0$&')}${zone.replace(/utc|z/i, 'Z')}`, {
    zone: 'utc',
    // Naming a locale spares Luxon a slow look-up of the system's.
    locale: 'en',
  });
  return parsed.isValid
    ? parsed.toISO({ suppressMilliseconds: true })
    : refuse('is not a real date and time');
}

/** A date and time with its zone, as a UTC ISO string. */
export const instant = scalar(readInstant);

const isoDay = z.iso.date();

export const dayOrInstant = scalar((typed, refuse) => {
  if (typed.includes(':')) return readInstant(typed, refuse);
  return isoDay.safeParse(typed).success
    ? typed
    : refuse('must be a day with its year first, such as 2026-06-24');
});

/** `67` or `45+2`, as `{ minute, addedMinute }`. */
export const matchMinute = scalar((typed, refuse) => {
  const [, minute, added] = /^(\d{1,3})['′’]?(?: *\+ *(\d\d?)['′’]?)?$/.exec(typed) ?? [];
  if (!minute || Number(minute) > 120 || (added && ![45, 90, 105, 120].includes(Number(minute)))) {
    return refuse('must be a minute up to 120, such as 67, or added time such as 45+2');
  }
  return { minute: Number(minute), addedMinute: Number(added) || undefined };
});

/** Money, in either convention. A lone separator before three digits means different sums in the two. */
export const amount = scalar((typed, refuse) => {
  if (/^\d{1,3}[.,]\d{3}$/.test(typed)) {
    const [units, rest] = typed.split(/[.,]/);
    return refuse(`can be read two ways; write ${units}${rest} or ${units}.${rest.slice(0, 2)}`);
  }
  const [, units, separator, point, cents = '0'] =
    /^(\d{1,13}|\d{1,3}([.,\s])\d{3}(?:\2\d{3}){0,3})(?:([.,])(\d\d?))?$/.exec(typed) ?? [];
  if (!units || (point && point === separator)) return refuse('must be a number such as 1500 or 1500.50');
  return Number(`${units.replace(/\D/g, '')}.${cents}`);
});

export const list = (item, limit) =>
  z.array(item, expecting('a list')).max(limit, `is over the limit of ${limit} entries`);

/** A list that may also be typed on one line, with spaces or commas between its entries. */
export const row = (item, limit) =>
  z.preprocess(
    (typed) => (typeof typed === 'string' ? typed.split(/[\s,]+/).filter(Boolean) : typed),
    list(item, limit),
  );

/** Named fields, in any letter case. An empty one counts as left out, and an unknown one is a typing slip. */
export function fields(shape) {
  const names = new Map(Object.keys(shape).map((name) => [simplified(name), name]));
  return z.preprocess(
    (typed, context) => {
      if (!isMapping(typed)) return typed;
      const known = {};
      for (const [key, value] of Object.entries(typed)) {
        const name = names.get(simplified(key));
        const refuse = (message) =>
          context.issues.push({ code: 'custom', input: typed, path: [key], message });
        if (!name) refuse(`is not a field here; the fields are ${Object.keys(shape).join(', ')}`);
        else if (name in known) refuse('is given twice');
        else if (!isBlank(value)) known[name] = value;
      }
      return known;
    },
    z.object(shape, expecting('a group of “name: value” fields')),
  );
}

/** The same optional value under each of several names. */
export const each = (names, value) =>
  fields(Object.fromEntries(names.map((name) => [name, value.optional()])));

export const mapping = (key, value) => z.record(key, value, expecting('a group of “name: value” lines'));
