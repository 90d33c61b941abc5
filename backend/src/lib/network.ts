import type { IncomingMessage } from 'node:http';
import { ipKeyGenerator } from 'express-rate-limit';
import proxyAddress from 'proxy-addr';

const isLoopback = proxyAddress.compile('loopback');

/** The caller's IP address, or for IPv6 its subnet. With no count of proxies, one on loopback is trusted. */
export function networkOf(request: IncomingMessage, trustedProxies: number | undefined): string {
  const isTrusted: typeof isLoopback =
    trustedProxies === undefined ? isLoopback : (_address, hop) => hop < trustedProxies;
  // A connection that has closed has no address.
  return ipKeyGenerator(proxyAddress(request, isTrusted) ?? '');
}
