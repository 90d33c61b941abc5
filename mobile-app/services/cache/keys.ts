import type { SearchQuery, Segment } from '@seatfolk/core';

/** A shorter key stands for every key that starts with it. */
export const keys = {
  rides: ['rides'] as const,
  ride: (rideId: string): readonly unknown[] => ['rides', 'one', rideId],
  upcoming: (segment: Segment): readonly unknown[] => ['rides', 'own', segment],
  history: ['rides', 'history'] as const,
  otherPeoplesLists: ['rides', 'others'] as const,
  search: (query: SearchQuery): readonly unknown[] => ['rides', 'others', 'search', query],
  driverBoard: ['rides', 'others', 'board'] as const,

  updates: ['updates'] as const,
  alerts: ['alerts'] as const,
  blocked: ['blocked'] as const,
  trackRecord: (userId: string): readonly unknown[] => ['trackRecord', userId],
  user: ['user'] as const,
  passkeys: ['passkeys'] as const,
  device: (name: string): readonly unknown[] => ['device', name],
};
