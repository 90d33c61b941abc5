import { DAY, HOUR, isoAt, TIMING } from '@seatfolk/core';
import { sql, type Run } from './database';

const PURGES = [
  { age: 0, statement: sql('DELETE FROM sessions WHERE expires_at < $1') },
  { age: 0, statement: sql('DELETE FROM passkey_challenges WHERE expires_at < $1') },
  { age: HOUR, statement: sql('DELETE FROM sign_in_codes WHERE created_at < $1') },
  { age: DAY, statement: sql('DELETE FROM contact_reveals WHERE revealed_at < $1') },
  {
    age: TIMING.abandonedRideKept,
    statement: sql(`
      DELETE FROM rides r
      WHERE creator_id IS NULL AND driver_id IS NULL AND ended_at < $1
        AND NOT EXISTS (SELECT FROM memberships WHERE ride_id = r.id)`),
  },
];

export async function purge(run: Run, now: number): Promise<void> {
  for (const { age, statement } of PURGES) await run(statement, [isoAt(now - age)]);
}
