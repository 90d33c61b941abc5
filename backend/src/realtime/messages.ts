import type { ClientEvents, Notice, RideEvent, ServerEvents, SightFacts } from '@seatfolk/core';
import type { Server, Socket } from 'socket.io';

export interface RideMessage {
  kind: 'ride';
  rideId: string;
  events: RideEvent[];
  userIds: string[];
  /** Present when some people may not hear of the ride. */
  restricted?: SightFacts & { driverId?: string };
}

/** What one server process tells all of them. Each acts on it for its own sockets. */
export type Message =
  | RideMessage
  | ({ kind: 'notice'; userId: string } & Notice)
  /** Without a token hash, every sign-in of the user has ended. */
  | { kind: 'signOut'; userId: string; tokenHash?: string }
  | { kind: 'eventsLost' };

interface ClusterEvents {
  messages: (messages: Message[]) => void;
}

interface SocketData {
  userId: string;
  tokenHash: string;
  expiresAt: number;
}

export type SocketServer = Server<ClientEvents, ServerEvents, ClusterEvents, SocketData>;
export type UserSocket = Socket<ClientEvents, ServerEvents, ClusterEvents, SocketData>;

export const userRoom = (userId: string): string => `user:${userId}`;
export const rideRoom = (rideId: string): string => `ride:${rideId}`;
