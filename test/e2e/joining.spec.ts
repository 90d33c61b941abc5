import { LOGINS } from '../../dev/logins';
import { CLIPBOARD, expect, test } from './support/fixtures';
import { holdRequests, loseReplies, silenceSocket } from './support/network';
import { AIRPORT_RIDE, tomorrowAt } from './support/trips';

const { asha, meera, kabir, imran } = LOGINS;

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
    prepare: silenceSocket,
  });
  await phone.tap('Join ride');
  await phone.choose('3 seats');
  await api.join(kabir, rideId, 3);
  await phone.tap('Join with 3 seats');
  await phone.sees('Seats just taken', 'You asked for 3. There are 2 left.');
  await expect(phone.control('Choose how many')).toBeDisabled();
  await phone.choose('2 seats');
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
  await creator.sees('Someone joined your ride', '3/4 seats', 'Meera Rao', 'Party of 2');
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
  await api.join(kabir, await api.postRide(meera, { departAt: tomorrowAt('08:00') }));
  const phone = await open(kabir, { rideId: await api.postRide(asha) });
  await phone.tap('Join ride');
  await phone.sees('You have another ride within 1 hour', /^It leaves at 8:00 AM/);
});

test('a size that stops fitting is not replaced, and the warning goes when a seat frees', async ({
  open,
  api,
}) => {
  const rideId = await api.postRide(asha, { partySize: 2 });
  const phone = await open(meera, { rideId });
  await phone.tap('Join ride');
  await phone.choose('2 seats');
  await api.join(kabir, rideId);
  await phone.sees('Seats just taken');
  await api.act(kabir, rideId, 'leave');
  await phone.seesNo('Seats just taken');
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(phone.control('Choose how many')).toBeDisabled();
});

for (const [how, prepare] of Object.entries({
  'as it happens': undefined,
  'at the refusal': silenceSocket,
})) {
  test(`the join sheet says what changed, ${how}`, async ({ open, api }) => {
    const rideId = await api.postRide(asha, { girlsOnly: true });
    const phone = await open(meera, { rideId, prepare });
    await phone.tap('Join ride');
    await api.call(asha, 'PATCH', `/rides/${rideId}`, {
      departAt: tomorrowAt('21:00'),
      girlsOnly: false,
    });
    if (prepare) await phone.tap('Join with 1 seat');

    await phone.sees(
      'This ride has changed',
      /time is now Tomorrow, 9:00 PM.\sIt is no longer girls only/,
    );
    await expect(phone.control('Join with 1 seat')).toBeDisabled();
    expect(await api.ridesCreatedBy(asha)).toMatchObject([{ seatsTaken: 1 }]);
    await phone.confirm('I understand', 'Join with 1 seat');
    await phone.sees('2/4 seats');
  });
}

test('a ride that turns girls only closes on a man who has it open', async ({ open, api }) => {
  const rideId = await api.postRide(asha);
  const phone = await open(kabir, { rideId });
  await api.call(asha, 'PATCH', `/rides/${rideId}`, { note: 'Back gate' });
  await phone.sees('“Back gate”');
  await api.call(asha, 'PATCH', `/rides/${rideId}`, { girlsOnly: true });
  await phone.sees('Not available');
});

test('an invitation and the trip details read well, and hold no phone number', async ({
  open,
  api,
  site,
}) => {
  const rideId = await api.postRide(asha, { fare: { amount: 2000, currency: 'INR' } });
  await api.join(kabir, rideId);
  await api.act(imran, rideId, 'driver/accept');
  const phone = await open(asha, { rideId, ...CLIPBOARD });
  const route = 'from Indian Institute of Science to Bengaluru Airport (BLR)';
  const when = expect.stringMatching(/^\w{3}, \d+ \w{3}.*, 9:00 AM$/);

  await phone.tap('Invite people');
  await phone.sees('Invitation copied');
  expect((await phone.clipboard()).split('\n')).toEqual([
    `Share a cab ${route}?`,
    when,
    '2 seats free, about ₹667 each if you join',
    `Join on Seatfolk: ${site.url}/r/${rideId}`,
  ]);
  await phone.tap('Send trip details');
  await phone.sees('Trip details copied');
  expect((await phone.clipboard()).split('\n')).toEqual([
    `I am sharing a cab ${route}.`,
    when,
    'Passengers: Asha Nair, Kabir Shah',
    'Driver: Imran Sheikh, Toyota Innova, KA 00 AA 0007',
  ]);
});
