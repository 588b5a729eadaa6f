import { locatedPointInput, tripSearch } from '@carpool/contract/carpool/inputs';
import type { LocatedPoint } from '@carpool/rules/carpool/planning';

export interface TimeRange {
  timeFrom?: string;
  timeTo?: string;
}

export interface Search extends TimeRange {
  from: LocatedPoint;
  to: LocatedPoint;
  date: string;
  seats: number;
}

/** A search as it stands in a link. */
export type SearchParams = { [Name in keyof Search]: string };

const filters = tripSearch.pick({ date: true, timeFrom: true, timeTo: true, seats: true });

const writePoint = ({ lng, lat, country, label }: LocatedPoint): string =>
  [lng, lat, country, label].join(',');

export function readPoint(param = ''): LocatedPoint | undefined {
  const [lng, lat, country, ...label] = param.split(',');
  const point = { lng: Number(lng), lat: Number(lat), country, label: label.join(',') };
  return locatedPointInput.safeParse(point).data;
}

export function toParams({ from, to, date, timeFrom, timeTo, seats }: Search): SearchParams {
  return { from: writePoint(from), to: writePoint(to), date, timeFrom, timeTo, seats: `${seats}` };
}

/** Undefined for a link that was cut or altered. */
export function readSearch(params: Partial<SearchParams> = {}): Search | undefined {
  const [from, to] = [readPoint(params.from), readPoint(params.to)];
  const rest = filters.safeParse(params).data;
  return from && to && rest && { from, to, ...rest };
}
