import type { Point } from '@carpool/rules/geo';
import { openLink } from './links';

/**
 * Hands a destination to the maps app. This address opens Google Maps where it is installed and
 * its web page elsewhere, iPhones included: Apple Maps is not known to route in Benin and Togo.
 */
export const openInMapsApp = ({ lat, lng }: Point): Promise<boolean> =>
  openLink(
    `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving&dir_action=navigate`,
  );
