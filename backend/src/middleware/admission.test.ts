import { EventEmitter } from 'node:events';
import { setImmediate as endOfTurn } from 'node:timers/promises';
import { beforeEach, expect, test, vi } from 'vitest';
import { createAdmission } from './admission';

let admission, served, refused, arrive;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  [served, refused] = [[], []];
  admission = createAdmission();
  const listener = admission.guard((_request, response) => served.push(response));
  const writeHead = (status, headers) => ({
    end: (body) => refused.push({ status, headers, ...JSON.parse(body) }),
  });
  arrive = (count, request = {}) => {
    const req = { url: '/me', socket: {}, ...request };
    for (let made = 0; made < count; made++)
      listener(req, Object.assign(new EventEmitter(), { req, writeHead }));
  };
  return () => vi.useRealTimers();
});

function finishAll() {
  for (const response of served) response.emit('close');
}

test('a burst waits in line and is served whole', () => {
  arrive(2000);
  expect(served).toHaveLength(128);
  finishAll();
  vi.runAllTimers();
  expect([served.length, refused.length]).toEqual([2000, 0]);
});

test('a line that does not clear refuses newcomers, but not the health check, until it has', () => {
  arrive(1000);
  vi.advanceTimersByTime(1500);
  arrive(10);
  arrive(1, { url: '/health' });
  vi.advanceTimersByTime(150);
  expect(refused).toHaveLength(10);
  expect(refused[0]).toMatchObject({
    status: 503,
    code: 'unavailable',
    headers: { 'Retry-After': 1 },
  });

  finishAll();
  vi.advanceTimersByTime(1000 * refused[0].headers['Retry-After']);
  arrive(500);
  finishAll();
  expect(served).toHaveLength(1501);
});

test('a flood is not taken for a new burst when the line clears for a moment', () => {
  arrive(1000);
  vi.advanceTimersByTime(1500);
  arrive(1);
  for (let wave = 1; wave <= 10; wave++) {
    finishAll();
    vi.advanceTimersByTime(100);
    arrive(500);
    finishAll();
    expect(served).toHaveLength(1000 + wave * (128 + 32));
  }
});

test('requests that stall give up their places, and those whose clients left are never served', () => {
  arrive(128);
  arrive(50, { socket: { destroyed: true } });
  arrive(1);
  vi.advanceTimersByTime(500);
  expect(served).toHaveLength(129);
});

async function connectInEachTurn(turns) {
  for (let turn = 0; turn < turns; turn++) {
    admission.onConnection();
    await endOfTurn();
  }
}

test('no work is started while connections keep coming', async () => {
  await connectInEachTurn(1);
  arrive(3);
  await connectInEachTurn(20);
  expect(served).toHaveLength(0);
  await endOfTurn();
  expect(served).toHaveLength(3);
});

test('connections that never stop coming hold work up only for a while', async () => {
  await connectInEachTurn(1);
  arrive(3);
  vi.advanceTimersByTime(200);
  await connectInEachTurn(1);
  expect(served).toHaveLength(3);
});

test('the server is busy only while many wait for a reply', () => {
  arrive(3);
  expect(admission.isBusy()).toBe(false);
  arrive(30);
  expect(admission.isBusy()).toBe(true);
  finishAll();
  expect(admission.isBusy()).toBe(false);
});
