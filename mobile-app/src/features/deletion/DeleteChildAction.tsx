import { api, type ChildConsequences } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Empty, ErrorCard, QueryState, Sheet, Text, toast } from '@/components';
import { membersChanged } from '@/features/classes/queries';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { hasCode, isGone, isRetryable } from '@/lib/apiError';
import { Counts, type Count } from './Counts';
import { useIsDownloading } from './download';
import { DownloadDataCard } from './DownloadDataCard';
import { MedicationWarning } from './MedicationWarning';
import { PreviewChanged } from './PreviewChanged';
import { fetchReceipt, useDeletionPreview } from './queries';
import { receiptScreen } from './screens';
import { TypedConfirmation } from './TypedConfirmation';

interface ChildProps {
  child: { id: string; name: string };
}

export function DeleteChildAction({ child }: ChildProps): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const title = t('deletion.child.actionFor', { name: child.name });
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        compact
        variant="secondary"
        icon="trash-2"
        label={t('deletion.child.action')}
        accessibilityLabel={title}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={close}>
        <ChildSheet child={child} onDone={close} />
      </Sheet>
    </>
  );
}

function ChildSheet({ child, onDone }: ChildProps & { onDone: () => void }): ReactElement {
  return (
    <QueryState query={useDeletionPreview()}>
      {({ children }) => {
        const own = children.find(({ id }) => id === child.id);
        return own ? (
          <Decision child={own} onDone={onDone} />
        ) : (
          <Empty icon="slash" title={t('common.gone.title')} />
        );
      }}
    </QueryState>
  );
}

/** Resolves to the receipt, or to null if the guardian was only unlinked. */
async function deleteChild({
  id: childId,
  fingerprint,
  stays,
  receiptId,
}: ChildConsequences): Promise<string | null> {
  try {
    return (await call(api.deleteChildData, { params: { childId }, query: { previewed: fingerprint } }))
      .receiptId;
  } catch (error) {
    if (stays || !isRetryable(error)) throw error;
    // The reply may be all that was lost. If the server cannot be asked either, the receipt's screen goes on asking.
    if (await fetchReceipt(receiptId).then(() => false, isGone)) throw error;
    return receiptId;
  }
}

const COUNTED = ['photos', 'clips', 'documents', 'comments', 'answers'] as const;

function Decision({ child, onDone }: { child: ChildConsequences; onDone: () => void }): ReactElement {
  const isDownloading = useIsDownloading();
  const { name, className, stays, fingerprint } = child;
  const [firstShown] = useState(fingerprint);
  const deletion = useMutation({
    mutationFn: () => deleteChild(child),
    onSuccess(receiptId) {
      onDone();
      if (receiptId) router.push(receiptScreen(receiptId));
      else toast.success(t('deletion.child.unlinkedToast', { name }));
    },
    onSettled: membersChanged,
  });
  const counted = [...COUNTED.filter((kind) => child[kind] > 0), 'requests', 'recordings'] as const;

  return (
    <>
      {fingerprint !== firstShown && <PreviewChanged key={`changed ${fingerprint}`} />}
      <Text>{t(stays ? 'deletion.child.unlinked' : 'deletion.child.erased', { name, className })}</Text>
      {child.isOnlyChildInClass && <Text>{t('deletion.child.leavesClass', { className })}</Text>}
      {!stays && child.pendingInvitations > 0 && <Text>{t('deletion.child.endsInvitations')}</Text>}
      {!stays && (
        <Counts
          counts={[
            [t('deletion.child.postsAlone'), child.posts],
            ...counted.map((kind): Count => [t(`deletion.counts.${kind}`), child[kind]]),
          ]}
        />
      )}
      <MedicationWarning whose="own" count={child.openMedicationRequests} />
      <DownloadDataCard />
      <ErrorCard error={hasCode(deletion.error, 'consequences_changed') ? null : deletion.error} />
      {stays ? (
        <Button
          variant="danger"
          accessibilityLabel={t('deletion.child.unlink')}
          busy={deletion.isPending}
          disabled={isDownloading}
          onPress={deletion.mutate}
        />
      ) : (
        <TypedConfirmation key={fingerprint} busy={deletion.isPending} onConfirm={deletion.mutate} />
      )}
    </>
  );
}
