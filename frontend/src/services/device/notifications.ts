import type { NotificationService } from '../notificationService';

export const createDeviceNotifications = (): NotificationService => ({ cancelAll: async () => {} });
