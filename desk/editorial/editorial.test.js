// The forms' requests to a desk in this process, and what a feed then serves from its folder.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, utimesSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { describeFault } from '../../contract/faults/index.js';
import { markdownOf } from '../../server/content/articleBody.js';
import { KINDS } from '../../server/content/kinds.js';
import { editionOf } from '../../server/feed/edition.js';
import {
  articleFile,
  folderWith,
  groupFolderWith,
  loadFolder,
  matchFile,
  winBy,
  writeFiles,
} from '../../server/test/folders.js';
import { addEditor } from '../access/editors.js';
import { startDesk } from '../server.js';
import { openDocument } from './document.js';
import { valuesOf } from './forms.js';

const NOW = Date.parse('2026-06-24T12:00:00Z');
const ARTICLE = { title: 'Marruecos remonta', author: 'Ana', category: 'Crónica', body: 'Ganó **4–2**.' };
const NOTE = { team: 'mar', player: '2', status: 'OUT', reason: 'Tobillo', expectedReturnMatchId: 'm50' };
const TRANSFER = {
  playerName: 'Achraf Hakimi',
  playerId: 'mar-2',
  fromClub: 'A',
  toClub: 'B',
  status: 'RUMOUR',
};
const REPLACEMENT = {
  team: 'mar',
  player: '2',
  playerName: 'Achraf Hakimi',
  name: 'Omar Nuevo',
  position: 'DF',
  number: '2',
};

const newRequest = () => randomBytes(4).toString('hex');

