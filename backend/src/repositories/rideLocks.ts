import { isoAt, REMINDERS, TIMING, type RideRecord } from '@seatfolk/core';
import { sql, type Run, type Statement } from '../database/statement';
import type { RideLocks } from '../store';
import { HELD_RIDE, LIVE_MEMBERSHIPS, MEMBERSHIPS } from './rideLists';
import { RIDES_BY_ID, toRide } from './rideRows';

type Id = { id: string };

const RIDE_EXISTS = sql<Id>('SELECT id FROM rides WHERE id = $rideId');

const LOCK_OF_USER = sql<Id>(`
  SELECT id FROM rides
  WHERE id = ANY (ARRAY(
    ${LIVE_MEMBERSHIPS}
    UNION ALL ${HELD_RIDE}
    UNION ALL ${MEMBERSHIPS} AND ride_ended_at >= $endedSince
    UNION ALL SELECT id FROM rides WHERE driver_id = $userId AND ended_at >= $endedSince
  ))
  ORDER BY id FOR NO KEY UPDATE`);

const departedAgo = (ms: number): string => `depart_at <= $now::timestamptz - interval '${ms} ms'`;

function lockDue(condition: string): Statement<Id> {
  return sql(`
    SELECT id FROM rides WHERE ended_at IS NULL AND ${condition}
    ORDER BY depart_at LIMIT $limit FOR NO KEY UPDATE SKIP LOCKED`);
}

const LOCK_OVERDUE = lockDue(`
  ${departedAgo(TIMING.autoCancelAfter)}
  AND (status <> 'in_progress' OR ${departedAgo(TIMING.autoCompleteAfter)})`);

const REMINDERS_DUE = REMINDERS.map(({ from }) => `(${departedAgo(from)})::int`).join(' + ');

const LOCK_TO_REMIND = lockDue(`
  ${departedAgo(Math.min(...REMINDERS.map(({ from }) => from)))} AND NOT ${departedAgo(TIMING.autoCancelAfter)}
  AND status <> 'in_progress' AND reminders_passed < ${REMINDERS_DUE}`);

const COUNT_WAITING = sql<{ count: number }>(`
  SELECT count(*)::int FROM rides WHERE creator_id = $creatorId AND status IN ('open', 'full', 'driver_assigned')`);

export function rideLocks(run: Run): RideLocks {
  // Two statements: one that waited for a lock would still see the members from before it.
  async function readAfter(statement: Statement<Id>, values: object): Promise<RideRecord[]> {
    const ids = (await run(statement, values)).map(({ id }) => id);
    return ids.length > 0 ? (await run(RIDES_BY_ID, { ids })).map(toRide) : [];
  }

  return {
    // A new ride's id is almost never saved yet, and the short statement says so at half the cost.
    read: async (rideId) => (await readAfter(RIDE_EXISTS, { rideId }))[0] ?? null,

    lockOf: (userId, endedSince) =>
      readAfter(LOCK_OF_USER, { userId, endedSince: isoAt(endedSince) }),
    lockOverdue: (now, limit) => readAfter(LOCK_OVERDUE, { now: isoAt(now), limit }),
    lockToRemind: (now, limit) => readAfter(LOCK_TO_REMIND, { now: isoAt(now), limit }),
    countWaiting: async (creatorId) => (await run(COUNT_WAITING, { creatorId }))[0]?.count ?? 0,
  };
}
