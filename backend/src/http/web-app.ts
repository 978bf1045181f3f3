import path from 'node:path';
import { Router } from 'express';
import type { RequestHandler } from 'express';
import precompressed from 'express-static-gzip';
import { contentSecurityPolicy } from 'helmet';
import type { Config } from '../config/config.ts';
import { webBuildDir } from '../config/paths.ts';

const FOREVER = 'public, max-age=31536000, immutable';
const CONTENT_HASH = /[.-][0-9a-f]{32}\b/;

/** Serves the web build of the app at /app. */
export function webApp(config: Pick<Config, 'publicUrl'>, folder = webBuildDir): Router {
  const files = precompressed(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      redirect: false,
      setHeaders: (res, file) =>
        res.setHeader('Cache-Control', CONTENT_HASH.test(path.basename(file)) ? FOREVER : 'no-cache'),
    },
  });
  // Any other address is one of the app's screens. A missing file stays a 404: a browser would run the page as its script.
  const screens: RequestHandler = (req, res, next) => {
    if (!['GET', 'HEAD'].includes(req.method) || path.extname(req.path)) return next();
    res.set('Cache-Control', 'no-cache').sendFile('index.html', { root: folder });
  };

  return Router()
    .get('/', (_req, res) => res.redirect('/app/'))
    .use('/app', appPolicy(config.publicUrl), files, screens);
}

function appPolicy(publicUrl: string): RequestHandler {
  const ownContent = ["'self'", publicUrl, 'blob:', 'data:'];
  return contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // React Native for the web writes its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", 'data:'],
      imgSrc: ownContent,
      mediaSrc: ownContent,
      connectSrc: ownContent,
      // Learning materials.
      frameSrc: ['https:'],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
  });
}
