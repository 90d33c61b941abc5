import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { PhoneMap } from '../../../mobile-app/device/map/PhoneMap';
import { regionAround } from '../../../mobile-app/utils/mapRegion';
import { setBuildInfo } from '../support/app';

jest.mock('expo', () => ({ ...jest.requireActual<object>('expo'), isRunningInExpoGo: jest.fn() }));

const route = { pickup: { lat: 12.9, lon: 77.6 }, destination: { lat: 13.2, lon: 77.7 } };
const trip = { route, region: regionAround([route.pickup, route.destination], null) };

function shownMap() {
  render(<PhoneMap {...trip} />);
  const map = screen.UNSAFE_queryByType(MapView);
  return map && (map.props.provider ?? 'apple');
}

beforeEach(() => {
  setBuildInfo({});
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
});

test('a release draws both ends and a straight line on Google’s map', () => {
  const ends = [
    { latitude: 12.9, longitude: 77.6 },
    { latitude: 13.2, longitude: 77.7 },
  ];
  expect(shownMap()).toBe('google');
  expect(screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.coordinate)).toEqual(ends);
  expect(screen.UNSAFE_getByType(Polyline).props.coordinates).toEqual(ends);
});

test('a build without a key never mounts Google’s map', () => {
  setBuildInfo({ hasMapsKey: { ios: false, android: false } });
  expect(shownMap()).toBe(Platform.OS === 'ios' ? 'apple' : null);
});

test('Expo Go draws the map that it comes with, whichever keys are set', () => {
  jest.mocked(isRunningInExpoGo).mockReturnValue(true);
  setBuildInfo({ hasMapsKey: { ios: true, android: false } });
  expect(shownMap()).toBe(Platform.OS === 'ios' ? 'apple' : 'google');
});

test.each(['press', 'poiClick'])('a %s gives its point', (event) => {
  const onPress = jest.fn();
  render(<PhoneMap {...trip} onPress={onPress} />);
  fireEvent(screen.UNSAFE_getByType(MapView), event, {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });
  expect(onPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
});

test('a route across the globe is framed short of the poles', () => {
  const region = regionAround(
    [
      { lat: 70, lon: 19 },
      { lat: -34, lon: 151 },
    ],
    null,
  );
  render(<PhoneMap route={route} region={region} />);
  const { latitude, latitudeDelta } = screen.UNSAFE_getByType(MapView).props.region;
  expect(latitude + latitudeDelta / 2).toBeLessThanOrEqual(90);
});
