import { useEffect, useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import { rideIdIn } from '../utils/rideLinks';

export interface RideLink {
  rideId: string;
  markOpened(): void;
}

/** Holds the last ride link until it can be opened, which may be after sign-in. */
export function useRideLink(): RideLink | null {
  const { links } = useDevice();
  const [link, setLink] = useState<RideLink | null>(null);

  useEffect(() => {
    function receive(url: string | null): void {
      const rideId = url && rideIdIn(url);
      if (rideId) setLink({ rideId, markOpened: () => setLink(null) });
    }
    void links.initial().then(receive);
    return links.subscribe(receive);
  }, [links]);

  return link;
}
