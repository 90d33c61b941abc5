import { SEGMENTS } from '../contract/shapes';
import { choice, fieldsOf, fromQuery, instant, rule, tidied } from './fields';
import { destination, latitude, longitude, partySize, pickup, type ClockContext } from './ride';

export const alertSchema = fieldsOf({ pickup, destination, time: instant, seats: partySize });

export const searchFormSchema = fieldsOf({
  pickup,
  destination,
  departAt: instant.test(
    rule((time, test) => {
      const now = (test.options.context as ClockContext | undefined)?.now;
      return now && Date.parse(time) < now() ? 'That time has passed. Choose a later one.' : null;
    }),
  ),
  seats: partySize,
});

export const searchRequestSchema = fieldsOf({
  pickupLat: fromQuery(latitude),
  pickupLon: fromQuery(longitude),
  destLat: fromQuery(latitude),
  destLon: fromQuery(longitude),
  time: instant,
  seats: fromQuery(partySize),
});

export const BAD_CURSOR = 'Use the cursor that the last page gave.';
const cursor = tidied((typed) => typed, BAD_CURSOR).optional();

export const myRidesRequestSchema = fieldsOf({
  segment: choice(SEGMENTS, `The segment must be one of: ${SEGMENTS.join(', ')}.`),
  cursor,
});

const needsPartner = (partner: 'lat' | 'lon'): ReturnType<typeof rule<number | undefined>> =>
  rule((_value, test) =>
    (test.parent as Record<string, unknown>)[partner] === undefined
      ? 'Give both lat and lon, or neither.'
      : null,
  );

export const driverBoardRequestSchema = fieldsOf({
  lat: fromQuery(latitude).optional().test(needsPartner('lon')),
  lon: fromQuery(longitude).optional().test(needsPartner('lat')),
  cursor,
});
