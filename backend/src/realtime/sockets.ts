import type { ClientEvents, ServerEvents } from '@seatfolk/core';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';

interface SocketData {
  userId: string;
  tokenHash: string;
  expiresAt: number;
  watching: string[];
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type UserSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;

export const userRoom = (userId: string): string => `user:${userId}`;
export const rideRoom = (rideId: string): string => `ride:${rideId}`;

export function socketsIn(io: SocketServer, room: string): UserSocket[] {
  const { adapter, sockets } = io.sockets;
  return [...(adapter.rooms.get(room) ?? [])].flatMap((id) => sockets.get(id) ?? []);
}

/** Closes the transport alone, so that the client reconnects and refetches what it missed. */
export function makeReconnect(socket: UserSocket): void {
  socket.conn.close(true);
}
