import { useEffect } from 'react';
import { WithPaper } from '../components/shell';
import { screens } from '../screens';
import { TAB_ROUTES } from './routes';

/**
 * Draws the other tabs ahead, one in each idle spell, so that a first visit is as quick as a return.
 * Last it runs the modules of Paper and of Match, the screen that a fan most often opens next.
 */
export function useDrawingAhead(navigation) {
  useEffect(() => {
    const waiting = [
      ...Object.keys(TAB_ROUTES).map((name) => () => navigation.preload(name)),
      () => WithPaper,
      screens.Match,
    ];
    let idleSpell;
    function prepareNext() {
      // Safari has no idle callbacks, and draws each tab at its first visit.
      idleSpell = globalThis.requestIdleCallback?.(() => {
        waiting.shift()();
        if (waiting.length > 0) prepareNext();
      });
    }
    prepareNext();
    return () => globalThis.cancelIdleCallback?.(idleSpell);
  }, [navigation]);
}
