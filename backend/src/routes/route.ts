import type { Endpoint } from '@school-family/contract';
import type { Request, RequestHandler } from 'express';
import type { Context } from '../context.ts';
import type { Call, Controller } from '../controllers/controller.ts';
import { open, type Guard } from '../middleware/guards.ts';
import { paramsSchemaOf, readJsonBody, validate } from '../middleware/validation.ts';
import type { Caller } from '../services/access/callers.ts';

export interface Route {
  endpoint: Endpoint;
  isOpen: boolean;
  handler(ctx: Context): RequestHandler;
}

function idempotencyOf(ctx: Context, req: Request, body: unknown): Caller['idempotency'] {
  const key = req.get('Idempotency-Key');
  if (!key) return undefined;
  return {
    key: ctx.keys.hash('idempotency', `${req.path} ${key}`),
    bodyHash: ctx.keys.hash('idempotency', JSON.stringify(body ?? null)),
  };
}

/** The guard runs before the body is read. A multipart body is left for the controller. */
export function route<E extends Endpoint, Who extends Caller | null>(
  endpoint: E,
  guard: Guard<Who>,
  controller: Controller<E, Who>,
): Route {
  const paramsSchema = paramsSchemaOf(endpoint);
  const isOpen = guard === open;
  const handler: Route['handler'] = (ctx) => async (req, res) => {
    res.setHeader('Cache-Control', 'no-store');
    const params = validate(paramsSchema, req.params) as Record<string, string>;
    const caller = await guard(ctx, req, params.id ?? '');
    const query = endpoint.query && validate(endpoint.query, req.query);
    const body =
      endpoint.body && !(endpoint.multipart && req.is('multipart'))
        ? validate(endpoint.body, await readJsonBody(req, res, !isOpen))
        : undefined;
    if (caller && endpoint.creates) caller.idempotency = idempotencyOf(ctx, req, body);

    const result = await controller({ ctx, caller, params, query, body, req, res } as Call<E, Who>);
    if (endpoint.produces) return;
    if (endpoint.creates) res.status(201);
    res.json(endpoint.paged ? result : { data: result ?? null });
  };
  return { endpoint, isOpen, handler };
}
