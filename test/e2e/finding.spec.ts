import { LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';
import { AIRPORT, AIRPORT_RIDE, tomorrowAt } from './support/trips';

const { asha, meera, kabir, imran } = LOGINS;

test('acceptance 4: a ride to a place 1 km away matches at 20 minutes and not at 45', async ({
  open,
  api,
}) => {
  await api.postRide(asha, { destination: { ...AIRPORT, lat: AIRPORT.lat + 0.009 } });
  const phone = await open(kabir);
  await phone.searchCampusToAirport('9:20 AM');
  await phone.sees('1 ride matches', '20 min earlier', 'Ends 1 km away');

  await phone.tap(/^Change search/);
  await phone.pickTomorrowAt('9:45 AM');
  await phone.choose('2 seats');
  await phone.tap('Find rides');
  await phone.sees('No rides within 30 minutes');

  await phone.tap('Create ride');
  await phone.sees('9:45 AM', AIRPORT.label, '2 of 4 are yours');
});

test('acceptance 5: a girls-only ride is hidden from a man, by search and by link', async ({
  open,
  api,
  site,
}) => {
  const rideId = await api.postRide(asha, { girlsOnly: true });
  const [hers, his] = await Promise.all([open(meera), open(kabir)]);
  await Promise.all([hers, his].map((phone) => phone.searchCampusToAirport('9:00 AM')));
  await hers.sees('1 ride matches', 'Girls only · driver may be any gender');
  await his.sees('No rides within 30 minutes');

  await his.page.goto(`${site.url}/r/${rideId}`);
  await his.sees('Not available');
});

test('after a join, Find and My Rides show the new count with no refresh', async ({
  open,
  api,
}) => {
  await api.postRide(asha);
  const phone = await open(kabir);
  await phone.openTab('My Rides');
  await phone.openTab('Joined');
  await phone.sees('No rides joined');
  await phone.openTab('Find');
  await phone.searchCampusToAirport('9:00 AM');
  await phone.tap(AIRPORT_RIDE);
  await phone.tap('Join ride');
  await phone.choose('2 seats');
  await phone.tap('Join with 2 seats');
  await phone.tap('Back');

  await phone.sees('Your ride');
  await expect(phone.control(AIRPORT_RIDE)).toHaveAccessibleName(/3 of 4 seats taken/);
  await phone.openTab('My Rides');
  await expect(phone.control(AIRPORT_RIDE)).toHaveAccessibleName(
    /3 of 4 seats taken.*Looking for a driver/,
  );
});

test('Find follows a driver’s accepting, keeps its search, and says when its time has passed', async ({
  open,
  clock,
  api,
}) => {
  const rideId = await api.postRide(asha);
  const phone = await open(kabir);
  await phone.searchCampusToAirport('8:40 AM');
  await phone.sees('1 ride matches');
  await api.act(imran, rideId, 'driver/accept');
  await phone.sees('1 ride matches', 'Has a driver');

  clock.set(tomorrowAt('08:50'));
  await phone.page.reload();
  await phone.sees('1 ride matches', 'Has a driver');
  clock.set(tomorrowAt('09:01'));
  await phone.page.reload();
  await phone.sees('That time has passed');
});

async function postAt(phone, time) {
  await phone.tap('Create ride');
  await phone.pickCampusToAirport();
  await phone.pickTomorrowAt(time);
  await phone.tap('Create ride');
}

async function expectOneCab(api) {
  const rides = async () => [
    ...(await api.ridesCreatedBy(asha)),
    ...(await api.ridesCreatedBy(kabir)),
  ];
  await expect.poll(rides).toMatchObject([{ seatsTaken: 2 }]);
}

test('one posts 4:30, and one who searches 5:10 finds it a tap further', async ({ open, api }) => {
  await api.postRide(asha, {
    departAt: tomorrowAt('04:30'),
    fare: { amount: 2000, currency: 'INR' },
    note: 'Flight at 9',
  });
  const phone = await open(kabir);
  await phone.searchCampusToAirport('5:10 AM');
  await phone.sees(/^We looked for 1 seat from within 5 km/);
  await phone.tap(/^1 more ride goes this way/);
  await phone.sees('40 min earlier', '₹1,000 each with you', 'Asha · “Flight at 9”');
  await phone.tap(AIRPORT_RIDE);
  await phone.confirm('Join ride', 'Join with 1 seat');
  await expectOneCab(api);
});

test('one sets an alert for 5:10, and is told when the other posts 4:30', async ({ open, api }) => {
  const [first, second] = await Promise.all([open(kabir), open(asha)]);
  await first.searchCampusToAirport('5:10 AM');
  await first.toggle('Tell me about new rides');
  await first.openTab('Profile');
  await first.tap('Ride alerts');
  await first.sees('Tomorrow, 5:10 AM · 1 seat');

  await postAt(second, '4:30 AM');
  await first.tap(/^A ride goes your way/);
  await first.confirm('Join ride', 'Join with 1 seat');
  await expectOneCab(api);
  await first.tap('Back');
  await first.sees('No alerts');
});

test('both post, and the first moves to the second’s ride', async ({ open, api }) => {
  const [first, second] = await Promise.all([open(kabir), open(asha)]);
  await postAt(first, '5:10 AM');
  await first.sees('1/4 seats');
  await postAt(second, '4:30 AM');
  await second.sees('40 min later');
  await second.tap('Create my own ride');

  await first.tap(/^1 other ride goes your way/);
  await first.tap(AIRPORT_RIDE);
  await first.tap('Join ride');
  await expect(first.control('Cancel my own ride as I join', 'switch')).toBeChecked();
  await first.tap('Join with 1 seat');
  await first.sees(/Your own ride is cancelled/);
  await expectOneCab(api);
});

test('a new search starts at the top, and its seats are those of the join sheet', async ({
  open,
  api,
}) => {
  for (let count = 0; count < 8; count++) await api.postRide(asha);
  const phone = await open(kabir);
  await phone.searchCampusToAirport('9:00 AM');
  await phone.text('8 rides match').hover();
  await phone.page.mouse.wheel(0, 30);
  await phone.tap(/^Change search/);
  await phone.choose('2 seats');
  await phone.tap('Find rides');
  await expect(phone.control(/^Change search/)).toBeInViewport({ ratio: 1 });
  await phone.page.getByRole('button', { name: AIRPORT_RIDE }).first().click();
  await phone.tap('Join ride');
  await expect(phone.control('2 seats', 'radio')).toBeChecked();
});
