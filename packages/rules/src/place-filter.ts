import { USUAL_SERVICES, type Category, type Place, type ServiceType } from './place';

export interface PlaceFilter {
  /** A chip. It also matches other categories that sell its service: Gas finds fuel stations. */
  category?: Category;
  service?: ServiceType;
  /** Applies to `service`, else to the chip's services, else to any service. */
  available?: boolean;
}

export function matchesFilter(
  place: Pick<Place, 'category' | 'services'>,
  { category, service, available }: PlaceFilter,
): boolean {
  const ofChip = category ? USUAL_SERVICES[category] : [];
  if (category && place.category !== category) {
    if (!place.services.some(({ type }) => ofChip.includes(type))) return false;
  }
  if (!service && !available) return true;
  const wanted = service ? [service] : ofChip;
  return place.services.some(
    ({ type, status }) =>
      (wanted.length === 0 || wanted.includes(type)) && (!available || status === 'available'),
  );
}
