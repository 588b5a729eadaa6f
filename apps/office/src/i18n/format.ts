import { ApiError, NetworkError } from '@carpool/contract/errors';
import type { Person } from '@carpool/contract/office/schemas';
import { UTC_OFFSET_MS, type Country } from '@carpool/rules/country';
import { formatPhone } from '@carpool/rules/phone';
import { placeName, type Place } from '@carpool/rules/place';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@carpool/rules/time';
import { t } from 'i18next';
import { currentLanguage } from './i18n';
import { errors } from './words/errors';

const locale = (): string => ({ fr: 'fr-FR', en: 'en-GB' })[currentLanguage()];

export const formatNumber = (value: number): string =>
  value.toLocaleString(locale(), { maximumFractionDigits: 1 });

/** By the reader's own clock, or by a country's for what happens there. */
export function formatTime(iso: string, country?: Country): string {
  const style = { dateStyle: 'medium', timeStyle: 'short' } as const;
  if (!country) return new Date(iso).toLocaleString(locale(), style);
  const shifted = new Date(Date.parse(iso) + UTC_OFFSET_MS[country]);
  return shifted.toLocaleString(locale(), { ...style, timeZone: 'UTC' });
}

export function formatAge(iso: string): string {
  const ageMs = Date.now() - Date.parse(iso);
  const relative = new Intl.RelativeTimeFormat(locale(), { style: 'short' });
  if (ageMs < MINUTE_MS) return t('justNow');
  if (ageMs < HOUR_MS) return relative.format(-Math.floor(ageMs / MINUTE_MS), 'minute');
  if (ageMs < DAY_MS) return relative.format(-Math.floor(ageMs / HOUR_MS), 'hour');
  return relative.format(-Math.floor(ageMs / DAY_MS), 'day');
}

export const nameOfPerson = ({ displayName, phone }: Omit<Person, 'id'>): string =>
  displayName ?? formatPhone(phone);

export const nameOfPlace = (place: Place): string => placeName(place, currentLanguage());

/** `Akpakpa, Cotonou` */
export const whereIs = ({ locality, city }: Place): string =>
  [...new Set([locality, city])].filter(Boolean).join(', ');

export function explainError(error: unknown): string {
  if (error instanceof NetworkError)
    return t(navigator.onLine ? 'errors:codes.unavailable' : 'errors:offline');
  if (!(error instanceof ApiError && error.code in errors.en.codes)) return t('errors:unknown');
  const reason = t(`errors:codes.${error.code as keyof typeof errors.en.codes}`);
  if (!error.retryAfterS) return reason;
  return `${reason} ${t('errors:wait', { count: Math.ceil(error.retryAfterS / 60) })}`;
}
