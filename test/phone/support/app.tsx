import { jest } from '@jest/globals';
import { act, configure, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import type { BuildInfo } from '../../../mobile-app/device/buildInfo';

configure({ asyncUtilTimeout: 90_000 });

const registered = new Map();
jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation((name, getRoot) => registered.set(name, getRoot));

export function setBuildInfo(info: Partial<BuildInfo>) {
  Constants.expoConfig!.extra = { hasMapsKey: { ios: true, android: true }, ...info };
}

/** Runs the production entry, and renders what it registers, as the phone would. */
export async function openApp() {
  jest.requireActual('../../../mobile-app/index');
  const Root = registered.get('main')();
  await renderAsync(<Root />);
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillIn(label: string, text: string | undefined) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function choosePlace(end: 'Pickup' | 'Destination', name: string) {
  await tap(new RegExp(`^${end}:`));
  await fillIn('Search for a place', name);
  await screen.findByText('Suggestions');
  fireEvent.press(screen.getAllByRole('button', { name: new RegExp(`^${name}`) })[0]);
}

export function openTab(name: string) {
  return tap(name, Platform.OS === 'ios' ? 'button' : 'tab');
}

export async function goBack() {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await tap('Back');
}

export async function restartApp() {
  await screen.unmountAsync();
  await openApp();
}
