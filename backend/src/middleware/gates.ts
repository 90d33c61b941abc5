import { LIMITS, RefusalError, UNAUTHENTICATED, type Actor } from '@seatfolk/core';
import { json, type RequestHandler, type Response } from 'express';
import { networkOf } from '../lib/network';
import { createRateLimiter } from '../lib/rateLimiter';
import type { Parts } from '../parts';
import { asActor } from '../services/actors';
import { findSession } from '../services/tokens';
import type { StoredSession } from '../store';

/** A campus shares one address, so each of these has an allowance of its own there. */
type SignInStep = 'code request' | 'code check' | 'passkey options' | 'passkey check';

/** The checks in front of a route, by who may call it. */
export interface Gates {
  anyone(step: SignInStep): RequestHandler;
  signedIn: RequestHandler[];
  withProfile: RequestHandler[];
}

export const readJson: RequestHandler = json({ limit: LIMITS.bodyBytes, type: () => true });

export function sessionOf(response: Response): StoredSession {
  const session = response.locals.session as StoredSession | null;
  if (!session) throw new RefusalError(UNAUTHENTICATED);
  return session;
}

export function actorOf(response: Response): Actor {
  const { user, blockedIds } = sessionOf(response);
  return asActor(user, blockedIds);
}

export function createGates(parts: Parts): Gates {
  const { requestsPerMinute, trustedProxies } = parts.config;
  const count = createRateLimiter(requestsPerMinute);

  function demand(check: (response: Response) => unknown): RequestHandler {
    return async (request, response, next) => {
      const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const session = await findSession(parts, token);
      await count(session?.user.id ?? networkOf(request, trustedProxies));
      response.locals.session = session;
      check(response);
      next();
    };
  }

  return {
    anyone: (step) => async (request, _response, next) => {
      await count(`${step} ${networkOf(request, trustedProxies)}`);
      next();
    },
    signedIn: [demand(sessionOf), readJson],
    withProfile: [demand(actorOf), readJson],
  };
}
