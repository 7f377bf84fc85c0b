import { useDeferredValue } from 'react';

/** How many rows to draw: `count` at first, so that a tap is answered at once, and then all of them. */
export const useFirstScreenful = (count) => useDeferredValue(Infinity, count);
