import { expect, test } from 'vitest';
import { HOUR } from '../fakes/clock';
import { ok, outcomeOf } from '../support/http';
import { inTurn } from '../support/lists';
import { onBothStores } from '../support/world';

onBothStores('the numbers of a girls-only ride', (world) => {
  async function withNewcomers(plan = {}) {
    const [[creator, first, second], driver] = [await inTurn(3, world.woman), await world.driver()];
    const ride = await creator.newRide({ girlsOnly: true, ...plan });
    const replies = [await first.join(ride), await second.join(ride), await driver.accept(ride)];
    const people = { creator, first, second, driver };
    async function numbersOf(viewer) {
      const text = (await viewer.read(ride)).text + (await viewer.page('joined')).text;
      return Object.keys(people).filter(
        (name) => people[name] !== viewer && text.includes(people[name].profile.phone),
      );
    }
    return { ride, replies, numbersOf, ...people };
  }

  test('a newcomer has the seat or the job, and no passenger’s number until she is confirmed', async () => {
    const { ride, replies, numbersOf, creator, first, second, driver } = await withNewcomers();
    for (const { text } of replies) expect(text).not.toContain(creator.profile.phone);
    expect(await numbersOf(creator)).toEqual(['first', 'second', 'driver']);
    expect(await numbersOf(first)).toEqual(['driver']);
    expect(await numbersOf(driver)).toEqual([]);
    expect(await first.view(ride)).toMatchObject({
      viewerConfirmed: false,
      members: [{ confirmed: true }, { confirmed: false }, { confirmed: false }],
      driver: { confirmed: false },
    });

    await inTurn(2, () => ok(creator.confirm(ride, first)));
    await ok(first.party(ride, 2));
    await ok(first.confirm(ride, driver));
    expect(await numbersOf(first)).toEqual(['creator', 'second', 'driver']);
    expect(await numbersOf(driver)).toEqual(['creator', 'first', 'second']);
    expect(await numbersOf(second)).toEqual(['driver']);
    expect(
      (await first.notices()).filter(({ kind }) => kind === 'you_were_confirmed'),
    ).toHaveLength(1);
  });

  test('only a confirmed passenger confirms, and only someone on the ride', async () => {
    const { ride, creator, first, second, driver } = await withNewcomers();
    await ok(creator.confirm(ride, driver));
    const stranger = await world.woman();
    for (const [who, whom] of [
      [first, first],
      [first, second],
      [first, creator],
      [driver, first],
      [stranger, first],
      [creator, stranger],
    ])
      expect(await outcomeOf(who.confirm(ride, whom))).toBe('403 not_allowed');
  });

  test('leaving or withdrawing ends it, and it can be given until the ride ends', async () => {
    const { ride, numbersOf, creator, first, second, driver } = await withNewcomers();
    for (const person of [first, driver]) await ok(creator.confirm(ride, person));
    for (const act of [first.leave, first.join, driver.withdraw, driver.accept, driver.pickup])
      await ok(act(ride));
    expect([await numbersOf(first), await numbersOf(driver)]).toEqual([['driver'], []]);

    await ok(creator.confirm(ride, first));
    await ok(driver.complete(ride));
    expect(await outcomeOf(creator.confirm(ride, second))).toBe('409 ride_closed');
    expect(await numbersOf(second)).toEqual(['driver']);
  });

  test('a driver who accepted before the ride turned girls only needs confirming too', async () => {
    const [creator, driver] = [await world.woman(), await world.driver()];
    const ride = await ok(driver.accept(await creator.newRide()));
    expect(ride.driver.confirmed).toBe(true);
    await ok(creator.edit(ride, { girlsOnly: true }));
    expect((await driver.view(ride)).members[0].contact).toBeNull();
  });

  test('the notice and the reminder tell each side what to do', async () => {
    const { ride, creator, first } = await withNewcomers({ departAt: world.clock.in(2 * HOUR) });
    expect((await creator.notices())[0].body).toContain('until you confirm them');
    world.clock.set(ride.departAt, -HOUR);
    await world.runJobs();
    expect((await creator.notices())[0]).toMatchObject({
      kind: 'reminder',
      body: expect.stringContaining('until you confirm them'),
    });
    expect((await first.notices())[0]).toMatchObject({
      kind: 'reminder',
      body: expect.stringContaining('confirms you'),
    });
  });
});
