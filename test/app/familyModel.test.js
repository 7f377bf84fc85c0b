// Six phones, each with the real store and a storage of its own, play at random through one chat.
import * as fc from 'fast-check';
import { deletePrediction, selectTally } from '../../src/redux/pool';
import { chooseName, selectOwnName, selectRanking, selectUnsentCount } from '../../src/redux/pool/family';
import { HOUR } from '../../src/time';
import { storage } from './support/native/storage';
import { matchAt, newPhoneAfter, onlinePhone, serveMatches } from './support/poolStore';

const START = Date.parse('2026-06-11T12:00:00Z');
const NAMES = ['Ana', 'Beto', 'Cata', 'Dani', 'Eva', 'Fede'];
const IDS = ['m1', 'm2', 'm3', 'm4'];
const kickoffOf = (id) => START + 3 * HOUR * Number(id.slice(1));

const who = fc.nat(NAMES.length - 1);
const goals = fc.nat(1);
const step = (name, weight, ...args) => ({ weight, arbitrary: fc.tuple(fc.constant(name), ...args) });
const history = fc.record({
  results: fc.array(fc.tuple(goals, goals), { minLength: IDS.length, maxLength: IDS.length }),
  steps: fc.array(
    fc.oneof(
      step('predict', 14, who, fc.constantFrom(...IDS), goals, goals),
      step('remove', 5, who, fc.constantFrom(...IDS)),
      step('send', 7, who),
      step('paste', 7, who, fc.array(fc.nat(), { minLength: 1, maxLength: 4 })),
      step('moveToNewPhone', 1, who),
      step('wait', 3, fc.integer({ min: 1, max: 3 })),
    ),
    { minLength: 40, maxLength: 70, size: 'max' },
  ),
  lastPaste: fc.array(fc.nat(), { maxLength: 8 }),
});

function pointsFor([home, away], [homeScore, awayScore]) {
  if (home === homeScore && away === awayScore) return 3;
  return Number(Math.sign(home - away) === Math.sign(homeScore - awayScore));
}

async function play({ results, steps, lastPaste }, seen) {
  let now = START;
  jest.setSystemTime(now);
  const matches = Object.fromEntries(IDS.map((id) => [id, matchAt(id, kickoffOf(id))]));
  serveMatches(matches, () => now);
  const chat = [];
  const messagesAt = (places) => places.map((place) => chat[place % chat.length]);

  const players = [];
  for (const name of NAMES) {
    storage.items = new Map();
    const phone = await onlinePhone();
    await phone.dispatch(chooseName(name));
    players.push({ name, phone, items: storage.items, picks: new Map() });
  }

  /** A phone polls only when it is picked up, so the others fall behind meanwhile. */
  async function pickUp(player) {
    storage.items = player.items;
    jest.setSystemTime((now += 1000));
    await player.phone.poll();
    return player;
  }

  function wait(hours) {
    now += hours * HOUR;
    for (const [index, id] of IDS.entries()) {
      const [homeScore, awayScore] = results[index];
      const status = now >= kickoffOf(id) + 2 * HOUR ? 'FINISHED' : 'LIVE';
      if (now >= kickoffOf(id)) Object.assign(matches[id], { status, homeScore, awayScore });
    }
  }

  const actions = {
    async predict({ phone, picks }, id, ...score) {
      expect(await phone.save(id, ...score)).toBe(now < kickoffOf(id));
      if (now >= kickoffOf(id)) return;
      seen.edited += picks.has(id);
      picks.set(id, score);
    },
    async remove({ phone, picks }, id) {
      if (await phone.dispatch(deletePrediction(id))) seen.deleted += picks.delete(id);
    },
    async send({ phone }) {
      chat.push(await phone.send());
      expect(selectUnsentCount(phone.getState())).toBe(0);
    },
    async paste({ phone }, places) {
      const reports = await phone.paste(messagesAt(places).join('\n'));
      // An honest player is never questioned.
      expect(reports.filter(({ counts, isSuggested }) => counts && !isSuggested)).toEqual([]);
      seen.older += reports.filter(({ status }) => status === 'older').length;
    },
    async moveToNewPhone(player) {
      const backup = await player.phone.exportBackup();
      player.phone = await newPhoneAfter(player.phone);
      await player.phone.importBackup(backup);
      seen.moved += 1;
    },
  };

  for (const [name, first, ...rest] of steps) {
    if (name === 'wait') wait(first);
    else await actions[name](await pickUp(players[first]), ...rest);
  }

  wait(24);
  for (const player of players) await actions.send(await pickUp(player));
  const latest = NAMES.map((_, index) => chat.length - 1 - index);

  const totals = players.map(({ name, picks }) => {
    const earned = [...picks].map(([id, score]) => pointsFor(score, results[IDS.indexOf(id)]));
    return {
      name,
      points: earned.reduce((a, b) => a + b, 0),
      exact: earned.filter((one) => one === 3).length,
    };
  });
  const isAhead = (a, b) => a.points > b.points || (a.points === b.points && a.exact > b.exact);
  const expected = totals
    .map((row) => [totals.filter((other) => isAhead(other, row)).length + 1, row.name, row.points, 0])
    .sort(([a], [b]) => a - b);

  for (const [index, player] of players.entries()) {
    await actions.paste(await pickUp(player), [...latest, ...lastPaste]);
    const state = player.phone.getState();
    const rows = selectRanking(state, null);
    expect(rows.map((row) => [row.rank, selectOwnName(state, row.id), row.points, row.missing])).toEqual(
      expected,
    );
    expect(selectTally(state).total).toBe(totals[index].points);
    await player.phone.close();
  }
}

test('six phones that have everyone’s latest message show one ranking, with each player’s own total', async () => {
  const seen = { edited: 0, deleted: 0, older: 0, moved: 0 };
  await fc.assert(
    fc.asyncProperty(history, (one) => play(one, seen)),
    { seed: 2026, numRuns: 20 },
  );
  expect(Object.entries(seen).filter(([, count]) => count < 5)).toEqual([]);
});
