import type { Person, Report, TrackRecord } from '@seatfolk/core';
import type { Send } from './client';

export interface PeopleApi {
  trackRecord(rideId: string, userId: string): Promise<TrackRecord>;
  blocked(): Promise<Person[]>;
  block(userId: string): Promise<void>;
  unblock(userId: string): Promise<void>;
  report(report: Report): Promise<void>;
}

export function peopleApi(send: Send): PeopleApi {
  return {
    trackRecord: (rideId, userId) => send('GET', `/rides/${rideId}/members/${userId}`),
    blocked: async () => (await send<{ blocks: Person[] }>('GET', '/me/blocks')).blocks,
    block: (userId) => send('PUT', `/me/blocks/${userId}`),
    unblock: (userId) => send('DELETE', `/me/blocks/${userId}`),
    report: (data) => send('POST', '/reports', { data }),
  };
}
