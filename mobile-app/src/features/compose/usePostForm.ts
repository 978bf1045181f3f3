import { newPost, type Upload } from '@school-family/contract';
import { z } from 'zod';
import { useAttachments, type Attachments } from '@/features/media/useAttachments';
import { useSchemaForm } from '@/lib/forms';
import { requestFrom, type PostForm, type PostValues } from './postForm';

/** The fields and the attachments of a post that is being written or edited. A document names a post with no title. */
export function usePostForm(
  values: PostValues,
  media: Upload[],
  onNamedByDocument?: () => void,
): { form: PostForm; attachments: Attachments } {
  const attachments = useAttachments(media, { onDocument: fillEmptyTitle });
  const request = z.transform((typed: PostValues) => requestFrom(typed, attachments.count > 0));
  const form = useSchemaForm(request.pipe(newPost), values);

  function fillEmptyTitle(title: string): void {
    if (form.getValues('title').trim()) return;
    form.setValue('title', title, { shouldValidate: form.formState.isSubmitted });
    onNamedByDocument?.();
  }
  return { form, attachments };
}
