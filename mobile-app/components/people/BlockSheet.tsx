import { isolated, isWaiting, type Person, type Ride } from '@seatfolk/core';
import { useState, type ReactNode } from 'react';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useOwnRides } from '../../hooks/useRides';
import { useSubmission } from '../../hooks/useSubmission';
import { keys } from '../../services/cache/keys';
import { refetch } from '../../services/cache/refetching';
import { Callout } from '../common/Callout';
import { Confirm } from '../common/Confirm';
import { ConfirmAction } from '../ride-detail/ConfirmAction';
import type { ConfirmedIntent } from '../ride-detail/intents';
import { RideSummary } from '../ride-detail/RideSummary';

function wayApart({ viewer }: Ride, { userId, name }: Person): ConfirmedIntent {
  if (viewer === 'creator') return { type: 'remove', userId, name };
  return { type: viewer === 'driver' ? 'withdraw' : 'leave' };
}

interface Props {
  person: Person;
  rideId: string;
  onClose(): void;
}

/** Blocks someone, and then offers to part from them on each ride that the two still share. */
export function BlockSheet({ person, rideId, onClose }: Props): ReactNode {
  const { api, queryClient, rideCache } = useSession();
  const toast = useToast();
  const ownRides = useOwnRides();
  const [[shared, ...later], setShared] = useState<Ride[]>([]);
  const name = isolated(person.name);
  const offerEach = (rides: Ride[]): void => (rides.length > 0 ? setShared(rides) : onClose());

  const blocking = useSubmission(async () => {
    await api.people.block(person.userId);
    refetch(queryClient, keys.rides);
    toast(`${name} is blocked`);
    offerEach(
      ownRides
        .filter(
          (ride) =>
            isWaiting(ride.status) &&
            [...ride.members, ride.driver].some((other) => other?.userId === person.userId),
        )
        .sort((a, b) => Number(b.id === rideId) - Number(a.id === rideId)),
    );
  });

  if (shared) {
    return (
      <ConfirmAction
        key={shared.id}
        ride={rideCache.find(shared.id) ?? shared}
        intent={wayApart(shared, person)}
        onClose={() => offerEach(later)}
      >
        <Callout tone="yellow" message={`${name} is blocked, but you still share this ride.`} />
        <RideSummary ride={shared} />
      </ConfirmAction>
    );
  }
  return (
    <Confirm
      title={`Block ${name}?`}
      message="Neither of you will see a ride that the other is on. They are not told, and you can undo it in Profile."
      yes="Block"
      no="Not now"
      kind="danger"
      busy={blocking.isBusy}
      error={blocking.error}
      onYes={blocking.submit}
      onClose={onClose}
    />
  );
}
