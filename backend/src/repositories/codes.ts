import { HOUR, isoAt, LIMITS, TIMING } from '@seatfolk/core';
import type { CodeQueries } from '../store';
import { sql, type Database } from './database';

// An address may have no row to lock yet.
const LOCK_ADDRESS = sql('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))');

const OLDEST_OF_FULL_HOUR = sql<{ created_at: string }>(`
  SELECT created_at FROM sign_in_codes WHERE email = $1 AND created_at > $2
  ORDER BY id DESC OFFSET ${LIMITS.codesPerHour - 1} LIMIT 1`);

const RESERVE = sql<{ id: string }>(
  'INSERT INTO sign_in_codes (email, created_at) VALUES ($1, $2) RETURNING id',
);
const ACTIVATE = sql('UPDATE sign_in_codes SET code_hash = $2 WHERE id = $1');
const DISCARD = sql('DELETE FROM sign_in_codes WHERE id = $1');

// One statement counts and compares, so attempts that arrive together take turns on the row.
const ATTEMPT = sql<{ used: boolean }>(`
  UPDATE sign_in_codes SET attempts = attempts + 1, used = code_hash = $2
  WHERE id = (SELECT max(id) FILTER (WHERE code_hash IS NOT NULL) FROM sign_in_codes WHERE email = $1)
    AND NOT used AND attempts < ${LIMITS.codeAttempts} AND created_at >= $3
  RETURNING used`);

export function codeQueries(database: Database): CodeQueries {
  return {
    reserve: (email, now) =>
      database.transaction(async (run) => {
        await run(LOCK_ADDRESS, [email]);
        const [oldest] = await run(OLDEST_OF_FULL_HOUR, [email, isoAt(now - HOUR)]);
        if (oldest) return { oldestRequestAt: Date.parse(oldest.created_at) };
        return (await run(RESERVE, [email, isoAt(now)]))[0] as { id: string };
      }),
    async activate(id, codeHash) {
      await database.run(ACTIVATE, [id, codeHash]);
    },
    async discard(id) {
      await database.run(DISCARD, [id]);
    },
    async attempt(email, codeHash, now) {
      const [code] = await database.run(ATTEMPT, [
        email,
        codeHash,
        isoAt(now - TIMING.codeLifetime),
      ]);
      return code?.used ?? false;
    },
  };
}
