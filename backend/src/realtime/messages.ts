import type { Notice, RideEvent } from '@seatfolk/core';

export interface RideMessage {
  kind: 'ride';
  rideId: string;
  events: RideEvent[];
  userIds: string[];
}

/** What one server process tells all of them. Each acts on it for its own sockets. */
export type Message =
  | RideMessage
  | { kind: 'notice'; userId: string; notice: Notice }
  /** Without a token hash, every sign-in of the user has ended. */
  | { kind: 'signOut'; userId: string; tokenHash?: string }
  | { kind: 'eventsLost' };

/** Carries messages between the processes, in order. After any gap it delivers `eventsLost`. */
export interface ClusterLink {
  /** Resolves after the first attempt to connect, and keeps trying if that failed. */
  open(onMessage: (message: Message) => void): Promise<void>;
  send(message: Message): void;
  /** Sends what is waiting first. */
  close(): Promise<void>;
}
