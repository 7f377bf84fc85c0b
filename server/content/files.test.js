// Files as editors really save them: each reads like a clean one, or gets a message that names the cause.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { inPackage } from '../cli/options.js';
import { editionOf } from '../feed/edition.js';
import { articleFile, folderWith, groupFolderWith, loadFolder, matchFile } from '../test/folders.js';
import { amount } from './fields.js';
import { KINDS } from './kinds.js';
import { describeFault } from './store.js';
import { ContentError } from './text.js';

const shipped = (file) => readFileSync(inPackage(`content/${file}`), 'utf8');
const load = (files) => loadFolder(groupFolderWith(files));
const editionFrom = ({ content }) => editionOf(content, { now: Date.now() });
const jackpotFile = (typed) => `amount: ${typed}\ncurrency: usd\nupdatedAt: 2020-01-01T00:00Z\n`;
const scored = (score, ...events) =>
  matchFile(`status: LIVE\nhomeScore: ${score[0]}\nawayScore: ${score[2]}\nevents: [${events.join(', ')}]`);
const GOAL = '{ minute: 39, type: GOAL, team: mar, player: 2 }';

const SAMPLES = {
  'matches/m50.yaml': shipped('matches/m50.yaml'),
  'teams/bra.yaml': shipped('teams/bra.yaml'),
  'articles/cronica.md': articleFile({ body: 'Vinícius marcó.\n\nDos veces.' }),
  'availability/nota.yaml':
    'team: bra\nplayer: 7\nstatus: OUT\nreason: Sanción\nupdatedAt: 2020-01-01T00:00Z\n',
  'transfers/ejemplo.yaml': shipped('transfers/ejemplo-b.yaml'),
  'jackpot.yaml': shipped('jackpot.yaml'),
};
const clean = await load(SAMPLES);

for (const [how, resave] of Object.entries({
  'a byte-order mark': (text) => `\uFEFF${text}`,
  'Windows line ends': (text) => text.replaceAll('\n', '\r\n'),
  'accents as separate marks': (text) => text.normalize('NFD'),
  'blank lines around it': (text) => `\n${text}\n\n`,
  'no-break spaces': (text) => text.replaceAll(': ', ':\u00A0'),
  'no last line end': (text) => text.trimEnd(),
  'field names in capitals': (text) => text.replace(/\w+(?=: )/g, (name) => name.toUpperCase()),
  'keywords in lower case': (text) => text.replace(/\b[A-Z_]{3,}\b/g, (word) => word.toLowerCase()),
  'teams in capitals': (text) => text.replace(/: (mar|hai|bra)\b/g, (team) => team.toUpperCase()),
  'a kickoff with a zone offset': (text) => text.replace('2026-06-24T22:00:00Z', '2026-06-24 18:00 -04:00'),
})) {
  test(`a file with ${how} reads like a clean one`, async () => {
    const resaved = Object.entries(SAMPLES).map(([file, text]) => [file, resave(text)]);
    assert.notDeepEqual(Object.fromEntries(resaved), SAMPLES);
    assert.deepEqual(await load(Object.fromEntries(resaved)), { ...clean, faults: [] });
  });
}

test('names of files may have capitals, accents and spaces, and editors’ litter is passed over', async () => {
  const { content, faults } = await load({
    'Matches/M50.YML': matchFile(),
    'articles/Crónica final.md': articleFile(),
    'articles/.Crónica final.md.swp': 'x',
    'articles/~$ónica final.md': 'x',
    'articles/Thumbs.db': 'x',
  });
  assert.deepEqual([faults, content.matches[0].id, content.articles[0].id], [[], 'm50', 'cronica-final']);
});

