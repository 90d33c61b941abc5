import { isolated, TIMING, type Person, type Ride, type Terms } from '@seatfolk/core';
import type { Question } from '../common/Confirm';

/** What a plain yes or no settles. */
export type ConfirmedIntent =
  | { type: 'leave' | 'cancel' | 'withdraw' | 'pickup' | 'complete' }
  | { type: 'accept'; seen?: Terms }
  | ({ type: 'remove' } & Person);

/** Something that the person has asked for, and has yet to confirm. */
export type Intent =
  | ConfirmedIntent
  | { type: 'join'; seats?: number }
  | { type: 'party' }
  | ({ type: 'meet' } & Person)
  | ({ type: 'block' } & Person);

/** What is asked before an action, and what is said once it is `done`. */
export function questionFor(
  intent: ConfirmedIntent,
  ride: Ride,
  now: number,
): Question & { done: string } {
  const sinceDeparture = now - Date.parse(ride.departAt);
  switch (intent.type) {
    case 'leave':
      return {
        title: 'Leave this ride?',
        message:
          sinceDeparture > 0
            ? 'Its departure time has passed, so you cannot join it again.'
            : 'Your seats are freed for others, and everyone on the ride is told.',
        yes: 'Leave ride',
        no: 'Stay',
        kind: 'danger',
        done: 'You left the ride',
      };
    case 'cancel':
      return {
        title: 'Cancel this ride?',
        message: 'Everyone on it loses their seat and is told. This cannot be undone.',
        yes: 'Cancel ride',
        no: 'Keep ride',
        kind: 'danger',
        done: 'Ride cancelled',
      };
    case 'remove':
      return {
        title: `Remove ${isolated(intent.name)}?`,
        message: 'They will not be able to join or drive this ride again.',
        yes: 'Remove',
        no: 'Keep',
        kind: 'danger',
        done: `${isolated(intent.name)} was removed`,
      };
    case 'accept':
      return {
        title: 'Drive this ride?',
        message:
          'A driver holds one ride at a time. You can accept another once you complete this one or withdraw.',
        yes: 'Accept ride',
        no: 'Not now',
        kind: 'primary',
        done: 'You are driving this ride',
      };
    case 'withdraw':
      return {
        title: 'Withdraw as driver?',
        message:
          sinceDeparture > TIMING.onBoardAfterDeparture
            ? 'The passengers are told. It is too late for other drivers to be shown the ride.'
            : 'The passengers are told, and the ride goes back on the Driver Board.',
        yes: 'Withdraw',
        no: 'Keep driving',
        kind: 'danger',
        done: 'You withdrew from the ride',
      };
    case 'pickup':
      return {
        title: 'Is everyone in the car?',
        message: 'After pickup, nobody can join, leave or cancel.',
        yes: 'Mark picked up',
        no: 'Not yet',
        kind: 'primary',
        done: 'The ride is under way',
      };
    case 'complete':
      return {
        title: 'Complete this ride?',
        message: 'It moves to History for everyone on it.',
        yes: 'Complete ride',
        no: 'Not yet',
        kind: 'primary',
        done: 'Ride completed',
      };
  }
}
