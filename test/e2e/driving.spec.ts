import { LOGINS } from '../../dev/logins';
import { expect, test, WIDE_WINDOW } from './support/fixtures';
import { holdRequests } from './support/network';
import { AIRPORT_RIDE, CAMPUS, inMinutes } from './support/trips';

const { asha, meera, kabir, ravi, imran } = LOGINS;

test('acceptance 7: a 7-seat driver accepts, members get a push, and the driver card appears', async ({
  open,
  clock,
  site,
  api,
}) => {
  const rideId = await api.postRide(asha, { carSize: 7 });
  await api.join(kabir, rideId);
  // Or the creator's push would wait, to go with whatever else follows that of the join.
  await site.stack.runJobs();
  clock.set(inMinutes(5));
  const [smallCar, driver, member] = await Promise.all([
    open(ravi),
    open(imran),
    open(kabir, { rideId, ...WIDE_WINDOW }),
  ]);
  await smallCar.sees('No rides need a driver');

  await driver.tap(AIRPORT_RIDE);
  await driver.tap('Accept as driver');
  await driver.sees(/^A driver holds one ride at a time/);
  await driver.tap('Accept ride');
  await driver.sees('Pickup opens: Tomorrow, 8:00 AM');

  await member.sees('Driver assigned', 'KA 00 AA 0007', 'Toyota Innova · 7 seats');
  const pushes = member.control('Latest pushes', 'region');
  for (const { email } of [asha, kabir])
    await expect(pushes).toContainText(`To ${email} · Driver assigned`);

  await driver.tap('Back');
  await driver.sees('You are driving');
  await driver.tap(AIRPORT_RIDE);
  await driver.confirm('Withdraw');
  await member.sees('Open', 'Looking for a driver');
});

test('acceptance 9: a completed ride is in everyone’s History, read-only', async ({
  open,
  api,
}) => {
  const rideId = await api.postRide(asha, { departAt: inMinutes(30) });
  await api.join(kabir, rideId);
  await api.act(imran, rideId, 'driver/accept');
  const [driver, ...members] = await Promise.all([
    open(imran, { rideId }),
    open(asha),
    open(kabir),
  ]);
  for (const member of members) await member.openTab('History');

  await driver.confirm('Mark picked up');
  await driver.sees('In progress');
  await driver.confirm('Complete', 'Complete ride');
  await driver.tap('Back');
  await driver.openTab('History');

  for (const phone of [driver, ...members]) {
    await phone.tap(AIRPORT_RIDE);
    await phone.sees('2/4 seats', 'Completed');
    await expect(phone.control(/Leave|Cancel|Edit|Remove|Complete|Change/)).toHaveCount(0);
  }
});

test('acceptance 10: Call and WhatsApp open the number, and a toast says when WhatsApp is missing', async ({
  open,
  api,
}) => {
  await api.call(asha, 'PUT', '/me', { ...asha.profile, phone: '+91 090000 00001' });
  await api.call(meera, 'PUT', '/me', { ...meera.profile, whatsapp: false });
  const rideId = await api.postRide(asha);
  await api.join(meera, rideId);
  await api.join(kabir, rideId);
  const phone = await open(kabir, { rideId, ...WIDE_WINDOW });

  await phone.tap('Call Meera Rao');
  await phone.sees(/tel:\+12025550102/);
  await expect(phone.control('WhatsApp Meera Rao')).toHaveCount(0);
  await phone.tap('WhatsApp Asha Nair');
  await phone.sees(/https:\/\/wa\.me\/919000000001$/);

  await phone.page.getByLabel('WhatsApp installed').uncheck();
  await phone.tap('WhatsApp Asha Nair');
  await phone.sees('WhatsApp is not installed');
});

test('the Driver Board keeps to nearby pickups once it has a location', async ({ open, api }) => {
  await api.postRide(asha);
  await api.postRide(kabir, {
    pickup: { label: 'Mysuru Palace', lat: 12.305, lon: 76.655, sourceId: 'palace' },
  });
  const phone = await open(imran, {
    permissions: [],
    geolocation: { latitude: CAMPUS.lat, longitude: CAMPUS.lon },
  });
  await phone.sees('Mysuru Palace');

  await phone.page.context().grantPermissions(['geolocation']);
  await phone.tap(/^Use my location/);
  await phone.sees('Need a driver within 50 km', CAMPUS.label);
  await phone.seesNo('Mysuru Palace');

  await phone.toggle('Only within 50 km');
  await phone.sees('Mysuru Palace', /^Pickup 1\d\d km away$/, '25 km trip');

  await phone.openTab('Ride');
  await phone.sees('Create or search a ride');
});

test('History loads further pages as it scrolls', async ({ open, api }) => {
  for (let trip = 1; trip <= 35; trip++) {
    const rideId = await api.postRide(asha, {
      pickup: { ...CAMPUS, label: `Gate ${trip}` },
      departAt: inMinutes(60 * trip),
    });
    await api.act(asha, rideId, 'cancel');
  }
  const phone = await open(asha);
  await phone.openTab('History');
  await phone.text('Gate 35').hover();
  await expect
    .poll(() => phone.page.mouse.wheel(0, 2000).then(() => phone.text('Gate 1').count()))
    .toBe(1);
});

test('a driver sees the fare, is warned of an overlap, and is told why he can hold only one', async ({
  open,
  api,
}) => {
  await api.join(imran, await api.postRide(kabir, { needsDriver: false }));
  await api.postRide(asha, { fare: { amount: 1400, currency: 'INR' } });
  await api.postRide(meera, { fare: { amount: 900, currency: 'INR' } });
  const phone = await open(imran);
  await phone.tap(/₹1,400/);
  await phone.tap('Accept as driver');
  await phone.sees('You have another ride within 1 hour');
  await phone.tap('Accept ride');
  await phone.tap('Back');
  await phone.tap(/₹900/);
  await phone.sees(/^You already hold a ride/);
  await expect(phone.control('Accept as driver')).toBeDisabled();
});

test('a driver who loses the race for a girls-only ride reads that it has gone', async ({
  open,
  api,
}) => {
  const rideId = await api.postRide(asha, { girlsOnly: true });
  const phone = await open(imran, { rideId });
  const held = await holdRequests(phone.page, '**/accept');
  await phone.tap('Accept as driver');
  await phone.tap('Accept ride');
  await api.act(ravi, rideId, 'driver/accept');
  held.release();
  await phone.sees('This ride is no longer available to accept.');
});
