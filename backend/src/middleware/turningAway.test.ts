import { beforeEach, expect, test, vi } from 'vitest';
import { createTurningAway } from './turningAway';

let refused, turnAway;

beforeEach(() => {
  vi.useFakeTimers();
  refused = [];
  // Each refusal takes a millisecond.
  vi.spyOn(performance, 'now').mockImplementation(() => refused.length);
  const answer = createTurningAway();
  turnAway = (count) => {
    for (let number = 0; number < count; number++)
      answer({ writeHead: () => ({ end: () => refused.push(number) }) });
  };
  return () => vi.useRealTimers();
});

test('refusals take under a tenth of the time, and go out in order', () => {
  turnAway(16);
  for (const count of [6, 12, 16]) {
    vi.advanceTimersByTime(100);
    expect(refused).toEqual([...Array(count).keys()]);
  }
  expect(vi.getTimerCount()).toBe(0);
});

test('no more than 10,000 are kept waiting', () => {
  turnAway(10_002);
  expect(refused).toEqual([10_000, 10_001]);
});
