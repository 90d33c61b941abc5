import { LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';
import { AIRPORT, AIRPORT_RIDE } from './support/trips';

const { asha, meera, kabir, imran } = LOGINS;

test('acceptance 4: a ride to a place 1 km away matches at 20 minutes and not at 45', async ({
  open,
  api,
}) => {
  await api.postRide(asha, { destination: { ...AIRPORT, lat: AIRPORT.lat + 0.009 } });
  const phone = await open(kabir);
  await phone.searchCampusToAirport('9:20 AM');
  await phone.sees('1 ride matches', '20 min earlier', 'Destination 1 km away');

  await phone.tap(/^Change search/);
  await phone.pickTomorrowAt('9:45 AM');
  await phone.choose('2 seats');
  await phone.tap('Find rides');
  await phone.sees('No rides match yet');

  await phone.tap('Create this ride');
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
  await his.sees('No rides match yet');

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
  api,
}) => {
  const rideId = await api.postRide(asha);
  const phone = await open(kabir, { prepare: (page) => page.clock.install() });
  await phone.searchCampusToAirport('9:00 AM');
  await phone.sees('1 ride matches');
  await api.act(imran, rideId, 'driver/accept');
  await phone.sees('Driver already assigned');

  await phone.page.reload();
  await phone.sees('Driver already assigned');
  await phone.page.clock.fastForward('48:00:00');
  await phone.sees('That time has passed');
});
