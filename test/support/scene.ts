import type { RideStatus } from '@seatfolk/core';
import { expect } from 'vitest';
import { ok } from './http';
import type { People } from './people';

/**
 * A 4-seat ride in `status`, with one of each kind of person. `driver` has accepted it, unless it is
 * open or full. The creator and the member hold a seat each; on a full ride the creator holds three.
 */
export async function stage(people: People, status: RideStatus, plan: object = {}) {
  const [creator, member, leaver, removed, stranger, driver] = await Promise.all([
    people.woman(),
    people.woman(),
    people.woman(),
    people.woman(),
    people.woman(),
    people.driver(),
  ]);
  const created = await creator.newRide({ note: 'Blue suitcase', ...plan });
  for (const person of [member, leaver, removed]) await ok(person.join(created));
  await ok(leaver.leave(created));
  await ok(creator.remove(created, removed));

  await ok(creator.confirm(created, member));

  if (status === 'full') await ok(creator.party(created, 3));
  else if (status !== 'open') {
    await ok(driver.accept(created));
    await ok(creator.confirm(created, driver));
  }
  if (status === 'in_progress' || status === 'completed') await ok(driver.pickup(created));
  if (status === 'completed') await ok(driver.complete(created));
  if (status === 'cancelled') await ok(creator.cancel(created));

  const ride = await creator.view(created);
  expect(ride.status).toBe(status);
  return { ride, creator, member, leaver, removed, stranger, driver };
}
