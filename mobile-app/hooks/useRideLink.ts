import { rideIdIn } from '@seatfolk/core';
import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';

/** Holds the ride that a link, an alert or a toast leads to, which may have to wait for sign-in. */
export function useRideLink(): [rideId: string | null, setRideId: (rideId: string | null) => void] {
  const { links, notifications } = useDevice();
  const [rideId, setRideId] = useState<string | null>(null);

  useEffect(() => {
    function receive(url: string | null): void {
      const linked = url && rideIdIn(url);
      if (linked) setRideId(linked);
    }
    void links.initial().then(receive);
    return links.subscribe(receive);
  }, [links]);
  useEffect(() => notifications.onOpened(setRideId), [notifications]);

  return [rideId, setRideId];
}
