interface Pace {
  /** The longest that a first refresh is put off, at random. */
  jitterMs: number;
  /** The pause between two, which keeps busy rides from using up the person's rate limit. */
  pauseMs: number;
}

export const OWN_RIDES: Pace = { jitterMs: 0, pauseMs: 500 };
// Thousands may be watching one ride.
export const OTHER_RIDES: Pace = { jitterMs: 2000, pauseMs: 1000 };

export interface RefreshQueue {
  add(rideId: string): void;
  keepOnly(rideIds: string[]): void;
}

const RETRY_MS = 3000;

/** Refreshes changed rides one at a time. However often a ride changes, it waits there once. */
export function createRefreshQueue(
  refresh: (rideId: string) => Promise<unknown>,
  { jitterMs, pauseMs }: Pace,
): RefreshQueue {
  let waiting: string[] = [];
  let isBusy = false;

  function refreshNext(): void {
    const rideId = waiting.shift();
    isBusy = rideId !== undefined;
    if (!rideId) return;
    refresh(rideId).then(
      () => setTimeout(refreshNext, pauseMs),
      () => {
        add(rideId);
        setTimeout(refreshNext, RETRY_MS);
      },
    );
  }

  function add(rideId: string): void {
    if (!waiting.includes(rideId)) waiting.push(rideId);
    if (isBusy) return;
    isBusy = true;
    setTimeout(refreshNext, Math.random() * jitterMs);
  }

  return {
    add,
    keepOnly(rideIds) {
      waiting = waiting.filter((rideId) => rideIds.includes(rideId));
    },
  };
}
