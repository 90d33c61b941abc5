export function rideLink(origin: string, rideId: string): string {
  return `${origin}/r/${rideId}`;
}

/** Reads both a shared link and `seatfolk://rides/…`. */
export function rideIdIn(url: string): string | null {
  return /\/(?:r|rides)\/([0-9a-f][\w-]{20,})/.exec(url.toLowerCase())?.[1] ?? null;
}
