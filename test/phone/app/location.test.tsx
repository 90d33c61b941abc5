import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { location } from '../../../mobile-app/device/location';

jest.useFakeTimers();

const POSITION = { lat: 12.9, lon: 77.6, accuracyMeters: 20 };
const system = jest.mocked(Location);
const answer = (granted: boolean) => ({ granted }) as Location.LocationPermissionResponse;

beforeEach(() => {
  jest.clearAllMocks();
  system.getForegroundPermissionsAsync.mockResolvedValue(answer(true));
  system.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 12.9, longitude: 77.6, accuracy: 20 },
  } as Location.LocationObject);
});

test('a permission that was given is not asked for again', async () => {
  expect(await location.current({ mayAsk: true })).toEqual(POSITION);
  expect(system.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [true, POSITION],
  [false, null],
])('when the person’s answer is %s, the position is %j', async (granted, position) => {
  system.getForegroundPermissionsAsync.mockResolvedValue(answer(false));
  system.requestForegroundPermissionsAsync.mockResolvedValue(answer(granted));
  expect(await location.current({ mayAsk: true })).toEqual(position);
});

test('a fix that never comes is given up', async () => {
  system.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await Promise.all([
    expect(location.current({ mayAsk: true })).rejects.toThrow('No location fix'),
    jest.runAllTimersAsync(),
  ]);
});

test.each([true, false])(
  'Android may offer to turn location on only after a tap: %s',
  async (mayAsk) => {
    await location.current({ mayAsk });
    expect(system.getCurrentPositionAsync.mock.lastCall).toMatchObject([
      { mayShowUserSettingsDialog: mayAsk },
    ]);
  },
);
