import { metersBetween, type Place, type Point } from '@seatfolk/core';
import type { PlaceService } from '../services/places/types';
import { formatDistance } from './format';

const NEAR_METERS = 3000;

/** A place for a bare point, named after the nearest listed one. */
export async function pinAt({ lat, lon }: Point, placeService: PlaceService): Promise<Place> {
  const pin = { lat, lon, sourceId: `pin:${lat.toFixed(5)},${lon.toFixed(5)}` };
  const nearest = (await placeService.nearest(pin).catch(() => null))?.place;
  if (!nearest) return { ...pin, label: 'Pinned location' };
  const meters = metersBetween(pin, nearest);
  return {
    ...pin,
    label: `${meters <= NEAR_METERS ? 'Near' : `${formatDistance(meters)} from`} ${nearest.label}`,
  };
}
