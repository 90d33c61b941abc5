import { isoAt, type Profile } from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import type { LockForAction } from '../store';
import { RIDE_COLUMNS, toRide, type RideRow } from './rideRows';
import { LOCKED_USER, PROFILE } from './users';

// The user is locked first, since the rides are only asked for once there is a row to give.
const LOCK = sql<{ profile: Profile | null; ride_ids: string[] }>(`
  SELECT ${PROFILE},
    to_json(ARRAY(SELECT id FROM rides WHERE id = ANY ($rideIds) ORDER BY id FOR NO KEY UPDATE)) AS ride_ids
  FROM ${LOCKED_USER}`);

// A statement of its own: one that waited for a lock would still see what was there before it.
const READ = sql<RideRow & { revealed_at: Date | null }>(`
  SELECT ${RIDE_COLUMNS}, (
    SELECT revealed_at FROM contact_reveals WHERE user_id = $userId AND revealed_at > $since
    ORDER BY revealed_at DESC OFFSET $nth - 1 LIMIT 1
  )
  FROM rides r WHERE r.id = ANY ($rideIds)`);

export function actionLocks(run: Run): LockForAction {
  return async (userId, rideIds, { nth, since }) => {
    const [[locked], rows] = await Promise.all([
      run(LOCK, { userId, rideIds }),
      run(READ, { userId, rideIds, nth, since: isoAt(since) }),
    ]);
    return {
      user: locked ? { id: userId, profile: locked.profile } : null,
      // A ride committed between the two was read without its lock, so it does not exist yet.
      rides: rows.map(toRide).filter(({ id }) => locked?.ride_ids.includes(id)),
      nthLatestReveal: rows[0]?.revealed_at?.getTime() ?? null,
    };
  };
}
