import { api, formatPhone, type DeletionPreview, type User } from '@school-family/contract';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Banner, Button, QueryState, Reveal, Screen } from '@/components';
import { PrivacyLink } from '@/features/auth/PrivacyLink';
import { signOut } from '@/features/auth/signOut';
import { t } from '@/i18n';
import { call } from '@/lib/api';
import { hasCode } from '@/lib/apiError';
import { currentSession, endSession, useSignedInUser } from '@/lib/session';
import { Consequences } from './Consequences';
import { DownloadDataCard } from './DownloadDataCard';
import { PreviewChanged } from './PreviewChanged';
import { fetchReceipt, useDeletionPreview } from './queries';
import { receiptScreen } from './screens';
import { FindAccount } from './SignInToDelete';
import { TypedConfirmation } from './TypedConfirmation';

async function deleteAndWipe({ receiptId, fingerprint }: DeletionPreview): Promise<void> {
  await call(api.deleteMe, { query: { previewed: fingerprint } }).catch((error: unknown) => {
    if (hasCode(error, 'consequences_changed')) throw error;
    // When only the reply was lost, the receipt is there.
    return fetchReceipt(receiptId);
  });
  // The socket closes with the account, and that may have ended the sign-in already.
  if (currentSession()) await endSession();
}

/** Open to anyone, since it is also the way to delete an account from a browser. */
export function DeleteAccountScreen(): ReactElement {
  const user = useSignedInUser();
  // Set before the request leaves, so that the receipt follows however the app learns that the account is gone.
  const [receiptId, setReceiptId] = useState<string>();
  if (user) return <Review key={user.id} user={user} expectReceipt={setReceiptId} />;
  return receiptId ? <Redirect href={receiptScreen(receiptId)} /> : <FindAccount />;
}

function Review({ user, expectReceipt }: { user: User; expectReceipt: (id?: string) => void }): ReactElement {
  const query = useDeletionPreview();
  const [agreedTo, setAgreedTo] = useState<string>();
  const deletion = useMutation({
    mutationFn: deleteAndWipe,
    onMutate: ({ receiptId }) => expectReceipt(receiptId),
    async onError(error) {
      if (!hasCode(error, 'consequences_changed')) return;
      expectReceipt(undefined);
      await query.refetch();
    },
  });
  // Someone who signed in only to get here, perhaps on a borrowed computer, leaves by signing out.
  const cameFromApp = !useLocalSearchParams().lang && router.canGoBack();
  return (
    <Screen
      title={t('deletion.title')}
      subtitle={[formatPhone(user.phone), user.displayName].filter(Boolean).join(' · ')}
      back={cameFromApp}
    >
      <QueryState query={query}>
        {(preview) => (
          <>
            {!!agreedTo && agreedTo !== preview.fingerprint && <PreviewChanged />}
            {preview.classes.length + preview.children.length === 0 && (
              <Banner
                title={t('deletion.noAccount.emptyAccount')}
                message={t('deletion.noAccount.changedHint')}
              />
            )}
            <Consequences preview={preview} />
            <DownloadDataCard />
            {deletion.isError && !hasCode(deletion.error, 'consequences_changed') && (
              <Reveal>
                <Banner tone="danger" icon="alert-circle" message={t('deletion.confirm.unsure')} />
              </Reveal>
            )}
            <TypedConfirmation
              key={preview.fingerprint}
              busy={deletion.isPending}
              onType={() => setAgreedTo(preview.fingerprint)}
              onConfirm={() => deletion.mutate(preview)}
            />
          </>
        )}
      </QueryState>
      {!cameFromApp && (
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
