import type { Country } from '@carpool/rules/country';
import type { LngLat } from '@carpool/rules/geo';
import { decodePolyline } from '@carpool/rules/polyline';
import borders from '../data/borders.json';

/**
 * A country's outline is its own line closed by the `shared` one, which runs between Benin and
 * Togo. The lines are true to 20 m and pass 2 km off the coast.
 */
export const borderLine = (name: Country | 'shared'): LngLat[] => decodePolyline(borders[name]);
