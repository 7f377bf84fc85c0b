export { noticeDismissed, noticeRaised, selectNotice } from './noticeSlice';
export { noticeFeature } from './feature';
