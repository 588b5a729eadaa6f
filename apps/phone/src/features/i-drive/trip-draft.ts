import { locatedPointInput, tripInput, type TripInput } from '@carpool/contract/carpool/inputs';
import type { Trip } from '@carpool/contract/carpool/schemas';
import type { Vehicle } from '@carpool/contract/drivers/schemas';
import {
  itineraryOf,
  repeatedDepartures,
  returnOf,
  type LocatedPoint,
} from '@carpool/rules/carpool/planning';
import { passengerSeats } from '@carpool/rules/carpool/trip';
import { instantOf, wallClock } from '@carpool/rules/country';
import type { Point } from '@carpool/rules/geo';
import { straightRoute } from '@carpool/rules/route';
import { DAY_MS, MINUTE_MS, toIso } from '@carpool/rules/time';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** A trip as its form holds it: the departure is a day and a time on the origin's clocks. */
export const tripDraft = tripInput.omit({ departAt: true }).extend({
  from: locatedPointInput,
  to: locatedPointInput,
  stops: z.array(locatedPointInput),
  date: z.iso.date(),
  time: z.iso.time({ precision: -1 }),
  /** Null unless it repeats. Sunday is 0. */
  repeat: z.object({ weekdays: z.array(z.number()), weeks: z.number() }).nullable(),
});
export type TripDraft = z.infer<typeof tripDraft>;
export type DraftForm = UseFormReturn<TripDraft, unknown, TripDraft>;

export interface Source {
  trip: Trip;
  purpose: 'edit' | 'again' | 'return';
}

/** Two in the back and one in front, rather than a squeeze. */
const USUAL_SEATS = 3;

export function startingDraft(
  vehicles: Vehicle[],
  nowMs: number,
  source?: Source,
): Partial<TripDraft> {
  const vehicle = vehicles.find(({ id }) => id === source?.trip.vehicleId) ?? vehicles.at(-1);
  const seats = source?.trip.seatsTotal ?? USUAL_SEATS;
  const blank = {
    vehicleId: vehicle?.id,
    seatsTotal: Math.min(seats, vehicle ? passengerSeats(vehicle.seats) : seats),
    stops: [],
    date: wallClock(nowMs + DAY_MS, 'BJ').date,
    meetingPoint: '',
    repeat: null,
  };
  if (!source) return blank;

  const { trip, purpose } = source;
  const { priceXof, durationMin } = trip;
  const departMs = Date.parse(trip.departAt);
  const way = itineraryOf(trip);
  if (purpose === 'return') {
    const arrivalMs = Math.max(nowMs, departMs + durationMin * MINUTE_MS);
    return {
      ...blank,
      ...returnOf(way),
      priceXof,
      date: wallClock(arrivalMs, trip.toCountry).date,
    };
  }
  const { date, time } = wallClock(departMs, trip.fromCountry);
  const same = { ...blank, ...way, priceXof, time, meetingPoint: trip.meetingPoint ?? '' };
  if (purpose === 'edit') return { ...same, date };
  return { ...same, date: wallClock(Math.max(nowMs, departMs) + DAY_MS, trip.fromCountry).date };
}

/** Every departure that the draft stands for, the first being its own day and time. */
export function departuresOf({ from, date, time, repeat }: Partial<TripDraft>): string[] {
  if (!date) return [];
  const country = from?.country ?? 'BJ';
  const first = toIso(instantOf({ date, time: time ?? '12:00' }, country));
  return repeat ? repeatedDepartures(first, { ...repeat, country }) : [first];
}

export function toTripInput(
  draft: TripDraft,
  edited?: Trip,
): TripInput & { stops: LocatedPoint[] } {
  const { date, time, repeat: _repeat, ...plan } = draft;
  const chosenMs = instantOf({ date, time }, draft.from.country);
  // The form has no seconds. Dropping a trip's own would count as a change of time.
  const untouched =
    edited && Math.floor(Date.parse(edited.departAt) / MINUTE_MS) * MINUTE_MS === chosenMs;
  return { ...plan, departAt: untouched ? edited.departAt : toIso(chosenMs) };
}

/** Puts a new stop where it lengthens the way least, whatever order stops are typed in. */
export function withStop<Stop extends Point>(
  way: { from: Point; to: Point; stops: Stop[] },
  stop: Stop,
): Stop[] {
  const { from, to, stops } = way;
  const lengthM = (order: Stop[]): number => straightRoute([from, ...order, to]).distanceM;
  return [stop, ...stops]
    .map((_, at) => [...stops.slice(0, at), stop, ...stops.slice(at)])
    .reduce((best, order) => (lengthM(order) <= lengthM(best) ? order : best));
}
