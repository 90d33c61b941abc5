import { LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';
import { failRequests, loseReplies } from './support/network';
import { tomorrowAt } from './support/trips';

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
}) => {
  const time = new Date('2030-12-31T23:55:00+05:30');
  const phone = await openForm(open, asha, { prepare: (page) => page.clock.install({ time }) });
  await phone.sees('Wed, 1 Jan', /^12:(25|30) AM$/);
  await phone.field('Note (optional)').fill('Kept');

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
  await phone.sees(/^Could not reach Seatfolk/);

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
  await phone.sees('You have another ride within an hour');
  await phone.confirm('Create ride', 'Create my own ride');
  await phone.sees('1/4 seats');
  expect(await api.ridesCreatedBy(asha)).toHaveLength(2);
});
