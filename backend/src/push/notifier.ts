import { setTimeout as sleep } from 'node:timers/promises';
import type { Notice } from '@seatfolk/core';
import type { Parts } from '../parts';
import type { PushGateway } from './gateway';

const RETRY_DELAY_MS = 500;
const LONGEST_DRAIN_MS = 3000;

/** Nothing here can delay or fail its caller. */
export interface Notifier {
  notify(userId: string, notice: Notice): void;
  register(userId: string, deviceInterest: string): void;
  /** Gives the sends under way a moment to finish. */
  drain(): Promise<void>;
}

/** Each gateway is retried by itself, so a failed email repeats nothing on the person's screen. */
export function createNotifier({ store, logger }: Parts, gateways: PushGateway[]): Notifier {
  const underWay = new Set<Promise<unknown>>();

  function inBackground(work: Promise<unknown>): void {
    underWay.add(work);
    void work.then(() => underWay.delete(work));
  }

  async function tryTwice<T>(attempt: () => Promise<T>, isRetry = false): Promise<T | undefined> {
    try {
      return await attempt();
    } catch (err) {
      if (!isRetry) return sleep(RETRY_DELAY_MS).then(() => tryTwice(attempt, true));
      logger.warn({ err }, 'dropped a notification');
      return undefined;
    }
  }

  function onEachGateway(call: (gateway: PushGateway) => Promise<void>): Promise<unknown> {
    return Promise.all(gateways.map((gateway) => tryTwice(() => call(gateway))));
  }

  async function deliver(userId: string, { title, body }: Notice): Promise<unknown> {
    const wanted = await tryTwice(
      async () => (await store.users.byId(userId))?.profile?.pushEnabled,
    );
    return wanted && onEachGateway((gateway) => gateway.send(userId, title, body));
  }

  return {
    notify: (userId, notice) => inBackground(deliver(userId, notice)),
    register: (userId, interest) =>
      inBackground(onEachGateway((gateway) => gateway.register(userId, interest))),
    async drain() {
      await Promise.race([Promise.all(underWay), sleep(LONGEST_DRAIN_MS, null, { ref: false })]);
    },
  };
}
