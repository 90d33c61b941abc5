import type { Clock } from './lib/clock';
import type { Logger } from './lib/logger';
import type { Mailer } from './lib/mailer';
import type { PushGateway } from './push/gateway';
import type { ClusterLink } from './realtime/cluster';
import type { Store } from './store';

export interface Config {
  port: number;
  host: string | undefined;
  publicUrl: string;
  /** Origins of web pages that may call the API and use its passkeys. Phones need none. */
  browserOrigins: string[];
  authSecret: string;
  trustedProxies: number;
  requestsPerMinute: number;
  joinsPerDay: number;
  appleAppIds: string[];
  androidPackage: string;
  /** SHA-256 fingerprints of the certificates that sign the Android app. */
  androidCertificates: string[];
}

/** What an entry point hands to the server. The server closes them when it stops. */
export interface Parts {
  config: Config;
  store: Store;
  mailer: Mailer;
  pushGateway: PushGateway;
  clock: Clock;
  logger: Logger;
  /** Carries events to the other server processes. A lone process needs none. */
  clusterLink?: ClusterLink;
}
