import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 4;

/** Goes through many items a few milliseconds at a time, so that requests and goals pass in between. */
export async function inTurns(items, handle) {
  let turnStart = performance.now();
  for (const item of items) {
    await handle(item);
    if (performance.now() - turnStart > TURN_MS) {
      await nextTurn();
      turnStart = performance.now();
    }
  }
}
