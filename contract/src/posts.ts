import { z } from 'zod';
import { person } from './accounts.ts';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, line, pageQuery, paragraph, timestamp } from './fields.ts';
import { limits } from './limits.ts';
import { mediaItem } from './media.ts';

export const postErrors = {
  urgent_limit: [429, 'This class has had its three urgent notices for today.'],
} as const satisfies ErrorTable;

export const postKind = z.enum(['news', 'notice', 'learning']);
export type PostKind = z.output<typeof postKind>;

export const post = z.object({
  id,
  classId: id,
  authorId: id,
  author: person,
  kind: postKind,
  title: z.string().nullable(),
  body: z.string(),
  /** False for a post to chosen children, even once none of them is left. */
  wholeClass: z.boolean(),
  /** A parent gets only their own children. */
  audienceChildIds: z.array(id),
  learningContentUrl: z.string().nullable(),
  urgent: z.boolean(),
  createdAt: timestamp,
  editedAt: timestamp.nullable(),
  media: z.array(mediaItem),
  commentCount: z.number(),
  /** For a parent. */
  read: z.boolean().optional(),
  /** For a teacher: children with a guardian who has opened it, out of the children that it is for. */
  readCount: z.number().optional(),
  audienceCount: z.number().optional(),
  /** True for its author, and for the other teachers once the author has left the class. */
  deletable: z.boolean(),
});
export type Post = z.output<typeof post>;

const httpsUrl = z.url({ protocol: /^https$/ });
const editableFields = {
  title: line(limits.postTitle).nullish(),
  body: paragraph(limits.postBody),
  learningContentUrl: line(limits.contentUrl)
    // People copy links without their scheme.
    .overwrite((link) => (/^[\w-]+(?:\.[\w-]+)+(?:[/?#]|$)/.test(link) ? `https://${link}` : link))
    .refine((link) => link === '' || httpsUrl.safeParse(link).success, 'https_only')
    .nullish(),
};

export interface PostContent {
  kind: PostKind;
  title?: string | null;
  body: string;
  learningContentUrl?: string | null;
  hasMedia: boolean;
}

/** The rules between a post's fields, for new posts and for edits. Maps each field at fault to its cause. */
export function postContentProblems(content: PostContent): Record<string, string> {
  const problems: Record<string, string> = {};
  if (content.kind !== 'news' && !content.title) problems.title = 'required';
  if (content.kind === 'news' && !content.title && !content.body && !content.hasMedia)
    problems.body = 'required';
  if (content.kind !== 'learning' && content.learningContentUrl) problems.learningContentUrl = 'invalid';
  return problems;
}

export const newPost = z
  .object({
    ...editableFields,
    kind: postKind,
    body: editableFields.body.default(''),
    audienceChildIds: z.array(id).max(limits.audience).default([]),
    /** Send false for chosen children, so that an empty choice is refused and not taken as everyone. */
    wholeClass: z.boolean().optional(),
    mediaIds: z.array(id).max(limits.attachments).default([]),
    /** For a notice: text families at once, at night too. */
    urgent: z.boolean().default(false),
  })
  .superRefine((draft, check) => {
    const problems = postContentProblems({ ...draft, hasMedia: draft.mediaIds.length > 0 });
    const chosen = draft.audienceChildIds.length > 0;
    if (draft.wholeClass === false && !chosen) problems.audienceChildIds = 'choose_a_child';
    if (draft.wholeClass === true && chosen) problems.wholeClass = 'invalid';
    if (draft.urgent && draft.kind !== 'notice') problems.urgent = 'invalid';
    for (const [field, message] of Object.entries(problems))
      check.addIssue({ code: 'custom', path: [field], message });
  });

export const postEdit = z
  .object({
    ...editableFields,
    /** The attachments to keep or add, in order. */
    mediaIds: z.array(id).max(limits.attachments),
    /** For a notice: restart the read count and notify families again. */
    askToReread: z.boolean(),
  })
  .partial();

export const readList = z.object({
  readCount: z.number(),
  audienceCount: z.number(),
  /** Invited families who have not joined, and so cannot have read it. */
  notJoinedCount: z.number(),
  remindedAt: timestamp.nullable(),
  children: z.array(
    z.object({
      childId: id,
      name: z.string(),
      readAt: timestamp.nullable(),
      guardians: z.array(
        z.object({
          userId: id,
          displayName: z.string(),
          readAt: timestamp.nullable(),
          textedAt: timestamp.nullable(),
        }),
      ),
    }),
  ),
});
export type ReadList = z.output<typeof readList>;

export const postApi = {
  listPosts: endpoint({
    method: 'get',
    path: '/classes/:id/posts',
    summary: 'The timeline, newest first',
    query: pageQuery.extend({ kind: postKind.optional() }),
    reply: post,
    paged: true,
  }),
  createPost: endpoint({
    method: 'post',
    path: '/classes/:id/posts',
    summary: 'Publish a post',
    body: newPost,
    reply: post,
    creates: true,
  }),
  getPost: endpoint({ method: 'get', path: '/posts/:id', summary: 'One post', reply: post }),
  editPost: endpoint({
    method: 'patch',
    path: '/posts/:id',
    summary: "Edit one's own post; its kind and audience stay",
    body: postEdit,
    reply: post,
  }),
  deletePost: endpoint({ method: 'delete', path: '/posts/:id', summary: 'Delete a post' }),
  markPostRead: endpoint({
    method: 'post',
    path: '/posts/:id/read',
    summary: 'Record that a post was opened',
  }),
  listReads: endpoint({
    method: 'get',
    path: '/posts/:id/reads',
    summary: 'Who has read a post and who has not',
    reply: readList,
  }),
};
