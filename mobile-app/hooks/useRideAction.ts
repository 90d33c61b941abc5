import { resultStands, type Ride, type RideAction } from '@seatfolk/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useActor, useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { outcomeIsUnknown } from '../services/api/client';
import { useFirstRidePrompt } from './useNotificationPermission';
import { useSubmission, type Submission } from './useSubmission';

export interface Attempt {
  action: RideAction;
  /** The toast after a success. */
  done: string;
}

/** If the reply is lost, it goes on watching the ride, and finishes when that shows the result. */
export function useRideAction(ride: Ride, onDone: () => void): Submission<Attempt> {
  const { rideChanges } = useSession();
  const { haptics } = useDevice();
  const actor = useActor();
  const toast = useToast();
  const promptIfFirstRide = useFirstRidePrompt();
  const [unanswered, setUnanswered] = useState<Attempt[]>([]);

  function finish({ action, done }: Attempt): void {
    haptics.success();
    toast(done);
    if (action.type === 'join') promptIfFirstRide();
    onDone();
  }

  const submission = useSubmission((attempt: Attempt) =>
    rideChanges.act(ride.id, attempt.action).then(
      () => {
        setUnanswered([]);
        finish(attempt);
      },
      (error: unknown) => {
        haptics.warning();
        if (outcomeIsUnknown(error)) setUnanswered([...unanswered, attempt]);
        return Promise.reject(error);
      },
    ),
  );

  const proven =
    !submission.isBusy && unanswered.find(({ action }) => resultStands(action, ride, actor.id));
  const finishLate = useEffectEvent(finish);
  useEffect(() => {
    if (proven) finishLate(proven);
  }, [proven]);

  return submission;
}
