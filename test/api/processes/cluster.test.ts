import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { CAMPUS } from '../../support/geo';
import { ok, send } from '../../support/http';
import { inTurn, times } from '../../support/lists';
import { seatsOf } from '../../support/person';
import { setUpProduction } from '../../support/production';
import { listen } from '../../support/sockets';
import { cutConnections, expectEveryRideSound, runSql } from '../../support/sql';

const production = setUpProduction(2);

const listenOnSecond = (person) => listen(person.via(production.servers[1]));
const mailTo = ({ email }) =>
  production.mailbox.mail.filter(
    ({ to, subject }) => to === email && !/code|your way/.test(subject),
  );

test('all five events reach the other process, after the commit', async () => {
  const [creator, joiner, driver] = await Promise.all([
    production.woman(),
    production.man(),
    production.driver(),
  ]);
  const socket = await listenOnSecond(creator);
  const ride = await creator.newRide();
  await socket.hears(ride, ['ride.updated']);

  for (const [act, event, seats] of [
    [joiner.join, 'member.joined', '2/4 open'],
    [joiner.leave, 'member.left', '1/4 open'],
    [driver.accept, 'driver.assigned', '1/4 driver_assigned'],
    [creator.cancel, 'ride.cancelled', '1/4 cancelled'],
  ]) {
    const refetched = once(socket.socket, event).then(() =>
      creator.via(production.servers[1]).view(ride),
    );
    await ok(act(ride));
    expect(seatsOf(await refetched)).toBe(seats);
    await socket.hears(ride, ['ride.updated', event]);
  }
});

test('a watcher on the other process stops hearing of a ride that turns girls-only', async () => {
  const [creator, ...watchers] = await Promise.all([
    production.woman(),
    production.woman(),
    production.man(),
  ]);
  const ride = await creator.newRide();
  const [woman, man] = await Promise.all(watchers.map(listenOnSecond));
  const own = await listenOnSecond(creator);
  // Messages keep their order, so once this one is heard the first ride's has passed too.
  await own.hears(await creator.newRide(), ['ride.updated']);

  for (const socket of [woman, man]) await socket.watch([ride.id]);
  await ok(creator.edit(ride, { girlsOnly: true }));
  await woman.hears(ride, ['ride.updated']);
  await man.hears(ride, []);
});

test.each(['POST /auth/sign-out', 'DELETE /me'])(
  '%s closes the socket on the other process',
  async (route) => {
    const person = await production.woman();
    const socket = await listenOnSecond(person);
    await socket.watch([]);
    await ok(person.call(route));
    await expect.poll(() => socket.disconnections).toEqual(['io server disconnect']);
  },
);

test('a notification goes to the open socket and by mail, with typed text intact', async () => {
  const name = 'आशा <b>🚕</b> Bcc: x@example.com';
  const [creator, joiner] = await Promise.all([production.woman(), production.person({ name })]);
  const socket = await listenOnSecond(creator);
  await ok(joiner.join(await creator.newRide()));

  await expect
    .poll(socket.notices)
    .toMatchObject([{ kind: 'member_joined', body: expect.stringContaining(name) }]);
  const [{ title, body }] = socket.notices();
  await expect
    .poll(() => mailTo(creator))
    .toEqual([{ to: creator.email, subject: title, text: expect.stringContaining(body) }]);
  expect(mailTo(joiner)).toEqual([]);
});

test('a burst of long notifications crosses whole', async () => {
  const [creator, member] = await Promise.all(times(2, production.woman));
  const pickup = { ...CAMPUS, label: '🚕'.repeat(200) };
  await ok(creator.saveProfile({ pushEnabled: false }));
  await inTurn(20, async () => ok(member.join(await creator.newRide({ pickup }))));
  const socket = await listenOnSecond(member);
  await ok(creator.deleteAccount());
  await expect.poll(socket.notices).toHaveLength(20);
  await expect.poll(() => mailTo(member)).toHaveLength(20);
});

