import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Reveal } from '@/components';

export function PreviewChanged(): ReactElement {
  const { t } = useTranslation();
  return (
    <Reveal>
      <Banner tone="warning" icon="refresh-cw" message={t('deletion.errors.consequences_changed')} />
    </Reveal>
  );
}
