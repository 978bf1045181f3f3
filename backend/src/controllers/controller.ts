import type { BodyOf, Endpoint, ParamsOf, QueryOf, ReplyOf } from '@school-family/contract';
import type { Request, Response } from 'express';
import type { Context } from '../context.ts';

/** A request that has passed its route's guard and its endpoint's schemas. */
export interface Call<E extends Endpoint, Who> {
  ctx: Context;
  caller: Who;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  /** Only for uploads, the client's address, and endpoints that `produce` something other than the envelope. */
  req: Request;
  res: Response;
}

export type Controller<E extends Endpoint, Who = null> = (call: Call<E, Who>) => Promise<ReplyOf<E>>;
