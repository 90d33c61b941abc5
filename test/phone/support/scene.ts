import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import type { Login } from '../../../dev/logins';
import { defaultDeparture } from '../../../mobile-app/utils/departure';
import { openApp, setBuildInfo } from './app';
import { startServer, type Server } from './server';

export const HOME = 'Create or search a ride';
const INDIRANAGAR = { label: 'Indiranagar', lat: 12.9784, lon: 77.6408, sourceId: 'pin:1' };
const AIRPORT = {
  label: 'Bengaluru Airport (BLR)',
  lat: 13.1979,
  lon: 77.7063,
  sourceId: 'pin:2',
};

/** Gives each test of a file a new server and an empty phone, and fails it if the app logs an error. */
export function setUpScene() {
  const consoleError = jest.spyOn(console, 'error');
  const server = {} as Server;

  beforeEach(async () => {
    // Replies and socket events arrive when they like, so they cannot be wrapped in act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    AppState.currentState = 'active';
    jest.clearAllMocks();
    await SecureStore.deleteItemAsync('seatfolk.token');
    await AsyncStorage.clear();
    // The app reads the server's address once.
    Object.assign(server, await startServer(server.apiUrl?.split(':')[2]));
    setBuildInfo({ apiUrl: server.apiUrl });
  });
  afterEach(async () => {
    await server.stop();
    expect(consoleError).not.toHaveBeenCalled();
  });

  return {
    server,
    async openAppAs(login: Login) {
      const { token, user } = await server.signIn(login);
      await SecureStore.setItemAsync('seatfolk.token', token);
      await AsyncStorage.setItem('seatfolk.user', JSON.stringify(user));
      await openApp();
    },
    async postRide(login: Login, plan = {}) {
      const usual = {
        pickup: INDIRANAGAR,
        destination: AIRPORT,
        carSize: 5,
        partySize: 1,
        needsDriver: true,
      };
      const creator = await server.signIn(login);
      return (
        await creator.post('/rides', { ...usual, departAt: defaultDeparture(Date.now()), ...plan })
      ).data;
    },
  };
}
