import { MATCH, mayRideGirlsOnly, NEAR, nearRadiusOf } from '@seatfolk/core';
import { sql, type Run, type Statement } from '../database/statement';
import { boxFor, regionsOf } from '../lib/regions';
import type { RideQueries } from '../store';
import { metersBetween, timeBetween } from './geoSql';
import { endsNearestTo, isIndexedAt, leavesNearestTo } from './rankedSql';
import { IS_WELCOME } from './rideLists';
import { RIDE_COLUMNS, toRide, type RideRow } from './rideRows';

const METERS = metersBetween('$query.destination', 'r.destination');
const APART = timeBetween('r.depart_at', '$query.time');

const EACH_LIST_AND_REGION = `
  unnest('{open, driver_assigned}'::ride_status[]) AS list, json_to_recordset($regions)
    AS region (earliest timestamptz, latest timestamptz, south float8, north float8, west float8, east float8)`;

/** The rides of one list and region that the searcher could join. */
const JOINABLE = `
  rides r WHERE ${isIndexedAt('list', 'region', '$pickupBox')}
    AND ${metersBetween('$query.pickup', 'r.pickup')} <= ${MATCH.pickupMeters}
    AND r.car_size - r.needs_driver::int - r.seats_taken >= $query.seats
    AND ($isWoman OR NOT r.girls_only) AND ${IS_WELCOME}`;

function ridesAmong(ids: string): Statement<RideRow> {
  return sql(`SELECT ${RIDE_COLUMNS} FROM rides r WHERE r.id = ANY (ARRAY(${ids}))`);
}

const FITTING = {
  // Two pages are read in the map's order, and ranked by their true distances.
  match: ridesAmong(`
    SELECT id FROM ${EACH_LIST_AND_REGION}, LATERAL (
      SELECT id FROM (
        SELECT id, ${METERS} AS meters, ${APART} AS apart
        FROM ${JOINABLE} AND ${METERS} <= ${MATCH.destinationMeters}
        ORDER BY ${endsNearestTo('$query.destination')}, ${leavesNearestTo('$query.time')}
        FETCH FIRST ${2 * MATCH.resultsPerList} ROWS WITH TIES
      ) nearest
      ORDER BY meters, apart, id LIMIT ${MATCH.resultsPerList}
    ) best`),
  near: ridesAmong(`
    SELECT DISTINCT ON (apart, id) id FROM ${EACH_LIST_AND_REGION}, LATERAL (
      SELECT id, ${APART} AS apart FROM ${JOINABLE} AND ${METERS} <= $nearRadius
        AND (${APART} > interval '${MATCH.minutesApart} minutes' OR ${METERS} > ${MATCH.destinationMeters})
      ORDER BY ${leavesNearestTo('$query.time')} FETCH FIRST ${NEAR.results} ROWS WITH TIES
    ) best
    ORDER BY apart, id LIMIT ${NEAR.results}`),
};

export function rideSearch(run: Run): Pick<RideQueries, 'fitting'> {
  return {
    async fitting(fit, query, searcher, now) {
      const rows = await run(FITTING[fit], {
        query,
        regions: JSON.stringify(regionsOf(fit, query, now)),
        pickupBox: boxFor(query.pickup, MATCH.pickupMeters),
        nearRadius: nearRadiusOf(query),
        userId: searcher.id,
        blockedIds: searcher.blockedIds,
        isWoman: mayRideGirlsOnly(searcher.profile),
      });
      return rows.map(toRide);
    },
  };
}
