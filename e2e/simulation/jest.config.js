const preset = require('jest-expo/jest-preset');

module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/e2e/simulation'],
  testEnvironment: 'node',
  transform: preset.transform,
  globalSetup: '<rootDir>/e2e/simulation/startServers.ts',
  globalTeardown: '<rootDir>/e2e/simulation/stopServers.ts',
  // Tests advance the app's backoff and undo timers; I/O runs in real time.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['Date', 'hrtime', 'nextTick', 'performance', 'queueMicrotask', 'setImmediate'],
  },
  testTimeout: 120_000,
};
