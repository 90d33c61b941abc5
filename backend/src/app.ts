import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { answerError, answerUnknownRoute } from './middleware/errors';
import { createGates } from './middleware/gates';
import { logRequests } from './middleware/requestLog';
import { addAccountRoutes } from './routes/account';
import { addAuthRoutes } from './routes/auth';
import { addLinkRoutes } from './routes/links';
import { addNoticeRoutes } from './routes/notices';
import { addPageRoutes } from './routes/pages';
import { addRideRoutes } from './routes/rides';
import { addStrangerRoutes } from './routes/strangers';
import type { Context } from './services/context';

export function createApp(context: Context): Express {
  const { config, logger, store, clock } = context;
  const gates = createGates(context);
  const app = express();
  app.set('etag', false);
  app.disable('x-powered-by');

  app.use(logRequests(logger), helmet(), (_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    // The app sets its clock by this.
    response.setHeader('Date', new Date(clock()).toUTCString());
    next();
  });
  if (config.browserOrigins.length > 0)
    app.use(cors({ origin: config.browserOrigins, maxAge: 3600, exposedHeaders: 'Date' }));

  addRideRoutes(app, gates, context);
  addAccountRoutes(app, gates, context);
  addNoticeRoutes(app, gates, context);
  addStrangerRoutes(app, gates, context);
  addAuthRoutes(app, gates, context);
  addLinkRoutes(app, config);
  addPageRoutes(app, gates, context);
  app.get('/health', async (_request, response) => {
    await store.ping();
    response.json({ status: 'ok' });
  });

  app.use(answerUnknownRoute, answerError(logger));
  return app;
}