test('SIGTERM finishes and announces the request in flight, and takes no new one', async () => {
  const [server, creator, joiner] = await Promise.all([
    production.start(),
    production.woman(),
    production.man(),
  ]);
  const [staying, leaving] = [await listen(creator), await listen(joiner.via(server))];
  const ride = await creator.newRide();
  await staying.hears(ride, ['ride.updated']);

  // The server has begun this request once it asks for the body.
  const headers = {
    authorization: `Bearer ${joiner.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const join = request(`${server.url}/rides/${ride.id}/join`, { method: 'POST', headers });
  await once(join, 'continue');
  const exitCode = server.signal('SIGTERM');
  await expect.poll(() => leaving.disconnections).toEqual(['transport close']);
  await expect(send(server.url, 'GET /health')).rejects.toThrow('ECONNREFUSED');

  const [response] = await once(join.end('{"partySize":2}'), 'response');
  expect(seatsOf(await json(response))).toBe('3/4 open');
  expect(await exitCode).toBe(0);
  await expect.poll(() => mailTo(creator)).toHaveLength(1);
  await staying.hears(ride, ['ride.updated', 'member.joined']);
  await expect.poll(staying.notices).toHaveLength(1);
});

test('SIGKILL and cut connections under load lose no acknowledged change', async () => {
  const [host, ...people] = await Promise.all(
    times(7, () => production.person({ pushEnabled: false })),
  );
  const rides = await inTurn(2, () => host.newRide({ carSize: 7, needsDriver: false }));
  const [created, counts] = [[], { sent: 0, acknowledged: 0, lost: 0 }];
  let underLoad = true;

  /** Repeats a request, on either server, until one of them gives an answer. */
  async function insist(person, ask) {
    const answer = async () => {
      const reply = await ask(person.via(production.servers[counts.sent++ % 2])).catch(() => null);
      if (reply && reply.status !== 503) return reply;
      counts.lost++;
    };
    const body = await ok(vi.waitUntil(answer, { timeout: 30_000, interval: 10 }));
    counts.acknowledged++;
    return body;
  }

  async function keepBusy(person, index) {
    const ride = rides[index % 2];
    for (let lap = 0; underLoad && lap < 10_000; lap++) {
      for (const [action, partySize] of [['join', 1], ['party', 2], ['leave']]) {
        await insist(person, (api) => api[action](ride, partySize));
        const { members } = await insist(person, (api) => api.read(ride));
        expect(members.find(({ userId }) => userId === person.id)?.partySize).toBe(partySize);
      }
      const plan = person.plan({ id: randomUUID(), note: 'Under load' });
      await insist(person, (api) => api.create(plan));
      await insist(person, (api) => api.cancel(plan));
      created.push(plan.id);
    }
  }

  async function breakThings() {
    const progress = () =>
      expect.poll(() => counts.acknowledged).toBeGreaterThan(counts.acknowledged + 50);
    await inTurn(4, async (round) => {
      await inTurn(2, () => progress().then(() => cutConnections(production.databaseUrl)));
      await progress();
      expect(production.servers.map((server) => server.isRunning())).toEqual([true, true]);
      const killed = production.servers[round % 2].signal('SIGKILL');
      // Its port is about to be free for anyone, so new requests go to the survivor.
      production.servers[round % 2] = production.servers[(round + 1) % 2];
      await killed;
      production.servers[round % 2] = await production.start();
    });
  }

  await Promise.all([breakThings().finally(() => (underLoad = false)), ...people.map(keepBusy)]);
  expect(counts.lost).toBeGreaterThan(0);
  expect(
    await runSql(
      production.databaseUrl,
      `SELECT id, status FROM rides WHERE note = 'Under load' ORDER BY id`,
    ),
  ).toEqual(created.sort().map((id) => ({ id, status: 'cancelled' })));
  for (const ride of rides)
    expect(seatsOf(await insist(host, (api) => api.read(ride)))).toBe('1/7 open');
  await expectEveryRideSound(production.databaseUrl);
});
