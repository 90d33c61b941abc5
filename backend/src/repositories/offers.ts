import {
  boxAround,
  freeSeats,
  isoAt,
  LIMITS,
  mailRuleOf,
  MATCH,
  MINUTE,
  NEAR,
  peopleIdsOf,
  type Offer,
  type Opening,
} from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import { cellsIn, DESTINATION_PRECISION } from '../lib/geohash';
import type { OfferWrites } from '../store';
import { blockedEitherWay } from './blocks';
import { circleValues, courseValues, goesNear, inBox, timeBetween } from './geoSql';
import { saveNoticesFrom, threadOf, toAddressedNotice } from './notices';
import { RIDES_BY_ID, toRide } from './rideRows';

const ADD = sql(`
  INSERT INTO ride_offers (ride_id, before, leaver_id)
  VALUES ($rideId, $before::jsonb - 'leaverId', ($before ->> 'leaverId')::uuid)`);

// One server at a time, since whom a ride may tell depends on what the rides before it told them.
const TAKE = sql<{ ride_id: string; before: Opening | null }>(`
  WITH taken AS (
    DELETE FROM ride_offers
    WHERE id = ANY (ARRAY(SELECT id FROM ride_offers ORDER BY id LIMIT $limit))
      AND (SELECT pg_try_advisory_xact_lock(hashtextextended('ride_offers', 0)))
    RETURNING *
  )
  SELECT ride_id, before || jsonb_build_object('leaverId', leaver_id) AS before FROM taken ORDER BY id`);

const TRIP_COLUMNS = 'id, depart_at, pickup_lat, pickup_lon, destination_lat, destination_lon';
const IS_CLOSE = `dest_geohash = ANY ($cells) AND depart_at BETWEEN $earliest AND $latest AND ${inBox('pickup', '$ride_pickup')}`;

const TRIPS = `
  SELECT user_id, seats, ${TRIP_COLUMNS} FROM alerts WHERE ${IS_CLOSE}
  UNION ALL
  SELECT creator_id, seats_taken, ${TRIP_COLUMNS} FROM rides
  WHERE ${IS_CLOSE} AND status = 'open'
    AND (SELECT count(*) FILTER (WHERE state = 'joined') FROM memberships WHERE ride_id = rides.id) = 1`;

const IS_WOMAN = `(SELECT gender = 'female' FROM users WHERE id = t.user_id)`;

/** Whether an `Opening` in parameters is of use to the trip `t`. */
function suits(opening: string): string {
  return `(
    ${goesNear(opening)} AND t.seats <= ${opening}_seats
    AND (NOT ${opening}_girls_only OR ${IS_WOMAN})
    AND t.user_id <> ALL (${blockedEitherWay(`ANY (${opening}_people)`)})
  )`;
}

const HAS_HEARD_ENOUGH = `(
  SELECT count(*) FILTER (WHERE ride_id = $rideId OR trip_id = t.id AND about_id = $aboutId) > 0
    OR count(*) FILTER (WHERE trip_id = t.id AND created_at > $now::timestamptz - interval '1 day')
      >= ${LIMITS.ridesFoundPerDay}
  FROM notices WHERE mail_thread = ${threadOf('t.user_id', '$thread::text')}
)`;

// core's lookersToTell.
const TELL_LOOKERS = saveNoticesFrom(`(
  SELECT user_id AS "recipientId", id AS "tripId", $rideId::uuid AS "rideId", $aboutId::uuid AS "aboutId",
    $kind::text AS kind, $title::text AS title, $body::text AS body, $timeZone::text AS "timeZone",
    $thread AS thread, $rank::int AS rank, $gap::int AS gap
  FROM (
    SELECT DISTINCT ON (user_id) user_id, id, ${timeBetween('t.depart_at', '$ride_time')} AS apart
    FROM (${TRIPS} OFFSET 0) t
    WHERE t.user_id <> ALL ($insiders) AND ${suits('$ride')} AND ${suits('$before')} IS NOT TRUE
      AND NOT ${HAS_HEARD_ENOUGH}
    ORDER BY user_id, apart, id
  ) nearest_trips
  ORDER BY apart, id LIMIT ${LIMITS.lookersToldAtOnce}
) draft`);

function lookerValues({ ride, before }: Offer, now: number): object {
  const departure = Date.parse(ride.departAt);
  const leeway = NEAR.minutesApart * MINUTE;
  const leavers = before?.leaverId ? [before.leaverId] : [];
  const removed = ride.memberships.filter(({ state }) => state === 'removed');
  return {
    now: isoAt(now),
    earliest: isoAt(Math.max(departure - leeway, now + 1)),
    latest: isoAt(departure + leeway),
    cells: cellsIn(boxAround(ride.destination, NEAR.destinationMeters), DESTINATION_PRECISION),
    insiders: [...peopleIdsOf(ride), ...leavers, ...removed.map(({ userId }) => userId)],
    ride_seats: freeSeats(ride),
    ride_girls_only: ride.girlsOnly,
    ride_people: peopleIdsOf(ride),
    before_seats: before?.freeSeats ?? 0,
    before_girls_only: before?.girlsOnly,
    before_people: leavers,
    ...circleValues('ride_pickup', ride.pickup, MATCH.pickupMeters),
    ...courseValues('ride', ride),
    ...courseValues('before', before),
  };
}

export function offerWrites(run: Run): OfferWrites {
  return {
    add: ({ ride, before }) => void run(ADD, { rideId: ride.id, before }),

    async take(limit) {
      const taken = await run(TAKE, { limit });
      if (taken.length === 0) return [];
      const rides = (await run(RIDES_BY_ID, { ids: taken.map((row) => row.ride_id) })).map(toRide);
      return taken.flatMap((row) => {
        const ride = rides.find(({ id }) => id === row.ride_id);
        return ride ? { ride, before: row.before } : [];
      });
    },

    tellLookers: (offer, text, now) =>
      run(TELL_LOOKERS, { ...lookerValues(offer, now), ...text, ...mailRuleOf(text) }).then(
        (rows) => rows.map(toAddressedNotice),
      ),
  };
}
