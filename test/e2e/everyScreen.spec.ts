import { LOGINS } from '../../dev/logins';
import { expect, latestCode, test } from './support/fixtures';
import { inspect } from './support/inspect';
import { failRequests, holdRequests } from './support/network';
import { AIRPORT, CAMPUS, inMinutes, tomorrowAt } from './support/trips';

const { asha, meera, kabir, imran } = LOGINS;

const long = (words: string, length: number) => words.repeat(20).slice(0, length).trim();
const LONG_RIDE = {
  pickup: { ...CAMPUS, label: long('The second gate behind the old library ', 200) },
  destination: { ...AIRPORT, label: long('Kempegowda', 200) },
  note: long('दो सूटकेस 🧳 and a guitar. ', 190),
  carSize: 7 as const,
};
const LONG_RIDE_CARD = /^The second gate/;

test('the way in', async ({ open, site }) => {
  const phone = await open(null);
  await phone.sees('Seatfolk');
  await inspect(phone, 'Welcome');
  await phone.tap('Continue with email');
  await phone.tap('Send code');
  await inspect(phone, 'Email');
  await phone.field('Email').fill(`${long('someone', 60)}@example.com`);
  await phone.tap('Send code');
  await phone.sees('Check your email');
  await inspect(phone, 'Code');
  await phone.field('Code').fill(latestCode(site));
  await phone.sees('Set up your profile');
  await inspect(phone, 'Profile Setup');
  await phone.tap('IN +91');
  await inspect(phone, 'Country code');
  await phone.tap('Close');
  await phone.choose('Driver');
  await phone.tap('Save and continue');
  await inspect(phone, 'Profile Setup with errors');
  await phone.field('Name').fill(long('Venkatanarasimha Rajuvaripeta ', 80));
  await phone.field('Phone number').fill('+12025550199');
  await phone.choose('Other');
  await phone.choose('Passenger');
  await phone.tap('Save and continue');
  await phone.sees('Not now');
  await inspect(phone, 'Passkey offer');
  await phone.tap('Not now');

  await phone.openTab('Profile');
  await inspect(phone, 'Profile');
  for (const screen of [
    'Edit profile',
    'Ride alerts',
    'Blocked people',
    'Passkeys',
    'Place data credits',
    'Delete my account and data',
  ]) {
    await phone.tap(screen);
    await inspect(phone, screen);
    await phone.tap('Back');
  }
});

test('loading, failed, empty and offline', async ({ open }) => {
  const history = '**/me/rides?segment=history';
  const phone = await open(asha, { prepare: (page) => failRequests(page, history) });
  await phone.sees('Create or search a ride');
  await inspect(phone, 'Find before a search');
  await phone.openTab('My Rides');
  await phone.sees('No rides created');
  await inspect(phone, 'My Rides empty');

  const held = await holdRequests(phone.page, history);
  await phone.openTab('History');
  await expect(phone.control('Loading', 'progressbar')).toBeVisible();
  await inspect(phone, 'History loading');
  held.release();
  await phone.sees('That did not load');
  await inspect(phone, 'History failed');

  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.tap('Retry');
  await phone.sees('No past rides yet');
  await inspect(phone, 'History empty');

  await phone.page.context().setOffline(true);
  await phone.openTab('My Rides');
  await phone.openTab('Left');
  await phone.sees('No connection');
  await inspect(phone, 'My Rides offline');
});

test('searching and creating', async ({ open, api }) => {
  await api.postRide(meera, { ...LONG_RIDE, girlsOnly: true });
  await api.postRide(kabir);
  const phone = await open(asha);
  await phone.searchCampusToAirport('9:10 AM');
  await phone.sees('2 rides match');
  await inspect(phone, 'Find');
  await phone.tap(/^Change search/);
  await inspect(phone, 'Search');
  await phone.tap(/^Pickup:/);
  await inspect(phone, 'Recent places');
  await phone.field('Search for a place').fill('bangalore');
  await phone.sees('Suggestions');
  await inspect(phone, 'Suggestions');
  await phone.tap('Choose on map');
  await phone.control('Map', 'img').click();
  await inspect(phone, 'Choose on map');
  for (let screens = 3; screens > 0; screens--) await phone.tap('Back');

  await phone.tap('Create ride');
  await inspect(phone, 'Create Ride');
  for (const part of ['Date', 'Time']) {
    await phone.tap(new RegExp(`^${part}:`));
    await inspect(phone, part);
    const columns = await phone.page
      .getByRole('dialog')
      .getByRole('radio')
      .evaluateAll((tiles) => new Set(tiles.map(({ offsetLeft }) => offsetLeft)).size);
    expect(columns).toBe(part === 'Date' ? 7 : 6);
    await phone.tap('Close');
  }
  await phone.tap('Create ride');
  await phone.sees('Join instead');
  await inspect(phone, 'Join instead');
  await phone.tap('Close');
  await phone.choose(/^7-seater/);
  await phone.choose('6 seats');
  await phone.choose(/^5-seater/);
  await phone.control('6 seats', 'radio').scrollIntoViewIfNeeded();
  await inspect(phone, 'Party too big');
});

