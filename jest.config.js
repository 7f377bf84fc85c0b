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
];

module.exports = {
  testTimeout: 120_000,
  // A worker keeps memory from each file that it has run, and a swollen one is slow, even to exit.
  workerIdleMemoryLimit: '700MB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test/app}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM.join('|')}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
