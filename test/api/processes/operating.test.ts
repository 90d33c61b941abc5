import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, test } from 'vitest';
import { requestCode, signInByCode } from '../../support/codes';
import { AIRPORT, CAMPUS } from '../../support/geo';
import { ok, outcomeOf, send, tally } from '../../support/http';
import { inTurn, times } from '../../support/lists';
import { launch, setUpProduction } from '../../support/production';
import { listen } from '../../support/sockets';
import { dumpOf, runSql } from '../../support/sql';

const REQUIRED = ['AUTH_SECRET', 'DATABASE_URL', 'MAIL_FROM', 'PUBLIC_URL', 'SMTP_URL'];

/** The setting that each line of a refusal to start begins with. */
async function refusedSettings(run) {
  expect(await run.exitCode).toBe(1);
  return run
    .output()
    .trim()
    .split('\n')
    .map((line) => line.split(' ')[0])
    .sort();
}

describe('the production server', () => {
  const production = setUpProduction(1);
  const get = (path, server = production.servers[0]) => send(server.url, `GET ${path}`);

  test.each(REQUIRED)('does not start without %s, and names it', async (name) => {
    expect(
      await refusedSettings(launch('index.js', { ...production.settings, [name]: undefined })),
    ).toEqual([name]);
  });

  test('names every wrong setting at once, and prints no value', async () => {
    const wrong = {
      AUTH_SECRET: 'hunter2'.padEnd(31, '!'),
      DATABASE_URL: 'postgres://app:hunter2@127.0.0.1:port/rides',
      JOINS_PER_DAY: '0',
      MAIL_FROM: ' ',
      PORT: '70000',
      PUBLIC_URL: 'localhost',
      SMTP_URL: 'smtp://app:hunter2@127.0.0.1:port',
      TRUST_PROXY: 'true',
    };
    const run = launch('index.js', { ...production.settings, ...wrong });
    expect(await refusedSettings(run)).toEqual(Object.keys(wrong));
    expect(run.output()).not.toContain('hunter2');
  });

  test('sets protective headers on answers and refusals', async () => {
    for (const path of ['/health', '/me', '/nowhere', `/r/${randomUUID()}`]) {
      const { headers } = await get(path);
      expect(headers, path).toMatchObject({
        'cache-control': 'no-store',
        'content-security-policy': expect.stringContaining('default-src'),
        'strict-transport-security': expect.stringContaining('max-age'),
        'x-content-type-options': 'nosniff',
      });
      expect(headers).not.toHaveProperty('x-powered-by');
    }
  });

  test('a ride link opens the app, and looks the same whether or not the ride exists', async () => {
    const [ride, missing] = [await (await production.woman()).newRide(), randomUUID()];
    const page = await get(`/r/${ride.id}`);
    expect(page).toMatchObject({
      status: 200,
      headers: { 'content-type': expect.stringContaining('html') },
    });
    expect(page.text).toContain(`href="seatfolk://rides/${ride.id}"`);
    expect((await get(`/r/${missing}`)).text).toBe(page.text.replaceAll(ride.id, missing));
  });

  test('serves the association files from its settings, and trusts no app without them', async () => {
    const [apple, android] = [
      '/.well-known/apple-app-site-association',
      '/.well-known/assetlinks.json',
    ];
    expect((await ok(get(apple))).webcredentials.apps).toEqual([]);
    expect(await ok(get(android))).toEqual([]);

    const appId = 'ABCDE12345.org.example.rides';
    const fingerprints = ['AB', '0C'].map((byte) => times(32, () => byte).join(':'));
    const server = await production.start({
      APPLE_APP_ID: appId,
      ANDROID_PACKAGE: 'org.example.rides',
      ANDROID_CERT_SHA256: fingerprints.join(', ').toLowerCase(),
    });
    expect(await ok(get(apple, server))).toEqual({
      applinks: { details: [{ appIDs: [appId], components: [{ '/': '/r/*' }] }] },
      webcredentials: { apps: [appId] },
    });
    expect(await ok(get(android, server))).toEqual([
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: 'org.example.rides',
          sha256_cert_fingerprints: fingerprints,
        },
      },
    ]);
    expect(await server.signal('SIGINT')).toBe(0);
  });

  test('allows 30 joins a day and 300 requests a minute unless told otherwise', async () => {
    const server = await production.start({ JOINS_PER_DAY: undefined, RATE_LIMIT_PER_MINUTE: '' });
    const [creator, joiner] = await inTurn(2, () => production.person({ pushEnabled: false }));
    const ride = await creator.newRide();
    const joins = await inTurn(31, () =>
      joiner
        .via(server)
        .join(ride)
        .finally(() => joiner.leave(ride)),
    );
    expect(await tally(joins)).toEqual({ 200: 30, '429 rate_limited': 1 });
    expect(await tally(await inTurn(301, () => creator.via(server).call('GET /me')))).toEqual({
      200: 300,
      '429 rate_limited': 1,
    });
  });

  test('names its operator from the other settings, unless told otherwise', async () => {
    const server = await production.start({
      MAIL_FROM: '"Rides, Inc." <hello@example.org>',
      PUBLIC_URL: 'https://rides.example.org',
    });
    expect((await get('/privacy', server)).text).toMatch(
      /rides\.example\.org[^]*>hello@example\.org</,
    );
  });

  test('starts as a user who has no name, when the address names one', async () => {
    const noName = `import os from 'node:os'; import { syncBuiltinESMExports } from 'node:module';
      os.userInfo = () => { throw new Error('No such user.'); }; syncBuiltinESMExports();`;
    const server = await production.start({
      NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(noName)}`,
    });
    expect(await outcomeOf(get('/health', server))).toBe('200');
  });

  test('stops cleanly although a client never finishes its request', async () => {
    const server = await production.start();
    const stalled = request(`${server.url}/auth/code/request`, {
      method: 'POST',
      headers: { expect: '100-continue' },
    });
    await once(
      stalled.on('error', () => {}),
      'continue',
    );
    expect(await server.signal('SIGTERM')).toBe(0);
  });

  test('bans and unbans a mailbox by command, whatever the secret', async () => {
    const [person, member] = await inTurn(2, production.woman);
    const ride = await person.newRide();
    await ok(member.join(ride));
    const [own, others] = [await listen(person), await listen(member)];
    async function command(...args) {
      const run = launch('ban.js', { DATABASE_URL: production.databaseUrl }, ...args);
      return [await run.exitCode, run.output().trim()];
    }

    expect(await command('nobody')).toEqual([1, expect.stringContaining('email address')]);
    expect(await command(person.email.replace('@', '+x@').toUpperCase())).toEqual([
      0,
      `Banned ${person.email}, which has 1 account.`,
    ]);
    await expect.poll(() => own.disconnections).toEqual(['io server disconnect']);
    await expect.poll(others.notices).toMatchObject([{ kind: 'ride_cancelled' }]);
    const rekeyed = await production.start({ AUTH_SECRET: 't'.repeat(32) });
    const attempt = { email: person.email, code: await requestCode(rekeyed, person.email) };
    expect(await outcomeOf(person.via(rekeyed).call('POST /auth/code/verify', attempt))).toBe(
      '403 banned',
    );

    expect(await command('--lift', person.email)).toEqual([
      0,
      `${person.email} can sign in again.`,
    ]);
    expect((await signInByCode(rekeyed, person.email)).id).toBe(person.id);
  });

  test('logs requests and failures with no token, code, phone, email or coordinates', async () => {
    const server = await production.start();
    const person = (await production.driver()).via(server);
    const { email, token, profile } = person;
    const code = await requestCode(server, email);
    const second = await ok(person.call('POST /auth/code/verify', { email, code }));
    await listen(person);
    await Promise.all(
      [person.saveProfile({}), person.create(), person.search(), person.board(CAMPUS)].map(ok),
    );
    await send(server.url, 'PUT /me', { token, raw: `{"phone":${profile.phone}` });
    await person.call(`GET /${email}?token=${token}`);

    // PostgreSQL quotes the whole row when a check fails.
    const alterTables = (change) =>
      runSql(production.databaseUrl, `ALTER TABLE users ${change}; ALTER TABLE rides ${change}`);
    await alterTables('ADD CONSTRAINT never CHECK (false) NOT VALID');
    expect(await outcomeOf(person.saveProfile({ whatsapp: false }))).toBe('500 internal');
    expect(await outcomeOf(person.create())).toBe('500 internal');
    await alterTables('DROP CONSTRAINT never');
    await server.signal('SIGTERM');

    // The time and the process id could hold the code's digits by chance.
    const entries = server
      .output()
      .trim()
      .split('\n')
      .map((line) => ({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' }));
    expect(entries).toContainEqual(
      expect.objectContaining({ route: '/rides/search', status: 200 }),
    );
    expect(entries.filter(({ err }) => err?.constraint === 'never')).toHaveLength(2);
    const secrets = [
      token,
      second.token,
      code,
      profile.phone.slice(2),
      email,
      CAMPUS.lat,
      CAMPUS.lon,
      AIRPORT.lat,
      AIRPORT.lon,
    ];
    expect(secrets.filter((secret) => JSON.stringify(entries).includes(secret))).toEqual([]);
  });
});

describe('migrating', () => {
  const production = setUpProduction(0);
  const migrate = () => launch('migrate.js', { DATABASE_URL: production.databaseUrl });

  test('needs the database address alone', async () => {
    expect(await refusedSettings(launch('migrate.js', {}))).toEqual(['DATABASE_URL']);
  });

  test('twice at once, and again over data, is harmless', async () => {
    await runSql(production.databaseUrl, 'DROP SCHEMA public CASCADE; CREATE SCHEMA public');
    const early = await production.start();
    for (const route of ['GET /health', 'POST /auth/passkey/assert/options'])
      expect(await send(early.url, route)).toMatchObject({
        status: 503,
        text: expect.stringContaining('npm run migrate'),
      });
    await expect.poll(early.output).toContain('npm run migrate');

    const runs = times(2, migrate);
    expect(await Promise.all(runs.map((run) => run.exitCode))).toEqual([0, 0]);
    expect(runs.filter((run) => run.output().startsWith('Applied'))).toHaveLength(1);

    production.servers.push(early);
    await (await production.woman()).newRide();
    await early.signal('SIGTERM');
    const before = await dumpOf(production.databaseUrl);
    expect(await migrate().exitCode).toBe(0);
    expect(await dumpOf(production.databaseUrl)).toBe(before);
  });
});
