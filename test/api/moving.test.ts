import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok, outcomeOf } from '../support/http';
import { inTurn } from '../support/lists';
import { seatsOf } from '../support/person';
import { onBothStores } from '../support/world';

onBothStores('moving to another ride', (world) => {
  async function twoRides() {
    const [mover, host] = await inTurn(2, world.woman);
    const [own, wanted] = [await mover.newRide(), await host.newRide()];
    const seats = async () => (await Promise.all([own, wanted].map(mover.view))).map(seatsOf);
    return { mover, host, own, wanted, seats };
  }

  test('joins it and cancels one’s own, and a repeat changes nothing', async () => {
    const { mover, own, wanted, seats } = await twoRides();
    await ok(mover.move(wanted, own, 2));
    expect(await seats()).toEqual(['1/4 cancelled', '3/4 open']);
    const another = await mover.newRide();
    await ok(mover.move(wanted, another, 2));
    expect(await mover.view(another)).toEqual(another);
  });

  test('a refused join leaves one’s own ride', async () => {
    const { mover, own, wanted, seats } = await twoRides();
    expect(await outcomeOf(mover.move(wanted, own, 4))).toBe('409 seats_taken');
    expect(await seats()).toEqual(['1/4 open', '1/4 open']);
  });

  test.each(['join', 'accept'])(
    'is refused whole after someone’s %s of one’s own',
    async (action) => {
      const { mover, own, wanted, seats } = await twoRides();
      const joined = await ok((await world.driver())[action](own));
      expect(await outcomeOf(mover.move(wanted, own))).toBe('409 ride_locked');
      expect(await seats()).toEqual([seatsOf(joined), '1/4 open']);
    },
  );

  test('gives up nobody else’s ride', async () => {
    const { mover, host, wanted, seats } = await twoRides();
    for (const other of [wanted, await host.newRide(), { id: randomUUID() }])
      expect(await outcomeOf(mover.move(wanted, other))).toBe('403 not_allowed');
    expect(await seats()).toEqual(['1/4 open', '1/4 open']);
  });
});
