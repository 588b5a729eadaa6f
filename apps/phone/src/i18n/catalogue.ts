import '../platform/plural-rules';
import { withFrenchSpacing, type Language } from '@carpool/rules/language';
import { createInstance } from 'i18next';
import { currentLanguage, useLanguage } from './language';

const i18next = createInstance();
void i18next.init({
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React shows strings as text, so escaping would only show the entities.
  interpolation: { escapeValue: false },
});

type Texts = Record<string, string>;
type Plural = 'one' | 'other';
type KeyOf<T> = { [K in keyof T]: K extends `${infer Stem}_${Plural}` ? Stem : K }[keyof T] &
  string;
type Blanks<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Blanks<Rest>
  : never;
type BlanksOf<T, K extends string> = K extends keyof T
  ? Blanks<T[K]>
  : 'count' | Blanks<T[`${K}_${Plural}` & keyof T]>;
type Values<Names extends string> = [Names] extends [never]
  ? []
  : [values: { [Name in Names]: Name extends 'count' ? number : string | number }];

type Translate<T> = <K extends KeyOf<T>>(key: K, ...values: Values<BlanksOf<T, K>>) => string;

interface Catalogue<T> {
  /** In the current language, for code outside components. */
  t: Translate<T>;
  useT: () => Translate<T>;
}

/**
 * A feature's words. French must have every key that English has, and a call must fill every
 * `{{blank}}`. A plural is a pair, `seats_one` and `seats_other`, called as `t('seats', { count })`.
 */
export function defineCatalogue<const T extends Texts>(
  name: string,
  texts: { en: T; fr: NoInfer<Record<keyof T, string>> },
): Catalogue<T> {
  i18next.addResourceBundle('en', name, texts.en);
  i18next.addResourceBundle('fr', name, withFrenchSpacing(texts.fr));
  const translator =
    (language: () => Language): Translate<T> =>
    (key, ...[values]: object[]) =>
      i18next.t(key, { lng: language(), ns: name, replace: values, ...countOf(values) });
  const fixed = { fr: translator(() => 'fr'), en: translator(() => 'en') };
  return {
    t: translator(currentLanguage),
    useT: function useT() {
      return fixed[useLanguage()];
    },
  };
}

const countOf = (values?: { count?: number }): { count?: number } => ({ count: values?.count });
