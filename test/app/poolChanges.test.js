// What becomes of a prediction when the feed, the phone's clock or the tournament changes under it.
import { feedTimeReceived, tickClock } from '../../src/redux/clock';
import {
  deletePrediction,
  enterScore,
  restorePrediction,
  saveDrafts,
  selectDrafts,
  selectLockReason,
  selectOpenIds,
  selectPrediction,
  selectSetAside,
  selectTally,
  selectUnpredictedSoonCount,
} from '../../src/redux/pool';
import { DAY, HOUR, MINUTE, SECOND } from '../../src/time';
import { network, networkIdle } from './support/native/network';
import { storage } from './support/native/storage';
import { setAppState } from './support/native/system';
import { onlinePhone, openPoolPhone, storedPredictions, withoutFeedTime } from './support/poolStore';
import { feed, travelTo, withStandIn, worldTime } from './support/standIn';

withStandIn();

// Czech Republic–Mexico, m53.
const KICKOFF = Date.parse('2026-06-25T01:00:00Z');
const POSTPONED = { status: 'POSTPONED', homeScore: null, awayScore: null };

let phone;
const select = (selector, ...args) => selector(phone.getState(), ...args);
const change = (id, fields) => feed.patch(id, fields).then(phone.poll);
const enter = (id, home, away) => phone.dispatch(enterScore(id, { home, away }));

function lockOf(id) {
  phone.dispatch(tickClock());
  return select(selectLockReason, id);
}

/** The phone that opens has not reached the feed. */
async function restartOffline(meanwhile) {
  await phone.close();
  meanwhile?.();
  phone = await openPoolPhone();
}

async function pass(span) {
  for (let left = span; left >= 0; left -= SECOND) {
    jest.advanceTimersByTime(Math.min(left, SECOND));
    await networkIdle();
  }
}

/** Opens a phone that listens to the stream. */
async function listen() {
  phone = await openPoolPhone();
  phone.start();
  await pass(SECOND);
}

describe('a prediction is for two teams', () => {
  test('it and a draft follow them when the feed swaps their sides', async () => {
    phone = await onlinePhone();
    await phone.save('m53', 0, 2);
    enter('m54', 3, 1);
    await change('m54', { homeTeamId: 'kor', awayTeamId: 'rsa' });
    expect(select(selectDrafts).m54).toMatchObject({ home: 1, away: 3 });
    await phone.dispatch(saveDrafts(['m54']));
    await change('m53', {
      homeTeamId: 'mex',
      awayTeamId: 'cze',
      status: 'FINISHED',
      homeScore: 2,
      awayScore: 0,
    });
    expect(storedPredictions()).toEqual(['m53 mex 2-0 cze 3', 'm54 kor 1-3 rsa null']);
  });

  test('it is set aside when a result is corrected and another team goes through, and then counts again', async () => {
    travelTo('2026-07-02T12:00:00Z');
    const { homePens, awayPens } = (await feed.get('/matches/m75')).match;
    phone = await onlinePhone();
    await phone.save('m90', 0, 2);
    await change('m75', { homePens: awayPens, awayPens: homePens });
    expect(phone.notice()).toMatch(/^The teams changed, so your Canada 0–2 Morocco is set aside and/);
    expect(select(selectPrediction, 'm90')).toBeUndefined();

    await restartOffline();
    await phone.poll();
    expect(phone.notice()).toBeNull();
    await phone.save('m90', 1, 1);
    expect(select(selectSetAside, 'm90')).toMatchObject({ awayTeamId: 'mar' });
    await change('m75', { homePens, awayPens });
    await change('m90', { status: 'FINISHED', homeScore: 0, awayScore: 2 });
    expect(storedPredictions()).toEqual(['m90 can 0-2 mar 3', 'm90 can 1-1 ned null']);
  });

  test('a draft for a team that is replaced goes, and the fan is told', async () => {
    phone = await onlinePhone();
    enter('m53', 3, 1);
    await change('m53', { awayTeamId: 'ned' });
    expect(phone.notice()).toMatch(/^The teams changed before you saved Czech Republic 3–1 Mexico/);
    expect(select(selectDrafts)).toEqual({});
  });

  test('a team that only holds a place as it stands opens no prediction', async () => {
    phone = await onlinePhone();
    const unsettled = (await feed.get('/matches')).filter(
      (match) => match.homeAsItStands || match.awayAsItStands,
    );
    expect(new Set(unsettled.map(({ id }) => lockOf(id)))).toEqual(new Set(['undecided']));
    expect(await phone.save(unsettled[0].id, 1, 0)).toBe(false);
  });
});

