import type { Language } from '@carpool/rules/language';
import { placeName, type Place, type ServiceType } from '@carpool/rules/place';
import { outOfStock } from '@carpool/rules/stock';
import type { Pin } from '../../platform/map/map-view';
import { CATEGORY_ICONS } from './terms';

/** A red warning where a wanted service has run out; with none wanted, where any has. */
export function placePin(place: Place, language: Language, wanted?: ServiceType): Pin {
  const { id, lat, lng, category } = place;
  const out = outOfStock(place).some(({ type }) => !wanted || type === wanted);
  const look = out
    ? ({ tone: 'alarm', icon: 'warning' } as const)
    : ({ tone: 'sun', icon: CATEGORY_ICONS[category] } as const);
  return { id, lat, lng, label: placeName(place, language), ...look };
}
