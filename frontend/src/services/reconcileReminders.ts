import type { Reminder } from '../domain/deadlines/planReminders';
import { formatDate } from '../domain/text/formatDate';
import { i18n } from '../i18n/i18n';
import type { NotificationService, ScheduledNotification } from './notificationService';

/** The text is readable on a lock screen, so it holds no title, label or amount. */
const buildNotification = (reminder: Reminder): ScheduledNotification => ({
  id: reminder.id,
  title: i18n.t('tracker:notification.title'),
  body: i18n.t('tracker:notification.body', { date: formatDate(reminder.dueDate) }),
  triggerTimeMs: reminder.triggerTime.toMillis(),
  procedureId: reminder.procedureId,
});

/**
 * Makes the scheduled notifications equal to `reminders`, and leaves the unchanged ones in place.
 * Resolves to the ids of the deadlines whose reminder the system refused.
 */
export const reconcileReminders = async (
  notifications: Pick<NotificationService, 'listScheduledIds' | 'schedule' | 'cancel'>,
  reminders: Reminder[]
): Promise<string[]> => {
  const scheduledIds = new Set(await notifications.listScheduledIds());
  const plannedIds = new Set(reminders.map(reminder => reminder.id));

  // Cancelling first keeps the count under the iOS limit. A failure is retried by the next call.
  const outdatedIds = [...scheduledIds].filter(id => !plannedIds.has(id));
  await Promise.allSettled(outdatedIds.map(id => notifications.cancel(id)));

  const missingReminders = reminders.filter(reminder => !scheduledIds.has(reminder.id));
  const results = await Promise.allSettled(
    missingReminders.map(reminder => notifications.schedule(buildNotification(reminder)))
  );
  return missingReminders
    .filter((_, index) => results[index]?.status === 'rejected')
    .map(reminder => reminder.deadlineId);
};
