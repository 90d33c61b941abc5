import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../fakes/clock';
import { AIRPORT, CAMPUS } from '../support/geo';
import { ok, outcomeOf } from '../support/http';
import { driving } from '../support/people';
import { stage } from '../support/scene';
import { listen } from '../support/sockets';
import { onBothStores } from '../support/world';

const STATUSES = [
  'open',
  'full',
  'driver_assigned',
  'in_progress',
  'completed',
  'cancelled',
] as const;

/** The person's copy of the ride from each route that gives one. */
async function copiesOf(person, ride) {
  const matches = await ok(person.search());
  const lists = {
    detail: [(await person.read(ride)).body],
    search: [...matches.rides, ...matches.withDriver],
    board: (await person.board()).body.rides ?? [],
    nearbyBoard: (await person.board(CAMPUS)).body.rides ?? [],
  };
  for (const segment of ['created', 'joined', 'left', 'history'])
    lists[segment] = await person.list(segment);
  return Object.fromEntries(
    Object.entries(lists).flatMap(([route, rides]) =>
      rides.filter(({ id }) => id === ride.id).map((copy) => [route, copy]),
    ),
  );
}

/** Searches the whole text of a copy, so that a leak through any field is found. */
function expectSight(copy, scene, sight: 'route' | 'names' | 'phones') {
  const { ride, creator, member, leaver, removed, driver } = scene;
  const text = JSON.stringify(copy);
  const shownOf = (facts) => facts.filter((fact) => text.includes(fact));
  const aboard = ride.driver ? [creator, member, driver] : [creator, member];
  const names = [ride.note, ...aboard.flatMap(({ id, profile }) => [id, profile.name])];
  const phones = aboard.flatMap(({ profile }) =>
    [profile.phone, profile.vehicle?.plate ?? []].flat(),
  );
  const secrets = [
    '@example.com',
    'male',
    'gender',
    leaver.profile.phone,
    removed.profile.phone,
    removed.profile.name,
  ];

  const { departAt, seatsTaken } = ride;
  expect(copy).toMatchObject({ pickup: CAMPUS, destination: AIRPORT, departAt, seatsTaken });
  expect(shownOf(names)).toEqual(sight === 'route' ? [] : names);
  expect(shownOf(phones)).toEqual(sight === 'phones' ? phones : []);
  expect(shownOf(secrets)).toEqual([]);
  expect(text.includes(leaver.profile.name)).toBe(copy.viewer === 'creator');
}

async function expectEverywhere(person, scene, sight, routes) {
  const copies = await copiesOf(person, scene.ride);
  expect(Object.keys(copies)).toEqual(['detail', ...routes]);
  for (const copy of Object.values(copies)) expectSight(copy, scene, sight);
}

async function expectHidden(person, { ride, member }) {
  expect(await copiesOf(person, ride)).toEqual({});
  const missing = await person.read({ id: randomUUID() });
  expect(missing.body).toEqual({ code: 'not_available', message: 'Not available' });
  const attempts = {
    read: [],
    join: [1],
    party: [1],
    edit: [{ note: '' }],
    remove: [member],
    confirm: [member],
    leave: [],
    cancel: [],
    accept: [],
    withdraw: [],
    pickup: [],
    complete: [],
  };
  for (const [action, given] of Object.entries(attempts)) {
    expect(await person[action](ride, ...given), action).toMatchObject({
      status: 404,
      text: missing.text,
    });
  }
}

