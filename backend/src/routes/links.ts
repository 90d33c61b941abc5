import type { Express } from 'express';
import { rideLinkPage } from '../pages/rideLink';
import type { Config } from '../parts';
import { idIn } from './params';

/** Ride links, and the files by which iOS and Android trust the app with links and passkeys. */
export function addLinkRoutes(app: Express, config: Config): void {
  app.get('/r/:id', (request, response) => {
    response.send(rideLinkPage(config, idIn(request)));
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
