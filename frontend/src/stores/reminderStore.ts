import { create } from 'zustand';

import { planReminders } from '../domain/deadlines/planReminders';
import { listOpenDeadlines } from '../domain/procedures/procedure';
import { reconcileReminders } from '../services/reconcileReminders';
import type { Services } from '../services/services';
import { useProcedureStore } from './procedureStore';

type ReminderServices = Pick<Services, 'clock' | 'notifications'>;

interface ReminderStatus {
  /** Null until the first synchronization. */
  hasPermission: boolean | null;
  failedDeadlineIds: string[];
}

export const useReminderStore = create<ReminderStatus>(() => ({
  hasPermission: null,
  failedDeadlineIds: [],
}));

let lastSync = Promise.resolve();

const applyCurrentDeadlines = async ({ clock, notifications }: ReminderServices): Promise<void> => {
  const { procedures, deadlines } = useProcedureStore.getState();
  const openDeadlines = listOpenDeadlines(procedures, deadlines);
  try {
    const hasPermission = await notifications.hasPermission();
    const reminders = hasPermission ? planReminders(openDeadlines, clock.getCurrentTime()) : [];
    const failedDeadlineIds = await reconcileReminders(notifications, reminders);
    useReminderStore.setState({ hasPermission, failedDeadlineIds });
  } catch {
    useReminderStore.setState({ failedDeadlineIds: openDeadlines.map(deadline => deadline.id) });
  }
};

/** Reconciles the notifications with the deadlines. Calls run in order, and never reject. */
export const syncReminders = (services: ReminderServices): Promise<void> => {
  lastSync = lastSync.then(() => applyCurrentDeadlines(services));
  return lastSync;
};

/** Asks for the permission, then synchronizes. Resolves to whether it is granted. */
export const enableReminders = async (services: ReminderServices): Promise<boolean> => {
  const isGranted = await services.notifications.requestPermission().catch(() => false);
  await syncReminders(services);
  return isGranted;
};
