import { fork } from 'node:child_process';
import { once } from 'node:events';
import axios from 'axios';
import type { Login } from '../../../dev/logins';
import type { PanelFeed } from '../../../dev/panelFeed';

export type Server = Awaited<ReturnType<typeof startServer>>;

/** The real server on the in-memory store, in a process that React Native's globals cannot reach. */
export async function startServer() {
  const child = fork(require.resolve('./serverProcess'), { execArgv: ['--import', 'tsx'] });
  const [{ apiUrl, panelUrl }] = await Promise.race([
    once(child, 'message'),
    once(child, 'exit').then(() => Promise.reject(new Error('The server did not start.'))),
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
      return axios.create({ baseURL: apiUrl, headers: { Authorization: `Bearer ${data.token}` } });
    },
    stop: () => child.disconnect(),
  };
}
