import { isoAt, type Alert } from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import { cellOf, DESTINATION_PRECISION } from '../lib/geohash';
import type { AlertQueries, AlertWrites } from '../store';
import { ROUTE_COLUMNS, routeIn, toRoute, type RouteRow } from './rideRows';

type AlertRow = RouteRow & { id: string; depart_at: Date; seats: number };

const OF_USER = sql<AlertRow>(`
  SELECT id, depart_at, seats, ${ROUTE_COLUMNS} FROM alerts
  WHERE user_id = $userId AND (depart_at > $now) IS TRUE ORDER BY depart_at, id`);
const ADD = sql(`
  INSERT INTO alerts (user_id, id, depart_at, seats, dest_geohash, ${ROUTE_COLUMNS})
  VALUES ($userId, $alert.id, $alert.time, $alert.seats, $cell, ${routeIn('$alert')})`);
const REMOVE = sql('DELETE FROM alerts WHERE user_id = $userId AND id = $id');

function toAlert(row: AlertRow): Alert {
  return { id: row.id, ...toRoute(row), time: row.depart_at.toISOString(), seats: row.seats };
}

export function alertQueries(run: Run): AlertQueries {
  return {
    ofUser: async (userId, now) => (await run(OF_USER, { userId, now: isoAt(now) })).map(toAlert),
  };
}

export function alertWrites(run: Run): AlertWrites {
  return {
    ofUser: alertQueries(run).ofUser,
    add: (userId, alert) =>
      void run(ADD, { userId, alert, cell: cellOf(alert.destination, DESTINATION_PRECISION) }),
    remove: (userId, id) => void run(REMOVE, { userId, id }),
  };
}
