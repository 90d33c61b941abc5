import type { Realtime } from '../realtime/realtime';
import type { PushGateway } from './gateway';

/** Reaches a person whose app is open. Sockets are found by user, so devices need no registering. */
export function createSocketGateway(realtime: Realtime): PushGateway {
  return {
    register: async () => {},
    send: async (userId, title, body) => realtime.publish({ kind: 'notice', userId, title, body }),
  };
}
