import {
  invalidFields,
  LIMITS,
  NOT_AVAILABLE,
  refusal,
  REFUSAL_STATUS,
  RefusalError,
  type Refusal,
} from '@seatfolk/core';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from '../lib/logger';

function refusalFor(error: unknown): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  // Express throws this for a path that it cannot decode.
  if (error instanceof URIError) return NOT_AVAILABLE;
  // The body parser's errors carry a status.
  const { status = 500 } = error as { status?: number };
  if (status === 413)
    return refusal('too_large', `A request can be up to ${LIMITS.bodyBytes / 1024} KB.`);
  if (status < 500) return invalidFields({ body: 'The request is not valid JSON.' });
  return refusal('internal', 'Something went wrong on our side. Try again.');
}

export const answerUnknownRoute: RequestHandler = () => {
  throw new RefusalError(NOT_AVAILABLE);
};

export function answerError(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const body = refusalFor(error);
    if (body.code === 'internal') logger.error({ err: error }, 'request failed');
    if (body.code === 'unavailable') logger.warn({ err: error }, 'a service is away');
    if (body.code === 'unavailable' || body.code === 'rate_limited') {
      const { retryAfterMs = 0 } = error as RefusalError;
      response.setHeader('Retry-After', Math.max(1, Math.ceil(retryAfterMs / 1000)));
    }
    response.status(REFUSAL_STATUS[body.code]).json(body);
  };
}
