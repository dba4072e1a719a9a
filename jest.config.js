const ES_MODULE_PACKAGES = [
  '@expo',
  '@firebase',
  '@openspacelabs',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'expo',
  'firebase',
  'immer',
  'kdbush',
  'p-map',
  'p-timeout',
  'react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

export default {
  preset: 'jest-expo',
  roots: ['<rootDir>/test/native'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};
