import { parse, reportSchema } from '@seatfolk/core';
import type { Express } from 'express';
import { actorOf, sessionOf, type Gates } from '../middleware/gates';
import type { Context } from '../services/context';
import { mailReport } from '../services/reports';
import { block, listBlocks, trackRecordOf, unblock } from '../services/strangers';
import { idIn } from './params';

export function addStrangerRoutes(app: Express, { withProfile }: Gates, context: Context): void {
  app.get('/rides/:id/members/:userId', ...withProfile, async (request, response) => {
    response.json(
      await trackRecordOf(context, actorOf(response), idIn(request), idIn(request, 'userId')),
    );
  });

  app.get('/me/blocks', ...withProfile, async (_request, response) => {
    response.json({ blocks: await listBlocks(context, actorOf(response)) });
  });

  app.put('/me/blocks/:userId', ...withProfile, async (request, response) => {
    await block(context, actorOf(response), idIn(request, 'userId'));
    response.sendStatus(204);
  });

  app.delete('/me/blocks/:userId', ...withProfile, async (request, response) => {
    await unblock(context, actorOf(response), idIn(request, 'userId'));
    response.sendStatus(204);
  });

  app.post('/reports', ...withProfile, async (request, response) => {
    await mailReport(context, sessionOf(response).user, parse(reportSchema, request.body));
    response.sendStatus(204);
  });
}
