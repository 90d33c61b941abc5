import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { spawnExpo } from './expo';
import type { PreviewAddresses } from './previewShapes';
import { startPanelServer } from './panelServer';
import { startStack, type Stack, type StackOptions } from './stack';

/** Makes the optimised web build of a preview workspace, in its `dist` folder. */
export async function buildPreview(folder: string): Promise<void> {
  const [code] = await once(
    spawnExpo(folder, [
      'export',
      '--platform',
      'web',
      '--source-maps',
      '--max-workers',
      String(availableParallelism()),
    ]),
    'exit',
  );
  if (code !== 0) throw new Error(`The web build of ${folder} failed.`);
}

export interface Site {
  url: string;
  stack: Stack;
  stop(): Promise<void>;
}

/** Serves that build on a free port, with an API and a panel of its own. */
export async function servePreview(folder: string, options: StackOptions): Promise<Site> {
  const dist = join(import.meta.dirname, '..', folder, 'dist');
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://localhost:${(server.address() as AddressInfo).port}`;

  const stack = await startStack({
    ...options,
    config: { ...options.config, browserOrigins: [url] },
  });
  const panel = await startPanelServer(stack, [url]);
  const addresses: PreviewAddresses = { apiUrl: stack.url, panelUrl: panel.url };
  const template = await readFile(join(dist, 'index.html'), 'utf8');
  const page = template.replace(
    '</head>',
    `<script>previewAddresses = ${JSON.stringify(addresses)}</script></head>`,
  );
  app.use(express.static(dist, { index: false }), (_request, response) => void response.send(page));

  return {
    url,
    stack,
    async stop() {
      server.close().closeAllConnections();
      panel.close();
      await stack.stop();
    },
  };
}
