import { isoAt } from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import type { PasskeyQueries, StoredPasskey } from '../store';

interface PasskeyRow {
  id: string;
  user_id: string;
  public_key: StoredPasskey['publicKey'];
  counter: string;
  created_at: Date;
}

const SAVE_CHALLENGE = sql(
  'INSERT INTO passkey_challenges (challenge, user_id, expires_at) VALUES ($challenge, $userId, $expiresAt)',
);
const TAKE_CHALLENGE = sql(`
  DELETE FROM passkey_challenges
  WHERE challenge = $challenge AND user_id IS NOT DISTINCT FROM $userId AND expires_at >= $now
  RETURNING challenge`);
const ADD = sql(`
  INSERT INTO passkeys (id, user_id, public_key, counter, created_at)
  VALUES ($id, $userId, $publicKey, $counter, $createdAt)
  ON CONFLICT DO NOTHING RETURNING id`);
const BY_ID = sql<PasskeyRow>(
  'SELECT id, user_id, public_key, counter, created_at FROM passkeys WHERE id = $id',
);
const OF_USER = sql<Pick<PasskeyRow, 'id' | 'created_at'>>(
  'SELECT id, created_at FROM passkeys WHERE user_id = $userId ORDER BY created_at',
);
const SAVE_COUNTER = sql(
  'UPDATE passkeys SET counter = greatest(counter, $counter) WHERE id = $id',
);
const REMOVE = sql('DELETE FROM passkeys WHERE id = $id AND user_id = $userId');

function toPasskey(row: PasskeyRow): StoredPasskey {
  return {
    id: row.id,
    userId: row.user_id,
    publicKey: row.public_key,
    counter: Number(row.counter),
    createdAt: row.created_at.toISOString(),
  };
}

export function passkeyQueries(run: Run): PasskeyQueries {
  return {
    async saveChallenge(challenge, userId, expiresAt) {
      await run(SAVE_CHALLENGE, { challenge, userId, expiresAt: isoAt(expiresAt) });
    },
    takeChallenge: async (challenge, userId, now) =>
      (await run(TAKE_CHALLENGE, { challenge, userId, now: isoAt(now) })).length > 0,
    add: async (passkey) => (await run(ADD, passkey)).length > 0,
    byId: async (id) => (await run(BY_ID, { id })).map(toPasskey)[0] ?? null,
    ofUser: async (userId) =>
      (await run(OF_USER, { userId })).map((row) => ({
        id: row.id,
        createdAt: row.created_at.toISOString(),
      })),
    async saveCounter(id, counter) {
      await run(SAVE_COUNTER, { id, counter });
    },
    async remove(id, userId) {
      await run(REMOVE, { id, userId });
    },
  };
}
