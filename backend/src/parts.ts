import type { Clock } from './lib/clock';
import type { Logger } from './lib/logger';
import type { Mailer } from './lib/mailer';
import type { PushGateway } from './push/gateway';
import type { ClusterLink } from './realtime/messages';
import type { Store } from './store';

export interface Config {
  port: number;
  host: string | undefined;
  publicUrl: string;
  /** Origins of web pages that may call the API and use its passkeys. Phones need none. */
  browserOrigins: string[];
  authSecret: string;
  /** How many proxies stand in front. Without it, one on loopback is trusted. */
  trustedProxies?: number;
  requestsPerMinute: number;
  joinsPerDay: number;
  operatorName: string;
  supportEmail: string;
  appStoreUrl?: string;
  playStoreUrl?: string;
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
