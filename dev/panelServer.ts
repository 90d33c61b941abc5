import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import cors from 'cors';
import express from 'express';
import { LOGINS } from './logins';
import type { PanelFeed } from './previewShapes';
import type { Stack } from './stack';

const SHOWN = 4;

export interface PanelServer {
  url: string;
  close(): void;
}

/** Feeds the preview's panel, from a server of its own so that the API has no such routes. */
export async function startPanelServer(
  stack: Stack,
  previewOrigins: string[],
): Promise<PanelServer> {
  const logins = Object.values(LOGINS);
  const app = express().use(cors({ origin: previewOrigins }));

  app.get('/feed', async (_request, response) => {
    const pushes = stack.push.sent.slice(-SHOWN).map(async ({ userId, title, body }) => {
      const found = await stack.store.users.byId(userId);
      return { to: found?.user.email ?? 'a deleted account', subject: title, text: body };
    });
    const feed: PanelFeed = {
      logins,
      mail: stack.mailbox.mail.slice(-SHOWN).reverse(),
      pushes: (await Promise.all(pushes)).reverse(),
    };
    response.json(feed);
  });

  for (const login of logins) {
    app.post(`/sign-in/${login.email}`, async (_request, response) => {
      response.json(await stack.signIn(login));
    });
  }

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
