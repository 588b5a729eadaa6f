import { distanceM } from '@carpool/rules/geo';
import { usePosition, type Whereabouts } from '../../platform/use-position';

export interface Origin extends Whereabouts {
  /** The user is too far away to drive here, and `position` is the centre of Cotonou instead. */
  abroad: boolean;
}

const COTONOU = { lat: 6.3654, lng: 2.4183 };
/** From the middle of the two countries. It takes in Lagos, Accra, Ouagadougou and Niamey. */
const REGION = { lat: 9.2, lng: 1.9, radiusM: 700_000 };

/** Where lists and routes start. From Paris, the nearest station is of use to nobody. */
export function useOrigin(): Origin {
  const whereabouts = usePosition({ ask: true });
  const { position } = whereabouts;
  const abroad = !!position && distanceM(position, REGION) > REGION.radiusM;
  return { ...whereabouts, abroad, position: abroad ? COTONOU : position };
}
