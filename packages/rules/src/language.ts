export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** French puts a space before `?` and inside quotes, where a line must not break. */
export const withFrenchSpacing = <Words>(words: Words): Words =>
  JSON.parse(
    JSON.stringify(words)
      .replace(/ (?=[?!:;»])/g, '\u00a0')
      .replace(/« /g, '«\u00a0'),
  ) as Words;
