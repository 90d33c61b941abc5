import type { Message, SocketServer } from './messages';

/** Joins a Socket.IO server to the other processes. */
export interface ClusterLink {
  /**
   * `onListening` fires each time the link starts to hear the others, after which nothing more is
   * missed. `onSendFailed` fires when the others may have missed something.
   */
  connect(io: SocketServer, hooks: { onListening(): void; onSendFailed(): void }): Promise<void>;
  close(): Promise<void>;
}

export interface Outbox {
  add(message: Message): void;
  flush(): void;
}

const GATHER_MS = 5;
// With the adapter's envelope this stays under the 8,000 bytes that one NOTIFY can carry.
const BATCH_BYTES = 7000;

/** Sends a lone message at once, and under load gathers many into each NOTIFY. */
export function createOutbox(io: SocketServer): Outbox {
  let batch: Message[] = [];
  let batchBytes = 0;
  let gathering = false;

  function flush(): void {
    if (batch.length > 0) io.serverSideEmit('messages', batch);
    batch = [];
    batchBytes = 0;
  }

  function flushAndGather(): void {
    gathering = batch.length > 0;
    flush();
    if (gathering) setTimeout(flushAndGather, GATHER_MS);
  }

  return {
    add(message) {
      const bytes = Buffer.byteLength(JSON.stringify(message)) + 1;
      if (batchBytes + bytes > BATCH_BYTES) flush();
      batch.push(message);
      batchBytes += bytes;
      if (!gathering) flushAndGather();
    },
    flush,
  };
}
