import { afterEach, beforeAll, expect, test } from 'vitest';
import { STATION } from '../../support/geo';
import { ok, tally } from '../../support/http';
import { inTurn, times } from '../../support/lists';
import { driving } from '../../support/people';
import { seatsOf } from '../../support/person';
import { setUpProduction } from '../../support/production';
import { expectEveryRideSound, holdRideLock } from '../../support/sql';
import { RACES } from './races.cases';

const production = setUpProduction(2);

// Their notifications are off, or sign-in codes would queue behind thousands of mails.
const newPerson = (profile?) => production.person({ pushEnabled: false, ...profile });
const onServer = (person, index) => person.via(production.servers[index % 2]);
const newCrowd = async (count, profile?) =>
  (await Promise.all(times(count, () => newPerson(profile)))).map(onServer);

let observer, crowd;
beforeAll(async () => {
  [observer, ...crowd] = await newCrowd(51);
});
afterEach(() => expectEveryRideSound(production.databaseUrl));

function expectOneSnapshot(ride) {
  expect(ride.seatsTaken).toBe(ride.members.reduce((sum, { partySize }) => sum + partySize, 0));
  expect(ride.status).toBe(ride.seatsTaken < ride.capacity ? 'open' : 'full');
}

test('of 50 people after the last seat one gets it, 20 times over', async () => {
  await inTurn(20, async () => {
    const ride = await observer.newRide({ partySize: 3 });
    const replies = await Promise.all(crowd.map((person) => person.join(ride)));
    expect(await tally(replies)).toEqual({ 200: 1, '409 seats_taken': 49 });
    const winner = crowd[replies.findIndex(({ status }) => status === 200)];
    expect(await observer.view(ride)).toMatchObject({
      status: 'full',
      seatsTaken: 4,
      members: [{ userId: observer.id }, { userId: winner.id }],
    });
  });
});

test('every reply is one snapshot while people come and go', async () => {
  const [creator, searcher, ...movers] = crowd.slice(0, 8);
  const ride = await creator.newRide({ carSize: 7, destination: STATION });
  const moves = movers.map((person) =>
    inTurn(12, async () => [
      await person.join(ride),
      await person.party(ride, 2),
      await person.leave(ride),
    ]),
  );
  const looks = [
    async () => [await searcher.view(ride)],
    () => creator.list('created'),
    async () => (await ok(searcher.search({ destination: STATION }))).rides,
  ].map((look) => inTurn(50, look));

  const replies = (await Promise.all(moves)).flat(2);
  const copies = (await Promise.all(looks)).flat(2);
  for (const { outcome } of replies) expect(outcome).toMatch(/200|seats_taken|not_allowed/);
  for (const { status, body } of replies) if (status === 200) expectOneSnapshot(body);
  copies.forEach(expectOneSnapshot);
  expect(new Set(copies.map(seatsOf)).size).toBeGreaterThan(1);
  expect(seatsOf(await creator.view(ride))).toBe('1/6 open');
});

/** Holds the ride's row until every request has got as far as it can, so that they do overlap. */
async function lineUp(ride, requests) {
  const lock = await holdRideLock(production.databaseUrl, ride);
  const replies = [];
  let answered = 0;
  for (const request of requests) {
    replies.push(request().finally(() => answered++));
    await expect
      .poll(async () => answered + (await lock.waiting()))
      .toBeGreaterThanOrEqual(replies.length);
  }
  await lock.release();
  return Promise.all(replies);
}

const ARRIVALS = [
  lineUp,
  async (ride, requests) => (await lineUp(ride, requests.toReversed())).reverse(),
  (_ride, requests) => Promise.all(requests.map((request) => request())),
];

