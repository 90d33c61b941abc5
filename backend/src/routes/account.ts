import {
  myRidesRequestSchema,
  parse,
  passkeyIdSchema,
  profileEditSchema,
  profileSchema,
  pushDeviceSchema,
} from '@seatfolk/core';
import type { Express } from 'express';
import { actorOf, sessionOf, type Gates } from '../middleware/gates';
import { deleteAccount, editProfile, registerPushDevice, saveProfile } from '../services/account';
import type { Context } from '../services/context';
import { listSegment } from '../services/findRides';
import { listPasskeys, removePasskey } from '../services/passkeys';

export function addAccountRoutes(
  app: Express,
  { signedIn, withProfile }: Gates,
  context: Context,
): void {
  app.get('/me/rides', ...withProfile, async (request, response) => {
    const { segment, cursor } = parse(myRidesRequestSchema, request.query);
    response.json(await listSegment(context, actorOf(response), segment, cursor));
  });

  app.get('/me', ...signedIn, (_request, response) => {
    response.json(sessionOf(response).user);
  });

  app.put('/me', ...signedIn, async (request, response) => {
    const profile = parse(profileSchema, request.body);
    response.json(await saveProfile(context, sessionOf(response).user.id, profile));
  });

  app.patch('/me', ...withProfile, async (request, response) => {
    const changes = parse(profileEditSchema, request.body);
    response.json(await editProfile(context, actorOf(response).id, changes));
  });

  app.delete('/me', ...signedIn, async (_request, response) => {
    await deleteAccount(context, sessionOf(response).user.id);
    response.sendStatus(204);
  });

  app.put('/me/push-device', ...signedIn, async (request, response) => {
    const { deviceInterest } = parse(pushDeviceSchema, request.body);
    await registerPushDevice(context, sessionOf(response).user.id, deviceInterest);
    response.sendStatus(204);
  });

  app.get('/me/passkeys', ...signedIn, async (_request, response) => {
    response.json({ passkeys: await listPasskeys(context, sessionOf(response).user.id) });
  });

  app.delete('/me/passkeys/:id', ...signedIn, async (request, response) => {
    await removePasskey(
      context,
      sessionOf(response).user.id,
      parse(passkeyIdSchema, request.params).id,
    );
    response.sendStatus(204);
  });
}
