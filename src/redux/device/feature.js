import { AppState } from 'react-native';
import { readRegion, removeCachedFiles, removeTemporaryFiles } from '../../device';
import { keepAppForOffline, watchConnection } from '../../feed';
import { appLeft, appShown, deviceChanged, deviceSlice, selectIsOnline } from './deviceSlice';

export const isInForeground = () => AppState.currentState !== 'background';

function followForeground({ dispatch }) {
  let wasInForeground = false;
  function check() {
    // iOS passes through "inactive" for every system dialog, which is not leaving the app.
    if (isInForeground() === wasInForeground) return;
    wasInForeground = isInForeground();
    if (wasInForeground) dispatch(deviceChanged(readRegion()));
    dispatch(wasInForeground ? appShown() : appLeft());
  }
  const subscription = AppState.addEventListener('change', check);
  check();
  return () => subscription.remove();
}

const followConnection = ({ dispatch, getState }) =>
  watchConnection((isOnline) => {
    if (isOnline !== selectIsOnline(getState())) dispatch(deviceChanged({ isOnline }));
  });

function tidyAtLaunch() {
  removeTemporaryFiles();
  keepAppForOffline();
}

export const deviceFeature = {
  slices: [deviceSlice],
  watchers: [tidyAtLaunch, followConnection, followForeground],
  erase: removeCachedFiles,
};
