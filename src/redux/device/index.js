export { appLeft, appShown, deviceChanged, selectPermission } from './deviceSlice';
export { deviceSubject, isInForeground } from './subject';
