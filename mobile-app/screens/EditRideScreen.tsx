import { planChanges, planLocks, type PlanField, type Ride } from '@seatfolk/core';
import { useEffect, useState, type ReactNode } from 'react';
import { Loaded } from '../components/common/Loaded';
import { InnerScreen } from '../components/common/Screen';
import { NotAvailable } from '../components/ride-detail/NotAvailable';
import { RideForm } from '../components/ride-form/RideForm';
import { useRideForm, type CheckedRide } from '../components/ride-form/useRideForm';
import { useRideAction } from '../hooks/useRideAction';
import { useRide } from '../hooks/useRides';
import { useStack, type ScreenProps } from '../navigation/routes';
import { showRefusal } from '../utils/formErrors';

function valuesOf(ride: Ride): CheckedRide {
  const { id, pickup, destination, departAt, carSize, needsDriver, girlsOnly, note } = ride;
  return {
    id,
    pickup,
    destination,
    departAt,
    carSize,
    needsDriver,
    girlsOnly,
    note,
    partySize: ride.members[0]?.partySize ?? 1,
  };
}

function Editor({ ride }: { ride: Ride }): ReactNode {
  const navigation = useStack();
  const [start] = useState(() => valuesOf(ride));
  const form = useRideForm(start, ride);
  const locks = planLocks({ ...ride, memberCount: ride.members.length });
  const saving = useRideAction(ride.id, {
    done: 'Ride updated',
    onDone: () => navigation.popTo('RideDetail', { rideId: ride.id }),
  });

  // A field can lock while it is being edited. It goes back, or the form could never be saved.
  useEffect(() => {
    const edited = Object.keys(planChanges(start, form.getValues() as CheckedRide)) as PlanField[];
    for (const field of edited.filter((name) => locks[name])) {
      form.setValue(field, start[field], { shouldDirty: true });
      form.setError('root', { message: `${locks[field]} That change was undone.` });
    }
  });

  return (
    <RideForm
      form={form}
      editing={ride}
      locks={locks}
      busy={saving.isPending}
      onSubmit={(wanted) =>
        saving.mutate(
          { type: 'edit', plan: planChanges(start, wanted) },
          { onError: (error) => showRefusal(form, error) },
        )
      }
    />
  );
}

export function EditRideScreen({ route }: ScreenProps<'EditRide'>): ReactNode {
  const query = useRide(route.params.rideId);
  return (
    <InnerScreen title="Edit ride">
      <Loaded query={query}>{(ride) => (ride ? <Editor ride={ride} /> : <NotAvailable />)}</Loaded>
    </InnerScreen>
  );
}
