import type { ReactElement } from 'react';
import { Banner } from '@/components';
import { t } from '@/i18n';
import { useStore } from '@/lib/store';
import type { LocalFile } from './device/types';
import { recoveredPicks, takeRecoveredPicks } from './recovered';

export function RecoveredPicks({
  onAttach,
}: {
  onAttach: (files: LocalFile[]) => unknown;
}): ReactElement | null {
  if (useStore(recoveredPicks).length === 0) return null;
  return (
    <Banner
      icon="camera"
      message={t('media.recovered.waiting')}
      action={{ label: t('media.recovered.attach'), onPress: () => onAttach(takeRecoveredPicks()) }}
    />
  );
}
