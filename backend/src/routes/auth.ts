import { codeRequestSchema, codeVerifySchema, parse } from '@seatfolk/core';
import type { Express } from 'express';
import { networkOf } from '../lib/network';
import { readJson, sessionOf, type Gates } from '../middleware/gates';
import type { Context } from '../services/context';
import { mailCode, signInWithCode } from '../services/emailCodes';
import {
  addPasskey,
  optionsToAddPasskey,
  optionsToSignIn,
  signInWithPasskey,
} from '../services/passkeys';
import { endSession } from '../services/sessions';

export function addAuthRoutes(app: Express, { anyone, signedIn }: Gates, context: Context): void {
  app.post('/auth/code/request', anyone('code request'), readJson, async (request, response) => {
    const network = networkOf(request, context.config.trustedProxies);
    await mailCode(context, parse(codeRequestSchema, request.body), network);
    response.sendStatus(204);
  });

  app.post('/auth/code/verify', anyone('code check'), readJson, async (request, response) => {
    response.json(await signInWithCode(context, parse(codeVerifySchema, request.body)));
  });

  app.post('/auth/passkey/register/options', ...signedIn, async (_request, response) => {
    response.json(await optionsToAddPasskey(context, sessionOf(response).user));
  });

  app.post('/auth/passkey/register/verify', ...signedIn, async (request, response) => {
    await addPasskey(context, sessionOf(response).user.id, request.body);
    response.sendStatus(204);
  });

  app.post(
    '/auth/passkey/assert/options',
    anyone('passkey options'),
    async (_request, response) => {
      response.json(await optionsToSignIn(context));
    },
  );

  app.post(
    '/auth/passkey/assert/verify',
    anyone('passkey check'),
    readJson,
    async (request, response) => {
      response.json(await signInWithPasskey(context, request.body));
    },
  );

  app.post('/auth/sign-out', ...signedIn, async (_request, response) => {
    await endSession(context, sessionOf(response));
    response.sendStatus(204);
  });
}
