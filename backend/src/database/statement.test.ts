import { expect, test } from 'vitest';
import { sql, valuesFor } from './statement';

const statement = sql('SELECT $ride.id, $ride.fare.amount::int, $now, $ride.id');

test('each parameter is numbered once, and read along its path', () => {
  expect(statement.query.text).toBe('SELECT $1, $2::int, $3, $1');
  expect(valuesFor(statement, { ride: { id: 'a', fare: { amount: 0 } }, now: 5 })).toEqual([
    'a',
    0,
    5,
  ]);
});

test('a path through null gives null', () => {
  expect(valuesFor(statement, { ride: { id: 'a', fare: null }, now: 5 })).toEqual(['a', null, 5]);
});

test('a value that is missing is an error, at any depth', () => {
  expect(() => valuesFor(statement, { ride: null })).toThrow('no now');
  expect(() => valuesFor(statement, { ride: { id: 'a', fare: {} }, now: 5 })).toThrow('no amount');
});
