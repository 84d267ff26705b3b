import { Router } from 'express';
import type { Config } from '../../config/config.js';

/** The app's `app.config.ts` declares the same paths for Android. */
const APP_LINK_PATHS = ['/invitation', '/reset-password'];

/** The files by which iOS and Android verify that emailed links may open the app. */
export function createAppLinkRouter(config: Config): Router {
  const router = Router();

  if (config.IOS_APP_ID) {
    const components = APP_LINK_PATHS.map((path) => ({ '/': path }));
    router.get('/.well-known/apple-app-site-association', (_request, response) =>
      response.json({ applinks: { details: [{ appIDs: [config.IOS_APP_ID], components }] } }),
    );
  }

  if (config.ANDROID_CERT_FINGERPRINTS) {
    const target = {
      namespace: 'android_app',
      package_name: config.ANDROID_PACKAGE_NAME,
      sha256_cert_fingerprints: config.ANDROID_CERT_FINGERPRINTS,
    };
    router.get('/.well-known/assetlinks.json', (_request, response) =>
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]),
    );
  }

  return router;
}
