import { LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';
import { AIRPORT_RIDE, tomorrowAt } from './support/trips';

const { asha, meera, kabir, imran } = LOGINS;

test('each cancellation that came while the app was closed tops Find until it is dealt with', async ({
  open,
  api,
}) => {
  await api.postRide(meera);
  for (const time of ['09:10', '18:00']) {
    const rideId = await api.postRide(asha, {
      departAt: tomorrowAt(time),
      timeZone: 'Asia/Kolkata',
    });
    await api.join(kabir, rideId, 2);
    await api.act(asha, rideId, 'cancel');
  }
  const phone = await open(kabir);
  await phone.tap(/^Unread: Ride cancelled.*6:00 PM/);
  await phone.sees('Cancelled');
  await phone.tap('Back');
  await phone.sees(/cancelled: .*9:10 AM/);
  await phone.tap('Find another ride');
  await phone.sees('1 ride matches', 'Tomorrow, 9:10 AM · 2 seats');
  await phone.seesNo('Ride cancelled');
});

test('the bell counts with notifications off, and Updates folds repeats and opens the ride', async ({
  open,
  api,
}) => {
  const quiet = { ...kabir, profile: { ...kabir.profile, pushEnabled: false } };
  const rideId = await api.postRide(asha);
  await api.join(quiet, rideId);
  const phone = await open(quiet);
  await phone.sees('Your next ride');
  for (const note of ['Gate 1', 'Gate 2', 'Back gate'])
    await api.call(asha, 'PATCH', `/rides/${rideId}`, { note });
  await phone.tap('Updates, 3 unread');
  await phone.tap(/The note changed \(3\)/);
  await phone.sees('“Back gate”');
  await phone.tap('Back');
  await phone.tap('Back');
  await expect(phone.control('Updates')).toBeVisible();
  expect((await api.call(quiet, 'GET', '/me/notices')).unread).toBe(0);
});

test('a first join asks to notify, a new number reaches the phone at once, and sign-out clears the toast', async ({
  open,
  api,
}) => {
  const rideId = await api.postRide(asha);
  const phone = await open(kabir, { rideId });
  await phone.confirm('Join ride', 'Join with 1 seat');
  await phone.tap('Back');
  await phone.openTab('Profile');
  await phone.seesNo('Allow notifications on this phone');

  await api.call(asha, 'PATCH', '/me', { phone: '+919845012345' });
  await expect.poll(() => phone.stored()).toContain('+919845012345');
  await expect.poll(() => phone.stored()).not.toContain(asha.profile.phone);

  await api.act(asha, rideId, 'cancel');
  await phone.sees('Ride cancelled');
  await phone.tap('Sign out');
  await phone.sees('Continue with email');
  expect(await phone.text('Ride cancelled').count()).toBe(0);
});

test('a ride that nobody completed says why it was closed', async ({ open, api, site, clock }) => {
  const rideId = await api.postRide(asha, { needsDriver: false });
  clock.set(tomorrowAt('15:01'));
  await site.stack.runJobs();
  await (
    await open(asha, { rideId })
  ).sees('This ride was closed because nobody marked it complete.');
});

test('a board whose rides keep changing fetches those rides alone, and not while it is covered', async ({
  open,
  api,
}) => {
  const [busy, other] = [
    await api.postRide(asha),
    await api.postRide(meera, { departAt: tomorrowAt('10:00') }),
  ];
  const fetched = [];
  const phone = await open(imran, {
    prepare: async (page) =>
      page.on('request', (request) => fetched.push(new URL(request.url()).pathname)),
  });
  await phone.sees('Need a driver');
  // Once it is watching them, the app checks the rides again.
  await expect.poll(() => fetched.splice(0), { intervals: [2000] }).toEqual([]);
  const editNote = (note) => api.call(asha, 'PATCH', `/rides/${busy}`, { note });

  for (let edit = 1; edit <= 30; edit++) await editNote(`Edit ${edit}`);
  await phone.sees('Asha · “Edit 30”');
  expect(new Set(fetched.filter((path) => path.startsWith('/rides')))).toEqual(
    new Set([`/rides/${busy}`]),
  );
  expect(fetched.length).toBeLessThan(10);

  await phone.tap(AIRPORT_RIDE);
  await api.join(kabir, other);
  await phone.sees('2/4 seats');
  fetched.length = 0;
  await editNote('Unseen');
  await api.act(kabir, other, 'leave');
  await phone.sees('1/4 seats');
  expect(fetched).not.toContain(`/rides/${busy}`);
  await phone.tap('Back');
  await phone.sees('Asha · “Unseen”');
});
