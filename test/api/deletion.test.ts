import { describe, expect, test } from 'vitest';
import { addPasskey } from '../support/authenticator';
import { requestCode, signInByCode } from '../support/codes';
import { ok, outcomeOf } from '../support/http';
import { driving } from '../support/people';
import { seatsOf } from '../support/person';
import { stage } from '../support/scene';
import { dumpOf, expectEveryRideSound } from '../support/sql';
import { onBothStores, setUpWorld } from '../support/world';

onBothStores('deleting an account', (world) => {
  test.each([
    ['creator', 'open', '1/4 cancelled'],
    ['creator', 'full', '1/4 cancelled'],
    ['creator', 'driver_assigned', '1/4 cancelled'],
    ['creator', 'in_progress', '1/4 in_progress'],
    ['creator', 'completed', '1/4 completed'],
    ['member', 'full', '3/4 open'],
    ['member', 'driver_assigned', '1/4 driver_assigned'],
    ['member', 'in_progress', '1/4 in_progress'],
    ['member', 'cancelled', '1/4 cancelled'],
    ['leaver', 'open', '2/4 open'],
    ['removed', 'open', '2/4 open'],
    ['driver', 'driver_assigned', '2/4 open'],
    ['driver', 'in_progress', '2/4 in_progress'],
    ['driver', 'completed', '2/4 completed'],
  ] as const)('the %s of a ride that is %s leaves it %s', async (kind, status, seats) => {
    const scene = await stage(world, status);
    const [person, witness] = [scene[kind], kind === 'creator' ? scene.member : scene.creator];
    expect(await outcomeOf(person.deleteAccount())).toBe('204');
    expect(await outcomeOf(person.call('GET /me'))).toBe('401 unauthenticated');

    const { body, text } = await witness.read(scene.ride);
    expect(seatsOf(body)).toBe(seats);
    expect(body.note).toBe(kind === 'creator' ? '' : 'Blue suitcase');
    expect(text).not.toContain(person.id);
    const upcoming = kind === 'creator' ? 'joined' : 'created';
    expect(await witness.segmentsWith(scene.ride)).toEqual([
      /cancelled|completed/.test(seats) ? 'history' : upcoming,
    ]);
  });

  test.each([
    ['creator', 'driver'],
    ['driver', 'creator'],
  ])('a ride under way that loses its %s is completed by its %s', async (gone, remaining) => {
    const scene = await stage(world, 'in_progress');
    await ok(scene[gone].deleteAccount());
    expect((await ok(scene[remaining].complete(scene.ride))).status).toBe('completed');
    expect(await scene.member.segmentsWith(scene.ride)).toEqual(['history']);
  });

  test('the address starts afresh afterwards, and can be deleted before Profile Setup', async () => {
    const { creator } = await stage(world, 'open', { girlsOnly: true });
    await ok(creator.deleteAccount());
    const reborn = await signInByCode(world, creator.email);
    expect(reborn.id).not.toBe(creator.id);
    expect(reborn.profile).toBeNull();
    expect(await outcomeOf(reborn.deleteAccount())).toBe('204');
  });
});

describe('the database after a deletion', () => {
  const world = setUpWorld('postgres');

  test('holds nothing of the person in any table', async () => {
    const [person, other] = [await world.person(driving()), await world.driver()];
    await addPasskey(person);
    await ok(person.call('POST /auth/passkey/register/options'));
    await ok(person.call('PUT /me/push-device', { deviceInterest: 'her-own-phone' }));
    await requestCode(world, person.email);

    const pasts = [
      [],
      ['join'],
      ['join', 'leave'],
      ['accept', 'pickup', 'complete'],
      ['accept', 'pickup'],
    ];
    const removedFrom = await other.newRide();
    await ok(person.accept(removedFrom));
    await ok(other.remove(removedFrom, person));
    for (const steps of pasts) {
      const [own, theirs] = [
        await person.newRide({ note: 'Flat 4B, green door' }),
        await other.newRide(),
      ];
      for (const step of steps) await Promise.all([ok(other[step](own)), ok(person[step](theirs))]);
    }

    const { name, phone, vehicle } = person.profile;
    const traces = [
      person.id,
      person.email,
      name,
      phone,
      vehicle.plate,
      'green door',
      'her-own-phone',
    ];
    const tracesIn = (dump) => traces.filter((trace) => dump.includes(trace));
    expect(tracesIn(await dumpOf(world.databaseUrl))).toEqual(traces);
    await ok(person.deleteAccount());
    expect(tracesIn(await dumpOf(world.databaseUrl))).toEqual([]);
    expect(await other.list('history')).toHaveLength(3);
    await expectEveryRideSound(world.databaseUrl);
  });
});
