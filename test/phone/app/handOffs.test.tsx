import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { LOGINS } from '../../../dev/logins';
import { goBack, openTab, tap } from '../support/app';
import { HOME, setUpScene } from '../support/scene';

const GATE = { label: 'Hall 5 gate (R&D)', lat: 13.035, lon: 77.664, sourceId: 'pin:3' };

const { server, openAppAs, postRide } = setUpScene();
const tray = jest.mocked(Notifications);

async function joinedRide() {
  const ride = await postRide(LOGINS.asha, { pickup: GATE });
  await (await server.signIn(LOGINS.kabir)).post(`/rides/${ride.id}/join`, { partySize: 2 });
  return ride;
}

test('a link opens its ride in the running app, which hands over to the dialer, WhatsApp and maps', async () => {
  const ride = await joinedRide();
  await openAppAs(LOGINS.kabir);
  await screen.findByText(HOME);
  act(() => {
    for (const [, receive] of jest.mocked(Linking.addEventListener).mock.calls)
      receive({ url: `${server.apiUrl}/r/${ride.id}` });
  });

  await tap('Call Asha Nair');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+12025550101');

  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await tap('WhatsApp Asha Nair');
  await screen.findByText('WhatsApp is not installed');
  expect(Linking.openURL).toHaveBeenCalledTimes(1);
  await tap('WhatsApp Asha Nair');
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenLastCalledWith('https://wa.me/12025550101'),
  );

  await tap(/^Open the pickup in maps/);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?ll=13.035000,77.664000&q=Hall%205%20gate%20R%26D'
      : 'geo:13.035000,77.664000?q=13.035000,77.664000(Hall%205%20gate%20R%26D)',
  );
});

test('a change raises an alert that opens the ride, and signing out clears the tray', async () => {
  const ride = await joinedRide();
  await openAppAs(LOGINS.kabir);
  await screen.findByText(HOME);
  AppState.currentState = 'background';
  const asha = await server.signIn(LOGINS.asha);
  // Again until it is heard, since the app may still be opening its socket.
  await waitFor(
    async () => {
      await asha.patch(`/rides/${ride.id}`, { note: `Back gate ${Date.now()}` });
      expect(tray.scheduleNotificationAsync).toHaveBeenCalled();
    },
    { interval: 1000 },
  );
  const [request] = tray.scheduleNotificationAsync.mock.lastCall;
  expect(request.content.title).toBe('The note changed');

  act(() =>
    tray.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request } }),
  );
  expect(await screen.findByText(/Back gate/)).toBeOnTheScreen();

  await goBack();
  await openTab('Profile');
  await tap('Sign out');
  await screen.findByText('Continue with email');
  expect(tray.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('an alert that starts the app opens its ride', async () => {
  const { id: rideId } = await joinedRide();
  tray.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { rideId } } } },
  });
  await openAppAs(LOGINS.kabir);
  expect(await screen.findByText('3/4 seats')).toBeOnTheScreen();
});
