import type { Country } from './country';

export const DIAL_CODES: Record<Country, string> = { BJ: '+229', TG: '+228' };

// Pasted contacts carry brackets, typographic dashes and invisible direction marks.
const PUNCTUATION = /[\s.()\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;
const BENIN = /^\+229(?:01)?(\d{8})$/;
const TOGO = /^\+228\d{8}$/;

/**
 * The E.164 form of a Benin or Togo number as people type it, or null. `country` is the picker's
 * choice, for a number without a dial code.
 *
 * Only lengths are checked, so that a newly allocated range is never refused. Benin's numbers
 * gained a leading 01 in 2024; the old eight-digit form names the same line.
 */
export function normalisePhone(typed: string, country?: Country): string | null {
  const compact = typed.replace(PUNCTUATION, '').replace(/^00/, '+');
  const national = country && /^(01)?\d{8}$/.test(compact);
  const full = national ? DIAL_CODES[country] + compact : compact.replace(/^(?=\d)/, '+');
  const benin = BENIN.exec(full);
  if (benin) return `+22901${benin[1]}`;
  return TOGO.test(full) ? full : null;
}

/** `+229 01 97 12 34 56` */
export function formatPhone(e164: string): string {
  return e164.slice(0, 4) + e164.slice(4).replace(/\d\d/g, ' $&');
}
