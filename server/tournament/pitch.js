export { lineupAfter as pitchAfter } from './events.js';
