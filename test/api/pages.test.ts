import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ban } from '../../backend/src/services/bans';
import { requestCode } from '../support/codes';
import { ok, outcomeOf, send } from '../support/http';
import { setUpWorld } from '../support/world';

const world = setUpWorld('postgres', {
  config: { operatorName: 'Rao & <Sons>', appStoreUrl: 'https://apps.example.com/a?b=1&c="2"' },
});

const submit = (path, fields) =>
  send(world.url, `POST ${path}`, {
    raw: new URLSearchParams(fields).toString(),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });

test.each(['/privacy', '/terms', '/help', '/delete-account'])(
  '%s names the operator, as text',
  async (path) => {
    const { status, text } = await world.call(`GET ${path}`);
    expect(status).toBe(200);
    expect(text).toContain('Rao &amp; &lt;Sons&gt;');
    expect(text).toContain('>support@example.com<');
  },
);

test('a ride’s link says what Seatfolk is, and leads to the stores that are set', async () => {
  const { text } = await world.call(`GET /r/${randomUUID()}`);
  expect(text).toContain('sharing a cab');
  expect(text).toContain('href="https://apps.example.com/a?b=1&amp;c=&quot;2&quot;"');
  expect(text).not.toContain('Google Play');
});

test('the deletion page keeps what was typed as text', async () => {
  const page = await submit('/delete-account/code', { email: '"><script>' });
  expect(page).toMatchObject({
    status: 400,
    text: expect.stringContaining('value="&quot;&gt;&lt;script&gt;"'),
  });
  expect((await send(world.url, 'POST /delete-account')).status).toBe(400);
});

test('it deletes an account, even a banned one, by its code and the typed word', async () => {
  const person = await world.woman();
  const { email } = person;
  await ban({ store: world.store, clock: world.now, publish() {} }, email);
  const [, requester] = /name="requester" value="(.+?)"/.exec(
    (await submit('/delete-account/code', { email })).text,
  );
  const [code] = /\d{6}/.exec(world.mailbox.mail.at(-1).text);
  const attempt = (changes) =>
    submit('/delete-account', { email, requester, code, confirmation: ' delete ', ...changes });

  expect(await attempt({ confirmation: 'yes' })).toMatchObject({ status: 400 });
  expect(await attempt({ requester: randomUUID() })).toMatchObject({
    status: 401,
    text: expect.stringContaining('Code invalid'),
  });
  expect(await world.store.users.byId(person.id)).not.toBeNull();
  await ok(attempt({}));
  expect(await world.store.users.byId(person.id)).toBeNull();
  expect(
    await outcomeOf(
      world.call('POST /auth/code/verify', { email, code: await requestCode(world, email) }),
    ),
  ).toBe('403 banned');
});
