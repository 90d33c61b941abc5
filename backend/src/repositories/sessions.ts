import { isoAt } from '@seatfolk/core';
import type { StoredSession, SessionQueries } from '../store';
import { batched } from './batching';
import { sql, tupleSql, type Run } from './database';
import { toUser, USER_COLUMNS, type UserRow } from './users';

type SessionRow = [tokenHash: string, expiresAt: string, ...UserRow];

const BY_TOKEN_HASH = tupleSql<SessionRow>(`
  SELECT s.token_hash, s.expires_at, ${USER_COLUMNS}
  FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.token_hash = ANY ($1)`);
const CREATE = sql('INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)');
const DELETE = sql('DELETE FROM sessions WHERE token_hash = $1');

function toSession([tokenHash, expiresAt, ...user]: SessionRow): StoredSession {
  return { tokenHash, expiresAt: Date.parse(expiresAt), user: toUser(user) };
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
