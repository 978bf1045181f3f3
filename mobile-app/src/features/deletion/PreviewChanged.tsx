import type { ReactElement } from 'react';
import { Banner, Reveal } from '@/components';
import { t } from '@/i18n';

export function PreviewChanged(): ReactElement {
  return (
    <Reveal>
      <Banner tone="warning" icon="refresh-cw" message={t('deletion.errors.consequences_changed')} />
    </Reveal>
  );
}
