export const useAccountSync = (): void => {};
