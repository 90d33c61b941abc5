import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../fakes/clock';
import { ok, outcomeOf, tally } from '../support/http';
import { inTurn, times } from '../support/lists';
import { driving } from '../support/people';
import { seatsOf } from '../support/person';
import { stage } from '../support/scene';
import { onBothStores } from '../support/world';

onBothStores('taking and giving up seats', (world) => {
  test('a join shows at once in the ride, the search and My Rides', async () => {
    const [creator, joiner, searcher] = await inTurn(3, world.woman);
    const ride = await creator.newRide();
    world.clock.advance(MINUTE);
    expect(await ok(joiner.join(ride, 2))).toMatchObject({
      viewer: 'joined',
      othersEverJoined: true,
      createdAt: ride.createdAt,
      updatedAt: world.clock.in(0),
      members: [
        { userId: creator.id, partySize: 1, isCreator: true },
        { userId: joiner.id, partySize: 2, isCreator: false },
      ],
    });
    expect((await ok(searcher.search())).rides.map(seatsOf)).toEqual(['3/4 open']);
    expect((await joiner.list('joined')).map(seatsOf)).toEqual(['3/4 open']);
    expect((await creator.list('created')).map(seatsOf)).toEqual(['3/4 open']);
  });

  test('of two parties of 2 after the last two seats, one gets in', async () => {
    const [creator, ...joiners] = await inTurn(3, world.woman);
    const ride = await creator.newRide({ partySize: 2 });
    const replies = await Promise.all(joiners.map((joiner) => joiner.join(ride, 2)));
    expect(await tally(replies)).toEqual({ 200: 1, '409 seats_taken': 1 });
    expect(replies.find(({ status }) => status === 409).body.message).toBe('Seats just taken');
    expect(seatsOf(await creator.view(ride))).toBe('4/4 full');
  });

  test('repeating the join that filled the ride is no refusal, even after departure', async () => {
    const [creator, joiner] = await inTurn(2, world.woman);
    const ride = await creator.newRide();
    expect(await tally(times(4, () => joiner.join(ride, 3)))).toEqual({ 200: 4 });
    const joined = await joiner.view(ride);
    expect(seatsOf(joined)).toBe('4/4 full');
    expect(await outcomeOf(joiner.join(ride, 2))).toBe('409 already_joined');
    world.clock.advance(HOUR);
    expect(await ok(joiner.join(ride, 3))).toEqual(joined);
    expect(await ok(joiner.party(ride, 3))).toEqual(joined);
  });

  test('joining and party changes end at departure, and leaving does not', async () => {
    const [creator, punctual, late] = await inTurn(3, world.woman);
    const ride = await creator.newRide();
    world.clock.set(ride.departAt);
    await ok(punctual.join(ride));
    await ok(punctual.party(ride, 2));
    world.clock.advance(1);
    expect(await outcomeOf(late.join(ride))).toBe('409 ride_closed');
    expect(await outcomeOf(punctual.party(ride, 1))).toBe('409 ride_closed');
    expect(seatsOf(await ok(punctual.leave(ride)))).toBe('1/4 open');
  });

  test('a party grows and shrinks, and keeps its seats when the new size does not fit', async () => {
    const { ride, creator, member } = await stage(world, 'open');
    expect(seatsOf(await ok(member.party(ride, 3)))).toBe('4/4 full');
    expect(await outcomeOf(member.party(ride, 4))).toBe('409 seats_taken');
    expect(await outcomeOf(creator.party(ride, 2))).toBe('409 seats_taken');
    expect((await member.view(ride)).members.map(({ partySize }) => partySize)).toEqual([1, 3]);
    expect(seatsOf(await ok(member.party(ride, 1)))).toBe('2/4 open');
    expect(seatsOf(await ok(creator.party(ride, 2)))).toBe('3/4 open');
  });

  test('leaving twice at once frees the seats once, and the leaver may come back', async () => {
    const [creator, joiner] = await inTurn(2, world.woman);
    const ride = await creator.newRide();
    await ok(joiner.join(ride, 2));
    const left = await Promise.all(times(2, () => ok(joiner.leave(ride))));
    expect(left.map(seatsOf)).toEqual(['1/4 open', '1/4 open']);
    expect(await joiner.segmentsWith(ride)).toEqual(['left']);
    expect(seatsOf(await ok(joiner.join(ride, 1)))).toBe('2/4 open');
    expect(await joiner.segmentsWith(ride)).toEqual(['joined']);
    expect((await creator.view(ride)).leavers).toEqual([]);
  });

  test('a ride with a driver keeps its status as it fills and frees', async () => {
    const { ride, member, stranger, leaver } = await stage(world, 'driver_assigned');
    expect(seatsOf(await ok(stranger.join(ride, 2)))).toBe('4/4 driver_assigned');
    expect(await outcomeOf(leaver.join(ride))).toBe('409 seats_taken');
    expect(seatsOf(await ok(member.leave(ride)))).toBe('3/4 driver_assigned');
  });

  test('one person may be on two rides at the same time', async () => {
    const [creator, joiner] = await inTurn(2, world.woman);
    await inTurn(2, async () => ok(joiner.join(await creator.newRide())));
    expect(await joiner.list('joined')).toHaveLength(2);
  });

  test.each([
    ['a member', ['join']],
    ['a leaver', ['join', 'leave']],
    ['the driver', ['accept']],
    ['a leaver who became the driver', ['join', 'leave', 'accept']],
  ])('%s, once removed, can neither join nor drive', async (_who, steps) => {
    const [creator, person] = [await world.woman(), await world.person(driving())];
    const ride = await creator.newRide({ partySize: 3 });
    for (const step of steps) await ok(person[step](ride));

    const after = await ok(creator.remove(ride, person));
    expect(after).toMatchObject({ status: 'open', seatsTaken: 3, driver: null, leavers: [] });
    world.clock.advance(MINUTE);
    expect(await ok(creator.remove(ride, person))).toEqual(after);
    expect(await outcomeOf(person.join(ride))).toBe('403 not_allowed');
    expect(await outcomeOf(person.accept(ride))).toBe('403 not_allowed');
    expect((await person.view(ride)).viewer).toBe('removed');
    expect(await person.segmentsWith(ride)).toEqual(['left']);
  });

  test('the creator cannot remove herself or someone who was never on the ride', async () => {
    const { ride, creator, stranger } = await stage(world, 'open');
    for (const whom of [creator, stranger, { id: randomUUID() }, { id: 'nobody' }]) {
      expect(await outcomeOf(creator.remove(ride, whom))).toBe('403 not_allowed');
    }
    expect(await outcomeOf(stranger.join(ride))).toBe('200');
  });
});
