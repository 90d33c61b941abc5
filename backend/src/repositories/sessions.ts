import { isoAt } from '@seatfolk/core';
import { batched } from '../database/batching';
import { sql, type Run } from '../database/statement';
import type { SessionQueries, StoredSession } from '../store';
import { STORED_USER_COLUMNS, toStoredUser, type StoredUserRow } from './users';

type SessionRow = StoredUserRow & { token_hash: string; expires_at: Date };

const BY_TOKEN_HASH = sql<SessionRow>(`
  SELECT s.token_hash, s.expires_at, ${STORED_USER_COLUMNS}
  FROM sessions s, LATERAL (SELECT * FROM users WHERE id = s.user_id LIMIT 1) u
  WHERE s.token_hash = ANY ($hashes)`);
const CREATE = sql(
  'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($tokenHash, $userId, $expiresAt)',
);
const DELETE = sql('DELETE FROM sessions WHERE token_hash = $tokenHash');
const DELETE_OF_USER = sql('DELETE FROM sessions WHERE user_id = $userId');

function toSession(row: SessionRow): StoredSession {
  return { tokenHash: row.token_hash, expiresAt: row.expires_at.getTime(), ...toStoredUser(row) };
}

export function sessionQueries(run: Run): SessionQueries {
  return {
    byTokenHash: batched(
      async (hashes) => (await run(BY_TOKEN_HASH, { hashes })).map(toSession),
      (session) => session.tokenHash,
    ),
    async create(tokenHash, userId, expiresAt) {
      await run(CREATE, { tokenHash, userId, expiresAt: isoAt(expiresAt) });
    },
    async delete(tokenHash) {
      await run(DELETE, { tokenHash });
    },
    async deleteAllOf(userId) {
      await run(DELETE_OF_USER, { userId });
    },
  };
}
