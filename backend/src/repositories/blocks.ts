import type { Person } from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import type { BlockQueries, BlockWrites } from '../store';

/** An array of those who have blocked `person` or were blocked by them. It may be `ANY (…)`. */
export function blockedEitherWay(person: string): string {
  return `ARRAY(SELECT other_id FROM blocks WHERE user_id = ${person})`;
}

const MADE_BY = sql<Person>(`
  SELECT other_id AS "userId", (SELECT name FROM users WHERE id = other_id)
  FROM blocks WHERE user_id = $userId AND is_blocker ORDER BY name, other_id`);

const BOTH_SIDES = '($userId, $blockedId, true), ($blockedId, $userId, false)';
const ADD = sql(
  `INSERT INTO blocks (user_id, other_id, is_blocker) VALUES ${BOTH_SIDES} ON CONFLICT DO NOTHING`,
);
const REMOVE = sql(`
  DELETE FROM blocks
  WHERE user_id IN ($userId, $blockedId) AND (user_id, other_id, is_blocker) IN (${BOTH_SIDES})`);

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
