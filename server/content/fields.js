// The kinds of value that editors type. YAML hands every value over as text, and these give it a meaning.
import { DateTime } from 'luxon';
import * as z from 'zod';
import { describeCause } from '../../contract/faults/index.js';
import { parseMinute } from '../../contract/index.js';

export const isBlank = (value) => value == null || value === '';
/** Whether a parsed YAML scalar stands for no value. In quotes, `null` and `~` are text. */
export const isNull = ({ type, value }) => type === 'PLAIN' && (value === 'null' || value === '~');
const isMapping = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);
export const simplified = (word) => word.toLowerCase().replace(/[\s_-]/g, '');

/** What makes a Zod issue carry a fault's code and values. The commands' options show its message. */
export const issueFor = (code, values) => ({
  params: { code, values },
  message: describeCause({ code, values }),
});
// Zod's own checks of a type can only set a message, so there it is the code.
const expecting = (code) => ({ error: ({ input }) => (input === undefined ? 'missing' : code) });
export const causeOf = (issue) => issue.params ?? { code: issue.message };

/** A single value. `read` gives its meaning, or calls `refuse` with a fault's code and values. */
export const scalar = (read) =>
  z.string(expecting('notOneValue')).transform((typed, context) =>
    read(typed.trim(), (code, values) => {
      const issue = issueFor(code, { typed: typed.slice(0, 60), ...values });
      context.issues.push({ code: 'custom', input: typed, ...issue });
      return z.NEVER;
    }),
  );

export const text = (limit = 120) =>
  scalar((typed, refuse) => (typed.length > limit ? refuse('tooLong', { limit }) : typed));

export const whole = (limit, least = 0) =>
  scalar((typed, refuse) =>
    /^\d+$/.test(typed) && Number(typed) >= least && Number(typed) <= limit
      ? Number(typed)
      : refuse('notWhole', { least, limit }),
  );

export const shirt = whole(99, 1);

// A phone's keyboard adds a full stop after two spaces, and no keyword or id ends in one.
const withoutStop = (typed) => typed.replace(/(?<=\w)[.,;]+$/, '');

export const oneOf = (words) =>
  scalar(
    (typed, refuse) =>
      words.find((word) => simplified(word) === simplified(withoutStop(typed))) ??
      refuse('notOneOf', { words }),
  ).meta({ words });

export const yesOrNo = scalar((typed, refuse) => {
  if (/^(true|yes|s[ií])$/i.test(typed)) return true;
  return /^(false|no)$/i.test(typed) ? false : refuse('notYesOrNo');
});

export const identifier = text().transform((typed) => typed.toLowerCase());

/** The id of another file. */
export const reference = identifier.transform(withoutStop);

export const currency = scalar((typed, refuse) =>
  /^[a-z]{3}$/i.test(withoutStop(typed)) ? withoutStop(typed).toUpperCase() : refuse('notCurrency'),
);

/** A site's address. The app opens only `https:`, which is taken as meant when no scheme is typed. */
export const website = scalar((typed, refuse) => {
  const address = /^[a-z]+:/i.test(typed) ? typed : `https://${typed}`;
  return /^https:\/\/[^\s/@]+\.[^\s/@]+(\/\S*)?$/i.test(address) &&
    address.length <= 200 &&
    URL.canParse(address)
    ? address.replace(/^https/i, 'https')
    : refuse('notWebsite');
});

// Naming a locale spares Luxon a slow look-up of the system's.
const IN_UTC = { zone: 'utc', locale: 'en' };
const MONTHS = 'jan|ene feb mar apr|abr may jun jul aug|ago sep|set oct nov dec|dic'
  .split(' ')
  .map((names) => new RegExp(`^(${names})`, 'i'));
const DAY_FORMS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<day>\d\d?)[- /](?:de )?(?<month>[a-z]{3,10})[.,]?[- /](?:del? )?(?<year>\d{4})$/i,
  /^(?<month>[a-z]{3,10})\.? (?<day>\d\d?),? (?<year>\d{4})$/i,
];

