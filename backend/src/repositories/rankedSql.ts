// Conditions and orders on a ride `r`, in the terms of the index rides_ranked. It gives its rows in
// these orders, so a statement reads no more of them than it wants.

function liesIn(end: string, box: string): string {
  return `degree_point(r.${end}_lat, r.${end}_lon)
    <@ box(degree_point(${box}.south, ${box}.west), degree_point(${box}.north, ${box}.east))`;
}

/** It has this status, lies in a `Region`, and starts in a `Box`. */
export function isIndexedAt(status: string, region: string, pickupBox: string): string {
  const [earliest, latest] = [`${region}.earliest`, `${region}.latest`];
  return `(r.status IN ('open', 'driver_assigned')) IS TRUE
    AND hour_point(r.status, r.depart_at) <@ box(hour_point(${status}, ${earliest}), hour_point(${status}, ${latest}))
    AND time_point(r.depart_at) <@ box(time_point(${earliest}), time_point(${latest}))
    AND ${liesIn('destination', region)} AND ${liesIn('pickup', pickupBox)}`;
}

/** By distance on a map, which is true to within a metre. */
export function endsNearestTo(point: string): string {
  return `map_point(r.destination_lat, r.destination_lon) <-> map_point(${point}.lat, ${point}.lon)`;
}

/** Then by the id's first digits, so it is to be cut `WITH TIES`. */
export function leavesNearestTo(time: string): string {
  return `time_point(r.depart_at) <-> time_point(${time}), id_point(r.id) <-> point(0, 0)`;
}
