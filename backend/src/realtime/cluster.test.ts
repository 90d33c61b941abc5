import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createOutbox } from './cluster';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function recordingOutbox() {
  const batches = [];
  return { batches, ...createOutbox({ serverSideEmit: (_event, batch) => batches.push(batch) }) };
}

test('a message after a quiet spell goes out at once', () => {
  const { add, batches } = recordingOutbox();
  add({ kind: 'eventsLost' });
  vi.runAllTimers();
  add({ kind: 'eventsLost' });
  expect(batches).toHaveLength(2);
});

test('a burst goes out whole and in order, in batches that each fit one NOTIFY', () => {
  const { add, batches } = recordingOutbox();
  const burst = Array.from({ length: 100 }, (_, index) => ({
    kind: 'notice',
    body: '🚕'.repeat(index),
  }));
  burst.forEach(add);
  vi.runAllTimers();
  expect(batches.flat()).toEqual(burst);
  expect(batches.length).toBeLessThan(10);
  for (const batch of batches) expect(Buffer.byteLength(JSON.stringify(batch))).toBeLessThan(7800);
});
