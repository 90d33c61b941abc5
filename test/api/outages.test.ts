import { expect, test } from 'vitest';
import { ok, outcomeOf, tally } from '../support/http';
import { inTurn, times } from '../support/lists';
import { newEmail } from '../support/people';
import { seatsOf } from '../support/person';
import { startDatabaseProxy } from '../support/proxy';
import { listen } from '../support/sockets';
import { cutConnections, holdRideLock } from '../support/sql';
import { setUpWorld } from '../support/world';

const world = setUpWorld('postgres');

// Unlike a disconnection by the server, this is a reason on which Socket.IO reconnects.
const MADE_TO_RECONNECT = ['transport close'];

async function expectUnavailable(requests) {
  expect(await tally(requests)).toEqual({ '503 unavailable': requests.length });
}

const eventually = (request) => expect.poll(() => outcomeOf(request())).toBe('200');

/** A ride whose creator uses a healthy server, and whose member uses one behind a proxy. */
async function rideAcrossProxy() {
  const proxy = await startDatabaseProxy(world.databaseUrl);
  const server = await world.anotherServer({ storage: { databaseUrl: proxy.url } });
  await server.runJobs();
  const [creator, member] = [await world.woman(), (await world.woman()).via(server)];
  const ride = await creator.newRide();
  await ok(member.join(ride));
  return { proxy, server, creator, member, ride };
}

/** Follows a ride as the app does, by refetching at each event and each reconnection. */
async function follow(person, ride) {
  const listener = await listen(person, { reconnection: true, reconnectionDelay: 20 });
  let shown = await person.view(ride);
  async function refetch() {
    for (let attempt = 0; attempt < 10 && listener.socket.connected; attempt++) {
      const reply = await person.read(ride).catch(() => null);
      if (reply?.status !== 200) continue;
      if (reply.body.updatedAt >= shown.updatedAt) shown = reply.body;
      return;
    }
  }
  listener.socket.on('connect', refetch).on('ride.updated', refetch);
  listener.socket.on('connect_error', () => listener.socket.connect());
  return { ...listener, seats: () => seatsOf(shown) };
}

test.each([
  ['refuses connections', 'refuse'],
  ['goes silent', 'goSilent'],
])('a database that %s gives 503, and every screen catches up after', async (_how, outage) => {
  const { proxy, server, creator, member, ride } = await rideAcrossProxy();
  const [healthy, cutOff] = [await follow(creator, ride), await follow(member, ride)];

  proxy[outage]();
  await expectUnavailable([
    server.call('GET /health'),
    server.call('POST /auth/code/request', { email: newEmail() }),
    server.call('POST /auth/code/verify', { email: newEmail(), code: '123456' }),
    server.call('POST /auth/passkey/assert/verify', { id: 'abc' }),
    member.create(),
    member.search(),
    ...times(25, () => member.leave(ride)),
  ]);
  await ok(creator.party(ride, 2));
  proxy.restore();

  await expect.poll(cutOff.seats).toBe('3/4 open');
  expect(cutOff.disconnections.slice(0, 1)).toEqual(MADE_TO_RECONNECT);
  await eventually(() => server.call('GET /health'));
  await eventually(() => member.party(ride, 2));
  await expect.poll(healthy.seats).toBe('4/4 full');
  await ok(creator.cancel(ride));
  await expect.poll(cutOff.seats).toBe('4/4 cancelled');
});

test('a server that starts while the database is away joins in once it is back', async () => {
  const proxy = await startDatabaseProxy(world.databaseUrl);
  proxy.refuse();
  const server = await world.anotherServer({ storage: { databaseUrl: proxy.url } });
  const creator = await world.woman();
  const ride = await creator.newRide();
  await expectUnavailable([server.call('GET /health')]);
  // Not `unauthenticated`, on which the app would sign the person out.
  await expect(listen(creator.via(server))).rejects.toThrow('unavailable');

  proxy.restore();
  const screen = await follow(creator.via(server), ride);
  await ok(creator.party(ride, 2));
  await expect.poll(screen.seats).toBe('2/4 open');
});

test('a stuck lock gives 503, however many wait, and reading goes on', async () => {
  const [creator, ...joiners] = await inTurn(16, world.woman);
  const ride = await creator.newRide();
  const lock = await holdRideLock(world.databaseUrl, ride);
  const requests = [...joiners, ...joiners].map((joiner) => joiner.join(ride));
  const refused = expectUnavailable([...requests, creator.cancel(ride), creator.deleteAccount()]);
  expect(await creator.view(ride)).toEqual(ride);
  await refused;

  await lock.release();
  expect(seatsOf(await ok(joiners[0].join(ride)))).toBe('2/4 open');
});

test('requests and events outlast more outages than any pool has connections', async () => {
  const here = await world.woman();
  const there = here.via(await world.anotherServer());
  const ride = await here.newRide({ carSize: 7 });
  const screens = [await follow(here, ride), await follow(there, ride)];
  async function expectShownEverywhere(person, seats) {
    await eventually(() => person.party(ride, seats));
    for (const screen of screens) await expect.poll(screen.seats).toBe(`${seats}/6 open`);
  }

  // The one listening connection takes seconds to come back, so it is lost once in each round.
  await inTurn(2, async () => {
    await inTurn(12, async (cut) => {
      await cutConnections(world.databaseUrl);
      await eventually(() => here.party(ride, 1 + (cut % 2)));
    });
    await expectShownEverywhere(here, 3);
    await expectShownEverywhere(there, 4);
    await expectShownEverywhere(here, 5);
  });
});
