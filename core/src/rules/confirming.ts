import { holdsSeat, peopleOn, roleOn, type RideRecord } from './record';

/** Anyone can call themselves a woman or a driver, so a girls-only ride's passengers decide. */
export function isConfirmed(ride: RideRecord, userId: string): boolean {
  return (
    !ride.girlsOnly || peopleOn(ride).some((person) => person.userId === userId && person.confirmed)
  );
}

/** What someone on the ride should do while anyone on it is unconfirmed. */
export function confirmingStep(ride: RideRecord, userId: string): string | null {
  if (!isConfirmed(ride, userId))
    return 'You will see the passengers’ numbers once one of them confirms you, so expect a call.';
  const isAwaited = peopleOn(ride).some((person) => !isConfirmed(ride, person.userId));
  return isAwaited && holdsSeat(roleOn(ride, userId))
    ? 'Newcomers see no passenger’s number until you confirm them. Call first if you like.'
    : null;
}
