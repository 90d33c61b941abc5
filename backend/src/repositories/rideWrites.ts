import { hasEnded, membershipOf, type RideRecord } from '@seatfolk/core';
import type { Transaction } from '../store';
import { sql, type Run, type Write } from './database';
import { cellOf, DESTINATION_PRECISION, PICKUP_PRECISION } from './geohash';
import { RIDES_BY_ID } from './rideLists';
import { toRide } from './rideRows';

const RIDE_EXISTS = sql('SELECT FROM rides WHERE id = $1');
const LOCK_RIDE = sql('SELECT FROM rides WHERE id = $1 FOR NO KEY UPDATE');

const LOCK_RIDES_OF_USER = sql<{ id: string }>(`
  SELECT id FROM rides
  WHERE id = ANY (ARRAY(
    SELECT ride_id FROM memberships WHERE user_id = $1
    UNION SELECT id FROM rides WHERE driver_id = $1
  ))
  ORDER BY id FOR NO KEY UPDATE`);

const COUNT_WAITING = sql<{ count: number }>(`
  SELECT count(*)::int FROM rides WHERE creator_id = $1 AND status IN ('open', 'full', 'driver_assigned')`);

// In the order of `rideValues`, after the id.
const WRITTEN_COLUMNS = `
  creator_id, seats_taken, updated_at, status, others_ever_joined, driver_id, served_vehicle, ended_at,
  depart_at, car_size, needs_driver, girls_only, note,
  pickup_label, pickup_lat, pickup_lon, pickup_source_id, pickup_geohash,
  destination_label, destination_lat, destination_lon, destination_source_id, dest_geohash`;
const WRITTEN_VALUES = WRITTEN_COLUMNS.split(',')
  .map((_, index) => `$${index + 2}`)
  .join(', ');

const INSERT_RIDE = sql(`
  WITH ride AS (
    INSERT INTO rides (id, created_at, ${WRITTEN_COLUMNS}) VALUES ($1, $4, ${WRITTEN_VALUES})
  )
  INSERT INTO memberships (ride_id, user_id, party_size, joined_at, state, is_creator)
  VALUES ($1, $2, $3, $4, 'joined', true)`);

const UPDATE_RIDE = sql(
  `UPDATE rides SET (${WRITTEN_COLUMNS}) = (${WRITTEN_VALUES}) WHERE id = $1`,
);

const SAVE_MEMBERSHIP = sql(`
  INSERT INTO memberships AS m (ride_id, user_id, party_size, state, joined_at, left_at)
  VALUES ($1, $2, $3, $4::membership_state, $5::timestamptz, CASE WHEN $4 <> 'joined' THEN $5 END)
  ON CONFLICT (ride_id, user_id) DO UPDATE SET
    party_size = $3,
    state = $4,
    joined_at = CASE WHEN $4 = 'joined' AND m.state <> 'joined' THEN $5 ELSE m.joined_at END,
    left_at = CASE WHEN $4 <> 'joined' THEN coalesce(m.left_at, $5) END`);

const DELETE_MEMBERSHIP = sql('DELETE FROM memberships WHERE ride_id = $1 AND user_id = $2');

function rideValues(ride: RideRecord): unknown[] {
  const { pickup, destination, driver } = ride;
  const servedVehicle = hasEnded(ride.status) ? driver?.vehicle : null;
  // prettier-ignore
  return [
    ride.id,
    ride.creatorId, ride.seatsTaken, ride.updatedAt, ride.status, ride.othersEverJoined,
    driver?.userId, servedVehicle, ride.endedAt,
    ride.departAt, ride.carSize, ride.needsDriver, ride.girlsOnly, ride.note,
    pickup.label, pickup.lat, pickup.lon, pickup.sourceId, cellOf(pickup, PICKUP_PRECISION),
    destination.label, destination.lat, destination.lon, destination.sourceId,
    cellOf(destination, DESTINATION_PRECISION),
  ];
}

type RideWrites = Pick<
  Transaction,
  'lockRide' | 'lockRidesOf' | 'readRide' | 'countWaitingRides' | 'insertRide' | 'saveRide'
>;

export function rideWrites(run: Run, write: Write): RideWrites {
  async function readRides(rideIds: string[]): Promise<RideRecord[]> {
    return (await run(RIDES_BY_ID, [rideIds])).map(toRide);
  }

  return {
    // Two statements: one that waited for the lock would still see the members from before it.
    async lockRide(rideId) {
      const [locked, [ride]] = await Promise.all([run(LOCK_RIDE, [rideId]), readRides([rideId])]);
      // A ride committed between the two was read without its lock, so it does not exist yet.
      return locked.length > 0 && ride ? ride : null;
    },

    async lockRidesOf(userId) {
      const locked = await run(LOCK_RIDES_OF_USER, [userId]);
      return readRides(locked.map(({ id }) => id));
    },

    // A new ride's id is almost never saved yet, and the short statement says so at half the cost.
    async readRide(rideId) {
      const exists = (await run(RIDE_EXISTS, [rideId])).length > 0;
      return exists ? ((await readRides([rideId]))[0] ?? null) : null;
    },

    countWaitingRides: async (creatorId) => (await run(COUNT_WAITING, [creatorId]))[0]?.count ?? 0,

    insertRide: (ride) => write(INSERT_RIDE, rideValues(ride)),

    saveRide(before, after) {
      write(UPDATE_RIDE, rideValues(after));
      for (const { userId, partySize, state } of after.memberships) {
        const stored = membershipOf(before, userId);
        if (stored?.partySize === partySize && stored.state === state) continue;
        write(SAVE_MEMBERSHIP, [after.id, userId, partySize, state, after.updatedAt]);
      }
      for (const { userId } of before.memberships) {
        if (!membershipOf(after, userId)) write(DELETE_MEMBERSHIP, [after.id, userId]);
      }
    },
  };
}
