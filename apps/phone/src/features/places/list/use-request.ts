import { queryPoint } from '@carpool/contract/shapes';
import type { Point } from '@carpool/rules/geo';
import { nameKey } from '@carpool/rules/names';
import { CATEGORIES, SERVICE_TYPES } from '@carpool/rules/place';
import type { PlaceFilter } from '@carpool/rules/place-filter';
import { useMemo } from 'react';
import type { PlacesParams } from './params';
import { usePlaceSearch } from '../use-place-search';

/** What the list was asked for. */
export interface ListRequest {
  filter: PlaceFilter;
  /** Only places that this finds by name. */
  name?: string;
  town?: Point & { name: string };
}

const TRADES: [keys: string, filter: PlaceFilter][] = [
  ['essence super petrol', { service: 'petrol' }],
  ['gasoil gazoil gazole diesel', { service: 'diesel' }],
  ['carburant fuel station stations stationservice', { category: 'fuel' }],
  ['gaz gas butane bouteilledegaz gascylinder', { category: 'gas' }],
  ['lavage lavageauto wash carwash', { category: 'car_wash' }],
  ['garage mecanicien mechanic', { category: 'garage' }],
  ['gonflage air', { service: 'air' }],
];

/**
 * Reads the screen's parameters, which may come from any link. Typed text is a service if it names
 * one, else a town if that is its best match, else the name of a place.
 */
export function useRequest(params: PlacesParams, position: Point | null): ListRequest {
  const { query = '', town, at } = params;
  const trade = TRADES.find(([keys]) => keys.split(' ').includes(nameKey(query)))?.[1];
  const category = CATEGORIES.find((known) => known === params.category) ?? trade?.category;
  const service = SERVICE_TYPES.find((known) => known === params.service) ?? trade?.service;
  const available = params.available === 'true';
  const filter = useMemo(() => ({ category, service, available }), [category, service, available]);

  const typed = trade ? '' : query.trim();
  const [best] = usePlaceSearch(typed, position, 1);
  const found = best && !best.placeId ? best : undefined;
  const name = found?.name ?? town;
  const { lat, lng } = found ?? queryPoint.safeParse(at).data ?? {};
  const around = useMemo(
    () => (name && lat !== undefined && lng !== undefined ? { name, lat, lng } : undefined),
    [name, lat, lng],
  );
  return { filter, town: around, name: (!found && typed) || undefined };
}
