import { expect, test } from 'vitest';
import { createSmtpMailer } from '../../backend/src/lib/mailer';
import { newEmail } from '../support/people';
import { startMailServer } from '../support/smtp';
import { setUpWorld } from '../support/world';

const world = setUpWorld('memory');

async function requestCodeThrough(smtpUrl) {
  const server = await world.anotherServer({
    parts: { mailer: createSmtpMailer(smtpUrl, 'rides@example.com') },
  });
  return server.call('POST /auth/code/request', { email: newEmail() });
}

test.each([
  [550, { code: 'invalid_input', fields: { email: expect.stringContaining('Check the address') } }],
  [450, { code: 'unavailable' }],
])('an address that the mail server answers with %i', async (responseCode, refusal) => {
  const { url } = await startMailServer({
    onRcptTo: (_address, _session, done) => done(Object.assign(new Error('No.'), { responseCode })),
  });
  expect((await requestCodeThrough(url)).body).toMatchObject(refusal);
});

test('a server with no STARTTLS is sent no password and no code, unless it is named as loopback', async () => {
  const steps = [];
  const { url, mail } = await startMailServer({
    disabledCommands: ['STARTTLS'],
    onConnect: (_session, done) => done(void steps.push('connected')),
    onAuth: ({ password }, _session, done) => done(null, { user: steps.push(password) }),
  });
  // The same socket, in a spelling that the mailer takes for another machine.
  const elsewhere = url.replace('127.0.0.1', 'rides:secret@[::ffff:127.0.0.1]');
  expect((await requestCodeThrough(elsewhere)).outcome).toBe('503 unavailable');
  expect([steps, mail]).toEqual([['connected'], []]);
  expect((await requestCodeThrough(url.replace('//', '//rides:secret@'))).outcome).toBe('204');
});
