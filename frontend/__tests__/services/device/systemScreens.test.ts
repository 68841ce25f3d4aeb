import { Platform } from 'react-native';

import {
  isPausedBySystemScreen,
  runSystemScreen,
} from '../../../src/services/device/systemScreens';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', true],
  ['ios', false],
])('on %s, reports %s during a system screen', async (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await expect(runSystemScreen(async () => isPausedBySystemScreen())).resolves.toBe(expected);
});

it('reports false after a system screen that failed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await expect(runSystemScreen(() => Promise.reject(new Error('no camera')))).rejects.toThrow();

  expect(isPausedBySystemScreen()).toBe(false);
});
