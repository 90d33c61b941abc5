import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from '../../../mobile-app/device/notifications';

const system = jest.mocked(Notifications);
const NOTICE = { title: 'Ride cancelled', body: 'Sorry.' };

function systemSays(status: string, canAskAgain: boolean) {
  const answer = { status, canAskAgain, granted: status === 'granted' };
  system.getPermissionsAsync.mockResolvedValue(
    answer as Notifications.NotificationPermissionsStatus,
  );
}

beforeEach(() => void jest.clearAllMocks());

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('the status %s, with canAskAgain %s, counts as %s', async (status, canAskAgain, permission) => {
  systemSays(status, canAskAgain);
  expect(await notifications.permission()).toBe(permission);
});

test('an alert is raised at once, on Android in the rides channel', async () => {
  systemSays('granted', true);
  await notifications.show({ ...NOTICE, rideId: 'a' });
  expect(system.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.OS === 'android' ? ['rides'] : [],
  );
  expect(system.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { ...NOTICE, data: { rideId: 'a' } }, trigger: { channelId: 'rides' } }],
  ]);
});

test('no alert is raised without permission', async () => {
  systemSays('denied', false);
  await notifications.show(NOTICE);
  expect(system.scheduleNotificationAsync).not.toHaveBeenCalled();
});
