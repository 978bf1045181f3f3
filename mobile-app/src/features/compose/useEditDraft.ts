import { useEffect, useState } from 'react';
import { useUnsent, type Unsent } from '@/features/drafts/useUnsent';
import type { PostForm, PostValues } from './postForm';

const TEXTS = ['title', 'body', 'learningContentUrl'] as const;

type ChangedTexts = Partial<Pick<PostValues, (typeof TEXTS)[number]>>;

/** Keeps the fields that were changed, and only those: the others may be edited elsewhere meanwhile. */
export function useEditDraft(postId: string, form: PostForm): Unsent<ChangedTexts> & { restored: boolean } {
  const [restored, setRestored] = useState(false);
  const unsent = useUnsent<ChangedTexts>(postId, 'edit', (changed) => {
    for (const name of TEXTS) {
      const text = changed[name];
      if (text !== undefined) form.setValue(name, text, { shouldDirty: true });
    }
    setRestored(true);
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const changed = TEXTS.filter((name) => values[name] !== form.formState.defaultValues?.[name]);
          if (changed.length === 0) unsent.drop();
          else unsent.keep(Object.fromEntries(changed.map((name) => [name, values[name]])));
        },
      }),
    [form, unsent],
  );
  return { ...unsent, restored };
}