describe('the lock', () => {
  test('comes within a second of an early kickoff, and no request shows the predicting', async () => {
    travelTo('2026-06-24T18:40:00Z');
    await listen();
    await pass(10 * SECOND);
    const asked = network.requests.length;
    await phone.save('m51', 1, 0);
    expect(network.requests).toHaveLength(asked);
    await feed.patch('m51', { status: 'LIVE', homeScore: 0, awayScore: 0 });
    await pass(SECOND);
    expect(await phone.save('m51', 2, 1)).toBe(false);
    expect(storedPredictions()).toEqual(['m51 sui 1-0 can null']);
  });

  test('holds for a match seen LIVE, offline, with the clock set back a day and the cache gone', async () => {
    phone = await onlinePhone();
    await phone.save('m53', 2, 1);
    await change('m53', { status: 'LIVE' });
    await restartOffline(() => jest.setSystemTime(Date.now() - DAY));
    expect(lockOf('m53')).toBe('started');
    await restartOffline(() => storage.items.delete('cache.matches'));
    expect(lockOf('m53')).toBe('started');
  });

  test('comes at kickoff even if the clock is set back while offline', async () => {
    travelTo(KICKOFF - 2 * MINUTE);
    phone = await onlinePhone();
    await restartOffline(() => jest.setSystemTime(Date.now() - DAY));
    expect(lockOf('m53')).toBeNull();
    jest.advanceTimersByTime(2 * MINUTE);
    await restartOffline();
    expect(lockOf('m53')).toBe('kickoffPassed');
  });

  test.each([-3, 3])('comes at the real kickoff on a phone whose clock is %i hours out', async (hours) => {
    travelTo(KICKOFF - 10 * SECOND);
    jest.setSystemTime(Date.now() + hours * HOUR);
    phone = await onlinePhone();
    await restartOffline();
    jest.advanceTimersByTime(KICKOFF - worldTime() - SECOND);
    expect(lockOf('m53')).toBeNull();
    jest.advanceTimersByTime(SECOND);
    expect(lockOf('m53')).toBe('kickoffPassed');
  });

  test('says only that the time has passed, while the feed still says SCHEDULED', async () => {
    travelTo(KICKOFF + 20 * MINUTE);
    await feed.patch('m53', { status: 'SCHEDULED' });
    phone = await onlinePhone();
    expect(await phone.save('m53', 1, 0)).toBe(false);
    expect(phone.notice()).toBe('Locked: its kickoff time has passed.');
  });

  test('refuses the undo of a deletion', async () => {
    phone = await onlinePhone();
    await phone.save('m53', 2, 1);
    await phone.dispatch(deletePrediction('m53'));
    const { undo } = phone.getState().notice;
    travelTo(KICKOFF);
    expect(await phone.dispatch(restorePrediction(undo))).toBe(false);
    expect(storedPredictions()).toEqual([]);
  });

  test.each([
    ['that gives its time', () => {}],
    ['that does not', withoutFeedTime],
  ])('goes when a phone’s date that ran a month ahead is put right, on a feed %s', async (_, arrange) => {
    arrange();
    phone = await onlinePhone();
    enter('m53', 3, 1);
    await restartOffline(() => jest.setSystemTime(Date.now() + 30 * DAY));
    expect(select(selectOpenIds)).toEqual([]);
    await restartOffline(() => jest.setSystemTime(Date.now() - 30 * DAY));
    await phone.dispatch(saveDrafts(['m53']));
    expect(storedPredictions()).toEqual(['m53 cze 3-1 mex null']);
  });

  test('holds for an abandoned match that is given a time to resume, and lifts if it is replayed', async () => {
    phone = await onlinePhone();
    await phone.save('m53', 2, 3);
    travelTo(KICKOFF + 2 * HOUR);
    await change('m53', { status: 'POSTPONED', interruption: 'ABANDONED', homeScore: 2, awayScore: 3 });
    await change('m53', { kickoffUtc: new Date(KICKOFF + DAY).toISOString() });
    expect([lockOf('m53'), storedPredictions()]).toEqual(['abandoned', ['m53 cze 2-3 mex null']]);
    await change('m53', { homeScore: null, awayScore: null });
    expect(lockOf('m53')).toBeNull();
  });

  test('never comes for a postponed match that passes its old kickoff while the phone listens', async () => {
    travelTo(KICKOFF - 47 * SECOND);
    await feed.patch('m53', POSTPONED);
    await listen();
    const reasons = new Set();
    phone.subscribe(() => reasons.add(select(selectLockReason, 'm53')));
    await pass(MINUTE);
    expect([...reasons]).toEqual([null]);
    expect(await phone.save('m53', 1, 0)).toBe(true);
  });

  test('returns for a postponed match at its new time, even offline', async () => {
    travelTo(KICKOFF + HOUR);
    await feed.patch('m53', POSTPONED);
    phone = await onlinePhone();
    expect(await phone.save('m53', 1, 0)).toBe(true);
    await change('m53', { kickoffUtc: new Date(KICKOFF + DAY).toISOString() });
    await restartOffline(() => travelTo(KICKOFF + DAY - 10 * SECOND));
    expect(lockOf('m53')).toBeNull();
    jest.advanceTimersByTime(11 * SECOND);
    expect(lockOf('m53')).toBe('kickoffPassed');
  });

  test('is not worked out again when an answer from the feed only confirms the time', async () => {
    phone = await onlinePhone();
    const state = phone.getState();
    jest.advanceTimersByTime(10 * SECOND);
    phone.dispatch(feedTimeReceived({ feedTime: phone.clock.now() - 200, isStreamed: true }));
    expect(phone.getState()).toBe(state);
  });
});

