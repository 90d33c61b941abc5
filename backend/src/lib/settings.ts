import { parse, RefusalError } from '@seatfolk/core';
import * as yup from 'yup';

const required = yup.string().trim().required('${path} is not set.');
const optional = yup
  .string()
  .trim()
  .transform((value: string) => value || undefined);

function url(...protocols: string[]): typeof required {
  return required.test(
    'url',
    `\${path} must be a valid address that starts with ${protocols.map((name) => `${name}://`).join(' or ')}.`,
    (value = '') =>
      protocols.some((name) => value.startsWith(`${name}://`)) &&
      // The address of a Unix socket may leave the host out.
      URL.canParse(value.replace('@/', '@localhost/')),
  );
}

function wholeNumber(min: number, max = 1e9): yup.NumberSchema {
  const message = `\${path} must be a whole number from ${min} to ${max}.`;
  return yup
    .number()
    .transform((value: number, typed: unknown) => (typed === '' ? undefined : value))
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

const storePage = optional.url('${path} must be a web address.');

export const databaseSettings = yup.object({ DATABASE_URL: url('postgres', 'postgresql') });

export const serverSettings = databaseSettings.shape({
  SMTP_URL: url('smtp', 'smtps'),
  MAIL_FROM: required,
  AUTH_SECRET: required.min(32, '${path} must be at least 32 characters long.'),
  PUBLIC_URL: url('https', 'http'),
  PORT: wholeNumber(0, 65535).default(4000),
  HOST: optional,
  TRUST_PROXY: wholeNumber(0),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1).default(300),
  JOINS_PER_DAY: wholeNumber(1).default(30),
  LOG_LEVEL: optional
    .oneOf(['silent', 'error', 'warn', 'info'], '${path} must be one of: ${values}.')
    .default('info'),
  SUPPORT_EMAIL: optional.email('${path} must be an email address.'),
  OPERATOR_NAME: optional,
  APP_STORE_URL: storePage,
  PLAY_STORE_URL: storePage,
  APPLE_APP_ID: optional.matches(
    /^[A-Z0-9]{10}\.[\w.-]+$/,
    '${path} must be a team id, a dot and a bundle id.',
  ),
  ANDROID_PACKAGE: optional.default('app.seatfolk'),
  ANDROID_CERT_SHA256: optional
    .uppercase()
    .matches(
      /^(([0-9A-F]{2}:){31}[0-9A-F]{2}(\s*,\s*|$))+$/,
      '${path} must be SHA-256 fingerprints such as AB:CD:…, with commas between them.',
    ),
});

/** Reads the environment, or ends the process with a line for each setting that is wrong. */
export function readSettings<Schema extends yup.AnyObjectSchema>(
  schema: Schema,
): yup.InferType<Schema> {
  const given = Object.fromEntries(
    Object.keys(schema.fields).map((name) => [name, process.env[name]]),
  );
  try {
    return parse(schema, given);
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    console.error(Object.values(error.refusal.fields ?? {}).join('\n'));
    process.exit(1);
  }
}
