import {
  LIMITS,
  MINUTE,
  RefusalError,
  TOO_MANY_REQUESTS,
  UNAUTHENTICATED,
  type Actor,
} from '@seatfolk/core';
import { json, type RequestHandler, type Response } from 'express';
import { ipKeyGenerator, rateLimit, type AugmentedRequest } from 'express-rate-limit';
import type { Parts } from '../parts';
import { asActor, findSession } from '../services/sessions';
import type { StoredSession } from '../store';

/** The checks in front of a route, by who may call it. */
export type Gates = Record<'anyone' | 'signedIn' | 'withProfile', RequestHandler[]>;

function sessionIfAny(response: Response): StoredSession | undefined {
  return (response.locals.session as StoredSession | null | undefined) ?? undefined;
}

export function sessionOf(response: Response): StoredSession {
  const session = sessionIfAny(response);
  if (!session) throw new RefusalError(UNAUTHENTICATED);
  return session;
}

export function actorOf(response: Response): Actor {
  return asActor(sessionOf(response).user);
}

function demand(check: (response: Response) => unknown): RequestHandler {
  return (_request, response, next) => {
    check(response);
    next();
  };
}

export function createGates(parts: Parts): Gates {
  const identify: RequestHandler = async (request, response, next) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    response.locals.session = await findSession(parts, token);
    next();
  };

  const limit = rateLimit({
    windowMs: MINUTE,
    limit: parts.config.requestsPerMinute,
    legacyHeaders: false,
    // A campus shares one address, so the address counts only while nobody is signed in.
    keyGenerator: (request, response) =>
      sessionIfAny(response)?.user.id ?? ipKeyGenerator(request.ip ?? ''),
    handler(request, _response, next) {
      const resetTime = (request as AugmentedRequest).rateLimit?.resetTime;
      const retryAfterMs = resetTime ? resetTime.getTime() - Date.now() : MINUTE;
      next(new RefusalError(TOO_MANY_REQUESTS, { retryAfterMs }));
    },
  });

  const readBody = json({ limit: LIMITS.bodyBytes, type: () => true });

  return {
    anyone: [limit, readBody],
    signedIn: [identify, limit, demand(sessionOf), readBody],
    withProfile: [identify, limit, demand(actorOf), readBody],
  };
}
