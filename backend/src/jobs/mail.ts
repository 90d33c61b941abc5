import { setTimeout as sleep } from 'node:timers/promises';
import { isWorthMailing, RefusalError } from '@seatfolk/core';
import { MailError, SMTP_CONNECTIONS } from '../lib/mailer';
import { repeat, type Job } from '../lib/repeat';
import type { Parts } from '../parts';
import { digestOf } from '../push/digest';
import type { DueNotice, MailQueries } from '../store';

const EVERY_MS = 1000;
/** The other connections are kept for sign-in codes, which thus wait behind no notice. */
const SENT_AT_ONCE = SMTP_CONNECTIONS - 3;
/** Longer than a send can take. After a crash, another server takes the mail over then. */
const HELD_MS = 45_000;
const RETRY_MS = 30_000;
const OUTAGE_PAUSE_MS = 2000;
/** A mail costs more than a request, and nobody is waiting for its reply. */
const BUSY_PAUSE_MS = 250;
const RECORD_AGAIN_MS = 100;

type Outcome = Parameters<MailQueries['settle']>[1];

const DONE: Outcome = { dueAt: null, hasFailed: false };

/** The mail server or the database is away, which is no fault of this mail. */
function isOutage(error: unknown): boolean {
  return error instanceof MailError ? error.isOutage : error instanceof RefusalError;
}

async function send(
  { pushGateway, config, clock, logger }: Parts,
  thread: DueNotice[],
): Promise<Outcome> {
  const current = thread.filter(
    ({ isWanted, notice, ride }) => isWanted && isWorthMailing(notice.kind, ride, clock()),
  );
  if (!current[0]) return DONE;
  try {
    const { title, body } = digestOf(
      current.map(({ notice }) => notice),
      config.publicUrl,
    );
    await pushGateway.send(current[0].recipientId, title, body);
    return DONE;
  } catch (err) {
    if (isOutage(err)) {
      logger.warn({ err }, 'mail is waiting for a service that is away');
      await sleep(OUTAGE_PAUSE_MS);
      return { dueAt: clock(), hasFailed: false };
    }
    const isLastTry = current.every(({ hasFailed }) => hasFailed);
    logger.warn(
      { err },
      isLastTry ? 'dropped a notification' : 'a notification will be tried again',
    );
    return { dueAt: isLastTry ? null : clock() + RETRY_MS, hasFailed: true };
  }
}

/** Hands the saved notices that are due to the push gateway. */
export function startMailJob(parts: Parts, isBusy: () => boolean): Job & { wake(): void } {
  const { store, clock, logger } = parts;
  const underWay = new Set<Promise<void>>();
  let isStopping = false;
  let wasCutOff = false;

  // Until this is saved, the mail would be sent again.
  async function record(thread: DueNotice[], outcome: Outcome): Promise<void> {
    await store.mail.settle(thread, outcome).catch(async () => {
      if (!isStopping) await sleep(RECORD_AGAIN_MS).then(() => record(thread, outcome));
    });
  }

  async function takeDue(): Promise<DueNotice[][]> {
    // Mail that was sent while the database was away gets time to be recorded first.
    if (wasCutOff) await store.ping().then(() => sleep(OUTAGE_PAUSE_MS));
    wasCutOff = true;
    const due = await store.mail.take(SENT_AT_ONCE - underWay.size, clock(), clock() + HELD_MS);
    wasCutOff = false;
    return [...new Set(due.map(({ thread }) => thread))].map((wanted) =>
      due.filter(({ thread }) => thread === wanted),
    );
  }

  const job = repeat('mail', EVERY_MS, logger, async () => {
    if (underWay.size === SENT_AT_ONCE) return Promise.race(underWay).then(() => true);
    const threads = await takeDue();
    for (const thread of threads) {
      const delivery = send(parts, thread)
        .then((outcome) => record(thread, outcome))
        .finally(() => underWay.delete(delivery));
      underWay.add(delivery);
    }
    if (isBusy()) await sleep(BUSY_PAUSE_MS);
    return threads.length > 0;
  });

  const delivered = async (): Promise<void> => void (await Promise.all(underWay));
  return {
    wake: () => void job.run(),
    run: () => job.run().then(delivered),
    stop() {
      isStopping = true;
      return job.stop().then(delivered);
    },
  };
}
