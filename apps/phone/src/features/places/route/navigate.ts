import { distanceM, type Point } from '@carpool/rules/geo';
import { countedOn, ranOutOf } from '@carpool/rules/on-my-way';
import { placeName, type Place, type ServiceType } from '@carpool/rules/place';
import { HOUR_MS } from '@carpool/rules/time';
import { currentLanguage } from '../../../i18n/language';
import { common } from '../../../i18n/words';
import { openInMapsApp } from '../../../platform/maps-app';
import { navigationRef } from '../../../ui/navigation';
import { toast } from '../../../ui/toast';
import { usePreferences, type HandOff } from '../preferences';

export interface Errand {
  place: Place;
  service?: ServiceType;
  from: Point | null;
}

/** Slow on purpose: as the crow flies, through traffic. */
const METRES_PER_HOUR = 30_000;

export function startGuidance({ place, service }: Errand): void {
  const { id: placeId, lat, lng } = place;
  usePreferences.setState({ handOff: null });
  navigationRef.navigate('Guidance', {
    lat,
    lng,
    label: placeName(place, currentLanguage()),
    placeId,
    service,
  });
}

function watchFor({ place, service, from }: Errand): HandOff | null {
  const counted = countedOn(place, service).filter((type) => !ranOutOf(place, [type]));
  const hours = 1 + distanceM(from ?? place, place) / METRES_PER_HOUR;
  const untilMs = Date.now() + hours * HOUR_MS;
  return counted.length > 0 ? { placeId: place.id, counted, untilMs } : null;
}

/** Opens the maps app, and remembers the station so as to speak up if it runs out meanwhile. */
export async function handOff({
  place,
  ...errand
}: Omit<Errand, 'place'> & { place: Place | Point }): Promise<boolean> {
  usePreferences.setState({ handOff: 'services' in place ? watchFor({ place, ...errand }) : null });
  if (await openInMapsApp(place)) return true;
  usePreferences.setState({ handOff: null });
  toast.error(common('noApp'));
  return false;
}
