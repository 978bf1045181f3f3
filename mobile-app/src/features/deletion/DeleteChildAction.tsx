import { api, type ChildConsequences } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Empty, ErrorCard, QueryState, Sheet, Text, toast } from '@/components';
import { call } from '@/lib/api';
import { queryClient } from '@/lib/queries';
import { Counts } from './Counts';
import { DownloadDataCard } from './DownloadDataCard';
import { useIsDownloading } from './download';
import { MedicationWarning } from './MedicationWarning';
import { useDeletionPreview } from './queries';
import { TypedConfirmation } from './TypedConfirmation';

interface ChildProps {
  child: { id: string; name: string };
}

export function DeleteChildAction({ child }: ChildProps): ReactElement {
  const { t } = useTranslation();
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
  const { t } = useTranslation();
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

function Decision({ child, onDone }: { child: ChildConsequences; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const isDownloading = useIsDownloading();
  const { name, className } = child;
  const deletion = useMutation({
    mutationFn: () => call(api.deleteChildData, { params: { childId: child.id } }),
    onSuccess({ receiptId }) {
      onDone();
      if (receiptId) router.push({ pathname: '/receipt', params: { id: receiptId } });
      else toast.success(t('deletion.child.unlinkedToast', { name }));
    },
    // After a failure too: the reply may be all that was lost.
    onSettled: () => void queryClient.invalidateQueries(),
  });
  const leavesClass = child.isOnlyChildInClass && (
    <Text>{t('deletion.child.leavesClass', { className })}</Text>
  );

  if (child.stays)
    return (
      <>
        <Text>{t('deletion.child.unlinked', { name })}</Text>
        {leavesClass}
        <DownloadDataCard />
        <ErrorCard error={deletion.error} />
        <Button
          variant="danger"
          accessibilityLabel={t('deletion.child.unlink')}
          busy={deletion.isPending}
          disabled={isDownloading}
          onPress={deletion.mutate}
        />
      </>
    );
  return (
    <>
      <Text>{t('deletion.child.erased', { name, className })}</Text>
      {leavesClass}
      <Counts
        counts={[
          [t('deletion.child.postsAlone'), child.posts],
          [t('deletion.counts.requests'), child.requests],
          [t('deletion.counts.recordings'), child.recordings],
        ]}
      />
      <MedicationWarning whose="own" count={child.openMedicationRequests} />
      <DownloadDataCard />
      <ErrorCard error={deletion.error} />
      <TypedConfirmation busy={deletion.isPending} onConfirm={deletion.mutate} />
    </>
  );
}
