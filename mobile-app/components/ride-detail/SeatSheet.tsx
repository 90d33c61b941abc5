import { freeSeats, SEATS_TAKEN, whyNot, type Ride } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { useActor } from '../../context/SessionContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useRideAction } from '../../hooks/useRideAction';
import { hasCode } from '../../services/api/client';
import { plural } from '../../utils/format';
import { Button } from '../common/Button';
import { Failure, Callout } from '../common/Callout';
import { OfflineReason } from '../common/OfflineBanner';
import { Sheet } from '../common/Sheet';
import { PartyTiles } from '../ride/PartyTiles';
import { OverlapWarning, WomenOnlyWarning } from '../ride/RideWarnings';
import { anonymousParty, occupantsOf } from '../ride/seating';
import { SeatPlan } from '../ride/SeatPlan';
import type { SeatIntent } from './intents';

function shortfall(asked: number, available: number, held: number): string {
  if (held > 0)
    return `You asked for ${asked}. There is room for ${available}, and you still have your ${plural(held, 'seat')}.`;
  if (available === 0) return `You asked for ${asked}. The ride is now full.`;
  return `You asked for ${asked}. There ${available === 1 ? 'is' : 'are'} ${available} left.`;
}

interface Props {
  ride: Ride;
  intent: SeatIntent;
  onClose(): void;
}

/** Joins a ride or changes a party's size, following the ride live while it is open. */
export function SeatSheet({ ride, intent, onClose }: Props): ReactNode {
  const actor = useActor();
  const isOnline = useIsOnline();
  const isJoining = intent.type === 'join';
  const held = ride.members.find(({ userId }) => userId === actor.id)?.partySize ?? 0;
  const available = freeSeats(ride) + held;

  const [asked, setAsked] = useState(intent.partySize ?? Math.max(held, 1));
  const [availableAtFirst] = useState(available);
  const partySize = Math.min(asked, available);
  const seats = plural(partySize, 'seat');
  const action = useRideAction(ride.id, {
    done: isJoining ? `You’re in, with ${seats}` : `You now have ${seats}`,
    onDone: onClose,
  });

  const refusal = whyNot(intent.type, ride, actor.profile, useNow());
  // One's own join can show in the ride just before its reply arrives.
  const closedBecause = action.isPending || action.isSuccess ? undefined : refusal?.message;
  const wasBeaten = hasCode(action.error, 'seats_taken') || asked > available;
  const change = partySize === held ? `You have ${seats}` : `Change to ${seats}`;
  const label = isJoining ? `Join with ${seats}` : change;

  const button = (
    <>
      <OfflineReason deed={isJoining ? 'join' : 'change seats'} />
      <Button
        label={partySize === 0 ? 'No seats left' : label}
        busy={action.isPending}
        disabled={!action.isPending && (!isOnline || refusal !== null || partySize === held)}
        onPress={() => action.mutate({ type: intent.type, partySize })}
      />
    </>
  );

  return (
    <Sheet
      title={isJoining ? 'Join this ride' : 'Change your seats'}
      buttons={button}
      onClose={onClose}
    >
      {wasBeaten && !closedBecause && (
        <Callout
          tone="yellow"
          title={SEATS_TAKEN.message}
          message={shortfall(asked, available, isJoining ? 0 : held)}
        />
      )}
      <Failure
        error={closedBecause ?? (hasCode(action.error, 'seats_taken') ? null : action.error)}
      />
      <SeatPlan
        car={ride}
        occupants={[
          ...occupantsOf(ride, actor.id).filter(({ isYours }) => !isYours),
          ...anonymousParty(partySize, true),
        ]}
        hasDriver={ride.status === 'driver_assigned'}
        height={140}
      />
      <PartyTiles
        value={partySize}
        shown={Math.max(available, availableAtFirst, asked)}
        available={available}
        onChange={(size) => {
          if (action.isPending) return;
          setAsked(size);
          action.reset();
        }}
      />
      <WomenOnlyWarning girlsOnly={ride.girlsOnly} partySize={partySize} />
      {isJoining && <OverlapWarning rideId={ride.id} departAt={ride.departAt} />}
    </Sheet>
  );
}
