import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { onTestFinished } from 'vitest';
import { addressOf, relayLate, throughPort } from '../../dev/relay';

/** A loopback TCP proxy that can stage an outage. It closes when the test ends. */
async function startProxy(target: NetConnectOpts, delayMs = 0) {
  const sockets = new Set<Socket>();
  let state: 'passing' | 'refusing' | 'silent' = 'passing';

  function track(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  const server = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
    track(client);
    if (state === 'refusing') client.resetAndDestroy();
    else if (state === 'silent') client.resume();
    else if (delayMs > 0) relayLate(client, track(connect(target).setNoDelay()), delayMs);
    else client.pipe(track(connect(target).setNoDelay())).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    port: (server.address() as AddressInfo).port,
    /** Resets every connection, old and new, as a stopped server's host does. */
    refuse() {
      state = 'refusing';
      for (const socket of sockets) socket.destroy();
    },
    /** Swallows everything, as a vanished host does. These connections never work again. */
    goSilent() {
      state = 'silent';
      for (const socket of sockets) socket.unpipe().resume();
    },
    restore() {
      state = 'passing';
    },
  };
  onTestFinished(() => {
    server.close();
    proxy.refuse();
  });
  return proxy;
}

export async function startDatabaseProxy(databaseUrl: string, delayMs = 0) {
  const proxy = await startProxy(addressOf(databaseUrl), delayMs);
  return { ...proxy, url: throughPort(databaseUrl, proxy.port) };
}

export async function startMailProxy(smtpUrl: string) {
  const proxy = await startProxy({ host: '127.0.0.1', port: Number(new URL(smtpUrl).port) });
  return { ...proxy, url: `smtp://127.0.0.1:${proxy.port}` };
}
