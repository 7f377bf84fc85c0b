// Exporting and importing, and what earlier releases stored, on the store alone. family.test.js has the dialog.
import { Platform } from 'react-native';
import { writeCode } from '../../src/pool/family';
import { clearPredictions, deletePrediction, restorePrediction, selectDrafts } from '../../src/redux/pool';
import { importAsOwn } from '../../src/redux/pool/backup';
import {
  addMessages,
  chooseName,
  loadFamily,
  selectMyId,
  selectPlayerName,
  selectRanking,
  selectUnsentCount,
} from '../../src/redux/pool/family';
import matchday from './fixtures/backup-1.0.0-matchday.json';
import backup110 from './fixtures/backup-1.1.0-family.json';
import backupV1 from './fixtures/backup-v1.json';
import messages110 from './fixtures/messages-1.1.0.json';
import storage110 from './fixtures/storage-1.1.0-family.json';
import { files } from './support/native/files';
import { storage } from './support/native/storage';
import { newPhoneAfter, onlinePhone, openPoolPhone, storedPredictions } from './support/poolStore';
import { feed, travelTo, withStandIn } from './support/standIn';

withStandIn();

const NEXT_DAY = '2026-06-25T12:00:00Z';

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

function rankingOf(phone) {
  const state = phone.getState();
  return selectRanking(state, null).map(({ id, points }) => `${selectPlayerName(state, id)} ${points}`);
}

test('an export opens on a new phone, and leaves no file behind', async () => {
  let phone = await onlinePhone();
  await phone.save('m53', 0, 3);
  const text = await phone.exportBackup();
  // Earlier releases refuse any other version.
  expect(JSON.parse(text).version).toBe(1);
  expect(files.shared[0].uri).toMatch(/\/predictions-2026-06-24\.json$/);
  expect(temporaryFiles()).toBe(Platform.OS === 'ios' ? 0 : 1);

  travelTo(NEXT_DAY);
  phone = await newPhoneAfter(phone);
  expect((await phone.previewBackup(text)).own.counts).toEqual({ add: 1 });
  expect(stored()).toEqual([]);
  await phone.importBackup(text);
  expect(stored()).toEqual(['m53 0-3 3']);
  expect(temporaryFiles()).toBe(0);
});

test.each([
  ['as version 1 wrote it', clean],
  ['with a byte-order mark and Windows line ends', `\uFEFF${clean.replaceAll('\n', '\r\n')}\r\n`],
  ['with old Mac line ends', clean.replaceAll('\n', '\r')],
])('imports a backup %s', async (_, text) => {
  await (await onlinePhone()).importBackup(text);
  expect(stored()).toEqual(['m1 2-0 3', 'm53 1-4 null']);
});

test('a backup that release 1.0.0 exported opens whole, with the prediction saved during a postponement', async () => {
  await (await onlinePhone()).importBackup(JSON.stringify(matchday));
  expect(stored()).toEqual(['m49 0-2 null', 'm51 2-1 3', 'm52 2-1 1', 'm53 0-2 null']);
});

describe('release 1.1.0', () => {
  beforeEach(() => travelTo(NEXT_DAY));

  async function upgraded() {
    Object.entries(storage110).forEach(([key, text]) => storage.items.set(key, text));
    const phone = await openPoolPhone();
    expect(selectDrafts(phone.getState())).toMatchObject({ m54: { home: 3, away: 1 } });
    await phone.poll();
    await phone.dispatch(loadFamily());
    return phone;
  }

  async function imported() {
    const phone = await onlinePhone();
    await phone.importBackup(JSON.stringify(backup110));
    return phone;
  }

  test.each([
    ['stored', upgraded],
    ['exported', imported],
  ])('what it %s opens whole, and its late picks count, accepted or not', async (_, arrive) => {
    const phone = await arrive();
    expect(stored()).toEqual(['m51 0-0 0', 'm52 2-0 1', 'm53 0-3 3']);
    expect(selectMyId(phone.getState())).toBe(backup110.family.me.id);
    // Rosa has 3 for m51, 3 for m52 (late, accepted) and 1 for m49 (late). José has 1 for m51 (late) and 3 for m54.
    expect(rankingOf(phone)).toEqual(['Tía 7', 'Ana 4', 'José Ñ. 4']);
    expect(selectUnsentCount(phone.getState())).toBe(3);

    await phone.dispatch(chooseName('Ana'));
    await phone.close();
    expect(['predictions', 'family'].map((key) => JSON.parse(storage.items.get(key)).version)).toEqual([
      3, 2,
    ]);
    const reopened = await onlinePhone();
    await reopened.dispatch(loadFamily());
    expect(rankingOf(reopened)).toEqual(['Tía 7', 'Ana 4', 'José Ñ. 4']);
  });

  test('a player’s next message is taken without question, and an earlier one is not', async () => {
    // As if that release had kept an earlier pick for m51 than Rosa's own phone has.
    const family = JSON.parse(storage110.family);
    Object.assign(family.players[0], {
      serial: Date.parse(NEXT_DAY) / 1000 - 60,
      picks: [['m51', 'sui', 'can', 0, 5]],
    });
    storage.items.set('family', JSON.stringify(family));
    const phone = await onlinePhone();
    const [{ message, status }] = await phone.paste(messages110.rosaLater);
    expect(status).toBe('older');

    await phone.paste(writeCode({ ...message, serial: family.players[0].serial }));
    expect(rankingOf(phone)[0]).toBe('Tía 7');
  });
});

