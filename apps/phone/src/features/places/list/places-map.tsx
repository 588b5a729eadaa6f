import { distanceM, type Point } from '@carpool/rules/geo';
import type { Place, ServiceType } from '@carpool/rules/place';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../../i18n/language';
import { MapView } from '../../../platform/map/map-view';
import { placePin } from '../place-pin';
import type { Listing } from './use-listing';
import { useT } from './words';

interface PlacesMapProps extends Pick<Listing, 'matches' | 'rows'> {
  origin: Point | null;
  position: Point | null;
  service?: ServiceType;
  subject: string;
  /** The height that the sheet hides. */
  covered: number;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
}

const NONE: Place[] = [];
const NEAREST_IN_VIEW = 3;
/** The nearest place is always in view; the next ones only if they are about as near. */
const NEIGHBOURHOOD_M = 1500;
/** Further than this from every place, the map shows the places alone. */
const REMOTE_M = 300_000;

/** The nearest places with their mirror images, which puts the origin in the middle of the view. */
function pointsInView(origin: Point, rows: Place[]): Point[] {
  const nearest = rows.slice(0, NEAREST_IN_VIEW);
  const firstM = nearest[0] ? distanceM(origin, nearest[0]) : 0;
  if (firstM > REMOTE_M) return nearest;
  return nearest
    .filter((place) => distanceM(origin, place) <= firstM + NEIGHBOURHOOD_M)
    .flatMap(({ lat, lng }) => [
      { lat, lng },
      { lat: 2 * origin.lat - lat, lng: 2 * origin.lng - lng },
    ])
    .concat(origin);
}

export function PlacesMap(props: PlacesMapProps): ReactNode {
  const { rows, origin, position, service, subject, covered, selectedId, onSelect } = props;
  const t = useT();
  const language = useLanguage();
  // The list answers the user's question, so it is drawn before thousands of pins are clustered.
  const matches = useDeferredValue(props.matches, NONE);
  const pins = useMemo(
    () => matches.map((place) => placePin(place, language, service)),
    [matches, language, service],
  );
  return (
    <MapView
      cluster
      label={t('map')}
      camera={{ kind: 'fit', points: origin ? pointsInView(origin, rows) : matches }}
      {...{ pins, subject, selectedId }}
      padding={{ bottom: covered }}
      user={position}
      onPinPress={onSelect}
      onPress={() => onSelect(null)}
      style={StyleSheet.absoluteFill}
    />
  );
}
