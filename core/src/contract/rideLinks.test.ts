import { expect, test } from 'vitest';
import { rideIdIn, rideLink } from './rideLinks';

const id = '0b9e3c52-7a1d-4f0e-9c11-5d2f6a8b7c40';

test.each([
  rideLink('https://rides.example.com', id),
  `seatfolk://rides/${id.toUpperCase()}`,
  `https://rides.example.com/r/${id}/?from=chat`,
])('%s opens its ride', (url) => {
  expect(rideIdIn(url)).toBe(id);
});

test.each([
  'seatfolk://',
  'exp://192.0.2.1:8081',
  'seatfolk://rides/search',
  'seatfolk://rides/../me',
])('%s opens no ride', (url) => {
  expect(rideIdIn(url)).toBeNull();
});
