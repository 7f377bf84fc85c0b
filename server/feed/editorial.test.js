// The newspaper's part of the feed, from its files to its answers.
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { describeFault } from '../../contract/faults/index.js';
import { articleFile, groupFolderWith, loadFolder, matchFile, winBy } from '../test/folders.js';
import { editionOf } from './edition.js';

const load = (files) => loadFolder(groupFolderWith(files));
const editionFrom = ({ content }, now = Date.now()) => editionOf(content, { now });
const editionWith = async (files) => editionFrom(await load(files));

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

test('a tall or busy picture stays whole and within the app’s limit, and lists get a small one', async () => {
  for (const [width, height] of [
    [900, 1400],
    [720, 2880],
  ]) {
    const noise = sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
    const loaded = await load({
      'pictures/a.jpg': await noise.jpeg({ quality: 95 }).toBuffer(),
      'articles/a.md': articleFile({ image: 'a.jpg' }),
    });
    const { imageUrl, thumbnailUrl } = editionFrom(loaded).headlines()[0];
    const [full, small] = [imageUrl, thumbnailUrl].map(
      (wanted) => loaded.content.pictures.find(({ url }) => url === wanted).bytes,
    );
    assert.ok(full.length <= 500_000 && small.length < 20_000, `${full.length} and ${small.length} bytes`);
    for (const bytes of [full, small]) {
      const size = await sharp(bytes).metadata();
      assert.ok(Math.abs(size.width / size.height - width / height) < 0.01);
    }
  }
});

test('a link that the app will not open is reported, and the article still appears', async () => {
  const body = [
    '[a](http://example.com) [b](mailto:a@example.com) [c](../otra.md "Título") <http://example.org> <b@example.com>',
    '[d][nota] [e](https://example.com/(1)) <HTTPS://example.com> `[f](code)` [VIDEO]: un golazo',
    '[nota]: /deportes',
    '[VIDEO]: un golazo de Hakimi',
  ].join('\n\n');
  const loaded = await load({ 'articles/a.md': articleFile({ body }) });
  assert.deepEqual(
    loaded.faults.map((fault) => /the link to “(.*)” is shown as plain text/.exec(describeFault(fault))[1]),
    [
      'http://example.com',
      'mailto:a@example.com',
      '../otra.md',
      'http://example.org',
      'b@example.com',
      '/deportes',
    ],
  );
  assert.equal(editionFrom(loaded).article('a').bodyMarkdown, body);
});

test('headlines are the listed articles without bodies, and a correction changes one revision', async () => {
  const files = { 'articles/a.md': articleFile(), 'articles/b.md': articleFile() };
  const before = await editionWith(files);
  const after = await editionWith({ ...files, 'articles/b.md': articleFile({ body: 'Corregido.' }) });
  assert.deepEqual(
    before.headlines(),
    before.articles().map(({ bodyMarkdown, ...article }) => article),
  );
  assert.deepEqual(
    after.headlines().map(({ revision }, place) => revision === before.headlines()[place].revision),
    [true, false],
  );
  assert.equal(after.article('b').revision, after.headlines()[1].revision);
});

test('an article under embargo is on no route until its hour, when the edition ends', async () => {
  const hour = Date.parse('2026-06-24T12:00Z');
  const loaded = await load({
    'articles/a.md': articleFile(),
    'articles/b.md': articleFile({ publishedAt: '2026-06-24T12:00Z' }),
    'articles/c.md': articleFile({ publishedAt: '2026-06-25T12:00Z' }),
  });
  const [before, after] = [editionFrom(loaded, hour - 1), editionFrom(loaded, hour)];
  assert.deepEqual([before.validUntil, before.headlines().length, before.article('b')], [hour, 1, false]);
  assert.deepEqual([after.headlines()[0].id, after.article('b').id], ['b', 'b']);
});

const noteFile = (day, lines) =>
  `team: mar\nplayer: 2\nreason: Tobillo\nupdatedAt: 2020-01-0${day}T00:00Z\n${lines}\n`;

for (const [status, count] of Object.entries({
  SCHEDULED: 1,
  POSTPONED: 1,
  LIVE: 0,
  HALFTIME: 0,
  FINISHED: 0,
})) {
  test(`an absence whose return match is ${status} ${count ? 'stays' : 'goes'}`, async () => {
    const edition = await editionWith({
      'matches/m1.yaml': matchFile(`status: ${status}`),
      'availability/a.yaml': noteFile(1, 'status: OUT\nexpectedReturnMatchId: m1'),
    });
    assert.equal(edition.availability().length, count);
  });
}

test('an absence goes once its player plays again, but not for the match in which he was hurt', async () => {
  const absencesWith = async (updatedAt) => {
    const note = noteFile(1, 'status: OUT').replace('2020-01-01T00:00Z', updatedAt);
    return (await editionWith({ 'matches/m1.yaml': winBy(1), 'availability/a.yaml': note })).availability();
  };
  assert.equal((await absencesWith('2026-06-24T12:00Z')).length, 0);
  assert.equal((await absencesWith('2026-06-24T23:00Z')).length, 1);
});

test('of two notes for one player the newer is served, and the older does not return after it', async () => {
  const loaded = await load({
    'availability/a.yaml': noteFile(1, 'status: OUT'),
    'availability/b.yaml': noteFile(2, 'status: DOUBTFUL\nuntil: 2020-01-05T00:00Z'),
  });
  const statusesOn = (day) =>
    editionFrom(loaded, Date.parse(day))
      .availability()
      .map(({ status }) => status);
  assert.deepEqual([statusesOn('2020-01-03'), statusesOn('2020-01-06')], [['DOUBTFUL'], []]);
});

test('the publisher and the way into the pool come from their files', async () => {
  const edition = await editionWith({
    'publisher.yaml': 'name: El Diario\nwebsite: www.example.com\ncontact: Calle 5 # 10-20\n',
    'jackpot.yaml':
      'amount: 5\ncurrency: USD\nhowToEnter: Gratis: recorta el cupón\nupdatedAt: 2020-01-01T00:00Z',
  });
  assert.deepEqual(edition.publisher(), {
    name: 'El Diario',
    website: 'https://www.example.com',
    contact: 'Calle 5 # 10-20',
  });
  assert.equal(edition.jackpot().howToEnter, 'Gratis: recorta el cupón');
  assert.equal((await editionWith({})).publisher(), undefined);
});
