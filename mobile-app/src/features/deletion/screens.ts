// These screens are used while signed out, when the device keeps nothing. So their addresses carry the language.

import { api } from '@school-family/contract';
import type { Href } from 'expo-router';
import { currentLanguage } from '@/i18n';
import { absoluteUrl } from '@/lib/server';

export function deletionScreen(path: '/delete-account' | '/delete-account-code'): Href {
  return `${path}?lang=${currentLanguage()}`;
}

export function receiptScreen(receiptId: string): Href {
  return `/receipt?id=${receiptId}&lang=${currentLanguage()}`;
}

/** The server's own page, which leads here and has the operator's contact. */
export function publicPageUrl(): string {
  return absoluteUrl(`${api.deleteAccountPage.path}?lang=${currentLanguage()}`);
}
