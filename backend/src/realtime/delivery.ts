import { sightOf } from '@seatfolk/core';
import type { Store } from '../store';
import {
  rideRoom,
  userRoom,
  type Message,
  type RideMessage,
  type SocketServer,
  type UserSocket,
} from './messages';

function socketsIn(io: SocketServer, rooms: string[]): UserSocket[] {
  const { adapter, sockets } = io.sockets;
  const ids = new Set(rooms.flatMap((room) => [...(adapter.rooms.get(room) ?? [])]));
  return [...ids].flatMap((id) => sockets.get(id) ?? []);
}

/** Closes the transport alone, so that the client reconnects and refetches what it missed. */
export function makeReconnect(socket: UserSocket): void {
  socket.conn.close(true);
}

// Asked at each event, because the ride or the profile may have changed since the `watch`.
async function mayHear(
  store: Store,
  userId: string,
  ride: NonNullable<RideMessage['restricted']>,
): Promise<boolean> {
  const profile = (await store.users.byId(userId))?.profile;
  return (
    !!profile && sightOf(ride, ride.driverId === userId ? 'driver' : 'none', profile) !== 'nothing'
  );
}

function deliverRideEvents(
  io: SocketServer,
  store: Store,
  { rideId, events, userIds, restricted }: RideMessage,
): void {
  const emit = (socket: UserSocket): void => {
    for (const event of events) socket.emit(event, { rideId });
  };
  for (const socket of socketsIn(io, [rideRoom(rideId), ...userIds.map(userRoom)])) {
    if (!restricted) emit(socket);
    else
      mayHear(store, socket.data.userId, restricted).then(
        (may) => may && emit(socket),
        () => makeReconnect(socket),
      );
  }
}

/** Acts on a message for the sockets of this process. */
export function deliver(io: SocketServer, store: Store, message: Message): void {
  switch (message.kind) {
    case 'ride':
      return deliverRideEvents(io, store, message);
    case 'notice':
      for (const socket of socketsIn(io, [userRoom(message.userId)])) {
        socket.emit('notification', { title: message.title, body: message.body });
      }
      return;
    case 'signOut':
      for (const socket of socketsIn(io, [userRoom(message.userId)])) {
        if (!message.tokenHash || message.tokenHash === socket.data.tokenHash)
          socket.disconnect(true);
      }
      return;
    case 'eventsLost':
      return io.sockets.sockets.forEach(makeReconnect);
  }
}
