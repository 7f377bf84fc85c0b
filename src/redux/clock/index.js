export { clockTicked, feedTimeReceived, selectNow, selectSureTime, tickClock } from './clockSlice';
export { clockSubject } from './subject';
