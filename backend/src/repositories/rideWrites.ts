import { hasEnded, isoAt, membershipOf, type RideRecord } from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import { cellOf, PICKUP_PRECISION } from '../lib/geohash';
import type { RideWrites } from '../store';
import { MEMBERSHIPS } from './rideLists';
import { parametersFor, ROUTE_COLUMNS, routeValues } from './rideRows';

const ERASED_AT_ONCE = 1000;

const WRITTEN_COLUMNS = `
  creator_id, ${ROUTE_COLUMNS}, pickup_geohash, dest_geohash, depart_at, time_zone,
  car_size, needs_driver, girls_only, note, fare_amount, fare_currency,
  status, seats_taken, others_ever_joined, reminders_passed,
  driver_id, driver_confirmed, served_vehicle, updated_at, ended_at`;

const INSERT_RIDE = sql(`
  WITH ride AS (
    INSERT INTO rides (id, created_at, ${WRITTEN_COLUMNS})
    VALUES ($id, $updated_at, ${parametersFor(WRITTEN_COLUMNS)})
  )
  INSERT INTO memberships (ride_id, user_id, party_size, joined_at, state, is_creator)
  VALUES ($id, $creator_id, $seats_taken, $updated_at, 'joined', true)`);

const UPDATE_RIDE = sql(
  `UPDATE rides SET (${WRITTEN_COLUMNS}) = (${parametersFor(WRITTEN_COLUMNS)}) WHERE id = $id`,
);

const SAVE_MEMBERSHIP = sql(`
  INSERT INTO memberships AS m (ride_id, user_id, party_size, confirmed, state, joined_at, left_at)
  VALUES (
    $rideId, $userId, $partySize, $confirmed, $state::membership_state,
    $now::timestamptz, CASE WHEN $state <> 'joined' THEN $now END
  )
  ON CONFLICT (ride_id, user_id) DO UPDATE SET
    party_size = $partySize,
    confirmed = $confirmed,
    state = $state,
    joined_at = CASE WHEN $state = 'joined' AND m.state <> 'joined' THEN $now ELSE m.joined_at END,
    left_at = CASE WHEN $state <> 'joined' THEN coalesce(m.left_at, $now) END`);

const DELETE_MEMBERSHIP = sql(
  'DELETE FROM memberships WHERE ride_id = $rideId AND user_id = $userId',
);

const LOCK_PAST = sql<{ id: string }>(`
  SELECT id FROM rides
  WHERE id = ANY (ARRAY(
    ${MEMBERSHIPS} AND ride_ended_at < $endedBefore
    UNION ALL SELECT id FROM rides WHERE driver_id = $userId AND ended_at < $endedBefore
    LIMIT ${ERASED_AT_ONCE}
  ))
  ORDER BY id FOR NO KEY UPDATE`);

const ERASE_FROM_RIDES = sql(`
  WITH gone AS (DELETE FROM memberships WHERE ride_id = ANY ($ids) AND user_id = $userId)
  UPDATE rides r SET
    seats_taken = (
      SELECT coalesce(sum(party_size) FILTER (WHERE state = 'joined' AND user_id <> $userId), 0)
      FROM memberships WHERE ride_id = r.id
    ),
    creator_id = nullif(creator_id, $userId),
    note = CASE WHEN creator_id = $userId THEN '' ELSE note END,
    driver_id = nullif(driver_id, $userId),
    served_vehicle = CASE WHEN driver_id <> $userId THEN served_vehicle END,
    updated_at = greatest($now, updated_at + interval '1 ms')
  WHERE id = ANY ($ids)`);

function rideValues(ride: RideRecord): object {
  const { driver, fare } = ride;
  return {
    id: ride.id,
    creator_id: ride.creatorId,
    pickup_geohash: cellOf(ride.pickup, PICKUP_PRECISION),
    depart_at: ride.departAt,
    time_zone: ride.timeZone,
    car_size: ride.carSize,
    needs_driver: ride.needsDriver,
    girls_only: ride.girlsOnly,
    note: ride.note,
    fare_amount: fare?.amount,
    fare_currency: fare?.currency,
    status: ride.status,
    seats_taken: ride.seatsTaken,
    others_ever_joined: ride.othersEverJoined,
    reminders_passed: ride.remindersPassed,
    driver_id: driver?.userId,
    driver_confirmed: driver?.confirmed ?? true,
    served_vehicle: hasEnded(ride.status) ? driver?.vehicle : null,
    updated_at: ride.updatedAt,
    ended_at: ride.endedAt,
    ...routeValues(ride),
  };
}

export function rideWrites(run: Run): RideWrites {
  return {
    save(before, after) {
      void run(before ? UPDATE_RIDE : INSERT_RIDE, rideValues(after));
      if (!before) return;
      const rideId = after.id;
      // A membership that a change left alone is the very same object.
      for (const membership of after.memberships) {
        if (!before.memberships.includes(membership))
          void run(SAVE_MEMBERSHIP, { rideId, now: after.updatedAt, ...membership });
      }
      for (const { userId } of before.memberships) {
        if (!membershipOf(after, userId)) void run(DELETE_MEMBERSHIP, { rideId, userId });
      }
    },

    async eraseFromPast(userId, endedBefore, now) {
      const locked = await run(LOCK_PAST, { userId, endedBefore: isoAt(endedBefore) });
      void run(ERASE_FROM_RIDES, { userId, ids: locked.map(({ id }) => id), now: isoAt(now) });
      return locked.length > 0;
    },
  };
}
