import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Device, Permission } from './types';

const CHANNEL_ID = 'rides';

/** Android shows neither an alert nor its permission prompt until a channel exists. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Ride updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 and later say "denied" before anyone was asked, so the status alone would mislead. */
function permissionIn(answer: Notifications.NotificationPermissionsStatus): Permission {
  return !answer.granted && answer.canAskAgain ? 'undetermined' : answer.status;
}

/** Alerts that the app raises itself. It never asks for a push token. */
export const notifications: Device['notifications'] = {
  permission: async () => permissionIn(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await openChannel();
    return permissionIn(
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  },
  async show({ title, body, rideId }) {
    if ((await notifications.permission()) !== 'granted') return;
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { rideId } },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  onOpened(listener) {
    function report(response: Notifications.NotificationResponse | null): void {
      const rideId = response?.notification.request.content.data?.rideId;
      if (typeof rideId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(rideId);
    }
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
};
