import { metersBetween, type Place, type Point } from '@seatfolk/core';
import type { Position } from '../device/types';
import type { PlaceService } from '../services/places/types';
import { formatDistance } from './format';

/** From farther off, a listed place's name would send people to the wrong spot. */
const NEAR_METERS = 500;
const ROUGH_METERS = 200;

export const isPin = ({ sourceId }: Place): boolean => sourceId.startsWith('pin:');

/** Where the phone was. It serves a search, and is posted only once it is confirmed on the map. */
export const isRawPosition = ({ sourceId }: Place): boolean => sourceId.startsWith('position:');

export const isRough = ({ accuracyMeters }: Position): boolean => accuracyMeters > ROUGH_METERS;

export function pinAt({ lat, lon }: Point, label: string): Place {
  return { label, lat, lon, sourceId: `pin:${lat.toFixed(5)},${lon.toFixed(5)}` };
}

/** Words for a bare point, and whether someone else could find it by them. */
export async function describe(
  point: Point,
  placeService: PlaceService,
): Promise<{ label: string; isTelling: boolean }> {
  const nearest = (await placeService.nearest(point).catch(() => null))?.place;
  if (!nearest) return { label: 'Pinned location', isTelling: false };
  const meters = metersBetween(point, nearest);
  const isTelling = meters <= NEAR_METERS;
  return {
    label: `${isTelling ? 'Near' : `${formatDistance(meters)} from`} ${nearest.label}`,
    isTelling,
  };
}

export function placeAt(position: Position): Place {
  const { lat, lon, accuracyMeters } = position;
  const label = isRough(position)
    ? `My location, to within ${formatDistance(accuracyMeters)}`
    : 'My location';
  return { label, lat, lon, sourceId: `position:${Math.round(accuracyMeters)}` };
}

export function positionIn({ lat, lon, sourceId }: Place): Position {
  return { lat, lon, accuracyMeters: Number(sourceId.split(':')[1]) };
}
