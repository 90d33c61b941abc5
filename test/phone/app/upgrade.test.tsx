import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { at, storage, token } from '../../stored-by-1.0/phone.json';
import { goBack, openApp, openTab, tap } from '../support/app';
import { setUpScene } from '../support/scene';

const { server } = setUpScene();

test('all that version 1.0.0 stored on a phone opens, with no server to ask', async () => {
  await server.stop();
  const [realNow, startedAt] = [Date.now, Date.now()];
  jest.spyOn(Date, 'now').mockImplementation(() => Date.parse(at) + realNow() - startedAt);
  await SecureStore.setItemAsync('seatfolk.token', token);
  await AsyncStorage.multiSet(Object.entries(storage));
  await openApp();

  await screen.findByText('1 ride matches');
  await tap(/^Change search: .*Indian Institute of Science/);
  await tap(/^Pickup:/);
  expect(
    await screen.findByRole('button', { name: /^Kempegowda International Airport/ }),
  ).toBeOnTheScreen();
  await goBack();
  await goBack();

  await openTab('History');
  expect(await screen.findByLabelText(/^Main gate to .*Completed/)).toBeOnTheScreen();

  await openTab('My Rides');
  await tap(/^Library to/);
  expect(await screen.findByText('KA 00 AA 0007')).toBeOnTheScreen();
  expect(screen.getByLabelText('Call Meera Rao')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to be confirmed')).toBeNull();
});
