const path = require('node:path');

const rootDir = path.join(__dirname, '../..');

const SHIPPED_UNCOMPILED = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@sentry',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'd3-',
  'internmap',
];

const REAL_TIME = [
  ...['Timeout', 'Interval', 'Immediate'].flatMap((timer) => [`set${timer}`, `clear${timer}`]),
  ...['Date', 'performance', 'nextTick', 'queueMicrotask', 'requestAnimationFrame', 'cancelAnimationFrame'],
];

const project = (platform) => ({
  rootDir,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/phone/environment.js',
  resolver: '<rootDir>/test/phone/resolver.js',
  setupFiles: ['<rootDir>/test/phone/native-modules.js', '<rootDir>/test/phone/ports.ts'],
  // The router's helper fakes the timers, and whatever Firebase schedules meanwhile would never run.
  fakeTimers: { doNotFake: REAL_TIME },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/$1' },
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: path.join(rootDir, 'apps/mobile/babel.config.js'),
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
});

module.exports = {
  rootDir,
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/phone/before-all.js',
  maxWorkers: 2,
  // The first test of a run waits for the whole app to be compiled.
  testTimeout: 300_000,
};
