// Each folder here is a subject, and says what it brings to the store. Every field is optional.
//   slices           kept in memory only
//   stored           slices kept on the phone, as `persisted` takes them
//   createServices   `({dispatch, getState, ...services})` adds to what its thunks find in their third argument
//   listeners        for Redux Toolkit's listener middleware
//   open             a thunk's creator, awaited before the first screen
//   watchers         each `(store, services)` starts following something, and returns what stops it
//   close            `(services, dispatch)` resolves once its writes are done
//   erase            removes what it keeps outside AsyncStorage
import { alertsSubject } from './alerts';
import { clockSubject } from './clock';
import { deviceSubject } from './device';
import { documentsSubject, feedSubject } from './feed';
import { imagesSubject } from './images';
import { noticeSubject } from './notice';
import { poolSubject } from './pool';
import { settingsSubject } from './settings';

// The device comes last: it announces the foreground once the others are watching.
export const SUBJECTS = [
  clockSubject,
  noticeSubject,
  settingsSubject,
  feedSubject,
  imagesSubject,
  documentsSubject,
  poolSubject,
  alertsSubject,
  deviceSubject,
];

export const gathered = (field) => SUBJECTS.flatMap((subject) => subject[field] ?? []);
