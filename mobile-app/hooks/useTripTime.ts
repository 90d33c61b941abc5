import { MINUTE } from '@seatfolk/core';
import { useDevice } from '../context/DeviceContext';
import { tripTimeOf, type TripTime } from '../utils/tripTime';
import { useNow } from './useNow';

export function useTripTime(at: string | number, timeZone: string | null | undefined): TripTime {
  const { uses24HourClock } = useDevice();
  return tripTimeOf(at, timeZone, useNow(MINUTE), uses24HourClock);
}
