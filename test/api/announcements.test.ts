import { expect, test } from 'vitest';
import { HOUR } from '../fakes/clock';
import { CAMPUS } from '../support/geo';
import { ok, outcomeOf } from '../support/http';
import { inTurn } from '../support/lists';
import { stage } from '../support/scene';
import { listen } from '../support/sockets';
import { onBothStores } from '../support/world';

const NEW_PLATE = { vehicle: { make: 'Innova', plate: 'NEW 1', seats: 7 } };
const FARE = { fare: { amount: 900, currency: 'INR' } };

// Who acts and how, on a ride in which status; the event beside `ride.updated`; who is told what.
// prettier-ignore
const CHANGES = [
  ['stranger', 'join', 1, 'driver_assigned', ['member.joined'], { member_joined: 'creator member driver' }],
  ['leaver', 'join', 1, 'open', ['member.joined'], { member_joined: 'creator member' }],
  ['member', 'party', 2, 'driver_assigned', [], { party_changed: 'creator driver' }],
  ['member', 'leave', '', 'driver_assigned', ['member.left'], { member_left: 'creator driver' }],
  ['creator', 'remove', 'member', 'driver_assigned', ['member.left'], { member_removed: 'driver', you_were_removed: 'member' }],
  ['creator', 'remove', 'leaver', 'driver_assigned', [], {}],
  ['creator', 'remove', 'driver', 'driver_assigned', [], { driver_removed: 'member', you_were_removed: 'driver' }],
  ['creator', 'edit', { carSize: 7 }, 'open', [], { car_changed: 'member' }],
  ['creator', 'edit', { needsDriver: false }, 'open', [], { car_changed: 'member' }],
  ['creator', 'edit', FARE, 'open', [], { fare_changed: 'member' }],
  ['creator', 'edit', { note: 'Back gate' }, 'driver_assigned', [], { note_changed: 'member driver' }],
  ['driver', 'accept', '', 'open', ['driver.assigned'], { driver_assigned: 'creator member' }],
  ['driver', 'withdraw', '', 'driver_assigned', [], { driver_withdrew: 'creator member' }],
  ['driver', 'saveProfile', NEW_PLATE, 'driver_assigned', [], { vehicle_changed: 'creator member' }],
  ['member', 'saveProfile', { phone: '+919845012345' }, 'in_progress', [], {}],
  ['driver', 'pickup', '', 'driver_assigned', [], {}],
  ['driver', 'complete', '', 'in_progress', [], {}],
  ['creator', 'complete', '', 'driver_assigned', [], { ride_completed: 'member driver' }],
  ['creator', 'cancel', '', 'driver_assigned', ['ride.cancelled'], { ride_cancelled: 'member driver' }],
  ['creator', 'deleteAccount', '', 'driver_assigned', ['ride.cancelled'], { ride_cancelled: 'member driver' }],
  ['member', 'deleteAccount', '', 'driver_assigned', ['member.left'], { member_left: 'creator driver' }],
  ['driver', 'deleteAccount', '', 'driver_assigned', [], { driver_withdrew: 'creator member' }],
  ['creator', 'deleteAccount', '', 'in_progress', ['member.left'], { account_deleted: 'member driver' }],
  ['driver', 'deleteAccount', '', 'in_progress', [], { account_deleted: 'creator member' }],
] as const;

onBothStores('events and notices', (world) => {
  /** A scene whose own notices are left out of `told`. */
  async function quietScene(status) {
    const { ride, ...people } = await stage(world, status);
    world.clock.set(ride.departAt);
    const secrets = [ride.note, 'Back gate', 'NEW 1', ' ZZ', '555'];

    async function told() {
      const hearers = {};
      for (const [name, person] of Object.entries(people)) {
        const { notices = [] } = (await person.call('GET /me/notices')).body;
        for (const { kind, body } of notices.filter(
          ({ createdAt }) => createdAt >= ride.departAt,
        )) {
          hearers[kind] = [hearers[kind] ?? [], name].flat().join(' ');
          expect(body).toMatch(/: \w{3}, \d+ \w{3}, 10:30 AM UTC, .Campus gate. to .Airport/);
          expect(secrets.filter((secret) => body.includes(secret))).toEqual([]);
        }
      }
      return hearers;
    }
    return { ride, ...people, told };
  }

  test.each(CHANGES)(
    '%s: %s %j, when %s, is announced once',
    async (actor, action, given, status, events, told) => {
      const scene = await quietScene(status);
      const watcher = await listen(await world.man());
      await watcher.watch([scene.ride.id]);
      const inputs = action === 'saveProfile' ? [given] : [scene.ride, scene[given] ?? given];
      await ok(scene[actor][action](...inputs));
      await scene[actor][action](...inputs);
      await watcher.hears(scene.ride, ['ride.updated', ...events]);
      expect(await scene.told()).toEqual(told);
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
    expect(await creator.notices()).toEqual([]);
  });

  test('a ride that lapses tells everyone the true reason, and mails nobody', async () => {
    const { ride, member, told } = await quietScene('driver_assigned');
    const socket = await listen(member);
    world.clock.set(ride.departAt, 6 * HOUR);
    await world.runJobs();
    await socket.hears(ride, ['ride.updated', 'ride.cancelled']);
    expect(await told()).toEqual({ ride_closed: 'creator member driver' });
    expect(socket.notices()[0].body).toContain('nobody marked it complete');
    expect(world.push.sent.filter(({ body }) => body.includes('nobody marked'))).toEqual([]);
  });

  test('with notifications off, a notice is saved and the events come, but nothing is sent', async () => {
    const [creator, member] = [await world.woman(), await world.person({ pushEnabled: false })];
    const ride = await creator.newRide();
    await ok(member.join(ride));
    const socket = await listen(member);
    await ok(creator.cancel(ride));
    await socket.hears(ride, ['ride.updated', 'ride.cancelled']);
    await world.runJobs();
    expect(await member.notices()).toMatchObject([{ kind: 'ride_cancelled' }]);
    expect(socket.notices()).toEqual([]);
    expect(world.push.sent.filter(({ userId }) => userId === member.id)).toEqual([]);
  });

  test('the event carries the saved notice, in the pickup’s time, with typed text isolated', async () => {
    const [creator, joiner] = [await world.woman(), await world.person({ name: 'عائشہ خان' })];
    const ride = await creator.newRide({
      timeZone: 'Asia/Kolkata',
      pickup: { ...CAMPUS, label: '{name} $& gate' },
    });
    const socket = await listen(creator);
    await ok(joiner.join(ride));
    await expect.poll(socket.notices).toEqual(await creator.notices());
    expect(socket.notices()).toEqual([
      {
        id: expect.any(String),
        kind: 'member_joined',
        rideId: ride.id,
        title: 'Someone joined your ride',
        body: expect.stringMatching(
          /^\u2068عائشہ خان\u2069 joined: .*, 4:00 PM, \u2068\{name\} \$& gate\u2069 to \u2068Airport\u2069\.$/,
        ),
        createdAt: world.clock.in(0),
        read: false,
        userId: joiner.id,
        timeZone: 'Asia/Kolkata',
      },
    ]);
  });

  test('a push device is registered with the gateway, and may be sent twice', async () => {
    const [person, device] = [await world.woman(), { deviceInterest: 'pixel' }];
    expect(await inTurn(2, () => outcomeOf(person.call('PUT /me/push-device', device)))).toEqual([
      '204',
      '204',
    ]);
    await expect.poll(() => world.push.registered).toContainEqual({ userId: person.id, ...device });
  });
});
