import { withFrenchSpacing } from '@carpool/rules/language';

/** The words of one page in both languages. A key that only one of them has fails to compile. */
export const catalogue = <Words>(words: {
  en: Words;
  fr: NoInfer<Words>;
}): { en: Words; fr: Words } => ({ en: words.en, fr: withFrenchSpacing(words.fr) });
