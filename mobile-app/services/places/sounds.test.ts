import { describe, expect, it } from 'vitest';

import { soundOf } from './sounds';

describe('soundOf', () => {
  it.each([
    ['aspirates', 'tirupathi', 'thirupati'],
    ['doubled letters', 'hubballi', 'hubali'],
    ['sh and s', 'shivaji', 'sivaji'],
    ['b, v and w', 'bijaywada', 'vijayavada'],
    ['c and k', 'calicut', 'kalikat'],
    ['j and z', 'hazratganj', 'hajratgunj'],
    ['x and ksh', 'laxminagar', 'lakshminagar'],
    ['f and ph', 'faridabad', 'pharidabad'],
    ['long vowels', 'roorkee', 'rurki'],
    ['a final vowel', 'mysuru', 'maisur'],
    ['unspoken vowels', 'yashwantpur', 'yesvantapura'],
  ])('folds %s: %s and %s', (_what, one, other) => {
    expect(soundOf(one)).toBe(soundOf(other));
  });

  it.each([
    ['rgia', 'riga'],
    ['agra', 'agar'],
    ['andheri', 'nadir'],
  ])('tells %s from %s', (one, other) => {
    expect(soundOf(one)).not.toBe(soundOf(other));
  });

  it('lets only a long beginning stand for a name', () => {
    expect(soundOf('visakhapatnam').startsWith(soundOf('vishakap'))).toBe(true);
    expect(soundOf('panipat').startsWith(soundOf('pune'))).toBe(false);
  });
});
