import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../backend/src/lib/mailer';
import { DAY, HOUR, MINUTE } from '../fakes/clock';
import { requestCode, signInByCode } from '../support/codes';
import { badFieldsOf, ok, outcomeOf, tally } from '../support/http';
import { inTurn, times } from '../support/lists';
import { newEmail } from '../support/people';
import { startMailProxy } from '../support/proxy';
import { dumpOf } from '../support/sql';
import { onBothStores, setUpWorld } from '../support/world';

function drawNext(number) {
  const draw = vi.spyOn(crypto, 'randomInt').mockReturnValueOnce(number);
  syncBuiltinESMExports();
  onTestFinished(() => {
    draw.mockRestore();
    syncBuiltinESMExports();
  });
}

const otherThan = (code) => (code === '111111' ? '222222' : '111111');
const ask = (server, email) => server.call('POST /auth/code/request', { email });
const verify = (server, email, code) => server.call('POST /auth/code/verify', { email, code });

onBothStores('signing in by code', (world) => {
  test('a new address gets an account with no profile, and the same one next time', async () => {
    const first = await signInByCode(world);
    const user = { id: first.id, email: first.email, createdAt: world.clock.in(0), profile: null };
    world.clock.advance(MINUTE);
    const second = await signInByCode(world, first.email);
    expect(second.token).not.toBe(first.token);
    for (const person of [first, second]) expect(await ok(person.call('GET /me'))).toEqual(user);
  });

  test('004217 works once, and 4217 does not', async () => {
    const email = newEmail();
    drawNext(4217);
    expect(await requestCode(world, email)).toBe('004217');
    expect(await badFieldsOf(verify(world, email, '4217'))).toEqual(['code']);
    expect(await badFieldsOf(verify(world, email, 4217))).toEqual(['code']);
    expect(await tally(times(4, () => verify(world, email, '004217')))).toEqual({
      200: 1,
      '401 code_invalid': 3,
    });
  });

  test('the address may have any case, and both it and the code may have spaces', async () => {
    await ok(ask(world, '  Asha.Nair@Example.COM '));
    const { to, text } = world.mailbox.mail.at(-1);
    const [, start, end] = text.match(/(\d{3})(\d{3})/);
    const { user } = await ok(verify(world, 'ASHA.nair@example.com', ` ${start} ${end} `));
    expect([to, user.email]).toEqual(['asha.nair@example.com', 'asha.nair@example.com']);
  });

  test('what is not one address gets no mail', async () => {
    const sent = world.mailbox.mail.length;
    for (const email of [
      '',
      'asha',
      'a@example.com, b@example.com',
      'a@example.com\r\nBcc: b@example.com',
    ]) {
      expect(await badFieldsOf(ask(world, email))).toEqual(['email']);
    }
    expect(world.mailbox.mail).toHaveLength(sent);
  });

  test('a code belongs to its address', async () => {
    const reply = await verify(world, newEmail(), await requestCode(world, newEmail()));
    expect(reply).toMatchObject({
      status: 401,
      body: { code: 'code_invalid', message: 'Code invalid or expired' },
    });
  });

  test.each([
    [10 * MINUTE, '200'],
    [10 * MINUTE + 1, '401 code_invalid'],
  ])('a code that is %i ms old: %s', async (age, outcome) => {
    const email = newEmail();
    const code = await requestCode(world, email);
    world.clock.advance(age);
    expect(await outcomeOf(verify(world, email, code))).toBe(outcome);
  });

  test.each([
    [4, '200'],
    [5, '401 code_invalid'],
  ])('the right code after %i wrong ones that came together: %s', async (wrong, outcome) => {
    const email = newEmail();
    const code = await requestCode(world, email);
    expect(await tally(times(wrong, () => verify(world, email, otherThan(code))))).toEqual({
      '401 code_invalid': wrong,
    });
    expect(await outcomeOf(verify(world, email, code))).toBe(outcome);
  });

  test('a new code replaces the old one for good', async () => {
    const email = newEmail();
    for (const number of [111111, 222222]) {
      drawNext(number);
      await requestCode(world, email);
    }
    expect(await outcomeOf(verify(world, email, '111111'))).toBe('401 code_invalid');
    expect(await outcomeOf(verify(world, email, '222222'))).toBe('200');
    expect(await outcomeOf(verify(world, email, '111111'))).toBe('401 code_invalid');
  });

  test('an address gets five codes an hour, however they are asked for', async () => {
    const email = newEmail();
    const spellings = times(8, (index) => (index % 2 ? email : email.toUpperCase()));
    expect(await tally(spellings.map((typed) => ask(world, typed)))).toEqual({
      204: 5,
      '429 rate_limited': 3,
    });
    expect(world.mailbox.mail.filter(({ to }) => to === email)).toHaveLength(5);
    world.clock.advance(HOUR - MINUTE);
    await world.runJobs();
    expect(await ask(world, email)).toMatchObject({
      status: 429,
      headers: { 'retry-after': '60' },
    });
    expect(await outcomeOf(ask(world, newEmail()))).toBe('204');
    world.clock.advance(MINUTE);
    expect(await outcomeOf(ask(world, email))).toBe('204');
  });

  test('mail that cannot be sent is a 503 that costs neither a request nor the last code', async () => {
    const smtp = await startMailProxy(world.mailbox.url);
    const mailer = createSmtpMailer(smtp.url, 'rides@example.com');
    const server = {
      ...(await world.anotherServer({ parts: { mailer } })),
      mailbox: world.mailbox,
    };
    const email = newEmail();
    const code = await requestCode(server, email);
    smtp.refuse();
    expect(await tally(times(4, () => ask(server, email)))).toEqual({ '503 unavailable': 4 });
    expect(await outcomeOf(verify(server, email, code))).toBe('200');
    smtp.restore();
    expect(await outcomeOf(ask(server, email))).toBe('204');
  });

  test('a sign-in lasts 90 days', async () => {
    const person = await signInByCode(world);
    world.clock.advance(90 * DAY);
    await world.runJobs();
    expect(await outcomeOf(person.call('GET /me'))).toBe('200');
    world.clock.advance(1);
    expect(await outcomeOf(person.call('GET /me'))).toBe('401 unauthenticated');
  });

  test('signing out ends that sign-in alone', async () => {
    const email = newEmail();
    const [phone, tablet] = await inTurn(2, () => signInByCode(world, email));
    expect(await outcomeOf(phone.call('POST /auth/sign-out'))).toBe('204');
    expect(await outcomeOf(phone.call('GET /me'))).toBe('401 unauthenticated');
    expect(await outcomeOf(tablet.call('GET /me'))).toBe('200');
  });
});

