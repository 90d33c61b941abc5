import type { Notice } from '@seatfolk/core';
import type { PushGateway } from '../../backend/src/push/gateway';

export interface SentPush extends Pick<Notice, 'title' | 'body'> {
  userId: string;
}

export interface FakePushGateway extends PushGateway {
  /** Oldest first. */
  sent: SentPush[];
  registered: { userId: string; deviceInterest: string }[];
}

export function createFakePushGateway(log?: (line: string) => void): FakePushGateway {
  const gateway: FakePushGateway = {
    sent: [],
    registered: [],
    async register(userId, deviceInterest) {
      gateway.registered.push({ userId, deviceInterest });
    },
    async send(userId, title, body) {
      gateway.sent.push({ userId, title, body });
      log?.(`Push to ${userId}: ${title}. ${body}`);
    },
  };
  return gateway;
}
