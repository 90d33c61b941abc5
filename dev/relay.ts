// For standing between a server and its database, in tests and the benchmark.
import type { NetConnectOpts, Socket } from 'node:net';
import pg from 'pg';

export function addressOf(databaseUrl: string): NetConnectOpts {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** The same database, reached through a port on loopback. */
export function throughPort(databaseUrl: string, port: number): string {
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  return url.href;
}

/** Passes everything between two sockets, each way after a delay. */
export function relayLate(a: Socket, b: Socket, delayMs: number): void {
  for (const [from, to] of [
    [a, b],
    [b, a],
  ] as const) {
    from.on('data', (chunk) => setTimeout(() => to.write(chunk), delayMs));
    from.on('error', () => {}).on('end', () => from.destroy());
    from.on('close', () => setTimeout(() => to.destroySoon(), delayMs));
  }
}