test('a ride full of long text', async ({ open, api }) => {
  const name = long('Venkatanarasimha Rajuvaripeta ', 80);
  await api.call(kabir, 'PUT', '/me', { ...kabir.profile, name });
  await api.call(imran, 'PUT', '/me', {
    ...imran.profile,
    vehicle: { make: long('Toyota Innova Hycross ', 80), plate: long('W', 20), seats: 7 },
  });
  const rideId = await api.postRide(asha, LONG_RIDE);
  await api.join(kabir, rideId, 3);

  const driver = await open(imran);
  await driver.sees('Need a driver');
  await inspect(driver, 'Driver Board');
  await driver.tap(LONG_RIDE_CARD);
  await inspect(driver, 'Ride Detail for a driver');
  await driver.tap('Join ride');
  await inspect(driver, 'Join sheet');
  await driver.tap('Close');
  await driver.confirm('Accept as driver', 'Accept ride');
  await inspect(driver, 'Ride Detail accepted');

  const creator = await open(asha);
  await creator.openTab('My Rides');
  await creator.sees('Driver assigned');
  await inspect(creator, 'My Rides');
  await creator.tap(LONG_RIDE_CARD);
  await creator.control(`Call ${name}`).scrollIntoViewIfNeeded();
  await inspect(creator, 'Ride Detail people');
  await creator.tap(`${name}, Party of 3`);
  await inspect(creator, 'Person with a long name');
  await creator.tap('Remove from this ride');
  await inspect(creator, 'Confirmation');
  await creator.tap('Keep');
  await creator.tap('Edit ride');
  await inspect(creator, 'Edit Ride');
  await creator.tap('Back');
  await creator.page.context().setOffline(true);
  await creator.sees('Offline');
  await inspect(creator, 'Ride Detail offline');

  await api.act(asha, rideId, 'cancel');
  const member = await open(kabir, { rideId: crypto.randomUUID() });
  await member.sees('Not available');
  await inspect(member, 'Not available');
  await member.tap('Find another ride');
  await member.sees('Ride cancelled');
  await inspect(member, 'Find after a cancellation');
  await member.openTab('History');
  await member.sees('Cancelled');
  await inspect(member, 'History');
});

test('near rides, moving and alerts', async ({ open, api }) => {
  const fare = { amount: 2000, currency: 'INR' };
  await api.postRide(kabir, {
    departAt: tomorrowAt('04:30'),
    fare,
    note: 'Flight at 9. Two suitcases.',
  });
  const destination = { ...AIRPORT, label: 'Sadahalli Gate', lon: AIRPORT.lon - 0.04 };
  const later = await api.postRide(meera, {
    departAt: tomorrowAt('06:45'),
    destination,
    girlsOnly: true,
    fare,
  });
  await api.act(imran, later, 'driver/accept');
  const phone = await open(asha);
  await phone.searchCampusToAirport('5:10 AM');
  await phone.toggle('Tell me about new rides');
  await inspect(phone, 'Find with near rides');
  await phone.openTab('Profile');
  await phone.tap('Ride alerts');
  await phone.sees('Tomorrow, 5:10 AM · 1 seat');
  await inspect(phone, 'An alert');
  await phone.tap('Back');
  await phone.openTab('Find');
  await phone.tap('Create ride');
  await phone.field('Note (optional)').scrollIntoViewIfNeeded();
  await inspect(phone, 'Create Ride, further down');
  await phone.confirm('Create ride', 'Create my own ride');
  await phone.sees('2 other rides go your way');
  await inspect(phone, 'Just posted');
  await phone.tap(/^2 other rides/);
  await inspect(phone, 'More rides this way');
  await phone.tap(/Sadahalli/);
  await phone.tap('Join ride');
  await phone.sees(/^On Seatfolk since/);
  await inspect(phone, 'Moving to a girls-only ride');
});

test('the day of the ride, its people and Updates', async ({ open, api }) => {
  const cancelled = await api.postRide(kabir);
  await api.join(asha, cancelled);
  const rideId = await api.postRide(asha, {
    departAt: inMinutes(25),
    girlsOnly: true,
    timeZone: 'Asia/Kolkata',
    fare: { amount: 450, currency: 'INR' },
  });
  await api.join({ ...meera, profile: { ...meera.profile, name: 'عائشہ خان' } }, rideId, 2);
  await api.act(imran, rideId, 'driver/accept');
  const phone = await open(asha);
  await phone.sees(/^Your next ride/);
  await inspect(phone, 'Find with the next ride');
  await api.act(kabir, cancelled, 'cancel');
  await phone.sees('Find another ride');
  await inspect(phone, 'A notice’s toast');
  await phone.tap(/^Updates/);
  await inspect(phone, 'Updates');
  await phone.tap(/Driver assigned/);
  await inspect(phone, 'On the day');
  await phone.tap(/Party of 2/);
  await phone.sees(/^On Seatfolk since/);
  await inspect(phone, 'A person');
  await phone.tap('Report');
  await phone.tap('Send report');
  await inspect(phone, 'Report');
});

test('the public pages', async ({ page, site }) => {
  for (const path of ['privacy', 'terms', 'help', 'delete-account', `r/${crypto.randomUUID()}`]) {
    await page.goto(`${site.stack.url}/${path}`);
    await inspect({ page }, `Page ${path.slice(0, 7).replace('/', ' ')}`);
  }
});
