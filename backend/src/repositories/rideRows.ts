import type { CarSize, Membership, RideRecord, RideStatus, Vehicle } from '@seatfolk/core';

type PersonColumns = [userId: string, name: string, phone: string, whatsapp: boolean];
type DriverColumns = [...PersonColumns, vehicle: Vehicle];

/** In the order of `RIDE_COLUMNS`. */
// prettier-ignore
export type RideRow = [
  id: string, creatorId: string | null,
  pickupLabel: string, pickupLat: number, pickupLon: number, pickupSourceId: string,
  destLabel: string, destLat: number, destLon: number, destSourceId: string,
  departAt: string, carSize: CarSize, needsDriver: boolean, girlsOnly: boolean, note: string,
  status: RideStatus, seatsTaken: number, othersEverJoined: boolean,
  createdAt: string, updatedAt: string, endedAt: string | null,
  memberships: [...PersonColumns, partySize: number, state: Membership['state']][],
  driver: DriverColumns | null,
];

/** A whole ride `r` with its people, in one statement and therefore from one snapshot. */
export const RIDE_COLUMNS = `
  r.id, r.creator_id,
  r.pickup_label, r.pickup_lat, r.pickup_lon, r.pickup_source_id,
  r.destination_label, r.destination_lat, r.destination_lon, r.destination_source_id,
  r.depart_at, r.car_size, r.needs_driver, r.girls_only, r.note,
  r.status, r.seats_taken, r.others_ever_joined,
  r.created_at, r.updated_at, r.ended_at,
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

function toDriver([userId, name, phone, whatsapp, vehicle]: DriverColumns): RideRecord['driver'] {
  return { userId, name, phone, whatsapp, vehicle };
}

export function toRide(row: RideRow): RideRecord {
  // prettier-ignore
  const [
    id, creatorId,
    pickupLabel, pickupLat, pickupLon, pickupSourceId,
    destLabel, destLat, destLon, destSourceId,
    departAt, carSize, needsDriver, girlsOnly, note,
    status, seatsTaken, othersEverJoined,
    createdAt, updatedAt, endedAt,
    memberships, driver,
  ] = row;
  return {
    id,
    creatorId,
    pickup: { label: pickupLabel, lat: pickupLat, lon: pickupLon, sourceId: pickupSourceId },
    destination: { label: destLabel, lat: destLat, lon: destLon, sourceId: destSourceId },
    departAt,
    carSize,
    needsDriver,
    girlsOnly,
    note,
    status,
    seatsTaken,
    othersEverJoined,
    memberships: memberships.map(([userId, name, phone, whatsapp, partySize, state]) => ({
      userId,
      name,
      phone,
      whatsapp,
      partySize,
      state,
    })),
    driver: driver && toDriver(driver),
    createdAt,
    updatedAt,
    endedAt,
  };
}
