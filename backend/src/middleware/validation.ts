import { promisify } from 'node:util';
import { fieldProblemOf, id, limits, paramNames, type Endpoint } from '@school-family/contract';
import express, { type Request, type Response } from 'express';
import { z } from 'zod';
import { AppError } from '../lib/app-error.ts';

const FIELDS_NAMED = 20;

export function validate<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const parsed = schema.safeParse(input, { error: fieldProblemOf });
  if (parsed.success) return parsed.data;
  const fields: Record<string, string> = {};
  for (const issue of parsed.error.issues.slice(0, FIELDS_NAMED))
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  throw new AppError('invalid_input', { fields });
}

export function paramsSchemaOf(endpoint: Endpoint): z.ZodObject {
  return z
    .object(Object.fromEntries(paramNames(endpoint.path).map((name) => [name, id])))
    .extend(endpoint.params?.shape ?? {});
}

// The largest body is a pasted class list, which JSON's escapes can make longer.
const readLargeJson = promisify(express.json({ limit: limits.rosterBytes * 2 }));
const readSmallJson = promisify(express.json({ limit: '100kb' }));

export async function readJsonBody(req: Request, res: Response, signedIn: boolean): Promise<unknown> {
  try {
    await (signedIn ? readLargeJson : readSmallJson)(req, res);
  } catch (error) {
    const tooLarge = (error as { status?: number }).status === 413;
    throw new AppError(tooLarge ? 'too_large' : 'invalid_input', {
      fields: { body: tooLarge ? 'too_large' : 'malformed_json' },
    });
  }
  return req.body ?? {};
}
