import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app';
import { createHttpServer } from './httpServer';
import { scheduleTimedJob } from './jobs/timedJob';
import type { Parts } from './parts';
import { createNotifier } from './push/notifier';
import { createSocketGateway } from './push/socketGateway';
import { createRealtime } from './realtime/realtime';
import { createAnnouncer, type Context } from './services/context';

export interface RunningServer {
  port: number;
  runTimedJob(): Promise<void>;
  /** Finishes the requests in flight, then closes every part. */
  stop(): Promise<void>;
}

export async function startServer(parts: Parts): Promise<RunningServer> {
  const realtime = await createRealtime(parts);
  const notifier = createNotifier(parts, [createSocketGateway(realtime), parts.pushGateway]);
  const context: Context = {
    ...parts,
    realtime,
    notifier,
    announce: createAnnouncer(realtime, notifier),
  };

  // Idle connections outlast a proxy's usual 60 seconds, so that it never reuses a closing one.
  const http = createHttpServer({ keepAliveTimeout: 65_000 }, createApp(context));
  realtime.attach(http);
  await once(http.listen(parts.config.port, parts.config.host), 'listening');
  const timedJob = scheduleTimedJob(context);

  return {
    port: (http.address() as AddressInfo).port,
    runTimedJob: timedJob.run,
    async stop() {
      const closed = once(http.close(), 'close');
      http.prependListener('request', (_request, response) =>
        response.setHeader('Connection', 'close'),
      );
      // A connection whose request was in flight goes idle later, and would otherwise linger.
      const reaper = setInterval(() => http.closeIdleConnections(), 50);
      realtime.dropConnections();
      await Promise.all([closed, timedJob.stop()]);
      clearInterval(reaper);
      await notifier.drain();
      await realtime.close();
      parts.mailer.close();
      await parts.store.close();
    },
  };
}
