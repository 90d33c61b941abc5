import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { HOUR } from '@seatfolk/core';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/database';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

function runDev(env: Record<string, string>, ...flags: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/server.ts', ...flags], {
    env: { ...process.env, ...env },
    detached: true,
  });
  const dev = {
    output: '',
    closed: once(child, 'close'),
    pressCtrlC: () => process.kill(-child.pid!, 'SIGINT'),
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (dev.output += chunk));
  onTestFinished(() => void (child.exitCode === null && dev.pressCtrlC()));
  return dev;
}

test.each([{ flags: [] }, { flags: ['--memory'] }])(
  'the dev entry $flags serves seeded logins and stops on Ctrl-C',
  async ({ flags }) => {
    const env = {
      PORT: await freePort(),
      PREVIEW_PORT: await freePort(),
      DEV_DATABASE: `seatfolk_throwaway_${randomBytes(6).toString('hex')}`,
    };
    onTestFinished(() => dropDatabase(env.DEV_DATABASE));
    const noDatabase =
      flags.length > 0 ? { DATABASE_URL: `postgres://127.0.0.1:${await freePort()}` } : {};
    const dev = runDev({ ...env, ...noDatabase }, ...flags);
    const [api, preview] = [`http://127.0.0.1:${env.PORT}`, `http://localhost:${env.PREVIEW_PORT}`];
    await expect
      .poll(() => fetch(`${preview}/status`).then(({ ok }) => ok), { timeout: 45_000 })
      .toBe(true);
    expect(dev.output).toContain(api);
    expect(dev.output).toContain(preview);

    const email = 'kabir@example.com';
    const post = (path: string, body: object) =>
      fetch(api + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
    await post('/auth/code/request', { email });
    await expect.poll(() => dev.output).toMatch(/code is \d{6}/);
    const { token } = await (
      await post('/auth/code/verify', { email, code: /code is (\d{6})/.exec(dev.output)?.[1] })
    ).json();
    const { rides } = await (
      await fetch(`${api}/me/rides?segment=created`, {
        headers: { authorization: `Bearer ${token}` },
      })
    ).json();
    expect(Date.parse(rides[0].departAt)).toBeGreaterThan(Date.now());
    expect(Date.parse(rides[0].departAt)).toBeLessThan(Date.now() + HOUR);

    dev.pressCtrlC();
    expect(await dev.closed).toEqual([0, null]);
    for (const address of [api, preview]) await expect(fetch(address)).rejects.toThrow();
  },
);

test('with no database it says in one sentence which address it tried', async () => {
  const port = await freePort();
  const dev = runDev({ DATABASE_URL: `postgres://someone:secret@127.0.0.1:${port}` });
  expect(await dev.closed).toEqual([1, null]);
  expect(dev.output).toMatch(
    new RegExp(`^Could not use PostgreSQL at 127.0.0.1:${port} .*DATABASE_URL.*\\n$`),
  );
  expect(dev.output).not.toContain('secret');
});
