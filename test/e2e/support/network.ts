import type { Page } from '@playwright/test';

/** The server gets these requests, and the app never gets their replies. */
export function loseReplies(page: Page, url: string, method?: string) {
  return page.route(url, async (route) => {
    if (method && route.request().method() !== method) return route.fallback();
    await route.fetch();
    await route.abort();
  });
}

/** Holds these requests back until `release` is called. */
export async function holdRequests(page: Page, url: string) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(url, (route) => released.then(() => route.fallback()));
  return { release };
}

export function failRequests(page: Page, url: string) {
  const json = { code: 'internal', message: 'Something went wrong on our side. Try again.' };
  return page.route(url, (route) => route.fulfill({ status: 500, json }));
}

export function delayReplies(page: Page, url: string, ms: number) {
  return page.route(url, (route) => setTimeout(() => route.fallback().catch(() => {}), ms));
}

export function silenceSocket(page: Page) {
  return page.routeWebSocket(/\/ws/, () => {});
}
