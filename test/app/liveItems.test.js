// What Live lists, from the real store and the real feed, with no screen drawn.
import { isUnderWay } from '../../contract';
import { tickClock } from '../../src/redux/clock';
import { selectMatches } from '../../src/redux/feed';
import { favouriteToggled } from '../../src/redux/settings';
import { selectCurrentMatch, selectShownMatch } from '../../src/redux/tournament';
import { selectLiveItems } from '../../src/screens/LiveScreen/liveItems';
import { HOUR, kickoffOf, MINUTE } from '../../src/time';
import { feed, TOURNAMENT_OVER, travelTo, TWO_IN_PLAY, withStandIn } from './support/standIn';
import { openPhone } from './support/store';

withStandIn();

let phone;
afterEach(() => phone.close());

async function openAt(instant, changes = {}) {
  travelTo(instant);
  for (const [id, fields] of Object.entries(changes)) await feed.patch(id, fields);
  phone = await openPhone();
  await phone.poll();
}

function waitOfflineUntil(instant) {
  travelTo(instant);
  phone.dispatch(tickClock());
}

/** Live's match ids by heading. Those above any heading are under `top`. */
function sections(state = phone.getState()) {
  const found = {};
  let current = 'top';
  for (const { id, heading } of selectLiveItems(state)) {
    current = heading ?? current;
    if (id) found[current] = [...(found[current] ?? []), id];
  }
  return found;
}

const statusOf = (id) => selectShownMatch(phone.getState(), id).status;
const isRestDay = () => selectLiveItems(phone.getState()).some(({ key }) => key === 'restDay');

test('at every hour of the replay, in three zones, it has each match in play or within six hours, once', async () => {
  const start = Date.parse('2026-06-11T00:00:00Z');
  await openAt(start);
  const kickoffs = selectMatches(phone.getState()).map(kickoffOf);
  const seen = { inPlay: new Set(), soon: new Set() };
  const faults = [];

  for (let now = start; now < Date.parse(TOURNAMENT_OVER); now += HOUR) {
    // The feed's matches change only around play, so the other hours need no new answer.
    const isAroundPlay = kickoffs.some((kickoff) => kickoff < now && now <= kickoff + 2 * HOUR);
    waitOfflineUntil(now);
    if (isAroundPlay || selectMatches(phone.getState()).some(isUnderWay)) await phone.poll();

    const state = phone.getState();
    const matches = selectMatches(state);
    const inPlay = matches.filter(isUnderWay).map(({ id }) => id);
    const soon = matches.filter((match) => kickoffOf(match) >= now && kickoffOf(match) <= now + 6 * HOUR);
    inPlay.forEach((id) => seen.inPlay.add(id));
    soon.forEach(({ id }) => seen.soon.add(id));

    for (const timeZone of ['America/Caracas', 'Europe/Madrid', 'Asia/Kathmandu']) {
      const found = sections({ ...state, device: { ...state.device, timeZone } });
      const all = Object.values(found).flat();
      const coming = [...(found.inPlay ?? []), ...(found.later ?? []), ...(found.tomorrow ?? [])];
      const isRight =
        `${found.inPlay ?? []}` === `${inPlay}` &&
        soon.every(({ id }) => coming.includes(id)) &&
        new Set(all).size === all.length &&
        !found.unconfirmed &&
        !found.awaiting;
      if (!isRight) faults.push({ at: new Date(now).toISOString(), timeZone, found });
    }
  }
  expect(faults).toEqual([]);
  expect([seen.inPlay.size, seen.soon.size]).toEqual([104, 104]);
});

test('at 20:30 in Caracas, a match at midnight is under Tomorrow, and so is one postponed to the night', async () => {
  await openAt('2026-06-17T00:30:00Z', { m30: { status: 'POSTPONED', kickoffUtc: '2026-06-17T05:00:00Z' } });
  const { id } = selectMatches(phone.getState()).find((match) => match.homeTeamId === 'aut');
  expect(sections().tomorrow).toEqual([id, 'm30']);
});

