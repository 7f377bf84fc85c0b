import { readdirSync } from 'node:fs';
import path from 'node:path';
import { startDesk } from '../desk/server.js';
import { editionOf } from '../server/feed/edition.js';
import {
  articleFile,
  folderWith,
  groupFolderWith,
  loadFolder,
  matchFile,
  writeFiles,
} from '../server/test/folders.js';
import {
  addAbsence,
  addArticle,
  addTransfer,
  correctArticle,
  fieldOf,
  fillIn,
  formOf,
  openKind,
  replacePlayer,
  save,
  setJackpot,
  setPublisher,
  tap,
  withdraw,
} from './deskEditorial.steps.js';
import { photograph } from './support/newsroom.js';
import { expect, test as base } from './support/test.js';

const NOW = Date.parse('2026-06-24T12:00:00Z');
const ARTICLE = { Titular: 'Marruecos se juega el pase', Texto: 'Hoy, en Atlanta.', Sección: 'Previa' };

const test = base.extend({
  async desk({ during, newPhone }, provide) {
    const folder = groupFolderWith({
      'matches/m50.yaml': matchFile(),
      'articles/vieja.md': articleFile({ title: 'Crónica vieja' }),
    });
    const { url } = await during(
      startDesk({ contentFolder: folder, stateFolder: folderWith(), port: 0, now: () => NOW }),
    );
    await provide({
      async newEditor() {
        const page = await newPhone({ locale: 'es-VE', timezoneId: 'America/Caracas' });
        await page.goto(url);
        return page;
      },
      served: async () => editionOf((await loadFolder(folder)).content, { now: NOW }),
      saveByHand: (files) => writeFiles(folder, files),
      filesIn: (kind) => readdirSync(path.join(folder, kind)),
    });
  },
});

test('an editor publishes each kind of record with one form and one Save', async ({ desk }) => {
  const page = await desk.newEditor();
  const title = '<img src=x onerror=alert(1)> null: #10';
  await addArticle(page, {
    ...ARTICLE,
    Titular: title,
    Foto: { photo: await photograph(1) },
    Importante: true,
  });
  await expect(page.getByRole('button', { name: title })).toBeVisible();
  const hakimi = { Selección: { pick: 'Marruecos' }, Jugador: { pick: 'Achraf Hakimi' } };
  await addAbsence(page, { ...hakimi, 'En duda': true, Motivo: '~', 'Regreso previsto': { pick: 'Haití' } });
  await addTransfer(page, { ...hakimi, 'Club de origen': 'Norte', 'Club de destino': 'Sur', Oficial: true });
  await setJackpot(page, { Monto: '1.500,50', 'Bases del concurso': 'Uno.\n\nDos.' });
  await setPublisher(page, { Nombre: 'El Diario' });
  await replacePlayer(page, {
    Selección: hakimi.Selección,
    'Jugador que sale': hakimi.Jugador,
    'Nombre del que entra': 'Omar Nuevo',
  });

  const feed = await desk.served();
  expect(feed.articles()[0]).toMatchObject({
    title,
    important: true,
    imageUrl: expect.stringMatching(/webp$/),
  });
  expect(feed.availability()).toMatchObject([
    { playerName: 'Achraf Hakimi', status: 'DOUBTFUL', reason: '~', expectedReturnMatchId: 'm50' },
  ]);
  expect(feed.transfers()).toMatchObject([{ playerName: 'Achraf Hakimi', status: 'OFFICIAL' }]);
  expect(feed.jackpot()).toMatchObject({ amount: 1500.5, currency: 'USD', rules: 'Uno.\n\nDos.' });
  expect([feed.publisher().name, feed.players().get('mar-2').name]).toEqual(['El Diario', 'Omar Nuevo']);

  await correctArticle(page, title, { 'Fecha de publicación': '2026-06-24T20:00' });
  await expect(page.getByText(/^Programado para el .*20:00/)).toBeVisible();
  await correctArticle(page, title, { 'Fecha de publicación': '2026-06-24T07:30' });
  await withdraw(page, 'Noticias', 'Crónica vieja');
  expect((await desk.served()).articles()).toMatchObject([{ title, publishedAt: '2026-06-24T11:30:00Z' }]);
});

