import {
  HOUR,
  isoAt,
  MINUTE,
  type NewRide,
  type Page,
  type Place,
  type Ride,
} from '@seatfolk/core';
import { LOGINS, type Login } from './logins';
import type { Stack } from './stack';

const place = (label: string, lat: number, lon: number): Place => ({
  label,
  lat,
  lon,
  sourceId: `seed:${label}`,
});

const AIRPORT = place('Kempegowda International Airport', 13.1979, 77.7063);
const IISC = place('Indian Institute of Science', 13.0219, 77.5671);

interface SeedRide {
  creator: Login;
  departsIn: number;
  plan: Omit<NewRide, 'departAt' | 'girlsOnly'> & { girlsOnly?: boolean };
  joiner?: Login;
}

const SEED_RIDES: SeedRide[] = [
  {
    creator: LOGINS.kabir,
    departsIn: 50 * MINUTE,
    plan: {
      pickup: place('Koramangala', 12.9352, 77.6245),
      destination: place('KSR Bengaluru City Junction', 12.9781, 77.5697),
      carSize: 5,
      partySize: 1,
      needsDriver: true,
      note: 'One backpack. I can wait five minutes.',
    },
  },
  {
    creator: LOGINS.asha,
    departsIn: 24 * HOUR,
    plan: {
      pickup: IISC,
      destination: AIRPORT,
      carSize: 7,
      partySize: 2,
      needsDriver: true,
      note: 'We have two big bags. Look for us by the library.',
    },
    joiner: LOGINS.kabir,
  },
  {
    creator: LOGINS.meera,
    departsIn: 24 * HOUR + 20 * MINUTE,
    plan: {
      pickup: place('Malleswaram', 13.0035, 77.5709),
      destination: AIRPORT,
      carSize: 5,
      partySize: 3,
      needsDriver: true,
      girlsOnly: true,
      note: '',
    },
  },
  {
    creator: LOGINS.meera,
    departsIn: 72 * HOUR,
    plan: {
      pickup: AIRPORT,
      destination: IISC,
      carSize: 5,
      partySize: 1,
      needsDriver: false,
      note: 'I am driving my own car.',
    },
  },
];

/** Makes the test logins, and posts each seed ride again unless the last one is still well ahead. */
export async function seed(stack: Stack): Promise<void> {
  for (const login of Object.values(LOGINS)) await stack.signIn(login);

  async function call<Reply>(login: Login, path: string, body?: object): Promise<Reply> {
    return stack.call((await stack.signIn(login)).token, body ? 'POST' : 'GET', path, body);
  }

  async function post({ creator, departsIn, plan, joiner }: SeedRide): Promise<void> {
    const { rides } = await call<Page>(creator, '/me/rides?segment=created');
    const stillAhead = (ride: Ride): boolean =>
      ride.pickup.sourceId === plan.pickup.sourceId &&
      Date.parse(ride.departAt) > Date.now() + departsIn / 2;
    if (rides.some(stillAhead)) return;

    const step = 5 * MINUTE;
    const departAt = isoAt(Math.round((Date.now() + departsIn) / step) * step);
    const ride = await call<Ride>(creator, '/rides', { ...plan, departAt });
    if (joiner) await call(joiner, `/rides/${ride.id}/join`, { partySize: 1 });
  }

  for (const ride of SEED_RIDES) {
    // A login's profile can be edited into one that the rules refuse this ride to.
    await post(ride).catch((error: unknown) =>
      console.warn(`Skipped a seed ride: ${String(error)}`),
    );
  }
}
