import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Modal, Platform, Share } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { LOGINS } from '../../../dev/logins';
import { choosePlace, fillIn, goBack, openApp, openTab, restartApp, tap } from '../support/app';
import { HOME, setUpScene } from '../support/scene';

const { server, openAppAs, postRide } = setUpScene();
const system = jest.mocked(Location);

async function signUp(email: string) {
  await tap('Continue with email');
  await fillIn('Email', email);
  await tap('Send code');
  await screen.findByText('Check your email');
  await fillIn('Code', await server.codeSentTo(email));
  await fillIn('Name', 'Nila Menon');
  await fillIn('Phone number', '+1 (202) 555-0150');
  await tap('Female', 'radio');
  await tap('Save and continue');
}

async function chooseRoute() {
  await choosePlace('Pickup', 'Indiranagar');
  await choosePlace('Destination', 'Bengaluru Airport');
}

async function tapCrosshair({ granted }: { granted: boolean }) {
  let giveFix;
  system.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  system.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  system.getCurrentPositionAsync.mockReturnValue(new Promise((resolve) => (giveFix = resolve)));
  await openAppAs(LOGINS.asha);
  await tap('Create ride');
  await tap('Use my location');
  return (accuracy: number) =>
    act(async () => giveFix({ coords: { latitude: 13.035, longitude: 77.664, accuracy } }));
}

test('a newcomer signs in, creates a ride, invites people, and finds it after a restart', async () => {
  await openApp();
  await signUp('nila@example.com');
  await screen.findByText(HOME);
  expect(SplashScreen.hide).toHaveBeenCalled();

  await tap('Create ride');
  await chooseRoute();
  await tap(/^7-seater/, 'radio');
  await tap('2 seats', 'radio');
  await tap('Create ride');
  await screen.findByText('2/6 seats');

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tap('Invite people');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`${server.apiUrl}/r/`) });

  await restartApp();
  await openTab('My Rides');
  expect(await screen.findByLabelText(/^Indiranagar to .*2 of 6 seats taken/)).toBeOnTheScreen();
});

test('a ride link waits for sign-in, and leads to joining', async () => {
  const ride = await postRide(LOGINS.asha);
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`seatfolk://rides/${ride.id}`);
  await openApp();
  await signUp('menon@example.com');
  await tap('Join ride');
  await tap('2 seats', 'radio');
  await tap('Join with 2 seats');
  await screen.findByText('You’re in, with 2 seats');
  const asha = await server.signIn(LOGINS.asha);
  expect((await asha.get(`/rides/${ride.id}`)).data.members[1]).toMatchObject({
    name: 'Nila Menon',
    partySize: 2,
    contact: { phone: '+12025550150' },
  });
});

test('the search and the sign-in outlast a restart', async () => {
  await openAppAs(LOGINS.kabir);
  await tap('Search rides');
  await chooseRoute();
  await tap('2 seats', 'radio');
  await tap('Find rides');
  await screen.findByText('No rides within 30 minutes');

  await postRide(LOGINS.asha);
  await restartApp();
  expect(await screen.findByLabelText(/^Change search: .*Indiranagar.*2 seats$/)).toBeOnTheScreen();
  expect(await screen.findByText('1 ride matches')).toBeOnTheScreen();
});

test('Back asks before it discards a form, and a second Back only closes the question', async () => {
  await openAppAs(LOGINS.asha);
  await tap('Create ride');
  await tap(/^7-seater/, 'radio');
  await goBack();
  await screen.findByText('Discard your changes?');
  // Android hands Back to the window in front.
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  expect(screen.getByRole('radio', { name: /^7-seater/ })).toBeChecked();

  await goBack();
  await tap('Discard');
  expect(await screen.findByText(HOME)).toBeOnTheScreen();
});

test('a slow position does not replace a pickup that was chosen meanwhile', async () => {
  const giveFix = await tapCrosshair({ granted: true });
  await choosePlace('Pickup', 'Koramangala');
  await giveFix(10);
  await choosePlace('Destination', 'Bengaluru Airport');
  expect(await screen.findByLabelText('Pickup: Koramangala')).toBeOnTheScreen();
});

test('a rough position is shown as rough before it can be posted', async () => {
  const giveFix = await tapCrosshair({ granted: true });
  await giveFix(2000);
  expect(await screen.findByText(/^Your position is rough: it may be 2 km off/)).toBeOnTheScreen();
});

test('a refused position says so', async () => {
  await tapCrosshair({ granted: false });
  expect(await screen.findByText(/^Location permission is off/)).toBeOnTheScreen();
});

test('"Join instead" opens the join sheet for the party, on iOS once the slide has ended', async () => {
  await postRide(LOGINS.asha);
  await openAppAs(LOGINS.kabir);
  await tap('Create ride');
  await chooseRoute();
  await tap('3 seats', 'radio');
  await tap('Create ride');
  fireEvent.press(await screen.findByRole('button', { name: 'Join instead' }));

  // No reply can have arrived yet, so the slide ends before the ride has loaded.
  expect(screen.queryAllByText('Join this ride')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  fireEvent(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1), 'appear');
  expect(await screen.findByRole('button', { name: 'Join with 3 seats' })).toBeOnTheScreen();
});
