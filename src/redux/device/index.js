export { appLeft, appShown, deviceChanged, selectPermission } from './deviceSlice';
export { deviceFeature, isInForeground } from './feature';
