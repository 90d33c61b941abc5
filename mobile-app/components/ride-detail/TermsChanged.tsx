import {
  agreesWith,
  formatMoney,
  isolated,
  planChanges,
  termsOf,
  type Ride,
  type Terms,
} from '@seatfolk/core';
import type { ReactNode } from 'react';
import { useTripTime } from '../../hooks/useTripTime';
import { Button } from '../common/Button';
import { Callout } from '../common/Callout';

interface Props {
  ride: Ride;
  seen: Terms;
  onSeen(terms: Terms): void;
}

/** Says how the ride differs from what the person was shown, until they have taken that in. */
export function TermsChanged({ ride, seen, onSeen }: Props): ReactNode {
  const { day, time } = useTripTime(ride.departAt, ride.timeZone);
  if (agreesWith(ride, seen)) return null;

  const sentences: Record<keyof Terms, string> = {
    pickup: `The pickup is now ${isolated(ride.pickup.label)}.`,
    destination: `The destination is now ${isolated(ride.destination.label)}.`,
    departAt: `The time is now ${day}, ${time}.`,
    girlsOnly: ride.girlsOnly ? 'It is now girls only.' : 'It is no longer girls only.',
    fare: ride.fare
      ? `The fare is now about ${formatMoney(ride.fare)} for the cab.`
      : 'It no longer has a fare.',
  };
  const changed = Object.keys(planChanges(ride, seen)) as (keyof Terms)[];
  return (
    <Callout
      tone="yellow"
      title="This ride has changed"
      message={changed.map((field) => sentences[field]).join('\n')}
    >
      <Button label="I understand" kind="secondary" onPress={() => onSeen(termsOf(ride))} />
    </Callout>
  );
}
