import { metersBetween } from '@seatfolk/core';
import { LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';
import { AIRPORT } from './support/trips';

const { asha } = LOGINS;
const AT_THE_AIRPORT = {
  permissions: ['geolocation'],
  geolocation: { latitude: 13.2, longitude: 77.708 },
};

test('a location and a map pin are named after the nearest place, and can be renamed', async ({
  open,
  api,
}) => {
  const phone = await open(asha, AT_THE_AIRPORT);
  await phone.tap('Create ride');
  await phone.tap(/^Pickup:/);
  await phone.sees('Choose on map');
  await phone.tap('Use my location');
  await expect(phone.field('Name of this spot')).toHaveValue(/^Near /);
  await phone.field('Name of this spot').fill('Arrivals, pillar 9');
  await phone.tap('Use as pickup');

  await phone.tap(/^Destination:/);
  await phone.tap('Choose on map');
  await phone.tap('Zoom out');
  const map = phone.control('Map', 'img');
  await map.dragTo(map, { sourcePosition: { x: 100, y: 500 }, targetPosition: { x: 250, y: 150 } });
  await expect(phone.control('Use as destination')).toBeDisabled();
  await map.click();
  await phone.tap('Use as destination');
  await phone.tap('Create ride');
  await phone.sees('1/4 seats');

  const [{ pickup, destination }] = await api.ridesCreatedBy(asha);
  expect(pickup).toMatchObject({ label: 'Arrivals, pillar 9', lat: 13.2, lon: 77.708 });
  expect(destination.label).toMatch(/^(Near|[\d.]+ km from) \w/);
  expect(destination.lat).toBeLessThan(AIRPORT.lat);
  expect(metersBetween(pickup, destination)).toBeGreaterThan(5000);
});

test('a search takes the position in one tap, and a ride made from it has it confirmed', async ({
  open,
}) => {
  const phone = await open(asha, AT_THE_AIRPORT);
  await phone.tap('Search rides');
  await phone.tap('Use my location');
  await expect(phone.control('Pickup: My location')).toBeVisible();
  await phone.pickPlace('Destination', 'iisc', /^Indian Institute of Science/);
  await phone.tap('Find rides');
  await phone.tap('Create ride');
  await phone.sees('3 seats to share');
  await phone.tap('Create ride');
  await phone.tap('Use as pickup');
  await phone.tap('Create ride');
  await phone.sees('1/4 seats', /^Near /);
});

test('with location denied the pickup is typed, and the map shows the locale’s country', async ({
  open,
}) => {
  const phone = await open(asha, { permissions: [] });
  await phone.tap('Create ride');
  await phone.tap('Use my location');
  await phone.sees('Location permission is off. Type your pickup instead.', 'Mumbai');
  await phone.pickPlace('Pickup', 'IISC', /^Indian Institute of Science/);
  await phone.seesNo(/^Location permission is off/);
  await phone.tap('Use my location');
  await phone.sees(/^Location permission is off/);
});

test('when place search fails, recent places can still be picked', async ({ open, site }) => {
  const phone = await open(asha);
  await phone.tap('Search rides');
  await phone.pickCampusToAirport();

  await phone.page.goto(`${site.url}/?failingPlaces`);
  await phone.tap('Create ride');
  await phone.tap(/^Destination:/);
  await phone.field('Search for a place').fill('station');
  await phone.sees('Place search unavailable');
  await phone.tap(`${AIRPORT.label}, Bengaluru`);
  await expect(phone.control(`Destination: ${AIRPORT.label}`)).toBeVisible();
});

test('a typed name goes to the map, and stays when the pin is reopened and nudged', async ({
  open,
}) => {
  const phone = await open(asha);
  const map = phone.control('Map', 'img');
  await phone.tap('Create ride');
  for (const [typed, x] of [
    ['Hall 5 gate', 150],
    ['', 180],
  ]) {
    await phone.tap(/^Pickup:/);
    await phone.field('Search for a place').fill(typed);
    await phone.tap('Choose on map');
    await map.click({ position: { x, y: 200 } });
    await phone.tap('Use as pickup');
    await expect(phone.control('Pickup: Hall 5 gate')).toBeVisible();
  }
});

test('the map opens on the place that was typed, and not on the other end', async ({ open }) => {
  const phone = await open(asha);
  await phone.tap('Create ride');
  await phone.pickPlace('Pickup', 'iisc', /^Indian Institute of Science/);
  await phone.tap(/^Destination:/);
  await phone.field('Search for a place').fill('mysuru');
  await phone.sees('Suggestions');
  await phone.tap('Choose on map');
  await phone.control('Map', 'img').click();
  await phone.tap('Use as destination');
  await phone.sees(/^1[23]\d km direct$/);
});
