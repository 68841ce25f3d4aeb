import type { NotificationService } from '../../src/services/notificationService';

export const createBrowserNotifications = (): NotificationService => ({
  cancelAll: async () => {},
});
