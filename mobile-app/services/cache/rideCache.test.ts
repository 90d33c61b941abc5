import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { keys } from './keys';
import { refetch } from './refetching';
import { createRideCache, ridesIn } from './rideCache';

const rideAt = (second: number, seatsTaken: number) => ({
  id: 'a',
  seatsTaken,
  viewer: 'joined',
  status: 'open',
  updatedAt: `2030-01-01T00:00:0${second}.000Z`,
});

function cacheWith(ride, nextReply) {
  const client = new QueryClient();
  client.setQueryData(keys.ride('a'), ride);
  client.setQueryData(keys.upcoming('joined'), [ride]);
  client.setQueryData(keys.driverBoard, {
    pages: [{ rides: [ride], nextCursor: null }],
    pageParams: [null],
  });
  client.setQueryData(keys.search({}), [ride]);
  const copies = () =>
    client.getQueriesData({ queryKey: keys.rides }).flatMap(([, data]) => ridesIn(data));
  return { cache: createRideCache(client, { read: async () => nextReply }), client, copies };
}

test('a fresh ride replaces every cached copy', async () => {
  const { cache, copies } = cacheWith(rideAt(1, 1), rideAt(2, 3));
  await cache.refresh('a');
  expect(copies().map((ride) => ride.seatsTaken)).toEqual([3, 3, 3, 3]);
});

test('a ride moves to the list where it now belongs', async () => {
  const { cache, client } = cacheWith(rideAt(1, 2), { ...rideAt(2, 1), viewer: 'left' });
  client.setQueryData(keys.upcoming('left'), []);
  await cache.refresh('a');
  expect(client.getQueryData(keys.upcoming('joined'))).toEqual([]);
  expect(client.getQueryData(keys.upcoming('left'))).toMatchObject([{ id: 'a' }]);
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
  refetch(client, keys.rides);
  await expect.poll(() => list.getCurrentResult().data).toMatchObject([{ seatsTaken: 3 }]);
});
