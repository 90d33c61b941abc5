import { endIfOverdue, MINUTE } from '@seatfolk/core';
import type { Context } from '../services/context';

export interface TimedJob {
  run(): Promise<void>;
  stop(): Promise<void>;
}

// Each ride is decided again under its lock, so servers that run the job together end it once.
async function endOverdueRide(context: Context, rideId: string): Promise<void> {
  const change = await context.store.transaction(async (tx) => {
    const before = await tx.lockRide(rideId);
    if (!before) return null;
    const after = endIfOverdue(before, context.clock());
    if (after !== before) tx.saveRide(before, after);
    return { before, after, actorId: null };
  });
  if (change) context.announce(change);
}

/** Runs now and every minute after, one run at a time. */
export function scheduleTimedJob(context: Context): TimedJob {
  const { store, clock, logger, realtime } = context;
  const report = (err: unknown): void => logger.warn({ err }, 'the timed job will try again');
  let stopped = false;
  let latestRun = Promise.resolve();

  async function sweep(): Promise<void> {
    realtime.closeExpiredSockets();
    for (const rideId of await store.rides.overdueIds(clock())) {
      if (stopped) return;
      await endOverdueRide(context, rideId).catch(report);
    }
    await store.purge(clock());
  }

  function run(): Promise<void> {
    latestRun = latestRun.then(sweep).catch(report);
    return latestRun;
  }

  const timer = setInterval(() => void run(), MINUTE);
  void run();
  return {
    run,
    stop() {
      stopped = true;
      clearInterval(timer);
      return latestRun;
    },
  };
}
