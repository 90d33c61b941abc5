import { expect, test } from 'vitest';
import { resultStands } from './actions';

const ride = {
  status: 'open',
  viewer: 'creator',
  note: '',
  members: [],
  leavers: [],
  driver: null,
};
const seated = { members: [{ userId: 'me', partySize: 2 }] };
const removal = { type: 'remove', userId: 'her' };

test.each([
  [{ type: 'join', partySize: 2 }, seated, true],
  [{ type: 'join', partySize: 2 }, { ...seated, status: 'cancelled' }, false],
  [{ type: 'join', partySize: 2 }, { members: [{ userId: 'her', partySize: 2 }] }, false],
  [{ type: 'party', partySize: 3 }, seated, false],
  [{ type: 'leave' }, { viewer: 'left' }, true],
  [{ type: 'leave' }, { viewer: 'removed' }, false],
  [removal, seated, true],
  [removal, { leavers: [{ userId: 'her' }] }, false],
  [removal, { driver: { userId: 'her' } }, false],
  [{ type: 'edit', plan: { note: 'Two bags' } }, { note: 'Two bags' }, true],
  [{ type: 'edit', plan: { note: 'Two bags' } }, {}, false],
  [{ type: 'cancel' }, { status: 'cancelled' }, true],
  [{ type: 'cancel' }, { status: 'in_progress' }, false],
  [{ type: 'accept' }, { status: 'driver_assigned', viewer: 'driver' }, true],
  [{ type: 'accept' }, { status: 'driver_assigned', viewer: 'none' }, false],
  [{ type: 'withdraw' }, { status: 'driver_assigned', viewer: 'none' }, true],
  [{ type: 'withdraw' }, { status: 'driver_assigned', viewer: 'driver' }, false],
  [{ type: 'pickup' }, { status: 'in_progress', viewer: 'driver' }, true],
  [{ type: 'complete' }, { status: 'in_progress', viewer: 'driver' }, false],
])('after a lost reply to %j, a ride with %j shows that it worked: %s', (action, facts, worked) => {
  expect(resultStands(action, { ...ride, ...facts }, 'me')).toBe(worked);
});
