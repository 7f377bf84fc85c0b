import * as fc from 'fast-check';
import { system } from '../test/app/support/native/system';
import { createCalendar, HOUR, MINUTE } from './time';

const OFFSETS = { UTC: 0, 'America/Caracas': -4 * HOUR, 'Asia/Kathmandu': 5 * HOUR + 45 * MINUTE };

test('an instant’s day and time are UTC’s moved by the zone’s offset, as text or as milliseconds', () => {
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2027, 0) });
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(OFFSETS)), instants, (zone, at) => {
      const { day, time } = createCalendar(zone, 'ar-EG');
      const wallClock = new Date(at + OFFSETS[zone]).toISOString().slice(0, 16);
      expect(`${day(at)}T${time(new Date(at).toISOString())}`).toBe(wallClock);
    }),
    { seed: 1 },
  );
});

test.each([
  ['2026-06-24T04:05:00Z', '00:05', '12:05\u00a0AM'],
  ['2026-06-24T15:59:59Z', '11:59', '11:59\u00a0AM'],
  ['2026-06-24T16:00:00Z', '12:00', '12:00\u00a0PM'],
  ['2026-06-24T19:00:00-06:00', '21:00', '9:00\u00a0PM'],
])('in Caracas %s is %s, or %s', (instant, on24Hours, on12Hours) => {
  expect(createCalendar('America/Caracas', 'en-GB').time(instant)).toBe(on24Hours);
  expect(createCalendar('America/Caracas', 'en-GB', ['AM', 'PM']).time(instant)).toBe(on12Hours);
});

test.each(['America/Caracas', 'Pacific/Kiritimati'])('a date with no time is the same day in %s', (zone) => {
  expect(createCalendar(zone, 'en-GB').date('2026-06-23')).toBe('23 June 2026');
});

test('times follow a change to summer time', () => {
  const { time } = createCalendar('Europe/Madrid', 'es-ES');
  expect([time('2026-03-29T00:59:00Z'), time('2026-03-29T01:00:00Z')]).toEqual(['01:59', '03:00']);
});

test('a zone whose name Intl refuses is read as the system’s', () => {
  system.timeZone = 'Asia/Kolkata';
  expect(createCalendar('GMT+05:30', 'en-IN').time('2026-06-24T00:00:00Z')).toBe('05:30');
});
