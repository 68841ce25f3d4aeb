import type { ScheduledNotification } from '../../src/services/notificationService';

/** The permission is granted once it has been requested, unless `isDenied`. */
export const createFakeNotifications = ({ isDenied = false } = {}) => {
  const scheduled = new Map<string, ScheduledNotification>();
  let isGranted = false;

  return {
    scheduled,
    hasPermission: async () => isGranted,
    requestPermission: jest.fn(async () => (isGranted = !isDenied)),
    listScheduledIds: async () => [...scheduled.keys()],
    schedule: jest.fn(async (notification: ScheduledNotification) => {
      scheduled.set(notification.id, notification);
    }),
    cancel: async (id: string) => void scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
    subscribeToTaps: () => () => {},
  };
};
