import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS, toIso } from '../time';
import { repeatedDepartures, returnOf, suggestedPriceXof } from './planning';
import { departureProblem, editProblem, planProblem, pointsOf } from './trip';

const now = Date.parse('2027-01-08T06:00:00Z');
const cotonou = { label: 'Cotonou', lat: 6.37, lng: 2.42 };
const calavi = { label: 'Calavi', lat: 6.45, lng: 2.35 };
const bohicon = { label: 'Bohicon', lat: 7.18, lng: 2.07 };
const parakou = { label: 'Parakou', lat: 9.34, lng: 2.63 };
const trip = {
  from: cotonou,
  stops: [calavi, bohicon],
  to: parakou,
  departAt: toIso(now + 10 * MINUTE_MS),
  priceXof: 7000,
  seatsTotal: 3,
  seatsLeft: 3,
  status: 'open' as const,
};

describe('publishing', () => {
  it.each([
    [30 * MINUTE_MS - 1, 'departure_too_soon'],
    [30 * MINUTE_MS, null],
    [366 * DAY_MS, null],
    [366 * DAY_MS + 1, 'departure_too_far'],
  ])('%i ms ahead gives %s', (aheadMs, problem) => {
    expect(departureProblem(toIso(now + aheadMs), now)).toBe(problem);
  });

  it('keeps a seat for the driver, and needs two places', () => {
    expect(planProblem(trip, 4)).toBeNull();
    expect(planProblem(trip, 3)).toBe('too_many_seats');
    expect(planProblem({ ...trip, to: { ...cotonou, label: 'Home' } }, 4)).toBe('same_place');
  });
});

describe('editing', () => {
  const booked = { ...trip, seatsLeft: 1 };
  it.each([
    [{ priceXof: 7500 }, 'trip_locked'],
    [{ departAt: toIso(now + DAY_MS) }, 'trip_locked'],
    [{ stops: [bohicon, calavi] }, 'trip_locked'],
    [{ to: bohicon }, 'trip_locked'],
    [{ seatsTotal: 1 }, 'seats_below_taken'],
    [{ seatsTotal: 2 }, null],
    [{ departAt: '2027-01-08T07:10:00+01:00' }, null],
  ])('%j with two seats taken gives %s', (change, problem) => {
    expect(editProblem(booked, { ...booked, ...change }, now)).toBe(problem);
  });

  it('asks for 30 minutes of notice only when the time changes', () => {
    expect(editProblem(trip, { ...trip, priceXof: 100 }, now)).toBeNull();
    const later = { ...trip, departAt: toIso(now + 20 * MINUTE_MS) };
    expect(editProblem(trip, later, now)).toBe('departure_too_soon');
  });

  it('ends with the trip', () => {
    expect(editProblem(trip, trip, now + 11 * MINUTE_MS)).toBe('trip_departed');
    expect(editProblem({ ...trip, status: 'cancelled' }, trip, now)).toBe('trip_cancelled');
  });
});

describe('planning', () => {
  it('returns through the stops in reverse', () => {
    expect(pointsOf(returnOf(trip))).toEqual([parakou, bohicon, calavi, cotonou]);
  });

  it('repeats on the weekdays of the country of departure', () => {
    // Friday in Togo, but already Saturday in Benin.
    const first = '2027-01-08T23:30:00.000Z';
    const days = (country: 'BJ' | 'TG') =>
      repeatedDepartures(first, { weekdays: [1, 6], weeks: 2, country }).map((at) =>
        at.slice(8, 10),
      );
    expect(days('BJ')).toEqual(['08', '10', '15', '17']);
    expect(days('TG')).toEqual(['08', '09', '11', '16', '18']);
  });

  it.each([
    [0, 200],
    [8, 350],
    [154, 2800],
    [418, 7500],
    [9000, 50_000],
  ])('suggests for %i km a round %i FCFA', (distanceKm, priceXof) => {
    expect(suggestedPriceXof(distanceKm)).toBe(priceXof);
  });
});
