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
  type NoticeText,
  type Offer,
  type Opening,
} from '@seatfolk/core';
import { sql, type Run } from '../database/statement';
import { cellsIn, DESTINATION_PRECISION } from '../lib/geohash';
import { boxFor } from '../lib/regions';
import type { OfferWrites } from '../store';
import { blockedEitherWay } from './blocks';
import { goesNear, inBox, timeBetween } from './geoSql';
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

const TRIP_COLUMNS = `
  id, depart_at, pickup_lat, pickup_lon, destination_lat, destination_lon,
  ${timeBetween('depart_at', '$ride.departAt')} AS apart`;
const IS_CLOSE = `dest_geohash = ANY ($cells) AND depart_at BETWEEN $earliest AND $latest AND ${inBox('pickup', '$pickupBox')}`;

// Sorted first, so that people are looked up only until there are enough. OFFSET keeps that order.
const TRIPS = `
  SELECT user_id, seats, false AS is_ride, ${TRIP_COLUMNS} FROM alerts WHERE ${IS_CLOSE}
  UNION ALL
  SELECT creator_id, seats_taken, true, ${TRIP_COLUMNS} FROM rides WHERE ${IS_CLOSE} AND status = 'open'
  ORDER BY apart, id OFFSET 0`;

/** So many trips belong to at least as many people as are told at once. */
const ENOUGH_TRIPS = LIMITS.lookersToldAtOnce * (LIMITS.alertsPerUser + LIMITS.waitingRidesPerUser);

const IS_ALONE = `(SELECT count(*) FILTER (WHERE state = 'joined') FROM memberships WHERE ride_id = t.id) = 1`;
const IS_WOMAN = `(SELECT gender = 'female' FROM users WHERE id = t.user_id)`;

/** Whether a ride or an `Opening`, with these free seats and people, is of use to the trip `t`. */
function suits(ride: string, seats: string, people: string): string {
  return `(
    ${goesNear(ride)} AND t.seats <= ${seats} AND (NOT ${ride}.girlsOnly OR ${IS_WOMAN})
    AND t.user_id <> ALL (${blockedEitherWay(people)})
  )`;
}

const HAS_HEARD_ENOUGH = `(
  SELECT count(*) FILTER (WHERE ride_id = $ride.id OR trip_id = t.id AND about_id = $text.aboutId) > 0
    OR count(*) FILTER (WHERE trip_id = t.id AND created_at > $now::timestamptz - interval '1 day')
      >= ${LIMITS.ridesFoundPerDay}
  FROM notices WHERE mail_thread = ${threadOf('t.user_id', '$mail.thread::text')}
)`;

// core's lookersToTell.
const TELL_LOOKERS = saveNoticesFrom(`(
  SELECT user_id AS "recipientId", id AS "tripId", $ride.id::uuid AS "rideId", $text.aboutId::uuid AS "aboutId",
    $text.kind::text AS kind, $text.title::text AS title, $text.body::text AS body, $text.timeZone::text AS "timeZone",
    $mail.thread AS thread, $mail.rank::int AS rank, $mail.gap::int AS gap
  FROM (
    SELECT DISTINCT ON (user_id) * FROM (
      SELECT user_id, id, apart FROM (${TRIPS}) t
      WHERE t.user_id <> ALL ($insiders) AND (NOT is_ride OR ${IS_ALONE})
        AND ${suits('$ride', '$seats', 'ANY ($people)')}
        AND ${suits('$before', '$before.freeSeats', '$before.leaverId')} IS NOT TRUE
        AND NOT ${HAS_HEARD_ENOUGH}
      ORDER BY apart, id LIMIT ${ENOUGH_TRIPS}
    ) suited
    ORDER BY user_id, apart, id
  ) nearest_trips
  ORDER BY apart, id LIMIT ${LIMITS.lookersToldAtOnce}
) draft`);

function lookerValues({ ride, before }: Offer, text: NoticeText, now: number): object {
  const departure = Date.parse(ride.departAt);
  const leeway = NEAR.minutesApart * MINUTE;
  const leavers = before?.leaverId ? [before.leaverId] : [];
  const removed = ride.memberships.filter(({ state }) => state === 'removed');
  return {
    ride,
    before,
    text,
    mail: mailRuleOf(text),
    now: isoAt(now),
    earliest: isoAt(Math.max(departure - leeway, now + 1)),
    latest: isoAt(departure + leeway),
    cells: cellsIn(boxAround(ride.destination, NEAR.destinationMeters), DESTINATION_PRECISION),
    insiders: [...peopleIdsOf(ride), ...leavers, ...removed.map(({ userId }) => userId)],
    seats: freeSeats(ride),
    people: peopleIdsOf(ride),
    pickupBox: boxFor(ride.pickup, MATCH.pickupMeters),
  };
}

export function offerWrites(run: Run): OfferWrites {
  return {
    add: ({ ride, before }) => void run(ADD, { rideId: ride.id, before }),

    async take(limit) {
      const taken = await run(TAKE, { limit });
      if (taken.length === 0) return [];
      const rides = (await run(RIDES_BY_ID, { ids: taken.map((row) => row.ride_id) })).map(toRide);
      return taken.map((row) => {
        const ride = rides.find(({ id }) => id === row.ride_id);
        return ride ? { ride, before: row.before } : null;
      });
    },

    tellLookers: (offer, text, now) =>
      run(TELL_LOOKERS, lookerValues(offer, text, now)).then((rows) => rows.map(toAddressedNotice)),
  };
}
