import { LIMITS, refusal, RefusalError, UNAUTHENTICATED } from '@seatfolk/core';
import { networkOf } from '../lib/network';
import { createRateLimiter } from '../lib/rateLimiter';
import type { Parts } from '../parts';
import { findSession } from '../services/tokens';
import { makeReconnect, userRoom, type SocketServer, type UserSocket } from './sockets';
import { createWatching } from './watching';

const TOO_MANY_SOCKETS = refusal(
  'rate_limited',
  `One account can be connected ${LIMITS.socketsPerUser} times at once.`,
);

export function admitSockets(io: SocketServer, parts: Parts): void {
  const { config, logger } = parts;
  const answerWatches = createWatching(parts);
  const count = createRateLimiter(config.requestsPerMinute);

  async function admit(socket: UserSocket): Promise<void> {
    await count(networkOf(socket.request, config.trustedProxies));
    const session = await findSession(parts, socket.handshake.auth.token);
    if (!session) throw new RefusalError(UNAUTHENTICATED);
    const { user, tokenHash, expiresAt } = session;
    const open = io.sockets.adapter.rooms.get(userRoom(user.id))?.size ?? 0;
    if (open >= LIMITS.socketsPerUser) throw new RefusalError(TOO_MANY_SOCKETS);
    socket.data = { userId: user.id, tokenHash, expiresAt, watching: [] };
    await socket.join(userRoom(user.id));
  }

  io.use((socket, next) => {
    admit(socket).then(
      () => next(),
      (err: unknown) => {
        const data = err instanceof RefusalError ? err.refusal : undefined;
        if (!data) logger.error({ err }, 'a handshake failed');
        next(Object.assign(new Error(data?.code ?? 'internal'), { data }));
      },
    );
  });

  io.on('connection', (socket) => {
    answerWatches(socket);
    // A sign-out during the handshake found no socket to close, so the session is read again.
    findSession(parts, socket.handshake.auth.token).then(
      (session) => session ?? socket.disconnect(true),
      () => makeReconnect(socket),
    );
  });
}
