import { z } from 'zod';
import type { ErrorTable } from './errors.ts';
import { id, timestamp } from './fields.ts';

export const mediaErrors = {
  media_not_ready: [409, 'An attachment has not finished uploading, or is already in use.'],
} as const satisfies ErrorTable;

export const mediaType = z.enum(['photo', 'video', 'audio']);
export type MediaType = z.output<typeof mediaType>;

export const mediaItem = z.object({
  id,
  postId: id.nullable(),
  type: mediaType,
  url: z.string(),
  thumbUrl: z.string().nullable(),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSec: z.number().nullable(),
  sizeBytes: z.number(),
  createdAt: timestamp,
});
export type MediaItem = z.output<typeof mediaItem>;

export const mediaApi = {};
