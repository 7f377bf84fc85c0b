export { Appearance } from './Appearance';
export { FailureScreen } from './FailureScreen';
export { NoticeBar } from './NoticeBar';
