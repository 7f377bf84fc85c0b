export { noticeDismissed, noticeRaised, noticeSlice, selectNotice } from './noticeSlice';
export { noticeSubject } from './subject';
