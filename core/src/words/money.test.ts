import { expect, test } from 'vitest';
import { shareOf } from '../rules/fare';
import { formatMoney, readAmount } from './money';

test.each([
  '2000',
  '2,000',
  '₹ 2000',
  ' Rs. 2000/- ',
  'inr 2 000',
  '2000 rupees',
  '२०००',
  '２０００',
  '2.000',
  '2000.00',
  '\u200F2000',
])('%j is 2000 rupees', (typed) => expect(readAmount(typed, 'INR')).toBe(2000));

test('lakhs and other currencies’ own signs are read', () => {
  expect([
    readAmount('1,20,000', 'INR'),
    readAmount('$45', 'CAD'),
    readAmount('45 €', 'EUR'),
  ]).toEqual([120_000, 45, 45]);
});

test.each(['2k', '20.50', '20,00', '0.500', '-200', '1500-2000', '$20', '2e3', 'free', ''])(
  '%j is not guessed at',
  (typed) => expect(readAmount(typed, 'INR')).toBeNull(),
);

test('a share is rounded up, and rupees are grouped in lakhs', () => {
  expect(formatMoney(shareOf({ amount: 1_000_000, currency: 'INR' }, 3))).toBe('₹3,33,334');
});
