import { viewOf } from '@seatfolk/core';
import type { Parts } from '../parts';
import { findActor } from '../services/actors';
import type { Message, RideMessage } from './messages';
import {
  makeReconnect,
  rideRoom,
  socketsIn,
  userRoom,
  type SocketServer,
  type UserSocket,
} from './sockets';
import { setWatching } from './watching';

function emitEvents(socket: UserSocket, { rideId, events }: RideMessage): void {
  for (const event of events) socket.emit(event, { rideId });
}

// Asked at each event, because the ride, a profile or a block may have changed since the `watch`.
async function tellOnlookers(
  { store, clock }: Parts,
  onlookers: UserSocket[],
  message: RideMessage,
): Promise<void> {
  const [ride, ...actors] = await Promise.all([
    store.rides.byId(message.rideId),
    ...onlookers.map(({ data }) => findActor(store, data.userId)),
  ]);
  onlookers.forEach((socket, position) => {
    const actor = actors[position];
    if (ride && actor && viewOf(ride, actor, clock())) return emitEvents(socket, message);
    const others = socket.data.watching.filter((rideId) => rideId !== message.rideId);
    socket.emit('watch.shortened', setWatching(socket, others));
  });
}

function deliverRideEvents(io: SocketServer, parts: Parts, message: RideMessage): void {
  const { rideId, userIds } = message;
  for (const socket of userIds.flatMap((userId) => socketsIn(io, userRoom(userId))))
    emitEvents(socket, message);
  const onlookers = socketsIn(io, rideRoom(rideId)).filter(
    ({ data }) => !userIds.includes(data.userId),
  );
  if (onlookers.length > 0)
    tellOnlookers(parts, onlookers, message).catch(() => onlookers.forEach(makeReconnect));
}

/** Acts on a message for the sockets of this process. */
export function deliver(io: SocketServer, parts: Parts, message: Message): void {
  switch (message.kind) {
    case 'ride':
      return deliverRideEvents(io, parts, message);
    case 'notice':
      for (const socket of socketsIn(io, userRoom(message.userId)))
        socket.emit('notification', message.notice);
      return;
    case 'signOut':
      for (const socket of socketsIn(io, userRoom(message.userId))) {
        if (!message.tokenHash || message.tokenHash === socket.data.tokenHash)
          socket.disconnect(true);
      }
      return;
    case 'eventsLost':
      return io.sockets.sockets.forEach(makeReconnect);
  }
}
