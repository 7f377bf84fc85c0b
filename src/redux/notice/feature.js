import { noticeSlice } from './noticeSlice';

export const noticeFeature = { slices: [noticeSlice] };
