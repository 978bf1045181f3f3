import {
  newPost,
  type BodyInput,
  type BodyOf,
  type api,
  type Post,
  type PostKind,
} from '@school-family/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useSchemaForm } from '@/lib/forms';

/** All that was typed or chosen, also for a kind or an audience that the teacher has since switched from. */
export interface PostValues {
  kind: PostKind;
  wholeClass: boolean;
  audienceChildIds: string[];
  title: string;
  body: string;
  learningContentUrl: string;
  urgent: boolean;
}

export type NewPost = BodyOf<typeof api.createPost>;
export type PostForm = UseFormReturn<PostValues, unknown, NewPost>;

export function blankValues(kind: PostKind): PostValues {
  return {
    kind,
    wholeClass: true,
    audienceChildIds: [],
    title: '',
    body: '',
    learningContentUrl: '',
    urgent: false,
  };
}

/** An edit leaves the audience alone, so it is not part of the form. */
export function valuesOf({ kind, title, body, learningContentUrl }: Post): PostValues {
  return { ...blankValues(kind), title: title ?? '', body, learningContentUrl: learningContentUrl ?? '' };
}

export function hasText({ title, body, learningContentUrl }: PostValues): boolean {
  return (title + body + learningContentUrl).trim() !== '';
}

// The form is checked before the uploads end, and the rules ask only whether anything is attached.
const ANY_UPLOAD = '00000000-0000-0000-0000-000000000000';

export function requestFrom(values: PostValues, hasMedia: boolean): BodyInput<typeof api.createPost> {
  return {
    ...values,
    audienceChildIds: values.wholeClass ? [] : values.audienceChildIds,
    learningContentUrl: values.kind === 'learning' ? values.learningContentUrl : null,
    urgent: values.kind === 'notice' && values.urgent,
    mediaIds: hasMedia ? [ANY_UPLOAD] : [],
  };
}

export function usePostForm(initial: PostValues, hasMedia: boolean): PostForm {
  const request = z.transform((values: PostValues) => requestFrom(values, hasMedia));
  return useSchemaForm(request.pipe(newPost), initial);
}
