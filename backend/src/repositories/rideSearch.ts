import { boxAround, isoAt, MATCH, mayRideGirlsOnly, MINUTE, TIMING } from '@seatfolk/core';
import type { RideQueries } from '../store';
import { tupleSql, type Run } from './database';
import { cellsIn, DESTINATION_PRECISION, PICKUP_PRECISION } from './geohash';
import { circleValues, inBox, metersTo } from './geoSql';
import { LOWEST_ID } from './rideLists';
import { RIDE_COLUMNS, toRide, type RideRow } from './rideRows';

/** The person in $1 has no seat on the ride and was not removed from it. */
const IS_OUTSIDER = `coalesce((SELECT state = 'left' FROM memberships WHERE ride_id = r.id AND user_id = $1), true)`;

const SEARCH = tupleSql<RideRow>(`
  SELECT ${RIDE_COLUMNS} FROM (
    SELECT r.*, row_number() OVER (
      PARTITION BY r.status
      ORDER BY ${metersTo('destination', 8)}, greatest(r.depart_at - $4, $4 - r.depart_at), r.id
    ) AS place
    FROM rides r
    WHERE r.status IN ('open', 'driver_assigned')
      AND r.dest_geohash = ANY ($7) AND r.depart_at BETWEEN $5 AND $6
      AND ${inBox('destination', 8)} AND ${inBox('pickup', 14)}
      AND ${metersTo('destination', 8)} <= ${MATCH.destinationMeters}
      AND ${metersTo('pickup', 14)} <= ${MATCH.pickupMeters}
      AND r.car_size - r.needs_driver::int - r.seats_taken >= $3
      AND ($2 OR NOT r.girls_only)
      AND r.driver_id IS DISTINCT FROM $1 AND ${IS_OUTSIDER}
  ) r
  WHERE place <= ${MATCH.resultsPerList}`);

const DRIVER_COULD_ACCEPT = `
  r.needs_driver AND r.status IN ('open', 'full') AND r.car_size <= $2
  AND (r.depart_at, r.id) > ($3, $4) AND ${IS_OUTSIDER}`;

const BOARD_ANYWHERE = tupleSql<RideRow>(`
  SELECT ${RIDE_COLUMNS} FROM rides r
  WHERE r.ended_at IS NULL AND ${DRIVER_COULD_ACCEPT} ORDER BY r.depart_at, r.id LIMIT $5`);

// A page from each cell, merged: the cost does not grow with the number of rides.
const BOARD_NEARBY = tupleSql<RideRow>(`
  SELECT ${RIDE_COLUMNS} FROM unnest($6::text[]) AS cell, LATERAL (
    SELECT * FROM rides r
    WHERE r.pickup_geohash = cell AND ${DRIVER_COULD_ACCEPT}
      AND ${inBox('pickup', 7)} AND ${metersTo('pickup', 7)} <= ${MATCH.driverBoardMeters}
    ORDER BY r.depart_at, r.id LIMIT $5
  ) r
  ORDER BY r.depart_at, r.id LIMIT $5`);

export function rideSearch(run: Run): Pick<RideQueries, 'matching' | 'driverBoard'> {
  return {
    async matching({ pickup, destination, time, seats }, searcher, now) {
      const destinationBox = boxAround(destination, MATCH.destinationMeters);
      const leeway = MATCH.minutesApart * MINUTE;
      const rows = await run(SEARCH, [
        searcher.id,
        mayRideGirlsOnly(searcher.profile),
        seats,
        time,
        isoAt(Math.max(Date.parse(time) - leeway, now + 1)),
        isoAt(Date.parse(time) + leeway),
        cellsIn(destinationBox, DESTINATION_PRECISION),
        ...circleValues(destination, destinationBox),
        ...circleValues(pickup, boxAround(pickup, MATCH.pickupMeters)),
      ]);
      return rows.map(toRide);
    },

    async driverBoard(driver, near, { after, limit }, now) {
      const earliest = { departAt: isoAt(now - TIMING.onBoardAfterDeparture), id: LOWEST_ID };
      const start = after && after.departAt >= earliest.departAt ? after : earliest;
      const values = [driver.id, driver.profile.vehicle?.seats, start.departAt, start.id, limit];
      if (!near) return (await run(BOARD_ANYWHERE, values)).map(toRide);

      const box = boxAround(near, MATCH.driverBoardMeters);
      const rows = await run(BOARD_NEARBY, [
        ...values,
        cellsIn(box, PICKUP_PRECISION),
        ...circleValues(near, box),
      ]);
      return rows.map(toRide);
    },
  };
}
