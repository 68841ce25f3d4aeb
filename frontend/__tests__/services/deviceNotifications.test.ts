import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from '../../src/services/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'reminder' }]),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);
const NOTIFICATION = {
  id: 'reminder',
  title: 'Titre',
  body: 'Texte',
  triggerTimeMs: 1_799_740_800_000,
  procedureId: 'procedure',
};
const RESPONSE = {
  notification: { request: { content: { data: { procedureId: 'procedure' } } } },
} as unknown as Notifications.NotificationResponse;

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('device notifications', () => {
  it('schedules a date trigger on the reminders channel', async () => {
    await createDeviceNotifications().schedule(NOTIFICATION);

    expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder',
      content: { title: 'Titre', body: 'Texte', sound: true, data: { procedureId: 'procedure' } },
      trigger: { type: 'date', date: 1_799_740_800_000, channelId: 'reminders' },
    });
  });

  it('creates the Android channel before requesting the permission', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createDeviceNotifications().requestPermission();

    const [channelOrder = Infinity] =
      nativeModule.setNotificationChannelAsync.mock.invocationCallOrder;
    expect(nativeModule.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(
      channelOrder
    );
  });

  it('creates the Android channel when the permission was never requested', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createDeviceNotifications().schedule(NOTIFICATION);

    expect(nativeModule.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
      name: 'Rappels d’échéances',
      importance: 6,
    });
  });

  it('reports a refused permission', async () => {
    expect(await createDeviceNotifications().requestPermission()).toBe(false);
  });

  it('cancels a notification by the id that it lists', async () => {
    const notifications = createDeviceNotifications();
    const [id = ''] = await notifications.listScheduledIds();

    await notifications.cancel(id);

    expect(nativeModule.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
  });

  it('removes both scheduled and delivered notifications', async () => {
    await createDeviceNotifications().cancelAll();

    expect(nativeModule.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(nativeModule.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('shows a reminder while the app is open', async () => {
    createDeviceNotifications();

    const handler = nativeModule.setNotificationHandler.mock.calls[0]?.[0];
    expect(await handler?.handleNotification(RESPONSE.notification)).toMatchObject({
      shouldShowBanner: true,
    });
  });

  it('reports the tap that launched the app, then forgets it', () => {
    nativeModule.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
    const onTap = jest.fn();

    createDeviceNotifications().subscribeToTaps(onTap);

    expect(onTap).toHaveBeenCalledWith('procedure');
    expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap while the app runs', () => {
    const onTap = jest.fn();
    createDeviceNotifications().subscribeToTaps(onTap);

    nativeModule.addNotificationResponseReceivedListener.mock.calls[0]?.[0](RESPONSE);

    expect(onTap).toHaveBeenCalledWith('procedure');
  });
});
