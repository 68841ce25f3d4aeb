const preset = require('jest-expo/jest-preset');

const transformIgnorePatterns = preset.transformIgnorePatterns.map(pattern =>
  pattern.replace('(?!(', '(?!(@ui-kitten|@marcbachmann|gifted-charts-core|')
);
const NODE_TESTS = '<rootDir>/__tests__/(domain|scripts)/.*\\.test\\.ts$';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testRegex: '/__tests__/(domain|scripts)/.*\\.test\\.ts$',
      transform: preset.transform,
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: [NODE_TESTS],
      // Without fake timers, animations update state outside act().
      fakeTimers: { enableGlobally: true },
      setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
      transformIgnorePatterns,
    },
  ],
};