test('a prediction saved during a postponement moves to a new phone, though the old kickoff stood', async () => {
  travelTo('2026-06-25T02:00:00Z');
  await feed.patch('m53', { status: 'POSTPONED', homeScore: null, awayScore: null });
  const phone = await onlinePhone();
  await phone.save('m53', 2, 1);
  await feed.finish('m53', 2, 1);
  const backup = await phone.exportBackup();
  await (await newPhoneAfter(phone)).importBackup(backup);
  expect(stored()).toEqual(['m53 2-1 3']);
});

test('an imported prediction that has no teams yet cannot be sent, so it does not count as unsent', async () => {
  const phone = await onlinePhone();
  await phone.dispatch(chooseName('Ana'));
  await phone.importBackup(backupOf(['m53', 'm104'].map((id) => entry(id, '2026-06-24T10:00:00Z'))));
  expect([stored().length, selectUnsentCount(phone.getState())]).toEqual([2, 1]);
});

describe('a deletion is an edit', () => {
  async function deletedAfterExport() {
    const phone = await onlinePhone();
    await phone.save('m57', 1, 1);
    const backup = await phone.exportBackup();
    await phone.dispatch(deletePrediction('m57'));
    return { phone, backup };
  }

  test('an older backup does not bring it back after the result, nor on the next phone', async () => {
    const { phone, backup } = await deletedAfterExport();
    travelTo('2026-06-27T12:00:00Z');
    await phone.poll();
    expect((await phone.previewBackup(backup)).own).toEqual({
      counts: { deletedHere: 1 },
      hasChanges: false,
    });

    await phone.dispatch(chooseName('Ana'));
    const later = await phone.exportBackup();
    const next = await newPhoneAfter(phone);
    for (const text of [later, backup]) await next.importBackup(text);
    expect(stored()).toEqual([]);
  });

  test('an undo is a later edit than the deletion', async () => {
    const { phone } = await deletedAfterExport();
    const { undo } = phone.getState().notice;
    await phone.save('m53', 1, 0);
    const withDeletion = await phone.exportBackup();
    await phone.dispatch(restorePrediction(undo));
    await phone.importBackup(withDeletion);
    expect(stored()).toEqual(['m53 1-0 null', 'm57 1-1 null']);
  });

  test('Clear my predictions remembers nothing', async () => {
    const { phone, backup } = await deletedAfterExport();
    await phone.dispatch(clearPredictions());
    await phone.importBackup(backup);
    expect(stored()).toEqual(['m57 1-1 null']);
  });
});