/** `2026-06-10`, from any form that has its year first or names its month, in English or Spanish. */
function isoDayOf(typed) {
  const { year, month, day } = DAY_FORMS.map((form) => form.exec(typed)).find(Boolean)?.groups ?? {};
  const number = Number(month) || MONTHS.findIndex((names) => names.test(month)) + 1;
  return year && `${year}-${String(number).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

const isAmbiguousDay = (typed) => /^(0?\d|1[0-2])[-/.](0?\d|1[0-2])[-/.]\d\d/.test(typed);

function isRealOffset(zone) {
  const [, sign, hours = 0, minutes = 0] = /^([+-])(\d\d):?(\d\d)?$/.exec(zone) ?? [];
  return Number(minutes) < 60 && Number(hours) + minutes / 60 <= (sign === '+' ? 14 : 12);
}

function readInstant(typed, refuse) {
  const [, date = '', time, zone] =
    /^(.{7,30}?\d),?[T ]+(\d\d?:\d\d(?::\d\d(?:\.\d+)?)?) *(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i.exec(typed) ?? [];
  const day = isoDayOf(date);
  if (!day) return refuse(isAmbiguousDay(typed) ? 'ambiguousDay' : 'notInstant');
  if (!zone) return refuse('noZone');
  if (!isRealOffset(zone)) return refuse('unrealOffset');
  const parsed = DateTime.fromISO(
    `${day}T${time.replace(/^\d:/, '0$&')}${zone.replace(/utc|z/i, 'Z')}`,
    IN_UTC,
  );
  return parsed.isValid ? parsed.toISO({ suppressMilliseconds: true }) : refuse('unrealDate');
}

/** A date and time with its zone, as a UTC ISO string. */
export const instant = scalar(readInstant);

export const dayOrInstant = scalar((typed, refuse) => {
  if (typed.includes(':')) return readInstant(typed, refuse);
  const day = isoDayOf(typed);
  if (!day) return refuse(isAmbiguousDay(typed) ? 'ambiguousDay' : 'notDay');
  return DateTime.fromISO(day, IN_UTC).isValid ? day : refuse('unrealDate');
});

/** `67` or `45+2`, as `{ minute, addedMinute }`. */
export const matchMinute = scalar(
  (typed, refuse) => parseMinute(typed.replace(/['′’]/g, '')) ?? refuse('notMinute'),
);

/** Money, in either convention. A lone separator before three digits means different sums in the two. */
export const amount = scalar((typed, refuse) => {
  if (/^\d{1,3}[.,]\d{3}$/.test(typed)) {
    const [units, rest] = typed.split(/[.,]/);
    return refuse('ambiguousAmount', { larger: units + rest, smaller: `${units}.${rest.slice(0, 2)}` });
  }
  const [, units, separator, point, cents = '0'] =
    /^(\d{1,13}|\d{1,3}([.,\s])\d{3}(?:\2\d{3}){0,3})(?:([.,])(\d\d?))?$/.exec(typed) ?? [];
  if (!units || (point && point === separator)) return refuse('notAmount');
  return Number(`${units.replace(/\D/g, '')}.${cents}`);
});

export const list = (item, limit) =>
  z
    .array(item, expecting('notAList'))
    .refine(({ length }) => length <= limit, issueFor('tooManyEntries', { limit }));

/** A list that may also be typed on one line, with spaces or commas between its entries. */
export const row = (item, limit) =>
  z.preprocess(
    (typed) => (typeof typed === 'string' ? typed.split(/[\s,]+/).filter(Boolean) : typed),
    list(item, limit),
  );

/** Named fields, in any letter case. An empty one counts as left out, and an unknown one is a fault. */
export function fields(shape) {
  const names = new Map(Object.keys(shape).map((name) => [simplified(name), name]));
  return z.preprocess(
    (typed, context) => {
      if (!isMapping(typed)) return typed;
      const known = {};
      for (const [key, value] of Object.entries(typed)) {
        const name = names.get(simplified(key));
        const refuse = (code, values) =>
          context.issues.push({ code: 'custom', input: typed, path: [key], ...issueFor(code, values) });
        if (!name) refuse('unknownField', { names: Object.keys(shape) });
        else if (name in known) refuse('givenTwice');
        else if (!isBlank(value)) known[name] = value;
      }
      return known;
    },
    z.object(shape, expecting('notAGroup')),
  );
}

/** The same optional value under each of several names. */
export const each = (names, value) =>
  fields(Object.fromEntries(names.map((name) => [name, value.optional()])));

export const mapping = (key, value) => z.record(key, value, expecting('notAGroup'));
