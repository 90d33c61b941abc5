import type { NoticeKind } from '../contract/notices';
import type { RideRecord } from '../rules/record';
import { formatMoney } from './money';
import { isolated, routeInWords } from './text';
import { departureInWords } from './times';

// A notice is saved without the name, which therefore goes with its owner's account.
const NAME = '{name}';

type Wording = [title: string, happening: string | ((ride: RideRecord) => string)];

const WORDING: Record<NoticeKind, Wording> = {
  member_joined: ['Someone joined your ride', `${NAME} joined`],
  member_left: ['Someone left your ride', `${NAME} left`],
  member_removed: ['Someone was removed', `${NAME} was removed`],
  party_changed: ['A party changed', `${NAME} changed their seats`],
  note_changed: ['The note changed', 'Open the ride to read the note'],
  fare_changed: [
    'The fare changed',
    ({ fare }) => (fare ? `The cab is now about ${formatMoney(fare)}` : 'There is no estimate now'),
  ],
  car_changed: [
    'Your ride changed',
    ({ carSize, needsDriver }) =>
      `It is now a ${carSize}-seater that needs ${needsDriver ? 'a' : 'no'} driver`,
  ],
  driver_assigned: ['Driver assigned', `${NAME} will drive`],
  driver_withdrew: ['Your ride needs a new driver', `${NAME} is no longer driving`],
  driver_removed: ['Your ride needs a new driver', `${NAME} was removed as the driver`],
  vehicle_changed: ['The vehicle changed', `${NAME} changed the car or its plate`],
  account_deleted: ['An account was deleted', 'Someone on your ride deleted their account'],
  you_were_confirmed: ['You can see the numbers now', `${NAME} shared the ride’s numbers with you`],
  you_were_removed: ['You were removed from a ride', 'The creator removed you'],
  ride_cancelled: ['Ride cancelled', `${NAME} cancelled`],
  ride_completed: ['Ride completed', `${NAME} marked the ride complete`],
  ride_closed: ['Ride closed', 'It was closed because nobody marked it complete'],
  ride_found: ['A ride goes your way', 'It has room for you'],
  driver_wanted: ['No driver yet', 'Your ride still needs a driver'],
  reminder: ['Your ride leaves soon', 'It leaves within the hour'],
  completion_due: ['Did this ride happen?', 'If it did, mark it complete'],
};

export interface NoticeText {
  kind: NoticeKind;
  rideId: string;
  title: string;
  /** To be read through `withName`. */
  body: string;
  timeZone: string | null;
  aboutId: string | null;
}

export interface NoticeDraft extends NoticeText {
  recipientId: string;
}

/** What happened, then the ride's day, time and route. */
export function noticeText(
  kind: NoticeKind,
  ride: RideRecord,
  aboutId: string | null,
  now: number,
): NoticeText {
  const [title, happening] = WORDING[kind];
  const what = typeof happening === 'string' ? happening : happening(ride);
  const body = `${what}: ${departureInWords(ride, now)}, ${routeInWords(ride)}.`;
  return { kind, rideId: ride.id, title, body, timeZone: ride.timeZone, aboutId };
}

export function draftFor(
  recipientId: string,
  text: NoticeText,
  nextStep?: string | null,
): NoticeDraft {
  return { recipientId, ...text, body: nextStep ? `${text.body} ${nextStep}` : text.body };
}

/** `name` is null once the account is gone. */
export function withName(body: string, name: string | null): string {
  return body.startsWith(NAME)
    ? (name ? isolated(name) : 'Someone') + body.slice(NAME.length)
    : body;
}

/** The name that `withName` put in, if any. */
export function nameIn(body: string): string | null {
  return /^\u2068(.*?)\u2069/.exec(body)?.[1] ?? null;
}
