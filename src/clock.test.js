import * as fc from 'fast-check';
import { createClock } from './clock';
import { DAY } from './time';

const span = fc.integer({ min: 0, max: DAY });
const jump = fc.integer({ min: -30 * DAY, max: 30 * DAY });

test('whatever the phone’s clock does, the app’s is never behind the feed’s, and is right once the phone’s is', () => {
  fc.assert(
    fc.property(fc.option(jump), fc.array(fc.tuple(span, jump, fc.boolean())), (error, changes) => {
      const hasFeedTime = error !== null;
      let trueTime = Date.now() + error;
      let clock = createClock();
      if (hasFeedTime) clock.correct(trueTime);
      for (const [wait, phoneJump, restarts] of changes) {
        jest.setSystemTime(Date.now() + phoneJump);
        jest.advanceTimersByTime(wait);
        trueTime += wait;
        if (restarts) {
          const reading = clock.read();
          clock = createClock();
          clock.restore(reading);
        }
        expect(clock.now()).toBe(trueTime + (hasFeedTime ? Math.max(phoneJump, 0) : phoneJump));
        jest.setSystemTime(Date.now() - phoneJump);
        expect(clock.now()).toBe(trueTime);
      }
      clock.correct(trueTime - DAY);
      expect(clock.now()).toBe(trueTime - DAY);
    }),
    { seed: 2026 },
  );
});