async function deskWith(t, files = {}) {
  const folder = groupFolderWith({ 'matches/m50.yaml': matchFile(), ...files });
  const stateFolder = folderWith();
  const key = addEditor(stateFolder, 'Ana');
  let desk;

  async function restart() {
    await desk?.stop();
    desk = await startDesk({ contentFolder: folder, stateFolder, port: 0, now: () => NOW });
  }
  await restart();
  t.after(() => desk.stop());

  const urlOf = (address) => new URL(`/${key}/editorial${address}`, desk.url);
  async function call(address, options) {
    const response = await fetch(urlOf(address), options);
    return { ...(await response.json()), httpStatus: response.status };
  }
  const post = (address, body) =>
    call(`/${address}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ request: newRequest(), ...body }),
    });

  return {
    restart,
    urlOf,
    post,
    folder,
    list: () => call(''),
    losses: async () => (await call('/../faults')).losses,
    answer: (action, { id, kind, recordId }) => post('losses', { do: action, kind, recordId, loss: id }),
    write: (file, text) => writeFiles(folder, { [file]: text }),
    /** Gives a form's `save(edits)` and `withdraw()`. */
    async open(kind, id) {
      const { values: was } = await call(`/${kind}?id=${id}`);
      return {
        was,
        save: (edits) => post(kind, { id, was, values: { ...was, ...edits } }),
        withdraw: () => post(`${kind}/withdraw`, { id, was }),
      };
    },
    upload(bytes) {
      const body = new FormData();
      body.append('photo', new Blob([bytes], { type: 'image/jpeg' }), '../foto.jpg');
      return call('/pictures', { method: 'POST', body });
    },
    read: (file, encoding = 'utf8') => readFileSync(path.join(folder, file), { encoding }),
    filesIn: (kind) => readdirSync(path.join(folder, kind)),
    async feed() {
      const { content, faults } = await loadFolder(folder);
      assert.deepEqual(
        faults.map((fault) => describeFault(fault)),
        [],
      );
      return editionOf(content, { now: NOW });
    },
  };
}

for (const [kind, values, edits, served, filledIn] of [
  [
    'articles',
    ARTICLE,
    { title: 'Otro' },
    (feed) => feed.articles(),
    { publishedAt: '2026-06-24T12:00:00Z' },
  ],
  [
    'availability',
    NOTE,
    { reason: 'Rodilla' },
    (feed) => feed.availability(),
    { playerName: 'Achraf Hakimi' },
  ],
  [
    'transfers',
    TRANSFER,
    { status: 'OFFICIAL' },
    (feed) => feed.transfers(),
    { date: '2026-06-24T12:00:00Z' },
  ],
  [
    'jackpot',
    { amount: '1.500,50', currency: 'usd' },
    { rules: '# Bases\n\n1. Gratis: sí' },
    (feed) => [feed.jackpot() ?? []].flat(),
    { amount: 1500.5, currency: 'USD', updatedAt: '2026-06-24T12:00:00Z' },
  ],
  [
    'publisher',
    { name: 'Diario', website: 'example.com' },
    { contact: 'null' },
    (feed) => [feed.publisher() ?? []].flat(),
    { website: 'https://example.com' },
  ],
]) {
  test(`${kind}: one save adds it, one corrects it, and one withdraws it`, async (t) => {
    const desk = await deskWith(t);
    const { id } = await desk.post(kind, { values });
    const [added] = served(await desk.feed());
    assert.deepEqual(added, { ...added, ...filledIn });
    assert.equal((await desk.list())[kind][0].editor, 'Ana');

    await (await desk.open(kind, id)).save(edits);
    const corrected = served(await desk.feed());
    assert.deepEqual(corrected, [{ ...corrected[0], ...filledIn, ...edits }]);

    await (await desk.open(kind, id)).withdraw();
    assert.deepEqual([served(await desk.feed()), (await desk.list())[kind]], [[], []]);
  });
}

test('a save that is sent again publishes once, after a restart and after a withdrawal too', async (t) => {
  const desk = await deskWith(t);
  const save = { request: newRequest(), values: ARTICLE };
  const [first, second] = await Promise.all([desk.post('articles', save), desk.post('articles', save)]);
  await desk.restart();
  assert.deepEqual([second, await desk.post('articles', save)], [first, first]);
  assert.deepEqual(desk.filesIn('articles'), [`${first.id}.md`]);
  await (await desk.open('articles', first.id)).withdraw();
  await desk.post('articles', save);
  assert.deepEqual(desk.filesIn('articles'), []);
});

test('a correction keeps what a hand has added', async (t) => {
  const typed = [
    '# Lo confirmó el médico',
    'Team: MAR',
    'player: 2',
    'reason: El #2: tobillo',
    'status: out  #revisar',
    'until: 30 Jun 2026 10:00Z',
    'updatedAt: 2026-06-20T10:00Z',
    '',
  ];
  const desk = await deskWith(t, { 'availability/Mi nota.yml': typed.join('\r\n') });
  await (await desk.open('availability', 'mi-nota')).save({ expectedReturnMatchId: 'm50' });
  const text = desk.read('availability/Mi nota.yml');
  for (const kept of ['# Lo confirmó el médico\r\n', '#revisar', 'until: 30 Jun 2026 10:00Z'])
    assert.ok(text.includes(kept), kept);
  assert.match(text, /updatedAt: 2026-06-24T12:00:00Z\r\n$/);
  assert.equal((await desk.feed()).availability()[0].reason, 'El #2: tobillo');
});

test('of two editors on one article, neither’s text is written over unseen', async (t) => {
  const desk = await deskWith(t, { 'articles/a.md': articleFile() });
  const [ana, luis] = [await desk.open('articles', 'a'), await desk.open('articles', 'a')];
  await ana.save({ body: 'De Ana.' });
  assert.deepEqual(await luis.save({ body: 'De Luis.', title: 'De Luis' }), {
    httpStatus: 409,
    reason: 'changed',
    values: { body: 'De Ana.' },
  });
  assert.equal((await luis.withdraw()).reason, 'changed');
  await luis.save({ title: 'De Luis' });
  const { title, bodyMarkdown } = (await desk.feed()).article('a');
  assert.deepEqual([title, bodyMarkdown], ['De Luis', 'De Ana.']);

  await (await desk.open('articles', 'a')).withdraw();
  assert.equal((await ana.save({ author: 'Ana' })).reason, 'withdrawn');
});

test('of two editors who add one injury at once, the second is asked', async (t) => {
  const desk = await deskWith(t);
  const answers = await Promise.all(
    ['Tobillo', 'Pie'].map((reason) => desk.post('availability', { values: { ...NOTE, reason } })),
  );
  assert.deepEqual(answers.map(({ reason }) => reason).sort(), ['duplicate', undefined]);
  await desk.post('availability', { values: { ...NOTE, player: '3' } });
  await desk.post('availability', { values: NOTE, isConfirmed: true });
  assert.equal(desk.filesIn('availability').length, 3);
});

test('text that an old copy drops is named across a restart, and comes back once beside the hand’s edit', async (t) => {
  const desk = await deskWith(t);
  const opening = 'Maruecos ganó en Atlanta, y ya espera rival en la segunda ronda.';
  const { id } = await desk.post('articles', { values: { ...ARTICLE, body: opening } });
  const file = `articles/${id}.md`;
  const oldCopy = desk.read(file);
  await (await desk.open('articles', id)).save({ title: 'Nuevo', body: `${opening}\n\nCuesta $& más.` });
  assert.deepEqual(await desk.losses(), []);
  const saved = desk.read(file);

  desk.write(file, oldCopy.replace('Maruecos', 'Marruecos'));
  await desk.restart();
  assert.equal((await (await desk.open('articles', id)).save({ body: 'Otro.' })).reason, 'lostFirst');
  const [loss] = await desk.losses();
  assert.deepEqual([loss.entries[0].editor, loss.entries[0].entry.fields], ['Ana', ['title', 'body']]);
  await Promise.all([desk.answer('restore', loss), desk.answer('restore', loss)]);
  assert.equal(desk.read(file), saved.replace('Maruecos', 'Marruecos'));
  assert.deepEqual(await desk.losses(), []);

  desk.write(file, saved.replace('Nuevo', 'A mano').replace('Cuesta', 'Vale'));
  assert.deepEqual(await desk.losses(), []);
});

test('a lost amount can be left out, and a withdrawal that an old copy undoes is named', async (t) => {
  const oldCopy = 'amount: 5\nupdatedAt: 2026-06-20T10:00Z\ncurrency: USD\n';
  const desk = await deskWith(t, { 'jackpot.yaml': oldCopy });
  await (await desk.open('jackpot', 'jackpot')).save({ amount: '1.500,50' });
  desk.write('jackpot.yaml', oldCopy);
  const [loss] = await desk.losses();
  await desk.answer('dismiss', loss);
  await desk.answer('restore', loss);
  assert.deepEqual([await desk.losses(), desk.read('jackpot.yaml')], [[], oldCopy]);

  await (await desk.open('jackpot', 'jackpot')).withdraw();
  desk.write('jackpot.yaml', oldCopy);
  await desk.answer('restore', ...(await desk.losses()));
  assert.ok(!desk.filesIn('.').includes('jackpot.yaml'));
  desk.write('jackpot.yaml', 'amount: 9\nupdatedAt: 2026-06-23T10:00Z\ncurrency: USD\n');
  assert.deepEqual(await desk.losses(), []);
});

test('a replacement that an old copy drops comes back, even after the newcomer has played', async (t) => {
  const desk = await deskWith(t);
  const oldCopy = desk.read('teams/mar.yaml');
  await desk.post('teams', { values: REPLACEMENT });
  desk.write('matches/m50.yaml', winBy(1));
  desk.write('teams/mar.yaml', oldCopy);
  await desk.answer('restore', ...(await desk.losses()));
  assert.equal((await desk.feed()).match('m50').events[0].playerName, 'Omar Nuevo');
  assert.deepEqual(await desk.losses(), []);

  desk.write('teams/mar.yaml', oldCopy);
  await desk.answer('dismiss', ...(await desk.losses()));
  assert.deepEqual([await desk.losses(), desk.read('teams/mar.yaml')], [[], oldCopy]);
});

test('a refusal names its field and cause, and writes nothing', async (t) => {
  const desk = await deskWith(t);
  for (const [kind, values, expected] of [
    ['jackpot', { amount: '1.500', currency: 'dólares' }, ['amount ambiguousAmount', 'currency notCurrency']],
    ['articles', { ...ARTICLE, title: 'x'.repeat(201), author: ' ' }, ['title tooLong', 'author missing']],
    ['articles', { ...ARTICLE, body: 'x'.repeat(32_000) }, ['size tooLarge']],
    ['availability', { ...NOTE, player: '77' }, ['player unknownPlayer']],
    ['availability', { ...NOTE, expectedReturnMatchId: 'm9' }, ['expectedReturnMatchId unknownMatch']],
    ['teams', { ...REPLACEMENT, number: '3' }, ['number shirtTaken']],
    ['teams', { ...REPLACEMENT, name: '', number: '100' }, ['name missing', 'number notWhole']],
  ]) {
    const { httpStatus, faults } = await desk.post(kind, { values });
    assert.deepEqual(
      [httpStatus, faults.map(({ field, part, code }) => `${field ?? part} ${code}`)],
      [422, expected],
    );
  }
  assert.deepEqual(
    Object.values(await desk.list())
      .filter(Array.isArray)
      .flat(),
    [],
  );
});

test('a value that a hand got wrong is mended in the form, and an unreadable file can be withdrawn', async (t) => {
  const desk = await deskWith(t, {
    'jackpot.yaml': 'amount: 1.500\ncurrency: USD\n',
    'articles/rota.md': 'Sin encabezado',
  });
  assert.deepEqual((await desk.list()).articles, [{ id: 'rota', hasFaults: true }]);
  await (await desk.open('jackpot', 'jackpot')).save({ amount: '1500' });
  const broken = await desk.open('articles', 'rota');
  assert.equal((await broken.save(ARTICLE)).reason, 'unreadable');
  await broken.withdraw();
  assert.equal((await desk.feed()).jackpot().amount, 1500);
});

test('a title never chooses where its file goes', async (t) => {
  const desk = await deskWith(t);
  const titles = ['../../jackpot', 'constructor', '🇲🇦', '~', 'a.yaml.tmp', 'ñ'.repeat(200), '~'];
  for (const title of titles)
    await desk.post('articles', { values: { ...ARTICLE, title }, isConfirmed: true });
  for (const file of desk.filesIn('articles')) assert.match(file, /^[a-z0-9][a-z0-9-]{5,70}\.md$/);
  assert.deepEqual(
    (await desk.feed())
      .articles()
      .map(({ title }) => title)
      .sort(),
    titles.toSorted(),
  );
  assert.equal((await desk.post('articles/withdraw', { id: '../teams/mar' })).httpStatus, 422);
});

test('whatever is typed is read back by the feed as that text', () => {
  const pieces = [
    'null',
    '~',
    'Gol',
    '10',
    '---',
    '```',
    'title: x',
    '\n',
    '\n\n',
    '\r\n',
    '\t',
    ' ',
    '\u00A0',
    '\0',
    '\u2028',
    '😀',
    '\ud83d',
    ...'#:[]{}*&!|>%@`,-?\\"\'',
  ];
  const typed = fc
    .array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 8 })
    .map((parts) => parts.join(''));
  const FILES = {
    articles: [articleFile({ title: 'Viejo  #revisar' }), ['title', 'author', 'body']],
    jackpot: ['amount: 5\nupdatedAt: 2020-01-01T00:00Z\ncurrency: USD\n', ['howToEnter', 'rules']],
  };
  fc.assert(
    fc.property(fc.constantFrom('articles', 'jackpot'), typed, (kind, text) => {
      const [file, names] = FILES[kind];
      const values = valuesOf(kind, () => text);
      fc.pre(values[names[0]] !== '');
      const document = openDocument(Buffer.from(file), { hasBody: kind === 'articles' });
      for (const name of names) document.set([name], values[name]);
      const { record } = KINDS[kind].read(document.bytes(), 'a');
      if (record.body) record.body = markdownOf({ ...record, bodyPictureUrls: [] });
      for (const name of names) assert.equal(record[name], values[name]);
    }),
    { seed: 2026, numRuns: 500 },
  );
});

