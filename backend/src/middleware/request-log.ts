import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Logger } from '../lib/log.ts';

export const REQUEST_ID = 'X-Request-Id';

/** Logs the route's pattern and never its URL, which can hold a signed link. Successful reads are `debug`. */
export function requestLog(log: Logger): RequestHandler {
  return (req, res, next) => {
    const requestId = randomUUID();
    const startedAt = performance.now();
    res.setHeader(REQUEST_ID, requestId);
    res.once('close', () => {
      const { statusCode: status } = res;
      const route = (req.route as { path?: string } | undefined)?.path;
      const ms = Math.round(performance.now() - startedAt);
      const level = req.method === 'GET' && status < 400 ? 'debug' : 'info';
      log[level]({ requestId, method: req.method, route, status, ms }, 'request');
    });
    next();
  };
}
