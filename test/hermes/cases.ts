// Each case runs on Hermes and on Node, and must give the same JSON on both. That VM has no Intl,
// so time zones and money stay out.
import {
  alertSchema,
  applyAction,
  codeVerifySchema,
  fitOf,
  HOUR,
  newRideSchema,
  openRide,
  parse,
  profileSchema,
  rankMatches,
  readPhone,
  RefusalError,
  viewOf,
  type Actor,
  type RideAction,
  type RideRecord,
} from '@seatfolk/core';
import { createPlaceService } from '../../mobile-app/services/places/bundledPlaces';
import { areaOf } from '../../mobile-app/services/places/catalogue';
import { countryOfZone } from '../../mobile-app/services/places/countries';

const NOW = Date.UTC(2030, 0, 15, 3);
const CLOCK = { now: () => NOW };
const CAMPUS = { label: 'Campus gate', lat: 13.0185, lon: 77.5661, sourceId: 'pin:campus' };
const AIRPORT = { label: 'Airport', lat: 13.1986, lon: 77.7066, sourceId: 'iata:BLR' };

const PROFILE = {
  name: 'Asha',
  phone: '+91 98450 12345',
  whatsapp: true,
  gender: 'female',
  role: 'passenger',
};
const NEW_RIDE = {
  id: '3f2c1d9e-7b64-4a05-9c18-5e0d2a7b6c41',
  pickup: CAMPUS,
  destination: AIRPORT,
  departAt: '2030-01-15T09:30:00+05:30',
  carSize: 5,
  needsDriver: true,
  partySize: 1,
};

const readProfile = (fields: object) => parse(profileSchema, { ...PROFILE, ...fields });
const readRide = (fields: object) => parse(newRideSchema, { ...NEW_RIDE, ...fields }, CLOCK);

function person(name: string, fields: object = {}): Actor {
  return {
    id: name,
    profile: { ...readProfile({ name, ...fields }), pushEnabled: true },
    blockedIds: [],
  };
}

const asha = person('Asha');
const ravi = person('Ravi', { gender: 'male' });
const meera = person('Meera');
const driver = person('Kiran', {
  role: 'driver',
  vehicle: { make: 'Innova', plate: 'KA 01 AB 1234', seats: 7 },
});

function rideAfter(steps: [Actor, RideAction, number?][], fields: object = {}): RideRecord {
  return steps.reduce(
    (ride, [actor, action, at = NOW]) => applyAction(ride, actor, action, at),
    openRide({ ...readRide(fields), id: NEW_RIDE.id }, asha, { now: NOW, waitingRides: 0 }),
  );
}

function refusalOf(attempt: () => unknown): unknown {
  try {
    attempt();
  } catch (error) {
    if (error instanceof RefusalError) return error.refusal;
    throw error;
  }
  throw new Error('It was not refused.');
}

const join = (partySize: number): RideAction => ({ type: 'join', partySize });

const places = createPlaceService();
const suggestionsFor = (...texts: string[]) =>
  Promise.all(texts.map((text) => places.suggest(text, CAMPUS)));

export const CASES: Record<string, () => unknown> = {
  'an address and a code as they are pasted': () =>
    parse(codeVerifySchema, { email: ' Ａsha.d’mello@Bücher.example\u200b', code: '१२३ ४५६' }),
  'names in any script': () =>
    ['  आशा   राव ', 'Zoe\u0308', 'Asha 👩‍👩‍👧'].map((name) => readProfile({ name })),
  'phone numbers': () =>
    ['098450-12345', '+44 7400 123456', '९८४५०१२३४५'].map((phone) => readPhone(phone, 'IN')),
  'a bad profile': () =>
    refusalOf(() => readProfile({ name: '\u200b', phone: '12', role: 'driver' })),
  'times in each form': () =>
    ['2030-01-15T09:30+05:30', '2030-01-15T04:00:00.123456Z', '2030-01-14T23:00:00-05:00'].map(
      (departAt) => readRide({ departAt }),
    ),
  'times that cannot be': () =>
    ['2030-02-30T09:00:00Z', '2030-01-15T02:00:00Z', 'tomorrow'].map((departAt) =>
      refusalOf(() => readRide({ departAt })),
    ),
  'a bad ride': () =>
    refusalOf(() => readRide({ destination: CAMPUS, carSize: 6, note: '🚕'.repeat(1000) })),

  'a 7-seater filling up': () =>
    viewOf(
      rideAfter(
        [
          [ravi, join(3)],
          [meera, join(2)],
        ],
        { carSize: 7 },
      ),
      asha,
      NOW,
    ),
  'a party that does not fit': () =>
    refusalOf(() =>
      rideAfter([
        [ravi, join(2)],
        [meera, join(2)],
      ]),
    ),
  'what each person sees of a girls-only ride': () =>
    [asha, meera, ravi, driver].map((viewer) =>
      viewOf(rideAfter([], { girlsOnly: true }), viewer, NOW),
    ),
  'a ride driven to its end': () => {
    const ride = rideAfter([
      [ravi, join(1)],
      [driver, { type: 'accept' }],
      [driver, { type: 'pickup' }, NOW + HOUR],
      [driver, { type: 'complete' }, NOW + 2 * HOUR],
    ]);
    return viewOf(ride, ravi, NOW + 3 * HOUR);
  },
  'a search that matches': () => {
    const form = {
      pickup: { ...CAMPUS, lat: 13.03 },
      destination: AIRPORT,
      time: '2030-01-15T04:20:00Z',
      seats: 2,
    };
    const [query, ride] = [parse(alertSchema, form, CLOCK), viewOf(rideAfter([]), ravi, NOW)!];
    return [fitOf(ride, query, ravi.profile, NOW), rankMatches([ride], query)];
  },

  'places by name, code and initials': () =>
    suggestionsFor('k', 'koram', 'BLR', 'RGIA', 'i.i.t. madras'),
  'places by another spelling': () =>
    suggestionsFor('Vishakapatnam', 'whitefeild', 'white field', 'São Paulo'),
  'places in Indian scripts': () => suggestionsFor('दिल्ली', 'ಬೆಂಗಳೂರು', 'சென்னை', 'কলকাতা'),
  'places by kind, and within longer text': () => suggestionsFor('airport', 'iit bombay main gate'),
  'text that names no place': () => suggestionsFor('', '🚕', '\ud800', '.*[('),
  'the place nearest a pin': async () => {
    await places.prepare();
    return [await places.nearest(CAMPUS), areaOf(CAMPUS)];
  },
  'the country of a zone': () => ['Asia/Calcutta', 'UTC'].map(countryOfZone),
};
