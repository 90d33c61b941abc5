import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../../backend/src/lib/logger';
import { ok, outcomeOf, tally } from '../support/http';
import { inTurn, times } from '../support/lists';
import { startDatabaseProxy } from '../support/proxy';
import { listen } from '../support/sockets';
import { cutConnections, holdRideLock, openConnection } from '../support/sql';
import { setUpWorld } from '../support/world';

const world = setUpWorld('postgres');

/** Changes what new connections start with, until it is reset or the test ends. */
async function setForDatabase(setting) {
  const client = await openConnection(world.databaseUrl);
  const reset = () =>
    client.query(`ALTER DATABASE ${client.database} RESET ${setting.split(' ')[0]}`);
  onTestFinished(reset);
  await client.query(`ALTER DATABASE ${client.database} SET ${setting}`);
  return reset;
}

async function farServer() {
  const { url } = await startDatabaseProxy(world.databaseUrl, 20);
  return world.anotherServer({ storage: { databaseUrl: url } });
}

test.each(['', '-c search_path=public -c DateStyle=German'])(
  'dates and positions are right whatever the database’s style, with options %j',
  async (options) => {
    for (const setting of [
      `DateStyle = 'SQL, DMY'`,
      `TimeZone = 'Asia/Kolkata'`,
      'extra_float_digits = -12',
    ])
      await setForDatabase(setting);
    const url = new URL(world.databaseUrl);
    url.searchParams.set('options', options);
    const person = await (
      await world.anotherServer({ storage: { databaseUrl: url.href } })
    ).woman();
    const ride = await person.newRide();
    expect(await person.view(ride)).toEqual(ride);
  },
);

test('a read-only database is not healthy, and its connections are not kept for the next primary', async () => {
  const person = await world.woman();
  const promote = await setForDatabase('default_transaction_read_only = on');
  await cutConnections(world.databaseUrl);
  await expect.poll(() => outcomeOf(world.call('GET /health'))).toBe('503 unavailable');
  expect(await tally(times(20, () => person.create()))).toEqual({ '503 unavailable': 20 });
  await promote();
  await world.runJobs();
  expect(await tally(times(20, () => person.create()))).toEqual({ 201: 20 });
});

test('with the database 20 ms away, every event of a steady stream crosses to the other server', async () => {
  const [here, there] = await inTurn(2, farServer);
  const creators = await inTurn(25, world.woman);
  const rides = await Promise.all(creators.map((creator) => creator.newRide()));
  const sockets = await Promise.all(creators.map((creator) => listen(creator.via(there))));
  await Promise.all(sockets.map((socket) => socket.watch([]).then(() => socket.heard.splice(0))));

  await Promise.all(
    times(100, (edit) =>
      sleep(20 * edit).then(() =>
        ok(creators[edit % 25].via(here).edit(rides[edit % 25], { note: `${edit}` })),
      ),
    ),
  );
  await Promise.all(
    sockets.map((socket, index) =>
      socket.hears(
        rides[index],
        times(4, () => 'ride.updated'),
      ),
    ),
  );
});

test('at that distance, a crowd on one ride is answered and fails nobody else', async () => {
  const server = await farServer();
  const [creator, ...people] = await inTurn(321, world.woman);
  const [ride, editors] = [await creator.newRide(), people.splice(300)];
  const others = await Promise.all(editors.map((editor) => editor.newRide()));

  const joins = tally(people.map((person) => person.via(server).join(ride)));
  const edits = editors.map((editor, index) =>
    sleep(50 * index).then(() => editor.via(server).edit(others[index], { note: 'Back gate' })),
  );
  expect(await tally(edits)).toEqual({ 200: 20 });
  expect(await joins).toEqual({ 200: 3, '409 seats_taken': 297 });
});

test('a crowd behind a stuck ride holds two connections', async () => {
  const [creator, ...crowd] = await inTurn(30, world.woman);
  const ride = await creator.newRide();
  const lock = await holdRideLock(world.databaseUrl, ride);
  const joins = tally(crowd.map((person) => person.join(ride)));
  await expect.poll(lock.waiting).toBe(2);
  await creator.newRide();
  expect(await lock.waiting()).toBe(2);
  await lock.release();
  expect(await joins).toEqual({ 200: 3, '409 seats_taken': 26 });
});

test('a fault in a route is a 500, and is logged with its message', async () => {
  const lines = [];
  const server = await world.anotherServer({
    parts: { logger: createLogger('error', { write: (line) => lines.push(JSON.parse(line)) }) },
  });
  vi.spyOn(server.store.alerts, 'ofUser').mockRejectedValue(new TypeError('x is not a function'));
  expect(await outcomeOf((await server.woman()).call('GET /me/alerts'))).toBe('500 internal');
  expect(lines).toMatchObject([{ err: { type: 'TypeError', message: 'x is not a function' } }]);
  await expect(server.store.sessions.delete({ unwritable: 1n })).rejects.toThrow(TypeError);
});
