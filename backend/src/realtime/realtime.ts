import type { Server as HttpServer } from 'node:http';
import { LIMITS, SOCKET_PATH } from '@seatfolk/core';
import { Server } from 'socket.io';
import type { Parts } from '../parts';
import { deliver } from './delivery';
import { admitSockets } from './handshake';
import type { Message } from './messages';
import type { SocketServer } from './sockets';

export interface Realtime {
  attach(http: HttpServer): void;
  /** Delivers a message here and on every other server process. */
  publish(message: Message): void;
  closeExpiredSockets(): void;
  /** Closes every connection in a way that makes its client reconnect. */
  dropConnections(): void;
}

export async function createRealtime(parts: Parts): Promise<Realtime> {
  const { clock, clusterLink } = parts;
  const io: SocketServer = new Server({
    path: SOCKET_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.bodyBytes,
  });
  admitSockets(io, parts);
  await clusterLink?.open((message) => deliver(io, parts, message));

  return {
    attach: (http) => void io.attach(http),
    publish(message) {
      clusterLink?.send(message);
      deliver(io, parts, message);
    },
    closeExpiredSockets() {
      for (const socket of io.sockets.sockets.values()) {
        if (clock() > socket.data.expiresAt) socket.disconnect(true);
      }
    },
    dropConnections: () => void io.engine.close(),
  };
}
