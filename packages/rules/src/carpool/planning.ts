import { wallClock, type Country } from '../country';
import { DAY_MS, toIso } from '../time';
import { PRICE_XOF, type NamedPoint } from './trip';

/** The most trips that one "repeat on these days" may publish. */
export const MAX_REPEATS = 62;

export interface LocatedPoint extends NamedPoint {
  country: Country;
}

type End<Name extends string> = Record<`${Name}Label`, string> &
  Record<`${Name}Lat` | `${Name}Lng`, number> &
  Record<`${Name}Country`, Country>;

/** A trip's ends as points, the form in which trips are published and edited. */
export function itineraryOf<Stop>(trip: End<'from'> & End<'to'> & { stops: Stop[] }): {
  from: LocatedPoint;
  to: LocatedPoint;
  stops: Stop[];
} {
  return {
    from: {
      label: trip.fromLabel,
      lat: trip.fromLat,
      lng: trip.fromLng,
      country: trip.fromCountry,
    },
    to: { label: trip.toLabel, lat: trip.toLat, lng: trip.toLng, country: trip.toCountry },
    stops: trip.stops,
  };
}

/** The same way back: ends swapped, stops in reverse. */
export function returnOf<End, Stop>(way: { from: End; to: End; stops: Stop[] }): typeof way {
  return { from: way.to, to: way.from, stops: [...way.stops].reverse() };
}

/**
 * A departure, then the same time on the chosen weekdays (0 is Sunday, in the country of
 * departure) until `weeks` weeks have passed.
 */
export function repeatedDepartures(
  departAt: string,
  { weekdays, weeks, country }: { weekdays: number[]; weeks: number; country: Country },
): string[] {
  const firstMs = Date.parse(departAt);
  const weekdayOf = (atMs: number): number => new Date(wallClock(atMs, country).date).getUTCDay();
  return Array.from({ length: weeks * 7 }, (_, day) => firstMs + day * DAY_MS)
    .filter((atMs) => atMs === firstMs || weekdays.includes(weekdayOf(atMs)))
    .map(toIso);
}

const BOARDING_XOF = 200;
/** About a third of what a car's fuel and wear cost, so that three passengers cover them. */
const XOF_PER_KM = 17;

/** A starting point for the driver, rounded to what can be paid in coins and notes. */
export function suggestedPriceXof(distanceKm: number): number {
  const priceXof = BOARDING_XOF + XOF_PER_KM * distanceKm;
  const step = priceXof < 1000 ? 50 : priceXof < 5000 ? 100 : 500;
  return Math.min(PRICE_XOF.max, Math.round(priceXof / step) * step);
}
