import { wallClock, type Country } from '@carpool/rules/country';
import type { Language } from '@carpool/rules/language';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@carpool/rules/time';
import { format as formatDate } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { currentLanguage, useLanguage } from './language';

/** Milliseconds since the epoch, or an ISO 8601 time. */
type Instant = number | string;

export interface Format {
  /** `2 500 FCFA` */
  money: (xof: number) => string;
  /** `12 500`, or `4,5` with one decimal in French */
  number: (value: number, decimals?: number) => string;
  /** `350 m`, `2,4 km`, `154 km` */
  distance: (metres: number) => string;
  /** `45 min`, `3 h 30` */
  duration: (seconds: number) => string;
  /** `il y a 5 min` */
  age: (at: Instant, nowMs: number) => string;
  /** `07:00` on that country's clocks */
  time: (at: Instant, country: Country) => string;
  /** `Demain` or `ven. 8 janv.` in that country */
  day: (at: Instant, country: Country, nowMs: number) => string;
  /** A calendar date such as `2027-01-08`, by a date-fns pattern; `ven. 8 janv.` without one */
  date: (date: string, pattern?: string) => string;
  /** `heure du Togo` */
  zone: (country: Country) => string;
}

const WORDS = {
  fr: {
    locale: fr,
    decimal: ',',
    now: 'à l’instant',
    ago: (span: string) => `il y a ${span}`,
    days: 'j',
    nearDays: ['Hier', 'Aujourd’hui', 'Demain'],
    zones: { BJ: 'heure du Bénin', TG: 'heure du Togo' },
  },
  en: {
    locale: enGB,
    decimal: '.',
    now: 'just now',
    ago: (span: string) => `${span} ago`,
    days: 'd',
    nearDays: ['Yesterday', 'Today', 'Tomorrow'],
    zones: { BJ: 'Benin time', TG: 'Togo time' },
  },
};

const NBSP = '\u00a0';
const unbroken = (...parts: (string | number)[]): string => parts.join(NBSP);
const toMs = (at: Instant): number => (typeof at === 'string' ? Date.parse(at) : at);

function createFormat(language: Language): Format {
  const words = WORDS[language];
  const number: Format['number'] = (value, decimals = 0) =>
    value
      .toFixed(decimals)
      .replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, NBSP))
      .replace('.', words.decimal);
  // Noon on the phone's own clock is that same date in whatever zone the phone is set to.
  const date: Format['date'] = (day, pattern = 'EEE d MMM') =>
    formatDate(new Date(`${day}T12:00:00`), pattern, { locale: words.locale });

  return {
    number,
    date,
    money: (xof) => unbroken(number(xof), 'FCFA'),
    distance(metres) {
      if (metres < 995) return unbroken(Math.round(metres / 10) * 10, 'm');
      return unbroken(number(metres / 1000, metres < 9950 ? 1 : 0), 'km');
    },
    duration(seconds) {
      const minutes = Math.max(1, Math.round(seconds / 60));
      if (minutes < 60) return unbroken(minutes, 'min');
      const rest = minutes % 60 ? [String(minutes % 60).padStart(2, '0')] : [];
      return unbroken(Math.floor(minutes / 60), 'h', ...rest);
    },
    age(at, nowMs) {
      const elapsedMs = nowMs - toMs(at);
      const ago = (unitMs: number, unit: string): string =>
        words.ago(unbroken(Math.floor(elapsedMs / unitMs), unit));
      if (elapsedMs < MINUTE_MS) return words.now;
      if (elapsedMs < HOUR_MS) return ago(MINUTE_MS, 'min');
      return elapsedMs < 2 * DAY_MS ? ago(HOUR_MS, 'h') : ago(DAY_MS, words.days);
    },
    time: (at, country) => wallClock(toMs(at), country).time,
    day(at, country, nowMs) {
      const day = wallClock(toMs(at), country).date;
      const daysAhead = (Date.parse(day) - Date.parse(wallClock(nowMs, country).date)) / DAY_MS;
      return words.nearDays[daysAhead + 1] ?? date(day);
    },
    zone: (country) => words.zones[country],
  };
}

const FORMATS = { fr: createFormat('fr'), en: createFormat('en') };

export const currentFormat = (): Format => FORMATS[currentLanguage()];

export const useFormat = (): Format => FORMATS[useLanguage()];
