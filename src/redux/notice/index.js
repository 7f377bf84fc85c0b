export { noticeDismissed, noticeFeature, noticeRaised, selectNotice } from './noticeSlice';
