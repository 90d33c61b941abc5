import {
  acceptSchema,
  driverBoardRequestSchema,
  joinSchema,
  newRideSchema,
  parse,
  partySchema,
  readUuid,
  rideEditSchema,
  searchRequestSchema,
  type NewRide,
  type RideAction,
  type SearchQuery,
} from '@seatfolk/core';
import type { Express, Request, RequestHandler } from 'express';
import type { Clock } from '../lib/clock';
import { actorOf, type Gates } from '../middleware/gates';
import { actOnRide } from '../services/actOnRide';
import type { Context } from '../services/context';
import { createRide } from '../services/createRide';
import { findNearRides, listDriverBoard, readRide, searchRides } from '../services/findRides';
import { idIn } from './params';

function searchIn({ query }: Request): SearchQuery {
  const { pickupLat, pickupLon, destLat, destLon, time, seats } = parse(searchRequestSchema, query);
  const pickup = { lat: pickupLat, lon: pickupLon };
  return { pickup, destination: { lat: destLat, lon: destLon }, time, seats };
}

function parseNewRide(body: unknown, now: Clock): NewRide {
  try {
    // No clock yet: a repeat has to be recognised even when its time has come too close.
    return parse(newRideSchema, body);
  } catch {
    // It is refused anyway, so the refusal can name the time beside the other fields.
    return parse(newRideSchema, body, { now });
  }
}

export function addRideRoutes(app: Express, { withProfile }: Gates, context: Context): void {
  const act =
    (actionOf: (request: Request) => RideAction): RequestHandler =>
    async (request, response) => {
      const action = actionOf(request);
      response.json(await actOnRide(context, actorOf(response), idIn(request), action));
    };
  const addAction = (path: string, actionOf: (request: Request) => RideAction): void => {
    app.post(`/rides/:id/${path}`, ...withProfile, act(actionOf));
  };

  app.get('/rides/search', ...withProfile, async (request, response) => {
    response.json(await searchRides(context, actorOf(response), searchIn(request)));
  });

  app.get('/rides/nearby', ...withProfile, async (request, response) => {
    response.json({ rides: await findNearRides(context, actorOf(response), searchIn(request)) });
  });

  app.get('/rides/driver-board', ...withProfile, async (request, response) => {
    const { lat, lon, cursor } = parse(driverBoardRequestSchema, request.query);
    const near = lat === undefined || lon === undefined ? null : { lat, lon };
    response.json(await listDriverBoard(context, actorOf(response), near, cursor));
  });

  app.get('/rides/:id', ...withProfile, async (request, response) => {
    response.json(await readRide(context, actorOf(response), idIn(request)));
  });

  app.post('/rides', ...withProfile, async (request, response) => {
    const wanted = parseNewRide(request.body, context.clock);
    const { ride, isNew } = await createRide(context, actorOf(response), wanted);
    response.status(isNew ? 201 : 200).json(ride);
  });

  addAction('join', ({ body }) => ({ type: 'join', ...parse(joinSchema, body) }));
  addAction('party', ({ body }) => ({ type: 'party', ...parse(partySchema, body) }));
  addAction('leave', () => ({ type: 'leave' }));
  addAction('cancel', () => ({ type: 'cancel' }));
  for (const type of ['remove', 'confirm'] as const)
    addAction(`members/:userId/${type}`, ({ params }) => ({
      type,
      userId: readUuid(params.userId) ?? '',
    }));
  addAction('driver/accept', ({ body = {} }) => ({ type: 'accept', ...parse(acceptSchema, body) }));
  addAction('driver/withdraw', () => ({ type: 'withdraw' }));
  addAction('pickup', () => ({ type: 'pickup' }));
  addAction('complete', () => ({ type: 'complete' }));

  app.patch(
    '/rides/:id',
    ...withProfile,
    act(({ body }) => ({ type: 'edit', plan: parse(rideEditSchema, body) })),
  );
}
