import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { keys } from './keys';
import { createRideCache, ridesIn } from './rideCache';

const rideAt = (second: number, seatsTaken: number) => ({
  id: 'a',
  seatsTaken,
  updatedAt: `2030-01-01T00:00:0${second}.000Z`,
});

function cacheWith(ride, nextReply) {
  const client = new QueryClient();
  client.setQueryData(keys.ride('a'), ride);
  client.setQueryData(keys.upcoming('joined'), [ride]);
  client.setQueryData(keys.history, {
    pages: [{ rides: [ride], nextCursor: null }],
    pageParams: [null],
  });
  client.setQueryData(keys.search({}), { rides: [], withDriver: [{ ...ride, pickupMeters: 200 }] });
  const copies = () =>
    client.getQueriesData({ queryKey: keys.rides }).flatMap(([, data]) => ridesIn(data));
  return { cache: createRideCache(client, { read: async () => nextReply }), copies };
}

test('a fresh ride replaces every cached copy, and a match keeps its distances', async () => {
  const { cache, copies } = cacheWith(rideAt(1, 1), rideAt(2, 3));
  await cache.refresh('a');
  expect(copies().map((ride) => ride.seatsTaken)).toEqual([3, 3, 3, 3]);
  expect(copies().at(-1)).toMatchObject({ pickupMeters: 200 });
});

test('a reply that was overtaken changes nothing', async () => {
  const { cache, copies } = cacheWith(rideAt(2, 3), rideAt(1, 1));
  expect(await cache.refresh('a')).toMatchObject({ seatsTaken: 3 });
  expect(copies().map((ride) => ride.seatsTaken)).toEqual([3, 3, 3, 3]);
});

test('a ride that is no longer available goes from every list', async () => {
  const { cache, copies } = cacheWith(rideAt(1, 1), null);
  expect(await cache.refresh('a')).toBeNull();
  expect(copies()).toEqual([]);
});

test('a change during a list’s first load is not missed', async () => {
  const client = new QueryClient();
  const replies = [[rideAt(1, 1)], [rideAt(2, 3)]];
  const list = new QueryObserver(client, {
    queryKey: keys.upcoming('created'),
    queryFn: async () => replies.shift(),
  });
  list.subscribe(() => {});
  createRideCache(client, {}).refetch(keys.ownLists);
  await expect.poll(() => list.getCurrentResult().data).toMatchObject([{ seatsTaken: 3 }]);
});
