import { isoAt, LIMITS, TIMING } from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import type { CodeQueries, CodeWrites } from '../store';

// A mailbox may have no row to lock yet.
const LOCK_MAILBOX = sql('SELECT pg_advisory_xact_lock(hashtextextended($mailbox, 0))');

const REQUESTS = sql<{ network: string; created_at: Date }>(
  'SELECT network, created_at FROM sign_in_codes WHERE mailbox_of(email) = $mailbox ORDER BY created_at',
);

const RESERVE = sql<{ id: string }>(`
  INSERT INTO sign_in_codes (email, requester, network, created_at)
  VALUES ($email, $requester, $network, $now) RETURNING id`);
const ACTIVATE = sql('UPDATE sign_in_codes SET code_hash = $codeHash WHERE id = $id');
const DISCARD = sql('DELETE FROM sign_in_codes WHERE id = $id');

// One statement counts and compares, so attempts that arrive together take turns on the row.
const ATTEMPT = sql<{ used: boolean }>(`
  UPDATE sign_in_codes SET attempts = attempts + 1, used = code_hash = $codeHash
  WHERE id = (
      SELECT max(id) FILTER (WHERE code_hash IS NOT NULL AND requester = $requester)
      FROM sign_in_codes WHERE email = $email
    )
    AND NOT used AND attempts < ${LIMITS.codeAttempts} AND created_at >= $issuedSince
  RETURNING used`);

export function codeWrites(run: Run): CodeWrites {
  return {
    async lockMailbox(mailbox) {
      void run(LOCK_MAILBOX, { mailbox });
      const rows = await run(REQUESTS, { mailbox });
      return rows.map((row) => ({ network: row.network, at: row.created_at.getTime() }));
    },
    async reserve(owner, { network, at }) {
      const [row] = await run(RESERVE, { ...owner, network, now: isoAt(at) });
      return (row as { id: string }).id;
    },
  };
}

export function codeQueries(run: Run): CodeQueries {
  return {
    async activate(id, codeHash) {
      await run(ACTIVATE, { id, codeHash });
    },
    async discard(id) {
      await run(DISCARD, { id });
    },
    async attempt(owner, codeHash, now) {
      const issuedSince = isoAt(now - TIMING.codeLifetime);
      return (await run(ATTEMPT, { ...owner, codeHash, issuedSince }))[0]?.used ?? false;
    },
  };
}
