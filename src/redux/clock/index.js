export { clockTicked, feedTimeReceived, selectNow, selectSureTime, tickClock } from './clockSlice';
export { clockFeature } from './feature';
