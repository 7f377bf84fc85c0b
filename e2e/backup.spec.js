import { readFile } from 'node:fs/promises';
import { button, goBack, openFromMore, pickBackup, predict, row } from './support/app.js';
import { expectListed } from './support/pool.js';
import { expect, test } from './support/test.js';
import { open } from './support/tour.js';

const SCORES = [
  { 'Czech Republic': 2, Mexico: 1 },
  { 'South Africa': 0, 'South Korea': 1 },
];

/** Predicts, exports, and resolves to the downloaded file. */
async function exportedFile(page) {
  await open(page, 'Pool');
  for (const score of SCORES) await predict(page, score);
  await button(page, 'Settings').tap();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    row(page, 'Export predictions').tap(),
  ]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/json', buffer };
}

async function pickOnNewPhone(newPhone, file) {
  const page = await newPhone();
  await open(page, 'Live');
  await expect(row(page, 'Czech Republic vs Mexico')).toBeVisible();
  await openFromMore(page, 'Pool');
  await expect(page.getByText('Make your first prediction.')).toBeVisible();
  await button(page, 'Settings').tap();
  await pickBackup(page, file);
  return page;
}

const JOURNEYS = {
  'as it was downloaded': (file) => file,
  'with a byte-order mark, CRLF, and another name and type': ({ buffer }) => ({
    name: 'DOC-20260624-WA0007.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(`\uFEFF${String(buffer).replaceAll('\n', '\r\n')}\r\n`),
  }),
};

for (const [journey, carry] of Object.entries(JOURNEYS)) {
  test(`a backup imports on a new phone ${journey}`, async ({ page, newPhone }) => {
    const phone = await pickOnNewPhone(newPhone, carry(await exportedFile(page)));
    await expect(phone.getByText('To add: 2')).toBeVisible();
    await button(phone, 'Import').tap();
    await expect(phone.getByText('2 predictions imported')).toBeVisible();
    await goBack(phone);
    await phone.reload();
    for (const score of SCORES) await expectListed(phone, score);
  });
}

test('a backup that was cut short is refused with the cause, and adds nothing', async ({
  page,
  newPhone,
}) => {
  const file = await exportedFile(page);
  const phone = await pickOnNewPhone(newPhone, { ...file, buffer: file.buffer.subarray(0, -40) });
  await expect(phone.getByText('That backup is damaged or cut short. Nothing changed.')).toBeVisible();
  await goBack(phone);
  await expect(phone.getByText('Make your first prediction.')).toBeVisible();
});
