import type { Server as HttpServer } from 'node:http';
import { LIMITS, RefusalError, SOCKET_PATH, UNAUTHENTICATED } from '@seatfolk/core';
import { Server } from 'socket.io';
import type { Parts } from '../parts';
import { findSession } from '../services/sessions';
import { createOutbox } from './cluster';
import { deliver, makeReconnect } from './delivery';
import { userRoom, type Message, type SocketServer, type UserSocket } from './messages';
import { createWatching } from './watching';

const LOSS_REPORT_DELAY_MS = 1000;

export interface Realtime {
  attach(http: HttpServer): void;
  /** Delivers a message here and on every other server process. */
  publish(message: Message): void;
  closeExpiredSockets(): void;
  /** Makes every client of this process reconnect. */
  dropConnections(): void;
  close(): Promise<void>;
}

function admitSockets(io: SocketServer, parts: Parts): void {
  const answerWatches = createWatching(parts);
  const sessionOf = (socket: UserSocket): ReturnType<typeof findSession> =>
    findSession(parts, socket.handshake.auth.token);

  io.use((socket, next) => {
    sessionOf(socket)
      .then((session) => {
        if (!session) throw new RefusalError(UNAUTHENTICATED);
        socket.data = {
          userId: session.user.id,
          tokenHash: session.tokenHash,
          expiresAt: session.expiresAt,
        };
      })
      .then(
        () => next(),
        (error: unknown) => {
          const data = error instanceof RefusalError ? error.refusal : undefined;
          next(Object.assign(new Error(data?.code ?? 'internal'), { data }));
        },
      );
  });

  io.on('connection', (socket) => {
    void socket.join(userRoom(socket.data.userId));
    answerWatches(socket);
    // A sign-out during the handshake found no socket to close, so the session is read again.
    sessionOf(socket).then(
      (session) => session ?? socket.disconnect(true),
      () => makeReconnect(socket),
    );
  });
}

export async function createRealtime(parts: Parts): Promise<Realtime> {
  const { store, clock, clusterLink } = parts;
  const io: SocketServer = new Server({
    path: SOCKET_PATH,
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.bodyBytes,
  });
  admitSockets(io, parts);
  io.on('messages', (messages) => messages.forEach((message) => deliver(io, store, message)));

  let outbox = clusterLink && createOutbox(io);
  let lossReport: NodeJS.Timeout | undefined;
  const dropConnections = (): void => deliver(io, store, { kind: 'eventsLost' });
  await clusterLink?.connect(io, {
    onListening: dropConnections,
    // A report that fails lands here too, so it repeats until it gets through.
    onSendFailed() {
      clearTimeout(lossReport);
      lossReport = setTimeout(
        () => outbox?.add({ kind: 'eventsLost' }),
        LOSS_REPORT_DELAY_MS,
      ).unref();
    },
  });

  return {
    attach: (http) => void io.attach(http),
    publish(message) {
      outbox?.add(message);
      deliver(io, store, message);
    },
    closeExpiredSockets() {
      for (const socket of io.sockets.sockets.values()) {
        if (clock() > socket.data.expiresAt) socket.disconnect(true);
      }
    },
    dropConnections,
    async close() {
      outbox?.flush();
      outbox = undefined;
      await io.close();
      await clusterLink?.close();
    },
  };
}
