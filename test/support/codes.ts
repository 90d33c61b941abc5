import { expect } from 'vitest';
import type { Mailbox } from '../../dev/stand-ins/mailbox';
import { ok, send } from './http';
import { newEmail } from './people';
import { Person, type Server } from './person';

type ServerWithMail = Server & { mailbox: Mailbox };

/** Asks for a sign-in code and reads it from the mail. */
export async function requestCode({ url, mailbox }: ServerWithMail, email: string) {
  expect((await send(url, 'POST /auth/code/request', { body: { email } })).outcome).toBe('204');
  const mail = mailbox.mail.findLast(({ to, subject }) => to === email && subject.includes('code'));
  const numbers = mail?.text.match(/\d{6,}/g) ?? [];
  expect(numbers).toEqual([expect.stringMatching(/^\d{6}$/)]);
  return String(numbers[0]);
}

/** Signs in the way the app does. A new address gives an account with no profile. */
export async function signInByCode(server: ServerWithMail, email = newEmail()): Promise<Person> {
  const body = { email, code: await requestCode(server, email) };
  return new Person(server, await ok(send(server.url, 'POST /auth/code/verify', { body })));
}