describe('a score that is not saved', () => {
  const MISSED = 'Not saved before kickoff, so it does not count: Czech Republic 3–1 Mexico';

  beforeEach(async () => {
    travelTo(KICKOFF - 20 * SECOND);
    phone = await onlinePhone();
    enter('m53', 3, 1);
  });

  test('outlasts a restart; at kickoff the fan is told once, and it goes', async () => {
    await restartOffline();
    jest.advanceTimersByTime(21 * SECOND);
    phone.dispatch(tickClock());
    expect(phone.notice()).toBe(MISSED);
    await restartOffline();
    expect([phone.notice(), select(selectDrafts), storedPredictions()]).toEqual([null, {}, []]);
  });

  test('is reported when the fan comes back, if it kicked off while they were away', async () => {
    phone.start();
    setAppState('background');
    await pass(21 * SECOND);
    phone.dispatch(tickClock());
    expect(phone.notice()).toBeNull();
    setAppState('active');
    expect(phone.notice()).toBe(MISSED);
  });

  test('raises no notice when only the phone’s clock jumps past the kickoff', async () => {
    jest.setSystemTime(Date.now() + 5 * HOUR);
    phone.dispatch(tickClock());
    await phone.poll();
    expect([phone.notice(), lockOf('m53')]).toEqual([null, null]);
    expect(await phone.dispatch(saveDrafts(['m53']))).toBe(true);
  });
});

test.each([
  ['a final 2–1 corrected to 2–2', [2, 1], { homeScore: 2, awayScore: 2 }, 0],
  ['a final 0–0 that loses its scores', [0, 0], { homeScore: null, awayScore: null }, null],
  ['a final 2–1 that is withdrawn', [2, 1], { status: 'LIVE' }, null],
  ['a 4–2 that is awarded 0–3', [4, 2], { homeScore: 0, awayScore: 3, awarded: true }, 0],
])('points are settled again for %s', async (_, score, correction, points) => {
  phone = await onlinePhone();
  await phone.save('m53', ...score);
  await feed.finish('m53', ...score).then(phone.poll);
  expect(select(selectTally).total).toBe(3);
  await change('m53', correction);
  expect(select(selectTally).total).toBe(0);
  expect(storedPredictions()).toEqual([`m53 cze ${score.join('-')} mex ${points}`]);
});

test('an awarded result earns its points', async () => {
  phone = await onlinePhone();
  await phone.save('m53', 3, 0);
  await change('m53', { status: 'FINISHED', homeScore: 3, awayScore: 0, awarded: true });
  expect(select(selectPrediction, 'm53')).toMatchObject({ points: 3, match: { awarded: true } });
});

test('at 20:30 in Caracas, Live’s line counts Austria–Jordan, which kicks off at midnight', async () => {
  travelTo('2026-06-17T00:30:00Z');
  phone = await onlinePhone();
  const { id } = (await feed.get('/matches')).find(
    (match) => match.homeTeamId === 'aut' && match.awayTeamId === 'jor',
  );
  expect(select(selectUnpredictedSoonCount)).toBe(2);
  await phone.save(id, 1, 0);
  expect(select(selectUnpredictedSoonCount)).toBe(1);
});
