import type { RideStatus } from '../contract/shapes';

export function isWaiting(status: RideStatus): boolean {
  return status === 'open' || status === 'full' || status === 'driver_assigned';
}

export function hasEnded(status: RideStatus): boolean {
  return status === 'completed' || status === 'cancelled';
}

export function wantsDriver(ride: { status: RideStatus; needsDriver: boolean }): boolean {
  return ride.needsDriver && (ride.status === 'open' || ride.status === 'full');
}
