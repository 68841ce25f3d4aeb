export const useReminderSync = (): void => {};
