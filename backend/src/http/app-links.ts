import { Router } from 'express';
import type { Config } from '../config/config.ts';

/** The web app's addresses, and the short links in texts. */
const APP_PATHS = ['/app', '/app/*', '/p/*', '/r/*'];

/** iOS and Android read these files before they let the installed app open this server's links. */
export function appLinks({ id, appleTeamId, androidCertificates }: Config['phoneApp']): Router {
  const router = Router();
  if (appleTeamId) {
    const details = [
      { appIDs: [`${appleTeamId}.${id}`], components: APP_PATHS.map((path) => ({ '/': path })) },
    ];
    router.get('/apple-app-site-association', (_req, res) => void res.json({ applinks: { details } }));
  }
  if (androidCertificates) {
    const statement = {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: { namespace: 'android_app', package_name: id, sha256_cert_fingerprints: androidCertificates },
    };
    router.get('/assetlinks.json', (_req, res) => void res.json([statement]));
  }
  return router;
}
