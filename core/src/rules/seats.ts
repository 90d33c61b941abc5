import type { RidePlan, RideStatus } from '../contract/shapes';

export type Car = Pick<RidePlan, 'carSize' | 'needsDriver'>;

/** Passenger seats: a hired driver takes one of the car's. */
export function capacityOf(car: Car): number {
  return car.needsDriver ? car.carSize - 1 : car.carSize;
}

export function freeSeats(ride: Car & { seatsTaken: number }): number {
  return capacityOf(ride) - ride.seatsTaken;
}

export function waitingStatus(ride: Car & { seatsTaken: number }, hasDriver: boolean): RideStatus {
  if (hasDriver) return 'driver_assigned';
  return freeSeats(ride) > 0 ? 'open' : 'full';
}
