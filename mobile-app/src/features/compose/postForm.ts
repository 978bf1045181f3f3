import {
  type api,
  type BodyInput,
  type BodyOf,
  type CommentMode,
  type Post,
  type PostKind,
} from '@school-family/contract';
import type { UseFormReturn } from 'react-hook-form';
import { slipDraftOf, slipFormOf, type SlipForm } from '@/features/slips/slipForm';

/** All that was typed or chosen, also for a kind or an audience that the teacher has since switched from. */
export interface PostValues {
  kind: PostKind;
  wholeClass: boolean;
  audienceChildIds: string[];
  title: string;
  body: string;
  learningContentUrl: string;
  urgent: boolean;
  slip: SlipForm | null;
  otherClassIds: string[];
  publishAt: string | null;
  comments: CommentMode;
}

export type NewPost = BodyOf<typeof api.createPost>;
export type PostForm = UseFormReturn<PostValues, unknown, NewPost>;

const ANY_ID = '00000000-0000-0000-0000-000000000000';

export function blankValues(kind: PostKind): PostValues {
  return {
    kind,
    wholeClass: true,
    audienceChildIds: [],
    title: '',
    body: '',
    learningContentUrl: '',
    urgent: false,
    slip: null,
    otherClassIds: [],
    publishAt: null,
    comments: 'open',
  };
}

export function valuesOf(post: Post): PostValues {
  const { kind, wholeClass, title, body, learningContentUrl, slip, publishAt, comments } = post;
  return {
    ...blankValues(kind),
    wholeClass,
    // An edit leaves the audience alone, and the rules ask only whether anyone is chosen.
    audienceChildIds: [ANY_ID],
    title: title ?? '',
    body,
    learningContentUrl: learningContentUrl ?? '',
    slip: slipFormOf(slip),
    publishAt,
    comments,
  };
}

export function hasContent({ title, body, learningContentUrl, slip }: PostValues): boolean {
  return !!slip || (title + body + learningContentUrl).trim() !== '';
}

export function requestFrom(values: PostValues, hasMedia: boolean): BodyInput<typeof api.createPost> {
  return {
    ...values,
    audienceChildIds: values.wholeClass ? [] : values.audienceChildIds,
    learningContentUrl: values.kind === 'learning' ? values.learningContentUrl : null,
    urgent: values.kind === 'notice' && values.urgent && !values.publishAt,
    slip: values.kind === 'notice' ? slipDraftOf(values.slip) : null,
    otherClassIds: values.wholeClass ? values.otherClassIds : [],
    // The form is checked before the uploads end, and the rules ask only whether anything is attached.
    mediaIds: hasMedia ? [ANY_ID] : [],
  };
}
