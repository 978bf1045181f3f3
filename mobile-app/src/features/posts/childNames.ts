import type { Child } from '@school-family/contract';
import { t } from '@/i18n';

/** "Minjun, Seoa, Jiho and 4 more", or nothing when none of them is known. */
export function childNames(children: Child[] | undefined, ids: string[], atMost = 3): string {
  const known = (children ?? []).filter(({ id }) => ids.includes(id)).map(({ name }) => name);
  const names = known.slice(0, atMost).join(', ');
  return known.length > atMost ? t('posts.andMore', { names, number: known.length - atMost }) : names;
}
