import { joinedMembers, lookersToTell, offerOf, searchLike, wantsCompany } from '@seatfolk/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, MINUTE } from '../fakes/clock';
import { moved } from '../support/geo';
import { outcomeOf } from '../support/http';
import { inTurn } from '../support/lists';
import { onBothStores } from '../support/world';

const PEOPLE = 16;

onBothStores('who is alerted', (world) => {
  /** Every alert and lone creator, found without the store's own search. */
  async function everyLooker(people, rideIds, heardOf) {
    const rides = await Promise.all(rideIds.map((id) => world.store.rides.byId(id)));
    const lookers = people.map(async (person) => {
      const actor = { ...person, ...(await world.store.users.byId(person.id)) };
      const own = rides
        .filter(
          (ride) =>
            ride.creatorId === person.id &&
            wantsCompany(ride, joinedMembers(ride).length, world.now()),
        )
        .map((ride) => ({ id: ride.id, ...searchLike(ride) }));
      const trips = [...(await world.store.alerts.ofUser(person.id, world.now())), ...own];
      return trips.map((query) => ({
        actor,
        query,
        tripId: query.id,
        heardOf: heardOf.get(person.id),
      }));
    });
    return (await Promise.all(lookers)).flat();
  }

  test.each([
    [1, { lat: 13, lon: 77.6 }, 12_000],
    [2, { lat: -16.8, lon: 179.99 }, 30_000],
    [3, { lat: 89.99, lon: 10 }, 9000],
  ])('equals a plain scan, with seed %i', async (seed, site, length) => {
    const within = (centre, meters) =>
      fc.tuple(fc.nat(meters), fc.nat(359)).map((way) => moved(centre, ...way));
    const anyStep = fc.record({
      action: fc.constantFrom(
        'alert',
        'alert',
        'create',
        'create',
        'create',
        'join',
        'join',
        'leave',
        'remove',
        'edit',
        'block',
        'wait',
      ),
      who: fc.nat(PEOPLE - 1),
      whom: fc.nat(1000),
      pickup: within(moved(site, length, 80), 4000),
      destination: within(site, 2500),
      offset: fc.nat(30).map((tens) => tens * 10 * MINUTE),
      seats: fc.constantFrom(1, 1, 1, 2, 3),
      girlsOnly: fc.constantFrom(false, false, true),
    });
    const people = await inTurn(PEOPLE, (index) => (index % 4 ? world.woman() : world.man()));
    const personWith = (id) => people.find((person) => person.id === id);
    const heardOf = new Map(people.map(({ id }) => [id, []]));
    const [rideIds, start] = [[], world.now() + 500 * HOUR];

    for (const step of fc.sample(anyStep, { seed, numRuns: 120, unbiased: true })) {
      const { pickup, destination, seats, girlsOnly } = step;
      const [person, time] = [people[step.who], new Date(start + step.offset).toISOString()];
      const target =
        rideIds.length > 0
          ? await world.store.rides.byId(rideIds[step.whom % rideIds.length])
          : null;
      const [creator, last] = [
        target?.creatorId,
        target && joinedMembers(target).at(-1).userId,
      ].map(personWith);
      const reply = await {
        alert: () => person.setAlert({ pickup, destination, time, seats }),
        create: () =>
          person.create({ pickup, destination, departAt: time, partySize: seats, girlsOnly }),
        join: () => target && person.join(target, seats),
        leave: () => target && last.leave(target),
        remove: () => target && creator.remove(target, last),
        edit: () => target && creator.edit(target, { departAt: time, girlsOnly: false }),
        block: () => person.block(people[step.whom % PEOPLE]),
        wait: () => world.clock.advance(6 * HOUR),
      }[step.action]();
      if (!reply?.body?.viewer) continue;

      if (step.action === 'create') rideIds.push(reply.body.id);
      const after = await world.store.rides.byId(reply.body.id);
      const offer = offerOf({ before: step.action === 'create' ? null : target, after });
      await world.runJobs();
      for (const { actor, tripId } of offer
        ? lookersToTell(offer, await everyLooker(people, rideIds, heardOf), world.now())
        : []) {
        heardOf
          .get(actor.id)
          .unshift({ rideId: after.id, tripId, creatorId: after.creatorId, at: world.now() });
        expect(await outcomeOf(personWith(actor.id).read(after))).toBe('200');
      }
    }

    for (const { id } of people) {
      const found = (await world.store.notices.page(id, undefined, 1000)).filter(
        ({ kind }) => kind === 'ride_found',
      );
      expect(found.map(({ rideId }) => rideId)).toEqual(
        heardOf.get(id).map(({ rideId }) => rideId),
      );
    }
    expect([...heardOf.values()].flat().length).toBeGreaterThan(30);
  });
});
