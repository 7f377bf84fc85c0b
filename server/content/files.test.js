// Files as editors really save them: each reads like a clean one, or gets a message that names the cause.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { describeFault } from '../../contract/faults/index.js';
import { inPackage } from '../cli/options.js';
import {
  articleFile,
  folderWith,
  groupFolderWith,
  loadFolder,
  matchFile,
  writeFiles,
} from '../test/folders.js';
import { amount } from './fields.js';
import { KINDS } from './kinds.js';
import { createContentStore } from './store.js';
import { ContentError } from './text.js';

const shipped = (file) => readFileSync(inPackage(`content/${file}`), 'utf8');
const load = (files) => loadFolder(groupFolderWith(files));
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
  'publisher.yaml': shipped('publisher.yaml'),
};
const clean = await load(SAMPLES);

for (const [how, resave] of Object.entries({
  'a byte-order mark': (text) => `\uFEFF${text}`,
  'Windows line ends': (text) => text.replaceAll('\n', '\r\n'),
  'accents as separate marks': (text) => text.normalize('NFD'),
  'blank lines around it': (text) => `\n${text}\n\n`,
  'no-break spaces': (text) => text.replaceAll(': ', ':\u00A0'),
  'tabs for indentation': (text) => text.replace(/^( {2})+/gm, (spaces) => '\t'.repeat(spaces.length / 2)),
  'a pasted Markdown fence': (text) => `\`\`\`yaml\n${text}\`\`\`\n`,
  'a full stop after a team or a keyword': (text) =>
    text.replace(/^(homeTeamId|team|status|currency): \w+/gm, '$&.'),
  'dates with slashes': (text) => text.replace(/(20\d\d)-(\d\d)-/g, '$1/$2/'),
  'dates as 10 Jun 2026': (text) => text.replace(/2026-06-(\d\d)T?/g, '$1 Jun 2026 '),
  'dates as Jun 10, 2026': (text) => text.replace(/^(\w+: )2026-06-(\d\d)T?/gm, '$1June $2, 2026 '),
  'dates in Spanish': (text) => text.replace(/2020-01-01T/g, '1 de enero de 2020, '),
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
  [MATCH, '', /file: is empty/],
  [MATCH, matchFile() + '#'.repeat(64_000), /size: \d+ bytes is over the limit of 64000/],
  ['matches/m1 (copy).yaml', matchFile(), /name of file: must be the match’s number/],
  ['matches/m1.yaml.txt', matchFile(), /name of file: must end in \.yaml/],
  ['jackpot.yaml', jackpotFile('1.500'), /amount: “1.500” can be read two ways; write 1500 or 1.50/],
  ['jackpot.yaml', jackpotFile('1,500'), /amount: “1,500” can be read two ways/],
  [
    'transfers/t.yaml',
    SAMPLES['transfers/ejemplo.yaml'].replace('2026-06-20', '06/07/2026'),
    /date: “06\/07\/2026” can be read with the day or the month first/,
  ],
  ['jackpot.yaml', jackpotFile('-5'), /amount: .* must be a number/],
  ['articles/a.md', Buffer.from(articleFile(), 'latin1'), /encoding: is not UTF-8/],
  ['articles/a.md', Buffer.from(`\uFEFF${articleFile()}`, 'utf16le'), /encoding: is not UTF-8/],
  ...[
    ['2026-06-24T22:00', /has no time zone/],
    ['06/07/2026 22:00Z', /such as 2026-/],
    ['10 Jux 2026 22:00Z', /not a real date/],
    ['2026-06-31T22:00Z', /not a real date/],
    ['2026-06-24T22:00-40:00', /publishedAt: .* offset that no place has/],
    ['2026-06-24T22:00+14:30', /offset that no place has/],
  ].map(([publishedAt, message]) => ['articles/a.md', articleFile({ publishedAt }), message]),
  ['articles/a.md', articleFile({ author: '' }), /author: is missing/],
  ['articles/a.md', articleFile({ autor: 'Ana' }), /autor: is not a field here/],
  ['articles/a.md', articleFile({ author: '@ana' }), /line 3: .*put quotes around the value: author: "@ana"/],
  [
    'articles/a.md',
    articleFile({ author: '*Ana' }),
    /line 3: .*put quotes around the value: author: "\*Ana"/,
  ],
  ['articles/a.md', articleFile({ category: 'Grupo C: crónica' }), /line 4: .*category: "Grupo C: crónica"/],
  ['articles/a.md', articleFile({ category: 'El #10' }), /line 4: “ #” starts a comment; put quotes/],
  ['articles/a.md', articleFile({ category: '[VIDEO]' }), /category: must be one value.*put quotes/],
  [
    'articles/a.md',
    articleFile({ title: '"Sin cerrar' }),
    /line 2: a quotation mark is opened and not closed/,
  ],
  ['jackpot.yaml', jackpotFile(5).replace(': usd', ':usd'), /line 2: .* a space after the colon/],
  ['jackpot.yaml', jackpotFile(5).replace('currency', ' \tcurrency'), /line \d: .*indented/],
  ['jackpot.yaml', `Aquí está:\n\`\`\`yaml\n${jackpotFile(5)}\`\`\``, /line 2: a line of ``` was pasted/],
  ['articles/a.md', `\`\`\`markdown\n${articleFile()}`, /line 1: a line of ``` was pasted/],
  [
    'jackpot.yaml',
    jackpotFile(5).replace('currency', ' currency'),
    /line 1: this line or the next is indented/,
  ],
  ['jackpot.yaml', `${jackpotFile(5)}amount: 6`, /line 4: “amount” is given twice/],
  ['jackpot.yaml', `${jackpotFile(5)}---\n${jackpotFile(6)}`, /line 4: .*second record/],
  ['publisher.yaml', 'name: Diario\nwebsite: http://example.com', /website: .* must be an https address/],
  ['publisher.yaml', 'name: Diario\nwebsite: javascript:alert(1)', /website: “javascript.* must be an https/],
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
  const files = ['teams/bra.yaml', 'availability/nota.yaml', 'jackpot.yaml'];
  fc.assert(
    fc.property(fc.constantFrom(...files), fc.noBias(fc.nat(100_000)), (file, cut) => {
      const [kind, id] = file.split(/[/.]/);
      const text = SAMPLES[file].trimEnd();
      assert.throws(() => KINDS[kind].read(Buffer.from(text.slice(0, cut % text.length)), id), ContentError);
    }),
    { seed: 2026, numRuns: 300 },
  );
});

test('a broken team file holds back none of its matches', async () => {
  const { content, faults } = await load({ 'teams/mar.yaml': 'name: [', [MATCH]: scored('1-0', GOAL) });
  assert.deepEqual([content.matches.length, faults.map(({ file }) => file)], [1, ['teams/mar.yaml']]);
});

test('a mistyped side does not take its team’s goals out of the score', async () => {
  const folder = groupFolderWith({ [MATCH]: scored('1-0', GOAL) });
  const store = createContentStore(folder, { now: () => undefined });
  const before = await store.load();
  writeFiles(folder, { [MATCH]: scored('1-0', GOAL).replace('homeTeamId: mar', 'homeTeamId: mra') });
  const { content, faults } = await store.load();
  assert.deepEqual(content.matches, before.content.matches);
  assert.deepEqual(faults.map(describeFault), [`${MATCH}: homeTeamId: unknown team: teams/ has no “mra”`]);
});

test('a bare null or ~ is no value, and in quotes it is text', async () => {
  for (const word of ['null', '~']) {
    const read = (typed) => load({ 'publisher.yaml': `contact: ${typed}\nname: Diario` });
    assert.equal((await read(`"${word}"`)).content.publisher[0].contact, word);
    assert.deepEqual((await read(word)).content.publisher, [{ name: 'Diario' }]);
  }
});

test('a file past the limit on their number is refused', async () => {
  const files = Array.from({ length: 501 }, (_, n) => [
    `transfers/t${n}.yaml`,
    SAMPLES['transfers/ejemplo.yaml'],
  ]);
  const { content, faults } = await loadFolder(folderWith(Object.fromEntries(files)));
  assert.deepEqual([content.transfers.length, faults.length], [500, 1]);
  assert.match(describeFault(faults[0]), /past the limit of 500/);
});

const titled = async (title) => {
  const { content, faults } = await load({ 'articles/a.md': articleFile({ title }) });
  return { title: content.articles[0]?.title, faults: faults.map(describeFault) };
};

for (const title of [
  'El # 10 marca',
  'El #10 marca',
  '#Mundial2026 empieza',
  '[VIDEO] Golazo',
  '[VIDEO]',
  '{Análisis} El grupo C',
  'Final: España',
  'Los datos:',
  '"Somos los mejores", dice el capitán',
  '*Golazo* de Hakimi',
  '@Marruecos remonta',
  '& sigue la fiesta',
  '!Golazo de Hakimi!',
  '- Última hora',
  '> Última hora',
  '% de posesión',
]) {
  test(`the title ${title} is published as typed`, async () => {
    assert.deepEqual(await titled(title), { title, faults: [] });
  });
}

test('quotes, folded lines and comments mean what they do in YAML', async () => {
  for (const typed of ['"El 10"', "'El 10' # revisar", 'El 10  # revisar', '>-\n  El\n  10', '"El\n  10"']) {
    assert.deepEqual(await titled(typed), { title: 'El 10', faults: [] }, typed);
  }
  const commented = Object.entries(SAMPLES).map(([file, text]) => [
    file,
    text.replace(/^( *(amount|status|coach|author|name|\d+): .*)$/gm, '$1 # 2 por revisar\n# nota'),
  ]);
  assert.deepEqual(await load(Object.fromEntries(commented)), { ...clean, faults: [] });
});

test('what may be a comment or the end of a sentence is left out, and the editor is told', async () => {
  const { title, faults } = await titled('Es el # uno');
  assert.equal(title, 'Es el');
  assert.match(faults.join(), /title: “# uno” is taken for a comment.* write title: "Es el # uno"/);
});

test('no title is cut without a word', () => {
  const pieces = fc.constantFrom('Gol', '10', ' ', ...'#:[]{}*&!|>%@`,-?\\');
  const titles = fc
    .array(pieces, { minLength: 1, maxLength: 8 })
    .map((parts) => parts.join('').replace(/ +/g, ' ').trim());
  fc.assert(
    fc.property(titles, (title) => {
      try {
        const { record, faults } = KINDS.articles.read(Buffer.from(articleFile({ title })), 'a');
        assert.ok(record.title === title || faults.length > 0, record.title);
      } catch (error) {
        if (!(error instanceof ContentError)) throw error;
        assert.match(error.message, /^title: is missing$/);
      }
    }),
    { seed: 2026, numRuns: 1000 },
  );
});

test('conflict markers hold back a file of any kind, and an underlined heading is none', async () => {
  for (const [file, text] of Object.entries(SAMPLES)) {
    const { faults } = await load({ [file]: `${text}<<<<<<< HEAD\n# uno\n=======\n# dos\n>>>>>>> main\n` });
    const line = text.split('\n').length;
    assert.match(
      faults.map(describeFault).join(),
      new RegExp(`^${file}: line ${line}: two versions were merged`),
    );
  }
  assert.deepEqual((await load({ 'articles/a.md': articleFile({ body: 'Crónica\n=======' }) })).faults, []);
});
