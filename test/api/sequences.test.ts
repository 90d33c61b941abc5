import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '../fakes/clock';
import { AIRPORT, STATION } from '../support/geo';
import { idsOf } from '../support/lists';
import { driving } from '../support/people';
import { ModelRide, outcomeOfCreate } from '../support/rideModel';
import { expectEveryRideSound } from '../support/sql';
import { setUpWorld } from '../support/world';

const world = setUpWorld('postgres');

const WEIGHTS = {
  create: 4,
  join: 8,
  party: 3,
  leave: 3,
  remove: 2,
  edit: 4,
  cancel: 1,
  accept: 6,
  withdraw: 1,
  pickup: 2,
  complete: 2,
  wait: 2,
  changeProfile: 2,
  deleteAccount: 1,
};
// The last three drive.
const CAST = [
  [true, 0],
  [true, 0],
  [false, 0],
  [true, 7],
  [false, 7],
  [false, 5],
].map(([female, vehicleSeats]) => ({ female, vehicleSeats }));

const planFields = {
  destination: fc.constantFrom(AIRPORT, STATION),
  minutesAhead: fc.constantFrom(10, 30, 30, 60, 60, 61, 120, 9),
  carSize: fc.constantFrom(5, 7),
  needsDriver: fc.constantFrom(true, true, true, false),
  girlsOnly: fc.constantFrom(false, false, true),
  note: fc.constantFrom('', 'Two bags'),
};
const anyStep = fc.record({
  action: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  who: fc.nat(CAST.length - 1),
  whom: fc.nat(CAST.length - 1),
  // Chosen blindly, nearly every step would be refused and no ride would get far.
  isPlausible: fc.constantFrom(true, true, true, false),
  ridesBack: fc.constantFrom(1, 1, 1, 2, 2, 3),
  partySize: fc.constantFrom(1, 1, 1, 2, 2, 3, 4, 7),
  plan: fc.record(planFields),
  edited: fc.subarray(['destination', 'departAt', 'carSize', 'needsDriver', 'girlsOnly', 'note'], {
    minLength: 1,
    maxLength: 2,
  }),
  minutes: fc.constantFrom(1, 10, 30, 31, 60, 360, 1500),
});

function profileOf({ female, vehicleSeats }) {
  const role = vehicleSeats ? driving(vehicleSeats) : { role: 'passenger', vehicle: null };
  return { gender: female ? 'female' : 'male', ...role };
}

async function enrol({ female, vehicleSeats }) {
  const api = await world.person(profileOf({ female, vehicleSeats }));
  return { id: api.id, female, vehicleSeats, api };
}

const isBoarding = (ride) => ride.waiting && ride.sinceDeparture <= 0;
const hasGuests = (ride) => ride.waiting && ride.parties.size > 1;
const hasDriver = (ride) => !ride.ended && ride.driver;

// The kind of ride that an action makes sense on, and the action that leads to one.
const NEEDS = {
  join: [isBoarding, 'create'],
  party: [isBoarding, 'create'],
  edit: [isBoarding, 'create'],
  accept: [(ride) => ride.waiting && ride.plan.needsDriver, 'create'],
  leave: [hasGuests, 'join'],
  remove: [hasGuests, 'join'],
  withdraw: [hasDriver, 'accept'],
  pickup: [hasDriver, 'accept'],
};

function aim(step, rides) {
  const [suits, groundwork] = (step.isPlausible && NEEDS[step.action]) || [() => true, 'create'];
  const choices = rides.filter(suits);
  const ride = choices.at(-step.ridesBack) ?? choices[0];
  return ride || step.action === 'create'
    ? { ...step, ride }
    : aim({ ...step, action: groundwork }, rides);
}

function actorFor({ action, ride, who, isPlausible }, people) {
  const roles = {
    party: ['creator', 'joined'],
    leave: ['joined'],
    remove: ['creator'],
    edit: ['creator'],
    cancel: ['creator'],
    withdraw: ['driver'],
    pickup: ['driver'],
    complete: ['creator', 'driver'],
    changeProfile: ['creator', 'joined', 'driver'],
    deleteAccount: ['creator', 'joined', 'driver'],
  }[action];
  const likely = people.filter((person) =>
    action === 'accept' ? person.vehicleSeats > 0 : roles?.includes(ride?.roleOf(person)),
  );
  return (isPlausible && likely[who % likely.length]) || people[who];
}

