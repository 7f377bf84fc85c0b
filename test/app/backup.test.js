import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MINUTE } from '../../src/time';
import matchday from './fixtures/backup-1.0.0-matchday.json';
import backupV1 from './fixtures/backup-v1.json';
import { launch, open, pass, predict, restart, tap } from './support/app';
import { files } from './support/native/files';
import { setOnline } from './support/native/network';
import { storage } from './support/native/storage';
import { chooseBackup, exportBackup, storedPredictions } from './support/pool';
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

const stored = () => storedPredictions().map((line) => line.replace(/ [a-z]{3}(?= )/g, ''));

const temporaryFiles = () =>
  [...files.byUri.keys()].filter((uri) => /outgoing|DocumentPicker|Inbox/.test(uri)).length;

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
  await chooseBackup(text);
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
  await chooseBackup(text);
  await tap('Import');
  expect(stored()).toEqual(['m1 2-0 3', 'm53 1-4 null']);
});

test('a backup that release 1.0.0 exported opens whole, with the prediction saved during a postponement', async () => {
  await launch();
  await chooseBackup(JSON.stringify(matchday));
  await tap('Import');
  expect(stored()).toEqual(['m49 0-2 null', 'm51 2-1 3', 'm52 2-1 1', 'm53 0-2 null']);
});

test('a prediction saved during a postponement moves to a new phone, though the old kickoff stood', async () => {
  travelTo('2026-06-25T02:00:00Z');
  await feed.patch('m53', { status: 'POSTPONED', homeScore: null, awayScore: null });
  await launch();
  await predict('m53', 2, 1);
  await feed.finish('m53', 2, 1);
  const backup = await exportBackup();
  await restart(() => storage.items.clear());
  await chooseBackup(backup);
  await tap('Import');
  expect(stored()).toEqual(['m53 2-1 3']);
});

test('a relative’s backup is offered as another player, whose points are not the fan’s', async () => {
  await launch();
  await predict('m54', 1, 0);
  await chooseBackup(JSON.stringify(matchday));
  expect(screen.getByRole('checkbox', { name: 'Another player’s' })).toBeChecked();
  await tap('Add');
  expect(stored()).toEqual(['m54 1-0 null']);
  await chooseBackup(JSON.stringify(matchday));
  expect(screen.getByText('Nothing new')).toBeOnTheScreen();
  expect(JSON.parse(storage.items.get('family')).players).toMatchObject([
    { name: 'Another player', picks: { length: 4 } },
  ]);
});

test('the fan’s own backup is known again on the phone that made it', async () => {
  await launch();
  await predict('m53', 2, 1);
  const backup = await exportBackup();
  await tap('Clear my predictions');
  await tap('Clear');
  await predict('m54', 1, 0);
  await chooseBackup(backup);
  expect(screen.getByRole('checkbox', { name: 'Mine' })).toBeChecked();
});

test('shows what a merge will do, and then does that', async () => {
  await launch();
  for (const id of ['m53', 'm54', 'm55']) await predict(id, 1, 0);
  await feed.patch('m55', { status: 'LIVE' });
  await pass(5 * MINUTE);
  const [earlier, later] = ['2026-06-24T10:00:00Z', '2026-06-24T22:42:00Z'];
  await chooseBackup(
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
  await chooseBackup(backupOf([entry('m53', '2026-06-24T23:00:00Z')]));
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
  await chooseBackup(contents);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(stored()).toEqual(['m54 1-0 null']);
  expect(temporaryFiles()).toBe(0);
});

test('asks for a connection first on a phone that has never had the fixtures', async () => {
  setOnline(false);
  await launch();
  await chooseBackup(clean);
  expect(screen.getByText(/^Connect once to download the fixtures/)).toBeOnTheScreen();
});
