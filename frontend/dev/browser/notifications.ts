import type {
  NotificationService,
  ScheduledNotification,
} from '../../src/services/notificationService';
import { readSetting, recordEvent, writeSetting } from './settings';

const readScheduled = () => readSetting<ScheduledNotification[]>('scheduledNotifications', []);

const writeScheduled = (notifications: ScheduledNotification[]) =>
  writeSetting('scheduledNotifications', notifications);

/**
 * Lists notifications in the `scheduledNotifications` setting and never displays them.
 * `areNotificationsDenied` refuses the permission, and `tappedProcedureId` simulates a launch
 * from a notification.
 */
export const createBrowserNotifications = (): NotificationService => ({
  hasPermission: async () => !readSetting('areNotificationsDenied', false),
  async requestPermission() {
    recordEvent('notificationPermissionRequested');
    return !readSetting('areNotificationsDenied', false);
  },
  listScheduledIds: async () => readScheduled().map(notification => notification.id),
  schedule: async notification => writeScheduled([...readScheduled(), notification]),
  cancel: async id => writeScheduled(readScheduled().filter(scheduled => scheduled.id !== id)),
  cancelAll: async () => writeScheduled([]),
  subscribeToTaps(onTap) {
    const procedureId = readSetting<string | null>('tappedProcedureId', null);
    writeSetting('tappedProcedureId', null);
    if (procedureId !== null) onTap(procedureId);
    return () => {};
  },
});
