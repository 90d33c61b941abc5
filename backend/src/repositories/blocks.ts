import type { Person } from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import type { BlockQueries, BlockWrites } from '../store';

/** An array of those who have blocked `person` or were blocked by them. It may be `ANY (…)`. */
export function blockedEitherWay(person: string): string {
  return `ARRAY(
    SELECT blocked_id FROM blocks WHERE user_id = ${person}
    UNION ALL SELECT user_id FROM blocks WHERE blocked_id = ${person}
  )`;
}

const MADE_BY = sql<Person>(`
  SELECT blocked_id AS "userId", (SELECT name FROM users WHERE id = blocked_id)
  FROM blocks WHERE user_id = $userId ORDER BY name, blocked_id`);
const ADD = sql(`
  INSERT INTO blocks (user_id, blocked_id) SELECT $userId, id FROM users WHERE id = $blockedId FOR KEY SHARE
  ON CONFLICT DO NOTHING`);
const REMOVE = sql('DELETE FROM blocks WHERE user_id = $userId AND blocked_id = $blockedId');

export function blockQueries(run: Run): BlockQueries {
  return { madeBy: (userId) => run(MADE_BY, { userId }) };
}

export function blockWrites(run: Run): BlockWrites {
  return {
    madeBy: blockQueries(run).madeBy,
    add: (userId, blockedId) => void run(ADD, { userId, blockedId }),
    remove: (userId, blockedId) => void run(REMOVE, { userId, blockedId }),
  };
}
