const { readdirSync } = require('node:fs');

const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'burnt',
  'supercluster',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'flatbush',
  'flatqueue',
];

const mocks = readdirSync(`${__dirname}/test/mocks`).map((name) => `<rootDir>/test/mocks/${name}`);

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts', ...mocks],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
