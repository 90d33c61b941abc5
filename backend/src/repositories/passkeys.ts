import { isoAt, type PasskeySummary } from '@seatfolk/core';
import type { PasskeyQueries, StoredPasskey } from '../store';
import { sql, type Run } from './database';

const SAVE_CHALLENGE = sql(
  'INSERT INTO passkey_challenges (challenge, user_id, expires_at) VALUES ($1, $2, $3)',
);
const TAKE_CHALLENGE = sql(`
  DELETE FROM passkey_challenges
  WHERE challenge = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at >= $3 RETURNING challenge`);
const ADD = sql(`
  INSERT INTO passkeys (id, user_id, public_key, counter, created_at) VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT DO NOTHING RETURNING id`);
const BY_ID = sql<StoredPasskey>(`
  SELECT id, user_id AS "userId", public_key AS "publicKey", counter::float8, created_at AS "createdAt"
  FROM passkeys WHERE id = $1`);
const OF_USER = sql<PasskeySummary>(
  'SELECT id, created_at AS "createdAt" FROM passkeys WHERE user_id = $1 ORDER BY created_at',
);
const SAVE_COUNTER = sql('UPDATE passkeys SET counter = greatest(counter, $2) WHERE id = $1');
const REMOVE = sql('DELETE FROM passkeys WHERE id = $1 AND user_id = $2');

export function passkeyQueries(run: Run): PasskeyQueries {
  return {
    async saveChallenge(challenge, userId, expiresAt) {
      await run(SAVE_CHALLENGE, [challenge, userId, isoAt(expiresAt)]);
    },
    takeChallenge: async (challenge, userId, now) =>
      (await run(TAKE_CHALLENGE, [challenge, userId, isoAt(now)])).length > 0,
    add: async ({ id, userId, publicKey, counter, createdAt }) =>
      (await run(ADD, [id, userId, publicKey, counter, createdAt])).length > 0,
    byId: async (passkeyId) => (await run(BY_ID, [passkeyId]))[0] ?? null,
    ofUser: (userId) => run(OF_USER, [userId]),
    async saveCounter(passkeyId, counter) {
      await run(SAVE_COUNTER, [passkeyId, counter]);
    },
    async remove(passkeyId, userId) {
      await run(REMOVE, [passkeyId, userId]);
    },
  };
}
