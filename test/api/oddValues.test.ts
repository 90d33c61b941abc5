import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addPasskey, createAuthenticator } from '../support/authenticator';
import { ok, send } from '../support/http';
import { expectEveryRideSound } from '../support/sql';
import { setUpWorld } from '../support/world';

const SEED = 20310303;

// As JSON text, since some of them are more than JSON.stringify can write. No field takes these.
const NEVER_VALID = [
  'null',
  '[]',
  '[1]',
  '{}',
  '{"toString":1,"length":1e9}',
  '{"__proto__":{"lat":1},"constructor":1}',
  '1e999',
  '-1e308',
  '9007199254740993',
  '"\\u0000"',
  '"a\\ud800"',
  `"${'x'.repeat(3000)}"`,
  `${'['.repeat(12_000)}${']'.repeat(12_000)}`,
  `${'{"a":'.repeat(5000)}1${'}'.repeat(5000)}`,
];
const SOMETIMES_VALID = [
  '""',
  '" "',
  '"2"',
  '"true"',
  'true',
  '-0',
  '1.5',
  '5e-324',
  '"${path} %s $1"',
  '"2031-02-30T10:00:00Z"',
  '"0000-01-01T00:00:00Z"',
  '"+275760-09-13T00:00:00Z"',
  '"2031-04-12T23:59:60+14:00"',
  ...fc.sample(fc.json({ stringUnit: 'binary' }), { seed: SEED, numRuns: 6 }),
];
const ODD_IN_ADDRESS = [
  '',
  '%20',
  'null',
  'NaN',
  'Infinity',
  '1e999',
  '-1e308',
  '5e-324',
  '1e-200',
  '0x10',
  '90',
  '-180',
  '%00',
  '%',
  '%ED%A0%80',
  '%27%3B--',
  'x'.repeat(3000),
  '2031-02-30T10:00:00Z',
  '1000-01-01T00:00:00%2B14:00',
  '2999-12-31T23:59:59-14:00',
  ...['2031-02-30T10:00:00Z', '1000-01-01T00:00+14:00', '\0'].map((time) =>
    Buffer.from(`${time} ${randomUUID()}`).toString('base64url'),
  ),
  ...fc.sample(fc.string({ unit: 'grapheme' }), { seed: SEED, numRuns: 4 }).map(encodeURIComponent),
];

/** Each field of a body, nested ones too, with a function that puts JSON text in its place. */
function fieldsIn(body, path = []) {
  const value = path.reduce((parent, key) => parent[key], body);
  const inner = typeof value === 'object' ? Object.keys(value) : [];
  const write = (node, [key, ...rest], json) =>
    key === undefined
      ? json
      : `{${Object.keys(node).map((name) => `"${name}":${name === key ? write(node[name], rest, json) : JSON.stringify(node[name])}`)}}`;
  return [
    { name: path.join('.') || 'body', holding: (json) => write(body, path, json) },
    ...inner.flatMap((key) => fieldsIn(body, [...path, key])),
  ];
}

