import { expect, test } from 'vitest';
import { DAY, HOUR } from '../fakes/clock';
import { ok, outcomeOf, send, tally } from '../support/http';
import { inTurn, times } from '../support/lists';
import { listen } from '../support/sockets';
import { onBothStores } from '../support/world';

const LIMITED = '429 rate_limited';

onBothStores('limits', (world) => {
  test('a body may be 32 KB', async () => {
    const { token, plan } = await world.woman();
    const create = (bytes) =>
      send(world.url, 'POST /rides', { token, raw: JSON.stringify(plan()).padEnd(bytes) });
    expect(await outcomeOf(create(32_768))).toBe('201');
    expect(await outcomeOf(create(32_769))).toBe('413 too_large');
  });

  test('one person has up to 100 waiting rides, also when creates come together', async () => {
    const [creator, driver] = [await world.woman(), await world.driver()];
    const [first, second] = await inTurn(98, () => creator.newRide());
    await ok(driver.accept(second));
    expect(await tally(times(5, () => creator.create({ partySize: 4 })))).toEqual({
      201: 2,
      '409 ride_limit': 3,
    });
    expect(await outcomeOf(creator.create({ id: first.id }))).toBe('200');
    await ok(creator.cancel(first));
    await ok(driver.pickup(second));
    expect(await tally(times(3, () => creator.create()))).toEqual({ 201: 2, '409 ride_limit': 1 });
  });

  test('joins and accepts share 30 a day, of which repeats and refusals take none', async () => {
    const server = await world.anotherServer({ config: { joinsPerDay: 30 } });
    const [creator, driver] = [await server.woman(), await server.driver()];
    const [driven, ridden, ...rest] = await inTurn(6, () =>
      creator.newRide({ departAt: world.clock.in(3 * DAY) }),
    );
    await inTurn(2, () => ok(driver.accept(driven)));
    world.clock.advance(HOUR);
    await inTurn(27, () => ok(driver.join(ridden)).then(() => ok(driver.leave(ridden))));
    expect(await outcomeOf(driver.join(ridden, 7))).toBe('409 seats_taken');
    expect(await tally(rest.map((ride) => driver.join(ride)))).toEqual({ 200: 2, [LIMITED]: 2 });

    expect(await outcomeOf(driver.accept(driven))).toBe('200');
    await ok(driver.withdraw(driven));
    expect(await driver.accept(driven)).toMatchObject({
      outcome: LIMITED,
      headers: { 'retry-after': `${23 * 3600}` },
    });
    world.clock.advance(23 * HOUR - 1);
    await server.runJobs();
    expect(await outcomeOf(driver.join(ridden))).toBe(LIMITED);
    world.clock.advance(1);
    expect(await outcomeOf(driver.join(ridden))).toBe('200');
    expect(await outcomeOf(driver.accept(driven))).toBe(LIMITED);
  });

  test('requests count for each user, and for the address only before sign-in', async () => {
    const server = await world.anotherServer({ config: { requestsPerMinute: 5 } });
    const [busy, neighbour] = await inTurn(2, server.woman);
    expect(await tally(times(7, () => server.call('POST /auth/passkey/assert/options')))).toEqual({
      200: 5,
      [LIMITED]: 2,
    });
    for (const route of [
      'GET /me',
      'POST /auth/code/request',
      'POST /auth/code/verify',
      'POST /auth/passkey/assert/verify',
    ])
      expect(
        await tally(times(7, () => send(server.url, route, { token: 'made-up' }))),
        route,
      ).toMatchObject({ [LIMITED]: 2 });
    expect(await tally(times(7, () => busy.call('GET /me')))).toEqual({ 200: 5, [LIMITED]: 2 });

    const { outcome, headers } = await busy.search();
    expect(outcome).toBe(LIMITED);
    expect(Number(headers['retry-after'])).toSatisfy((seconds) => seconds >= 1 && seconds <= 60);
    expect(await outcomeOf(neighbour.call('GET /me'))).toBe('200');
    expect(await outcomeOf(server.call('GET /health'))).toBe('200');

    const socket = await listen(neighbour);
    const replies = await inTurn(6, () => socket.watch([]));
    expect(replies.slice(4)).toMatchObject([{ watching: [] }, { code: 'rate_limited' }]);
  });

  const handshakes = async (count, person) =>
    tally(
      times(count, () =>
        listen(person).then(
          () => ({ outcome: 'admitted' }),
          ({ message }) => ({ outcome: message }),
        ),
      ),
    );

  test('socket handshakes count for the address', async () => {
    const server = await world.anotherServer({ config: { requestsPerMinute: 5 } });
    expect(await handshakes(40, await server.woman())).toEqual({ admitted: 5, rate_limited: 35 });
  });

  test('one person holds at most 10 sockets, and a closed one makes room', async () => {
    const person = await world.woman();
    const first = await listen(person);
    expect(await handshakes(12, person)).toEqual({ admitted: 9, rate_limited: 3 });
    first.socket.close();
    await expect.poll(() => handshakes(1, person)).toEqual({ admitted: 1 });
  });

  test.each([
    [0, { 200: 2, [LIMITED]: 4 }],
    [1, { 200: 4, [LIMITED]: 2 }],
    [undefined, { 200: 4, [LIMITED]: 2 }],
  ])(
    'with %s proxies in front, X-Forwarded-For is believed that far',
    async (trustedProxies, outcomes) => {
      const { url } = await world.anotherServer({
        config: { requestsPerMinute: 2, trustedProxies },
      });
      const requests = times(6, (index) => {
        const headers = { 'x-forwarded-for': `198.51.100.${index}, 192.0.2.${index % 2}` };
        return send(url, 'POST /auth/passkey/assert/options', { headers });
      });
      expect(await tally(requests)).toEqual(outcomes);
    },
  );
});
