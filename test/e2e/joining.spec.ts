import { LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';
import { holdRequests, loseReplies } from './support/network';
import { AIRPORT_RIDE, tomorrowAt } from './support/trips';

const { asha, meera, kabir } = LOGINS;

test('acceptance 3: of two people after the last seat, one is told it was just taken', async ({
  open,
  api,
}) => {
  const rideId = await api.postRide(asha, { partySize: 3 });
  const phones = await Promise.all([open(meera, { rideId }), open(kabir, { rideId })]);
  const held = await Promise.all(phones.map(({ page }) => holdRequests(page, '**/join')));
  for (const phone of phones) {
    await phone.tap('Join ride');
    await phone.tap('Join with 1 seat');
  }
  held.forEach(({ release }) => release());
  for (const phone of phones) await phone.sees('4/4 seats', 'Full');

  const { members } = await api.call(asha, 'GET', `/rides/${rideId}`);
  expect(members).toHaveLength(2);
  const [winner, loser] = members[1].name === meera.profile.name ? phones : phones.reverse();
  await loser.sees('Seats just taken', 'You asked for 1. The ride is now full.');
  await winner.sees('Leave');
  await winner.seesNo('Seats just taken');
});

test('a refused join refreshes the ride and offers what is left, with no socket', async ({
  open,
  api,
}) => {
  const rideId = await api.postRide(asha, { carSize: 7 });
  const phone = await open(meera, {
    rideId,
    prepare: (page) => page.routeWebSocket(/\/ws/, () => {}),
  });
  await phone.tap('Join ride');
  await phone.choose('3 seats');
  await api.join(kabir, rideId, 3);
  await phone.tap('Join with 3 seats');
  await phone.sees('Seats just taken', 'You asked for 3. There are 2 left.');
  await phone.tap('Join with 2 seats');
  await phone.sees('6/6 seats');
});

test('a join appears in another browser, and in an open join sheet', async ({ open, api }) => {
  const rideId = await api.postRide(asha);
  const [creator, joiner, onlooker] = await Promise.all(
    [asha, meera, kabir].map((login) => open(login, { rideId })),
  );
  await onlooker.tap('Join ride');
  await creator.sees('1/4 seats');

  await joiner.tap('Join ride');
  await joiner.choose('2 seats');
  await joiner.tap('Join with 2 seats');
  await creator.sees(/^Meera Rao joined the ride/, '3/4 seats', 'Meera Rao', 'Party of 2');
  await expect(onlooker.control('2 seats', 'radio')).toBeDisabled();
});

test('a join whose reply is lost ends as joined, once', async ({ open, api, site }) => {
  const rideId = await api.postRide(asha, { partySize: 3 });
  const phone = await open(meera, { rideId, prepare: (page) => loseReplies(page, '**/join') });
  await phone.confirm('Join ride', 'Join with 1 seat');
  await phone.sees('You’re in, with 1 seat', '4/4 seats', 'Leave');
  expect(site.stack.push.sent).toHaveLength(1);
});

test('acceptance 8: leaving frees the seats, moves the ride to Left, and drops the numbers', async ({
  open,
  api,
}) => {
  const rideId = await api.postRide(asha);
  await api.join(kabir, rideId, 2);
  const phone = await open(kabir);
  await phone.openTab('My Rides');
  await phone.openTab('Joined');
  await phone.tap(AIRPORT_RIDE);
  await phone.sees('3/4 seats');
  await expect.poll(() => phone.stored()).toContain(asha.profile.phone);

  await phone.confirm('Leave', 'Leave ride');
  await phone.sees('1/4 seats');
  await expect.poll(() => phone.stored()).not.toContain(asha.profile.phone);
  await phone.tap('Back');
  await phone.sees('No rides joined');
  await phone.openTab('Left');
  await phone.tap(AIRPORT_RIDE);

  await phone.confirm('Join ride', 'Join with 1 seat');
  await phone.sees('2/4 seats');
  await phone.tap('Back');
  await phone.sees('You have left no rides');
});

test('the join sheet points out another ride within the hour', async ({ open, api }) => {
  await api.postRide(kabir, { departAt: tomorrowAt('08:00') });
  const phone = await open(kabir, { rideId: await api.postRide(asha) });
  await phone.tap('Join ride');
  await phone.sees('You have another ride within an hour', /^It leaves at 8:00 AM/);
});

test('Share gives the ride’s link', async ({ open, api, site }) => {
  const rideId = await api.postRide(asha);
  const phone = await open(asha, { rideId, permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.tap('Share ride');
  await phone.sees('Ride link copied');
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${site.url}/r/${rideId}`,
  );
});
