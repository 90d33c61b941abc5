import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { answerError, answerUnknownRoute } from './middleware/errors';
import { createGates } from './middleware/gates';
import { logRequests } from './middleware/requestLog';
import { addAccountRoutes } from './routes/account';
import { addAuthRoutes } from './routes/auth';
import { addLinkRoutes } from './routes/links';
import { addRideRoutes } from './routes/rides';
import type { Context } from './services/context';

export function createApp(context: Context): Express {
  const { config, logger, store } = context;
  const gates = createGates(context);
  const app = express();
  app.set('trust proxy', config.trustedProxies);
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(logRequests(logger), helmet(), (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  if (config.browserOrigins.length > 0)
    app.use(cors({ origin: config.browserOrigins, maxAge: 3600 }));

  addRideRoutes(app, gates, context);
  addAccountRoutes(app, gates, context);
  addAuthRoutes(app, gates, context);
  addLinkRoutes(app, config);
  app.get('/health', async (_request, response) => {
    await store.ping();
    response.json({ status: 'ok' });
  });

  app.use(answerUnknownRoute, answerError(logger));
  return app;
}
