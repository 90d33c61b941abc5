import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signInByCode } from '../support/codes';
import { ok, outcomeOf, send } from '../support/http';
import { stage } from '../support/scene';
import { onBothStores } from '../support/world';

const RIDE = `/rides/${randomUUID()}`;
const ACTIONS = [
  'join',
  'party',
  'leave',
  'cancel',
  `members/${randomUUID()}/remove`,
  'driver/accept',
  'driver/withdraw',
  'pickup',
  'complete',
];
const RIDE_ROUTES = [
  'GET /me/rides',
  'GET /rides/search',
  'GET /rides/driver-board',
  'POST /rides',
  `GET ${RIDE}`,
  'GET /rides/not-an-id',
  `PATCH ${RIDE}`,
  ...ACTIONS.map((action) => `POST ${RIDE}/${action}`),
];
const ACCOUNT_ROUTES = [
  'GET /me',
  'PUT /me',
  'DELETE /me',
  'PUT /me/push-device',
  'GET /me/passkeys',
  'DELETE /me/passkeys/abc',
  'POST /auth/sign-out',
  'POST /auth/passkey/register/options',
  'POST /auth/passkey/register/verify',
];

onBothStores('the order of checks', (world) => {
  test('sign-in comes first on every route that is not public', async () => {
    const { token } = await world.woman();
    for (const route of [...RIDE_ROUTES, ...ACCOUNT_ROUTES]) {
      for (const authorization of ['', 'Bearer made-up', token]) {
        const reply = await send(world.url, route, { raw: '{bad', headers: { authorization } });
        expect(reply.outcome, route).toBe('401 unauthenticated');
      }
    }
  });

  test('the profile comes before input on every ride route', async () => {
    const { token } = await signInByCode(world);
    for (const route of RIDE_ROUTES) {
      expect(await outcomeOf(send(world.url, route, { token, raw: '{bad' })), route).toBe(
        '403 profile_required',
      );
    }
  });

  test("a join: input, visibility, who is asking, the ride's state, seats", async () => {
    const { ride, creator, removed, stranger } = await stage(world, 'full', { girlsOnly: true });
    expect(await outcomeOf(stranger.join(ride))).toBe('409 seats_taken');
    await ok(creator.cancel(ride));
    expect(await outcomeOf(stranger.join(ride))).toBe('409 ride_closed');
    expect(await outcomeOf(removed.join(ride))).toBe('403 not_allowed');
    await ok(removed.saveProfile({ gender: 'other' }));
    expect(await outcomeOf(removed.join(ride))).toBe('404 not_available');
    for (const target of [ride, { id: randomUUID() }, { id: 'not-an-id' }]) {
      expect(await outcomeOf(removed.join(target, 0))).toBe('400 invalid_input');
    }
  });

  test("an edit: input, who is asking, the ride's state, locks", async () => {
    const [creator, member] = [await world.man(), await world.woman()];
    const ride = await creator.newRide();
    const tooSoon = { departAt: world.clock.in(0), girlsOnly: true };
    await ok(member.join(ride));
    await ok(creator.cancel(ride));
    expect(await outcomeOf(member.edit(ride, tooSoon))).toBe('400 invalid_input');
    expect(await outcomeOf(creator.edit(ride, tooSoon))).toBe('400 invalid_input');
    expect(await outcomeOf(creator.edit(ride, { girlsOnly: true }))).toBe('403 not_allowed');
    expect(await outcomeOf(creator.edit(ride, { departAt: world.clock.in(1e7) }))).toBe(
      '409 ride_closed',
    );
  });

  test("a refused edit gives away nothing of a hidden ride's time or route", async () => {
    const [ride, man] = [
      await (await world.woman()).newRide({ girlsOnly: true }),
      await world.man(),
    ];
    for (const edit of [
      { departAt: world.clock.in(0) },
      { pickup: ride.destination },
      { carSize: 6 },
    ]) {
      expect((await man.edit(ride, edit)).text).toBe(
        (await man.edit({ id: randomUUID() }, edit)).text,
      );
    }
  });

  test('a create: input, then who is asking', async () => {
    const tooSoon = { departAt: world.clock.in(0), girlsOnly: true };
    expect(await outcomeOf((await world.man()).create(tooSoon))).toBe('400 invalid_input');
  });

  test.each([
    ['in_progress', /under way/],
    ['completed', /over/],
    ['cancelled', /cancelled/],
    ['open', /departure time has passed/],
  ] as const)('a closed ride that is %s says why', async (status, reason) => {
    const { ride, stranger } = await stage(world, status);
    world.clock.set(ride.departAt, 1);
    expect((await stranger.join(ride)).body).toEqual({
      code: 'ride_closed',
      message: expect.stringMatching(reason),
    });
  });
});
