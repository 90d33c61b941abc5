import { Socket } from 'node:net';

/**
 * Sends the statements of one tick in one packet. pg flushes each pipelined statement by itself,
 * and a system call and a wake-up for each cost more than most of the statements do.
 */
export class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}
