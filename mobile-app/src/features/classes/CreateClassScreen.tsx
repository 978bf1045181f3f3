import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassFormScreen } from './ClassFormScreen';

export function CreateClassScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ClassFormScreen
      title={t('classes.create.title')}
      intro={t('classes.create.intro')}
      submitLabel={t('classes.create.title')}
      onSaved={({ id }) => router.replace(`/classes/${id}`)}
    />
  );
}
