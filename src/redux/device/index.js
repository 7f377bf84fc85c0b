export {
  appLeft,
  appShown,
  deviceChanged,
  deviceSlice,
  selectIsOnline,
  selectPermission,
} from './deviceSlice';
export { deviceSubject, isInForeground } from './subject';
