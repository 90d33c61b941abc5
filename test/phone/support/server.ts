import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { SignIn } from '@seatfolk/core';
import axios from 'axios';
import type { Login } from '../../../dev/logins';
import type { PanelFeed } from '../../../dev/previewShapes';

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The real server on the in-memory store, in a process that React Native's globals cannot reach. */
export async function startServer(port = '0') {
  const child = fork(require.resolve('./serverProcess'), [port], { execArgv: ['--import', 'tsx'] });
  const exited = once(child, 'exit');
  const [{ apiUrl, panelUrl }] = await Promise.race([
    once(child, 'message'),
    exited.then(() => Promise.reject(new Error('The server did not start.'))),
  ]);
  return {
    apiUrl,
    async codeSentTo(email: string) {
      const { data } = await axios.get<PanelFeed>(`${panelUrl}/feed`);
      return data.mail.find(({ to }) => to === email)?.text.match(/\d{6}/)?.[0];
    },
    /** Someone on another phone. */
    async signIn({ email }: Login) {
      const { data } = await axios.post(`${panelUrl}/sign-in/${email}`);
      const headers = { Authorization: `Bearer ${data.token}` };
      return Object.assign(axios.create({ baseURL: apiUrl, headers }), data as SignIn);
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
