import type { z } from 'zod';

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** One HTTP operation. The server's validation, the app's types and the OpenAPI document all come from it. */
export interface Endpoint {
  method: Method;
  /** Every `:param` is a UUID, unless `params` says otherwise. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Also, or only, takes a multipart body with one `file` part. */
  multipart?: true;
  /** The envelope's `data`; for a paged list, one item of it. Without one, `data` is null. */
  reply?: z.ZodType;
  paged?: true;
  /** The media type of a reply that is not the JSON envelope. */
  produces?: string;
  /** Answers 201 and honours `Idempotency-Key`. */
  creates?: true;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export interface Page<Item> {
  data: Item[];
  nextCursor: string | null;
}

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type BodyInput<E extends Endpoint> = E['body'] extends z.ZodType ? z.input<E['body']> : undefined;
export type BodyOf<E extends Endpoint> = E['body'] extends z.ZodType ? z.output<E['body']> : undefined;
export type QueryInput<E extends Endpoint> = E['query'] extends z.ZodType ? z.input<E['query']> : undefined;
export type QueryOf<E extends Endpoint> = E['query'] extends z.ZodType ? z.output<E['query']> : undefined;
export type ReplyOf<E extends Endpoint> = E['reply'] extends z.ZodType
  ? E['paged'] extends true
    ? Page<z.output<E['reply']>>
    : z.output<E['reply']>
  : void;

export function paramNames(path: string): string[] {
  return path.split('/').flatMap((part) => (part.startsWith(':') ? [part.slice(1)] : []));
}

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
