export { trackedTime as momentAt } from './trackedTime.js';
