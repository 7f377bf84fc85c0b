// Match files as people and programs really write them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parse, stringify } from 'yaml';
import { readMatch } from '../../server/content/match/index.js';
import { matchFile } from '../../server/test/folders.js';
import { correction, deskWith, goal, IN_PLAY, removal, undoOf } from '../test/desk.js';
import { openDraft } from './draft.js';

const TYPED = matchFile(`# Cubre: Deportes
status: LIVE   # desde las seis

events:   # solo lo confirmado
  # el primero
  - { minute: 3, type: GOAL, team: hai, player: 9 } # de cabeza
  - minute: 5 # revisar
    type: YELLOW
    # protestó
    team: mar
    player: 4
  # hasta aquí

periods:
  FIRST_HALF: { start: 2026-06-24T22:00:00Z }  # puntual
`);

const DATA = parse(TYPED);

const FORMS = {
  'with comments': [TYPED],
  'from Windows': [`\uFEFF${TYPED.replaceAll('\n', '\r\n')}`],
  'with no last line end': [TYPED.trimEnd()],
  'with names in capitals': [
    TYPED.replace(/\b(status|events|periods|minute|player):/g, (name) => name.toUpperCase()),
  ],
  'with no-break spaces': [TYPED.replaceAll(': ', ':\u00A0')],
  'indented with tabs': [TYPED.replace(/^ +/gm, (spaces) => '\t'.repeat(spaces.length / 2))],
  'with lists not indented': [stringify(DATA, { indentSeq: false })],
  'as a document, all indented': [`---\n${stringify(DATA).replace(/^(?=.)/gm, '  ')}`],
  'in flow style': [stringify(DATA, { collectionStyle: 'flow' })],
  'with an unreadable field': [TYPED.replace('periods:', 'note: Lluvia: mucha\nperiods:')],
  'with an unreadable event': [
    TYPED.replace('  # el primero', '  - { minute: 2, type: RED team: mar, player: [3'),
  ],
  'as indented JSON': [`${JSON.stringify(DATA, null, '\t')}\n`, 'matches/m50.json'],
  'as JSON on one line': [JSON.stringify({ note: null, ...DATA }), 'matches/m50.json'],
};

const commentsOf = (text) => (text.match(/# [^\r\n]*/g) ?? []).sort();

for (const [form, [text, file]] of Object.entries(FORMS)) {
  test(`a file ${form} takes every kind of change, and keeps the rest`, async (t) => {
    const desk = await deskWith(t, text, file);
    const { faults } = await desk.feed();

    const added = await desk.save(goal('mar', { player: 2 }));
    assert.equal((await desk.feed()).score, '1–1');
    await desk.save(undoOf(added));
    assert.equal(desk.read(), text);

    const [first, card] = (await desk.match()).events;
    await desk.save(correction(first, { minute: '4', player: undefined, assist: 10 }));
    await desk.save(correction(card, { minute: '6', player: 5 }));
    await desk.save({
      do: 'stats',
      was: { home: {}, away: {} },
      value: { home: { shots: 3 }, away: { shots: 1 } },
    });
    await desk.save({ do: 'end', period: 'FIRST_HALF' });
    await desk.save(removal((await desk.match()).events[1]));

    const after = await desk.feed();
    assert.deepEqual(
      after.events.map(({ id, minute, playerId, relatedPlayerId }) => [
        id,
        minute,
        playerId,
        relatedPlayerId,
      ]),
      [['m50-hai-goal-3', 4, null, 'hai-10']],
    );
    assert.deepEqual(
      [after.match.status, after.stats[0].shots, after.faults.length],
      ['HALFTIME', 3, faults.length],
    );
    assert.deepEqual(commentsOf(desk.read()), commentsOf(text));
    assert.equal(/(?<!\r)\n/.test(desk.read()), /(?<!\r)\n/.test(text));
    if (file) assert.equal(JSON.parse(desk.read()).events[0].assist, 10);
    else assert.match(desk.read(), /stage:\sGROUP[\s}]*$/);
  });
}

test('the desk writes one entry to a line', async (t) => {
  const desk = await deskWith(t, matchFile('status: SCHEDULED # por ahora\nevents: []'));
  await desk.save({ do: 'start', period: 'FIRST_HALF' });
  desk.pass(2);
  await desk.save({ ...goal('mar', { player: 2 }), request: 'abc123' });
  assert.equal(
    desk.read(),
    matchFile(`status: LIVE # por ahora
periods:
  FIRST_HALF: { start: 2026-06-24T22:10:30Z }
events:
  - { minute: 3, type: GOAL, team: mar, player: 2, at: 2026-06-24T22:12:30Z, id: m50-abc123 }`),
  );
});

test('a goal that the feed made out from a broken line is mended by its correction', async (t) => {
  const desk = await deskWith(
    t,
    matchFile(`${IN_PLAY}\nevents:\n  - { minute: 3, type: GOAL, team: mar player: 2 }`),
  );
  await desk.save(correction((await desk.match()).events[0], { assist: 10 }));
  const { events, faults } = await desk.feed();
  assert.deepEqual([events[0].playerId, events[0].relatedPlayerId, faults], ['mar-2', 'mar-10', []]);
});

test('a file that the feed refuses is left alone, and the cause is given', async (t) => {
  const desk = await deskWith(t);
  desk.editByHand('stage: GROUP', 'sta');
  const broken = desk.read();
  const { reason, faults: causes } = await desk.enter(goal('mar'));
  assert.deepEqual([reason, desk.read()], ['unreadable', broken]);
  assert.equal(causes.at(-1).field, 'stage');
  const { matches, faults } = await desk.board();
  assert.deepEqual([matches[0].id, faults[0].id], ['m50', 'm50']);
});

test('a note of exactly null or ~ is published', async (t) => {
  const desk = await deskWith(t);
  for (const [was, value] of [
    [undefined, 'null'],
    ['null', '~'],
  ]) {
    await desk.save({ do: 'note', was, value });
    assert.equal((await desk.feed()).match.note, value);
  }
});

test('any note stays one piece of text, in YAML and in JSON', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 3 }),
    fc.constantFrom(...':#,{}[]"\'\\&*!|>%@- ', ': ', ' #', '1', 'true', 'null', '~'),
  );
  const notes = fc
    .array(piece, { minLength: 1, maxLength: 12 })
    .map((pieces) => pieces.join('').replace(/\s+/g, ' ').trim().normalize())
    .filter(Boolean);
  const files = fc.constantFrom(
    [TYPED, '.yaml'],
    [FORMS['in flow style'][0], '.yaml'],
    [JSON.stringify(DATA), '.json'],
  );
  fc.assert(
    fc.property(notes, files, (note, [text, ending]) => {
      const draft = openDraft(Buffer.from(text), ending);
      draft.set(['note'], note);
      const { record, faults } = readMatch(draft.bytes(), 'm50', ending);
      assert.deepEqual([record.note, record.events.length, faults], [note, 2, []]);
      if (ending === '.json') assert.equal(String(JSON.parse(draft.bytes()).note), note);
    }),
    { seed: 2026, numRuns: 200, examples: ['null', '~'].map((note) => [note, [TYPED, '.yaml']]) },
  );
});