const MATCH = 'matches/m1.yaml';
for (const [file, text, message] of [
  [MATCH, matchFile().replace(':00Z', ':00'), /kickoffUtc: .* has no time zone/],
  [MATCH, matchFile().replace('2026-06-24', '06/07/2026'), /kickoffUtc: .* such as 2026-/],
  [MATCH, matchFile().replace('06-24', '06-31'), /kickoffUtc: .* not a real date/],
  [MATCH, matchFile().replace('city: Atlanta', 'city:'), /city: is missing/],
  [MATCH, matchFile('status: LIVE\nhomeScor: 1'), /homeScor: is not a field here/],
  [MATCH, matchFile('status: LIVE\nstatus: FINISHED'), /line 2: .*unique/],
  [MATCH, matchFile('status: LIVE\nhomeScore: 1'), /awayScore: is missing/],
  [MATCH, matchFile().replace('hai', 'ven'), /awayTeamId: unknown team.*ven/],
  [MATCH, matchFile().replace('group: C', 'group: D'), /homeTeamId: “mar” is in group C, not D/],
  [MATCH, scored('2-0', GOAL), /homeScore: the score is 2–0, but the goal events make it 1–0/],
  [MATCH, scored('1-0', GOAL.replace('GOAL', 'OWN_GOAL')), /the goal events make it 0–1/],
  [MATCH, scored('1-0', GOAL.replace('player: 2', 'player: 77')), /events #1 player: unknown player.*mar-77/],
  [MATCH, scored('0-1', GOAL.replace('mar', 'bra')), /events #1 team: “bra” is not playing/],
  [MATCH, scored('1-0', GOAL.replace('39', '93')), /events #1 minute: .*write 90\+3/],
  [MATCH, '', /file: is empty/],
  [MATCH, matchFile() + '#'.repeat(64_000), /size: \d+ bytes is over the limit of 64000/],
  ['matches/m1 (copy).yaml', matchFile(), /name of file: must be the match’s number/],
  ['matches/m1.yaml.txt', matchFile(), /name of file: must end in \.yaml/],
  ['jackpot.yaml', jackpotFile('1.500'), /amount: “1.500” can be read two ways; write 1500 or 1.50/],
  ['jackpot.yaml', jackpotFile('1,500'), /amount: “1,500” can be read two ways/],
  [
    'transfers/t.yaml',
    SAMPLES['transfers/ejemplo.yaml'].replace('2026-06-20', '06/07/2026'),
    /date: .* year first/,
  ],
  ['jackpot.yaml', jackpotFile('-5'), /amount: .* must be a number/],
  ['articles/a.md', Buffer.from(articleFile(), 'latin1'), /encoding: is not UTF-8/],
  ['articles/a.md', Buffer.from(`\uFEFF${articleFile()}`, 'utf16le'), /encoding: is not UTF-8/],
  ['articles/a.md', articleFile({ title: 'Final: España' }), /line 2: .*put quotes around/],
  ['articles/a.md', articleFile({ title: 'El #10 marca' }), /line 2: .*put quotes around/],
  ['articles/a.md', articleFile({ title: 'x'.repeat(201) }), /title: .* over the limit of 200/],
  ['articles/a.md', 'Solo texto.', /front matter: must open the file/],
  ['articles/constructor.md', articleFile(), /name of file: .*reserved/],
  ['pictures/a.jpg', 'not a picture', /picture: must be a whole image/],
  ['pictures/a.svg', '<svg xmlns="http://www.w3.org/2000/svg" width="9000" height="9000"/>', /50 megapixels/],
]) {
  test(`${file} is held back and reported: ${message.source}`, async () => {
    const { content, faults } = await load({ [file]: text });
    assert.equal(faults[0]?.file, file);
    assert.match(describeFault(faults[0]), message);
    assert.deepEqual(content[file.split(/[/.]/)[0]], []);
  });
}

test('an amount reads the same in either convention, or is refused as ambiguous', () => {
  fc.assert(
    fc.property(
      fc.nat(9_999_999),
      fc.constantFrom(0, 5, 50),
      fc.constantFrom('en-US', 'es-VE', 'fr-FR'),
      (units, cents, locale) => {
        const value = Number(`${units}.${String(cents).padStart(2, '0')}`);
        const typed = value.toLocaleString(locale);
        const { data, error } = amount.safeParse(typed);
        if (/^\d+[.,]\d{3}$/.test(typed)) assert.match(error.issues[0].message, /two ways/);
        else assert.equal(data, value);
      },
    ),
    { seed: 2026, numRuns: 500 },
  );
});

test('a shipped file that is cut short is refused, wherever the cut', () => {
  const files = [
    'matches/m50.yaml',
    'matches/m74.yaml',
    'teams/bra.yaml',
    'availability/bel-ngoy.yaml',
    'jackpot.yaml',
  ];
  fc.assert(
    fc.property(fc.constantFrom(...files), fc.noBias(fc.nat(100_000)), (file, cut) => {
      const [kind, id] = file.split(/[/.]/);
      const text = shipped(file).trimEnd();
      assert.throws(() => KINDS[kind].read(Buffer.from(text.slice(0, cut % text.length)), id), ContentError);
    }),
    { seed: 2026, numRuns: 300 },
  );
});

test('a match needs only the Match fields, and what is not known stays null', async () => {
  const { match, events, stats } = editionFrom(
    await load({ [MATCH]: matchFile('status: live\nminute: 45+2\nhomeScore: 1\nawayScore: 0') }),
  ).match('m1');
  assert.deepEqual([match.status, match.minute, match.addedMinute, events], ['LIVE', 45, 2, []]);
  assert.deepEqual([stats[0].possession, stats[0].shots, stats[0].yellow], [null, null, null]);
});

test('a goal keeps its id when its scorer is corrected or an earlier event is added', async () => {
  const goalId = async (...events) =>
    (await load({ [MATCH]: scored('1-0', ...events) })).content.matches[0].events.at(-1).id;
  const yellow = '{ minute: 5, type: YELLOW, team: mar }';
  assert.equal(await goalId(GOAL), await goalId(yellow, '{ minute: 39, type: PENALTY_GOAL, team: mar }'));
});

test('a broken team file holds back none of its matches', async () => {
  const { content, faults } = await load({ 'teams/mar.yaml': 'name: [', [MATCH]: scored('1-0', GOAL) });
  assert.deepEqual([content.matches.length, faults.map(({ file }) => file)], [1, ['teams/mar.yaml']]);
});

test('a file past the limit on their number is refused', async () => {
  const files = Array.from({ length: 501 }, (_, n) => [
    `transfers/t${n}.yaml`,
    SAMPLES['transfers/ejemplo.yaml'],
  ]);
  const { content, faults } = await loadFolder(folderWith(Object.fromEntries(files)));
  assert.deepEqual([content.transfers.length, faults.length], [500, 1]);
  assert.match(faults[0].cause, /past the limit of 500/);
});

test('the list has the newest 50 articles, and older ones are still served by id', async () => {
  const files = Array.from({ length: 60 }, (_, n) => [
    `articles/a${n}.md`,
    articleFile({ publishedAt: new Date(Date.UTC(2020, 0, 1, n)).toISOString() }),
  ]);
  const edition = editionFrom(await load(Object.fromEntries(files)));
  const ids = edition.articles().map(({ id }) => id);
  assert.deepEqual([ids.length, ids[0], ids.at(-1), edition.article('a0').id], [50, 'a59', 'a10', 'a0']);
});

test('a photograph is turned upright, scaled down and stripped of its metadata', async () => {
  const photo = await sharp({ create: { width: 2000, height: 1600, channels: 3, background: 'green' } })
    .withExif({ IFD0: { Artist: 'Someone' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { content, faults } = await load({
    'pictures/Afición (1).JPG': photo,
    'articles/a.md': articleFile({
      image: 'afición (1).jpg',
      body: '(Foto: ![Fans](../pictures/Afición%20(1).JPG "Título"))',
    }),
  });
  const article = editionFrom({ content }).article('a');
  const [{ url, bytes }] = content.pictures;
  const { width, height, exif } = await sharp(bytes).metadata();
  assert.deepEqual([faults, width, height, exif], [[], 720, 900, undefined]);
  assert.deepEqual([article.imageUrl, article.bodyMarkdown], [url, `(Foto: ![Fans](${url}))`]);
});

test('a missing picture, or one on another server, is left out and reported, and the article still appears', async () => {
  const body = '![Uno](http://127.0.0.1:9/a.png) y ![Dos](none.png)';
  const { content, faults } = await load({
    'articles/a.md': articleFile({ image: '//127.0.0.1:9/b.png', body }),
  });
  const article = editionFrom({ content }).article('a');
  assert.deepEqual([article.imageUrl, article.bodyMarkdown], [undefined, 'Uno y Dos']);
  assert.match(
    faults.map(describeFault).join('\n'),
    /image: .*another server.*\n.*another server.*\n.*no “none.png”/,
  );
});
