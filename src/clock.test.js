import * as fc from 'fast-check';
import { createClock } from './clock';
import { DAY } from './time';

const span = fc.integer({ min: 0, max: DAY });
const jump = fc.integer({ min: -DAY, max: DAY });

test('between answers the clock loses no time, whatever the phone’s does, and an answer resets it', () => {
  fc.assert(
    fc.property(jump, fc.array(fc.tuple(span, jump, fc.boolean())), (error, changes) => {
      const feedTime = Date.now() + error;
      let clock = createClock();
      clock.correct(feedTime);
      for (const [wait, phoneJump, restarts] of changes) {
        const before = clock.now();
        jest.advanceTimersByTime(wait);
        jest.setSystemTime(Date.now() + phoneJump);
        if (restarts) {
          const reading = clock.read();
          clock = createClock();
          clock.restore(reading);
        }
        expect(clock.now()).toBeGreaterThanOrEqual(before + wait);
      }
      clock.correct(feedTime);
      expect(clock.now()).toBe(feedTime);
    }),
    { seed: 2026 },
  );
});
