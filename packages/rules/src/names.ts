// Letters of French, Fon and Ewe that are not a base letter plus an accent.
const PLAIN: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ɔ: 'o',
  ɛ: 'e',
  ǝ: 'e',
  ɖ: 'd',
  ŋ: 'n',
  ƒ: 'f',
  ʋ: 'v',
  ɣ: 'g',
};
const SPECIAL = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const NOT_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
// Spelt as ranges because Metro expands \p{L} into a table of several kilobytes.
const WORD = /[a-z0-9\u00df-\u00f6\u00f8-\u02af\u0370-\u1fff\u3040-\ud7ff]+/g;

/** A name's words without case, accents or punctuation: `N'Dali` gives `n` and `dali`. */
export function nameWords(name: string): string[] {
  const lower = name.toLowerCase();
  const plain = NOT_ASCII.test(lower)
    ? lower
        .normalize('NFD')
        .replace(ACCENTS, '')
        .replace(SPECIAL, (letter) => PLAIN[letter] ?? letter)
    : lower;
  return plain.match(WORD) ?? [];
}

/** Equal for all spellings of one name: `Porto-Novo` and `porto novo` give `portonovo`. */
export const nameKey = (name: string): string => nameWords(name).join('');

/**
 * A name's key read from the start of each word: `Gare de N'Dali` gives `garedendali`, `dendali`,
 * `ndali` and `dali`. Whatever is typed, with or without its punctuation, starts one of them.
 */
export function nameTails(name: string): string[] {
  const tails = nameWords(name);
  for (let i = tails.length - 2; i >= 0; i--) tails[i] = `${tails[i]}${tails[i + 1]}`;
  return tails;
}

/** The keys of the separately typed parts of a query. */
export const queryTokens = (query: string): string[] =>
  query
    .split(/[\s,]+/)
    .map(nameKey)
    .filter(Boolean);

/** Text as it reads: one way to write each accent, single spaces, and no invisible marks. */
export const tidyText = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
