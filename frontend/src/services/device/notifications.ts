import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../i18n/i18n';
import type { NotificationService } from '../notificationService';
import { runSystemScreen } from './systemScreens';

const CHANNEL_ID = 'reminders';

/** Android 13 shows no permission prompt until a channel exists. Creating it again is harmless. */
const createChannel = async (): Promise<void> => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('tracker:notification.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
};

const subscribeToTaps: NotificationService['subscribeToTaps'] = onTap => {
  const handleResponse = (response: Notifications.NotificationResponse | null): void => {
    const procedureId = response?.notification.request.content.data?.procedureId;
    if (typeof procedureId !== 'string') return;
    // Otherwise the next subscription would open this procedure again.
    Notifications.clearLastNotificationResponse();
    onTap(procedureId);
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
};

export const createDeviceNotifications = (): NotificationService => {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      await createChannel();
      return (await runSystemScreen(Notifications.requestPermissionsAsync)).granted;
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(request => request.identifier);
    },
    async schedule({ id, title, body, triggerTimeMs, procedureId }) {
      // Before Android 13 the permission is granted without ever being requested.
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { procedureId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerTimeMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    subscribeToTaps,
  };
};
