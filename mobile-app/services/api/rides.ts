import type {
  Match,
  Matches,
  NewRide,
  Page,
  Point,
  Ride,
  RideAction,
  SearchQuery,
  Segment,
} from '@seatfolk/core';
import { hasCode, type Send } from './client';

export interface RidesApi {
  /** Null if the ride is not available to this person. */
  read(rideId: string): Promise<Ride | null>;
  create(ride: NewRide): Promise<Ride>;
  act(rideId: string, action: RideAction): Promise<Ride>;
  search(query: SearchQuery): Promise<Matches>;
  near(query: SearchQuery): Promise<Match[]>;
  mine(segment: Segment, cursor: string | null): Promise<Page>;
  driverBoard(near: Point | null, cursor: string | null): Promise<Page>;
}

function paramsOf({ pickup, destination, time, seats }: SearchQuery): object {
  const from = { pickupLat: pickup.lat, pickupLon: pickup.lon };
  return { ...from, destLat: destination.lat, destLon: destination.lon, time, seats };
}

export function ridesApi(send: Send): RidesApi {
  return {
    read: (rideId) =>
      send<Ride>('GET', `/rides/${rideId}`).catch((error: unknown) => {
        if (hasCode(error, 'not_available')) return null;
        throw error;
      }),
    create: (data) => send('POST', '/rides', { data }),
    act(rideId, action) {
      const ride = `/rides/${rideId}`;
      switch (action.type) {
        case 'join':
        case 'party':
          return send('POST', `${ride}/${action.type}`, { data: action });
        case 'edit':
          return send('PATCH', ride, { data: action.plan });
        case 'remove':
        case 'confirm':
          return send('POST', `${ride}/members/${action.userId}/${action.type}`);
        case 'accept':
        case 'withdraw':
          return send('POST', `${ride}/driver/${action.type}`, { data: action });
        default:
          return send('POST', `${ride}/${action.type}`);
      }
    },
    search: (query) => send('GET', '/rides/search', { params: paramsOf(query) }),
    near: async (query) =>
      (await send<{ rides: Match[] }>('GET', '/rides/nearby', { params: paramsOf(query) })).rides,
    mine: (segment, cursor) => send('GET', '/me/rides', { params: { segment, cursor } }),
    driverBoard: (near, cursor) =>
      send('GET', '/rides/driver-board', { params: { ...near, cursor } }),
  };
}
