import { expect, test } from 'vitest';
import { DAY } from '../fakes/clock';
import { badFieldsOf, ok } from '../support/http';
import { idsOf, inTurn } from '../support/lists';
import { onBothStores } from '../support/world';

onBothStores('Updates', (world) => {
  const updatesOf = (person, cursor = '') => ok(person.call(`GET /me/notices?cursor=${cursor}`));

  async function memberOfRides(count) {
    const [creator, member] = await inTurn(2, world.woman);
    const rides = await inTurn(count, async () => ok(member.join(await creator.newRide())));
    return { creator, member, rides };
  }

  test('come newest first in pages of 30, and are marked read up to one', async () => {
    const { creator, member, rides } = await memberOfRides(1);
    await inTurn(35, (index) => ok(creator.edit(rides[0], { note: `${index}` })));
    const first = await updatesOf(member);
    const second = await updatesOf(member, first.nextCursor);
    const ids = idsOf([...first.notices, ...second.notices]);
    expect([first.notices.length, second.nextCursor, first.unread]).toEqual([30, null, 35]);
    expect(ids).toEqual([...new Set(ids)].sort((a, b) => b - a));

    await ok(creator.call('POST /me/notices/read', { upTo: ids[0] }));
    await ok(member.call('POST /me/notices/read', { upTo: ids[2] }));
    const after = await updatesOf(member);
    expect(after.unread).toBe(2);
    expect(after.notices.slice(0, 4).map(({ read }) => read)).toEqual([false, false, true, true]);
  });

  test('name each unread cancellation until it is opened, however much came after it', async () => {
    const { creator, member, rides } = await memberOfRides(3);
    await ok(creator.cancel(rides[0]));
    await ok(creator.remove(rides[1], member));
    await inTurn(31, (index) => ok(creator.edit(rides[2], { note: `${index}` })));
    for (const ride of [rides[1], rides[0]]) {
      const { lostRide } = await updatesOf(member);
      expect(lostRide.rideId).toBe(ride.id);
      await ok(member.call(`POST /me/notices/${lostRide.id}/read`));
    }
    expect(await updatesOf(member)).not.toHaveProperty('lostRide');
    expect((await updatesOf(member)).unread).toBe(31);
  });

  test('stay for 30 days', async () => {
    const { creator } = await memberOfRides(1);
    const joins = async () =>
      (await creator.notices()).filter(({ kind }) => kind === 'member_joined');
    world.clock.advance(30 * DAY);
    await world.runJobs();
    expect(await joins()).toHaveLength(1);
    world.clock.advance(1);
    await world.runJobs();
    expect(await joins()).toEqual([]);
  });

  test('say “Someone” of a deleted account', async () => {
    const { creator, member } = await memberOfRides(1);
    await ok(member.deleteAccount());
    expect(await creator.notices()).toMatchObject([
      { body: expect.stringMatching(/^Someone left/), userId: null },
      { body: expect.stringMatching(/^Someone joined/), userId: null },
    ]);
  });

  test('refuse a cursor or an id that is none', async () => {
    const person = await world.woman();
    expect(await badFieldsOf(person.call(`GET /me/notices?cursor=${'9'.repeat(30)}`))).toEqual([
      'cursor',
    ]);
    expect(await badFieldsOf(person.call('POST /me/notices/read', { upTo: 1 }))).toEqual(['upTo']);
  });
});
