import * as fc from 'fast-check';
import { byPickKey, MAX_GOALS, PoolError } from '..';
import released from '../../../test/app/fixtures/messages-1.1.0.json';
import { cleanName, MAX_PASTE_BYTES, playerIdFrom, readPaste, writeCode } from '.';
import { checksumOf } from './digits';

const check = (...args) => fc.assert(fc.property(...args), { seed: 2026, numRuns: 40 });

const TEAMS = Array.from(
  { length: 48 },
  (_, index) => `t${String.fromCharCode(97 + (index % 26), 97 + index / 26)}`,
);

const goals = fc.integer({ min: 0, max: MAX_GOALS });
const anyText = (maxLength) => fc.string({ unit: 'binary', maxLength, size: 'max' });
const name = fc
  .oneof(fc.string(), anyText(24), fc.constantFrom('Abuela 👵🏽', '*Ñoño*', '<b>$t(x)</b>'))
  .map(cleanName)
  .filter(Boolean);
const pickOf = (matchId, team) =>
  fc.record({ matchId, homeTeamId: team, awayTeamId: team, home: goals, away: goals });
const usualTeam = fc.constantFrom(...TEAMS);
// Another feed may have ids of any shape.
const oddId = fc.string({ unit: 'binary', minLength: 1, maxLength: 6 });
const anyPick = pickOf(
  fc.oneof(
    fc.integer({ min: 0, max: 1100 }).map((number) => `m${number}`),
    oddId,
  ),
  fc.oneof(usualTeam, oddId),
);

const messageOf = (picks) =>
  fc.record({
    id: fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true }).map(playerIdFrom),
    name,
    serial: fc.nat(),
    sentAt: fc.nat().map((seconds) => seconds * 1000),
    picks,
  });
const message = messageOf(
  fc.array(anyPick, { maxLength: 80 }).map((picks) => [...byPickKey(picks).values()]),
);

const inChat = (one) =>
  `World Cup picks from ${one.name.replaceAll('Q', 'q')}:\nMexico 2–0 South Africa\n\n${writeCode(one)}`;
const comparable = (messages) => messages.map((one) => ({ ...one, picks: byPickKey(one.picks) }));

const wrapped = (text, width, joint) => text.replace(new RegExp(`.{${width}}`, 'g'), `$&${joint}`);
const eachLine = (text, change) => text.split('\n').map(change).join('\n');

const MANGLINGS = {
  'a sender and a time': (text) => `[24/6, 6:38 p. m.] Tía Rosa: ${text}`,
  'a sender and a time on a line of their own': (text) => `Rosa, [24/06/2026 18:38]\n${text}`,
  'a sender and a time on every part of a split message': (text) =>
    text.replace(/Qx26\w{20}/, '$&\n24/06/2026, 18:38 - +58 412-5550100: '),
  'wrapped lines': (text, width) => wrapped(text, width, '\n'),
  'hyphens at the wraps': (text, width) => wrapped(text, width, '-\n'),
  'invisible breaks': (text, width) => wrapped(text, width, '\u200b\xad'),
  'quoted wrapped lines': (text, width) => eachLine(wrapped(text, width, '\n'), (line) => `> > ${line}`),
  'emphasis marks': (text) => eachLine(text, (line) => `*_~${line}~_*`),
  'a code block': (text) => `\`\`\`${text}\`\`\``,
  'curly quotes': (text) => `“${text}”`,
  'Windows line ends': (text) => text.replaceAll('\n', '\r\n'),
  'one long line': (text) => text.replaceAll('\n', ' '),
  chatter: (text) => `jaja 2-1 seguro 😂 POR FIN QUE sí\n${text} ahí va: suerte :)\n[18:40] Luis: Qué bien`,
};

const width = fc.integer({ min: 1, max: 80 });

test.each(Object.keys(MANGLINGS))('a message comes through %s', (kind) => {
  check(message, width, (one, columns) => {
    const { messages, faults } = readPaste(MANGLINGS[kind](inChat(one), columns));
    expect([comparable(messages), faults]).toEqual([comparable([one]), []]);
  });
});

test('many messages come through one paste, each mangled in its own way', () => {
  const mangled = fc.tuple(message, fc.constantFrom(...Object.values(MANGLINGS)), width);
  check(fc.array(mangled, { minLength: 1, maxLength: 5 }), (chat) => {
    const { messages } = readPaste(
      chat.map(([one, mangle, columns]) => mangle(inChat(one), columns)).join('\n'),
    );
    expect(comparable(messages)).toEqual(comparable(chat.map(([one]) => one)));
  });
});

test('the code for 104 picks is under 700 characters, whatever the name and the scores', () => {
  const picks = fc.tuple(
    ...Array.from({ length: 104 }, (_, index) => pickOf(fc.constant(`m${index + 1}`), usualTeam)),
  );
  check(messageOf(picks), (one) => {
    expect(writeCode({ ...one, name: 'ñ'.repeat(20) }).length).toBeLessThan(700);
  });
});

