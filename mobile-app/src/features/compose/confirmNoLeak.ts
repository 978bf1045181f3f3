import { api, type BodyInput } from '@school-family/contract';
import { confirm } from '@/components';
import { t } from '@/i18n';
import { call } from '@/lib/api';

/** Asks before resident numbers or a list of guardians' numbers go to several families. Tells whether to go on. */
export async function confirmNoLeak(
  classId: string,
  body: BodyInput<typeof api.checkPost>,
): Promise<boolean> {
  const { findings } = await call(api.checkPost, { params: { id: classId }, body });
  if (findings.length === 0) return true;
  const lines = findings.map(({ kind, count, documentName }) =>
    t(`posts.leak.${kind}`, { count, place: documentName ?? t('posts.leak.ownText') }),
  );
  return confirm({
    icon: 'shield',
    title: t('posts.leak.title'),
    message: `${lines.join('\n')}\n\n${t('posts.leak.message')}`,
    confirmLabel: t('posts.leak.sendAnyway'),
    cancelLabel: t('posts.leak.goBack'),
    destructive: true,
  });
}
