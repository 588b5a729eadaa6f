import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { PlaceSource } from '@carpool/contract/places/admin-schemas';
import { countryAt } from '@carpool/geodata/country-at';
import { ApiError } from '@carpool/contract/errors';
import type { Gazetteer } from '@carpool/rules/gazetteer';
import type { Point } from '@carpool/rules/geo';
import { describePlace, SERVICE_TYPES, serviceIdOf } from '@carpool/rules/place';
import type { Place, ServiceType } from '@carpool/rules/place';
import type { PlacesTables } from '../../db/tables/places';

export type ServiceRecord = Omit<PlacesTables['placeServices'], 'id' | 'placeId'>;

/** All that is stored about a place. Every write loads one, changes it and saves it. */
export type PlaceRecord = Omit<PlacesTables['places'], 'sortName' | 'searchWords'> & {
  services: ServiceRecord[];
  photoIds: string[];
};

const FIELDS = ['name', 'brand', 'category', 'lat', 'lng', 'address', 'phone', 'hours'] as const;

/** What a person or an import says about a place. What it leaves undefined stays as it is. */
export type PlaceFacts = Partial<Pick<PlaceRecord, (typeof FIELDS)[number]>> & {
  services?: readonly ServiceType[];
};
export type NewPlaceFacts = PlaceFacts & Pick<PlaceRecord, 'category' | 'lat' | 'lng'>;

/** The `asOf` of map data, which yields to everything that a person or a file has set. */
export const BEFORE_ANY_EDIT = -1;

export const serviceEdit = (type: ServiceType): string => `service:${type}`;

/** About 10 cm. Further digits are noise that every phone would download. */
const roundDegrees = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;

export const blankRecord = (source: PlaceSource): PlaceRecord => ({
  id: randomUUID(),
  name: '',
  brand: null,
  category: 'other',
  lat: 0,
  lng: 0,
  address: '',
  locality: '',
  city: '',
  country: 'BJ',
  phone: null,
  hours: null,
  source,
  edits: {},
  curated: false,
  closed: false,
  mergedInto: null,
  revision: 0,
  services: [],
  photoIds: [],
});

export const unconfirmed = (type: ServiceType): ServiceRecord => ({
  type,
  status: 'unconfirmed',
  updatedAt: null,
  updatedBy: null,
});

/**
 * Applies facts that were known at revision `asOf`, sparing whatever a person set after that.
 * The record itself comes back when nothing changes; `kept` says that something was spared.
 */
export function withFacts(
  record: PlaceRecord,
  facts: PlaceFacts,
  asOf: number,
): { record: PlaceRecord; kept: boolean } {
  const next = { ...record, edits: { ...record.edits } };
  let [changed, kept] = [false, false];
  const mayChange = (key: string): boolean => {
    if ((record.edits[key] ?? BEFORE_ANY_EDIT) > asOf) return !(kept = true);
    if (asOf > BEFORE_ANY_EDIT) next.edits[key] = asOf;
    return (changed = true);
  };

  for (const field of FIELDS) {
    const isPosition = field === 'lat' || field === 'lng';
    const stated = facts[field];
    const value = isPosition && stated !== undefined ? roundDegrees(stated as number) : stated;
    if (value === undefined || isDeepStrictEqual(value, record[field])) continue;
    if (mayChange(isPosition ? 'position' : field)) Object.assign(next, { [field]: value });
  }
  const wanted = facts.services;
  if (wanted) {
    next.services = SERVICE_TYPES.flatMap((type) => {
      const held = record.services.filter((service) => service.type === type);
      if (wanted.includes(type) === held.length > 0 || !mayChange(serviceEdit(type))) return held;
      return held.length > 0 ? [] : [unconfirmed(type)];
    });
  }
  next.curated ||= asOf > BEFORE_ANY_EDIT;
  return { record: changed ? next : record, kept };
}

/** Whether a place may stand there, judged by the position that would be stored. */
export const countryOf = ({ lat, lng }: Point): PlaceRecord['country'] | null =>
  countryAt({ lat: roundDegrees(lat), lng: roundDegrees(lng) });

/** Fills in what follows from the position. The record itself comes back when nothing changes. */
export function located(record: PlaceRecord, gazetteer: Gazetteer): PlaceRecord {
  const country = countryOf(record);
  if (!country) throw new ApiError('outside_countries');
  const { name: locality = '', city = '' } = gazetteer.nearest(record, country) ?? {};
  const same = record.country === country && record.locality === locality && record.city === city;
  return same ? record : { ...record, country, locality, city };
}

export const publicName = (
  record: Pick<PlaceRecord, 'name' | 'brand' | 'category' | 'locality'>,
): string => record.name || describePlace(record, 'fr');

/** What anyone may know. */
export function toPlace(record: PlaceRecord): Place {
  const { id } = record;
  return {
    id,
    name: publicName(record),
    unnamed: record.name === '',
    brand: record.brand,
    category: record.category,
    lat: record.lat,
    lng: record.lng,
    address: record.address,
    locality: record.locality,
    city: record.city,
    country: record.country,
    phone: record.phone,
    hours: record.hours,
    photos: record.photoIds.map((photoId) => `/photos/${photoId}`),
    services: record.services
      .toSorted((a, b) => SERVICE_TYPES.indexOf(a.type) - SERVICE_TYPES.indexOf(b.type))
      .map(({ type, status, updatedAt }) => ({
        id: serviceIdOf(id, type),
        placeId: id,
        type,
        status,
        updatedAt,
      })),
    sample: record.source === 'sample',
    revision: record.revision,
  };
}
