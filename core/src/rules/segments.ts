import type { Ride, Segment, ViewerRole } from '../contract/shapes';
import { isAboard } from './record';
import { hasEnded } from './status';

const UPCOMING: Record<ViewerRole, Segment | null> = {
  creator: 'created',
  joined: 'joined',
  driver: 'joined',
  left: 'left',
  removed: 'left',
  none: null,
};

/** Which of the viewer's own lists holds the ride. */
export function segmentOf({ viewer, status }: Pick<Ride, 'viewer' | 'status'>): Segment | null {
  if (hasEnded(status)) return isAboard(viewer) ? 'history' : null;
  return UPCOMING[viewer];
}

type Listed = Pick<Ride, 'id' | 'departAt' | 'endedAt'>;

/** Where a ride stands in a list: by its departure, and in History by its end. */
export interface ListPosition {
  time: string;
  id: string;
}

export function positionOf({ id, departAt, endedAt }: Listed): ListPosition {
  return { time: endedAt ?? departAt, id };
}

export function earliestFirst(a: ListPosition, b: ListPosition): number {
  const [first, second] = [a.time + a.id, b.time + b.id];
  return Number(first > second) - Number(first < second);
}
