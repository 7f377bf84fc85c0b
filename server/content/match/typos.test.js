// A line that cannot be read is left out and reported, and the rest of its file is published.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parse } from 'yaml';
import { matchFile } from '../../test/folders.js';
import { knockoutFile, listOf, publish, scoreOf, shippedMatch } from '../../test/matchFiles.js';
import { ContentError } from '../text.js';
import { readMatch } from './index.js';

const SEEDED = { seed: 2026, numRuns: 150 };
const GOAL = '{ minute: 39, type: GOAL, team: mar, player: 2 }';
const LATER_GOAL = '{ minute: 50, type: GOAL, team: hai, player: 9 }';

const live = (...lines) => matchFile(['status: LIVE', ...lines].join('\n'));
const read = (text, id = 'm1', ending = undefined) => readMatch(Buffer.from(text), id, ending);

function published(text) {
  const { edition, faults } = publish({ m1: text });
  return { ...edition.match('m1'), faults };
}

for (const [line, fault] of [
  [
    '{ minute: 16, type: YELLOW, team: mar, player: 77 }',
    /events #1 player: .*“mar-77”. The card is left out/,
  ],
  [
    '{ minute:16, type: YELLOW, team: mar, player: 2 }',
    /line 3: .*space after the colon, as in “minute: 16”/,
  ],
  ['{ minute: 16, type: RED, team: mar player: 2 }', /line 3: .*comma between “team: mar” and “player”/],
  ['{ minute: 16, type: SUB, team: mar, player: 2', /line 3: .*\{ or \[ is opened and never closed/],
  ['{ minute: 16, type: "YELLOW, team: mar }', /line 3: .*quotation mark is opened/],
  ['{ minute: 16, type: YELLOW, team: mar, playr: 2 }', /line 3: events #1 playr: is not a field here/],
  ['{ minute: 16, type: YELLOW, team: bra }', /events #1 team: “bra” is not playing/],
  ['\nminute: 50', /line 4: events #1 type: is missing/],
  ['minute: 16, type: YELLOW, team: mar', /line 3: events #1: write it as \{ name: value, /],
  ['{ type: YELLOW, team: mar }', /line 3: events #1 minute: is missing/],
  ['minute: 16\n    type: RED\n    team: mar player: 2', /line 5: events #1 team: /],
  ['{ minute: 16, type: GOL, team: mar }', /line 3: events #1 type: .*IF THIS IS A GOAL, IT IS MISSING FROM/],
  ['{ minute: 16, type: GOAL anulado team: mar }', /line 3: .*IF THIS IS A GOAL, IT IS MISSING/],
  ['{ minute: 16, type: GOAL, team: mra }', /events #1 team: .*THIS GOAL IS MISSING FROM THE SCORE/],
  ['{ minute: 16, type: GOAL, player: 2 }', /line 3: events #1 team: is missing. THIS GOAL IS MISSING/],
]) {
  test(`the goal after “${line}” is published, and that line is reported`, () => {
    const { match, events, faults } = published(live(listOf('events', line, GOAL)));
    assert.deepEqual([scoreOf(match), events.map(({ playerId }) => playerId)], ['1–0', ['mar-2']]);
    assert.equal(faults.length, 1);
    assert.match(faults[0], fault);
  });
}

for (const [line, scorer] of [
  ['{ minute: 39, type: GOAL, team: mar, player: 77 }', null],
  ['{ minute: 39, type: GOAL, team: mar, player: Hakimi }', null],
  ['{ minute: 39, type: GOAL, team: mar, player: 2, assist: 77 }', 'mar-2'],
  ['{ minute:39, type: GOAL, team: mar, player: 2 }', 'mar-2'],
  ['{ minute: 39, type: GOAL, team: mar player: 2 }', 'mar-2'],
  ['{ minute: 39, type: GOAL, team: mar, player: 2', 'mar-2'],
  ['{ minute: 39; type: GOAL; team: mar; player: 2 }', 'mar-2'],
  ['minute: 39\n    type: GOAL\n    team: mar player: 2', 'mar-2'],
]) {
  test(`“${line}” is reported, and still counts as the same goal`, () => {
    const { match, events, faults } = published(live(listOf('events', line, LATER_GOAL)));
    assert.deepEqual([scoreOf(match), events[0].id, events[0].playerId], ['1–1', 'm1-mar-goal-39', scorer]);
    assert.equal(faults.length, 1);
    assert.match(faults[0], /events #1.*The goal still counts$/);
  });
}

test('a goal whose minute cannot be read counts in the score, with no place in the timeline', () => {
  const { match, events, faults } = published(live(listOf('events', GOAL.replace('39', '3o'))));
  assert.deepEqual([scoreOf(match), events], ['1–0', []]);
  assert.match(faults.join(), /line 3: events #1 minute: “3o” .*The goal still counts$/);
});

for (const [line, fault] of [
  ['minute:16', /line 2: minute: put a space after the colon/],
  ['minut: 16', /line 2: minut: is not a field here/],
  ['note: Aviso: tormenta', /line 2: note: put quotes around/],
  ['note: [VIDEO] Golazo', /line 2: note: put quotes around/],
  ['note: El #10 marca', /line 2: note: .*put quotes around/],
  [`note: ${'x'.repeat(201)}`, /line 2: note: .*over the limit of 200/],
  ['gol de Hakimi', /line 2: .*write it as “name: value”/],
  ['minute: 16\nminute: 17', /line 3: minute: is given twice/],
  ['lineups:\n  home: { starters: 1, 2, 3 }', /line 3: lineups home starters: must be eleven/],
  ['periods:\n  FIRST_HALF: { start: 2026-06-24T18:00-40:00 }', /line 3: .*offset that no place has/],
]) {
  test(`“${line.slice(0, 60)}” is left out and reported`, () => {
    const { faults, ...detail } = published(live(line, listOf('events', GOAL)));
    assert.deepEqual({ ...detail, faults: [] }, published(live(listOf('events', GOAL))));
    assert.equal(faults.length, 1);
    assert.match(faults[0], fault);
  });
}

test('half of a score or of a shoot-out’s result decides nothing', () => {
  const { match } = published(matchFile('status: FINISHED\nhomeScore: l\nawayScore: 1\nhomePens: 3'));
  assert.deepEqual([scoreOf(match), match.homePens], ['?–1', undefined]);
});

const EVENTS = listOf('events', GOAL, LATER_GOAL);
for (const [what, text, fault] of [
  ['is empty', '', /file: is empty/],
  ['is prose', 'Marruecos gana', /file: must be a group/],
  ['has no zone in its kickoff', matchFile().replace(':00Z', ':00'), /kickoffUtc: .* has no time zone/],
  ['has a kickoff at -40:00', matchFile().replace(':00Z', ':00-40:00'), /kickoffUtc: .*no place has/],
  ['has its day first', matchFile().replace('2026-06-24', '06/07/2026'), /kickoffUtc: .* such as 2026-/],
  ['kicks off on 31 June', matchFile().replace('06-24', '06-31'), /kickoffUtc: .* not a real date/],
  ['has no city', matchFile().replace('city: Atlanta', 'city:'), /city: is missing/],
  ['has two statuses', live('status: FINISHED'), /line 2: status: is given twice/],
  ['has another match’s id', live('id: m2'), /id: differs from the file’s name/],
  ['misspells “events”', live(EVENTS.replace('events', 'evnts')), /line 2: evnts: is not a field/],
  ['has no colon after “events”', live(EVENTS.replace(':', '')), /line 3: this entry belongs to no list/],
  ['has lost its “events:” line', live(EVENTS.replace('events:\n', '')), /line 2: .*belongs to no list/],
  ['lists its events twice', live(EVENTS, EVENTS), /line 5: events: is given twice/],
  ['has two entries on one line', live(EVENTS.replace('}\n', '}')), /line 3: .*more than one entry/],
  ['stops within its last goal', `${live()}${EVENTS.slice(0, -12)}`, /line 11: the file stops in the middle/],
  [
    'has goals and a misread slot',
    knockoutFile('m74', `status: LIVE\n${EVENTS}`).replace('1E', '1Z'),
    /homeSlot: must look like/,
  ],
  ['has 201 events', live(listOf('events', ...Array(201).fill(GOAL))), /events: is over the limit of 200/],
  ['is thousands of broken lines', live('{[\nx\n'.repeat(10_000)), /too many lines that cannot be read/],
]) {
  test(`a file that ${what} is refused whole`, () => {
    assert.throws(() => read(text), ContentError);
    assert.throws(() => read(text), fault);
  });
}

test('a file that is refused does not say that one of its goals counts', () => {
  const text = live(listOf('events', GOAL.replace(': 39', ':39'))).replace('LIVE', 'EN VIVO');
  assert.throws(() => read(text), /“EN VIVO” must be .*as in “minute: 39”$/);
});

test('a stray copy of a match is refused by its name', () => {
  assert.throws(() => read(matchFile(), 'm1-copy'), /name of file: must be the match’s number/);
});

for (const [how, retype] of Object.entries({
  'one entry indented further': (text) => text.replace('  - { minute: 54', '     - { minute: 54'),
  'one entry not indented': (text) => text.replace('  - { minute: 42', '- { minute: 42'),
  'an entry with no dash': (text) => text.replace('  - { minute: 54', '  { minute: 54'),
  'no space after a dash': (text) => text.replace('- { minute: 54', '-{ minute: 54'),
  'one field indented': (text) => text.replace('homePens', ' homePens'),
  'tabs for indentation': (text) => text.replace(/^( {2})+/gm, (spaces) => '\t'.repeat(spaces.length / 2)),
  'possession in per cent': (text) => text.replace('n: 73', 'n: 73%').replace('n: 27', 'n: 27 %'),
  comments: (text) =>
    `# Alemania\n${text.replaceAll('}\n', '} #visto\n').replace('FINISHED', 'FINISHED #ya')}`,
})) {
  test(`a file with ${how} reads like a clean one`, () => {
    const clean = shippedMatch('m74');
    assert.notEqual(retype(clean), clean);
    assert.deepEqual(read(retype(clean), 'm74'), read(clean, 'm74'));
  });
}

const asJson = (id, indent) => JSON.stringify({ ...parse(shippedMatch(id)), note: null }, null, indent);

test('a JSON file gives the same match, and its faults are kept to their entries', () => {
  for (const indent of [0, 2, '\t']) {
    assert.deepEqual(read(asJson('m74', indent), 'm74', '.json'), read(shippedMatch('m74'), 'm74'));
  }
  const { record, faults } = read(asJson('m74', 2).replace('"minute": 65', '"minute": -1'), 'm74', '.json');
  assert.deepEqual([record.events.length, faults.length], [21, 1]);
});

test('a program’s 19.0 is the shirt 19, and its note is one line', () => {
  const text = asJson('m74', 2)
    .replace('"player": 19', '"player": 19.0')
    .replace('null', '"Lluvia\\nfuerte\\u0000"');
  const { record, faults } = read(text, 'm74', '.json');
  assert.deepEqual([faults, record.events[0].playerId, record.note], [[], 'par-19', 'Lluvia fuerte']);
});

test('a file that is cut short is refused, wherever the cut', () => {
  const files = [
    ['m50', '.yaml', shippedMatch('m50').trimEnd()],
    ['m74', '.yaml', shippedMatch('m74').trimEnd()],
    ['m74', '.json', asJson('m74', 2)],
  ];
  fc.assert(
    fc.property(fc.constantFrom(...files), fc.noBias(fc.nat(100_000)), ([id, ending, text], cut) => {
      assert.throws(() => read(text.slice(0, cut % text.length), id, ending), ContentError);
    }),
    SEEDED,
  );
});

// A key is hit, missed, or hit in place of another, somewhere in a line.
const keystrokes = fc.record({
  place: fc.noBias(fc.nat(1000)),
  missed: fc.nat(2),
  hit: fc.constantFrom('', ' ', '\t', ...'{}[]:,"\'#-*&!|>%@?x7'),
});

function mistyped(line, { place, missed, hit }) {
  const at = place % line.length;
  return line.slice(0, at) + hit + line.slice(at + missed);
}

test('no typo in one line changes what another line publishes', () => {
  const lines = shippedMatch('m74').split('\n');
  const values = [...lines.keys()].filter(
    (index) => /: \S/.test(lines[index]) && !/^(status|stadium|city|kickoffUtc|stage)/.test(lines[index]),
  );
  const plain = (entries) => entries.map(({ entry, id, ...rest }) => JSON.stringify(rest));
  const factsOf = ({ events, shootout, lineups, stats, stamps, periods, untimedGoals, ...fields }) => [
    ...plain(events),
    ...plain(shootout),
    ...lineups.map(({ side, starters }) => `${side} ${starters}`),
    ...[fields, stamps, stats.home, stats.away].flatMap((group, index) =>
      Object.entries(group ?? {})
        .filter(([, value]) => value !== undefined)
        .map((pair) => index + JSON.stringify(pair)),
    ),
  ];

  fc.assert(
    fc.property(fc.noBias(fc.constantFrom(...values)), keystrokes, (index, keystroke) => {
      const others = factsOf(read(lines.toSpliced(index, 1).join('\n'), 'm74').record);
      const retyped = lines.with(index, mistyped(lines[index], keystroke)).join('\n');
      const facts = new Set(factsOf(read(retyped, 'm74').record));
      assert.deepEqual(
        others.filter((fact) => !facts.has(fact)),
        [],
      );
    }),
    SEEDED,
  );
});

test('no typo in a goal’s line changes the score without a report that says so', () => {
  fc.assert(
    fc.property(keystrokes, (keystroke) => {
      const line = mistyped(`  - ${GOAL}`, keystroke);
      fc.pre(!/^\s*(- *)?#/.test(line));
      const { match, faults } = published(live('events:', `  - ${LATER_GOAL}`, line, `  - ${LATER_GOAL}`));
      assert.equal(scoreOf(match), /MISSING FROM THE SCORE/.test(faults.join()) ? '0–2' : '1–2');
    }),
    SEEDED,
  );
});
