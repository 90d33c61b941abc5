import {
  boardingOf,
  hasEnded,
  isoAt,
  membershipOf,
  PLAN_FIELDS,
  type RideRecord,
} from '@seatfolk/core';
import { sql, type Run, type Statement } from '../database/statement';
import { cellOf, DESTINATION_PRECISION, PICKUP_PRECISION } from '../lib/geohash';
import type { RideWrites } from '../store';
import { goesNear } from './geoSql';
import { MEMBERSHIPS } from './rideLists';
import { ROUTE_COLUMNS, routeIn } from './rideRows';

const ERASED_AT_ONCE = 1000;

const PLAN_COLUMNS = `
  ${ROUTE_COLUMNS}, pickup_geohash, dest_geohash, depart_at, time_zone,
  car_size, needs_driver, girls_only, note, fare_amount, fare_currency`;
const PLAN = `
  ${routeIn('$ride')}, $cells.pickup, $cells.destination, $ride.departAt, $ride.timeZone,
  $ride.carSize, $ride.needsDriver, $ride.girlsOnly, $ride.note, $ride.fare.amount, $ride.fare.currency`;

const STATE_COLUMNS = `
  creator_id, status, seats_taken, others_ever_joined, reminders_passed,
  driver_id, driver_confirmed, served_vehicle, updated_at, ended_at`;
const STATE = `
  $ride.creatorId, $ride.status, $ride.seatsTaken, $ride.othersEverJoined, $ride.remindersPassed,
  $ride.driver.userId, $ride.driver.confirmed IS NOT FALSE, $servedVehicle, $ride.updatedAt, $ride.endedAt`;

// core's Boarding.
const BOARDING = `
  revealed AS (
    INSERT INTO contact_reveals (user_id, revealed_at)
    SELECT $boarding.revealedTo::uuid, $now WHERE $boarding.revealedTo IS NOT NULL
  ), found AS (DELETE FROM alerts t WHERE user_id = $boarding.foundBy AND ${goesNear('$ride')})`;

const INSERT_RIDE = sql(`
  WITH ${BOARDING}, ride AS (
    INSERT INTO rides (id, created_at, ${PLAN_COLUMNS}, ${STATE_COLUMNS})
    VALUES ($ride.id, $ride.createdAt, ${PLAN}, ${STATE})
  )
  INSERT INTO memberships (ride_id, user_id, party_size, joined_at, state, is_creator)
  VALUES ($ride.id, $ride.creatorId, $ride.seatsTaken, $ride.createdAt, 'joined', true)`);

function updateOf(columns: string, values: string): Statement<object> {
  return sql(`
    WITH ${BOARDING},
      ride AS (UPDATE rides SET (${columns}) = (${values}) WHERE id = $ride.id RETURNING id, updated_at)
    INSERT INTO memberships AS m (ride_id, user_id, party_size, confirmed, state, joined_at, left_at)
    SELECT id, "userId", "partySize", confirmed, state, updated_at, CASE WHEN state <> 'joined' THEN updated_at END
    FROM ride, json_to_recordset($memberships)
      AS changed ("userId" uuid, "partySize" int, confirmed boolean, state membership_state)
    ON CONFLICT (ride_id, user_id) DO UPDATE SET
      party_size = excluded.party_size,
      confirmed = excluded.confirmed,
      state = excluded.state,
      joined_at = CASE WHEN excluded.state = 'joined' AND m.state <> 'joined' THEN excluded.joined_at ELSE m.joined_at END,
      left_at = CASE WHEN excluded.state <> 'joined' THEN coalesce(m.left_at, excluded.left_at) END`);
}

// Most changes leave the plan alone, and need not send it.
const UPDATE_STATE = updateOf(STATE_COLUMNS, STATE);
const UPDATE_WHOLE = updateOf(`${PLAN_COLUMNS}, ${STATE_COLUMNS}`, `${PLAN}, ${STATE}`);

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

function cellsOf({ pickup, destination }: RideRecord): object {
  return {
    pickup: cellOf(pickup, PICKUP_PRECISION),
    destination: cellOf(destination, DESTINATION_PRECISION),
  };
}

export function rideWrites(run: Run): RideWrites {
  return {
    save(before, ride, now) {
      // What a change left alone is the very same object.
      const isPlanKept = PLAN_FIELDS.every((field) => ride[field] === before?.[field]);
      const changed = ride.memberships.filter((one) => !before?.memberships.includes(one));
      const update = isPlanKept ? UPDATE_STATE : UPDATE_WHOLE;
      void run(before ? update : INSERT_RIDE, {
        ride,
        cells: isPlanKept ? null : cellsOf(ride),
        servedVehicle: hasEnded(ride.status) ? ride.driver?.vehicle : null,
        memberships: JSON.stringify(changed),
        boarding: boardingOf(before, ride),
        now: isoAt(now),
      });
      for (const { userId } of before?.memberships ?? []) {
        if (!membershipOf(ride, userId)) void run(DELETE_MEMBERSHIP, { rideId: ride.id, userId });
      }
    },

    async eraseFromPast(userId, endedBefore, now) {
      const locked = await run(LOCK_PAST, { userId, endedBefore: isoAt(endedBefore) });
      void run(ERASE_FROM_RIDES, { userId, ids: locked.map(({ id }) => id), now: isoAt(now) });
      return locked.length > 0;
    },
  };
}