function expectClearAnswer({ status, body, text }, label) {
  expect(status, `${label.slice(0, 200)} gave ${text}`).toBeLessThan(500);
  if (status < 400) return;
  expect(body, label).toMatchObject({
    code: expect.stringMatching(/^[a-z_]+$/),
    message: expect.stringMatching(/^[A-Z].{8,600}$/),
  });
  expect(body.message, label).not.toMatch(/undefined|\[object|NaN|must be a `/);
  if (status === 400) expect(Object.keys(body.fields), label).not.toEqual([]);
}

describe('odd values', () => {
  const world = setUpWorld('postgres');

  const BODIES = {
    'POST /auth/code/request': () => ({ email: 'odd@example.com' }),
    'POST /auth/code/verify': () => ({ email: 'odd@example.com', code: '123456' }),
    'PUT /me': (person) => person.profile,
    'PUT /me/push-device': () => ({ deviceInterest: 'pixel' }),
    'POST /rides': (person) => person.plan({ id: ':fresh', girlsOnly: false, note: '' }),
    'PATCH /rides/:id': (person) => {
      const { partySize, ...plan } = person.plan({ girlsOnly: false, note: '' });
      return plan;
    },
    'POST /rides/:id/join': () => ({ partySize: 1 }),
    'POST /rides/:id/party': () => ({ partySize: 1 }),
    'POST /auth/passkey/register/verify': () =>
      createAuthenticator().register({ challenge: 'abc' }),
    'POST /auth/passkey/assert/verify': async (person) =>
      (await addPasskey(person)).assert({ challenge: 'abc' }),
  };

  test.each(Object.entries(BODIES))('in every field of %s', async (pattern, bodyFor) => {
    const person = await world.driver();
    const route = pattern.replace(':id', (await person.newRide()).id);
    for (const field of fieldsIn(await bodyFor(person))) {
      for (const json of [...NEVER_VALID, ...SOMETIMES_VALID]) {
        const raw = field.holding(json).replace(':fresh', randomUUID());
        const reply = await send(world.url, route, { token: person.token, raw });
        const label = `${field.name} = ${json.slice(0, 50)}`;
        expectClearAnswer(reply, label);
        const isEmptyEdit =
          route.startsWith('PATCH') && field.name === 'body' && json.startsWith('{');
        if (NEVER_VALID.includes(json) && !isEmptyEdit)
          expect(reply.status, label).toBeGreaterThanOrEqual(400);
      }
    }
    await expectEveryRideSound(world.databaseUrl);
  });

  test('as the challenge inside a passkey response', async () => {
    const assertion = (await addPasskey(await world.woman())).assert({ challenge: '' });
    for (const json of NEVER_VALID) {
      const clientData = `{"type":"webauthn.get","origin":"http://localhost","challenge":${json}}`;
      assertion.response.clientDataJSON = Buffer.from(clientData).toString('base64url');
      const reply = await world.call('POST /auth/passkey/assert/verify', assertion);
      expect(reply.outcome, json.slice(0, 50)).toMatch(/passkey_invalid|too_large/);
    }
  });

  test('as the whole body, or in the headers that describe it', async () => {
    const person = await world.driver();
    const { id } = await person.newRide();
    const sendings = [
      ...[
        '',
        '{',
        '{"a":1,}',
        'a=1',
        '\0',
        Buffer.from([0xff, 0xfe, 0x7b]),
        ' '.repeat(40_000),
      ].map((raw) => ({ raw })),
      ...[
        { 'content-encoding': 'gzip' },
        { 'content-encoding': 'rot13' },
        { 'content-type': 'application/json; charset=latin9' },
        { 'content-type': ';;' },
      ].map((headers) => ({ raw: '[', headers })),
    ];
    for (const pattern of [...Object.keys(BODIES), 'POST /rides/:id/leave', 'GET /me']) {
      for (const sending of sendings) {
        const reply = await send(world.url, pattern.replace(':id', id), {
          token: person.token,
          ...sending,
        });
        expectClearAnswer(reply, `${pattern} ${JSON.stringify(sending)}`);
      }
    }
  });

  test.each([
    'GET /rides/search?pickupLat=0&pickupLon=0.1&destLat=0&destLon=0&time=:time&seats=1',
    'GET /rides/driver-board?lat=0&lon=0&cursor=',
    'GET /me/rides?segment=history&cursor=',
  ])('in every parameter of %s', async (pattern) => {
    const [creator, driver] = [await world.woman(), await world.driver()];
    // At zero, so that the tiniest numbers are measured against a ride right beside them.
    const at = (lon) => ({ label: 'Buoy', lat: 0, lon, sourceId: '' });
    const ride = await creator.newRide({ pickup: at(0.1), destination: at(0) });
    const route = pattern.replace(':time', ride.departAt);
    await ok(driver.call(route));
    for (const [given, name] of route.matchAll(/(\w+)=[^&]*/g)) {
      for (const odd of [
        ...ODD_IN_ADDRESS.map((value) => `${name}=${value}`),
        '',
        `${given}&${given}`,
        `${name}[a]=1`,
        `${given}&__proto__=1&constructor=1`,
      ]) {
        expectClearAnswer(await driver.call(route.replace(given, () => odd)), odd);
      }
    }
  });

  test('in every part of a path', async () => {
    const person = await world.driver();
    const { id } = await person.newRide();
    const actions = [
      'join',
      'party',
      'leave',
      'cancel',
      `members/${id}/remove`,
      'driver/accept',
      'driver/withdraw',
      'pickup',
      'complete',
    ];
    const withRideId = [
      'GET /rides/*',
      'PATCH /rides/*',
      'GET /r/*',
      ...actions.map((action) => `POST /rides/*/${action}`),
    ];
    for (const pattern of [
      ...withRideId,
      `POST /rides/${id}/members/*/remove`,
      'DELETE /me/passkeys/*',
      'GET /*',
    ]) {
      for (const odd of ODD_IN_ADDRESS) {
        const route = pattern.replace('*', () => odd);
        const reply = await person.call(route, { partySize: 1 });
        expectClearAnswer(reply, route);
        if (withRideId.includes(pattern)) expect(reply.outcome, route).toBe('404 not_available');
      }
    }
  });
});
