import { afterAll, afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, DeviceEventEmitter, Linking, Platform, Share } from 'react-native';
import { LOGINS } from '../../../dev/logins';
import { defaultDeparture } from '../../../mobile-app/utils/departure';
import { choosePlace, fillIn, openApp, setBuildInfo, tap } from '../support/app';
import { startServer, type Server } from '../support/server';

const HOME = 'Create or search a ride';
const INDIRANAGAR = { label: 'Indiranagar', lat: 12.9784, lon: 77.6408, sourceId: 'pin:1' };
const AIRPORT = {
  label: 'Kempegowda International Airport',
  lat: 13.1979,
  lon: 77.7063,
  sourceId: 'pin:2',
};

const consoleError = jest.spyOn(console, 'error');
let server: Server;

beforeAll(async () => {
  // Replies and socket events arrive when they like, so they cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  server = await startServer();
  setBuildInfo({ apiUrl: server.apiUrl });
});
afterAll(() => server.stop());
afterEach(async () => {
  await SecureStore.deleteItemAsync('seatfolk.token');
  await AsyncStorage.clear();
  expect(consoleError).not.toHaveBeenCalled();
});

async function signUp(email: string) {
  await tap('Continue with email');
  await fillIn('Email', email);
  await tap('Send code');
  await screen.findByText('Check your email');
  await fillIn('Code', await server.codeSentTo(email));
  await tap('Sign in');
  await fillIn('Name', 'Nila Menon');
  await fillIn('Phone number', '(202) 555-0150');
  await tap('Female', 'radio');
  await tap('Save and continue');
}

async function goBack() {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await tap('Back');
}

test('a newcomer signs in, creates a ride, shares it, and finds it after a restart', async () => {
  await openApp();
  await signUp('nila@example.com');
  await screen.findByText(HOME);
  expect(SplashScreen.hide).toHaveBeenCalled();

  await tap('Create ride');
  await choosePlace('Pickup', INDIRANAGAR.label);
  await choosePlace('Destination', AIRPORT.label);
  await tap(/^7-seater/, 'radio');
  await tap('2 seats', 'radio');
  await goBack();
  await tap('Keep editing');
  await tap('Create ride');
  await screen.findByText('2/6 seats');

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tap('Share ride');
  const link = expect.stringContaining(`${server.apiUrl}/r/`);
  expect(share).toHaveBeenCalledWith(Platform.OS === 'ios' ? { url: link } : { message: link });

  await screen.unmountAsync();
  await openApp();
  await tap('My Rides', Platform.OS === 'ios' ? 'button' : 'tab');
  expect(await screen.findByLabelText(/^Indiranagar to .*2 of 6 seats taken/)).toBeOnTheScreen();
});

test('a ride link waits for sign-in, and leads to joining and contacting the creator', async () => {
  const asha = await server.signIn(LOGINS.asha);
  const { data: ride } = await asha.post('/rides', {
    pickup: AIRPORT,
    destination: INDIRANAGAR,
    departAt: defaultDeparture(Date.now()),
    carSize: 5,
    partySize: 1,
    needsDriver: true,
  });
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`seatfolk://rides/${ride.id}`);

  await openApp();
  await signUp('menon@example.com');
  await tap('Join ride');
  await tap('2 seats', 'radio');
  await tap('Join with 2 seats');
  await screen.findByText('You’re in, with 2 seats');
  expect((await asha.get(`/rides/${ride.id}`)).data.members[1]).toMatchObject({
    name: 'Nila Menon',
    partySize: 2,
    contact: { phone: '+12025550150' },
  });

  await tap('Call Asha Nair');
  expect(Linking.openURL).toHaveBeenCalledWith(`tel:${LOGINS.asha.profile.phone}`);
  jest.mocked(Linking.canOpenURL).mockResolvedValueOnce(false);
  await tap('WhatsApp Asha Nair');
  await screen.findByText('WhatsApp is not installed');

  AppState.currentState = 'background';
  await (await server.signIn(LOGINS.imran)).post(`/rides/${ride.id}/driver/accept`);
  expect(await screen.findByText('Imran Sheikh')).toBeOnTheScreen();
  await waitFor(() =>
    expect(jest.mocked(scheduleNotificationAsync).mock.lastCall).toMatchObject([
      { content: { title: 'Driver assigned' } },
    ]),
  );
});
