export { noticeDismissed, noticeRaised, selectNotice } from './noticeSlice';
export { noticeSubject } from './subject';
