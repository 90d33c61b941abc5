import { Socket } from 'node:net';

/**
 * Sends the statements of one tick in one packet. pg flushes each pipelined statement by itself,
 * which costs a system call here and a wake-up in PostgreSQL for each.
 */
export class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
