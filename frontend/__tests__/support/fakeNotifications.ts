export const createFakeNotifications = () => ({ cancelAll: async () => {} });
