import { isoAt } from '@seatfolk/core';
import { sql, type Run, type Statement } from '../database/statement';
import type { Perishable } from '../store';

const AT_ONCE = 5000;

function batchOf(table: string, condition: string): Statement<{ count: number }> {
  return sql(`
    WITH gone AS (
      DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
        SELECT ctid FROM ${table} WHERE ${condition} LIMIT ${AT_ONCE} FOR UPDATE SKIP LOCKED
      )) RETURNING 1
    )
    SELECT count(*)::int FROM gone`);
}

const PURGES: Record<Perishable, Statement<{ count: number }>> = {
  sessions: batchOf('sessions', 'expires_at < $before'),
  challenges: batchOf('passkey_challenges', 'expires_at < $before'),
  codes: batchOf('sign_in_codes', 'created_at < $before'),
  reveals: batchOf('contact_reveals', 'revealed_at < $before'),
  reports: batchOf('reports', 'created_at < $before'),
  notices: batchOf('notices', 'created_at < $before'),
  alerts: batchOf('alerts', 'depart_at < $before'),
  abandonedRides: batchOf(
    'rides',
    `creator_id IS NULL AND driver_id IS NULL AND ended_at < $before
      AND (SELECT count(*) FROM memberships WHERE ride_id = rides.id) = 0`,
  ),
};

export async function purge(run: Run, what: Perishable, before: number): Promise<boolean> {
  return (await run(PURGES[what], { before: isoAt(before) }))[0]?.count === AT_ONCE;
}
