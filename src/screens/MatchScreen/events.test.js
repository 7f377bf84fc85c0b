import * as fc from 'fast-check';
import { EVENT_TYPES, PERIODS } from '../../../contract';
import { scorersOf, timelineOf } from './events';

const event = fc.record({
  type: fc.constantFrom(...EVENT_TYPES),
  teamId: fc.constantFrom('h', 'a'),
  playerId: fc.option(fc.constantFrom('p1', 'p2', 'p3')),
  minute: fc.integer({ min: 0, max: 125 }),
  addedMinute: fc.option(fc.nat(9)),
});

const state = fc.record({
  status: fc.constantFrom('LIVE', 'HALFTIME', 'FINISHED', 'POSTPONED', 'UNKNOWN'),
  group: fc.option(fc.constant('A')),
  period: fc.option(fc.constantFrom(...PERIODS)),
  minute: fc.option(fc.nat(125)),
  afterExtraTime: fc.option(fc.boolean()),
});

function detailOf(fields, drawn) {
  const events = drawn.map((one, index) => ({ ...one, id: `e${index}` }));
  const count = (teamId, ...types) =>
    events.filter((one) => one.teamId === teamId && types.includes(one.type)).length;
  const goals = (own, other) => count(own, 'GOAL', 'PENALTY_GOAL') + count(other, 'OWN_GOAL');
  const match = {
    ...fields,
    homeTeamId: 'h',
    awayTeamId: 'a',
    homeScore: goals('h', 'a'),
    awayScore: goals('a', 'h'),
  };
  return { match, events };
}

test('in any state of a match, every event is listed once, latest first, and the goals end at the score', () => {
  fc.assert(
    fc.property(state, fc.array(event, { maxLength: 20 }), (fields, drawn) => {
      const detail = detailOf(fields, drawn);
      const { homeScore, awayScore } = detail.match;
      const items = timelineOf(detail);
      const listed = items.filter((item) => item.event).map((item) => item.event);
      const minutes = listed.map(({ minute }) => minute);

      expect(listed.map(({ id }) => id).sort()).toEqual(detail.events.map(({ id }) => id).sort());
      expect(minutes).toEqual([...minutes].sort((a, b) => b - a));
      expect(new Set(items.map(({ key }) => key)).size).toBe(items.length);
      expect(items.find(({ score }) => score)?.score ?? '0–0').toBe(`${homeScore}–${awayScore}`);
      expect(['home', 'away'].map((side) => scorersOf(detail, side).flat().length)).toEqual([
        homeScore,
        awayScore,
      ]);
    }),
    { seed: 2026, numRuns: 300 },
  );
});
