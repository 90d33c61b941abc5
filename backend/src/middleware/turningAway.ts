import type { ServerResponse } from 'node:http';
import { refusal, REFUSAL_STATUS } from '@seatfolk/core';

const PACE = { everyMs: 100, forMs: 6 };
const MOST_WAITING = 10_000;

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

/**
 * Gives the function that answers 503. Even a refusal takes time, and its connection may ask again at
 * once, so they go out at a pace that leaves most of the thread to those being served.
 */
export function createTurningAway(): (response: ServerResponse) => void {
  const waiting: ServerResponse[] = [];

  function refuseSome(): void {
    const until = performance.now() + PACE.forMs;
    while (waiting.length > 0 && performance.now() < until)
      refuse(waiting.shift() as ServerResponse);
    if (waiting.length > 0) setTimeout(refuseSome, PACE.everyMs);
  }

  return (response) => {
    if (waiting.length === 0) setTimeout(refuseSome, PACE.everyMs);
    if (waiting.length < MOST_WAITING) waiting.push(response);
    else refuse(response);
  };
}
