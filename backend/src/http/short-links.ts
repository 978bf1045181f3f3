import { expandShortPath } from '@school-family/contract';
import type { RequestHandler } from 'express';

/** Leads the link in a text to its screen. It looks nothing up, so it tells nobody what exists. */
export const followShortLink: RequestHandler = (req, res, next) => {
  const screen = expandShortPath(req.path);
  if (screen) res.redirect(301, `/app${screen}`);
  else next();
};
