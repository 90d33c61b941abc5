import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { MINUTE } from '../fakes/clock';
import { addPasskey, createAuthenticator } from '../support/authenticator';
import { signInByCode } from '../support/codes';
import { ok, outcomeOf, send, tally } from '../support/http';
import { idsOf, inTurn, times } from '../support/lists';
import { onBothStores } from '../support/world';

const REFUSED = '401 passkey_invalid';
const config = { androidCertificates: [times(32, () => 'FB').join(':')] };
const androidOrigin = (byte) =>
  `android:apk-key-hash:${Buffer.alloc(32, byte).toString('base64url')}`;

function passkeyTests(world) {
  const challenge = () => ok(world.call('POST /auth/passkey/assert/options'));
  const present = (assertion) => world.call('POST /auth/passkey/assert/verify', assertion);
  const signIn = async (key, circumstances?) =>
    present(key.assert(await challenge(), circumstances));
  const optionsFor = (person) => ok(person.call('POST /auth/passkey/register/options'));
  const register = (person, response) =>
    outcomeOf(person.call('POST /auth/passkey/register/verify', response));
  const passkeysOf = async (person) => (await ok(person.call('GET /me/passkeys'))).passkeys;

  test('a registered passkey signs its owner in with nothing typed', async () => {
    const [person, key] = [await world.woman(), createAuthenticator()];
    const options = await optionsFor(person);
    expect(options).toMatchObject({
      rp: { id: 'localhost' },
      authenticatorSelection: { residentKey: 'required' },
    });
    expect(await register(person, key.register(options))).toBe('204');
    expect(idsOf((await optionsFor(person)).excludeCredentials)).toEqual([key.id]);

    const { token, user } = await ok(signIn(key));
    expect(user).toMatchObject({ id: person.id, profile: person.profile });
    expect(await ok(send(world.url, 'GET /me', { token }))).toEqual(user);
  });

  test('an assertion works once, also when its copies arrive together', async () => {
    const assertion = (await addPasskey(await world.woman())).assert(await challenge());
    expect(await tally(times(4, () => present(assertion)))).toEqual({ 200: 1, [REFUSED]: 3 });
    expect(await outcomeOf(present(assertion))).toBe(REFUSED);
  });

  test('challenges expire after five minutes', async () => {
    const person = await world.woman();
    const key = await addPasskey(person);
    const [timely, late, lateToRegister] = [
      await challenge(),
      await challenge(),
      await optionsFor(person),
    ];
    world.clock.advance(5 * MINUTE);
    expect(await outcomeOf(present(key.assert(timely)))).toBe('200');
    world.clock.advance(1);
    expect(await outcomeOf(present(key.assert(late)))).toBe(REFUSED);
    expect(await register(person, createAuthenticator().register(lateToRegister))).toBe(REFUSED);
  });

  test('a challenge serves once, for the person and the purpose that it was made for', async () => {
    const [person, other] = await inTurn(2, world.woman);
    const [key, fresh] = [await addPasskey(person), createAuthenticator()];
    const options = await optionsFor(person);
    expect(await outcomeOf(present(key.assert(options)))).toBe(REFUSED);
    expect(await register(person, fresh.register(await challenge()))).toBe(REFUSED);
    expect(await register(other, fresh.register(options))).toBe(REFUSED);
    expect(await register(person, fresh.register(options))).toBe('204');
    expect(await register(person, createAuthenticator().register(options))).toBe(REFUSED);
  });

  test.each([['made-up'], ['\0'], [null], [{ a: 1 }], [['x']]])(
    'the challenge %j is refused',
    async (made) => {
      const key = await addPasskey(await world.woman());
      expect(await outcomeOf(present(key.assert({ challenge: made })))).toBe(REFUSED);
    },
  );

  test.each([
    { origin: 'https://elsewhere.example' },
    { origin: 'http://localhost:8081' },
    { origin: androidOrigin(0x01) },
    { rpId: 'elsewhere.example' },
    { verified: false },
  ])('%j is refused in both ceremonies', async (wrong) => {
    const person = await world.woman();
    expect(
      await register(person, createAuthenticator().register(await optionsFor(person), wrong)),
    ).toBe(REFUSED);
    expect(await outcomeOf(signIn(await addPasskey(person), wrong))).toBe(REFUSED);
  });

  test("the Android app's origin is accepted in both ceremonies", async () => {
    const [person, key, android] = [
      await world.woman(),
      createAuthenticator(),
      { origin: androidOrigin(0xfb) },
    ];
    expect(await register(person, key.register(await optionsFor(person), android))).toBe('204');
    expect(await outcomeOf(signIn(key, android))).toBe('200');
  });

  test('another key under a known id neither signs in nor takes the id over', async () => {
    const [owner, other] = await inTurn(2, world.woman);
    const key = await addPasskey(owner);
    const namesake = createAuthenticator(Buffer.from(key.id, 'base64url'));
    expect(await register(other, namesake.register(await optionsFor(other)))).toBe(REFUSED);
    expect(await outcomeOf(signIn(namesake))).toBe(REFUSED);
    expect((await ok(signIn(key))).user.id).toBe(owner.id);
  });

  test('a counter that goes backwards is refused', async () => {
    const key = await addPasskey(await world.woman());
    expect(await outcomeOf(signIn(key, { counter: 4_000_000_000 }))).toBe('200');
    expect(await outcomeOf(signIn(key, { counter: 7 }))).toBe(REFUSED);
  });

  test('only its owner removes a passkey, which then stops working', async () => {
    const [owner, other] = await inTurn(2, world.woman);
    const [lost, kept] = await inTurn(2, () => addPasskey(owner));
    await other.call(`DELETE /me/passkeys/${lost.id}`);
    expect(await passkeysOf(other)).toEqual([]);
    expect(await outcomeOf(signIn(lost))).toBe('200');

    expect(await outcomeOf(owner.call(`DELETE /me/passkeys/${lost.id}`))).toBe('204');
    expect(await passkeysOf(owner)).toEqual([{ id: kept.id, createdAt: world.clock.in(0) }]);
    expect(await outcomeOf(signIn(lost))).toBe(REFUSED);
    expect(await outcomeOf(signIn(kept))).toBe('200');
  });

  test.each([
    [1023, '204'],
    [1500, REFUSED],
  ])(
    'no passkey is stored that could not be removed: an id of %i bytes',
    async (bytes, outcome) => {
      const [person, key] = [await world.woman(), createAuthenticator(randomBytes(bytes))];
      expect(await register(person, key.register(await optionsFor(person)))).toBe(outcome);
      await person.call(`DELETE /me/passkeys/${key.id}`);
      expect(await passkeysOf(person)).toEqual([]);
    },
  );

  test("a deleted account's passkey is refused, even once the address is in use again", async () => {
    const person = await world.woman();
    const key = await addPasskey(person);
    await ok(person.deleteAccount());
    await signInByCode(world, person.email);
    expect(await outcomeOf(signIn(key))).toBe(REFUSED);
  });
}

onBothStores('passkeys', passkeyTests, { config });