const photo = () => sharp({ create: { width: 60, height: 40, channels: 3, background: 'green' } });

test('a phone’s photo is turned upright, loses its location, and is kept once', async (t) => {
  const desk = await deskWith(t);
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 29/1 0/1' } };
  const original = await photo().withExif(exif).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  assert.ok((await sharp(original).metadata()).exif);
  const [{ name }] = [await desk.upload(original), await desk.upload(original)];
  assert.deepEqual(desk.filesIn('pictures'), [name]);
  const kept = await sharp(desk.read(`pictures/${name}`, null)).metadata();
  assert.deepEqual([kept.width, kept.height, kept.exif], [40, 60, undefined]);

  const { id } = await desk.post('articles', { values: { ...ARTICLE, image: name } });
  assert.match((await desk.feed()).article(id).imageUrl, /^\/pictures\//);
  for (const format of ['png', 'webp'])
    assert.ok((await desk.upload(await photo()[format]().toBuffer())).name);
});

test('at the limit, old uploads that no article names make room for a photo', async (t) => {
  const { maxFiles } = KINDS.pictures;
  KINDS.pictures.maxFiles = 4;
  t.after(() => (KINDS.pictures.maxFiles = maxFiles));
  const kept = ['photo-new.webp', 'photo-used.webp', 'portada.webp'];
  const desk = await deskWith(t, {
    ...Object.fromEntries([...kept, 'photo-old.webp'].map((name) => [`pictures/${name}`, ''])),
    'articles/rota.md': 'image: photo-used.webp',
  });
  for (const name of desk.filesIn('pictures')) {
    const time = new Date(name === 'photo-new.webp' ? NOW : 0);
    utimesSync(path.join(desk.folder, 'pictures', name), time, time);
  }
  const { name } = await desk.upload(await photo().jpeg().toBuffer());
  assert.deepEqual(desk.filesIn('pictures').sort(), [...kept, name].sort());
  assert.equal((await desk.upload(await photo().resize(9).png().toBuffer())).faults[0].code, 'tooManyFiles');
});

test('an upload that is no whole JPEG, PNG or WebP is refused, whatever it is called', async (t) => {
  const desk = await deskWith(t);
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', svg, await photo().gif().toBuffer()])
    assert.equal((await desk.upload(bytes)).reason, 'notPhoto');
  assert.equal((await desk.upload((await photo().jpeg().toBuffer()).subarray(0, 100))).reason, 'brokenPhoto');
  assert.equal((await desk.post('pictures', {})).reason, 'notPhoto');
});

test('an upload that is too large, or of another format, is refused before its end has been sent', async (t) => {
  const desk = await deskWith(t);
  for (const [length, statusCode] of [
    [21_000_000, 413],
    [5_000_000, 409],
  ]) {
    const headers = { 'content-type': 'multipart/form-data; boundary=x', 'content-length': length };
    const request = httpRequest(desk.urlOf('/pictures'), { method: 'POST', headers });
    request.write(
      `--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n${'%PDF'.repeat(1000)}`,
    );
    const [response] = await once(request, 'response');
    request.destroy();
    assert.equal(response.statusCode, statusCode);
  }
});

test('when a shirt passes to a replacement, its notes and transfers keep their player', async (t) => {
  const desk = await deskWith(t, {
    'availability/a.yaml':
      'team: mar\nplayer: 2\nstatus: OUT\nreason: Tobillo\nupdatedAt: 2026-06-20T10:00Z\n',
  });
  await desk.post('transfers', { values: TRANSFER });
  const before = desk.read('teams/mar.yaml');
  const save = { request: newRequest(), values: REPLACEMENT };
  assert.deepEqual(await desk.post('teams', save), await desk.post('teams', save));
  assert.equal(desk.read('teams/mar.yaml'), before.replace('Achraf Hakimi', 'Omar Nuevo'));
  assert.equal(
    (await desk.post('teams', { values: { ...REPLACEMENT, name: 'Otro' } })).reason,
    'squadChanged',
  );

  await (await desk.open('availability', 'a')).save({ reason: 'Rodilla' });
  const feed = await desk.feed();
  for (const [record] of [feed.availability(), feed.transfers()]) {
    assert.equal(record.playerName, 'Achraf Hakimi');
    assert.notEqual(record.playerId, 'mar-2');
  }
});

test('a player who has played keeps his shirt and his goals, and his replacement takes another', async (t) => {
  const desk = await deskWith(t, { 'matches/m50.yaml': winBy(1) });
  assert.deepEqual(await desk.post('teams', { values: REPLACEMENT }), {
    httpStatus: 409,
    reason: 'hasPlayed',
    field: 'number',
  });
  await desk.post('teams', { values: { ...REPLACEMENT, number: '27', position: 'GK' } });
  assert.equal((await desk.feed()).match('m50').events[0].playerName, 'Achraf Hakimi');
  assert.match(desk.read('teams/mar.yaml'), / 27: Omar Nuevo\n {2}DF:/);
});
