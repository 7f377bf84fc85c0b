export { Appearance } from './Appearance';
export { FailureScreen } from './FailureScreen';
export { NoticeBar } from './NoticeBar';
export { usePrivacy } from './usePrivacy';
export { useRecovery } from './useRecovery';
export { WithPaper } from './WithPaper';
