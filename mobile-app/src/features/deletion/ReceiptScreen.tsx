import { id, type DeletionReceipt } from '@school-family/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Platform, Share } from 'react-native';
import { Banner, Button, Card, Field, goBack, QueryState, Screen, Stack, Text } from '@/components';
import { t } from '@/i18n';
import { formatDate, formatDateTime } from '@/i18n/dates';
import { isGone } from '@/lib/apiError';
import { absoluteUrl } from '@/lib/server';
import { useReceipt } from './queries';

/** Takes the number alone, or any text that holds it, such as its link. */
function receiptIdIn(text: unknown): string | undefined {
  return id.safeParse(/[\da-f-]{36}/i.exec(String(text).replace(/\s/g, ''))?.[0]).data;
}

export function ReceiptScreen(): ReactElement {
  const receiptId = receiptIdIn(useLocalSearchParams().id);
  return (
    <Screen title={t('deletion.receipt.title')} back={false}>
      {receiptId ? <LookUp receiptId={receiptId} /> : <NumberEntry />}
      <Button variant="secondary" accessibilityLabel={t('common.done')} onPress={goBack} />
    </Screen>
  );
}

function NumberEntry({ initial = '' }: { initial?: string }): ReactElement {
  const [typed, setTyped] = useState(initial);
  const [wasTried, setTried] = useState(false);
  const receiptId = receiptIdIn(typed);
  const check = (): void => (receiptId ? router.setParams({ id: receiptId }) : setTried(true));
  return (
    <Card>
      <Field
        label={t('deletion.receipt.number')}
        value={typed}
        onChangeText={setTyped}
        error={wasTried && !receiptId ? t('deletion.problems.receipt_number') : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={check}
      />
      <Button accessibilityLabel={t('deletion.receipt.check')} onPress={check} />
    </Card>
  );
}

function LookUp({ receiptId }: { receiptId: string }): ReactElement {
  const receipt = useReceipt(receiptId);
  const link = absoluteUrl(`/app/receipt?id=${receiptId}`);
  if (isGone(receipt.error))
    return (
      <>
        <Banner tone="warning" icon="help-circle" message={t('deletion.receipt.unknown')} />
        <NumberEntry initial={receiptId} />
      </>
    );
  // The number and link show even while the server cannot be reached, since the device will not remember them.
  return (
    <>
      <QueryState query={receipt}>{(found) => <Progress receipt={found} />}</QueryState>
      <Card>
        <Fact label={t('deletion.receipt.number')} value={receiptId} />
        {receipt.data && (
          <Fact label={t('deletion.receipt.requestedAt')} value={formatDateTime(receipt.data.requestedAt)} />
        )}
        {!!receipt.data?.purgedAt && (
          <Fact label={t('deletion.receipt.purgedAt')} value={formatDateTime(receipt.data.purgedAt)} />
        )}
        <Fact label={t('deletion.receipt.keep')} value={link} />
        {Platform.OS !== 'web' && (
          <Button
            icon="share"
            accessibilityLabel={t('deletion.receipt.share')}
            onPress={() => Share.share({ message: link })}
          />
        )}
      </Card>
    </>
  );
}

function Progress({ receipt }: { receipt: DeletionReceipt }): ReactElement {
  const isPurged = receipt.state === 'purged';
  return (
    <Banner
      tone={isPurged ? 'success' : 'info'}
      icon={isPurged ? 'check-circle' : 'clock'}
      title={t(`deletion.receipt.${receipt.state}`)}
      message={t(`deletion.receipt.${receipt.state}Hint`, { date: formatDate(receipt.purgeBy) })}
    />
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Stack gap="xxs">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Stack>
  );
}