test('a refusal says why at its field, and keeps what was typed', async ({ desk }) => {
  const page = await desk.newEditor();
  await openKind(page, 'Pote');
  await tap(page, 'Guardar');
  await expect(fieldOf(page, 'Monto')).toHaveAccessibleDescription('Falta este dato.');
  await fillIn(page, { Monto: '1.500', 'Cómo participar': 'Gratis' });
  await tap(page, 'Guardar');
  await expect(fieldOf(page, 'Monto')).toHaveAccessibleDescription(/dos maneras; escribe 1500 o 1.50/);
  await expect(fieldOf(page, 'Monto')).toBeFocused();
  await fillIn(page, { Monto: '1500' });
  await save(page);
  expect((await desk.served()).jackpot().howToEnter).toBe('Gratis');

  await openKind(page, 'Noticias');
  await tap(page, 'Nueva noticia');
  for (const [buffer, message] of [
    [Buffer.from('%PDF-1.7, with the name of a photo'), 'no es un JPEG, PNG ni WebP'],
    [Buffer.alloc(20_000_001), 'pasa de 20 MB'],
  ]) {
    await fieldOf(page, 'Foto').setInputFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer });
    await expect(formOf(page).getByRole('alert')).toContainText(message);
  }
});

test('a half-written article outlives a reload, and a Save whose answer is lost publishes once', async ({
  desk,
}) => {
  const page = await desk.newEditor();
  await openKind(page, 'Noticias');
  await tap(page, 'Nueva noticia');
  await fillIn(page, { ...ARTICLE, Foto: { photo: await photograph(2) } });
  await page.reload();
  await expect(fieldOf(page, 'Texto')).toHaveValue(ARTICLE.Texto);

  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route('**/editorial/articles', loseAnswer, { times: 1 });
  await tap(page, 'Guardar');
  await expect(formOf(page).getByRole('alert')).toContainText('La mesa no respondió');
  await page.reload();
  await fillIn(page, { Titular: 'Marruecos, a un punto' });
  await save(page);
  expect(desk.filesIn('articles')).toHaveLength(2);
  expect((await desk.served()).articles()[0]).toMatchObject({
    title: 'Marruecos, a un punto',
    imageUrl: expect.any(String),
  });
});

test('of two editors on one article, neither’s text is lost', async ({ desk }) => {
  const [ana, luis] = [await desk.newEditor(), await desk.newEditor()];
  await openKind(luis, 'Noticias');
  await tap(luis, 'Crónica vieja');
  await fillIn(luis, { Texto: 'De Luis.' });
  await correctArticle(ana, 'Crónica vieja', { Titular: 'Titular de Ana', Texto: 'De Ana.' });

  await tap(luis, 'Guardar');
  await expect(luis.getByRole('group', { name: 'Otra persona guardó esto' })).toContainText('De Ana.');
  await tap(luis, 'Conservar los dos');
  await save(luis);
  expect((await desk.served()).article('vieja')).toMatchObject({
    title: 'Titular de Ana',
    bodyMarkdown: 'De Ana.\n\nDe Luis.',
  });

  await tap(luis, 'Titular de Ana');
  await fillIn(luis, { Texto: 'Otra vez de Luis.' });
  await withdraw(ana, 'Noticias', 'Titular de Ana');
  await tap(luis, 'Guardar');
  await expect(formOf(luis).getByRole('alert')).toContainText('otra persona lo retiró');
  await save(luis);
  expect((await desk.served()).articles()).toMatchObject([{ bodyMarkdown: 'Otra vez de Luis.' }]);
});

test('what an old copy drops from an article is named on a colleague’s page, and one tap restores it', async ({
  desk,
}) => {
  const ana = await desk.newEditor();
  await correctArticle(ana, 'Crónica vieja', { Texto: 'De Ana.' });
  desk.saveByHand({ 'articles/vieja.md': articleFile({ title: 'Crónica vieja' }) });

  const luis = await desk.newEditor();
  await luis.getByRole('button', { name: 'Anotaciones perdidas en Redacción' }).tap();
  await expect(luis.getByRole('alert')).toContainText('Noticia · Crónica vieja · Texto');
  await tap(luis, 'Reponerlo');
  await expect(luis.getByRole('alert')).toBeHidden();
  expect((await desk.served()).article('vieja').bodyMarkdown).toBe('De Ana.');
});
