import { HOUR } from '@seatfolk/core';
import { LOGINS } from '../../dev/logins';
import { expect, test, WIDE_WINDOW } from './support/fixtures';
import { delayReplies } from './support/network';
import { inMinutes, tomorrowAt } from './support/trips';

const { asha, meera, kabir } = LOGINS;

test('posted from an unlisted gate on a slow Dubai phone, joined by two, and opened in maps', async ({
  open,
  api,
  site,
  clock,
}) => {
  clock.set('2030-06-10T12:00:00+05:30');
  const departAt = new Date('2030-06-11T05:30:00+05:30').toISOString();
  await api.postRide(meera, {
    departAt,
    pickup: { label: 'Kalyan Nagar', lat: 13.03, lon: 77.64, sourceId: 'near' },
  });
  const poster = await open(asha, {
    timezoneId: 'Asia/Dubai',
    permissions: ['geolocation'],
    geolocation: { latitude: 13.035, longitude: 77.664 },
    prepare: (page) => delayReplies(page, `${site.stack.url}/**`, 3000),
  });
  await poster.tap('Create ride');
  await poster.page.evaluate(
    'wentOffline = false; setInterval(() => (wentOffline ||= root.textContent.includes("Offline")), 50)',
  );
  await poster.tap('Use my location');
  await poster.tap('Use as pickup');
  await poster.sees('Give the place a name.');
  await poster.field('Name of this spot').fill('Hall 5 gate');
  await poster.tap('Use as pickup');
  await poster.pickPlace('Destination', 'blr airport', /^Bengaluru Airport/);
  await poster.sees('Choose a time at least 10 minutes from now.');
  await poster.pickTomorrowAt('5:30 AM');
  await poster.sees(/GMT\+5:30/);
  await poster.confirm('Create ride', 'Create my own ride');
  await poster.sees('1/4 seats', '5:30 AM', 'GMT+5:30 · Tomorrow');
  expect(await poster.page.evaluate('wentOffline')).toBe(false);

  const [ride] = await api.ridesCreatedBy(asha);
  expect(ride).toMatchObject({ departAt, timeZone: 'Asia/Kolkata' });
  const joiner = await open(kabir, { rideId: ride.id, ...WIDE_WINDOW });
  await joiner.doubleTap('Join ride');
  await joiner.choose('2 seats');
  await joiner.tap('Join with 2 seats');
  await joiner.tap('Open the pickup in maps: Hall 5 gate');
  await joiner.sees('3/4 seats', 'Tomorrow', /geo:13\.035000,77\.664000.*Hall%205%20gate/);
});

test('a time that was chosen first stays on the clocks of the pickup, and a passed one moves to tomorrow', async ({
  open,
  api,
  clock,
}) => {
  await api.postRide(asha, { departAt: tomorrowAt('09:00') });
  clock.set(new Date(Date.parse(tomorrowAt('15:00')) - 24 * HOUR).toISOString());
  const phone = await open(kabir, { timezoneId: 'Asia/Dubai' });
  await phone.page.waitForLoadState('networkidle');
  await phone.tap('Search rides');
  await phone.pickTime('9:00 AM tomorrow');
  await expect(phone.control('Date: Tomorrow')).toBeVisible();
  await phone.pickCampusToAirport();
  await phone.tap('Find rides');
  await phone.sees('1 ride matches', 'Tomorrow, 9:00 AM GMT+5:30 · 1 seat');
});

for (const hours of [1, -1]) {
  test(`a phone whose clock is ${hours} hour off joins and creates`, async ({ open, api }) => {
    const rideId = await api.postRide(asha, { departAt: inMinutes(25) });
    const phone = await open(kabir, {
      rideId,
      prepare: (page) => page.clock.install({ time: Date.now() + hours * HOUR }),
    });
    await phone.sees('In 25 min');
    await phone.confirm('Join ride', 'Join with 1 seat');
    await phone.tap('Back');
    await phone.tap('Create ride');
    await phone.pickCampusToAirport();
    await phone.tap('Create ride');
    await phone.sees('Ride created');
  });
}