describe('whose a backup seems', () => {
  const seemsOwn = async (phone, backup) => (await phone.previewBackup(JSON.stringify(backup))).seemsOwn;

  test('the fan’s, on a new phone with one prediction, and then under the same name', async () => {
    const phone = await onlinePhone();
    await phone.save('m54', 1, 0);
    await phone.paste(messages110.ana);
    expect([await seemsOwn(phone, matchday), await seemsOwn(phone, backup110)]).toEqual([true, true]);
    await phone.dispatch(chooseName('ana'));
    await phone.importBackup(JSON.stringify(backup110));
    expect(rankingOf(phone).map((row) => row.split(' ')[0])).toEqual(['Tía', 'ana', 'José']);
  });

  test('the fan’s, on the phone that made it', async () => {
    const phone = await onlinePhone();
    await phone.save('m53', 2, 1);
    const backup = JSON.parse(await phone.exportBackup());
    await phone.dispatch(clearPredictions());
    await phone.dispatch(chooseName('Ana'));
    expect(await seemsOwn(phone, backup)).toBe(true);
  });

  test('a relative’s, under another name or with the fan among its players', async () => {
    const phone = await onlinePhone();
    await phone.dispatch(chooseName('Luis'));
    expect(await seemsOwn(phone, backup110)).toBe(false);
    await phone.dispatch(chooseName('Ana'));
    const players = [{ ...backup110.family.players[0], id: selectMyId(phone.getState()) }];
    expect(await seemsOwn(phone, { ...backup110, family: { ...backup110.family, players } })).toBe(false);
  });

  test('a relative’s, if both were predicting at once; it is then a player, whose points are not the fan’s', async () => {
    travelTo('2026-06-24T12:00:00Z');
    const phone = await onlinePhone();
    await phone.save('m54', 1, 0);
    const preview = await phone.previewBackup(JSON.stringify(matchday));
    expect(preview).toMatchObject({ seemsOwn: false, other: { status: 'new', counts: { added: 4 } } });
    await phone.dispatch(addMessages([preview.other.message]));
    expect(stored()).toEqual(['m54 1-0 null']);
    expect((await phone.previewBackup(JSON.stringify(matchday))).other.status).toBe('same');
  });
});

test('shows what a merge will do, and then does that', async () => {
  const phone = await onlinePhone();
  for (const id of ['m53', 'm54', 'm55']) await phone.save(id, 1, 0);
  await feed.patch('m55', { status: 'LIVE' });
  await phone.poll();
  const [earlier, later] = ['2026-06-24T10:00:00Z', '2026-06-24T22:42:00Z'];
  const { backup, own } = await phone.previewBackup(
    backupOf([
      entry('m53', later),
      entry('m54', earlier),
      entry('m55', later),
      entry('m49', later),
      entry('m51', earlier, { points: 3 }),
      entry('m999', earlier),
    ]),
  );
  expect(own.counts).toEqual({ add: 2, replace: 1, older: 1, locked: 1, unknown: 1 });
  await phone.dispatch(importAsOwn(backup));
  expect(stored()).toEqual(['m49 5-5 null', 'm51 5-5 0', 'm53 5-5 null', 'm54 1-0 null', 'm55 1-0 null']);
});

test('a prediction that locks while the preview is open is not replaced', async () => {
  const phone = await onlinePhone();
  await phone.save('m53', 1, 0);
  const { backup } = await phone.previewBackup(backupOf([entry('m53', '2026-06-24T23:00:00Z')]));
  travelTo('2026-06-25T01:00:01Z');
  await phone.dispatch(importAsOwn(backup));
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
    /^Prediction 1 in that backup has a date/,
  ],
  ['a damaged deletion', JSON.stringify({ ...backupV1, deletions: [null] }), /^That backup is damaged/],
  [
    'damaged players',
    JSON.stringify({ ...backupV1, family: { me: null, players: [{}, null] } }),
    /^The other players in that backup are damaged/,
  ],
  ['a repeated match', clean.replace('m53', 'm1'), /^Prediction 2 in that backup repeats/],
  ['a file over 1 MB', clean + ' '.repeat(1_000_000), /^That file is over 1 MB/],
])('%s gets a message that names the cause, and changes nothing', async (_, contents, message) => {
  const phone = await onlinePhone();
  await phone.save('m54', 1, 0);
  expect(await phone.previewBackup(contents)).toBe(false);
  expect(phone.notice()).toMatch(message);
  expect(stored()).toEqual(['m54 1-0 null']);
  expect(temporaryFiles()).toBe(0);
});

test('asks for a connection first on a phone that has never had the fixtures', async () => {
  const phone = await openPoolPhone();
  await phone.previewBackup(clean);
  expect(phone.notice()).toMatch(/^Connect once to download the fixtures/);
});
