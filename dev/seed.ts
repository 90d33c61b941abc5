import {
  HOUR,
  isoAt,
  MINUTE,
  type Alert,
  type Fare,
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

const AIRPORT = place('Bengaluru Airport (BLR)', 13.1979, 77.7063);
const IISC = place('Indian Institute of Science', 13.0219, 77.5671);
const MALLESWARAM = place('Malleswaram', 13.0035, 77.5709);

const rupees = (amount: number): Fare => ({ amount, currency: 'INR' });

const USUAL_PLAN = { carSize: 5, partySize: 1, needsDriver: true, timeZone: 'Asia/Kolkata' };

interface SeedRide {
  creator: Login;
  departsIn: number;
  plan: Pick<NewRide, 'pickup' | 'destination'> & Partial<NewRide>;
  /** What is then done to it: by whom, and the end of the route's path. */
  then?: [Login, string][];
}

const SEED_RIDES: SeedRide[] = [
  {
    creator: LOGINS.kabir,
    departsIn: 50 * MINUTE,
    plan: {
      pickup: place('Koramangala', 12.9352, 77.6245),
      destination: place('KSR Bengaluru City Junction', 12.9781, 77.5697),
      fare: rupees(300),
      note: 'One backpack. I can wait five minutes.',
    },
    then: [
      [LOGINS.asha, 'join'],
      [LOGINS.ravi, 'driver/accept'],
    ],
  },
  {
    creator: LOGINS.asha,
    departsIn: 24 * HOUR,
    plan: {
      pickup: IISC,
      destination: AIRPORT,
      carSize: 7,
      partySize: 2,
      fare: rupees(1800),
      note: 'We have two big bags. Look for us by the library.',
    },
  },
  {
    creator: LOGINS.meera,
    departsIn: 24 * HOUR + 20 * MINUTE,
    plan: { pickup: MALLESWARAM, destination: AIRPORT, partySize: 3, girlsOnly: true },
  },
  {
    creator: LOGINS.kabir,
    departsIn: 25 * HOUR + 30 * MINUTE,
    plan: { pickup: MALLESWARAM, destination: AIRPORT, fare: rupees(1200) },
  },
  {
    creator: LOGINS.meera,
    departsIn: 72 * HOUR,
    plan: {
      pickup: AIRPORT,
      destination: IISC,
      needsDriver: false,
      note: 'I am driving my own car.',
    },
  },
];

/** It is saved first, so the last ride is found for it. */
const SEED_ALERT = {
  login: LOGINS.asha,
  departsIn: 73 * HOUR,
  pickup: AIRPORT,
  destination: IISC,
  seats: 1,
};

function timeIn(ms: number): string {
  const step = 5 * MINUTE;
  return isoAt(Math.round((Date.now() + ms) / step) * step);
}

/** Makes the test logins, and posts each seed ride again unless the last one is still well ahead. */
export async function seed(stack: Stack): Promise<void> {
  for (const login of Object.values(LOGINS)) await stack.signIn(login);

  async function call<Reply>(login: Login, path: string, body?: object): Promise<Reply> {
    return stack.call((await stack.signIn(login)).token, body ? 'POST' : 'GET', path, body);
  }

  async function post({ creator, departsIn, plan, then = [] }: SeedRide): Promise<void> {
    const { rides } = await call<Page>(creator, '/me/rides?segment=created');
    const stillAhead = (ride: Ride): boolean =>
      ride.pickup.sourceId === plan.pickup.sourceId &&
      Date.parse(ride.departAt) > Date.now() + departsIn / 2;
    if (rides.some(stillAhead)) return;

    const ride = await call<Ride>(creator, '/rides', {
      ...USUAL_PLAN,
      ...plan,
      departAt: timeIn(departsIn),
    });
    for (const [login, action] of then)
      await call(login, `/rides/${ride.id}/${action}`, { partySize: 1 });
  }

  const { login, departsIn, ...trip } = SEED_ALERT;
  const { alerts } = await call<{ alerts: Alert[] }>(login, '/me/alerts');
  if (alerts.length === 0) await call(login, '/me/alerts', { ...trip, time: timeIn(departsIn) });

  for (const ride of SEED_RIDES) {
    // A login's profile can be edited into one that the rules refuse this ride to.
    await post(ride).catch((error: unknown) =>
      console.warn(`Skipped a seed ride: ${String(error)}`),
    );
  }
}
