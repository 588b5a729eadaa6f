import type { LngLat, Point } from '@carpool/rules/geo';
import { measureLine } from '@carpool/rules/line';
import { countedOn, nextStation, ranOutOf, stopsAlong, type Stop } from '@carpool/rules/on-my-way';
import { placeName, SERVICE_TYPES, type Place, type ServiceType } from '@carpool/rules/place';
import { useMemo, useState } from 'react';
import { useLanguage } from '../../../i18n/language';
import { useHeldPlaces, useLivePlaces } from '../copies';
import { usePreferences } from '../preferences';
import { useTerms } from '../terms';
import { useT } from './words';

export interface Drive {
  geometry: readonly LngLat[] | undefined;
  position: Point | null;
}

/** Each station that is watched costs data, so only the next ones are. */
const WATCHED_STOPS = 40;

/** A service named by a link may be anything. */
export const knownService = (service?: string): ServiceType | undefined =>
  SERVICE_TYPES.find((type) => type === service);

/** What to look for on the way: what the user came for, until they choose something else. */
export function useWantedService(asked?: ServiceType): [ServiceType, (type: ServiceType) => void] {
  const usual = usePreferences(({ service }) => service);
  const [chosen, setChosen] = useState<ServiceType>();
  function choose(service: ServiceType): void {
    setChosen(service);
    usePreferences.setState({ service });
  }
  return [chosen ?? asked ?? usual, choose];
}

/** The stations ahead that sell a service, in driving order, live. */
export function useStops({ geometry, position }: Drive, type: ServiceType): Stop[] {
  const held = useHeldPlaces();
  const line = useMemo(() => geometry && measureLine(geometry), [geometry]);
  const stops = useMemo(
    () => (line ? stopsAlong(held.places, line, type, position) : []),
    [held, line, type, position],
  );
  useLivePlaces(stops.slice(0, WATCHED_STOPS).map(({ place }) => place.id));
  return stops;
}

/** What the driver counts on at the destination, as things stood when it was first known. */
export function useCountedOn(destination: Place | undefined, service?: ServiceType): ServiceType[] {
  const key = `${destination?.id} ${service}`;
  const [first, setFirst] = useState<{ key: string; counted: ServiceType[] }>();
  if (first?.key === key) return first.counted;
  const counted = destination ? countedOn(destination, service) : [];
  setFirst({ key, counted });
  return counted;
}

export interface RunOut {
  type: ServiceType;
  sentence: string;
  next: Stop | undefined;
}

/** Null as long as the destination has what the driver counts on. */
export function useRunOut(
  { geometry, position }: Drive,
  destination: Place | undefined,
  counted: readonly ServiceType[],
): RunOut | null {
  const t = useT();
  const terms = useTerms();
  const language = useLanguage();
  const held = useHeldPlaces();
  const type = destination && ranOutOf(destination, counted);
  const next = useMemo(() => {
    if (!type) return undefined;
    const line = geometry ? measureLine(geometry) : null;
    return nextStation(held.places, { destination, type, line, position });
  }, [held, destination, type, geometry, position]);
  useLivePlaces([destination, next?.place].flatMap((place) => (place ? [place.id] : [])));
  if (!type) return null;
  const sentence = t('ranOut', {
    service: terms(`service.${type}`),
    place: placeName(destination, language),
  });
  return { type, sentence, next };
}
