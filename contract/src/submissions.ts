import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, timestamp } from './fields.ts';
import { mediaItem } from './media.ts';

export const submissionErrors = {
  not_learning: [409, 'Only learning material takes recordings.'],
} as const satisfies ErrorTable;

export const submission = z.object({
  id,
  postId: id,
  childId: id,
  childName: z.string(),
  parentId: id,
  parentName: z.string(),
  /** The same signed link as `media.url`. */
  audioPath: z.string(),
  durationSec: z.number(),
  media: mediaItem,
  createdAt: timestamp,
});
export type Submission = z.output<typeof submission>;

export const submissionApi = {
  listSubmissions: endpoint({
    method: 'get',
    path: '/posts/:id/submissions',
    summary: "Recordings, newest first: all for a teacher, one's own children's for a parent",
    reply: z.array(submission),
  }),
  createSubmission: endpoint({
    method: 'post',
    path: '/posts/:id/submissions',
    summary: "Hand in a finished audio upload for one's own child",
    body: z.object({ childId: id, mediaId: id }),
    reply: submission,
    creates: true,
  }),
  deleteSubmission: endpoint({
    method: 'delete',
    path: '/submissions/:id',
    summary: 'Erase a recording that the caller sent',
  }),
};
