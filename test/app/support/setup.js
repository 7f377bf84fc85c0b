// Replaces the native edge, and nothing else, with the stand-ins in ./native.
require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () => require('./native/storage').module);
jest.mock('expo-notifications', () => require('./native/notifications').module);
jest.mock('expo-file-system', () => require('./native/files').fileSystemModule);
jest.mock('expo-sharing', () => require('./native/files').sharingModule);
jest.mock('expo-document-picker', () => require('./native/files').pickerModule);
jest.mock('expo-localization', () => require('./native/system').localizationModule);
jest.mock('expo-splash-screen', () => require('./native/system').splashModule);
jest.mock('expo-linking', () => require('./native/system').linkingModule);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
require('react-native-reanimated').setUpTests();

// React Native has these, and its Jest preset does not.
globalThis.requestIdleCallback = (task) => setTimeout(task, 1);
globalThis.cancelIdleCallback = (timer) => clearTimeout(timer);

// Every waiting request listens to the store's one signal, which only Node takes for a leak.
require('node:events').setMaxListeners(200);

// Hermes has neither.
delete Intl.RelativeTimeFormat;
delete Intl.PluralRules;

const parts = ['storage', 'notifications', 'files', 'system', 'network'].map((name) =>
  require(`./native/${name}`),
);

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  parts.forEach((part) => part.reset());
});

// React reports real faults, such as a repeated key or a bare string in a view, only on the console.
const errors = jest.spyOn(console, 'error');
afterEach(() => {
  const reported = errors.mock.calls.splice(0);
  expect(reported).toEqual([]);
});

// So a text that is in no catalogue fails whichever test asks for it.
Object.assign(require('../../../src/i18n/instance').i18n.options, {
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) => console.error(`No text for ${key}`),
});

const { warn } = console;
console.warn = (message, ...rest) =>
  /^InteractionManager has been deprecated/.test(message) || warn(message, ...rest);
