export const createFakeLock = () => ({});
