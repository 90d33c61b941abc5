import type { Notice } from './notices';
import type { Refusal } from './refusals';

export const SOCKET_PATH = '/ws';
export const APP_SCHEME = 'seatfolk';

export type RideEvent =
  'ride.updated' | 'member.joined' | 'member.left' | 'driver.assigned' | 'ride.cancelled';

export type ServerEvents = Record<RideEvent, (payload: { rideId: string }) => void> & {
  notification: (notice: Notice) => void;
  /** What is left of the socket's list after a ride on it became hidden. */
  'watch.shortened': (payload: { watching: string[] }) => void;
};

export type WatchReply = { watching: string[] } | Refusal;

export interface ClientEvents {
  watch: (rideIds: string[], acknowledge?: (reply: WatchReply) => void) => void;
}
