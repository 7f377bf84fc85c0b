export { goalsOf, isUnknownPlayer } from './publish.js';
