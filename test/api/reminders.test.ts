import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../fakes/clock';
import { ok } from '../support/http';
import { inTurn } from '../support/lists';
import { onBothStores } from '../support/world';

const TIMED = ['driver_wanted', 'reminder', 'completion_due'];

onBothStores('timed notices', (world) => {
  const timedOf = async (person) =>
    (await person.notices())
      .map(({ kind }) => kind)
      .filter((kind) => TIMED.includes(kind))
      .reverse();

  async function sharedRide(departsIn) {
    const [creator, member] = await inTurn(2, world.woman);
    const ride = await ok(
      member.join(await creator.newRide({ departAt: world.clock.in(departsIn) })),
    );
    return { creator, member, ride };
  }

  async function reach(ride, offset, servers = [world]) {
    world.clock.set(ride.departAt, offset);
    await Promise.all(servers.map((server) => server.runJobs()));
  }

  test('each goes once, at its time, however many servers run', async () => {
    const servers = [world, await world.anotherServer()];
    const { creator, member, ride } = await sharedRide(DAY);
    for (const [sent, offset] of [-12 * HOUR, -HOUR, 2 * HOUR].entries()) {
      await reach(ride, offset - 1, servers);
      expect(await timedOf(creator)).toEqual(TIMED.slice(0, sent));
      await inTurn(2, () => reach(ride, offset, servers));
      expect(await timedOf(creator)).toEqual(TIMED.slice(0, sent + 1));
    }
    expect(await timedOf(member)).toEqual(['driver_wanted', 'reminder']);
    expect(await member.view(ride)).toEqual(ride);
  });

  test('none goes that fell due before the ride was posted, or that is no longer true', async () => {
    const { creator, ride } = await sharedRide(11 * HOUR);
    await reach(ride, -10 * HOUR);
    await reach(ride, MINUTE);
    expect(await timedOf(creator)).toEqual([]);
  });

  test('a ride with a driver asks for none, reminds him too, and once under way nudges nobody', async () => {
    const [{ creator, ride }, driver] = [await sharedRide(DAY), await world.driver()];
    await ok(driver.accept(ride));
    for (const offset of [-12 * HOUR, -HOUR]) await reach(ride, offset);
    await ok(driver.pickup(ride));
    await reach(ride, 2 * HOUR);
    for (const person of [creator, driver]) expect(await timedOf(person)).toEqual(['reminder']);
  });

  test('a ride that is put off is reminded of again, and one that is only nudged is not', async () => {
    const creator = await world.woman();
    const ride = await creator.newRide({ departAt: world.clock.in(2 * HOUR), needsDriver: false });
    await reach(ride, -50 * MINUTE);
    await reach(
      await ok(creator.edit(ride, { departAt: world.clock.in(55 * MINUTE) })),
      -55 * MINUTE,
    );
    expect(await timedOf(creator)).toEqual(['reminder']);
    await reach(await ok(creator.edit(ride, { departAt: world.clock.in(DAY) })), -HOUR);
    expect(await timedOf(creator)).toEqual(['reminder', 'reminder']);
  });
});
