import { LOGINS } from '../../dev/logins';
import { expect, test } from './support/fixtures';
import { silenceSocket } from './support/network';
import { inMinutes } from './support/trips';

const { asha, meera, imran } = LOGINS;

const JOINED = [[meera, 'join']];
const DRIVEN = [[imran, 'driver/accept']];

// Who acts on Asha's girls-only ride after which steps; the button that leads to the question and the one
// that answers it; what the screen then says, and what the server then holds.
// prettier-ignore
const ACTIONS = {
  create: { who: meera, opener: 'Post the return', before: JOINED, yes: 'Create ride', says: 'Ride created', created: [{ seatsTaken: 1 }] },
  edit: { who: asha, opener: 'Edit ride', choice: /^7-seater/, yes: 'Save changes', says: '1/6 seats', ride: { carSize: 7 } },
  join: { who: meera, opener: 'Join ride', choice: '2 seats', yes: 'Join with 2 seats', says: 'You’re in, with 2 seats', ride: { seatsTaken: 3 } },
  move: { who: meera, hasOwnRide: true, opener: 'Join ride', yes: 'Join with 1 seat', says: /own ride is cancelled$/, ride: { seatsTaken: 2 }, created: [] },
  party: { who: asha, opener: 'Change seats', choice: '3 seats', yes: 'Change to 3 seats', says: 'You now have 3 seats', ride: { seatsTaken: 3 } },
  leave: { who: meera, before: JOINED, opener: 'Leave', yes: 'Leave ride', says: 'You left the ride', ride: { seatsTaken: 1 } },
  confirm: { who: asha, before: JOINED, opener: /^Meera Rao, /, yes: 'Share our numbers', says: /can see the numbers now$/, ride: { members: [{}, { confirmed: true }] } },
  remove: { who: asha, before: JOINED, first: /^Meera Rao, /, opener: 'Remove from this ride', yes: 'Remove', says: 'Meera Rao was removed', ride: { seatsTaken: 1 } },
  cancel: { who: asha, opener: 'Cancel ride', yes: 'Cancel ride', says: 'Ride cancelled', ride: { status: 'cancelled' } },
  accept: { who: imran, opener: 'Accept as driver', yes: 'Accept ride', says: 'You are driving this ride', ride: { status: 'driver_assigned' } },
  withdraw: { who: imran, before: DRIVEN, opener: 'Withdraw', yes: 'Withdraw', says: 'You withdrew from the ride', ride: { status: 'open' } },
  pickup: { who: imran, before: DRIVEN, opener: 'Mark picked up', yes: 'Mark picked up', says: 'The ride is under way', ride: { status: 'in_progress' } },
  complete: { who: imran, before: [...DRIVEN, [imran, 'pickup']], opener: 'Complete', yes: 'Complete ride', says: 'Ride completed', ride: { status: 'completed' } },
};

/** The first change waits for `letThrough`, then reaches the server and takes the network down with it. */
async function failingNetwork(page, apiUrl) {
  let state = 'waiting';
  let letThrough;
  const held = new Promise((resolve) => (letThrough = resolve));
  const changes = [];
  await page.route(`${apiUrl}/**`, async (route) => {
    if (state === 'down') return route.abort();
    if (state === 'restored' || route.request().method() === 'GET') return route.fallback();
    changes.push(route.request().url());
    await held;
    state = 'down';
    await route.fetch();
    await route.abort();
  });
  return { changes, letThrough, restore: () => (state = 'restored') };
}

for (const [name, action] of Object.entries(ACTIONS)) {
  test(`${name}, through double taps, a slow reply and a lost one`, async ({ open, api, site }) => {
    const {
      who,
      before = [],
      hasOwnRide,
      first,
      opener,
      choice,
      yes,
      says,
      ride = {},
      created,
    } = action;
    const rideId = await api.postRide(asha, { girlsOnly: true, departAt: inMinutes(30) });
    for (const [login, step] of before) await api.act(login, rideId, step, { partySize: 1 });
    if (hasOwnRide) await api.postRide(who, { departAt: inMinutes(90) });
    const stored = () => api.call(asha, 'GET', `/rides/${rideId}`);
    const untouched = await stored();
    const phone = await open(who, { rideId, prepare: silenceSocket });
    await phone.sees(/^\d\/4 seats$/);
    await phone.page.waitForLoadState('networkidle');
    const network = await failingNetwork(phone.page, site.stack.url);

    if (first) await phone.tap(first);
    await phone.doubleTap(opener);
    if (choice) await phone.choose(choice);
    expect(network.changes).toEqual([]);
    await phone.doubleTap(yes);

    await phone.page.keyboard.press('Escape');
    await expect(phone.control(yes)).toBeVisible();
    for (const role of ['button', 'radio', 'switch'] as const)
      await expect(phone.page.getByRole(role, { disabled: false })).toHaveCount(0);
    await expect(phone.page.locator(':read-write:visible')).toHaveCount(0);
    expect([network.changes.length, await stored()]).toEqual([1, untouched]);

    network.letThrough();
    await phone.sees(/^We could not confirm that/, 'Offline');
    await expect(phone.control(/^(Stay|Keep|Not )/)).toHaveCount(0);
    network.restore();
    // A form may have been changed meanwhile, so it waits to be sent again.
    if (name === 'create' || name === 'edit') await phone.tap(yes);

    await phone.sees(says);
    await expect(phone.page.getByRole('dialog')).toHaveCount(0);
    expect(await stored()).toMatchObject(ride);
    if (created) expect(await api.ridesCreatedBy(who)).toMatchObject(created);
  });
}
