import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import * as yup from 'yup';
import { CAR_SIZES, GENDERS, ROLES, type Profile } from '../contract/shapes';
import { LIMITS } from '../rules/limits';
import { asciiDigits, choice, fieldsOf, flag, text, tidied } from './fields';

const emailAddress = yup.string().required().max(254).email().matches(/@.+\./);

const email = tidied((typed) => {
  const address = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  return emailAddress.isValidSync(address) ? address : null;
}, 'Enter an email address such as name@example.com.');

const code = tidied((typed) => {
  const digits = asciiDigits(typed).replace(/[\s\p{Cf}-]/gu, '');
  return digits.length === LIMITS.codeDigits && /^\d+$/.test(digits) ? digits : null;
}, 'Enter all six digits of the code.');

export const codeRequestSchema = fieldsOf({ email });
export const codeVerifySchema = fieldsOf({ email, code });

/** The number in E.164, or null. With a region, its national spellings are read too. */
export function readPhone(typed: string, region?: string | null): string | null {
  const country = region && isSupportedCountry(region) ? region : undefined;
  const number = parsePhoneNumberFromString(asciiDigits(typed).replace(/\p{Cf}/gu, ''), country);
  return number?.isValid() ? number.number : null;
}

const vehicle = fieldsOf(
  {
    make: text({ noun: 'The make', max: LIMITS.nameLength, ifEmpty: 'Enter your vehicle’s make.' }),
    plate: text({
      noun: 'The plate',
      max: LIMITS.plateLength,
      ifEmpty: 'Enter your number plate.',
    }),
    seats: choice(CAR_SIZES, 'Choose 5 or 7 seats.'),
  },
  'A driver needs a vehicle.',
);

const noVehicle = yup
  .mixed()
  .nullable()
  .default(null)
  .transform(() => null);

export type ProfileInput = Omit<Profile, 'pushEnabled'> & { pushEnabled?: boolean };

/** Checks both the profile form and `PUT /me`. Only the app knows a region. */
export function profileSchemaFor(
  region?: string | null,
): yup.ObjectSchema<ProfileInput, yup.AnyObject, undefined, 'd'> {
  return fieldsOf({
    name: text({ noun: 'Your name', max: LIMITS.nameLength, ifEmpty: 'Enter your name.' }),
    phone: tidied(
      (typed) => readPhone(typed, region),
      'Enter a valid phone number with its country code.',
    ),
    whatsapp: flag('WhatsApp'),
    gender: choice(GENDERS, 'Choose a gender, or “Prefer not to say”.'),
    role: choice(ROLES, 'Choose passenger or driver.'),
    vehicle: vehicle.nullable().when('role', ([role]) => (role === 'driver' ? vehicle : noVehicle)),
    pushEnabled: flag('Notifications').optional(),
  });
}

export const pushDeviceSchema = fieldsOf({
  deviceInterest: text({
    noun: 'A device interest',
    max: LIMITS.labelLength,
    ifEmpty: 'Name the device interest.',
  }),
});

/** The rest of a WebAuthn response is checked by its signature. */
export const passkeyIdSchema = fieldsOf({
  id: tidied(
    (typed) => (/^[\w-]{1,1400}$/.test(typed) ? typed : null),
    'A passkey id is base64url text.',
  ),
});
