export { clockSlice, hearFeedTime, selectNow, tickClock } from './clockSlice';
export { clockSubject } from './subject';
