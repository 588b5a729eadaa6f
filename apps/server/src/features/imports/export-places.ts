import { formatHours } from '@carpool/contract/places/hours-text';
import type { Language } from '@carpool/rules/language';
import { nameKey } from '@carpool/rules/names';
import { formatPhone } from '@carpool/rules/phone';
import type { Place } from '@carpool/rules/place';
import { stringify } from 'csv-stringify/sync';
import type { Db } from '../../db/database';
import { readPlaceChanges } from '../places/service';
import { defuse } from './formulas';
import { CATEGORY_WORDS, COLUMN_WORDS, SERVICE_WORDS } from './place-words';

type Column = [
  heading: Record<Language, string>,
  cell: (place: Place, language: Language) => string,
];

const degrees = (value: number, language: Language): string =>
  value.toFixed(6).replace('.', language === 'fr' ? ',' : '.');

const COLUMNS: Column[] = [
  [COLUMN_WORDS.name, ({ unnamed, name }) => defuse(unnamed ? '' : name)],
  [COLUMN_WORDS.brand, ({ brand }) => defuse(brand ?? '')],
  [COLUMN_WORDS.category, ({ category }, language) => CATEGORY_WORDS[category][language]],
  [COLUMN_WORDS.lat, ({ lat }, language) => degrees(lat, language)],
  [COLUMN_WORDS.lng, ({ lng }, language) => degrees(lng, language)],
  [COLUMN_WORDS.address, ({ address }) => defuse(address)],
  // A leading + would start a formula, and without spaces the number would become 2,29E+12.
  [COLUMN_WORDS.phone, ({ phone }) => (phone ? formatPhone(phone).replace('+', '00') : '')],
  [COLUMN_WORDS.hours, ({ hours }, language) => (hours ? formatHours(hours, language) : '')],
  [
    COLUMN_WORDS.services,
    ({ services }, language) =>
      services.map(({ type }) => SERVICE_WORDS[type][language]).join(', '),
  ],
  // For the reader only: an import works these two out from the position.
  [{ fr: 'Ville', en: 'City' }, ({ city }) => defuse(city)],
  [{ fr: 'Pays', en: 'Country' }, ({ country }) => country],
  [COLUMN_WORDS.ref, ({ id }) => id],
  [COLUMN_WORDS.version, ({ revision }) => String(revision)],
];

async function openPlaces(db: Db): Promise<Place[]> {
  const places = new Map<string, Place>();
  for (let more = true, cursor: string | undefined; more;) {
    const page = await readPlaceChanges(db, cursor);
    for (const { id } of page.deleted) places.delete(id);
    for (const place of page.items) places.set(place.id, place);
    ({ cursor, more } = page);
  }
  return Array.from(places.values(), (place) => ({
    place,
    key: `${nameKey(place.city)} ${nameKey(place.name)}`,
  }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ place }) => place);
}

/** With the separator and decimal mark that a spreadsheet in that language expects. */
export async function exportPlaces(db: Db, language: Language): Promise<string> {
  const rows = (await openPlaces(db)).map((place) =>
    COLUMNS.map(([, cell]) => cell(place, language)),
  );
  return stringify([COLUMNS.map(([heading]) => heading[language]), ...rows], {
    bom: true,
    delimiter: language === 'fr' ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
}
