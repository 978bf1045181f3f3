import { z } from 'zod';
import { person } from './accounts.ts';
import { postDocument } from './documents.ts';
import { endpoint } from './endpoint.ts';
import type { ErrorTable } from './errors.ts';
import { id, line, pageQuery, paragraph, timestamp } from './fields.ts';
import { limits } from './limits.ts';
import { mediaItem } from './media.ts';
import { postSlip, slipDraft } from './slips.ts';

export const postErrors = {
  urgent_limit: [429, 'This class has had its three urgent notices for today.'],
  already_published: [409, 'This post has gone out, so it can no longer be scheduled.'],
  pin_limit: [409, `A class can have ${limits.pinnedNotices} pinned notices. Unpin one first.`],
  comments_off: [409, 'Comments are switched off for this post.'],
} as const satisfies ErrorTable;

export const postKind = z.enum(['news', 'notice', 'learning']);
export type PostKind = z.output<typeof postKind>;

/** Who reads a family's comment: everyone who sees the post, only that family and the teachers, or nobody. */
export const commentMode = z.enum(['open', 'private', 'off']);
export type CommentMode = z.output<typeof commentMode>;

/** The `version` of a post as the caller saw it. Without one, the current version is meant. */
export const seenVersion = z.int32().min(1).optional();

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
  /** Those children's names as the caller knows them. */
  audienceNames: z.array(z.string()),
  learningContentUrl: z.string().nullable(),
  urgent: z.boolean(),
  comments: commentMode,
  /** Goes up with each edit. */
  version: z.number(),
  /** Set while the post waits to go out. `createdAt` then becomes the time at which it did. */
  publishAt: timestamp.nullable(),
  createdAt: timestamp,
  editedAt: timestamp.nullable(),
  pinned: z.boolean(),
  media: z.array(mediaItem),
  documents: z.array(postDocument),
  slip: postSlip.nullable(),
  commentCount: z.number(),
  /** For a parent. */
  read: z.boolean().optional(),
  /** For a teacher: children with a guardian who has opened it, out of the children that it is for. */
  readCount: z.number().optional(),
  audienceCount: z.number().optional(),
  /** For a teacher: shared by the copies of a post that was sent to several classes. */
  batchId: id.nullish(),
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
  /** For a notice. In an edit, null takes it off. */
  slip: slipDraft.nullish(),
  comments: commentMode.optional(),
  /** When it goes out. Null sends it now. */
  publishAt: z.iso.datetime({ offset: true }).nullish(),
};

export interface PostContent {
  kind: PostKind;
  title?: string | null;
  body: string;
  learningContentUrl?: string | null;
  slip?: object | null;
  hasMedia: boolean;
}

/** The rules between a post's fields, for new posts and for edits. Maps each field at fault to its cause. */
export function postContentProblems(content: PostContent): Record<string, string> {
  const problems: Record<string, string> = {};
  if (content.kind !== 'news' && !content.title) problems.title = 'required';
  if (content.kind === 'news' && !content.title && !content.body && !content.hasMedia)
    problems.body = 'required';
  if (content.kind !== 'learning' && content.learningContentUrl) problems.learningContentUrl = 'invalid';
  if (content.kind !== 'notice' && content.slip) problems.slip = 'invalid';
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
    /** Other classes that the caller teaches. Each gets a copy, for the whole class. */
    otherClassIds: z
      .array(id)
      .max(limits.classesPerPost - 1)
      .optional(),
  })
  .superRefine((draft, check) => {
    const problems = postContentProblems({ ...draft, hasMedia: draft.mediaIds.length > 0 });
    const chosen = draft.audienceChildIds.length > 0;
    if (draft.wholeClass === false && !chosen) problems.audienceChildIds = 'choose_a_child';
    if (draft.wholeClass === true && chosen) problems.wholeClass = 'invalid';
    if (draft.urgent && (draft.kind !== 'notice' || draft.publishAt)) problems.urgent = 'invalid';
    if (chosen && draft.otherClassIds?.length) problems.otherClassIds = 'invalid';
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
    /** The version that the edit started from, by which a repeat of it is recognised. */
    version: seenVersion,
    /** Make the same edit to its copies in the caller's other classes. */
    allClasses: z.boolean(),
  })
  .partial();

/** One class's copy of a post that was sent to several. */
export const postCopy = post
  .pick({ id: true, classId: true, readCount: true, audienceCount: true, slip: true })
  .required()
  .extend({ className: z.string() });
export type PostCopy = z.output<typeof postCopy>;

export const postApi = {
  listPosts: endpoint({
    method: 'get',
    path: '/classes/:id/posts',
    summary: 'The timeline, newest first',
    query: pageQuery.extend({
      kind: postKind.optional(),
      /** Words to find in titles, texts and documents. Spacing and case do not matter. */
      q: line(limits.searchText).optional(),
      only: z.enum(['pinned', 'scheduled']).optional(),
    }),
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
  deletePost: endpoint({
    method: 'delete',
    path: '/posts/:id',
    summary: 'Delete a post, or cancel a scheduled one',
    query: z.object({ allClasses: z.stringbool().optional() }),
  }),
  pinPost: endpoint({
    method: 'put',
    path: '/posts/:id/pin',
    summary: 'Pin a notice above the others, or unpin it',
    body: z.object({ pinned: z.boolean() }),
    reply: post,
  }),
  listPostCopies: endpoint({
    method: 'get',
    path: '/posts/:id/copies',
    summary: "A post and its copies in the caller's other classes, with their counts",
    reply: z.array(postCopy),
  }),
  markPostRead: endpoint({
    method: 'post',
    path: '/posts/:id/read',
    summary: 'Record that a post was opened',
    body: z.object({ version: seenVersion }),
  }),
};
