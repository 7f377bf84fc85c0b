// A newsroom's whole day from two phones, in Spanish, through the supplied nginx sites, while a fan follows it.
import sharp from 'sharp';
import { addAbsence, addArticle, addTransfer, correctArticle, setJackpot } from './deskEditorial.steps.js';
import { button, control, row, screen, tab } from './support/app.js';
import { cardOf, editByHand, noonZone, rehearsalAt, tap } from './support/desk.js';
import { test } from './support/deskService.js';
import { expect } from './support/test.js';

const PREVIEW = 'México abre el Mundial ante Sudáfrica';
const REPORT = 'México gana 1–0 en el estreno';
const CORRECTED_REPORT = 'México empata 1–1 en el estreno';

/** Twelve megapixels and several megabytes, as from a phone's camera. */
const phonePhoto = () =>
  sharp({
    create: { width: 4000, height: 3000, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 12 } },
  })
    .jpeg({ quality: 90 })
    .toBuffer();

test('two editors publish a whole day with no terminal, and the fan sees each step', async ({ deploy }) => {
  test.slow();
  // Mexico meet South Africa in m1, and South Korea the Czech Republic in m2.
  const folder = await rehearsalAt('m1');
  editByHand(folder, 'matches/m2.yaml', /kickoffUtc: .*/, `kickoffUtc: ${new Date().toISOString()}`);
  const { feed, service, openPhone } = await deploy(folder);
  const links = [await service.editor('add', 'Ana'), await service.editor('add', 'Beto')];
  const phone = { locale: 'es-VE', timezoneId: noonZone() };
  const [fan, ana, beto] = [await openPhone(phone), await openPhone(phone), await openPhone(phone)];
  await Promise.all([fan.goto(service.nginx.url), ana.goto(links[0])]);

  const fanGoesBack = () => button(fan, 'Volver').tap();
  const fanSees = (id, label) =>
    expect(screen(fan, 'Live').getByTestId(`match-${id}`)).toHaveAttribute('aria-label', label);
  const fanArticle = (title) => screen(fan, 'News').getByTestId('article').filter({ hasText: title });
  async function fanOpens(title) {
    await tab(fan, 'Más').tap();
    await row(fan, title).tap();
  }
  async function enter(editor, id, ...taps) {
    await tap(editor, 'Partidos');
    await tap(cardOf(editor, id), ...taps);
  }

  await test.step('a preview with a photo', async () => {
    await tab(fan, 'Noticias').tap();
    const photo = await phonePhoto();
    expect(photo.length).toBeGreaterThan(2e6);
    await addArticle(ana, {
      Titular: PREVIEW,
      Texto: 'El Azteca recibe su **tercera** inauguración.',
      Sección: 'Previa',
      Foto: { photo },
    });
    await fanArticle(PREVIEW).tap();
    const article = screen(fan, 'Article');
    await expect(article).toContainText('Por Ana');
    await expect(article).toContainText('El Azteca recibe su tercera inauguración.');
    await expect(article.getByTestId('image')).toBeVisible();
    await fanGoesBack();
  });

  await test.step('an injury', async () => {
    await fanOpens('Lesiones y bajas');
    await addAbsence(ana, {
      Selección: { pick: 'México' },
      Jugador: { pick: 'Edson Álvarez' },
      Motivo: 'Esguince de tobillo',
    });
    await expect(screen(fan, 'Injuries')).toContainText(/Edson Álvarez.*Esguince de tobillo/);
    await fanGoesBack();
  });

  await test.step('a transfer', async () => {
    await fanOpens('Fichajes');
    await addTransfer(ana, {
      Selección: { pick: 'México' },
      Jugador: { pick: 'Raúl Jiménez' },
      'Club de origen': 'Fulham',
      'Club de destino': 'América',
      Oficial: true,
    });
    await expect(screen(fan, 'Transfers').getByTestId('transfer')).toContainText(
      /Raúl Jiménez.*Fulham.*América/,
    );
    await fanGoesBack();
  });

  await test.step('the jackpot', async () => {
    await fanOpens('Quiniela');
    await setJackpot(ana, { Monto: '2500' });
    await expect(screen(fan, 'Pool')).toContainText('2.500');
    await fanGoesBack();
  });

  await test.step('Ana starts two matches, and enters a goal', async () => {
    await tab(fan, 'En vivo').tap();
    await enter(ana, 'm1', 'Iniciar primer tiempo');
    await enter(ana, 'm2', 'Iniciar primer tiempo');
    await fanSees('m2', /0–0 .*, \d+′/);
    await enter(ana, 'm1', 'Gol: México', '9 Raúl Jiménez');
    await fanSees('m1', /^México 1–0 Sudáfrica, \d+′/);
  });

  await test.step('a goal entered while the desk is down is published once it is back', async () => {
    await service.stopDesk();
    await enter(ana, 'm2', 'Gol: Corea del Sur', 'Publicar ya, sin goleador');
    await expect(cardOf(ana, 'm2')).toContainText('Aún sin confirmar');
    await service.startDesk();
    await fanSees('m2', /^Corea del Sur 1–0/);
    await expect(cardOf(ana, 'm2')).not.toContainText('Aún sin confirmar');
    await ana.close();
  });

  await test.step('Beto takes over, sees what Ana entered, and finishes both matches', async () => {
    await beto.goto(links[1]);
    await expect(cardOf(beto, 'm1')).toContainText(/Raúl Jiménez.*Ana/);
    await enter(beto, 'm2', 'Añadir goleador', /^7 /);
    for (const id of ['m1', 'm2']) await enter(beto, id, 'Terminar primer tiempo');
    await fanSees('m1', /Descanso/);
    for (const id of ['m1', 'm2']) await enter(beto, id, 'Iniciar segundo tiempo');
    await enter(beto, 'm1', 'Gol: Sudáfrica', /^9 /);
    await fanSees('m1', /^México 1–1 Sudáfrica, [45]\d′/);
    await expect(cardOf(beto, 'm1')).toContainText('Beto');
    for (const id of ['m1', 'm2']) await enter(beto, id, 'Final del partido…', 'Sí, terminó');
    await fanSees('m1', /^México 1–1 Sudáfrica, Finalizado/);
    await fanSees('m2', /^Corea del Sur 1–0 .*, Finalizado/);
  });

  await test.step('an important report alerts the fan, and its correction does not', async () => {
    await fan.context().grantPermissions(['notifications']);
    await fanOpens('Ajustes');
    await control(fan, 'switch', 'Noticias importantes').check();
    await fanGoesBack();
    await tab(fan, 'Noticias').tap();
    const alerts = () =>
      fan.evaluate(async () =>
        (await (await navigator.serviceWorker.ready).getNotifications()).map(({ body }) => body),
      );

    await addArticle(beto, {
      Titular: REPORT,
      Texto: 'Ganó sin recibir goles.',
      Sección: 'Crónica',
      Importante: true,
    });
    await expect.poll(alerts).toEqual([REPORT]);
    await fanArticle(REPORT).tap();
    await expect(screen(fan, 'Article')).toContainText('Ganó sin recibir goles.');

    await correctArticle(beto, REPORT, {
      Titular: CORRECTED_REPORT,
      Texto: 'Sudáfrica igualó tras el descanso.',
    });
    await expect(screen(fan, 'Article')).toContainText(
      new RegExp(`${CORRECTED_REPORT}.*Sudáfrica igualó tras el descanso`),
    );
    await fanGoesBack();
    await expect(screen(fan, 'News').getByTestId('article')).toHaveCount(2);
    expect(await alerts()).toEqual([REPORT]);
  });

  expect((await feed.get('/health')).contentFaults).toBe(0);
  for (const link of links)
    expect(service.output() + service.nginx.allFiles()).not.toContain(new URL(link).hash.slice(1));
});
