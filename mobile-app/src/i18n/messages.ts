import { ApiError } from '@/lib/apiError';
import { formatWait } from './dates';
import { en } from './en';
import { i18n, t } from './index';

/** Any feature's file may hold the text for a code. */
export function findText(
  section: 'errors' | 'problems',
  code: string,
  values: object = {},
): string | undefined {
  const keys = Object.keys(en.strings).map((feature) => `${feature}.${section}.${code}`);
  return i18n.t(keys, { replace: values, defaultValue: '' }) || undefined;
}

/** A field's cause as the contract names it, such as `required` or `too_long:40`. */
export function problemText(cause: string): string {
  const [code = '', max] = cause.split(':');
  return findText('problems', code, { max }) ?? t('common.problems.invalid');
}

export function errorText(error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.unexpected');
  const wait = formatWait(error.retryAfterSec ?? 60);
  return findText('errors', error.code, { wait }) ?? t('common.unexpected');
}
