import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@seatfolk/core';
import { createApp } from './app';
import { createHttpServer, finishRequests } from './httpServer';
import { startMailJob } from './jobs/mail';
import { startOfferJob } from './jobs/offers';
import { startTimedJob } from './jobs/timedJob';
import { repeat, together } from './lib/repeat';
import { createTurns } from './lib/turns';
import { createAdmission } from './middleware/admission';
import type { Parts } from './parts';
import { createRealtime } from './realtime/realtime';
import type { Context } from './services/context';

// Together under the 10 seconds that a container is given to stop.
const FINISHING_MS = 8000;
const CLOSING_MS = 1000;

export interface RunningServer {
  port: number;
  /** Runs each background job now, and waits for it. */
  runJobs(): Promise<void>;
  /** Finishes the requests and mail in flight, then closes every part. */
  stop(): Promise<void>;
}

function atMost(ms: number, work: unknown[]): Promise<unknown> {
  return Promise.race([Promise.all(work), sleep(ms, null, { ref: false })]);
}

export async function startServer(parts: Parts): Promise<RunningServer> {
  const { config, logger } = parts;
  const realtime = await createRealtime(parts);
  const admission = createAdmission();
  const mailJob = startMailJob(parts, admission.isBusy);
  const context: Context = {
    ...parts,
    inTurn: createTurns(),
    publish(message) {
      realtime.publish(message);
      if (message.kind === 'notice') mailJob.wake();
    },
  };

  const app = createApp(context);
  const http = createHttpServer(app, admission.guard(app));
  http.on('connection', admission.onConnection);
  realtime.attach(http);
  await once(http.listen({ port: config.port, host: config.host, backlog: 4096 }), 'listening');
  const jobs = [
    repeat('sockets', MINUTE, logger, async () => realtime.closeExpiredSockets()),
    startTimedJob(context),
    startOfferJob(context),
    mailJob,
  ];

  return {
    port: (http.address() as AddressInfo).port,
    async runJobs() {
      for (const job of jobs) await job.run();
    },
    async stop() {
      const finished = finishRequests(http);
      realtime.dropConnections();
      await atMost(FINISHING_MS, [finished, together(jobs).stop()]);
      http.closeAllConnections();
      parts.mailer.close();
      await atMost(CLOSING_MS, [parts.clusterLink?.close(), parts.store.close()]);
    },
  };
}
