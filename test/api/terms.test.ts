import { termsOf } from '@seatfolk/core';
import { expect, test } from 'vitest';
import { HOUR } from '../fakes/clock';
import { CAMPUS, STATION } from '../support/geo';
import { badFieldsOf, ok, outcomeOf } from '../support/http';
import { stage } from '../support/scene';
import { onBothStores } from '../support/world';

const FARE = { amount: 2000, currency: 'INR' };

const joinSeeing = (person, { id }, seen) =>
  person.call(`POST /rides/${id}/join`, { partySize: 1, seen });
const acceptSeeing = (person, { id }, seen) =>
  person.call(`POST /rides/${id}/driver/accept`, { seen });

onBothStores('what was confirmed', (world) => {
  test.each([
    ['pickup', () => ({ ...CAMPUS, label: 'Back gate' })],
    ['destination', () => STATION],
    ['departAt', () => world.clock.in(36 * HOUR)],
    ['girlsOnly', () => false],
    ['fare', () => ({ ...FARE, amount: 2001 })],
    ['fare', () => null],
  ])('a join or accept is refused once the %s differs from what was seen', async (field, value) => {
    const [creator, joiner, driver] = [
      await world.woman(),
      await world.woman(),
      await world.driver(),
    ];
    const shown = await creator.newRide({ girlsOnly: true, fare: FARE });
    const ride = await ok(creator.edit(shown, { [field]: value() }));
    expect(await outcomeOf(joinSeeing(joiner, ride, termsOf(shown)))).toBe('409 ride_changed');
    expect(await outcomeOf(acceptSeeing(driver, ride, termsOf(shown)))).toBe('409 ride_changed');
    expect(await creator.view(ride)).toEqual(ride);

    await ok(joinSeeing(joiner, ride, termsOf(ride)));
    expect(await outcomeOf(joinSeeing(joiner, ride, termsOf(shown)))).toBe('200');
  });

  test('it is held against the ride as that person sees it, so a hidden note cannot be guessed', async () => {
    const { ride, driver } = await stage(world, 'open', { girlsOnly: true });
    expect(await outcomeOf(acceptSeeing(driver, ride, { note: ride.note }))).toBe(
      '409 ride_changed',
    );
    expect(await outcomeOf(acceptSeeing(driver, ride, await driver.view(ride)))).toBe('200');
  });

  test('the zone locks with the pickup, and the fare with a driver', async () => {
    const { ride, creator, driver } = await stage(world, 'open', {
      timeZone: 'Asia/Kolkata',
      fare: { ...FARE, currency: ' inr' },
    });
    expect(ride).toMatchObject({ timeZone: 'Asia/Kolkata', fare: FARE });
    expect(await outcomeOf(creator.edit(ride, { timeZone: 'Asia/Dubai' }))).toBe('409 ride_locked');
    expect((await ok(creator.edit(ride, { fare: null }))).fare).toBeNull();
    await ok(driver.accept(ride));
    expect(await outcomeOf(creator.edit(ride, { fare: FARE }))).toBe('409 ride_locked');
  });

  test.each([
    [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
    [{ timeZone: '+05:30' }, 'timeZone'],
    [{ timeZone: 5.5 }, 'timeZone'],
    [{ fare: 2000 }, 'fare'],
    ...[0, 10_000_001, 1.5, '2000'].map((amount) => [{ fare: { ...FARE, amount } }, 'fare.amount']),
    [{ fare: { ...FARE, currency: '₹' } }, 'fare.currency'],
  ])('%j is refused', async (plan, field) => {
    expect(await badFieldsOf((await world.woman()).create(plan))).toEqual([field]);
  });
});
