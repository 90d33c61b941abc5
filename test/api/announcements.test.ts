import { expect, test, vi } from 'vitest';
import { HOUR } from '../fakes/clock';
import { ok, outcomeOf } from '../support/http';
import { inTurn } from '../support/lists';
import { stage } from '../support/scene';
import { listen } from '../support/sockets';
import { onBothStores } from '../support/world';

// Who acts and how, on a ride in which status; the event beside `ride.updated`; who is told.
const CHANGES = [
  ['stranger', 'join', 1, 'driver_assigned', ['member.joined'], ['creator', 'driver']],
  ['leaver', 'join', 1, 'open', ['member.joined'], ['creator']],
  ['member', 'party', 2, 'driver_assigned', [], []],
  ['member', 'leave', '', 'driver_assigned', ['member.left'], ['creator', 'driver']],
  ['creator', 'remove', 'member', 'driver_assigned', ['member.left'], ['driver', 'member']],
  ['creator', 'remove', 'leaver', 'driver_assigned', [], []],
  ['creator', 'remove', 'driver', 'driver_assigned', [], ['driver', 'member']],
  ['creator', 'edit', { carSize: 7 }, 'open', [], ['member']],
  ['creator', 'edit', { needsDriver: false }, 'open', [], ['member']],
  ['creator', 'edit', { note: '' }, 'driver_assigned', [], []],
  ['driver', 'accept', '', 'open', ['driver.assigned'], ['creator', 'member']],
  ['driver', 'withdraw', '', 'driver_assigned', [], ['creator', 'member']],
  ['driver', 'pickup', '', 'driver_assigned', [], []],
  ['driver', 'complete', '', 'in_progress', [], []],
  ['creator', 'cancel', '', 'driver_assigned', ['ride.cancelled'], ['driver', 'member']],
  ['creator', 'deleteAccount', '', 'driver_assigned', ['ride.cancelled'], ['driver', 'member']],
  ['member', 'deleteAccount', '', 'driver_assigned', ['member.left'], ['creator', 'driver']],
  ['driver', 'deleteAccount', '', 'driver_assigned', [], ['creator', 'member']],
] as const;

async function someoneJoins(server) {
  const [creator, joiner] = await inTurn(2, server.woman);
  const ride = await creator.newRide();
  const socket = await listen(creator);
  expect(await outcomeOf(joiner.join(ride))).toBe('200');
  await expect.poll(socket.notices).toHaveLength(1);
  return { creator, joiner, ride, socket };
}

