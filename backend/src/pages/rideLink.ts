import { APP_SCHEME } from '@seatfolk/core';
import type { Config } from '../parts';
import { html, webPage } from './html';

/** It says nothing of the ride, not even whether there is one. */
export function rideLinkPage(config: Config, rideId: string): string {
  const { appStoreUrl, playStoreUrl } = config;
  return webPage(
    config,
    'Share a cab',
    html`<p>
        Seatfolk is a phone app for sharing a cab. Someone posts a ride, people going the same way
        take the spare seats, and each pays less.
      </p>
      <a class="button" href="${APP_SCHEME}://rides/${rideId}">Open this ride in the app</a>
      ${(appStoreUrl ?? playStoreUrl) && html`<p>New here? Get the app, then open this link again.</p>`}
      ${appStoreUrl && html`<a class="button secondary" href="${appStoreUrl}">App Store</a>`}
      ${playStoreUrl && html`<a class="button secondary" href="${playStoreUrl}">Google Play</a>`}`,
  );
}