describe('a message that cannot be read is named with its cause, and spoils no other', () => {
  const expectFault = (text, other, fault) => {
    const { messages, faults } = readPaste([writeCode(other), text, writeCode(other)].join('\nhola\n'));
    expect(comparable(messages)).toEqual(comparable([other, other]));
    expect(faults).toEqual([expect.objectContaining({ position: 2, ...fault })]);
  };
  // Past the name and the length, and before the end mark.
  const inBody = (code, place) => {
    const from = code.indexOf('Z', 5 + code.slice(5).match(/^(Y...|[^YZ])*/)[0].length) + 4;
    return from + (place % (code.length - 4 - from));
  };

  test('cut at its end, in its middle or at its start', () => {
    check(message, message, fc.nat(), (one, other, place) => {
      const code = writeCode(one);
      const at = inBody(code, place);
      expectFault(`${code.slice(0, at)}… Read more`, other, { fault: 'cut', name: one.name });
      expectFault(code.slice(0, at) + code.slice(at + 1), other, { fault: 'cut', name: one.name });
      expectFault(code.slice(at), other, { fault: 'cut' });
    });
  });

  test('altered in any one character', () => {
    check(message, message, fc.nat(), (one, other, place) => {
      const code = writeCode(one);
      const at = inBody(code, place);
      const altered = code.slice(0, at) + (code[at] === '7' ? '8' : '7') + code.slice(at + 1);
      expectFault(altered, other, { fault: 'altered', name: one.name });
    });
  });

  test('from a newer version', () => {
    const checked = '2AnaZwhateverComesNext';
    check(message, (other) =>
      expectFault(`Qx26${checked}${checksumOf(checked)}62xQ`, other, { fault: 'newer', name: 'Ana' }),
    );
  });
});

test('no text crashes the reader, and whatever it gives is in range, even under a good checksum', () => {
  const body = fc.stringMatching(/^[0-9a-zA-PR-Z]{0,60}$/, { size: 'max' }).map((rest) => {
    const checked = `1AnaZ00${'0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPRSTUVWXYZ'[rest.length]}${rest}`;
    return `Qx26${checked}${checksumOf(checked)}62xQ`;
  });
  check(
    fc.array(fc.oneof(anyText(30), fc.constantFrom('Qx26', '62xQ', '\n'), body), { minLength: 1 }),
    (pieces) => {
      const { messages, faults } = readPaste(`${pieces.join('')}Qx26`);
      expect(faults.length).toBeGreaterThan(0);
      for (const { home, away, homeTeamId } of messages.flatMap(({ picks }) => picks)) {
        expect([home <= MAX_GOALS, away <= MAX_GOALS, typeof homeTeamId]).toEqual([true, true, 'string']);
      }
    },
  );
});

test('a paste is refused if it has no picks or is over 200 kB, counted in bytes', () => {
  expect(() => readPaste('México 2–0, seguro')).toThrow(new PoolError('pasteEmpty'));
  expect(() => readPaste(`Q${' '.repeat(MAX_PASTE_BYTES - 1)}`)).toThrow(new PoolError('pasteEmpty'));
  expect(() => readPaste('ñ'.repeat(MAX_PASTE_BYTES / 2 + 1))).toThrow(new PoolError('pasteTooLarge'));
});

test('a name is one short line that hides nothing, and cleaning it again changes nothing', () => {
  expect(cleanName('  Tía\n\u202eRosa\0 ')).toBe('Tía Rosa');
  check(anyText(40), (text) => expect(cleanName(cleanName(text))).toBe(cleanName(text)));
});

test('the format is the documented one', () => {
  const picks = [
    { matchId: 'm1', homeTeamId: 'mex', awayTeamId: 'rsa', home: 2, away: 0 },
    { matchId: 'm53', homeTeamId: 'cze', awayTeamId: 'mex', home: 0, away: 3 },
  ];
  const one = {
    id: 'a1b2c3d',
    name: 'Ana',
    serial: 1781179200,
    sentAt: Date.parse('2026-06-11T12:00:00Z'),
    picks,
  };
  expect(writeCode(one)).toBe('Qx261AnaZ00Ca1b2c3d26DfW126DfW10GYmexYrsa8603Ycze02USa3562xQ');
});

test('the messages that release 1.1.0 sent are read, and this one writes the same codes', () => {
  const { messages, faults } = readPaste(Object.values(released).join('\n'));
  expect(faults).toEqual([]);
  expect(messages.map((one) => [one.name, one.picks.length])).toEqual([
    ['Rosa', 2],
    ['José Ñ.', 2],
    ['Ana', 3],
    ['Rosa', 4],
  ]);
  expect(messages.map(writeCode)).toEqual(Object.values(released).map((text) => text.split('\n').at(-1)));
});
