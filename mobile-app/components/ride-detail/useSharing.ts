import { freeSeats, isWaiting, type Ride } from '@seatfolk/core';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { useNow } from '../../hooks/useNow';
import { invitationTo, tripDetailsOf } from '../../utils/shareTexts';

interface Sharing {
  /** Whether someone who got the link could join. */
  hasSeatsToOffer: boolean;
  invite(): void;
  sendDetails(): void;
}

export function useSharing(ride: Ride): Sharing {
  const device = useDevice();
  const toast = useToast();
  const now = useNow();

  function share(noun: string, textOf: (ride: Ride) => string): void {
    device.links.share(textOf({ ...ride, timeZone: ride.timeZone ?? device.timeZone() })).then(
      (outcome) => outcome === 'copied' && toast(`${noun} copied`),
      () => toast('That could not be shared'),
    );
  }

  return {
    hasSeatsToOffer:
      isWaiting(ride.status) && freeSeats(ride) > 0 && Date.parse(ride.departAt) > now,
    invite: () => share('Invitation', (zoned) => invitationTo(zoned, device.links.origin, now)),
    sendDetails: () => share('Trip details', (zoned) => tripDetailsOf(zoned, now)),
  };
}
