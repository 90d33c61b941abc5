import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { onShutdown } from '../backend/src/lib/shutdown';
import { DatabaseUnreachable, prepareDatabase } from './database';
import { spawnExpo } from './expo';
import { LOGINS } from './logins';
import { startPanelServer } from './panelServer';
import { seed } from './seed';
import { startStack, type Stack } from './stack';

const { values: flags } = parseArgs({
  options: { memory: { type: 'boolean' }, phone: { type: 'boolean' } },
});
const PORT = process.env.PORT ?? '4000';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';
const DEV_DATABASE = process.env.DEV_DATABASE ?? 'seatfolk_dev';
const previewOrigins = ['localhost', '127.0.0.1'].map((host) => `http://${host}:${PREVIEW_PORT}`);

async function startApi(): Promise<Stack> {
  try {
    return await startStack({
      storage: flags.memory ? 'memory' : { databaseUrl: await prepareDatabase(DEV_DATABASE) },
      config: {
        port: Number(PORT),
        host: flags.phone ? '0.0.0.0' : '127.0.0.1',
        publicUrl: `http://localhost:${PORT}`,
        browserOrigins: previewOrigins,
      },
      log: console.log,
    });
  } catch (error) {
    if (error instanceof DatabaseUnreachable) console.error(error.message);
    else if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE')
      console.error(`Port ${PORT} is in use; free it, or set PORT.`);
    else throw error;
    process.exit(1);
  }
}

async function startPreview(stack: Stack): Promise<ChildProcess> {
  const panel = await startPanelServer(stack, previewOrigins);
  console.log(`API      ${stack.url}\nPreview  ${previewOrigins[0]}`);
  return spawnExpo('dev/preview', ['start', '--web', '--localhost', '--port', PREVIEW_PORT], {
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_API_URL: stack.url,
    EXPO_PUBLIC_PANEL_URL: panel.url,
  });
}

function startPhoneServer(stack: Stack): ChildProcess {
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  const apiUrl =
    process.env.EXPO_PUBLIC_API_URL ?? `http://${lan?.address ?? '127.0.0.1'}:${stack.port}`;
  console.log(`API      ${apiUrl}`);
  return spawnExpo('mobile-app', ['start', '--lan', '--port', PREVIEW_PORT], {
    EXPO_PUBLIC_API_URL: apiUrl,
    APP_VARIANT: 'development',
  });
}

const stack = await startApi();
await seed(stack);
console.log(
  `Data     ${flags.memory ? 'in memory, gone when you stop' : `PostgreSQL database ${DEV_DATABASE}`}`,
);
console.log(
  `Logins   ${Object.values(LOGINS)
    .map(({ email }) => email)
    .join(', ')}`,
);
const expo = flags.phone ? startPhoneServer(stack) : await startPreview(stack);
console.log('Sign-in codes are printed here. Ctrl-C stops everything.\n');

const expoExited = once(expo, 'exit');
onShutdown(async () => {
  expo.kill('SIGINT');
  await Promise.all([expoExited, stack.stop()]);
});
await expoExited;
process.kill(process.pid, 'SIGTERM');
