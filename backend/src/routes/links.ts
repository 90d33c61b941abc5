import { APP_SCHEME, NOT_AVAILABLE, readUuid, RefusalError } from '@seatfolk/core';
import type { Express } from 'express';
import type { Config } from '../parts';

function rideLinkPage(rideId: string): string {
  const appLink = `${APP_SCHEME}://rides/${rideId}`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta http-equiv="refresh" content="0; url=${appLink}">
<title>A ride on Seatfolk</title>
<style>
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; background: #000;
    color: #fff; font: 16px/1.5 system-ui, sans-serif; text-align: center }
  p { color: #c7c7cc; margin: 0 24px 32px }
  a { padding: 16px 24px; border-radius: 12px; background: #3367d6; color: #fff; font-weight: 600;
    text-decoration: none }
</style>
<main>
  <h1>Seatfolk</h1>
  <p>Open this link on a phone that has the Seatfolk app.</p>
  <a href="${appLink}">Open the ride</a>
</main>
</html>`;
}

/** Ride links, and the files by which iOS and Android trust the app with links and passkeys. */
export function addLinkRoutes(app: Express, config: Config): void {
  app.get('/r/:id', (request, response) => {
    const rideId = readUuid(request.params.id);
    if (!rideId) throw new RefusalError(NOT_AVAILABLE);
    response.send(rideLinkPage(rideId));
  });

  app.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json({
      applinks: { details: [{ appIDs: config.appleAppIds, components: [{ '/': '/r/*' }] }] },
      webcredentials: { apps: config.appleAppIds },
    });
  });

  app.get('/.well-known/assetlinks.json', (_request, response) => {
    const statement = {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: config.androidPackage,
        sha256_cert_fingerprints: config.androidCertificates,
      },
    };
    response.json(config.androidCertificates.length > 0 ? [statement] : []);
  });
}
