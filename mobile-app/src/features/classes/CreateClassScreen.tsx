import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { t } from '@/i18n';
import { ClassFormScreen } from './ClassFormScreen';

export function CreateClassScreen(): ReactElement {
  return (
    <ClassFormScreen
      title={t('classes.create.title')}
      intro={t('classes.create.intro')}
      submitLabel={t('classes.create.title')}
      onSaved={({ id }) => router.replace(`/classes/${id}`)}
    />
  );
}
