import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo checks for the internet by calling Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the phone has a connection, taking "not yet known" for yes. Returns the unsubscriber. */
export const watchConnection = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
