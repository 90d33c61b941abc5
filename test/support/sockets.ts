import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import type { Person } from './person';

/** A socket that closes when the test ends. It never reconnects unless `options` say so. */
export function openSocket(url: string, auth: object, options: object = {}) {
  const socket = io(url, {
    path: '/ws',
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth,
    ...options,
  });
  onTestFinished(() => void socket.close());
  const admitted = new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return { socket, admitted };
}

/** Connects as the person and records all that they hear. */
export async function listen(person: Person, options?: object) {
  const { socket, admitted } = openSocket(person.server.url, { token: person.token }, options);
  const heard: { event: string; payload: Record<string, string> }[] = [];
  const disconnections: string[] = [];
  socket.onAny((event, payload) => heard.push({ event, payload }));
  socket.on('disconnect', (reason) => disconnections.push(reason));
  await admitted;

  const isEventOf = (ride: { id: string }, { event, payload }: (typeof heard)[number]) =>
    event !== 'notification' && payload.rideId === ride.id;
  const eventsOf = (ride: { id: string }) =>
    heard.filter((entry) => isEventOf(ride, entry)).map(({ event }) => event);

  return {
    socket,
    heard,
    disconnections,
    eventsOf,
    /** Those about the person's own rides. */
    notices: () =>
      heard
        .filter(({ event, payload }) => event === 'notification' && payload.kind !== 'ride_found')
        .map(({ payload }) => payload),
    watch: (rideIds: unknown) => socket.emitWithAck('watch', rideIds),

    /** Checks that these events of the ride have come, and no others, then forgets them. */
    async hears(ride: { id: string }, events: string[]) {
      await expect.poll(() => eventsOf(ride).length).toBeGreaterThanOrEqual(events.length);
      // A trip to the store and one over the socket let a stray event arrive first. A refused
      // `watch` changes nothing.
      await person.call('GET /me');
      await socket.emitWithAck('watch', null);
      expect(eventsOf(ride).sort()).toEqual(events.toSorted());
      heard.splice(0, Infinity, ...heard.filter((entry) => !isEventOf(ride, entry)));
    },
  };
}
