import {
  alertSchema,
  noticeIdSchema,
  parse,
  readUpToSchema,
  updatesRequestSchema,
} from '@seatfolk/core';
import type { Express } from 'express';
import { actorOf, sessionOf, type Gates } from '../middleware/gates';
import { addAlert, listAlerts, removeAlert } from '../services/alerts';
import type { Context } from '../services/context';
import { listUpdates, markRead } from '../services/updates';
import { idIn } from './params';

export function addNoticeRoutes(
  app: Express,
  { signedIn, withProfile }: Gates,
  context: Context,
): void {
  app.get('/me/notices', ...signedIn, async (request, response) => {
    const { cursor } = parse(updatesRequestSchema, { cursor: request.query.cursor || undefined });
    response.json(await listUpdates(context, sessionOf(response).user.id, cursor));
  });

  app.post('/me/notices/read', ...signedIn, async (request, response) => {
    await markRead(context, sessionOf(response).user.id, parse(readUpToSchema, request.body).upTo);
    response.sendStatus(204);
  });

  app.post('/me/notices/:id/read', ...signedIn, async (request, response) => {
    const { id } = parse(noticeIdSchema, request.params);
    await markRead(context, sessionOf(response).user.id, id, id);
    response.sendStatus(204);
  });

  app.get('/me/alerts', ...withProfile, async (_request, response) => {
    response.json({ alerts: await listAlerts(context, actorOf(response)) });
  });

  app.post('/me/alerts', ...withProfile, async (request, response) => {
    const { alert, isNew } = await addAlert(
      context,
      actorOf(response),
      parse(alertSchema, request.body),
    );
    response.status(isNew ? 201 : 200).json(alert);
  });

  app.delete('/me/alerts/:id', ...withProfile, async (request, response) => {
    await removeAlert(context, actorOf(response), idIn(request));
    response.sendStatus(204);
  });
}
