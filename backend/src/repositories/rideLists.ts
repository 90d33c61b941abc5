import { mayRideGirlsOnly, type Segment } from '@seatfolk/core';
import { batched } from '../database/batching';
import { sql, type Run, type Statement } from '../database/statement';
import type { RideQueries } from '../store';
import { RIDE_COLUMNS, RIDES_BY_ID, toRide, type RideRow } from './rideRows';

export const LOWEST_ID = '00000000-0000-0000-0000-000000000000';

export const MEMBERSHIPS =
  'SELECT ride_id FROM memberships WHERE uuid_send(user_id) = uuid_send($userId)';
export const LIVE_MEMBERSHIPS = `${MEMBERSHIPS} AND ride_ended_at IS NULL`;
export const LIVE_SEATS = `${LIVE_MEMBERSHIPS} AND state = 'joined'`;
export const HELD_RIDE = `SELECT id FROM rides WHERE driver_id = $userId AND status IN ('driver_assigned', 'in_progress')`;

/** The person is not on the ride, was not removed from it, and is kept from nobody on it. */
export const IS_WELCOME = `
  coalesce(r.driver_id <> $userId AND r.driver_id <> ALL ($blockedIds), true) AND (
    SELECT bool_or(user_id = $userId AND state <> 'left' OR user_id = ANY ($blockedIds) AND state = 'joined')
    FROM memberships WHERE ride_id = r.id
  ) IS NOT TRUE`;

function upcoming(rideIds: string): Statement<RideRow> {
  return sql(`
    SELECT ${RIDE_COLUMNS} FROM rides r
    WHERE r.id = ANY (ARRAY(${rideIds})) AND (r.depart_at, r.id) > ($time, $id)
      -- Hidden rides are left out here, not afterwards, so that pages stay full.
      AND ($isWoman OR NOT r.girls_only OR r.driver_id = $userId
        OR r.needs_driver AND r.status IN ('open', 'full') AND r.car_size <= $vehicleSeats)
    ORDER BY r.depart_at, r.id LIMIT $limit`);
}

// A page of the rides taken and a page of those driven, merged: the rest is never read.
const HISTORY = sql<RideRow>(`
  SELECT ${RIDE_COLUMNS} FROM rides r
  WHERE r.id = ANY (ARRAY((
    ${MEMBERSHIPS} AND state = 'joined' AND (ride_ended_at, ride_id) < ($time, $id)
      AND ($isWoman OR NOT (SELECT girls_only FROM rides WHERE id = ride_id))
    ORDER BY ride_ended_at DESC, ride_id DESC LIMIT $limit
  ) UNION ALL (
    SELECT id FROM rides WHERE driver_id = $userId AND (ended_at, id) < ($time, $id)
    ORDER BY ended_at DESC, id DESC LIMIT $limit
  )))
  ORDER BY r.ended_at DESC, r.id DESC LIMIT $limit`);

const SEGMENTS: Record<Segment, Statement<RideRow>> = {
  created: upcoming(`${LIVE_SEATS} AND is_creator`),
  joined: upcoming(`${LIVE_SEATS} AND NOT is_creator UNION ALL ${HELD_RIDE}`),
  left: upcoming(`${LIVE_MEMBERSHIPS} AND state <> 'joined' EXCEPT ${HELD_RIDE}`),
  history: HISTORY,
};

const COUNT_COMPLETED = sql<{ count: number }>(`
  SELECT (count(*) FILTER (WHERE status = 'completed'))::int AS count FROM rides
  WHERE id = ANY (ARRAY(
    ${MEMBERSHIPS} AND state = 'joined'
    UNION ALL SELECT id FROM rides WHERE driver_id = $userId
  ))`);

export function rideLists(run: Run): Pick<RideQueries, 'byId' | 'inSegment' | 'countCompleted'> {
  return {
    byId: batched(
      async (ids) => (await run(RIDES_BY_ID, { ids })).map(toRide),
      (ride) => ride.id,
    ),

    async inSegment({ id: userId, profile }, segment, { after, limit }) {
      const rows = await run(SEGMENTS[segment], {
        userId,
        isWoman: mayRideGirlsOnly(profile),
        vehicleSeats: profile.vehicle?.seats,
        time: after?.time ?? (segment === 'history' ? 'infinity' : '-infinity'),
        id: after?.id ?? LOWEST_ID,
        limit,
      });
      return rows.map(toRide);
    },

    countCompleted: async (userId) => (await run(COUNT_COMPLETED, { userId }))[0]?.count ?? 0,
  };
}
