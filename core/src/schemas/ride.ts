import type { TestContext } from 'yup';
import { CAR_SIZES, type NewRide } from '../contract/shapes';
import { LIMITS } from '../rules/limits';
import { capacityProblem, departureProblem, routeProblem } from '../rules/plan';
import { isTimeZone } from '../rules/zones';
import {
  checked,
  choice,
  fieldsOf,
  flag,
  instant,
  numberWithin,
  readUuid,
  rule,
  text,
  tidied,
} from './fields';

/** The departure's limits are checked only when validation is given a clock. */
export interface ClockContext {
  now?: () => number;
}

export const latitude = numberWithin(-90, 90, 'Latitude must be a number from -90 to 90.');
export const longitude = numberWithin(-180, 180, 'Longitude must be a number from -180 to 180.');
export const placeLabel = text({
  noun: 'A place name',
  max: LIMITS.labelLength,
  ifEmpty: 'Give the place a name.',
});

export const PARTY_SIZES = Array.from({ length: LIMITS.partySize }, (_, index) => index + 1);
export const partySize = choice(PARTY_SIZES, `A party is 1 to ${LIMITS.partySize} people.`);

const placeShape = {
  label: placeLabel,
  lat: latitude,
  lon: longitude,
  sourceId: text({ noun: 'A place id', max: LIMITS.labelLength }),
};

const siblings = (test: TestContext): Partial<NewRide> => test.parent as Partial<NewRide>;

export const pickup = fieldsOf(placeShape, 'Choose a pickup from the suggestions.');
export const destination = fieldsOf(placeShape, 'Choose a destination from the suggestions.').test(
  rule((place, test) => {
    const start = siblings(test).pickup;
    const comparable = start && [start.lat, start.lon, place.lat, place.lon].every(Number.isFinite);
    return comparable ? routeProblem(start, place) : null;
  }),
);

const departAt = instant.test(
  rule((time, test) => {
    const now = (test.options.context as ClockContext | undefined)?.now;
    return now ? departureProblem(time, now()) : null;
  }),
);

const carSize = choice(CAR_SIZES, 'Choose a 5-seater or a 7-seater.');
const needsDriver = flag('Needs a driver');
const girlsOnly = flag('Girls only');
const note = text({ noun: 'The note', max: LIMITS.noteLength, multiline: true });

const timeZone = tidied((typed) => typed.trim(), 'A time zone is text.')
  .test(rule((name) => (isTimeZone(name) ? null : 'Give a time zone such as Asia/Kolkata.')))
  .nullable();

const fare = fieldsOf(
  {
    amount: checked(
      (value): value is number => Number.isInteger(value),
      'Enter the fare as a whole number, such as 2000.',
    ).test(
      rule((amount) =>
        amount >= 1 && amount <= LIMITS.fareAmount
          ? null
          : `A fare can be from 1 to ${LIMITS.fareAmount.toLocaleString('en')}.`,
      ),
    ),
    currency: tidied(
      (typed) => /^[A-Z]{3}$/.exec(typed.trim().toUpperCase())?.[0] ?? null,
      'Give a currency code such as INR.',
    ),
  },
  'A fare is an amount and a currency.',
).nullable();

export const rideId = tidied(readUuid, 'A ride id must be a UUID.');

/** Checks both the Create Ride form and `POST /rides`. */
export const newRideSchema = fieldsOf({
  id: rideId.optional(),
  pickup,
  destination,
  departAt,
  carSize,
  needsDriver,
  partySize: partySize.test(
    rule((people, test) => {
      const { carSize: size, needsDriver: hired } = siblings(test);
      const carIsKnown = carSize.isType(size) && needsDriver.isType(hired);
      return carIsKnown ? capacityProblem({ carSize: size, needsDriver: hired }, people) : null;
    }),
  ),
  girlsOnly: girlsOnly.default(false),
  note: note.default(''),
  timeZone: timeZone.default(null),
  fare: fare.default(null),
});

export const rideEditSchema = fieldsOf({
  pickup: pickup.optional(),
  destination: destination.optional(),
  departAt: departAt.optional(),
  carSize: carSize.optional(),
  needsDriver: needsDriver.optional(),
  girlsOnly: girlsOnly.optional(),
  note: note.optional(),
  timeZone: timeZone.optional(),
  fare: fare.optional(),
});

export const partySchema = fieldsOf({ partySize });

const seen = rideEditSchema.optional();

export const joinSchema = fieldsOf({ partySize, seen, replaces: rideId.optional() });
export const acceptSchema = fieldsOf({ seen });
