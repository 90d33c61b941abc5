import type { Ride, RideAction } from '@seatfolk/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useSession } from '../context/SessionContext';
import { useToast } from '../context/ToastContext';
import { messageOf } from '../services/api/client';

interface Outcome {
  /** The toast after a success. */
  done: string;
  onDone(): void;
}

/** The caller shows the error. If it has been closed by then, a toast does, so none is missed. */
export function useRideAction(
  rideId: string,
  { done, onDone }: Outcome,
): UseMutationResult<Ride, Error, RideAction> {
  const { rideChanges } = useSession();
  const { haptics } = useDevice();
  const toast = useToast();
  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  return useMutation({
    mutationFn: (action: RideAction) => rideChanges.act(rideId, action),
    onSuccess() {
      haptics.success();
      toast(done);
      if (isShown.current) onDone();
    },
    onError(error) {
      haptics.warning();
      if (!isShown.current) toast(messageOf(error));
    },
  });
}