onBothStores('events and notifications', (world) => {
  /** Waits for a later notification, so that earlier ones have had their turn. */
  async function settle() {
    const { creator } = await someoneJoins(world);
    await expect.poll(() => world.push.sent.some(({ userId }) => userId === creator.id)).toBe(true);
  }

  /** A scene whose own notifications have all arrived, and are left out of `expectTold`. */
  async function quietScene(status) {
    const { ride, ...people } = await stage(world, status);
    const told = () =>
      world.push.sent.flatMap(({ userId }) =>
        Object.keys(people).filter((kind) => people[kind].id === userId),
      );
    // Three joins, a leaving and a removal, then two members hear of the driver.
    const earlier = status === 'open' ? 5 : 7;
    await expect.poll(told).toHaveLength(earlier);

    async function expectTold(kinds) {
      await expect.poll(() => told().length).toBeGreaterThanOrEqual(earlier + kinds.length);
      await settle();
      expect(told().slice(earlier).sort()).toEqual(kinds);
    }
    return { ride, ...people, expectTold };
  }

  test.each(CHANGES)(
    '%s: %s %j, when %s, is announced once',
    async (actor, action, given, status, events, told) => {
      const scene = await quietScene(status);
      const watcher = await listen(await world.man());
      await watcher.watch([scene.ride.id]);
      const act = () =>
        scene[actor][action](scene.ride, action === 'remove' ? scene[given] : given);
      await ok(act());
      await act();
      await watcher.hears(scene.ride, ['ride.updated', ...events]);
      await scene.expectTold(told);
    },
  );

  test('a refused change and a repeated create announce nothing', async () => {
    const creator = await world.woman();
    const socket = await listen(creator);
    const ride = await creator.newRide();
    await socket.hears(ride, ['ride.updated']);
    expect(await outcomeOf(creator.create({ id: ride.id }))).toBe('200');
    expect(await outcomeOf((await world.man()).join(ride, 4))).toBe('409 seats_taken');
    await socket.hears(ride, []);
    expect(socket.notices()).toEqual([]);
  });

  test('a ride that lapses tells the creator too', async () => {
    const { ride, member, expectTold } = await quietScene('driver_assigned');
    const socket = await listen(member);
    world.clock.set(ride.departAt, 6 * HOUR);
    await world.runTimedJob();
    await socket.hears(ride, ['ride.updated', 'ride.cancelled']);
    await expectTold(['creator', 'driver', 'member']);
  });

  test('someone who switched notifications off gets the events and no notification', async () => {
    const { ride, creator, member, expectTold } = await quietScene('driver_assigned');
    await ok(member.saveProfile({ pushEnabled: false }));
    const socket = await listen(member);
    await ok(creator.cancel(ride));
    await expectTold(['driver']);
    await socket.hears(ride, ['ride.updated', 'ride.cancelled']);
    expect(socket.notices()).toEqual([]);
  });

  test('a notification says who did it and on which ride', async () => {
    const { creator, joiner, socket } = await someoneJoins(world);
    const notice = {
      title: 'Someone joined your ride',
      body: `${joiner.profile.name} joined the ride from Campus gate to Airport.`,
    };
    expect(socket.notices()).toEqual([notice]);
    await expect.poll(() => world.push.sent).toContainEqual({ userId: creator.id, ...notice });
  });

  test('a push device is registered with the gateway, and may be sent twice', async () => {
    const [person, device] = [await world.woman(), { deviceInterest: 'pixel' }];
    expect(await inTurn(2, () => outcomeOf(person.call('PUT /me/push-device', device)))).toEqual([
      '204',
      '204',
    ]);
    await expect.poll(() => world.push.registered).toContainEqual({ userId: person.id, ...device });
  });

  async function serverWithGateway(send) {
    // Otherwise the new server would end the earlier tests' rides, and tell their people.
    await world.runTimedJob();
    return world.anotherServer({ parts: { pushGateway: { send, register: send } } });
  }

  test.each([
    ['works', 0, 1],
    ['fails once', 1, 2],
    ['keeps failing', Infinity, 2],
  ])('a gateway that %s', async (_how, failures, attempts) => {
    const send = vi.fn(async () => {
      if (send.mock.calls.length <= failures) throw new Error('The gateway is down.');
    });
    const server = await serverWithGateway(send);
    const { creator, socket } = await someoneJoins(server);
    await expect.poll(() => send.mock.calls).toHaveLength(attempts);
    await ok(creator.call('GET /me'));
    // Stopping waits for any further try.
    await server.stop();
    expect(send.mock.calls.map(([userId]) => userId)).toEqual(Array(attempts).fill(creator.id));
    expect(socket.notices()).toHaveLength(1);
  });

  test('a gateway that hangs holds up no reply and no other channel', async () => {
    let release;
    const hanging = new Promise((resolve) => (release = resolve));
    const send = vi.fn(() => hanging);
    const server = await serverWithGateway(send);
    const { creator, ride } = await someoneJoins(server);
    expect(await outcomeOf(creator.call('PUT /me/push-device', { deviceInterest: 'pixel' }))).toBe(
      '204',
    );
    expect((await ok(creator.cancel(ride))).status).toBe('cancelled');
    await expect.poll(() => send.mock.calls).toHaveLength(3);
    release();
  });
});
