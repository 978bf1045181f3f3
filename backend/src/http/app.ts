import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from '../context.ts';
import { AppError } from '../lib/app-error.ts';
import { errorHandler } from '../middleware/error-handler.ts';
import { requestLog } from '../middleware/request-log.ts';
import { routes } from '../routes/index.ts';
import { appLinks } from './app-links.ts';
import { openApiDocument } from './openapi.ts';
import { followShortLink } from './short-links.ts';
import { webApp } from './web-app.ts';

export function createApp(ctx: Context): Express {
  const app = express();
  app.set('trust proxy', ctx.config.trustProxy);
  app.set('etag', false);
  app.use(requestLog(ctx.log));
  // HTML pages replace this content security policy with their own. Any origin may call, since nothing here trusts a cookie.
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
      },
      crossOriginResourcePolicy: { policy: 'cross-origin' },
    }),
    cors({ maxAge: 7200, exposedHeaders: ['Retry-After', 'Content-Disposition'] }),
    compression(),
  );

  for (const { endpoint, handler } of routes) app[endpoint.method](endpoint.path, handler(ctx));
  let description: object | undefined;
  app.get('/openapi.json', (_req, res) => void res.json((description ??= openApiDocument(routes))));
  app.get(['/p/:code', '/r/:code'], followShortLink);
  app.use('/.well-known', appLinks(ctx.config.phoneApp));
  app.use(webApp(ctx.config));

  app.use(() => {
    throw new AppError('not_found');
  });
  app.use(errorHandler(ctx.log));
  return app;
}
