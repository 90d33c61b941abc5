import { isoAt, type Commitments, type Profile, type User } from '@seatfolk/core';
import { batched } from '../database/batching';
import { sql, type Run } from '../database/statement';
import type { StoredUser, UserQueries, UserWrites } from '../store';
import { blockedEitherWay } from './blocks';
import { HELD_RIDE, LIVE_SEATS } from './rideLists';

interface UserRow {
  id: string;
  email: string;
  created_at: Date;
  profile: Profile | null;
}

export type StoredUserRow = UserRow & { blocked_ids: string[] };

/** Before Profile Setup the name is null, as is all the profile. */
export const PROFILE = `
  CASE WHEN u.name IS NOT NULL THEN json_build_object(
    'name', u.name, 'phone', u.phone, 'whatsapp', u.whatsapp, 'gender', u.gender,
    'role', u.role, 'vehicle', u.vehicle, 'pushEnabled', u.push_enabled
  ) END AS profile`;

const USER_COLUMNS = `u.id, u.email, u.created_at, ${PROFILE}`;
export const STORED_USER_COLUMNS = `${USER_COLUMNS}, ${blockedEitherWay('u.id')} AS blocked_ids`;

function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    createdAt: row.created_at.toISOString(),
    profile: row.profile,
  };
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
export const LOCKED_USER = '(SELECT * FROM users WHERE id = $userId FOR NO KEY UPDATE) u';
const LOCK = sql<UserRow>(`SELECT ${USER_COLUMNS} FROM ${LOCKED_USER}`);

const COMMITMENTS = sql<Commitments>(`
  SELECT
    EXISTS (${HELD_RIDE}) AS "holdsRideAsDriver",
    EXISTS (
      SELECT FROM rides WHERE id = ANY (ARRAY(${LIVE_SEATS})) AND girls_only
    ) AS "onGirlsOnlyRide"`);

const SAVE_PROFILE = sql(`
  UPDATE users SET (name, phone, whatsapp, gender, role, vehicle, push_enabled)
    = ($name, $phone, $whatsapp, $gender, $role, $vehicle, $pushEnabled)
  WHERE id = $userId`);

// The cascades take a person's own rows first, so two who name each other would deadlock.
const LOCK_NOTICES = sql(`
  SELECT FROM notices WHERE ctid = ANY (ARRAY(
    SELECT ctid FROM notices WHERE user_id = $id UNION ALL SELECT ctid FROM notices WHERE about_id = $id
  ))
  ORDER BY id FOR UPDATE`);
const LOCK_BLOCKS = sql(`
  SELECT FROM blocks WHERE user_id = ANY (${blockedEitherWay('$id')} || $id) AND $id IN (user_id, other_id)
  ORDER BY user_id, other_id, is_blocker FOR UPDATE`);

const DELETE = sql(`
  WITH codes AS (DELETE FROM sign_in_codes WHERE email = $email) DELETE FROM users WHERE id = $id`);

export function userWrites(run: Run): UserWrites {
  return {
    lock: async (userId) => (await run(LOCK, { userId })).map(toUser)[0] ?? null,
    commitmentsOf: async (userId) => (await run(COMMITMENTS, { userId }))[0] as Commitments,
    saveProfile: (userId, profile) => void run(SAVE_PROFILE, { userId, ...profile }),
    delete(user) {
      for (const statement of [LOCK_NOTICES, LOCK_BLOCKS, DELETE]) void run(statement, user);
    },
  };
}
