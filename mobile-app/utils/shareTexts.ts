import {
  departureInWords,
  formatMoney,
  freeSeats,
  isolated,
  plural,
  rideLink,
  routeInWords,
  shareOf,
  type Ride,
} from '@seatfolk/core';

/** `ride` carries the zone in which its sender sees it. */
export function invitationTo(ride: Ride, origin: string, now: number): string {
  const facts = [
    `${plural(freeSeats(ride), 'seat')} free`,
    ride.fare && `about ${formatMoney(shareOf(ride.fare, ride.seatsTaken + 1))} each if you join`,
    ride.girlsOnly && 'girls only',
  ];
  return [
    `Share a cab from ${routeInWords(ride)}?`,
    departureInWords(ride, now),
    facts.filter(Boolean).join(', '),
    `Join on Seatfolk: ${rideLink(origin, ride.id)}`,
  ].join('\n');
}

/** For someone at home. It holds no phone number. */
export function tripDetailsOf(ride: Ride, now: number): string {
  const { driver, members } = ride;
  const car =
    driver &&
    [driver.name, driver.vehicle.make, driver.vehicle.plate].flatMap((fact) =>
      fact ? isolated(fact) : [],
    );
  return [
    `I am sharing a cab from ${routeInWords(ride)}.`,
    departureInWords(ride, now),
    `Passengers: ${members.map(({ name }) => isolated(name)).join(', ')}`,
    car && `Driver: ${car.join(', ')}`,
  ]
    .filter(Boolean)
    .join('\n');
}
