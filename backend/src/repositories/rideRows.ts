import type { CarSize, Membership, RideRecord, RideStatus, Vehicle } from '@seatfolk/core';

type PersonColumns = [userId: string, name: string, phone: string, whatsapp: boolean];

export interface RideRow {
  id: string;
  creator_id: string | null;
  pickup_label: string;
  pickup_lat: number;
  pickup_lon: number;
  pickup_source_id: string;
  destination_label: string;
  destination_lat: number;
  destination_lon: number;
  destination_source_id: string;
  depart_at: string;
  car_size: CarSize;
  needs_driver: boolean;
  girls_only: boolean;
  note: string;
  status: RideStatus;
  seats_taken: number;
  others_ever_joined: boolean;
  created_at: string;
  updated_at: string;
  ended_at: string | null;
  memberships: [...PersonColumns, partySize: number, state: Membership['state']][];
  driver: [...PersonColumns, vehicle: Vehicle] | null;
}

/** A whole ride `r` with its people, in one statement and therefore from one snapshot. */
export const RIDE_COLUMNS = `
  r.id, r.creator_id, r.pickup_label, r.pickup_lat, r.pickup_lon, r.pickup_source_id,
  r.destination_label, r.destination_lat, r.destination_lon, r.destination_source_id,
  r.depart_at, r.car_size, r.needs_driver, r.girls_only, r.note, r.status, r.seats_taken,
  r.others_ever_joined, r.created_at, r.updated_at, r.ended_at,
  array_to_json(ARRAY(
    SELECT (
      SELECT json_build_array(u.id, u.name, u.phone, u.whatsapp, m.party_size, m.state)
      FROM users u WHERE u.id = m.user_id
    )
    FROM memberships m WHERE m.ride_id = r.id ORDER BY m.join_order
  )) AS memberships,
  CASE WHEN r.driver_id IS NOT NULL THEN (
    SELECT json_build_array(u.id, u.name, u.phone, u.whatsapp, coalesce(r.served_vehicle, u.vehicle))
    FROM users u WHERE u.id = r.driver_id
  ) END AS driver`;

function toDriver([userId, name, phone, whatsapp, vehicle]: NonNullable<
  RideRow['driver']
>): RideRecord['driver'] {
  return { userId, name, phone, whatsapp, vehicle };
}

export function toRide(row: RideRow): RideRecord {
  return {
    id: row.id,
    creatorId: row.creator_id,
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
    departAt: row.depart_at,
    carSize: row.car_size,
    needsDriver: row.needs_driver,
    girlsOnly: row.girls_only,
    note: row.note,
    status: row.status,
    seatsTaken: row.seats_taken,
    othersEverJoined: row.others_ever_joined,
    memberships: row.memberships.map(([userId, name, phone, whatsapp, partySize, state]) => ({
      userId,
      name,
      phone,
      whatsapp,
      partySize,
      state,
    })),
    driver: row.driver && toDriver(row.driver),
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    endedAt: row.ended_at,
  };
}
