import type { Refusal } from './refusals';

export const SOCKET_PATH = '/ws';
export const APP_SCHEME = 'seatfolk';

export type RideEvent =
  'ride.updated' | 'member.joined' | 'member.left' | 'driver.assigned' | 'ride.cancelled';

export interface Notice {
  title: string;
  body: string;
}

export type ServerEvents = Record<RideEvent, (payload: { rideId: string }) => void> & {
  notification: (notice: Notice) => void;
};

export type WatchReply = { watching: string[] } | Refusal;

export interface ClientEvents {
  watch: (rideIds: string[], acknowledge?: (reply: WatchReply) => void) => void;
}
