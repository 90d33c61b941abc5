import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR } from '../fakes/clock';
import { badFieldsOf, ok, outcomeOf, send, tally } from '../support/http';
import { inTurn, times } from '../support/lists';
import { newEmail } from '../support/people';
import { onBothStores } from '../support/world';

onBothStores('codes among strangers', (world) => {
  /** A phone behind the proxy on loopback, on a network of this number. */
  function phoneOn(network, requester = randomUUID()) {
    const call = (step, body) =>
      send(world.url, `POST /auth/code/${step}`, {
        body: { ...body, requester },
        headers: { 'x-forwarded-for': `192.0.2.${network}` },
      });
    return {
      ask: (email) => call('request', { email }),
      verify: (email, code) => call('verify', { email, code }),
    };
  }
  const lastCode = () => /\d{6}/.exec(world.mailbox.mail.at(-1).text)[0];

  test('a stranger’s requests and guesses neither replace nor use up the owner’s code', async () => {
    const [email, owner, stranger] = [newEmail(), phoneOn(1), phoneOn(2)];
    await ok(owner.ask(email));
    const code = lastCode();
    await inTurn(5, () => ok(stranger.ask(email)));
    expect(await tally(times(6, () => stranger.verify(email, code)))).toEqual({
      '401 code_invalid': 6,
    });
    expect(await outcomeOf(owner.verify(email, code))).toBe('200');
    expect(await outcomeOf(owner.ask(email))).toBe('204');
  });

  test('a mailbox gets 5 an hour and 10 a day from one network, and 40 a day in all', async () => {
    const email = newEmail();
    const sentFrom = async (network) =>
      (await tally(times(6, (tag) => phoneOn(network).ask(email.replace('@', `+${tag}@`)))))[204] ??
      0;
    const hourOf = async (networks) => {
      const sent = await Promise.all(networks.map(sentFrom));
      world.clock.advance(HOUR);
      return sent;
    };
    expect([await hourOf([1, 2, 3]), await hourOf([1, 2, 3]), await hourOf([1, 4, 5])]).toEqual([
      [5, 5, 5],
      [5, 5, 5],
      [0, 5, 5],
    ]);
    await world.runJobs();
    const refused = await phoneOn(6).ask(email);
    expect(refused.body.message).toMatch(/passkey or another network.*21 hours/);
    world.clock.advance(1000 * Number(refused.headers['retry-after']));
    expect(await sentFrom(6)).toBe(5);
  });

  test.each(['short', 'x'.repeat(65), 7])('%j is no requester', async (requester) => {
    expect(await badFieldsOf(phoneOn(1, requester).ask(newEmail()))).toEqual(['requester']);
  });

  test.each([
    ['Tina@Bücher.example', 'tina@xn--bcher-kva.example'],
    ['t.d’mello@example.com', "t.d'mello@example.com"],
  ])('%s gets a code, and is the account of %s', async (typed, stored) => {
    const phone = phoneOn(1);
    await ok(phone.ask(typed));
    expect((await ok(phone.verify(stored, lastCode()))).user.email).toBe(stored);
  });
});
