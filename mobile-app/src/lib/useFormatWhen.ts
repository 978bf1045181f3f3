import { formatWhen } from '@/i18n/dates';
import { useNow } from './useNow';

/** `formatWhen` for a time that stays on screen: the component renders again, so that "just now" ages. */
export function useFormatWhen(): typeof formatWhen {
  useNow();
  return formatWhen;
}
