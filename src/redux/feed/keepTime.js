import { daysInPlay } from '../../feed';
import { kickoffOf, MINUTE } from '../../time';
import { selectNow, tickClock } from '../clock';
import { observe } from '../observe';
import { selectMatches } from './matchesSlice';

/** Ticks at every whole minute and at every kickoff, when it also polls. */
export function keepTime(store, { clock, poller }) {
  let timer;
  const stopObserving = observe(store, [selectNow, selectMatches], (lastTick, matches) => {
    const nextMinute = lastTick - (lastTick % MINUTE) + MINUTE;
    const nextKickoff = matches.map(kickoffOf).find((kickoff) => kickoff > lastTick) ?? Infinity;
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        const now = store.dispatch(tickClock());
        if (now >= nextKickoff) poller.poll(daysInPlay(matches, now));
      },
      Math.max(1, Math.min(nextMinute, nextKickoff) - clock.now()),
    );
  });
  return () => {
    stopObserving();
    clearTimeout(timer);
  };
}
