// Each folder here is a feature, and says what it brings to the store. Every field is optional.
//   slices           kept in memory only
//   stored           slices kept on the phone, as `persisted` takes them
//   createServices   `({dispatch, getState, ...services})` adds to what its thunks find in their third argument
//   listeners        for Redux Toolkit's listener middleware
//   open             a thunk's creator, awaited before the first screen
//   watchers         each `(store, services)` starts following something, and returns what stops it
//   close            `(services, dispatch)` resolves once its writes are done
//   erase            removes what it keeps outside AsyncStorage
import { alertsFeature } from './alerts';
import { clockFeature } from './clock';
import { deviceFeature } from './device';
import { documentsFeature, feedFeature } from './feed';
import { imagesFeature } from './images';
import { noticeFeature } from './notice';
import { poolFeature } from './pool';
import { settingsFeature } from './settings';

// The device comes last: it announces the foreground once the others are watching.
export const FEATURES = [
  clockFeature,
  noticeFeature,
  settingsFeature,
  feedFeature,
  imagesFeature,
  documentsFeature,
  poolFeature,
  alertsFeature,
  deviceFeature,
];

export const fromFeatures = (field) => FEATURES.flatMap((feature) => feature[field] ?? []);
