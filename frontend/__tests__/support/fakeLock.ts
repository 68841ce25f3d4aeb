export const createFakeLock = (result = 'success') => ({
  authenticate: jest.fn(async () => result),
  isPausedBySystemScreen: jest.fn(() => false),
  setScreenCaptureBlocked: jest.fn(),
});
