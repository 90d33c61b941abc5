import { DAY } from '@seatfolk/core';
import { LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';
import { failRequests, loseReplies } from './support/network';
import { AIRPORT, CAMPUS, tomorrowAt } from './support/trips';

const { asha, meera, kabir } = LOGINS;

async function openForm(open, login = asha, options = {}) {
  const phone = await open(login, options);
  await phone.tap('Create ride');
  return phone;
}

test('acceptance 2: a 5-seater with a driver and a party of 2 is open at 2/4', async ({
  open,
  api,
}) => {
  const phone = await openForm(open);
  await phone.pickCampusToAirport();
  await phone.pickTomorrowAt('4:30 AM');
  await phone.choose('2 seats');
  await phone.sees('2 seats to share', '2 of 4 are yours', '25 km direct');
  await phone.control('Create ride').dblclick();

  await phone.sees('2/4 seats', 'Open', '4:30 AM', 'Looking for a driver');
  expect(await api.ridesCreatedBy(asha)).toMatchObject([
    { carSize: 5, needsDriver: true, departAt: tomorrowAt('04:30') },
  ]);
});

test('acceptance 6: only a woman sees the girls-only switch', async ({ open }) => {
  const his = await openForm(open, kabir);
  await his.sees('Needs a driver');
  await his.seesNo(/girls/i);

  const hers = await openForm(open);
  await hers.choose('2 seats');
  await hers.toggle('Girls only');
  await hers.sees(/self-declared/, 'Everyone in your party must be a woman.');
});

test('a party that no longer fits is pointed out and never shrunk', async ({ open, api }) => {
  const phone = await openForm(open);
  await phone.pickCampusToAirport();
  await phone.toggle('Needs a driver');
  await phone.sees(/includes whoever drives/);
  await phone.choose('5 seats');
  await phone.sees('No seats to share');

  await phone.toggle('Needs a driver');
  await phone.tap('Create ride');
  await phone.sees('A 5-seater with a driver has room for 4, not 5.', '1 seat short');
  expect(await api.ridesCreatedBy(asha)).toEqual([]);

  await phone.tap('Use the 7-seater');
  await phone.tap('Create ride');
  await phone.sees('5/6 seats');
});

test('errors sit by their fields, and typed text that was not picked is no place', async ({
  open,
}) => {
  const phone = await openForm(open);
  await phone.tap(/^Destination:/);
  await phone.field('Search for a place').fill('airport');
  await phone.field('Search for a place').press('Enter');
  await phone.sees(/^Pick a place from the list/);
  await phone.tap('Back');
  await phone.field('Note (optional)').fill('🧳'.repeat(201));
  await phone.tap('Create ride');
  await phone.sees(
    'Choose a pickup from the suggestions.',
    '201/200',
    'The note can be up to 200 characters.',
  );
  await expect(phone.text('Choose a destination from the suggestions.')).toBeInViewport();

  await phone.pickPlace('Pickup', 'iisc', /^Indian Institute of Science/);
  await phone.pickPlace('Destination', 'iisc', /^Indian Institute of Science/);
  await phone.sees(/at least 200 m apart/);

  await phone.confirm('Back', 'Keep editing');
  await phone.sees('201/200');
  await phone.confirm('Back', 'Discard');
  await phone.sees('Create or search a ride');
});

test('the default time crosses New Year, and says so when it has come too close', async ({
  open,
  clock,
}) => {
  const time = '2030-12-31T23:55:00+05:30';
  clock.set(time);
  const phone = await openForm(open, asha, { prepare: (page) => page.clock.install({ time }) });
  await phone.sees('Tomorrow', /^12:(25|30) AM$/);
  await phone.field('Note (optional)').fill('Kept');

  clock.set('2031-01-01T00:21:00+05:30');
  await phone.page.clock.fastForward('26:00');
  await phone.sees('Choose a time at least 10 minutes from now.');
  await expect(phone.field('Note (optional)')).toHaveValue('Kept');
});

test('nothing typed is lost to a network failure, and a failed look-up does not stop saving', async ({
  open,
}) => {
  const phone = await openForm(open);
  await phone.pickCampusToAirport();
  await phone.field('Note (optional)').fill('<b>Gate 2</b>');
  await failRequests(phone.page, '**/rides/search?*');
  await phone.page.route('**/rides', (route) => route.abort(), { times: 1 });
  await phone.tap('Create ride');
  await phone.sees(/^Could not reach Seatfolk/);

  await phone.tap('Create ride');
  await phone.sees('1/4 seats', '“<b>Gate 2</b>”');
});

test('a create whose reply is lost opens the one saved ride', async ({ open, api }) => {
  const phone = await openForm(open);
  await phone.pickCampusToAirport();
  await loseReplies(phone.page, '**/rides');
  await phone.tap('Create ride');
  await phone.sees('1/4 seats', 'Ride created');
  expect(await api.ridesCreatedBy(asha)).toHaveLength(1);
});

test('a create that is changed and sent again opens the saved ride and says so', async ({
  open,
  api,
}) => {
  const phone = await openForm(open);
  await phone.pickCampusToAirport();
  await loseReplies(phone.page, '**/rides');
  await loseReplies(phone.page, '**/rides/*');
  await phone.tap('Create ride');
  await phone.sees(/^We could not confirm/);

  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.choose('3 seats');
  await phone.tap('Create ride');
  await phone.sees('1/4 seats', /already saved/);
  expect(await api.ridesCreatedBy(asha)).toHaveLength(1);
});

test('Join instead offers the rides that fit, and carries the party size over', async ({
  open,
  api,
}) => {
  await api.postRide(meera, { partySize: 2, departAt: tomorrowAt('08:45') });
  await api.postRide(kabir, { partySize: 3 });
  const phone = await openForm(open);
  await phone.pickCampusToAirport();
  await phone.pickTomorrowAt('9:00 AM');
  await phone.choose('2 seats');
  await phone.toggle('Girls only');
  await phone.tap('Create ride');
  await phone.sees('A ride is already going your way', '15 min earlier', 'Not girls only');

  await phone.tap('Join instead');
  await phone.sees('Join this ride');
  await phone.tap('Close');
  await phone.tap('Join ride');
  await phone.tap('Join with 2 seats');
  await phone.sees('4/4 seats', 'Full');
  await phone.tap('Back');
  await phone.sees('Create or search a ride');
  expect(await api.ridesCreatedBy(asha)).toEqual([]);
});

test('one can create a ride despite a match and another ride of one’s own', async ({
  open,
  api,
}) => {
  await api.postRide(meera, { partySize: 2 });
  await api.postRide(asha, { departAt: tomorrowAt('10:00') });
  const phone = await openForm(open);
  await phone.pickCampusToAirport();
  await phone.pickTomorrowAt('9:00 AM');
  await phone.sees('You have another ride within 1 hour');
  await phone.confirm('Create ride', 'Create my own ride');
  await phone.sees('1/4 seats');
  expect(await api.ridesCreatedBy(asha)).toHaveLength(2);
});

test('Join instead reaches every match and the near rides, and says who drives', async ({
  open,
  api,
}) => {
  for (let far = 0; far < 5; far++)
    await api.postRide(kabir, { pickup: { ...CAMPUS, lat: CAMPUS.lat + 0.035 } });
  await api.postRide(meera, {
    departAt: tomorrowAt('09:20'),
    needsDriver: false,
    note: 'My own car',
  });
  await api.postRide(meera, { departAt: tomorrowAt('10:35') });
  const phone = await openForm(open);
  await phone.pickCampusToAirport();
  await phone.pickTomorrowAt('9:00 AM');
  await phone.tap('Create ride');
  await phone.tap(/^1 more ride goes this way/);
  await phone.sees('1 h 35 min later');
  await phone.choose(/20 min later.*No driver needed/);
  await phone.tap('Join instead');
  await phone.tap('Join with 1 seat');
  await phone.sees('2/5 seats', '“My own car”');
});

test('a fare is read as it is typed, and a refused one is scrolled to', async ({ open, api }) => {
  const phone = await openForm(open);
  await phone.field('Fare (optional)').fill('2k');
  await phone.pickCampusToAirport();
  await phone.tap('Create ride');
  await expect(phone.text(/^Enter the fare as a whole number/)).toBeInViewport();
  await phone.field('Fare (optional)').fill('₹ 1,20,000');
  await phone.tap('Swap pickup and destination');
  await phone.tap('Create ride');
  await phone.sees('About ₹1,20,000 for the cab', '₹30,000 each when full');
  expect(await api.ridesCreatedBy(asha)).toMatchObject([
    { pickup: { label: AIRPORT.label }, fare: { amount: 120_000, currency: 'INR' } },
  ]);
});

test('a week of ten commutes takes no more than 45 taps', async ({ open, api }) => {
  const phone = await open(asha);
  await phone.sees('Where to?');
  await phone.page.evaluate('taps = 0; addEventListener("pointerup", () => taps++, true)');
  async function post(how?: string, time?: string) {
    if (how) await phone.tap(how);
    if (time) await phone.pickTime(time);
    await phone.tap('Create ride');
    await expect(phone.control('Invite people')).toBeVisible();
  }

  await phone.tap('Create ride');
  await phone.pickCampusToAirport();
  await phone.pickTomorrowAt('8:30 AM');
  await post();
  for (let day = 0; day < 4; day++) await post('Post again');
  for (let day = 0; day < 4; day++) await phone.tap('Back');
  await post('Post the return', '6:15 PM');
  for (let day = 0; day < 4; day++) await post('Post again');

  expect(await phone.page.evaluate('taps')).toBeLessThanOrEqual(45);
  expect(
    (await api.ridesCreatedBy(asha)).map(({ pickup, departAt }) => [
      pickup.label,
      Date.parse(departAt),
    ]),
  ).toEqual(
    [0, 1, 2, 3, 4].flatMap((day) => [
      [CAMPUS.label, Date.parse(tomorrowAt('08:30')) + day * DAY],
      [AIRPORT.label, Date.parse(tomorrowAt('18:15')) + day * DAY],
    ]),
  );
});
