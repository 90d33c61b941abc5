import { STATION } from '../../support/geo';
import { driving } from '../../support/people';

// A step is who acts, how, and with what. `member` is a woman, and `man` drives a 7-seater.
// `results` has both replies and the ride, if the first step comes first and if the second does.
export const RACES = {
  'a join against a leave': {
    before: [['member', 'join', 3]],
    steps: [
      ['man', 'join', 2],
      ['member', 'leave'],
    ],
    results: ['409 seats_taken, 200: 1/4 open', '200, 200: 3/4 open'],
  },
  'a join against a leave, with room for both': {
    before: [['member', 'join', 1]],
    steps: [
      ['man', 'join', 2],
      ['member', 'leave'],
    ],
    results: ['200, 200: 3/4 open'],
  },
  'a join against a party change': {
    before: [['member', 'join', 1]],
    steps: [
      ['man', 'join', 2],
      ['member', 'party', 2],
    ],
    results: ['200, 409 seats_taken: 4/4 full', '409 seats_taken, 200: 3/4 open'],
  },
  'a rejoin against removal': {
    before: [
      ['man', 'join', 1],
      ['man', 'leave'],
    ],
    steps: [
      ['man', 'join', 2],
      ['creator', 'remove', 'man'],
    ],
    results: ['200, 200: 1/4 open', '403 not_allowed, 200: 1/4 open'],
  },
  'a join against cancelling': {
    steps: [
      ['man', 'join', 1],
      ['creator', 'cancel'],
    ],
    results: ['200, 200: 2/4 cancelled', '409 ride_closed, 200: 1/4 cancelled'],
  },
  'a join against a smaller car': {
    before: [['creator', 'edit', { carSize: 7 }]],
    steps: [
      ['man', 'join', 4],
      ['creator', 'edit', { carSize: 5 }],
    ],
    results: ['200, 409 ride_locked: 5/6 open', '409 seats_taken, 200: 1/4 open'],
  },
  'a join against a new route': {
    steps: [
      ['man', 'join', 1],
      ['creator', 'edit', { destination: STATION }],
    ],
    results: ['200, 409 ride_locked: 2/4 open', '200, 200: 2/4 open'],
  },
  'a join against girls-only': {
    steps: [
      ['man', 'join', 1],
      ['creator', 'edit', { girlsOnly: true }],
    ],
    results: ['200, 409 ride_locked: 2/4 open', '403 not_allowed, 200: 1/4 open'],
  },
  'a girls-only join against a change of gender': {
    before: [['creator', 'edit', { girlsOnly: true }]],
    steps: [
      ['member', 'join', 1],
      ['member', 'saveProfile', { gender: 'other' }],
    ],
    results: ['200, 409 profile_locked: 2/4 open', '404 not_available, 200: 1/4 open'],
  },
  'an accept against a bigger car': {
    before: [['man', 'saveProfile', driving(5)]],
    steps: [
      ['man', 'accept'],
      ['creator', 'edit', { carSize: 7 }],
    ],
    results: ['200, 409 ride_locked: 1/4 driver_assigned', '403 not_allowed, 200: 1/6 open'],
  },
  'an accept against needing no driver': {
    steps: [
      ['man', 'accept'],
      ['creator', 'edit', { needsDriver: false }],
    ],
    results: ['200, 409 ride_locked: 1/4 driver_assigned', '409 ride_closed, 200: 1/5 open'],
  },
  'an accept against a change of role': {
    steps: [
      ['man', 'accept'],
      ['man', 'saveProfile', { role: 'passenger', vehicle: null }],
    ],
    results: ['200, 409 profile_locked: 1/4 driver_assigned', '403 not_allowed, 200: 1/4 open'],
  },
  'an accept against a smaller vehicle': {
    before: [['creator', 'edit', { carSize: 7 }]],
    steps: [
      ['man', 'accept'],
      ['man', 'saveProfile', driving(5)],
    ],
    results: ['200, 409 profile_locked: 1/6 driver_assigned', '403 not_allowed, 200: 1/6 open'],
  },
  'a pickup against cancelling': {
    before: [['man', 'accept']],
    steps: [
      ['man', 'pickup'],
      ['creator', 'cancel'],
    ],
    results: ['200, 409 ride_closed: 1/4 in_progress', '409 ride_closed, 200: 1/4 cancelled'],
  },
  "a join against the creator's deletion": {
    steps: [
      ['man', 'join', 2],
      ['creator', 'deleteAccount'],
    ],
    results: ['200, 204: 2/4 cancelled', '409 ride_closed, 204: 0/4 cancelled'],
  },
  "a join against the joiner's deletion": {
    steps: [
      ['man', 'join', 2],
      ['man', 'deleteAccount'],
    ],
    results: ['200, 204: 1/4 open', '401 unauthenticated, 204: 1/4 open'],
  },
  "an accept against the driver's deletion": {
    steps: [
      ['man', 'accept'],
      ['man', 'deleteAccount'],
    ],
    results: ['200, 204: 1/4 open', '401 unauthenticated, 204: 1/4 open'],
  },
  "a removal against the driver's deletion": {
    before: [['man', 'accept']],
    steps: [
      ['creator', 'remove', 'man'],
      ['man', 'deleteAccount'],
    ],
    results: ['200, 204: 1/4 open', '403 not_allowed, 204: 1/4 open'],
  },
};
