import {
  isoAt,
  type Commitments,
  type Gender,
  type Role,
  type User,
  type Vehicle,
} from '@seatfolk/core';
import type { Transaction, UserQueries } from '../store';
import { batched } from './batching';
import { sql, tupleSql, type Run, type Write } from './database';

/** In the order of `USER_COLUMNS`. Before Profile Setup the name is null, as is all the profile. */
export type UserRow = [
  id: string,
  email: string,
  createdAt: string,
  name: string | null,
  phone: string,
  whatsapp: boolean,
  gender: Gender,
  role: Role,
  vehicle: Vehicle | null,
  pushEnabled: boolean,
];

export const USER_COLUMNS =
  'u.id, u.email, u.created_at, u.name, u.phone, u.whatsapp, u.gender, u.role, u.vehicle, u.push_enabled';

export function toUser(row: UserRow): User {
  const [id, email, createdAt, name, phone, whatsapp, gender, role, vehicle, pushEnabled] = row;
  const profile =
    name === null ? null : { name, phone, whatsapp, gender, role, vehicle, pushEnabled };
  return { id, email, createdAt, profile };
}

const USERS_BY_ID = tupleSql<UserRow>(`SELECT ${USER_COLUMNS} FROM users u WHERE id = ANY ($1)`);

// The update changes nothing; it makes RETURNING give the row that was already there.
const FIND_OR_CREATE = tupleSql<UserRow>(`
  INSERT INTO users AS u (email, id, created_at) VALUES ($1, $2, $3)
  ON CONFLICT (email) DO UPDATE SET created_at = u.created_at
  RETURNING ${USER_COLUMNS}`);

const SAVE_PUSH_DEVICE = sql(
  'INSERT INTO push_devices (user_id, device_interest) VALUES ($1, $2) ON CONFLICT DO NOTHING',
);

export function userQueries(run: Run): UserQueries {
  return {
    byId: batched(
      async (ids) => (await run(USERS_BY_ID, [ids])).map(toUser),
      (user) => user.id,
    ),
    async findOrCreate(email, newId, now) {
      const [row] = await run(FIND_OR_CREATE, [email, newId, isoAt(now)]);
      return toUser(row as UserRow);
    },
    async savePushDevice(userId, deviceInterest) {
      await run(SAVE_PUSH_DEVICE, [userId, deviceInterest]);
    },
  };
}

// NO KEY lets other transactions' foreign keys to this user pass, which would otherwise deadlock.
const LOCK_USER = tupleSql<UserRow>(
  `SELECT ${USER_COLUMNS} FROM users u WHERE id = $1 FOR NO KEY UPDATE`,
);

const COMMITMENTS = sql<Commitments>(`
  SELECT
    EXISTS (
      SELECT FROM rides WHERE driver_id = $1 AND status IN ('driver_assigned', 'in_progress')
    ) AS "holdsRideAsDriver",
    EXISTS (
      SELECT FROM rides
      WHERE id = ANY (ARRAY(SELECT ride_id FROM memberships WHERE user_id = $1 AND state = 'joined'))
        AND girls_only AND status NOT IN ('completed', 'cancelled')
    ) AS "onGirlsOnlyRide"`);

const NTH_LATEST_REVEAL = sql<{ revealed_at: string }>(`
  SELECT revealed_at FROM contact_reveals WHERE user_id = $1 AND revealed_at > $3
  ORDER BY revealed_at DESC OFFSET $2 LIMIT 1`);

const RECORD_REVEAL = sql('INSERT INTO contact_reveals (user_id, revealed_at) VALUES ($1, $2)');

const SAVE_PROFILE = sql(`
  UPDATE users SET (name, phone, whatsapp, gender, role, vehicle, push_enabled) = ($2, $3, $4, $5, $6, $7, $8)
  WHERE id = $1`);

const DELETE_USER = sql(`
  WITH codes AS (DELETE FROM sign_in_codes WHERE email = $2) DELETE FROM users WHERE id = $1`);

type UserWrites = Pick<
  Transaction,
  'lockUser' | 'commitmentsOf' | 'nthLatestReveal' | 'recordReveal' | 'saveProfile' | 'deleteUser'
>;

export function userWrites(run: Run, write: Write): UserWrites {
  return {
    lockUser: async (userId) => (await run(LOCK_USER, [userId])).map(toUser)[0] ?? null,
    commitmentsOf: async (userId) => (await run(COMMITMENTS, [userId]))[0] as Commitments,
    async nthLatestReveal(userId, nth, since) {
      const [row] = await run(NTH_LATEST_REVEAL, [userId, nth - 1, isoAt(since)]);
      return row ? Date.parse(row.revealed_at) : null;
    },
    recordReveal: (userId, now) => write(RECORD_REVEAL, [userId, isoAt(now)]),
    saveProfile(userId, { name, phone, whatsapp, gender, role, vehicle, pushEnabled }) {
      write(SAVE_PROFILE, [userId, name, phone, whatsapp, gender, role, vehicle, pushEnabled]);
    },
    deleteUser: (user) => write(DELETE_USER, [user.id, user.email]),
  };
}
