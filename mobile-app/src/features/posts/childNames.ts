import { t } from '@/i18n';

/** "Minjun, Seoa, Jiho and 4 more". */
export function childNames(all: string[], atMost = 3): string {
  const names = all.slice(0, atMost).join(', ');
  return all.length > atMost ? t('posts.andMore', { names, number: all.length - atMost }) : names;
}
