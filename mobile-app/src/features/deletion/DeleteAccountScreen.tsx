import { api, formatPhone, type User } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, goBack, QueryState, Screen } from '@/components';
import { AuthFrame } from '@/features/auth/AuthFrame';
import { ensureCodeSent } from '@/features/auth/codes';
import { withDestination } from '@/features/auth/destination';
import { NumberForm } from '@/features/auth/NumberForm';
import { signOut } from '@/features/auth/signOut';
import { call } from '@/lib/api';
import { currentSession, endSession, useSignedInUser } from '@/lib/session';
import { Consequences } from './Consequences';
import { DownloadDataCard } from './DownloadDataCard';
import { PrivacyLink } from '@/features/auth/PrivacyLink';
import { fetchReceipt, useDeletionPreview } from './queries';
import { TypedConfirmation } from './TypedConfirmation';

async function deleteAndWipe(receiptId: string): Promise<void> {
  // When only the reply was lost, the receipt is there.
  await call(api.deleteMe).catch(() => fetchReceipt(receiptId));
  // The closing socket may have ended it already.
  if (currentSession()) await endSession();
}

/** Open to anyone, since it is also the way to delete an account from a browser. */
export function DeleteAccountScreen(): ReactElement {
  const user = useSignedInUser();
  // Set before the request leaves, so that the receipt follows however the app learns that the account is gone.
  const [receiptId, setReceiptId] = useState<string>();
  if (user) return <Review key={user.id} user={user} onAttempt={setReceiptId} />;
  return receiptId ? (
    <Redirect href={{ pathname: '/receipt', params: { id: receiptId } }} />
  ) : (
    <AskForNumber />
  );
}

function AskForNumber(): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthFrame title={t('deletion.signIn.title')} intro={t('deletion.signIn.hint')} onBack={goBack}>
      <NumberForm
        label={t('auth.number.label')}
        submit={ensureCodeSent}
        onSent={() => router.replace(withDestination('/code', '/delete-account'))}
      />
      <PrivacyLink />
    </AuthFrame>
  );
}

function Review({ user, onAttempt }: { user: User; onAttempt: (receiptId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const preview = useDeletionPreview();
  const deletion = useMutation({ mutationFn: deleteAndWipe, onMutate: onAttempt });
  return (
    <Screen
      title={t('deletion.title')}
      subtitle={[formatPhone(user.phone), user.displayName].filter(Boolean).join(' · ')}
    >
      <QueryState query={preview}>
        {(consequences) => (
          <>
            <Consequences preview={consequences} />
            <DownloadDataCard />
            {deletion.isError && (
              <Banner tone="danger" icon="alert-circle" message={t('deletion.confirm.unsure')} />
            )}
            <TypedConfirmation
              busy={deletion.isPending}
              onConfirm={() => deletion.mutate(consequences.receiptId)}
            />
          </>
        )}
      </QueryState>
      {/* For someone who signed in only to get here, perhaps on a borrowed computer. */}
      {!router.canGoBack() && (
        <Button
          variant="quiet"
          accessibilityLabel={t('deletion.signIn.other')}
          disabled={deletion.isPending}
          onPress={signOut}
        />
      )}
      <PrivacyLink />
    </Screen>
  );
}
