import type { RequestListener, ServerResponse } from 'node:http';
import { refusal, REFUSAL_STATUS } from '@seatfolk/core';

const BUSY_FROM = 16;
const SERVED_AT_ONCE = 128;
/** A request that takes longer is waiting for something, and gives its place to the next. */
const PLACE_HELD_MS = 500;

/** A long line is a burst, and is served, unless it has not cleared by then. */
const BURST = { length: 2000, lastsMs: 1500 };
const STANDING_LINE_LENGTH = 32;

/** Without a pause, clients that retry at once would leave no time for the others. */
const REFUSAL_PAUSE_MS = 150;
const BUSY = JSON.stringify(
  refusal('unavailable', 'Seatfolk is busy right now. Try again in a moment.'),
);

const BUSY_HEADERS = {
  'Content-Type': 'application/json',
  'Content-Length': Buffer.byteLength(BUSY),
  'Cache-Control': 'no-store',
  'Retry-After': 1,
};

function refuse(response: ServerResponse): void {
  response.writeHead(REFUSAL_STATUS.unavailable, BUSY_HEADERS).end(BUSY);
}

type Waiting = [serve: () => void, response: ServerResponse];

export interface Admission {
  /** Takes on only as much as gets done. It stands before Express, so that a refusal costs little. */
  guard(listener: RequestListener): RequestListener;
  /** Whether so many people are waiting for a reply that background work should give way. */
  isBusy(): boolean;
}

export function createAdmission(): Admission {
  const line: Waiting[] = [];
  let lineFormedAt = 0;
  let serving = 0;

  function admit(...[serve, response]: Waiting): void {
    serving++;
    const timer = setTimeout(makeRoom, PLACE_HELD_MS);
    function makeRoom(): void {
      clearTimeout(timer);
      response.off('close', makeRoom);
      serving--;
      admitNext();
    }
    response.on('close', makeRoom);
    serve();
  }

  function admitNext(): void {
    let next = line.shift();
    while (next?.[1].req.socket.destroyed) next = line.shift();
    if (next) admit(...next);
  }

  return {
    isBusy: () => serving >= BUSY_FROM,
    guard: (listener) => (request, response) => {
      const serve = (): void => listener(request, response);
      // A busy server is healthy: taking it out would only load the others.
      if (request.url === '/health') return serve();
      if (serving < SERVED_AT_ONCE) return admit(serve, response);
      if (line.length === 0) lineFormedAt = performance.now();
      const isBurst = performance.now() - lineFormedAt < BURST.lastsMs;
      if (line.length < (isBurst ? BURST.length : STANDING_LINE_LENGTH))
        line.push([serve, response]);
      else setTimeout(refuse, REFUSAL_PAUSE_MS, response);
    },
  };
}