/** Takes one step on both the server and the model, and gives the two outcomes. */
async function take(step, run) {
  const { action, ride } = step;
  const who = actorFor(step, run.people);
  const { minutesAhead, ...fields } = step.plan;
  const plan = { ...fields, departAt: world.clock.in(minutesAhead * MINUTE) };
  const live = run.rides.filter(({ ended }) => !ended);
  const holdsARide = live.some(({ driver }) => driver === who);

  switch (action) {
    case 'create': {
      const reply = await who.api.create({ ...plan, partySize: step.partySize });
      if (reply.status === 201)
        run.rides.push(new ModelRide(reply.body.id, who, plan, step.partySize, world.now));
      return {
        action,
        reply,
        expected: outcomeOfCreate(who, plan, step.partySize, world.now()),
        touched: run.rides.slice(-1),
      };
    }
    case 'wait':
      world.clock.advance(step.minutes * MINUTE);
      await world.runJobs();
      for (const each of run.rides) each.lapse();
      return { action, touched: run.rides };
    case 'changeProfile': {
      const next = CAST[step.whom];
      const locked =
        (holdsARide && next.vehicleSeats !== who.vehicleSeats) ||
        (!next.female && live.some((each) => each.plan.girlsOnly && each.parties.has(who)));
      if (!locked) Object.assign(who, next);
      return {
        action,
        reply: await who.api.saveProfile(profileOf(next)),
        expected: locked ? '409 profile_locked' : '200',
        touched: [],
      };
    }
    case 'deleteAccount': {
      const reply = await who.api.deleteAccount();
      await world.runJobs();
      for (const each of run.rides) each.forget(who);
      run.people[run.people.indexOf(who)] = await enrol(who);
      return { action, reply, expected: '204', touched: run.rides };
    }
    default: {
      const edit = Object.fromEntries(step.edited.map((field) => [field, plan[field]]));
      const known = run.people.filter(
        (person) => !step.isPlausible || ride.roleOf(person) !== 'none',
      );
      const given =
        { edit, remove: known[step.whom % known.length] ?? who, accept: holdsARide }[action] ??
        step.partySize;
      const expected =
        ride.abandoned || ride.isHiddenFrom(who) ? '404 not_available' : ride[action](who, given);
      return { action, reply: await who.api[action](ride, given), expected, touched: [ride] };
    }
  }
}

async function expectSameRide(observer, ride) {
  const { status, body } = await observer.read(ride);
  expect(status).toBe(ride.abandoned ? 404 : 200);
  if (ride.abandoned) return;
  expect(body).toMatchObject({
    ...ride.plan,
    status: ride.status,
    seatsTaken: ride.seats,
    othersEverJoined: ride.everJoined,
  });
  expect(body.driver?.userId).toBe(ride.driver?.id);
  expect(body.members.map(({ userId, partySize }) => [userId, partySize]).sort()).toEqual(
    [...ride.parties].map(([{ id }, party]) => [id, party]).sort(),
  );
}

async function expectSameLists(person, rides) {
  const segments = {
    created: ['creator'],
    joined: ['joined', 'driver'],
    left: ['left', 'removed'],
    history: ['creator', 'joined', 'driver'],
  };
  for (const [segment, roles] of Object.entries(segments)) {
    const expected = rides.filter(
      (ride) =>
        ride.ended === (segment === 'history') &&
        roles.includes(ride.roleOf(person)) &&
        !ride.isHiddenFrom(person),
    );
    expect(idsOf(await person.api.list(segment)).sort(), segment).toEqual(idsOf(expected).sort());
  }
}

test('random sequences of every action agree with a plain model of the rules', async () => {
  const [succeeded, refusals, statuses] = [new Set(), new Set(), new Set()];

  const agrees = fc.asyncProperty(
    fc.array(anyStep, { maxLength: 80, size: 'max' }),
    async (steps) => {
      const observer = await world.woman();
      const run = { people: await Promise.all(CAST.map(enrol)), rides: [] };
      for (const step of steps) {
        const { action, reply, expected, touched } = await take(aim(step, run.rides), run);
        expect(reply?.outcome, action).toBe(expected);
        await Promise.all(touched.map((ride) => expectSameRide(observer, ride)));
        for (const { status } of touched) statuses.add(status);
        if (reply?.status >= 400) refusals.add(reply.body.code);
        else succeeded.add(action);
      }
      await Promise.all(run.people.map((person) => expectSameLists(person, run.rides)));
    },
  );
  // Shrinking is slow here, and is cut short so that a failure is shown before the test times out.
  await fc.assert(agrees, {
    seed: 20310303,
    numRuns: 30,
    unbiased: true,
    interruptAfterTimeLimit: 80_000,
    markInterruptAsFailure: true,
  });
  await expectEveryRideSound(world.databaseUrl);

  // The sequences prove little unless they got everywhere.
  expect(succeeded).toEqual(new Set(Object.keys(WEIGHTS)));
  expect(statuses.size).toBe(6);
  expect([...refusals].sort().join(' ')).toBe(
    'already_joined driver_busy driver_taken invalid_input not_allowed not_available profile_locked ride_closed ride_locked seats_taken',
  );
});
