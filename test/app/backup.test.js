import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MINUTE } from '../../src/time';
import backupV1 from './fixtures/backup-v1.json';
import { launch, open, pass, predict, restart, tap } from './support/app';
import { files } from './support/native/files';
import { setOnline } from './support/native/network';
import { storage } from './support/native/storage';
import { feed, travelTo, withStandIn } from './support/standIn';

withStandIn();

const clean = JSON.stringify(backupV1, null, 2);
const backupOf = (predictions) => JSON.stringify({ ...backupV1, predictions });
const entry = (matchId, updatedAt, extra) => ({
  matchId,
  home: 5,
  away: 5,
  createdAt: updatedAt,
  updatedAt,
  ...extra,
});

const stored = () =>
  JSON.parse(storage.items.get('predictions') ?? '{"predictions":[]}')
    .predictions.map(({ matchId, home, away, points }) => `${matchId} ${home}-${away} ${points}`)
    .sort();

const temporaryFiles = () =>
  [...files.byUri.keys()].filter((uri) => /outgoing|DocumentPicker|Inbox/.test(uri)).length;

async function choose(contents) {
  files.toPick = contents;
  await open('Settings');
  await tap(/^Import predictions/);
}

test('an export opens on a new phone, and leaves no file behind', async () => {
  await launch();
  await predict('m53', 0, 3);
  await open('Settings');
  await tap(/^Export predictions/);
  const [{ uri, text }] = files.shared;
  expect(uri).toMatch(/\/predictions-2026-06-24\.json$/);
  expect(temporaryFiles()).toBe(Platform.OS === 'ios' ? 0 : 1);

  await restart(() => {
    storage.items.clear();
    travelTo('2026-06-25T12:00:00Z');
  });
  expect(temporaryFiles()).toBe(0);
  await choose(text);
  expect(screen.getByText('To add: 1')).toBeOnTheScreen();
  expect(stored()).toEqual([]);
  await tap('Import');
  expect(stored()).toEqual(['m53 0-3 3']);
  expect(temporaryFiles()).toBe(0);
});

test.each([
  ['as version 1 wrote it', clean],
  ['with a byte-order mark and Windows line ends', `\uFEFF${clean.replaceAll('\n', '\r\n')}\r\n`],
  ['with old Mac line ends', clean.replaceAll('\n', '\r')],
])('imports a backup %s', async (_, text) => {
  await launch();
  await choose(text);
  await tap('Import');
  expect(stored()).toEqual(['m1 2-0 3', 'm53 1-4 null']);
});

test('shows what a merge will do, and then does that', async () => {
  await launch();
  for (const id of ['m53', 'm54', 'm55']) await predict(id, 1, 0);
  await feed.patch('m55', { status: 'LIVE' });
  await pass(5 * MINUTE);
  const [earlier, later] = ['2026-06-24T10:00:00Z', '2026-06-24T22:42:00Z'];
  await choose(
    backupOf([
      entry('m53', later),
      entry('m54', earlier),
      entry('m55', later),
      entry('m49', later),
      entry('m51', earlier, { points: 3 }),
      entry('m999', earlier),
    ]),
  );
  await tap('Mine', 'checkbox');
  const lines = screen.getAllByText(/^(To|Skipped).*: \d$/).map((line) => line.props.children);
  expect(lines).toEqual([
    'To add: 2',
    'To replace an earlier edit here: 1',
    'Skipped, edited later here: 1',
    'Skipped, locked on this phone: 1',
    'Skipped, unknown match: 1',
  ]);
  await tap('Import');
  expect(stored()).toEqual(['m49 5-5 null', 'm51 5-5 0', 'm53 5-5 null', 'm54 1-0 null', 'm55 1-0 null']);
});

test('a prediction that locks while the preview is open is not replaced', async () => {
  await launch();
  await predict('m53', 1, 0);
  await choose(backupOf([entry('m53', '2026-06-24T23:00:00Z')]));
  await tap('Mine', 'checkbox');
  travelTo('2026-06-25T01:00:01Z');
  await tap('Import');
  expect(stored()).toEqual(['m53 1-0 null']);
});

test.each([
  ['another kind of file', 'Shopping list', /^That file is not a predictions backup/],
  ['other JSON', '{"version":1,"predictions":[]}', /^That file is not a predictions backup/],
  ['an empty file', ' \n', /^That file is empty/],
  ['a backup cut short', clean.slice(0, 150), /^That backup is damaged or cut short/],
  ['a backup saved as UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le'), /^That backup was saved as UTF-16/],
  ['a newer backup', clean.replace('"version": 1', '"version": 2'), /^That backup is from a newer version/],
  [
    '21 goals',
    clean.replace('"away": 4', '"away": 21'),
    /^Prediction 2 in that backup needs a score from 0 to 20/,
  ],
  [
    'a bad date',
    clean.replace('2026-06-11T12:00:00.000Z', 'ayer'),
    /^Prediction 1 in that backup has a date that cannot be read/,
  ],
  [
    'damaged players',
    JSON.stringify({ ...backupV1, family: { me: null, players: [{}] } }),
    /^The other players in that backup are damaged/,
  ],
  ['a repeated match', clean.replace('m53', 'm1'), /^Prediction 2 in that backup repeats/],
  ['a file over 1 MB', clean + ' '.repeat(1_000_000), /^That file is over 1 MB/],
])('%s gets a message that names the cause, and changes nothing', async (_, contents, message) => {
  await launch();
  await predict('m54', 1, 0);
  await choose(contents);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(stored()).toEqual(['m54 1-0 null']);
  expect(temporaryFiles()).toBe(0);
});

test('asks for a connection first on a phone that has never had the fixtures', async () => {
  setOnline(false);
  await launch();
  await choose(clean);
  expect(screen.getByText(/^Connect once to download the fixtures/)).toBeOnTheScreen();
});
