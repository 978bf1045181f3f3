import type { PostKind } from '@school-family/contract';
import type { IconName } from '@/components';
import type { Tone } from '@/theme';

export const kindLooks: Record<PostKind, { icon: IconName; tone: Tone }> = {
  news: { icon: 'sun', tone: 'info' },
  notice: { icon: 'clipboard', tone: 'warning' },
  learning: { icon: 'book-open', tone: 'purple' },
};
