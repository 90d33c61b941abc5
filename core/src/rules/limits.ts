export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Every limit is inclusive. Lengths count code points. */
export const LIMITS = {
  bodyBytes: 32 * 1024,
  nameLength: 80,
  plateLength: 20,
  labelLength: 200,
  noteLength: 200,
  reportLength: 1000,
  partySize: 7,
  fareAmount: 10_000_000,
  shortestTripMeters: 200,
  waitingRidesPerUser: 100,
  pageSize: 30,
  watchedRides: 100,
  socketsPerUser: 10,
  alertsPerUser: 10,
  lookersToldAtOnce: 10,
  ridesFoundPerDay: 5,
  blocksPerUser: 200,
  reportsPerDay: 5,
  codeAttempts: 5,
  codeDigits: 6,
} as const;

/** Spans of time, in milliseconds. */
export const TIMING = {
  shortestNotice: 10 * MINUTE,
  longestNotice: 30 * DAY,
  pickupOpensBefore: HOUR,
  overlapWarning: HOUR,
  onBoardAfterDeparture: 30 * MINUTE,
  autoCancelAfter: 6 * HOUR,
  autoCompleteAfter: DAY,
  contactAfterEnd: DAY,
  abandonedRideKept: DAY,
  noticeKept: 30 * DAY,
  codeLifetime: 10 * MINUTE,
  challengeLifetime: 5 * MINUTE,
  signInLifetime: 90 * DAY,
} as const;

export function isoAt(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
