import type { Category, ServiceType } from '@carpool/rules/place';

export interface PlacesParams {
  category?: Category;
  service?: ServiceType;
  available?: 'true';
  /** As typed: a name, a town or a service. */
  query?: string;
  /** Looks around this town, at `lng,lat`, instead of around the user. */
  town?: string;
  at?: string;
}
