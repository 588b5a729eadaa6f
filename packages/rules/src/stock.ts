import type { Place, PlaceService } from './place';
import { DAY_MS } from './time';

export const STOCK_FRESH_FOR_MS = DAY_MS;

/** Whether a status needs "not recently confirmed". One that was never confirmed has its own label. */
export function isStale({ updatedAt }: Pick<PlaceService, 'updatedAt'>, nowMs: number): boolean {
  return updatedAt !== null && nowMs - Date.parse(updatedAt) > STOCK_FRESH_FOR_MS;
}

/** The services that get a red badge, however old their status. */
export function outOfStock({ services }: Pick<Place, 'services'>): PlaceService[] {
  return services.filter(({ status }) => status === 'out_of_stock');
}
