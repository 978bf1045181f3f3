import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { errorReply, type Endpoint } from '@school-family/contract';
import { z } from 'zod';
import { paramsSchemaOf } from '../middleware/validation.ts';
import type { Route } from '../routes/route.ts';

const JSON_TYPE = 'application/json';
const file = { type: 'string', format: 'binary' } as const;

function envelopeOf({ reply = z.null(), paged }: Endpoint): z.ZodType {
  return paged
    ? z.object({ data: z.array(reply), nextCursor: z.string().nullable() })
    : z.object({ data: reply });
}

function describe({ endpoint, isOpen }: Route): RouteConfig {
  const { method, path, summary, query, body, multipart, produces, creates } = endpoint;
  const content = {
    ...(body && { [JSON_TYPE]: { schema: body } }),
    ...(multipart && {
      'multipart/form-data': { schema: { type: 'object' as const, properties: { file } } },
    }),
  };
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    security: isOpen ? [] : [{ bearer: [] }],
    request: {
      params: paramsSchemaOf(endpoint),
      query,
      headers: creates && z.object({ 'Idempotency-Key': z.string().optional() }),
      body: body || multipart ? { content } : undefined,
    },
    responses: {
      [creates ? 201 : 200]: {
        description: 'Success',
        content: produces
          ? { [produces]: { schema: file } }
          : { [JSON_TYPE]: { schema: envelopeOf(endpoint) } },
      },
      default: { description: 'Failure', content: { [JSON_TYPE]: { schema: errorReply } } },
    },
  };
}

export function openApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describe(route));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'School Family Notification', version: '1' },
  });
}
