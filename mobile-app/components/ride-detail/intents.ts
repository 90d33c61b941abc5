import type { Question } from '../common/Confirm';

export type SeatIntent = { type: 'join' | 'party'; partySize?: number };

export type ConfirmedIntent =
  | { type: 'leave' | 'cancel' | 'accept' | 'withdraw' | 'pickup' | 'complete' }
  | { type: 'remove'; userId: string; name: string };

/** Something that the person has asked for, and has yet to confirm. */
export type Intent = SeatIntent | ConfirmedIntent;

export function isAboutSeats(intent: Intent): intent is SeatIntent {
  return intent.type === 'join' || intent.type === 'party';
}

/** What is asked before an action, and what is said once it is `done`. */
export function questionFor(intent: ConfirmedIntent): Question & { done: string } {
  switch (intent.type) {
    case 'leave':
      return {
        title: 'Leave this ride?',
        message: 'Your seats are freed for others. You can join again if there is still room.',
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
        title: `Remove ${intent.name}?`,
        message: 'They will not be able to join or drive this ride again.',
        yes: 'Remove',
        no: 'Keep',
        kind: 'danger',
        done: `${intent.name} was removed`,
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
        message: 'The passengers are told, and the ride goes back on the Driver Board.',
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
