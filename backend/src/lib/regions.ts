import {
  boxAround,
  isoAt,
  MATCH,
  MINUTE,
  NEAR,
  nearRadiusOf,
  type Box,
  type Point,
  type SearchQuery,
} from '@seatfolk/core';

/** A box of destinations and a span of departures, which an index can look through. */
export interface Region extends Box {
  earliest: string;
  latest: string;
}

/** A box that holds the circle. Across the date line, it takes in every longitude. */
export function boxFor(centre: Point, meters: number): Box {
  const box = boxAround(centre, meters);
  return box.west <= -180 || box.east >= 180 ? { ...box, west: -180, east: 180 } : box;
}

/** A box within the circle. Towards a pole a box is far from square, and only a tiny one is sure to be. */
function boxInside(centre: Point, meters: number): Box {
  return boxAround(centre, Math.abs(centre.lat) < 85 ? 0.7 * meters : 0);
}

function sidesBetween(outer: Box, inner: Box): Box[] {
  return [
    { ...outer, north: inner.south },
    { ...outer, south: inner.north },
    { ...inner, west: outer.west, east: inner.west },
    { ...inner, west: inner.east, east: outer.east },
  ];
}

/** Regions that hold every ride of that fit. Those of near rides go around most of the matches. */
export function regionsOf(fit: 'match' | 'near', query: SearchQuery, now: number): Region[] {
  const { destination } = query;
  const time = Date.parse(query.time);
  const [close, far] = [MATCH.minutesApart * MINUTE, NEAR.minutesApart * MINUTE];

  function during(from: number, to: number, box: Box): Region[] {
    const [earliest, latest] = [Math.max(time + from, now + 1), time + to];
    return earliest <= latest ? [{ earliest: isoAt(earliest), latest: isoAt(latest), ...box }] : [];
  }

  if (fit === 'match') return during(-close, close, boxFor(destination, MATCH.destinationMeters));
  const whole = boxFor(destination, nearRadiusOf(query));
  const sides = sidesBetween(whole, boxInside(destination, MATCH.destinationMeters));
  return [
    ...during(-far, -close - 1, whole),
    ...sides.flatMap((side) => during(-close, close, side)),
    ...during(close + 1, far, whole),
  ];
}
