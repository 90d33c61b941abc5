import { expect, test } from 'vitest';
import { databaseSettings, serverSettings } from './settings';

test('optional settings that are missing or empty take their defaults', () => {
  const required = {
    DATABASE_URL: 'postgres://localhost/rides',
    SMTP_URL: 'smtps://rides%40example.com:secret@localhost',
    MAIL_FROM: 'Seatfolk <rides@example.com>',
    AUTH_SECRET: 's'.repeat(32),
    PUBLIC_URL: 'https://rides.example.com',
  };
  const settings = serverSettings.validateSync({ ...required, PORT: '', HOST: '' });
  expect(settings).toMatchObject({
    ...required,
    PORT: 4000,
    RATE_LIMIT_PER_MINUTE: 300,
    JOINS_PER_DAY: 30,
  });
  expect(settings.HOST).toBeUndefined();
});

test.each([
  ['postgresql://app:secret@[::1]:5432/rides?sslmode=require', true],
  ['postgres:///rides?host=/var/run/postgresql', true],
  ['postgres://app@/rides?host=/var/run/postgresql', true],
  ['postgres://app:unescaped#secret@localhost/rides', false],
  ['mysql://localhost/rides', false],
])('%s is a database address: %s', (DATABASE_URL, isValid) => {
  expect(databaseSettings.isValidSync({ DATABASE_URL })).toBe(isValid);
});
