import type { Fare } from '../contract/shapes';

/** One seat's part of the fare when `seats` are taken, rounded up. */
export function shareOf({ amount, currency }: Fare, seats: number): Fare {
  return { amount: Math.ceil(amount / Math.max(seats, 1)), currency };
}
