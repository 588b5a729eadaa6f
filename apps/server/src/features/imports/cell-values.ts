import { parseHours } from '@carpool/contract/places/hours-text';
import type { Country } from '@carpool/rules/country';
import type { Point } from '@carpool/rules/geo';
import type { Hours } from '@carpool/rules/hours';
import { normalisePhone } from '@carpool/rules/phone';
import type { Category, ServiceType } from '@carpool/rules/place';
import { CATEGORY_WORDS, meaningIn, SERVICE_WORDS } from './place-words';
import { Problem } from './problems';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const DEGREES = new RegExp(
  String.raw`^([NSEWO])? ?([-+\u2212\u2013])? ?(\d{0,3}[.,]?\d+(?:e[-+]?\d\d?)?) ?` +
    String.raw`(?:[°º] ?(?:(${NUMBER}) ?['’′] ?(?:(${NUMBER}) ?(?:["”″]|['’]{2}))?)?)? ?([NSEWO])?$`,
  'i',
);

const toNumber = (typed = '0'): number => Number(typed.replace(',', '.'));

/** `6.3654`, `6,3654`, `0,05 O` or `6°21'55.4"N`. */
export function toDegrees(typed: string): number {
  const [, before, sign, whole, minutes, seconds, side = before] = DEGREES.exec(typed) ?? [];
  const degrees = toNumber(whole) + toNumber(minutes) / 60 + toNumber(seconds) / 3600;
  if (!whole || !(degrees <= 180) || toNumber(minutes) >= 60 || toNumber(seconds) >= 60) {
    throw new Problem('invalid_coordinate');
  }
  return (sign && sign !== '+') || /[SWO]/i.test(side ?? '') ? -degrees : degrees;
}

/** Latitude and longitude in one cell, as a maps app copies them. */
export function toPosition(typed: string): Point {
  const bare = typed.replace(/^\(|\)$/g, '');
  const pair = [/ ?[;/] ?/, ', ', ' ', ',']
    .map((it) => bare.split(it))
    .find((it) => it.length === 2);
  // `6,2` is one number with a decimal comma, and not two whole degrees.
  if (!pair?.every((part) => /[.,°]/.test(part))) throw new Problem('invalid_coordinate');
  const [lat = NaN, lng = NaN] = pair.map(toDegrees);
  return { lat, lng };
}

const categoryOf = meaningIn(CATEGORY_WORDS);
const serviceOf = meaningIn(SERVICE_WORDS);

export function toCategory(typed: string): Category {
  const category = categoryOf(typed);
  if (!category) throw new Problem('unknown_category');
  return category;
}

export function toServices(typed: string): ServiceType[] {
  const items = typed.split(/[,;/|+&]| (?:et|and|-) /i).filter((item) => item.trim() !== '');
  return items.flatMap((item) => {
    // One service to a line arrives here with spaces between them.
    const types = serviceOf(item) ? [serviceOf(item)] : item.trim().split(' ').map(serviceOf);
    if (types.includes(undefined)) throw new Problem('unknown_service', { value: item.trim() });
    return types as ServiceType[];
  });
}

export function toPhone(typed: string, country: Country): string {
  // A spreadsheet takes 0197123456 for a number, and drops its zero.
  const restored = typed.replace(/^'|[.,]0$/g, '').replace(/^(?=1\d{8}$)/, '0');
  const phone = normalisePhone(restored, country);
  if (!phone) throw new Problem('invalid_phone');
  return phone;
}

export function toHours(typed: string): Hours {
  const hours = parseHours(typed);
  if (!hours) throw new Problem('invalid_hours');
  return hours;
}
