import { api, fillPath, type SchoolClass } from '@school-family/contract';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { IconButton, ListRow, Sheet } from '@/components';
import { useSaveFile } from '@/features/media/SaveFileButton';
import { currentLanguage, t } from '@/i18n';

/** What a teacher does to the class as a whole. */
export function ClassMenu({
  schoolClass: { id, name, archived },
}: {
  schoolClass: SchoolClass;
}): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const save = useSaveFile();
  const workbook = {
    url: `${fillPath(api.exportRoster.path, { id })}?lang=${currentLanguage()}`,
    name: `${t('roster.menu.fileName', { name })}.xlsx`,
    needsSignIn: true,
  };
  const go = (screen: 'rename' | 'next-year'): void => {
    close();
    router.navigate(`/classes/${id}/${screen}`);
  };
  return (
    <>
      <IconButton
        icon="more-vertical"
        accessibilityLabel={t('roster.menu.title')}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('roster.menu.title')} onClose={close}>
        {!archived && <ListRow icon="edit-2" title={t('roster.menu.rename')} onPress={() => go('rename')} />}
        <ListRow
          icon="download"
          title={t('roster.menu.download')}
          subtitle={t('roster.menu.downloadHint')}
          disabled={save.isPending}
          onPress={() => save.mutate(workbook, { onSettled: close })}
        />
        <ListRow
          icon="calendar"
          title={t('invite.nextYear.title')}
          subtitle={t('roster.menu.nextYearHint')}
          onPress={() => go('next-year')}
        />
      </Sheet>
    </>
  );
}
