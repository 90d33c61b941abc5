import punycode from 'punycode/punycode.js';
import * as yup from 'yup';
import { CAR_SIZES, GENDERS, ROLES, type Profile } from '../contract/shapes';
import { LIMITS } from '../rules/limits';
import { VEHICLE_NEEDED } from '../rules/profile';
import { readPhone } from '../words/phones';
import { asciiDigits, visibleOnly } from '../words/text';
import { choice, fieldsOf, flag, readUuid, text, tidied } from './fields';
import { rideId } from './ride';

const emailAddress = yup.string().required().max(254).email().matches(/@.+\./);

const email = tidied((typed) => {
  // A phone's keyboard curls an apostrophe by itself.
  const spelled = visibleOnly(typed.normalize('NFKC')).replace(/[‘’ʼ]/g, "'").trim().toLowerCase();
  const address = /^[^@]{1,254}@[^@]{1,254}$/.test(spelled) ? punycode.toASCII(spelled) : '';
  return emailAddress.isValidSync(address) ? address : null;
}, 'Enter an email address such as name@example.com.');

/** The code's digits, or null while some are missing. */
export function readCode(typed: string): string | null {
  const digits = visibleOnly(asciiDigits(typed)).replace(/[\s-]/g, '');
  return digits.length === LIMITS.codeDigits && /^\d+$/.test(digits) ? digits : null;
}

const code = tidied(readCode, `Enter all ${LIMITS.codeDigits} digits of the code.`);

const requester = tidied(
  (typed) => (typed.length >= 16 && typed.length <= 64 ? typed : null),
  'A requester is 16 to 64 characters.',
).optional();

export const codeRequestSchema = fieldsOf({ email, requester });
export const codeVerifySchema = fieldsOf({ email, code, requester });

export type CodeRequest = yup.InferType<typeof codeRequestSchema>;
export type CodeAttempt = yup.InferType<typeof codeVerifySchema>;

export const DELETION_WORD = 'DELETE';

export function confirmsDeletion(typed: string): boolean {
  return visibleOnly(typed.normalize('NFKC')).trim().toUpperCase() === DELETION_WORD;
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
  VEHICLE_NEEDED,
);

const noVehicle = yup
  .mixed()
  .nullable()
  .default(null)
  .transform(() => null);

export type ProfileInput = Omit<Profile, 'pushEnabled'> & { pushEnabled?: boolean };

const name = text({ noun: 'Your name', max: LIMITS.nameLength, ifEmpty: 'Enter your name.' });
const phone = tidied(readPhone, 'Enter a valid phone number with its country code.');
const whatsapp = flag('WhatsApp');
const gender = choice(GENDERS, 'Choose a gender, or “Prefer not to say”.');
const role = choice(ROLES, 'Choose passenger or driver.');
const pushEnabled = flag('Notifications').optional();

/** Checks both the profile form and `PUT /me`. */
export const profileSchema = fieldsOf({
  name,
  phone,
  whatsapp,
  gender,
  role,
  vehicle: vehicle
    .nullable()
    .when('role', ([chosen]) => (chosen === 'driver' ? vehicle : noVehicle)),
  pushEnabled,
});

export const profileEditSchema = fieldsOf({
  name: name.optional(),
  phone: phone.optional(),
  whatsapp: whatsapp.optional(),
  gender: gender.optional(),
  role: role.optional(),
  vehicle: vehicle.nullable().optional(),
  pushEnabled,
});

export const reportSchema = fieldsOf({
  rideId,
  userId: tidied(readUuid, 'A user id must be a UUID.'),
  text: text({
    noun: 'A report',
    max: LIMITS.reportLength,
    ifEmpty: 'Say what happened.',
    multiline: true,
  }),
});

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