test.each([
  ['00:20', '2026-06-25T04:20:00Z'],
  ['08:00', '2026-06-25T12:00:00Z'],
])('at %s, last night’s matches are under Yesterday', async (_, instant) => {
  await openAt(instant);
  expect(Object.keys(sections())).toEqual(['later', 'yesterday']);
  expect(sections().yesterday).toEqual(['m51', 'm52', 'm49', 'm50', 'm53', 'm54']);
});

test.each(['2026-07-19T23:00:00Z', '2026-08-01T12:00:00Z'])(
  'at %s, the champions lead, and the final is listed',
  async (instant) => {
    await openAt(instant);
    expect(selectLiveItems(phone.getState())[0].championId).toBe('esp');
    expect(
      Object.values(sections())
        .flat()
        .filter((id) => id === 'm104'),
    ).toHaveLength(1);
  },
);

test('each favourite’s next match is listed once, wherever it falls, and none for a team that has none', async () => {
  await openAt(TWO_IN_PLAY);
  for (const teamId of ['arg', 'jor', 'ger', 'mex', 'qat']) phone.dispatch(favouriteToggled(teamId));
  const teamsIn = (id) =>
    (({ homeTeamId, awayTeamId }) => `${homeTeamId} ${awayTeamId}`)(selectShownMatch(phone.getState(), id));
  expect(sections().favourites.map(teamsIn)).toEqual(['ecu ger', 'jor arg']);
  expect(sections().later).toEqual(['m53', 'm54']);
});

test('a match resumed the next day is in play, and then among that day’s results', async () => {
  const resumed = { resumedUtc: '2026-06-25T16:00:00Z', status: 'LIVE', period: 'SECOND_HALF', minute: 50 };
  await openAt('2026-06-25T16:40:00Z', { m53: resumed });
  expect(sections().inPlay).toEqual(['m53']);
  expect(statusOf('m53')).toBe('LIVE');
  await feed.finish('m53', 0, 3);
  await phone.poll();
  expect(sections().results).toEqual(['m53']);
});

test('a match in play is unconfirmed for as long as the feed doubts it', async () => {
  await openAt('2026-06-26T15:00:00Z', { m50: { status: 'LIVE', minute: 88, inDoubt: true } });
  expect([sections().unconfirmed, sections().inPlay]).toEqual([['m50'], undefined]);
  expect(selectCurrentMatch(phone.getState()).id).not.toBe('m50');
  await feed.patch('m50', { inDoubt: false });
  await phone.poll();
  expect([sections().unconfirmed, sections().inPlay]).toEqual([undefined, ['m50']]);
});

test('with no word from the feed, what should have moved on becomes unconfirmed, except a suspension', async () => {
  await openAt(TWO_IN_PLAY, { m50: { status: 'HALFTIME', interruption: 'SUSPENDED' } });
  waitOfflineUntil('2026-06-24T23:30:00Z');
  expect(sections().inPlay).toEqual(['m49', 'm50']);
  waitOfflineUntil('2026-06-25T02:00:00Z');
  expect(sections()).toMatchObject({ inPlay: ['m50'], unconfirmed: ['m49', 'm53', 'm54'] });
});

test('a day whose matches are all unconfirmed is no rest day', async () => {
  await openAt('2026-06-25T12:00:00Z');
  waitOfflineUntil('2026-06-26T03:30:00Z');
  expect(sections().unconfirmed).toHaveLength(6);
  expect(isRestDay()).toBe(false);
});

test.each([50 * MINUTE, 10 * HOUR])(
  'a match not begun %i ms after its time awaits its kickoff',
  async (delay) => {
    await openAt(Date.parse('2026-06-25T01:00:00Z') + delay, { m53: { status: 'SCHEDULED' } });
    expect(sections().awaiting).toEqual(['m53']);
    expect(statusOf('m53')).toBe('AWAITING_KICKOFF');
  },
);

test.each([
  ['2026-06-10T12:00:00Z', 'm1'],
  [TWO_IN_PLAY, 'm49'],
  ['2026-06-25T00:30:00Z', 'm53'],
  ['2026-06-28T06:00:00Z', 'm73'],
  ['2026-07-14T12:00:00Z', 'm101'],
  [TOURNAMENT_OVER, 'm104'],
])('at %s, the tournament is at %s', async (instant, id) => {
  await openAt(instant);
  expect(selectCurrentMatch(phone.getState()).id).toBe(id);
});
