// What each form edits in its file. Every value is text, and an empty one is left out.
import { KINDS } from '../../server/content/kinds.js';

/**
 * - `fields`: in the order of a new file, whose last line is a required field.
 * - `listed`: what the page's list shows of a record.
 * - `nameOf(values)`: the words that a new file is named after.
 * - `filledIn(values, { changes, time, teams })`: what the desk writes by itself.
 */
export const FORMS = {
  articles: {
    hasBody: true,
    fields: ['title', 'author', 'category', 'image', 'important', 'sample', 'publishedAt', 'body'],
    listed: ['title', 'category', 'publishedAt'],
    nameOf: ({ title }) => title,
    filledIn: ({ publishedAt }, { time }) => ({ publishedAt: publishedAt || time }),
  },
  availability: {
    fields: [
      'team',
      'player',
      'playerName',
      'status',
      'reason',
      'expectedReturnMatchId',
      'sample',
      'updatedAt',
    ],
    listed: ['teamId', 'playerId', 'playerName', 'status', 'reason', 'updatedAt'],
    nameOf: ({ team, player }) => `${team} ${player}`,
    filledIn({ team, player, playerName }, { changes, time, teams }) {
      const holder = teams.find(({ id }) => id === team)?.squad.find(({ number }) => `${number}` === player);
      const isSamePlayer = !('team' in changes || 'player' in changes);
      return { playerName: (isSamePlayer && playerName) || (holder?.name ?? ''), updatedAt: time };
    },
  },
  transfers: {
    fields: ['playerName', 'playerId', 'fromClub', 'toClub', 'feeText', 'sample', 'date', 'status'],
    listed: ['playerName', 'fromClub', 'toClub', 'status', 'date'],
    nameOf: ({ playerName }) => playerName,
    filledIn: ({ date }, { time }) => ({ date: date || time }),
  },
  jackpot: {
    fields: ['amount', 'howToEnter', 'rules', 'sample', 'updatedAt', 'currency'],
    listed: ['amount', 'currency'],
    filledIn: (values, { time }) => ({ updatedAt: time }),
  },
  publisher: {
    fields: ['website', 'contact', 'sample', 'name'],
    listed: ['name'],
    filledIn: () => ({}),
  },
};

/** The names of the fields in which `a` differs from `b`. */
export const differences = (a, b) => Object.keys(a).filter((name) => a[name] !== b[name]);

const LONG_TEXTS = ['body', 'rules'];

/** Text as the feed would read it back, without the control characters that a paste can bring. */
export function cleanText(typed, { isLong = false } = {}) {
  const text = typed
    .toWellFormed()
    .normalize()
    .replace(/\r\n?|[\u0085\u2028\u2029]/g, '\n')
    .replace(/\uFEFF|(?![\n\t])\p{Cc}/gu, '')
    .replaceAll('\u00A0', ' ');
  return (isLong ? text : text.replace(/\s+/g, ' ')).trim();
}

/**
 * A form's values from `typedOf(name)`, each in its usual spelling, so that `out` and `OUT` compare equal.
 * One that the feed would refuse stays as typed.
 */
export function valuesOf(kind, typedOf) {
  function valueOf(name) {
    const text = cleanText(typedOf(name) ?? '', { isLong: LONG_TEXTS.includes(name) });
    const meaning = (text && KINDS[kind].shape[name]?.safeParse(text).data) ?? text;
    return meaning === false ? '' : String(meaning);
  }
  return Object.fromEntries(FORMS[kind].fields.map((name) => [name, valueOf(name)]));
}
