import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY } from '../fakes/clock';
import { signInByCode } from '../support/codes';
import { ok } from '../support/http';
import { inTurn, times } from '../support/lists';
import { stage } from '../support/scene';
import { listen, openSocket } from '../support/sockets';
import { onBothStores } from '../support/world';

const CLOSED_BY_SERVER = ['io server disconnect'];

onBothStores('sockets', (world) => {
  test.each([{}, { token: 'made-up' }, { token: '' }, { token: 7 }, { token: { a: '\0' } }])(
    '%j gets no socket',
    async (auth) => {
      await expect(openSocket(world.url, auth).admitted).rejects.toMatchObject({
        message: 'unauthenticated',
        data: { code: 'unauthenticated' },
      });
    },
  );

  test('long polling is not offered', async () => {
    expect((await world.call('GET /ws/?EIO=4&transport=polling')).status).toBe(400);
  });

  test('members and the driver hear unasked, and an event holds only the ride id', async () => {
    const { ride, stranger, ...others } = await stage(world, 'driver_assigned');
    const sockets = {};
    for (const [kind, person] of Object.entries({ stranger, ...others }))
      sockets[kind] = await listen(person);
    const payload = new Promise((resolve) => sockets.creator.socket.once('member.joined', resolve));
    await ok(stranger.join(ride));
    expect(await payload).toEqual({ rideId: ride.id });
    for (const [kind, socket] of Object.entries(sockets)) {
      await socket.hears(
        ride,
        ['leaver', 'removed'].includes(kind) ? [] : ['ride.updated', 'member.joined'],
      );
    }
  });

  test('whoever is removed hears that, and nothing after it', async () => {
    const { ride, creator, member, driver } = await stage(world, 'driver_assigned');
    const [ofMember, ofDriver] = [await listen(member), await listen(driver)];
    await ok(creator.remove(ride, driver));
    await ok(creator.remove(ride, member));
    await ok(creator.cancel(ride));
    await ofDriver.hears(ride, ['ride.updated']);
    await ofMember.hears(ride, ['ride.updated', 'ride.updated', 'member.left']);
  });

  test('a member who also watches hears each event once', async () => {
    const { ride, member } = await stage(world, 'open');
    const socket = await listen(member);
    await socket.watch([ride.id, ride.id.toUpperCase()]);
    await ok(member.party(ride, 2));
    await socket.hears(ride, ['ride.updated']);
  });

  test('each watch list replaces the last, in the order sent', async () => {
    const creator = await world.woman();
    const [first, second] = await inTurn(2, () => creator.newRide());
    const socket = await listen(await world.man());
    await Promise.all([socket.watch([first.id]), socket.watch([second.id])]);
    for (const ride of [first, second]) await ok(creator.party(ride, 2));
    await socket.hears(second, ['ride.updated']);
    await socket.hears(first, []);

    await Promise.all([socket.watch([first.id, second.id]), socket.watch([])]);
    await ok(creator.cancel(second));
    await socket.hears(second, []);
  });

  test('watch ignores hidden, missing and malformed ids, and takes up to 100', async () => {
    const creator = await world.woman();
    const [shown, hidden] = [await creator.newRide(), await creator.newRide({ girlsOnly: true })];
    const socket = await listen(await world.man());
    const hundred = [
      hidden.id,
      'ride',
      null,
      { id: 1 },
      ...times(95, () => randomUUID()),
      shown.id,
    ];
    expect(await socket.watch(hundred)).toEqual({ watching: [shown.id] });
    for (const bad of [[...hundred, randomUUID()], shown.id, { length: 1 }]) {
      expect(await socket.watch(bad)).toMatchObject({ code: 'invalid_input' });
    }
    socket.socket.emit('watch').emit('watch', 1, 2).emit('unknown', []);

    for (const ride of [hidden, shown]) await ok(creator.party(ride, 2));
    await socket.hears(shown, ['ride.updated']);
    await socket.hears(hidden, []);
  });

  test('before Profile Setup nothing can be watched', async () => {
    const ride = await (await world.woman()).newRide();
    expect(await (await listen(await signInByCode(world))).watch([ride.id])).toEqual({
      watching: [],
    });
  });

  test("signing out closes that sign-in's socket, and deleting the account closes all", async () => {
    const phone = await world.woman();
    const [tablet, laptop] = await inTurn(2, () => signInByCode(world, phone.email));
    const [ofPhone, ...others] = await Promise.all(
      [phone, tablet, laptop].map((one) => listen(one)),
    );

    await ok(phone.call('POST /auth/sign-out'));
    await expect.poll(() => ofPhone.disconnections).toEqual(CLOSED_BY_SERVER);
    await expect(listen(phone)).rejects.toThrow('unauthenticated');
    for (const socket of others) expect(await socket.watch([])).toEqual({ watching: [] });

    await ok(tablet.deleteAccount());
    for (const socket of others)
      await expect.poll(() => socket.disconnections).toEqual(CLOSED_BY_SERVER);
  });

  test('a socket does not outlive its 90-day sign-in', async () => {
    const socket = await listen(await world.woman());
    await socket.watch([]);
    world.clock.advance(90 * DAY + 1);
    await world.runJobs();
    await expect.poll(() => socket.disconnections).toEqual(CLOSED_BY_SERVER);
  });
});
