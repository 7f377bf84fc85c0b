import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchFile } from '../../server/test/folders.js';
import { deskWith, IN_PLAY, kick } from '../test/desk.js';
import { rolesAt, takersOf } from './players.js';

const SQUAD = Array.from({ length: 14 }, (_, index) => ({ number: index + 1 }));
const LINEUP = 'lineups:\n  home: { starters: 1 2 3 4 5 6 7 8 9 10 11 }';
const EVENTS = `events:
  - { minute: 10, type: YELLOW, team: mar, player: 4 }
  - { minute: 12, type: YELLOW, team: hai, player: 5 }
  - { minute: 20, type: SUB, team: mar, player: 12, off: 9, id: change }
  - { minute: 30, type: RED, team: mar, player: 2 }`;

const shirts = (players) => players.map(({ number }) => number).join(' ');

test('the players offered follow the lineup, the changes and the cards', async (t) => {
  const match = await (await deskWith(t, matchFile([IN_PLAY, LINEUP, EVENTS].join('\n')))).match();
  const at = (minute, without) => rolesAt(match, 'home', SQUAD, { minute, without });
  assert.equal(shirts(at('15').playing), '1 2 3 4 5 6 7 8 9 10 11');
  assert.equal(shirts(at('20').playing), '1 2 3 4 5 6 7 8 9 10 11 12');
  assert.equal(shirts(at('45+1').playing), '1 3 4 5 6 7 8 10 11 12');
  assert.equal(shirts(at('20').canLeave), '1 3 4 5 6 7 8 10 11 12');
  assert.equal(shirts(at('40').canEnter), '13 14');
  assert.equal(shirts(at('20', 'change').canEnter), '12 13 14');
  assert.equal(shirts(at('40').canBeBooked), '1 3 4 5 6 7 8 9 10 11 12 13 14');
  assert.equal(shirts(at('40').booked), '4');
});

test('with no lineup, only those known to be off the pitch are left out', async (t) => {
  const match = await (await deskWith(t, matchFile(`${IN_PLAY}\n${EVENTS}`))).match();
  const { playing, canEnter } = rolesAt(match, 'home', SQUAD, { minute: '40' });
  assert.equal(shirts(playing), '1 3 4 5 6 7 8 10 11 12 13 14');
  assert.equal(shirts(canEnter), '1 3 4 5 6 7 8 10 11 13 14');
});

test('nobody is offered a second kick until all on the pitch have taken one', async (t) => {
  const desk = await deskWith(t, matchFile([IN_PLAY, LINEUP, EVENTS].join('\n')).replace('GROUP', 'R32'));
  const takers = async () => shirts(takersOf(await desk.match(), 'home', SQUAD));
  for (const player of [1, 3, 4, 5, 6, 7, 8, 10]) await desk.insist(kick('mar', true, player));
  assert.equal(await takers(), '11 12');
  for (const player of [11, 12, 1]) await desk.insist(kick('mar', true, player));
  assert.equal(await takers(), '3 4 5 6 7 8 10 11 12');
});
