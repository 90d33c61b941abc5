import {
  formatMoney,
  freeSeats,
  plural,
  SEATS_TAKEN,
  shareOf,
  whyNot,
  type Ride,
} from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { useActor } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useRideAction, type Attempt } from '../../hooks/useRideAction';
import { hasCode } from '../../services/api/client';
import { Button } from '../common/Button';
import { Callout, Failure } from '../common/Callout';
import { OfflineReason } from '../common/OfflineBanner';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { PartyTiles } from '../ride/PartyTiles';
import { WomenOnlyWarning } from '../ride/RideWarnings';
import { anonymousParty, occupantsOf } from '../ride/seating';
import { SeatPlan } from '../ride/SeatPlan';

function shortfall(asked: number, available: number, held: number): string {
  if (held > 0)
    return `You asked for ${asked}. There is room for ${available}, and you still have your ${plural(held, 'seat')}.`;
  if (available === 0) return `You asked for ${asked}. The ride is now full.`;
  return `You asked for ${asked}. There ${available === 1 ? 'is' : 'are'} ${available} left.`;
}

function labelFor(partySize: number | null, available: number, held: number): string {
  if (partySize === null) return available === 0 ? 'No seats left' : 'Choose how many';
  const seats = plural(partySize, 'seat');
  if (held === 0) return `Join with ${seats}`;
  return partySize === held ? `You have ${seats}` : `Change to ${seats}`;
}

interface Props {
  ride: Ride;
  type: 'join' | 'party';
  /** The size that is chosen at first, if the person holds no seats. */
  seats?: number;
  disabled?: boolean;
  /** Shown above and below the seats. */
  intro?: ReactNode;
  children?: ReactNode;
  attemptFor(partySize: number): Attempt;
  onDone(): void;
  onClose(): void;
}

/** Picks a party's size, following the ride live. It never picks another in the person's stead. */
export function SeatSheet({
  ride,
  type,
  seats = 1,
  disabled,
  intro,
  children,
  attemptFor,
  onDone,
  onClose,
}: Props): ReactNode {
  const actor = useActor();
  const isOnline = useIsOnline();
  const { submit, isBusy, error, clearError } = useRideAction(ride, onDone);
  const held = ride.members.find(({ userId }) => userId === actor.id)?.partySize ?? 0;
  const available = freeSeats(ride) + held;

  const [availableAtFirst] = useState(available);
  const [asked, setAsked] = useState(held || seats);
  const [stoppedFitting, setStoppedFitting] = useState(false);
  if (asked > available && !stoppedFitting) setStoppedFitting(true);
  const wasRefused = hasCode(error, 'seats_taken');
  const partySize = stoppedFitting || wasRefused ? null : asked;
  // Once the ride has shown the shortfall, the ride also shows when it is over.
  const isShort = asked > available || (wasRefused && !stoppedFitting);

  const refusal = whyNot(type, ride, actor.profile, useNow());
  // One's own join can show in the ride just before its reply arrives.
  const closedBecause = isBusy ? undefined : refusal?.message;
  const share = ride.fare && partySize && shareOf(ride.fare, ride.seatsTaken - held + partySize);

  function choose(size: number): void {
    setAsked(size);
    setStoppedFitting(false);
    clearError();
  }

  const button = (
    <>
      <Failure
        error={closedBecause ?? (hasCode(error, 'seats_taken', 'ride_changed') ? null : error)}
      />
      <OfflineReason deed={type === 'join' ? 'join' : 'change seats'} />
      <Button
        label={labelFor(partySize, available, type === 'join' ? 0 : held)}
        busy={isBusy}
        disabled={
          disabled || !isOnline || refusal !== null || partySize === null || partySize === held
        }
        onPress={() => submit(attemptFor(asked))}
      />
    </>
  );

  return (
    <Sheet
      title={type === 'join' ? 'Join this ride' : 'Change your seats'}
      buttons={button}
      onClose={onClose}
    >
      {isShort && !closedBecause && (
        <Callout
          tone="yellow"
          title={SEATS_TAKEN.message}
          message={shortfall(asked, available, held)}
        />
      )}
      {intro}
      <SeatPlan
        car={ride}
        occupants={[
          ...occupantsOf(ride, actor.id).filter(({ isYours }) => !isYours),
          ...anonymousParty(partySize ?? held, true),
        ]}
        hasDriver={ride.status === 'driver_assigned'}
        height={120}
      />
      <PartyTiles
        value={partySize}
        shown={Math.max(available, availableAtFirst, asked)}
        available={available}
        onChange={choose}
      />
      {share ? (
        <Text variant="strong" color="green">{`About ${formatMoney(share)} for each seat`}</Text>
      ) : null}
      <WomenOnlyWarning girlsOnly={ride.girlsOnly} partySize={asked} />
      {children}
    </Sheet>
  );
}
