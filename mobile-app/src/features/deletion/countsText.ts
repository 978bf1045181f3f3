import { lostKinds, type Lost } from '@school-family/contract';
import { t } from '@/i18n';

/** Such as "12 posts · 40 photos". Kinds of which there are none are left out. */
export function countsText(counts: Lost): string {
  return lostKinds
    .flatMap((kind) => (counts[kind] ? t(`deletion.amount.${kind}`, { count: counts[kind] }) : []))
    .join(' · ');
}