test.each(Object.entries(RACES))('%s', async (_name, { before = [], steps, results }) => {
  for (const arrive of ARRIVALS) {
    const [creator, member, man] = await Promise.all(
      [{}, {}, { gender: 'male', ...driving(7) }].map(newPerson),
    );
    const [people, ride] = [{ creator, member, man }, await creator.newRide()];
    const request =
      ([who, action, given], server) =>
      () => {
        const person = onServer(people[who], server);
        if (action === 'saveProfile') return person.saveProfile(given);
        return person[action](ride, action === 'remove' ? people[given] : given);
      };
    for (const step of before) await ok(request(step, 0)());

    const [first, second] = await arrive(ride, steps.map(request));
    const after = await observer.view(ride);
    expect(results).toContain(`${first.outcome}, ${second.outcome}: ${seatsOf(after)}`);
    // Nobody was told of a plan other than the one that stands.
    const { destination, carSize, girlsOnly } = after;
    for (const { body } of [first, second].filter((reply) => reply.body?.id === ride.id)) {
      expect(body).toMatchObject({ destination, carSize, girlsOnly });
    }
  }
});

test('eight drivers accepting one ride make one assignment', async () => {
  const drivers = await newCrowd(8, driving());
  await inTurn(10, async () => {
    const ride = await observer.newRide();
    const replies = await Promise.all(drivers.map((driver) => driver.accept(ride)));
    expect(await tally(replies)).toEqual({ 200: 1, '409 driver_taken': 7 });
    const winner = drivers[replies.findIndex(({ status }) => status === 200)];
    expect((await ok(observer.cancel(ride))).driver.userId).toBe(winner.id);
  });
});

test('one driver accepting eight rides makes one assignment', async () => {
  const [driver, rides] = [await newPerson(driving()), await inTurn(8, () => observer.newRide())];
  await inTurn(10, async () => {
    const replies = rides.map((ride, index) => onServer(driver, index).accept(ride));
    expect(await tally(replies)).toEqual({ 200: 1, '409 driver_busy': 7 });
    const held = await driver.list('joined');
    expect(held).toHaveLength(1);
    await ok(driver.withdraw(held[0]));
  });
});

test('one create sent to both servers makes one ride', async () => {
  await inTurn(10, async () => {
    const plan = observer.plan({ id: crypto.randomUUID() });
    expect(await tally(times(4, (index) => onServer(observer, index).create(plan)))).toEqual({
      201: 1,
      200: 3,
    });
  });
});

test("people on each other's rides delete their accounts while joining and creating", async () => {
  await inTurn(5, async () => {
    const people = await newCrowd(5);
    const rides = await Promise.all(people.map((person) => person.newRide({ carSize: 7 })));
    for (const ride of rides) await Promise.all(people.map((person) => ok(person.join(ride))));

    const creates = people.map((person, index) => onServer(person, index + 1).create());
    const deletions = people.map((person) => person.deleteAccount());
    const joins = rides.map((ride, index) => crowd[index].join(ride));
    expect(await tally(deletions)).toEqual({ 204: 5 });
    for (const { outcome } of await Promise.all(joins)) expect(outcome).toMatch(/200|ride_closed/);
    for (const { outcome, body } of await Promise.all(creates)) {
      expect(outcome).toMatch(/201|unauthenticated/);
      if (outcome === '201') rides.push(body);
    }
    for (const ride of rides) expect((await observer.view(ride)).status).toBe('cancelled');
  });
});

test('of ten who move to one last seat, nine keep their own rides', async () => {
  await inTurn(5, async () => {
    const movers = crowd.slice(10, 20);
    const [ride, ...own] = await Promise.all([
      observer.newRide({ partySize: 3 }),
      ...movers.map((mover) => mover.newRide()),
    ]);
    const replies = await Promise.all(movers.map((mover, index) => mover.move(ride, own[index])));
    expect(await tally(replies)).toEqual({ 200: 1, '409 seats_taken': 9 });
    expect((await Promise.all(own.map(observer.view))).map(({ status }) => status)).toEqual(
      replies.map(({ status }) => (status === 200 ? 'cancelled' : 'open')),
    );
  });
});

test('two who move to each other’s rides at once end up on one of them', async () => {
  const [first, second] = crowd.slice(20);
  await inTurn(20, async () => {
    const [hers, theirs] = await Promise.all([first.newRide(), second.newRide()]);
    expect(await tally([first.move(theirs, hers), second.move(hers, theirs)])).toEqual({
      200: 1,
      '409 ride_closed': 1,
    });
    expect((await Promise.all([hers, theirs].map(observer.view))).map(seatsOf).sort()).toEqual([
      '1/4 cancelled',
      '2/4 open',
    ]);
  });
});
