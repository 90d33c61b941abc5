import { LOGINS } from '../../dev/logins';
import { expect, test, WIDE_WINDOW } from './support/fixtures';
import { holdRequests } from './support/network';
import { AIRPORT_RIDE } from './support/trips';

const { asha, meera, kabir } = LOGINS;

test('offline, rides and Call stay and changes wait; back online, the app catches up', async ({
  open,
  api,
}) => {
  const rideId = await api.postRide(asha);
  await api.join(kabir, rideId);
  const phone = await open(kabir, { rideId, ...WIDE_WINDOW });
  await phone.sees('2/4 seats');

  await phone.page.context().setOffline(true);
  await phone.sees('Offline', /^You need a connection to join, leave/);
  await expect(phone.control('Leave')).toBeDisabled();
  await phone.tap('Call Asha Nair');
  await phone.sees(/tel:\+12025550101/);
  await api.join(meera, rideId);

  await phone.page.context().setOffline(false);
  await phone.sees('3/4 seats');
  await phone.seesNo('Offline');
  await expect(phone.control('Leave')).toBeEnabled();
});

for (const fault of ['refuses connections', 'never answers', 'is hidden by a sign-in page']) {
  test(`a cold start shows saved rides while the server ${fault}`, async ({ open, api, site }) => {
    const rideId = await api.postRide(asha);
    const phone = await open(asha);
    await expect.poll(() => phone.stored()).toContain(rideId);

    const server = `${site.stack.url}/**`;
    await phone.page.routeWebSocket(/\/ws/, (socket) => socket.close());
    const held = fault === 'never answers' && (await holdRequests(phone.page, server));
    if (!held)
      await phone.page.route(server, (route) =>
        fault === 'refuses connections'
          ? route.abort()
          : route.fulfill({
              contentType: 'text/html',
              body: '<h1>Campus Wi-Fi</h1>',
              headers: { 'access-control-allow-origin': '*' },
            }),
      );
    await phone.page.reload();

    await phone.sees('Offline');
    expect(await phone.stored()).not.toContain('Wi-Fi');
    await expect(phone.control('Create ride')).toBeDisabled();
    await phone.openTab('My Rides');
    await phone.tap(AIRPORT_RIDE);
    await phone.sees('Offline', '1/4 seats');

    await api.join(kabir, rideId);
    if (held) held.release();
    else await phone.page.unroute(server);
    await phone.sees('2/4 seats');
    await phone.seesNo('Offline');
  });
}

test('Updates and History read offline without having been opened', async ({ open, api, site }) => {
  const rideId = await api.postRide(asha);
  await api.join(kabir, rideId);
  await api.act(asha, rideId, 'cancel');
  const phone = await open(kabir);
  await expect.poll(() => phone.stored()).toContain('"status":"cancelled"');
  await phone.page.route(`${site.stack.url}/**`, (route) => route.abort());
  await phone.page.reload();
  await phone.tap('Updates, 1 unread');
  await phone.sees('Offline', 'Ride cancelled');
  await phone.tap('Back');
  await phone.openTab('History');
  await phone.sees('Cancelled');
});
