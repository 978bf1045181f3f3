import { useEffect, useState } from 'react';
import { toast } from '@/components';
import { t } from '@/i18n';
import { deviceStore } from '@/lib/deviceStore';
import { emptyDraft, isEmpty, type Draft } from './draft';

export type EditDraft = (change: (draft: Draft) => Draft) => void;

function storeKey(classId: string): string {
  return `invite-draft:${classId}`;
}

/** The unsent list of a class, kept on the device as it changes. Null until it is loaded. */
export function useDraft(classId: string): [Draft | null, EditDraft] {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [edit] = useState<EditDraft>(() => (change: Parameters<EditDraft>[0]) => {
    setDraft((current) => current && change(current));
  });

  useEffect(() => {
    void deviceStore
      .get<Draft>(storeKey(classId))
      .catch(() => null)
      .then((saved) => setDraft(saved ?? emptyDraft()));
  }, [classId]);

  const [storeFailed, setStoreFailed] = useState(false);
  useEffect(() => {
    if (!draft) return;
    const saving = isEmpty(draft)
      ? deviceStore.remove(storeKey(classId))
      : deviceStore.set(storeKey(classId), draft);
    saving.catch(() => setStoreFailed(true));
  }, [classId, draft]);
  useEffect(() => {
    if (storeFailed) toast.error(t('invite.list.notKept'));
  }, [storeFailed]);

  return [draft, edit];
}
