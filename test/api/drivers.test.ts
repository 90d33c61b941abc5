import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../fakes/clock';
import { CAMPUS, moved } from '../support/geo';
import { ok, outcomeOf, tally } from '../support/http';
import { idsOf, inTurn } from '../support/lists';
import { driving } from '../support/people';
import { seatsOf } from '../support/person';
import { stage } from '../support/scene';
import { onBothStores } from '../support/world';

const boardOf = async (driver, near?) => idsOf((await ok(driver.board(near))).rides);

onBothStores('driving', (world) => {
  test('a ride goes from accepted to done, and into the History of those on it', async () => {
    const { ride, creator, member, leaver, removed, driver } = await stage(world, 'open');
    expect(await ok(driver.accept(ride))).toMatchObject({
      status: 'driver_assigned',
      viewer: 'driver',
    });
    const { name, phone, vehicle } = driver.profile;
    expect((await member.view(ride)).driver).toEqual({
      userId: driver.id,
      name,
      contact: { phone, whatsapp: true },
      confirmed: true,
      vehicle,
    });
    expect(await driver.segmentsWith(ride)).toEqual(['joined']);
    expect(seatsOf(await ok(driver.pickup(ride)))).toBe('2/4 in_progress');
    expect(seatsOf(await ok(driver.complete(ride)))).toBe('2/4 completed');
    for (const person of [creator, member, driver])
      expect(await person.segmentsWith(ride)).toEqual(['history']);
    for (const person of [leaver, removed]) expect(await person.segmentsWith(ride)).toEqual([]);
  });

  test.each([
    [5, 5, '200'],
    [7, 5, '200'],
    [7, 7, '200'],
    [5, 7, '403 not_allowed'],
  ] as const)('a %i-seat vehicle for a %i-seater: %s', async (seats, carSize, outcome) => {
    const ride = await (await world.woman()).newRide({ carSize });
    expect(await outcomeOf((await world.driver(seats)).accept(ride))).toBe(outcome);
  });

  test('a ride that needs no driver takes none', async () => {
    const ride = await (await world.woman()).newRide({ needsDriver: false });
    expect(await outcomeOf((await world.driver()).accept(ride))).toBe('409 ride_closed');
  });

  test('a driver may ride as a passenger, but is never both on one ride', async () => {
    const [owner, other] = [await world.driver(), await world.driver()];
    const ride = await owner.newRide();
    expect(await outcomeOf(owner.accept(ride))).toBe('403 not_allowed');
    await ok(other.join(ride));
    expect(await outcomeOf(other.accept(ride))).toBe('403 not_allowed');
    await ok(other.leave(ride));
    await ok(other.accept(ride));
    expect(await outcomeOf(other.join(ride))).toBe('403 not_allowed');
    expect(await other.segmentsWith(ride)).toEqual(['joined']);
  });

  test.each([
    ['withdraws', 'driver_assigned', ({ driver, ride }) => driver.withdraw(ride)],
    ['is removed', 'driver_assigned', ({ creator, driver, ride }) => creator.remove(ride, driver)],
    ['has it cancelled', 'driver_assigned', ({ creator, ride }) => creator.cancel(ride)],
    ['completes it', 'in_progress', ({ driver, ride }) => driver.complete(ride)],
  ] as const)('a driver holds one ride until he %s', async (_how, status, letGo) => {
    const scene = await stage(world, status);
    const next = await scene.stranger.newRide({ departAt: world.clock.in(DAY) });
    expect(await outcomeOf(scene.driver.accept(next))).toBe('409 driver_busy');
    await ok(letGo(scene));
    expect(await outcomeOf(scene.driver.accept(next))).toBe('200');
  });

  test('accepts that arrive together make one assignment', async () => {
    const creator = await world.woman();
    const [shared, ...rides] = await inTurn(3, () => creator.newRide());
    const [keen, ...rivals] = await inTurn(3, () => world.driver());
    expect(await tally(rides.map((ride) => keen.accept(ride)))).toEqual({
      200: 1,
      '409 driver_busy': 1,
    });
    expect(await tally(rivals.map((rival) => rival.accept(shared)))).toEqual({
      200: 1,
      '409 driver_taken': 1,
    });
  });

  test.each(['open', 'full'] as const)(
    'a late withdrawal leaves the ride %s for another driver',
    async (status) => {
      const { ride, driver } = await stage(world, status);
      await ok(driver.accept(ride));
      world.clock.set(ride.departAt, 2 * HOUR);
      expect(await ok(driver.withdraw(ride))).toMatchObject({
        status,
        driver: null,
        viewer: 'none',
      });
      expect(await driver.segmentsWith(ride)).toEqual([]);
      expect(await outcomeOf((await world.driver()).accept(ride))).toBe('200');
    },
  );

  test('pickup opens one hour before departure', async () => {
    const { ride, driver } = await stage(world, 'driver_assigned', {
      departAt: world.clock.in(DAY),
    });
    world.clock.set(ride.departAt, -HOUR - 1);
    expect(await outcomeOf(driver.pickup(ride))).toBe('409 ride_closed');
    world.clock.advance(1);
    expect(await outcomeOf(driver.pickup(ride))).toBe('200');
  });

  test.each(['open', 'full', 'driver_assigned'] as const)(
    'the creator completes a ride that is %s from its departure on',
    async (status) => {
      const { ride, creator } = await stage(world, status);
      world.clock.set(ride.departAt, -1);
      expect(await outcomeOf(creator.complete(ride))).toBe('409 ride_closed');
      world.clock.advance(1);
      expect((await ok(creator.complete(ride))).status).toBe('completed');
    },
  );

  test('the Driver Board lists what this driver could accept, soonest first', async () => {
    const [creator, driver, rival] = [
      await world.woman(),
      await world.driver(5),
      await world.driver(),
    ];
    const at = (hours, plan?) =>
      creator.newRide({ departAt: world.clock.in(hours * HOUR), ...plan });
    const [left, girlsOnly] = [await at(4), await at(3, { girlsOnly: true })];
    const [full, open] = [await at(2, { partySize: 4 }), await at(1)];
    const [seated, removed, taken, cancelled] = await inTurn(4, () => at(5));
    await at(5, { carSize: 7 });
    await at(5, { needsDriver: false });
    await driver.newRide();
    for (const ride of [left, seated, removed]) await ok(driver.join(ride));
    await ok(driver.leave(left));
    await ok(creator.remove(removed, driver));
    await ok(rival.accept(taken));
    await ok(creator.cancel(cancelled));

    expect(await boardOf(driver)).toEqual(idsOf([open, full, girlsOnly, left]));
    expect(await boardOf(driver, CAMPUS)).toEqual(idsOf([open, full, girlsOnly, left]));
    expect(await outcomeOf(creator.board())).toBe('403 not_allowed');
  });

  test('the Driver Board reaches 50 km, and 30 minutes past departure', async () => {
    const [ride, driver] = [await (await world.woman()).newRide(), await world.driver()];
    world.clock.set(ride.departAt, 30 * MINUTE);
    expect(await boardOf(driver)).toEqual([ride.id]);
    expect(await boardOf(driver, moved(CAMPUS, 50_000, 120))).toEqual([ride.id]);
    expect(await boardOf(driver, moved(CAMPUS, 50_000.01, 120))).toEqual([]);
    world.clock.advance(1);
    expect(await boardOf(driver)).toEqual([]);
    expect(await boardOf(driver, CAMPUS)).toEqual([]);
  });

  test('the driver card follows the vehicle until the ride ends, and History keeps that one', async () => {
    const { ride, member, driver } = await stage(world, 'in_progress');
    const vehicle = { make: 'Ertiga', plate: 'KA 01 SPARE', seats: 7 };
    await ok(driver.saveProfile({ vehicle }));
    expect((await member.view(ride)).driver.vehicle).toEqual(vehicle);
    await ok(driver.complete(ride));
    for (const change of [driving(5), { role: 'passenger', vehicle: null }]) {
      await ok(driver.saveProfile(change));
      expect((await member.view(ride)).driver.vehicle).toEqual(vehicle);
    }
    expect(await driver.segmentsWith(ride)).toEqual(['history']);
  });
});
