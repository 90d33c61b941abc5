import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../fakes/clock';
import { AIRPORT, CAMPUS, moved, STATION } from '../support/geo';
import { badFieldsOf, ok, outcomeOf } from '../support/http';
import { idsOf, inTurn } from '../support/lists';
import { driving } from '../support/people';
import { seatsOf } from '../support/person';
import { stage } from '../support/scene';
import { onBothStores } from '../support/world';

const ROUTE_AND_TIME = ['pickup', 'destination', 'departAt'];
const CAR = ['carSize', 'needsDriver'];

onBothStores('editing a ride', (world) => {
  test.each([
    ['the creator is alone', [], []],
    ['someone has joined', ['join'], [...ROUTE_AND_TIME, 'girlsOnly']],
    ['someone joined and left', ['join', 'leave'], ['girlsOnly']],
    ['a driver is assigned', ['accept'], [...ROUTE_AND_TIME, ...CAR]],
    ['a driver came and went', ['accept', 'withdraw'], []],
  ])('which fields are locked when %s', async (_when, steps, locked) => {
    const changes = {
      pickup: STATION,
      destination: STATION,
      departAt: world.clock.in(HOUR),
      carSize: 7,
      needsDriver: false,
      girlsOnly: true,
      note: 'Two bags',
    };
    const creator = await world.woman();
    for (const [field, value] of Object.entries(changes)) {
      const [ride, other] = [await creator.newRide(), await world.person(driving())];
      for (const step of steps) await ok(other[step](ride));
      const isLocked = locked.includes(field);
      const reply = await creator.edit(ride, { [field]: value });
      expect(reply.outcome, field).toBe(isLocked ? '409 ride_locked' : '200');
      expect((await creator.view(ride))[field], field).toEqual(isLocked ? ride[field] : value);
    }
  });

  test('a refused edit gives its reason and saves none of its fields', async () => {
    const { ride, creator } = await stage(world, 'open');
    const reply = await creator.edit(ride, { destination: STATION, note: 'New plan' });
    expect(reply.body).toEqual({
      code: 'ride_locked',
      message: expect.stringMatching(/route.*others/),
    });
    expect(await creator.view(ride)).toEqual(ride);
  });

  test('present values are no change, under every lock and close to departure', async () => {
    const { ride, creator } = await stage(world, 'driver_assigned', {
      pickup: moved(CAMPUS, 9, 9),
    });
    world.clock.set(ride.departAt, -MINUTE);
    const sameTimeInIndia = ride.departAt.replace('10:30:00.000Z', '16:00:00+05:30');
    expect(await ok(creator.edit(ride, { ...ride, departAt: sameTimeInIndia }))).toEqual(ride);
    expect(await ok(creator.edit(ride, {}))).toEqual(ride);
    expect(await ok(creator.edit(ride, { ...ride, note: '' }))).toEqual({
      ...ride,
      note: '',
      updatedAt: world.clock.in(0),
    });
  });

  test('fields that are not editable are ignored, and those left out stay', async () => {
    const creator = await world.woman();
    const ride = await creator.newRide({ girlsOnly: true, note: 'Two bags' });
    const edit = { carSize: 7, status: 'completed', seatsTaken: 0, partySize: 3, creatorId: null };
    expect(await ok(creator.edit(ride, edit))).toEqual({
      ...ride,
      carSize: 7,
      capacity: 6,
      updatedAt: expect.any(String),
    });
  });

  test('open and full follow the car, which cannot get too small', async () => {
    const { ride, creator, stranger } = await stage(world, 'full');
    const seatsAfter = async (changes) => seatsOf(await ok(creator.edit(ride, changes)));
    expect(await seatsAfter({ carSize: 7 })).toBe('4/6 open');
    expect(await seatsAfter({ carSize: 5 })).toBe('4/4 full');
    expect(await seatsAfter({ needsDriver: false })).toBe('4/5 open');
    await ok(stranger.join(ride));
    expect(await outcomeOf(creator.edit(ride, { needsDriver: true }))).toBe('409 ride_locked');
    expect(await seatsAfter({ carSize: 7, needsDriver: true })).toBe('5/6 open');
    expect(await outcomeOf(creator.edit(ride, { carSize: 5 }))).toBe('409 ride_locked');
    expect(await seatsAfter({ carSize: 5, needsDriver: false })).toBe('5/5 full');
  });

  test('a new time or end meets the limits of a new ride', async () => {
    const creator = await world.woman();
    const ride = await creator.newRide();
    const departIn = (notice) => creator.edit(ride, { departAt: world.clock.in(notice) });
    expect(await badFieldsOf(departIn(10 * MINUTE - 1))).toEqual(['departAt']);
    expect(await badFieldsOf(departIn(30 * DAY + 1))).toEqual(['departAt']);
    expect(await outcomeOf(departIn(10 * MINUTE))).toBe('200');
    expect(await outcomeOf(departIn(30 * DAY))).toBe('200');
    for (const end of [{ pickup: moved(AIRPORT, 199) }, { destination: moved(CAMPUS, 199) }]) {
      expect(await badFieldsOf(creator.edit(ride, end))).toEqual(['destination']);
    }
    expect(await outcomeOf(creator.edit(ride, { pickup: AIRPORT, destination: CAMPUS }))).toBe(
      '200',
    );
  });

  test('a moved ride is found at its new place and time only', async () => {
    const [creator, searcher] = await inTurn(2, world.woman);
    const [ride, driver] = [await creator.newRide(), await world.driver()];
    const [pickup, destination] = [moved(CAMPUS, 400_000), moved(AIRPORT, 400_000)];
    const time = world.clock.in(DAY);
    await ok(creator.edit(ride, { pickup, destination, departAt: time }));
    expect((await ok(searcher.search())).rides).toEqual([]);
    expect((await ok(driver.board(CAMPUS))).rides).toEqual([]);
    expect(idsOf((await ok(searcher.search({ pickup, destination, time }))).rides)).toEqual([
      ride.id,
    ]);
    expect(idsOf((await ok(driver.board(pickup))).rides)).toEqual([ride.id]);
  });

  test('only a woman switches girls-only on', async () => {
    const creator = await world.man();
    const ride = await creator.newRide();
    expect(await outcomeOf(creator.edit(ride, { girlsOnly: true }))).toBe('403 not_allowed');
    expect(await outcomeOf(creator.edit(ride, { girlsOnly: false }))).toBe('200');
  });
});
