import type { CarSize, Membership, Place, RideRecord, RideStatus } from '@seatfolk/core';
import { sql } from '../database/statement';

type Route = Record<'pickup' | 'destination', Place>;

/** The two ends, as rides and alerts store them. */
export type RouteRow = Record<`${keyof Route}_${'label' | 'source_id'}`, string> &
  Record<`${keyof Route}_${'lat' | 'lon'}`, number>;

export const ROUTE_COLUMNS = `
  pickup_label, pickup_lat, pickup_lon, pickup_source_id,
  destination_label, destination_lat, destination_lon, destination_source_id`;

export function toRoute(row: RouteRow): Route {
  return {
    pickup: {
      label: row.pickup_label,
      lat: row.pickup_lat,
      lon: row.pickup_lon,
      sourceId: row.pickup_source_id,
    },
    destination: {
      label: row.destination_label,
      lat: row.destination_lat,
      lon: row.destination_lon,
      sourceId: row.destination_source_id,
    },
  };
}

/** The values of `ROUTE_COLUMNS`, from a parameter that has the two ends. */
export function routeIn(parameter: string): string {
  return [`${parameter}.pickup`, `${parameter}.destination`]
    .map((end) => `${end}.label, ${end}.lat, ${end}.lon, ${end}.sourceId`)
    .join();
}

export interface RideRow extends RouteRow {
  id: string;
  creator_id: string | null;
  depart_at: Date;
  time_zone: string | null;
  car_size: CarSize;
  needs_driver: boolean;
  girls_only: boolean;
  note: string;
  fare_amount: number | null;
  fare_currency: string;
  status: RideStatus;
  seats_taken: number;
  others_ever_joined: boolean;
  reminders_passed: number;
  created_at: Date;
  updated_at: Date;
  ended_at: Date | null;
  memberships: Membership[];
  driver: RideRecord['driver'];
}

const PERSON_COLUMNS = 'u.id AS "userId", u.name, u.phone, u.whatsapp';

/** A whole ride `r` with its people, in one statement and therefore from one snapshot. */
export const RIDE_COLUMNS = `
  r.id, r.creator_id, ${ROUTE_COLUMNS}, r.depart_at, r.time_zone,
  r.car_size, r.needs_driver, r.girls_only, r.note, r.fare_amount, r.fare_currency,
  r.status, r.seats_taken, r.others_ever_joined, r.reminders_passed,
  r.created_at, r.updated_at, r.ended_at,
  array_to_json(ARRAY(
    SELECT (
      SELECT to_json(member) FROM (
        SELECT ${PERSON_COLUMNS}, m.confirmed, m.party_size AS "partySize", m.state
        FROM users u WHERE u.id = m.user_id
      ) member
    )
    FROM memberships m WHERE m.ride_id = r.id ORDER BY m.join_order
  )) AS memberships,
  CASE WHEN r.driver_id IS NOT NULL THEN (
    SELECT to_json(driver) FROM (
      SELECT ${PERSON_COLUMNS}, r.driver_confirmed AS confirmed, coalesce(r.served_vehicle, u.vehicle) AS vehicle
      FROM users u WHERE u.id = r.driver_id
    ) driver
  ) END AS driver`;

export const RIDES_BY_ID = sql<RideRow>(
  `SELECT ${RIDE_COLUMNS} FROM rides r WHERE r.id = ANY ($ids)`,
);

export function toRide(row: RideRow): RideRecord {
  const { pickup, destination } = toRoute(row);
  return {
    id: row.id,
    creatorId: row.creator_id,
    pickup,
    destination,
    departAt: row.depart_at.toISOString(),
    timeZone: row.time_zone,
    carSize: row.car_size,
    needsDriver: row.needs_driver,
    girlsOnly: row.girls_only,
    note: row.note,
    fare:
      row.fare_amount === null ? null : { amount: row.fare_amount, currency: row.fare_currency },
    status: row.status,
    seatsTaken: row.seats_taken,
    othersEverJoined: row.others_ever_joined,
    memberships: row.memberships,
    driver: row.driver,
    remindersPassed: row.reminders_passed,
    createdAt: row.created_at.toISOString(),
    updatedAt: row.updated_at.toISOString(),
    endedAt: row.ended_at?.toISOString() ?? null,
  };
}
