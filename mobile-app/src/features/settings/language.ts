import type { Language } from '@school-family/contract';
import { deviceLanguage, i18n, t } from '@/i18n';
import { deviceStore } from '@/lib/deviceStore';
import { declareLanguage } from '@/lib/pageLanguage';
import { createStore } from '@/lib/store';

export type LanguageChoice = Language | 'device';

const KEY = 'language';
export const languageChoice = createStore<LanguageChoice>('device');

async function apply(choice: LanguageChoice): Promise<void> {
  languageChoice.set(choice);
  await i18n.changeLanguage(choice === 'device' ? deviceLanguage() : choice);
  declareLanguage(i18n.language, t('common.appName'));
}

export async function restoreLanguage(): Promise<void> {
  await apply((await deviceStore.get<LanguageChoice>(KEY)) ?? 'device');
}

export async function chooseLanguage(choice: LanguageChoice): Promise<void> {
  await Promise.all([apply(choice), deviceStore.set(KEY, choice)]);
}
