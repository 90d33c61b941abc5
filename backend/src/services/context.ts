import { announcementOf, type RideChange } from '@seatfolk/core';
import type { Parts } from '../parts';
import type { Notifier } from '../push/notifier';
import type { Realtime } from '../realtime/realtime';

export interface Context extends Parts {
  realtime: Realtime;
  notifier: Notifier;
  /** Sends a change's events and notifications. Call it only after the commit. */
  announce(change: RideChange): void;
}

export function createAnnouncer(realtime: Realtime, notifier: Notifier): Context['announce'] {
  return (change) => {
    if (change.after === change.before) return;
    const { events, userIds, notices } = announcementOf(change);
    const { id: rideId, girlsOnly, needsDriver, carSize, status, driver } = change.after;
    const restricted = girlsOnly
      ? { girlsOnly, needsDriver, carSize, status, driverId: driver?.userId }
      : undefined;
    realtime.publish({ kind: 'ride', rideId, events, userIds, restricted });
    for (const notice of notices) notifier.notify(notice.userId, notice);
  };
}
