import { LANGUAGES, type Language } from '@carpool/rules/language';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { audit } from './words/audit';
import { common } from './words/common';
import { documents } from './words/documents';
import { errors } from './words/errors';
import { imports } from './words/imports';
import { managers } from './words/managers';
import { messages } from './words/messages';
import { overview } from './words/overview';
import { places } from './words/places';
import { reports } from './words/reports';
import { signIn } from './words/sign-in';
import { users } from './words/users';
import { zones } from './words/zones';

const catalogues = {
  audit,
  common,
  documents,
  errors,
  imports,
  managers,
  messages,
  overview,
  places,
  reports,
  signIn,
  users,
  zones,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof catalogues]: (typeof catalogues)[Name]['en'] };
  }
}

const KEY = 'office.language';

const wordsIn = (language: Language): Record<string, object> =>
  Object.fromEntries(Object.entries(catalogues).map(([name, words]) => [name, words[language]]));

const wanted = localStorage.getItem(KEY) ?? navigator.language.slice(0, 2);

i18next.on('languageChanged', (language) => (document.documentElement.lang = language));
void i18next.use(initReactI18next).init({
  lng: LANGUAGES.find((language) => language === wanted) ?? 'fr',
  resources: { fr: wordsIn('fr'), en: wordsIn('en') },
  defaultNS: 'common',
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => i18next.language as Language;

export function chooseLanguage(language: Language): void {
  localStorage.setItem(KEY, language);
  void i18next.changeLanguage(language);
}
