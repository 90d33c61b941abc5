import { expect, test } from 'vitest';
import { stage } from '../support/scene';
import { onBothStores } from '../support/world';

// Half an hour before departure. On an open or full ride, `driver` has not accepted.
const PEOPLE = ['creator', 'member', 'leaver', 'removed', 'stranger', 'driver', 'otherDriver'];

const TABLE = {
  open: `
    join      same    same    ok      no  ok      ok      ok
    party     ok      ok      no      no  no      no      no
    leave     no      ok      same    no  no      no      no
    remove    ok      no      no      no  no      no      no
    edit      ok      no      no      no  no      no      no
    cancel    ok      no      no      no  no      no      no
    accept    no      no      no      no  no      ok      ok
    withdraw  no      no      no      no  no      no      no
    pickup    no      no      no      no  no      no      no
    complete  closed  no      no      no  no      no      no`,
  full: `
    join      joined  same    seats   no  seats   seats   seats
    party     ok      seats   no      no  no      no      no
    leave     no      ok      same    no  no      no      no
    remove    ok      no      no      no  no      no      no
    edit      ok      no      no      no  no      no      no
    cancel    ok      no      no      no  no      no      no
    accept    no      no      no      no  no      ok      ok
    withdraw  no      no      no      no  no      no      no
    pickup    no      no      no      no  no      no      no
    complete  closed  no      no      no  no      no      no`,
  driver_assigned: `
    join      same    same    ok      no  ok      no      ok
    party     ok      ok      no      no  no      no      no
    leave     no      ok      same    no  no      no      no
    remove    ok      no      no      no  no      no      no
    edit      ok      no      no      no  no      no      no
    cancel    ok      no      no      no  no      no      no
    accept    no      no      no      no  no      same    taken
    withdraw  no      no      no      no  no      ok      no
    pickup    no      no      no      no  no      ok      no
    complete  closed  no      no      no  no      closed  no`,
  in_progress: `
    join      same    same    closed  no  closed  no      closed
    party     closed  closed  no      no  no      no      no
    leave     no      closed  same    no  no      no      no
    remove    closed  no      no      no  no      no      no
    edit      closed  no      no      no  no      no      no
    cancel    closed  no      no      no  no      no      no
    accept    no      no      no      no  no      same    closed
    withdraw  no      no      no      no  no      closed  no
    pickup    no      no      no      no  no      same    no
    complete  ok      no      no      no  no      ok      no`,
  completed: `
    join      same    same    closed  no  closed  no      closed
    party     closed  closed  no      no  no      no      no
    leave     no      closed  same    no  no      no      no
    remove    closed  no      no      no  no      no      no
    edit      closed  no      no      no  no      no      no
    cancel    closed  no      no      no  no      no      no
    accept    no      no      no      no  no      same    closed
    withdraw  no      no      no      no  no      closed  no
    pickup    no      no      no      no  no      closed  no
    complete  same    no      no      no  no      same    no`,
  cancelled: `
    join      closed  closed  closed  no  closed  no      closed
    party     closed  closed  no      no  no      no      no
    leave     no      closed  same    no  no      no      no
    remove    closed  no      no      no  no      no      no
    edit      closed  no      no      no  no      no      no
    cancel    same    no      no      no  no      no      no
    accept    no      no      no      no  no      closed  closed
    withdraw  no      no      no      no  no      closed  no
    pickup    no      no      no      no  no      closed  no
    complete  closed  no      no      no  no      closed  no`,
};

// `ok` changes the ride. `same` is a repeat: it succeeds and changes nothing.
const OUTCOMES = {
  ok: '200',
  same: '200',
  no: '403 not_allowed',
  closed: '409 ride_closed',
  seats: '409 seats_taken',
  joined: '409 already_joined',
  taken: '409 driver_taken',
};

const ARGUMENTS = {
  join: () => 1,
  party: () => 2,
  remove: (scene) => scene.member,
  edit: () => ({ note: 'Red suitcase' }),
};

onBothStores('every action by every kind of person', (world) => {
  test.each(Object.entries(TABLE))('on a ride that is %s', async (status, rows) => {
    const restage = async () => ({
      ...(await stage(world, status)),
      otherDriver: await world.driver(),
    });
    let scene = await restage();

    for (const row of rows.trim().split('\n')) {
      const [action, ...cells] = row.trim().split(/ +/);
      for (const [column, kind] of PEOPLE.entries()) {
        const reply = await scene[kind][action](scene.ride, ARGUMENTS[action]?.(scene));
        const after = await scene.creator.view(scene.ride);
        const cell = `${action} by ${kind}`;
        expect(reply.outcome, cell).toBe(OUTCOMES[cells[column]]);
        if (cells[column] === 'ok') {
          expect(after.updatedAt > scene.ride.updatedAt, cell).toBe(true);
          scene = await restage();
        } else expect(after, cell).toEqual(scene.ride);
      }
    }
  });
});
