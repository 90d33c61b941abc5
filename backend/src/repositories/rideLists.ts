import { isoAt, mayRideGirlsOnly, TIMING, type Segment } from '@seatfolk/core';
import type { RideQueries } from '../store';
import { batched } from './batching';
import { sql, tupleSql, type Run, type Statement } from './database';
import { RIDE_COLUMNS, toRide, type RideRow } from './rideRows';

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

export const RIDES_BY_ID = tupleSql<RideRow>(
  `SELECT ${RIDE_COLUMNS} FROM rides r WHERE r.id = ANY ($1)`,
);

const OVERDUE = sql<{ id: string }>(`
  SELECT id FROM rides
  WHERE ended_at IS NULL AND status NOT IN ('completed', 'cancelled')
    AND depart_at <= $1 AND (status <> 'in_progress' OR depart_at <= $2)
  ORDER BY depart_at`);

const memberOf = (condition: string): string =>
  `SELECT ride_id FROM memberships WHERE user_id = $1 AND ${condition}`;
const DRIVER_OF = 'SELECT id FROM rides WHERE driver_id = $1';

function segment(rideIds: string, which: 'upcoming' | 'ended'): Statement<RideRow> {
  const [negation, beyond, direction] = which === 'ended' ? ['', '<', 'DESC'] : ['NOT', '>', 'ASC'];
  return tupleSql(`
    SELECT ${RIDE_COLUMNS} FROM rides r
    WHERE r.id = ANY (ARRAY(${rideIds}))
      AND ${negation} r.status::text IN ('completed', 'cancelled')
      AND (r.depart_at, r.id) ${beyond} ($4, $5)
      -- Hidden rides are left out here, not afterwards, so that pages stay full.
      AND ($2 OR NOT r.girls_only OR r.driver_id = $1
        OR r.needs_driver AND r.status IN ('open', 'full') AND r.car_size <= $3)
    ORDER BY r.depart_at ${direction}, r.id ${direction} LIMIT $6`);
}

const SEGMENTS: Record<Segment, Statement<RideRow>> = {
  created: segment(memberOf('is_creator'), 'upcoming'),
  joined: segment(
    `${memberOf(`state = 'joined' AND NOT is_creator`)} UNION ALL ${DRIVER_OF}`,
    'upcoming',
  ),
  left: segment(`${memberOf(`state <> 'joined'`)} EXCEPT ${DRIVER_OF}`, 'upcoming'),
  history: segment(`${memberOf(`state = 'joined'`)} UNION ALL ${DRIVER_OF}`, 'ended'),
};

export function rideLists(run: Run): Pick<RideQueries, 'byId' | 'inSegment' | 'overdueIds'> {
  return {
    byId: batched(
      async (ids) => (await run(RIDES_BY_ID, [ids])).map(toRide),
      (ride) => ride.id,
    ),

    async inSegment({ id, profile }, name, { after, limit }) {
      const start = after ?? {
        departAt: name === 'history' ? 'infinity' : '-infinity',
        id: LOWEST_ID,
      };
      const viewer = [id, mayRideGirlsOnly(profile), profile.vehicle?.seats];
      return (await run(SEGMENTS[name], [...viewer, start.departAt, start.id, limit])).map(toRide);
    },

    async overdueIds(now) {
      const rows = await run(OVERDUE, [
        isoAt(now - TIMING.autoCancelAfter),
        isoAt(now - TIMING.autoCompleteAfter),
      ]);
      return rows.map((row) => row.id);
    },
  };
}
