import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Drawing, QueryState, Sheet, Text } from '@/components';
import { t } from '@/i18n';
import { colors, size } from '@/theme';
import { PrintLetterButton } from './letter/PrintLetterButton';
import { qrOutline } from './letter/qr';
import { useInvitationLink } from './queries';

function QrCode({ value, label }: { value: string; label: string }): ReactElement {
  const { side, outline } = useMemo(() => qrOutline(value), [value]);
  const paths = [
    { d: `M0 0H${side}V${side}H0z`, fill: colors.card },
    { d: outline, fill: colors.ink },
  ];
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Drawing side={side} paths={paths} size="100%" />
    </View>
  );
}

export function QrSheet({ classId, onClose }: { classId: string; onClose: () => void }): ReactElement {
  const link = useInvitationLink(classId);
  return (
    <Sheet
      visible
      title={t('invite.qr.title')}
      onClose={onClose}
      footer={link.data && <PrintLetterButton classId={classId} url={link.data.url} />}
    >
      <QueryState query={link}>
        {({ url }) => (
          <>
            <QrCode value={url} label={t('invite.qr.image')} />
            <Text variant="bodyStrong" color="action" center selectable>
              {url}
            </Text>
            <Text color="secondary" center>
              {t('invite.qr.hint')}
            </Text>
          </>
        )}
      </QueryState>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { width: '100%', maxWidth: size.narrow, aspectRatio: 1, alignSelf: 'center' },
});
