import { boxAround, isoAt, MATCH, TIMING } from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import { cellsIn, PICKUP_PRECISION } from '../lib/geohash';
import { boxFor } from '../lib/regions';
import type { RideQueries } from '../store';
import { inBox, metersBetween } from './geoSql';
import { IS_WELCOME, LOWEST_ID } from './rideLists';
import { RIDE_COLUMNS, toRide, type RideRow } from './rideRows';

const DRIVER_COULD_ACCEPT = `r.car_size <= $vehicleSeats AND (r.depart_at, r.id) > ($time, $id) AND ${IS_WELCOME}`;

const BOARD_ANYWHERE = sql<RideRow>(`
  SELECT ${RIDE_COLUMNS} FROM rides r
  -- As text, the status leads to no index that is ordered by place.
  WHERE r.ended_at IS NULL AND r.needs_driver AND r.status::text IN ('open', 'full') AND ${DRIVER_COULD_ACCEPT}
  ORDER BY r.depart_at, r.id LIMIT $limit`);

// A page from each cell, merged: the cost does not grow with the number of rides.
const BOARD_NEARBY = sql<RideRow>(`
  SELECT ${RIDE_COLUMNS} FROM unnest($cells::text[]) AS cell, LATERAL (
    SELECT * FROM rides r
    WHERE r.pickup_geohash = cell AND r.needs_driver AND r.status IN ('open', 'full') AND ${DRIVER_COULD_ACCEPT}
      AND ${inBox('r.pickup', '$box')} AND ${metersBetween('$near', 'r.pickup')} <= ${MATCH.driverBoardMeters}
    ORDER BY r.depart_at, r.id LIMIT $limit
  ) r
  ORDER BY r.depart_at, r.id LIMIT $limit`);

export function driverBoard(run: Run): Pick<RideQueries, 'driverBoard'> {
  return {
    async driverBoard(driver, near, { after, limit }, now) {
      const earliest = { time: isoAt(now - TIMING.onBoardAfterDeparture), id: LOWEST_ID };
      const values = {
        userId: driver.id,
        blockedIds: driver.blockedIds,
        vehicleSeats: driver.profile.vehicle?.seats,
        limit,
        ...(after && after.time >= earliest.time ? after : earliest),
      };
      if (!near) return (await run(BOARD_ANYWHERE, values)).map(toRide);

      const rows = await run(BOARD_NEARBY, {
        ...values,
        cells: cellsIn(boxAround(near, MATCH.driverBoardMeters), PICKUP_PRECISION),
        near,
        box: boxFor(near, MATCH.driverBoardMeters),
      });
      return rows.map(toRide);
    },
  };
}
