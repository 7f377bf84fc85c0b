import { noticeSlice } from './noticeSlice';

export const noticeSubject = { slices: [noticeSlice] };
