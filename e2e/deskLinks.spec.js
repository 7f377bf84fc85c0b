// An editor's link in a real browser, through the supplied nginx site.
import { folderWithLiveMatch } from '../server/test/liveMatch.js';
import { cardOf } from './support/desk.js';
import { test } from './support/deskService.js';
import { startRecorder } from './support/proxy.js';
import { expect } from './support/test.js';

const otherSiteWith = (html) =>
  startRecorder(() => ({ status: 200, headers: { 'content-type': 'text/html' }, bytes: html }));

test('a link opens from a chat, stays open, and leaves its key in no address, referrer or page', async ({
  deploy,
  during,
}) => {
  const { service, openPhone } = await deploy(folderWithLiveMatch().folder);
  const link = await service.editor('add', 'Ana');
  const key = new URL(link).hash.slice(1);
  const chat = await during(
    otherSiteWith(`<a href="${link}.">link</a> <a href="${service.origin}">desk</a>`),
  );
  const page = await openPhone();
  const requests = [];
  page.on('request', (request) => requests.push(request));
  async function openFromChat(name) {
    await page.goto(chat.url);
    await page.getByRole('link', { name }).click();
  }

  await openFromChat('desk');
  await expect(page.getByText('Open your editor’s link in this browser')).toBeVisible();
  for (const name of ['link', 'desk', 'link']) {
    await openFromChat(name);
    await expect(cardOf(page, 'm50')).toBeVisible();
    expect(page.url()).toBe(`${service.origin}/`);
  }
  expect(await page.content()).not.toContain(key);
  expect(
    await page.evaluate(() => document.cookie + document.referrer + JSON.stringify(localStorage)),
  ).not.toContain(key);
  expect(
    requests.map((request) => request.url().split('#')[0] + request.headers().referer).join(),
  ).not.toContain(key);
  await page.goBack();
  expect(page.url()).toBe(`${chat.url}/`);

  await service.editor('remove', 'Ana');
  await page.goto(link);
  await expect(page.getByText('no longer valid')).toBeVisible();
  // Only the part after the # differs, so the browser does not load the page again.
  await page.goto(await service.editor('add', 'Ana'));
  await expect(cardOf(page, 'm50')).toBeVisible();
});

test('on loopback, the key in the address is in no referrer', async ({ deploy }) => {
  const { service, openPhone } = await deploy(folderWithLiveMatch().folder);
  const page = await openPhone();
  const referrers = new Set();
  page.on('request', (request) => referrers.add(request.headers().referer));
  await page.goto(service.printedUrl());
  await expect(cardOf(page, 'm50')).toBeVisible();
  expect([...referrers].filter(Boolean)).toEqual([new URL('/', service.printedUrl()).href]);
});

test('another site’s page cannot use a signed-in editor’s browser', async ({ deploy, during }) => {
  const { service, openPhone } = await deploy(folderWithLiveMatch().folder);
  const page = await openPhone();
  await page.goto(await service.editor('add', 'Ana'));
  await expect(cardOf(page, 'm50')).toBeVisible();

  const other = await during(
    otherSiteWith(
      `<form method="post" enctype="multipart/form-data" action="${service.origin}/editorial/pictures"><button>Send</button></form>`,
    ),
  );
  await page.goto(other.url);
  const read = (address) =>
    fetch(address, { credentials: 'include' }).then(
      () => 'read',
      () => 'refused',
    );
  expect(await page.evaluate(read, `${service.origin}/schedule`)).toBe('refused');
  await page.getByRole('button').click();
  await expect(page.getByText('The desk answers its own page only.')).toBeVisible();
});
