import { LANGUAGES, type Language } from '@carpool/rules/language';
import { getLocales } from 'expo-localization';
import { createSettings } from '../platform/settings';

export type LanguageChoice = Language | 'system';

export const useLanguageChoice = createSettings<{ choice: LanguageChoice }>({
  name: 'language',
  version: 1,
  defaults: { choice: 'system' },
});

const phoneLanguage = LANGUAGES.find((code) => code === getLocales()[0]?.languageCode) ?? 'fr';

const resolve = ({ choice }: { choice: LanguageChoice }): Language =>
  choice === 'system' ? phoneLanguage : choice;

export const currentLanguage = (): Language => resolve(useLanguageChoice.getState());

export const useLanguage = (): Language => useLanguageChoice(resolve);
