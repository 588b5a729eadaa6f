import type { PlaceInput } from '@carpool/contract/places/admin-schemas';
import { formatDay, parseDay } from '@carpool/contract/places/hours-text';
import { toLngLat, toPoint } from '@carpool/rules/geo';
import { weekOf, WEEKDAYS, type Hours, type Weekday } from '@carpool/rules/hours';
import { formatPhone } from '@carpool/rules/phone';
import { USUAL_SERVICES, type Category, type Place, type ServiceType } from '@carpool/rules/place';
import type { FormErrors, UseFormReturnType } from '@mantine/form';
import { t } from 'i18next';
import { NO_PHONE, phoneOf, phoneProblem, type TypedPhone } from '../../ui/phone-field';
import { formatPosition, parsePosition } from '../../ui/position-text';

export const SCHEDULES = ['unknown', 'always', 'weekly'] as const;
const ALL_DAY = '00:00-24:00';

/** A place as it is typed. */
export interface PlaceValues {
  name: string;
  category: Category;
  brand: string;
  address: string;
  phone: TypedPhone;
  position: string;
  services: ServiceType[];
  schedule: (typeof SCHEDULES)[number];
  days: Record<Weekday, string>;
}

export type PlaceFormState = UseFormReturnType<PlaceValues>;

export const eachDay = (textOf: (day: Weekday) => string): PlaceValues['days'] =>
  Object.fromEntries(WEEKDAYS.map((day) => [day, textOf(day)])) as PlaceValues['days'];

export function valuesOf(place?: Place): PlaceValues {
  const days = eachDay((day) => formatDay(place?.hours?.[day] ?? []));
  const always = WEEKDAYS.every((day) => days[day] === ALL_DAY);
  return {
    name: place && !place.unnamed ? place.name : '',
    category: place?.category ?? 'fuel',
    brand: place?.brand ?? '',
    address: place?.address ?? '',
    phone: {
      country: place?.country ?? NO_PHONE.country,
      number: place?.phone ? formatPhone(place.phone) : '',
    },
    position: place ? formatPosition(toLngLat(place)) : '',
    services: place?.services.map(({ type }) => type) ?? [...USUAL_SERVICES.fuel],
    schedule: always ? 'always' : place?.hours ? 'weekly' : 'unknown',
    days,
  };
}

export function problemsOf({ phone, position, schedule, days }: PlaceValues): FormErrors {
  const weekly = schedule === 'weekly';
  const unreadable = WEEKDAYS.filter((day) => weekly && !parseDay(days[day]));
  const neverOpen = weekly && WEEKDAYS.every((day) => parseDay(days[day])?.length === 0);
  return {
    phone: phone.number.trim() ? phoneProblem(phone) : null,
    position: parsePosition(position) ? null : t('places:position.invalid'),
    'days.mon': neverOpen ? t('places:hours.neverOpen') : null,
    ...Object.fromEntries(unreadable.map((day) => [`days.${day}`, t('places:hours.invalid')])),
  };
}

function hoursOf({ schedule, days }: PlaceValues): Hours | null {
  if (schedule === 'unknown') return null;
  return weekOf((day) => parseDay(schedule === 'always' ? ALL_DAY : days[day]) ?? []);
}

/** For values that have no problems. */
export const inputOf = (values: PlaceValues): PlaceInput => ({
  ...toPoint(parsePosition(values.position) ?? [NaN, NaN]),
  name: values.name,
  category: values.category,
  brand: values.brand.trim() || null,
  address: values.address,
  phone: phoneOf(values.phone),
  hours: hoursOf(values),
  services: values.services.toSorted().map((type) => ({ type })),
});

/** Only what was changed is sent: the rest may have moved on, and stays open to map imports. */
export function changesBetween(before: PlaceValues, after: PlaceValues): Partial<PlaceInput> {
  const old: Record<string, unknown> = inputOf(before);
  return Object.fromEntries(
    Object.entries(inputOf(after)).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(old[field]),
    ),
  );
}
