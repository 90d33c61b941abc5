import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../fakes/clock';
import { AIRPORT, CAMPUS, STATION } from '../support/geo';
import { badFieldsOf, ok, outcomeOf, tally } from '../support/http';
import { idsOf, inTurn, times } from '../support/lists';
import { onBothStores } from '../support/world';

onBothStores('looking for a ride', (world) => {
  async function foundFor(person) {
    await world.runJobs();
    return (await person.notices())
      .filter(({ kind }) => kind === 'ride_found')
      .map(({ rideId }) => rideId)
      .reverse();
  }

  async function looker(search?, person?) {
    person ??= await world.woman();
    await world.runJobs();
    await ok(person.setAlert(search));
    return person;
  }

  const post = async (plan?) => (await world.woman()).newRide(plan);

  test('an alert is saved once, listed, and removed only by its owner', async () => {
    const [person, other] = await inTurn(2, world.woman);
    const [first, repeat] = await inTurn(2, () => person.setAlert());
    const alert = {
      id: first.body.id,
      pickup: CAMPUS,
      destination: AIRPORT,
      time: person.plan().departAt,
      seats: 1,
    };
    expect([first, repeat]).toMatchObject([
      { status: 201, body: alert },
      { status: 200, body: alert },
    ]);
    await ok(other.call(`DELETE /me/alerts/${alert.id}`));
    expect(await person.alerts()).toEqual([alert]);
    await inTurn(2, () => ok(person.call(`DELETE /me/alerts/${alert.id}`)));
    expect(await person.alerts()).toEqual([]);
  });

  test('a person has ten alerts, for times that are still to come', async () => {
    const person = await world.woman();
    expect(await badFieldsOf(person.setAlert({ time: world.clock.in(0) }))).toEqual(['time']);
    const alerts = times(12, (index) => person.setAlert({ time: world.clock.in(HOUR - index) }));
    expect(await tally(alerts)).toEqual({ 201: 10, '409 alert_limit': 2 });
    world.clock.advance(HOUR);
    expect(await person.alerts()).toEqual([]);
    expect(await outcomeOf(person.setAlert())).toBe('201');
  });

  test.each(['post', 'join'])(
    'an alert goes when its owner %ss a ride that fits it',
    async (action) => {
      const person = await looker({ time: world.clock.in(2 * HOUR) });
      const other = await ok(person.setAlert({ destination: STATION }));
      await ok(action === 'post' ? person.create() : person.join(await post()));
      expect(await person.alerts()).toEqual([other]);
    },
  );

  test('a creator who is alone hears of a near ride without being asked, and by itself', async () => {
    const creator = await world.woman();
    await creator.newRide();
    const later = await post({ departAt: world.clock.in(70 * MINUTE) });
    await expect.poll(creator.notices).toMatchObject([{ kind: 'ride_found', rideId: later.id }]);
  });

  test('an edit or a freed seat tells those whom it newly suits, and each of them once', async () => {
    const [creator, member] = await inTurn(2, world.woman);
    const ride = await creator.newRide({ partySize: 2, girlsOnly: true });
    await ok(member.join(ride));
    const [couple, single, man] = [
      await looker({ seats: 2 }),
      await looker(),
      await looker({}, await world.man()),
    ];

    await ok(member.leave(ride));
    expect(await foundFor(couple)).toEqual([ride.id]);
    await ok(member.join(ride));
    await ok(member.leave(ride));
    expect(await Promise.all([couple, single, man].map(foundFor))).toEqual([[ride.id], [], []]);

    const moved = await creator.newRide({ departAt: world.clock.in(DAY) });
    expect(await foundFor(man)).toEqual([]);
    await ok(creator.edit(moved, { departAt: world.clock.in(HOUR) }));
    expect(await foundFor(man)).toEqual([moved.id]);
  });

  test('a ride tells the ten who are nearest in time', async () => {
    const lookers = await inTurn(12, (index) =>
      looker({ time: world.clock.in((31 + index) * MINUTE) }),
    );
    await post();
    expect((await Promise.all(lookers.map(foundFor))).map(({ length }) => length)).toEqual([
      ...times(10, () => 1),
      0,
      0,
    ]);
  });

  test('for one trip, a person hears of one ride from a creator, and of five a day', async () => {
    const departAt = world.clock.in(3 * DAY);
    const [person, keen] = [await looker({ time: departAt }), await world.woman()];
    const [first] = await inTurn(3, () => keen.newRide({ departAt }));
    const others = await inTurn(6, () => post({ departAt }));
    expect(await foundFor(person)).toEqual(idsOf([first, ...others.slice(0, 4)]));

    world.clock.advance(DAY);
    await keen.newRide({ departAt });
    const next = await post({ departAt });
    expect((await foundFor(person)).slice(5)).toEqual([next.id]);
  });

  test('near rides are the 20 nearest in time, and leave out the matches', async () => {
    const creator = await world.woman();
    const rides = await inTurn(23, (index) =>
      creator.newRide({ departAt: world.clock.in((60 + index) * MINUTE) }),
    );
    const { rides: near } = await ok((await world.man()).nearby());
    expect(idsOf(near)).toEqual(idsOf(rides.slice(1, 21)));
    expect(near[0]).toMatchObject({ minutesApart: 31, destinationMeters: 0, pickupMeters: 0 });
  });
});
