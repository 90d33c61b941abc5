import type { RequestHandler } from 'express';
import type { Logger } from '../lib/logger';

/** Logs the route's pattern and never its address, which holds ids and coordinates. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const ms = Math.round(performance.now() - start);
      logger.info({ method: request.method, route, status: response.statusCode, ms }, 'request');
    });
    next();
  };
}
