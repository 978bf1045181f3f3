import { useEffect, useMemo, useState } from 'react';
import { toast, useDiscardGuard } from '@/components';
import { draftSlot, type DraftSlot } from '@/features/drafts/draftStore';
import { t } from '@/i18n';
import { emptyDraft, isEmpty, type Draft } from './draft';

export type EditDraft = (change: (draft: Draft) => Draft) => void;

export function draftOf(classId: string): DraftSlot<Draft> {
  return draftSlot(classId, 'invitations');
}

/** The unsent list of a class, kept on the device as it changes. Null until it is loaded. */
export function useDraft(classId: string): [Draft | null, EditDraft] {
  const [draft, setDraft] = useState<Draft | null>(null);
  const [edit] = useState<EditDraft>(() => (change: Parameters<EditDraft>[0]) => {
    setDraft((current) => current && change(current));
  });

  const slot = useMemo(() => draftOf(classId), [classId]);
  useEffect(() => void slot.load().then((saved) => setDraft(saved ?? emptyDraft())), [slot]);

  const [storeFailed, setStoreFailed] = useState(false);
  useEffect(() => {
    if (!draft) return;
    const saving = isEmpty(draft) ? slot.clear() : slot.save(draft);
    saving.then(
      () => setStoreFailed(false),
      () => setStoreFailed(true),
    );
  }, [slot, draft]);
  useEffect(() => {
    if (storeFailed) toast.error(t('invite.list.notKept'));
  }, [storeFailed]);
  useDiscardGuard(storeFailed);

  return [draft, edit];
}
