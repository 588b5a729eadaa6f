import type { Country } from './country';
import type { Point } from './geo';
import type { Hours } from './hours';
import type { Language } from './language';

export const CATEGORIES = ['fuel', 'car_wash', 'gas', 'garage', 'other'] as const;
export type Category = (typeof CATEGORIES)[number];

/** Append only: a type's position is part of its services' ids. */
export const SERVICE_TYPES = ['petrol', 'diesel', 'gas_cylinder', 'wash', 'air', 'other'] as const;
export type ServiceType = (typeof SERVICE_TYPES)[number];

export const SERVICE_STATUSES = ['available', 'out_of_stock', 'unconfirmed'] as const;
export type ServiceStatus = (typeof SERVICE_STATUSES)[number];

export interface PlaceService {
  id: string;
  placeId: string;
  type: ServiceType;
  status: ServiceStatus;
  /** When a manager last set or confirmed the status. Null while it is `unconfirmed`. */
  updatedAt: string | null;
}

export interface Place extends Point {
  id: string;
  /** Never empty: an unnamed place carries its French description. Screens show `placeName`. */
  name: string;
  unnamed: boolean;
  brand: string | null;
  category: Category;
  /** Empty when unknown. */
  address: string;
  /** The nearest neighbourhood, village or town, and the city that it belongs to. */
  locality: string;
  city: string;
  country: Country;
  phone: string | null;
  hours: Hours | null;
  /** Paths on the server. Add `?size=small` for a thumbnail. */
  photos: string[];
  services: PlaceService[];
  sample: boolean;
  /** Grows with every change to the place or its services. */
  revision: number;
}

/** What a place of each category sells, unless something says otherwise. */
export const USUAL_SERVICES: Record<Category, readonly ServiceType[]> = {
  fuel: ['petrol', 'diesel'],
  car_wash: ['wash'],
  gas: ['gas_cylinder'],
  garage: [],
  other: [],
};

/**
 * A place sells each type once, so a service's id can follow from its place's. Sync then leaves
 * these ids out, which would otherwise be half of its bytes.
 */
export function serviceIdOf(placeId: string, type: ServiceType): string {
  const lastByte = parseInt(placeId.slice(-2), 16) ^ (SERVICE_TYPES.indexOf(type) + 1);
  return placeId.slice(0, -2) + lastByte.toString(16).padStart(2, '0');
}

const CATEGORY_NOUNS: Record<Language, Record<Category, string>> = {
  fr: {
    fuel: 'Station-service',
    car_wash: 'Lavage auto',
    gas: 'Dépôt de gaz',
    garage: 'Garage',
    other: 'Service auto',
  },
  en: {
    fuel: 'Fuel station',
    car_wash: 'Car wash',
    gas: 'Gas seller',
    garage: 'Garage',
    other: 'Car service',
  },
};

type Described = Pick<Place, 'brand' | 'category' | 'locality'>;

/** `Oryx · Akpakpa`, or `Station-service · Akpakpa` without a brand. */
export function describePlace(place: Described, language: Language): string {
  const what = place.brand ?? CATEGORY_NOUNS[language][place.category];
  return place.locality ? `${what} · ${place.locality}` : what;
}

export function placeName(
  place: Described & Pick<Place, 'name' | 'unnamed'>,
  language: Language,
): string {
  return place.unnamed ? describePlace(place, language) : place.name;
}

/** Replies and events can overtake each other; the revision says which is the later word. */
export function newer<T extends { revision: number }>(held: T | undefined, received: T): T {
  return held && held.revision >= received.revision ? held : received;
}
