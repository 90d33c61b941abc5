import { DAY, endIfOverdue, MINUTE, remind, TIMING } from '@seatfolk/core';
import { repeat, together, type Job } from '../lib/repeat';
import { announced } from '../services/announcer';
import type { Context } from '../services/context';
import type { Perishable } from '../store';

const RIDES_AT_ONCE = 50;

/** How long each is kept past the time that it carries. */
const KEPT: [Perishable, number][] = [
  ['sessions', 0],
  ['challenges', 0],
  ['alerts', 0],
  ['codes', DAY],
  ['reveals', DAY],
  ['reports', DAY],
  ['notices', TIMING.noticeKept],
  ['abandonedRides', TIMING.abandonedRideKept],
];

// Rides are decided under their locks, so servers that run the job together do each once.

function endOverdueRides(context: Context): Promise<boolean> {
  return announced(context, async (tx, announcer) => {
    const now = context.clock();
    const rides = await tx.rides.lockOverdue(now, RIDES_AT_ONCE);
    const changes = rides.map((before) => ({
      before,
      after: endIfOverdue(before, now),
      actorId: null,
    }));
    changes.forEach(announcer.save);
    return changes.some(({ before, after }) => after !== before);
  });
}

function sendReminders(context: Context): Promise<boolean> {
  return announced(context, async (tx, announcer) => {
    const now = context.clock();
    const rides = await tx.rides.lockToRemind(now, RIDES_AT_ONCE);
    for (const ride of rides) {
      const { after, notices } = remind(ride, now);
      tx.rides.save(ride, after, now);
      announcer.tell(notices);
    }
    return rides.length === RIDES_AT_ONCE;
  });
}

async function purge({ store, clock, logger }: Context): Promise<boolean> {
  await store.ping();
  let isMoreLeft = false;
  for (const [what, keptMs] of KEPT) {
    try {
      if (await store.purge(what, clock() - keptMs)) isMoreLeft = true;
    } catch (err) {
      logger.warn({ err, what }, 'a purge failed, and will be tried again');
    }
  }
  return isMoreLeft;
}

/** Its parts run side by side, so that a backlog in one delays no other. */
export function startTimedJob(context: Context): Job {
  return together(
    [sendReminders, endOverdueRides, purge].map((step) =>
      repeat(step.name, MINUTE, context.logger, () => step(context)),
    ),
  );
}
