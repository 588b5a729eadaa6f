import type { Collection } from '@carpool/contract/catalogue';
import type { PlaceSource } from '@carpool/contract/places/admin-schemas';
import type { Claim } from '@carpool/contract/places/schemas';
import type { Country } from '@carpool/rules/country';
import type { Hours } from '@carpool/rules/hours';
import type { Category, ServiceStatus, ServiceType } from '@carpool/rules/place';
import type { Generated } from 'kysely';

export interface PlacesTables {
  catalogue: { collection: Collection; epoch: Generated<string>; revision: Generated<number> };
  tombstones: { collection: Collection; id: string; revision: number };
  places: {
    id: string;
    /** Empty for an unnamed place. */
    name: string;
    brand: string | null;
    category: Category;
    lat: number;
    lng: number;
    address: string;
    locality: string;
    city: string;
    country: Country;
    phone: string | null;
    hours: Hours | null;
    source: PlaceSource;
    /** For each field or service that a person has set, the revision that they set it at. */
    edits: Record<string, number>;
    /** A person has worked on it, so it stays even if its source drops it. */
    curated: boolean;
    /** The row of a closed or merged place stays, so that no import brings it back. */
    closed: boolean;
    mergedInto: string | null;
    sortName: string;
    searchWords: string;
    revision: number;
  };
  /** What each import calls a place. */
  placeSources: { sourceId: string; placeId: string };
  placeServices: {
    id: string;
    placeId: string;
    type: ServiceType;
    status: ServiceStatus;
    updatedAt: string | null;
    updatedBy: string | null;
  };
  placePhotos: {
    id: Generated<string>;
    placeId: string;
    position: number;
    smallPath: string;
    largePath: string;
  };
  managerLinks: { userId: string; placeId: string; createdAt: string };
  placeClaims: {
    id: Generated<string>;
    userId: string;
    placeId: string;
    note: string;
    status: Generated<Claim['status']>;
    reason: string | null;
    createdAt: string;
  };
  stockAlerts: { userId: string; placeId: string; type: ServiceType; createdAt: string };
}
