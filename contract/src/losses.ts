import { z } from 'zod';

export const lostKinds = [
  'children',
  'posts',
  'photos',
  'clips',
  'documents',
  'comments',
  'answers',
  'requests',
  'recordings',
] as const;
export type LostKind = (typeof lostKinds)[number];

/** How much of what one person could see went with someone else's deletion. Kinds with none are left out. */
export const lost = z.partialRecord(z.enum(lostKinds), z.number());
export type Lost = z.output<typeof lost>;
