import { jest } from '@jest/globals';
import { configure, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AppRegistry } from 'react-native';
import type { BuildInfo } from '../../../mobile-app/device/buildInfo';

configure({ asyncUtilTimeout: 90_000 });

const registration = jest.spyOn(AppRegistry, 'registerComponent');

export function setBuildInfo(info: Partial<BuildInfo>) {
  Constants.expoConfig!.extra = { hasMapsKey: { ios: true, android: true }, ...info };
}

/** Runs the production entry, and renders what it registers, as the phone would. */
export async function openApp() {
  jest.requireActual('../../../mobile-app/index');
  const Root = registration.mock.calls.findLast(([name]) => name === 'main')![1]();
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
  await tap(new RegExp(`^${name}, `));
}
