export { clockTicked, hearFeedTime, selectNow, selectSureTime, tickClock } from './clockSlice';
export { clockSubject } from './subject';