describe('what the database holds of a sign-in', () => {
  const world = setUpWorld('postgres');

  test('not the token, the code, or a hash of the code that needs no key', async () => {
    drawNext(918273);
    const { token, email } = await signInByCode(world);
    const digest = crypto.createHash('sha256').update('918273').digest();
    const dump = await dumpOf(world.databaseUrl);
    expect(dump).toContain(email);
    for (const secret of [token, '918273', digest.toString('hex'), digest.toString('base64url')]) {
      expect(dump).not.toContain(secret);
    }
  });
});

describe('a mail server that does not answer', () => {
  const mailer = { send: vi.fn(), close() {} };
  const world = setUpWorld('memory', { parts: { mailer } });

  test('gives 503 after 8 seconds, and the code works if its mail gets through later', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => void vi.useRealTimers());
    const stuck = new Promise((found) =>
      mailer.send.mockImplementation(
        ({ text }) => new Promise((deliver) => found({ text, deliver })),
      ),
    );
    const email = newEmail();
    const asking = ask(world, email);
    const { text, deliver } = await stuck;
    vi.advanceTimersByTime(8000);
    expect(await outcomeOf(asking)).toBe('503 unavailable');
    deliver();
    expect(await outcomeOf(verify(world, email, text.match(/\d{6}/)[0]))).toBe('200');
  });
});
