import {
  boxAround,
  isoAt,
  MATCH,
  mayRideGirlsOnly,
  MINUTE,
  NEAR,
  nearRadiusOf,
  TIMING,
} from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import { cellsIn, DESTINATION_PRECISION, PICKUP_PRECISION } from '../lib/geohash';
import type { RideQueries } from '../store';
import { boxFor, inBox, metersBetween, timeBetween } from './geoSql';
import { LOWEST_ID } from './rideLists';
import { RIDE_COLUMNS, toRide, type RideRow } from './rideRows';

/** The person is not on the ride, was not removed from it, and is kept from nobody on it. */
const IS_WELCOME = `
  coalesce(r.driver_id <> $userId AND r.driver_id <> ALL ($blockedIds), true) AND (
    SELECT bool_or(user_id = $userId AND state <> 'left' OR user_id = ANY ($blockedIds) AND state = 'joined')
    FROM memberships WHERE ride_id = r.id
  ) IS NOT TRUE`;

const CANDIDATES = `
  candidates AS MATERIALIZED (
    SELECT r.id, r.status, r.driver_id,
      ${metersBetween('$destination', 'r.destination')} AS meters,
      ${timeBetween('r.depart_at', '$time')} AS apart
    FROM rides r
    WHERE r.status IN ('open', 'driver_assigned')
      AND r.dest_geohash = ANY ($cells) AND r.depart_at BETWEEN $earliest AND $latest
      AND ${inBox('r.destination', '$destinationBox')} AND ${inBox('r.pickup', '$pickupBox')}
      AND ${metersBetween('$pickup', 'r.pickup')} <= ${MATCH.pickupMeters}
      AND r.car_size - r.needs_driver::int - r.seats_taken >= $seats
      AND ($isWoman OR NOT r.girls_only)
  )`;

// Ranked first, so that people are looked up only until the page is full. OFFSET keeps that order.
function best(condition: string, order: string, limit: number): string {
  return `(
    SELECT id FROM (
      SELECT * FROM candidates WHERE meters <= $radius AND ${condition} ORDER BY ${order} OFFSET 0
    ) r
    WHERE ${IS_WELCOME} ORDER BY ${order} LIMIT ${limit}
  )`;
}

const bestMatches = (status: string): string =>
  best(`status = '${status}'`, 'meters, apart, id', MATCH.resultsPerList);
const IS_NO_MATCH = `(meters > ${MATCH.destinationMeters} OR apart > interval '${MATCH.minutesApart} minutes')`;

const ridesAmong = (ids: string): string =>
  `WITH ${CANDIDATES} SELECT ${RIDE_COLUMNS} FROM rides r WHERE r.id = ANY (ARRAY(${ids}))`;

const FITTING = {
  match: sql<RideRow>(
    ridesAmong(`${bestMatches('open')} UNION ALL ${bestMatches('driver_assigned')}`),
  ),
  near: sql<RideRow>(ridesAmong(best(IS_NO_MATCH, 'apart, id', NEAR.results))),
};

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

export function rideSearch(run: Run): Pick<RideQueries, 'fitting' | 'driverBoard'> {
  return {
    async fitting(fit, query, searcher, now) {
      const { pickup, destination, time, seats } = query;
      const radius = fit === 'match' ? MATCH.destinationMeters : nearRadiusOf(query);
      const leeway = (fit === 'match' ? MATCH : NEAR).minutesApart * MINUTE;
      const rows = await run(FITTING[fit], {
        userId: searcher.id,
        blockedIds: searcher.blockedIds,
        isWoman: mayRideGirlsOnly(searcher.profile),
        seats,
        time,
        earliest: isoAt(Math.max(Date.parse(time) - leeway, now + 1)),
        latest: isoAt(Date.parse(time) + leeway),
        radius,
        cells: cellsIn(boxAround(destination, radius), DESTINATION_PRECISION),
        destination,
        destinationBox: boxFor(destination, radius),
        pickup,
        pickupBox: boxFor(pickup, MATCH.pickupMeters),
      });
      return rows.map(toRide);
    },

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
