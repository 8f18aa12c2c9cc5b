const preset = require('jest-expo/jest-preset');

// jest-expo's own fetch returns responses without a body.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const [dependencyPattern, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  setupFilesAfterEnv: ['<rootDir>/src/i18n/index.ts'],
  // These dependencies are published as ES modules only.
  transformIgnorePatterns: [
    dependencyPattern.replace('(?!(', '(?!(color|gifted-charts-core|'),
    ...otherPatterns,
  ],
};
