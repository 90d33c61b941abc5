import { isoAt } from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import type { ReportWrites } from '../store';

const SINCE = sql<{ created_at: Date }>(
  'SELECT created_at FROM reports WHERE user_id = $userId AND created_at > $since ORDER BY created_at',
);
const ADD = sql('INSERT INTO reports (user_id, id, created_at) VALUES ($userId, $id, $now)');
const REMOVE = sql('DELETE FROM reports WHERE user_id = $userId AND id = $id');

export function reportWrites(run: Run): ReportWrites {
  return {
    timesSince: async (userId, since) =>
      (await run(SINCE, { userId, since: isoAt(since) })).map((row) => row.created_at.getTime()),
    add: (userId, id, now) => void run(ADD, { userId, id, now: isoAt(now) }),
    remove: (userId, id) => void run(REMOVE, { userId, id }),
  };
}
