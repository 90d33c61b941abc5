import { PLAN_FIELDS, planChanges, planLocks, type Ride, type RidePlan } from '@seatfolk/core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Loaded } from '../components/common/Loaded';
import { InnerScreen } from '../components/common/Screen';
import { NotAvailable } from '../components/ride-detail/NotAvailable';
import { RideForm } from '../components/ride-form/RideForm';
import { useRideForm } from '../components/ride-form/useRideForm';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { useChangesToSend } from '../hooks/useChangesToSend';
import { useFormSubmission } from '../hooks/useFormSubmission';
import { useRide } from '../hooks/useRides';
import { useStack, type ScreenProps } from '../navigation/routes';

function Editor({ ride }: { ride: Ride }): ReactNode {
  const navigation = useStack();
  const { rideChanges } = useSession();
  const toast = useToast();
  const form = useRideForm(ride, ride);
  // A ride with no zone is shown in one, which is not the person's change.
  const [start] = useState(() => ({ ...ride, timeZone: form.getValues('timeZone') }));
  const changesToSend = useChangesToSend<RidePlan>();
  const locks = planLocks({ ...ride, memberCount: ride.members.length });

  const { submit, isBusy } = useFormSubmission(form, async (wanted) => {
    await rideChanges.act(ride.id, {
      type: 'edit',
      plan: changesToSend(wanted, planChanges(start, wanted)),
    });
    toast('Ride updated');
    navigation.popTo('RideDetail', { rideId: ride.id });
  });

  // A field can lock while it is being edited. It goes back, or the form could never be saved.
  const undoLockedEdits = useEffectEvent(() => {
    for (const field of PLAN_FIELDS.filter(
      (name) => locks[name] && form.getFieldState(name).isDirty,
    )) {
      form.setValue(field, form.formState.defaultValues?.[field] as never, {
        shouldDirty: true,
        shouldValidate: true,
      });
      form.setError('root', { message: `${locks[field]} That change was undone.` });
    }
    form.clearErrors(PLAN_FIELDS.filter((name) => locks[name]));
  });
  const lockedFields = Object.keys(locks).join();
  useEffect(() => undoLockedEdits(), [lockedFields]);

  return <RideForm form={form} editing={ride} locks={locks} busy={isBusy} onSubmit={submit} />;
}

export function EditRideScreen({ route }: ScreenProps<'EditRide'>): ReactNode {
  const query = useRide(route.params.rideId);
  return (
    <InnerScreen title="Edit ride">
      <Loaded query={query}>{(ride) => (ride ? <Editor ride={ride} /> : <NotAvailable />)}</Loaded>
    </InnerScreen>
  );
}
