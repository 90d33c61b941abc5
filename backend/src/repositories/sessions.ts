import { isoAt } from '@seatfolk/core';
import type { Session, SessionQueries } from '../store';
import { batched } from './batching';
import { sql, type Run } from './database';
import { toUser, USER_COLUMNS, type UserRow } from './users';

type SessionRow = UserRow & { token_hash: string; expires_at: string };

const BY_TOKEN_HASH = sql<SessionRow>(`
  SELECT s.token_hash, s.expires_at, ${USER_COLUMNS}
  FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.token_hash = ANY ($1)`);
const CREATE = sql('INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)');
const DELETE = sql('DELETE FROM sessions WHERE token_hash = $1');

function toSession(row: SessionRow): Session {
  return { tokenHash: row.token_hash, expiresAt: Date.parse(row.expires_at), user: toUser(row) };
}

export function sessionQueries(run: Run): SessionQueries {
  return {
    byTokenHash: batched(
      async (hashes) => (await run(BY_TOKEN_HASH, [hashes])).map(toSession),
      (session) => session.tokenHash,
    ),
    async create(tokenHash, userId, expiresAt) {
      await run(CREATE, [tokenHash, userId, isoAt(expiresAt)]);
    },
    async delete(tokenHash) {
      await run(DELETE, [tokenHash]);
    },
  };
}
