import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { DAY, HOUR, MINUTE } from '../fakes/clock';
import { ok, outcomeOf } from '../support/http';
import { inTurn, times } from '../support/lists';
import { stage } from '../support/scene';
import { holdRideLock } from '../support/sql';
import { onBothStores, setUpWorld } from '../support/world';

onBothStores('the timed job', (world) => {
  test.each([
    ['open', 'cancelled', 6],
    ['full', 'cancelled', 6],
    ['driver_assigned', 'cancelled', 6],
    ['in_progress', 'completed', 24],
  ] as const)('turns %s into %s %i hours after departure', async (status, ending, hours) => {
    const { ride, creator, member, driver } = await stage(world, status);
    world.clock.set(ride.departAt, hours * HOUR - 1);
    await world.runJobs();
    expect(await creator.view(ride)).toEqual(ride);

    world.clock.advance(1);
    await world.runJobs();
    expect(await creator.view(ride)).toEqual({
      ...ride,
      status: ending,
      updatedAt: world.clock.in(0),
      endedAt: world.clock.in(0),
    });
    expect(await member.segmentsWith(ride)).toEqual(['history']);
    expect(await outcomeOf(driver.accept(await creator.newRide()))).toBe('200');
  });

  test.each(['completed', 'cancelled'] as const)('leaves a %s ride alone', async (status) => {
    const { ride, creator } = await stage(world, status);
    world.clock.advance(20 * DAY);
    await world.runJobs();
    expect(await creator.view(ride)).toMatchObject({ status, updatedAt: ride.updatedAt });
  });

  test('deletes a ride over a day after it ended, if its people are all gone', async () => {
    const { ride, stranger, ...people } = await stage(world, 'completed');
    for (const person of Object.values(people)) await ok(person.deleteAccount());
    world.clock.advance(DAY);
    await world.runJobs();
    expect(await outcomeOf(stranger.read(ride))).toBe('200');
    world.clock.advance(1);
    await world.runJobs();
    expect(await outcomeOf(stranger.read(ride))).toBe('404 not_available');
  });

  test.each(['creator', 'member', 'driver'])(
    'keeps a ride for its %s when the rest are gone',
    async (kind) => {
      const { ride, [kind]: last, ...others } = await stage(world, 'completed');
      for (const person of Object.values(others)) await ok(person.deleteAccount());
      world.clock.advance(20 * DAY);
      await world.runJobs();
      expect(await last.segmentsWith(ride)).toEqual(['history']);
    },
  );

  test('runs by itself every minute', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const server = await world.anotherServer();
    await server.runJobs();
    const creator = await server.woman();
    await inTurn(2, async () => {
      const ride = await creator.newRide();
      world.clock.advance(7 * HOUR);
      vi.advanceTimersByTime(MINUTE);
      await expect.poll(() => creator.view(ride)).toMatchObject({ status: 'cancelled' });
    });
  });
});

describe('the timed job on a shared database', () => {
  const world = setUpWorld('postgres');

  test('servers that start together after downtime end each ride once', async () => {
    const creator = await world.woman();
    await inTurn(25, () => creator.newRide());
    world.clock.advance(9 * DAY);
    const servers = await Promise.all(times(3, () => world.anotherServer()));

    await Promise.all(servers.map((server) => server.runJobs()));
    expect((await creator.notices()).map(({ kind }) => kind)).toEqual(
      times(25, () => 'ride_closed'),
    );
    expect((await creator.list('history')).map(({ status }) => status)).toEqual(
      times(25, () => 'cancelled'),
    );
  });

  test('a ride whose lock is stuck holds up no other, and ends on the next run', async () => {
    const creator = await world.woman();
    const [stuck, free] = await inTurn(2, (index) =>
      creator.newRide({ departAt: world.clock.in(HOUR + index) }),
    );
    const lock = await holdRideLock(world.databaseUrl, stuck);
    world.clock.advance(DAY);
    await world.runJobs();
    expect((await creator.view(free)).status).toBe('cancelled');
    await lock.release();
    await world.runJobs();
    expect((await creator.view(stuck)).status).toBe('cancelled');
  });
});
