import {
  expect,
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { NewRide } from '@seatfolk/core';
import { createLogger } from '../../../backend/src/lib/logger';
import { servePreview, type Site } from '../../../dev/builtPreview';
import { createThrowawayDatabase } from '../../../dev/database';
import type { Login } from '../../../dev/logins';
import { APP_FOLDER } from './build';
import { Phone } from './phone';
import { AIRPORT, CAMPUS, tomorrowAt } from './trips';

// Chromium itself logs each refused or failed request, and many tests cause one on purpose.
const NETWORK_NOISE = /^(Failed to load resource|WebSocket connection to)/;

/** What other people do, straight through the API. */
function apiOf({ stack }: Site) {
  async function call(login: Login, method: string, path: string, body?: object) {
    return stack.call((await stack.signIn(login)).token, method, path, body);
  }
  return {
    call,
    act: (login: Login, rideId: string, action: string, body?: object) =>
      call(login, 'POST', `/rides/${rideId}/${action}`, body),
    join: (login: Login, rideId: string, partySize = 1) =>
      call(login, 'POST', `/rides/${rideId}/join`, { partySize }),
    ridesCreatedBy: async (login: Login) =>
      (await call(login, 'GET', '/me/rides?segment=created')).rides,
    async postRide(login: Login, plan: Partial<NewRide> = {}): Promise<string> {
      const usual = {
        pickup: CAMPUS,
        destination: AIRPORT,
        departAt: tomorrowAt('09:00'),
        carSize: 5,
        partySize: 1,
        needsDriver: true,
      };
      return (await call(login, 'POST', '/rides', { ...usual, ...plan })).id;
    },
  };
}

interface OpenOptions extends BrowserContextOptions {
  /** Opens the app by this ride's link. */
  rideId?: string;
  prepare?(page: Page): Promise<unknown>;
}

interface Fixtures {
  /** The server's. It runs like the real one, from wherever it is set. */
  clock: { now(): number; set(time: string): void };
  site: Site;
  api: ReturnType<typeof apiOf>;
  /** Opens the app in a browser of its own, signed in unless `login` is null. */
  open(login: Login | null, options?: OpenOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from it.
  async clock({}, provide) {
    let ahead = 0;
    await provide({
      now: () => Date.now() + ahead,
      set: (time) => void (ahead = Date.parse(time) - Date.now()),
    });
  },

  async site({ clock }, provide) {
    const database = await createThrowawayDatabase();
    const site = await servePreview(APP_FOLDER, {
      storage: { databaseUrl: database.url },
      parts: { logger: createLogger('error'), clock: clock.now },
    });
    await provide(site);
    await site.stop();
    await database.drop();
  },

  api: ({ site }, provide) => provide(apiOf(site)),

  async open({ browser, site }, provide) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await provide(async (login, { rideId, prepare, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(String(error.stack)));
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text()))
          errors.push(message.text());
      });
      if (login) {
        // The way that the panel's login buttons take, and only on the first load.
        await page.addInitScript(
          (signIn) => {
            if (sessionStorage.getItem('opened')) return;
            sessionStorage.setItem('opened', 'yes');
            sessionStorage.setItem('preview.nextSignIn', signIn);
          },
          JSON.stringify(await site.stack.signIn(login)),
        );
      }
      await prepare?.(page);
      await page.goto(rideId ? `${site.url}/r/${rideId}` : site.url);
      return new Phone(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

export { expect };

export const WIDE_WINDOW = { viewport: { width: 1280, height: 900 } };

export function latestCode({ stack }: Site) {
  return /\d{6}/.exec(stack.mailbox.mail.at(-1)?.text ?? '')?.[0] ?? '';
}

export const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
