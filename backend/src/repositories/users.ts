import { isoAt, type Commitments, type Profile, type User } from '@seatfolk/core';
import { batched } from '../database/batching';
import { sql, type Run } from '../database/statement';
import type { StoredUser, UserQueries, UserWrites } from '../store';
import { blockedEitherWay } from './blocks';
import { HELD_RIDE, LIVE_SEATS } from './rideLists';

/** Before Profile Setup the name is null, as is all the profile. */
interface UserRow extends Omit<Profile, 'name' | 'pushEnabled'> {
  id: string;
  email: string;
  created_at: Date;
  name: string | null;
  push_enabled: boolean;
}

export type StoredUserRow = UserRow & { blocked_ids: string[] };

const USER_COLUMNS =
  'u.id, u.email, u.created_at, u.name, u.phone, u.whatsapp, u.gender, u.role, u.vehicle, u.push_enabled';
export const STORED_USER_COLUMNS = `${USER_COLUMNS}, ${blockedEitherWay('u.id')} AS blocked_ids`;

function toUser(row: UserRow): User {
  const { id, email, name, phone, whatsapp, gender, role, vehicle } = row;
  const profile =
    name === null
      ? null
      : { name, phone, whatsapp, gender, role, vehicle, pushEnabled: row.push_enabled };
  return { id, email, createdAt: row.created_at.toISOString(), profile };
}

export function toStoredUser(row: StoredUserRow): StoredUser {
  return { user: toUser(row), blockedIds: row.blocked_ids };
}

const BY_ID = sql<StoredUserRow>(
  `SELECT ${STORED_USER_COLUMNS} FROM users u WHERE id = ANY ($ids)`,
);
const OF_MAILBOX = sql<{ id: string }>('SELECT id FROM users WHERE mailbox_of(email) = $mailbox');

// The update changes nothing; it makes RETURNING give the row that was already there.
const FIND_OR_CREATE = sql<UserRow>(`
  INSERT INTO users AS u (email, id, created_at) VALUES ($email, $newId, $now)
  ON CONFLICT (email) DO UPDATE SET created_at = u.created_at
  RETURNING ${USER_COLUMNS}`);

const SAVE_PUSH_DEVICE = sql(
  'INSERT INTO push_devices (user_id, device_interest) VALUES ($userId, $deviceInterest) ON CONFLICT DO NOTHING',
);

export function userQueries(run: Run): UserQueries {
  return {
    byId: batched(
      async (ids) => (await run(BY_ID, { ids })).map(toStoredUser),
      ({ user }) => user.id,
    ),
    idsOfMailbox: async (mailbox) => (await run(OF_MAILBOX, { mailbox })).map(({ id }) => id),
    async findOrCreate(email, newId, now) {
      const [row] = await run(FIND_OR_CREATE, { email, newId, now: isoAt(now) });
      return toUser(row as UserRow);
    },
    async savePushDevice(userId, deviceInterest) {
      await run(SAVE_PUSH_DEVICE, { userId, deviceInterest });
    },
  };
}

// NO KEY lets other transactions' foreign keys to this user pass, which would otherwise deadlock.
const LOCK = sql<UserRow>(
  `SELECT ${USER_COLUMNS} FROM users u WHERE id = $userId FOR NO KEY UPDATE`,
);

const COMMITMENTS = sql<Commitments>(`
  SELECT
    EXISTS (${HELD_RIDE}) AS "holdsRideAsDriver",
    EXISTS (
      SELECT FROM rides WHERE id = ANY (ARRAY(${LIVE_SEATS})) AND girls_only
    ) AS "onGirlsOnlyRide"`);

const NTH_LATEST_REVEAL = sql<{ revealed_at: Date }>(`
  SELECT revealed_at FROM contact_reveals WHERE user_id = $userId AND revealed_at > $since
  ORDER BY revealed_at DESC OFFSET $nth - 1 LIMIT 1`);

const RECORD_REVEAL = sql(
  'INSERT INTO contact_reveals (user_id, revealed_at) VALUES ($userId, $now)',
);

const SAVE_PROFILE = sql(`
  UPDATE users SET (name, phone, whatsapp, gender, role, vehicle, push_enabled)
    = ($name, $phone, $whatsapp, $gender, $role, $vehicle, $pushEnabled)
  WHERE id = $userId`);

const DELETE = sql(`
  WITH codes AS (DELETE FROM sign_in_codes WHERE email = $email) DELETE FROM users WHERE id = $id`);

export function userWrites(run: Run): UserWrites {
  return {
    lock: async (userId) => (await run(LOCK, { userId })).map(toUser)[0] ?? null,
    commitmentsOf: async (userId) => (await run(COMMITMENTS, { userId }))[0] as Commitments,
    async nthLatestReveal(userId, nth, since) {
      const [row] = await run(NTH_LATEST_REVEAL, { userId, nth, since: isoAt(since) });
      return row?.revealed_at.getTime() ?? null;
    },
    recordReveal: (userId, now) => void run(RECORD_REVEAL, { userId, now: isoAt(now) }),
    saveProfile: (userId, profile) => void run(SAVE_PROFILE, { userId, ...profile }),
    delete: (user) => void run(DELETE, user),
  };
}
