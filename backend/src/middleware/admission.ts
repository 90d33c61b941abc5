import type { RequestListener, ServerResponse } from 'node:http';
import { setImmediate as endOfTurn } from 'node:timers/promises';
import { createTurningAway } from './turningAway';

const BUSY_FROM = 16;
const SERVED_AT_ONCE = 128;
/** A request that takes longer is waiting for something, and gives its place to the next. */
const PLACE_HELD_MS = 500;

/** A long line is a burst, and is served, unless it has not cleared by then. */
const BURST = { length: 2000, lastsMs: 1500 };
const STANDING_LINE_LENGTH = 32;
/** A flood comes in waves, and the line can clear between them. It is over after this long with no refusal. */
const CALM_MS = 500;

/** The longest that work is put off for new connections at a stretch. */
const ACCEPTING_MS = 200;

type Waiting = [serve: () => void, response: ServerResponse];

export interface Admission {
  /** Takes on only as much as gets done. It stands before Express, so that a refusal costs little. */
  guard(listener: RequestListener): RequestListener;
  /**
   * Node accepts one connection in each turn of its loop, and a busy loop turns so slowly that a crowd
   * would wait unseen for seconds. So while connections keep coming, no more work is started.
   */
  onConnection(): void;
  /** Whether so many people are waiting for a reply that background work should give way. */
  isBusy(): boolean;
}

export function createAdmission(): Admission {
  const turnAway = createTurningAway();
  const line: Waiting[] = [];
  let lineFormedAt = 0;
  let floodedUntil = 0;
  let serving = 0;
  let hasJustAccepted = false;
  let isAccepting = false;
  const hasRoom = (): boolean => serving < SERVED_AT_ONCE && !isAccepting;

  function admit(...[serve, response]: Waiting): void {
    serving++;
    const timer = setTimeout(makeRoom, PLACE_HELD_MS);
    function makeRoom(): void {
      clearTimeout(timer);
      response.off('close', makeRoom);
      serving--;
      admitWaiting();
    }
    response.on('close', makeRoom);
    serve();
  }

  function admitWaiting(): void {
    while (hasRoom() && line.length > 0) {
      const [serve, response] = line.shift() as Waiting;
      if (!response.req.socket.destroyed) admit(serve, response);
    }
  }

  async function letConnectionsIn(): Promise<void> {
    const until = performance.now() + ACCEPTING_MS;
    isAccepting = true;
    await endOfTurn();
    while (hasJustAccepted && performance.now() < until) {
      hasJustAccepted = false;
      await endOfTurn();
    }
    isAccepting = false;
    admitWaiting();
  }

  return {
    isBusy: () => serving + line.length >= BUSY_FROM,
    onConnection() {
      hasJustAccepted = true;
      if (!isAccepting) void letConnectionsIn();
    },
    guard: (listener) => (request, response) => {
      const serve = (): void => listener(request, response);
      // A busy server is healthy: taking it out would only load the others.
      if (request.url === '/health') return serve();
      if (hasRoom()) return admit(serve, response);
      const now = performance.now();
      if (line.length === 0 && now >= floodedUntil) lineFormedAt = now;
      const isBurst = now - lineFormedAt < BURST.lastsMs;
      const places = SERVED_AT_ONCE + (isBurst ? BURST.length : STANDING_LINE_LENGTH);
      if (serving + line.length < places) return void line.push([serve, response]);
      floodedUntil = now + CALM_MS;
      turnAway(response);
    },
  };
}
