import type { InTurn } from '../lib/turns';
import type { Parts } from '../parts';
import type { Message } from '../realtime/messages';

export interface Context extends Parts {
  /** Delivers a message here and on every other server process. Call it only after the commit. */
  publish(message: Message): void;
  inTurn: InTurn;
}