onBothStores('who sees what', (world) => {
  test.each(
    STATUSES.flatMap(
      (status) =>
        [
          [status, false],
          [status, true],
        ] as const,
    ),
  )('on every route, of a ride that is %s, girlsOnly %s', async (status, girlsOnly) => {
    const scene = await stage(world, status, { girlsOnly });
    const ended = status === 'completed' || status === 'cancelled';
    const wantsDriver = status === 'open' || status === 'full';
    const search = status === 'open' || status === 'driver_assigned' ? ['search'] : [];
    const board = wantsDriver ? ['board', 'nearbyBoard'] : [];
    const left = ended ? [] : ['left'];

    await expectEverywhere(scene.creator, scene, 'phones', [ended ? 'history' : 'created']);
    await expectEverywhere(scene.member, scene, 'phones', [ended ? 'history' : 'joined']);
    if (!wantsDriver)
      await expectEverywhere(scene.driver, scene, 'phones', [ended ? 'history' : 'joined']);
    await expectEverywhere(scene.stranger, scene, 'names', search);
    await expectEverywhere(scene.leaver, scene, 'names', [...search, ...left]);
    await expectEverywhere(scene.removed, scene, 'route', left);
    await expectEverywhere(await world.person(driving()), scene, 'names', [...search, ...board]);

    const maleDriver = await world.driver();
    if (!girlsOnly) await expectEverywhere(maleDriver, scene, 'names', [...search, ...board]);
    else if (wantsDriver) await expectEverywhere(maleDriver, scene, 'route', board);
    else await expectHidden(maleDriver, scene);
    if (girlsOnly) await expectHidden(await world.man(), scene);
  });

  test('girls-only hides from every other gender, and from a driver whose car is too small', async () => {
    const scene = await stage(world, 'open', { girlsOnly: true, carSize: 7 });
    await expectHidden(await world.person({ gender: 'other' }), scene);
    await expectHidden(await world.person({ gender: 'prefer_not_to_say' }), scene);
    await expectHidden(await world.driver(5), scene);
    expect(await outcomeOf(scene.driver.join(scene.ride))).toBe('403 not_allowed');
  });

  test('girls-only wins over having left, been removed or ridden', async () => {
    const scene = await stage(world, 'open', { girlsOnly: true });
    const { ride, creator, member, leaver, driver } = scene;
    await ok(leaver.saveProfile({ gender: 'other' }));
    await expectHidden(leaver, scene);

    await ok(driver.accept(ride));
    await ok(creator.remove(ride, driver));
    await expectEverywhere(driver, scene, 'route', ['left']);
    await ok((await world.driver()).accept(ride));
    await expectHidden(driver, scene);

    await ok(creator.cancel(ride));
    await ok(member.saveProfile({ gender: 'other' }));
    await expectHidden(member, scene);
  });

  test.each(['creator', 'member', 'driver'])(
    'a block with its %s, either way, hides a ride until it is lifted',
    async (kind) => {
      const scene = await stage(world, 'driver_assigned');
      const [blocker, blocked] = [await world.woman(), await world.woman()];
      const socket = await listen(blocked);
      await socket.watch([scene.ride.id]);
      await Promise.all([ok(blocker.block(scene[kind])), ok(scene[kind].block(blocked))]);
      for (const person of [blocker, blocked]) await expectHidden(person, scene);

      await ok(scene.creator.edit(scene.ride, { note: `${scene.ride.note}!` }));
      await socket.hears(scene.ride, []);
      expect(await blocked.notices()).toEqual([]);
      await ok(blocker.unblock(scene[kind]));
      await expectEverywhere(blocker, scene, 'names', ['search']);
    },
  );

  test('a shared ride outlasts a block, and whoever then leaves sees only its route and cannot return', async () => {
    const scene = await stage(world, 'open');
    const { ride, creator, member, leaver } = scene;
    await Promise.all([ok(creator.block(member)), ok(leaver.block(member))]);
    await expectEverywhere(member, scene, 'phones', ['joined']);
    await expectEverywhere(leaver, scene, 'route', ['left']);
    expect(await leaver.view(ride)).toMatchObject({ viewer: 'left', viewerBarred: true });
    expect(await outcomeOf(leaver.join(ride))).toBe('403 not_allowed');

    await ok(creator.remove(ride, member));
    expect((await member.notices())[0].kind).toBe('you_were_removed');
  });

  test('the reply to an action shows what the person may see after it', async () => {
    const scene = await stage(world, 'open');
    const { ride, stranger, driver } = scene;
    expect((await stranger.join(ride)).text).toContain(scene.creator.profile.phone);
    expectSight(await ok(stranger.leave(ride)), scene, 'names');
    expectSight(await ok(driver.accept(ride)), scene, 'phones');
    await ok(driver.block(scene.member));
    expectSight(await ok(driver.withdraw(ride)), scene, 'route');
    await expectHidden(driver, scene);
  });

  test.each(['completed', 'cancelled'] as const)(
    'phones and the plate go 24 hours after a ride is %s',
    async (status) => {
      const scene = await stage(world, status);
      const endedAt = world.clock.in(0);
      // A later write to the ride must not start the 24 hours again.
      world.clock.advance(HOUR);
      await ok(scene.removed.deleteAccount());
      for (const person of [scene.creator, scene.member, scene.driver]) {
        world.clock.set(endedAt, DAY);
        await expectEverywhere(person, scene, 'phones', ['history']);
        world.clock.advance(1);
        await expectEverywhere(person, scene, 'names', ['history']);
      }
    },
  );

  test('events of a girls-only ride reach only those who may see it at that moment', async () => {
    const [creator, driver] = [await world.woman(), await world.driver()];
    const ride = await creator.newRide();
    const changer = await world.woman();
    const people = [await world.woman(), await world.man(), await world.driver(), driver, changer];
    const sockets = await Promise.all(people.map((person) => listen(person)));
    for (const socket of sockets) await socket.watch([ride.id]);
    const [woman, man, otherDriver, assigned, formerWoman] = sockets;
    const expectOnly = async (hearers, events) => {
      for (const socket of sockets)
        await socket.hears(ride, hearers.includes(socket) ? events : []);
    };

    await ok(creator.edit(ride, { girlsOnly: true }));
    await expectOnly([woman, otherDriver, assigned, formerWoman], ['ride.updated']);
    expect(man.heard).toEqual([{ event: 'watch.shortened', payload: { watching: [] } }]);
    await ok(changer.saveProfile({ gender: 'other' }));
    await ok(driver.accept(ride));
    await expectOnly([woman, assigned], ['ride.updated', 'driver.assigned']);
    await ok(creator.cancel(ride));
    await expectOnly([woman, assigned], ['ride.updated', 'ride.cancelled']);
    expect(await man.watch([ride.id])).toEqual(await man.watch([randomUUID()]));
  });
});
