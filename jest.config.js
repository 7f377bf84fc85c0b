// Packages that ship as ES modules, which Jest must transform.
const ESM = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'color',
  'make-plural',
];

// Android runs every test. iOS runs those that reach code, or a stand-in, that differs between the phones.
const TESTS = {
  android: ['{src,test/app}/**/*.test.js'],
  ios: ['test/app/{backup,reminders,screens,shell}.test.js', '{src,test/app}/**/*.platform.test.js'],
};

module.exports = {
  testTimeout: 120_000,
  // The main process only waits, so it needs no core of its own.
  maxWorkers: '100%',
  // A worker keeps memory from each file that it has run, and a swollen one is slow, even to exit.
  workerIdleMemoryLimit: '700MB',
  projects: Object.entries(TESTS).map(([platform, patterns]) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: patterns.map((pattern) => `<rootDir>/${pattern}`),
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
