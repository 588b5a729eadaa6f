import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { METRES_PER_DEGREE, toLngLat, type Point } from './geo';
import { measureLine, projectOnLine } from './line';
import { countedOn, nextStation, ranOutOf, stopsAlong } from './on-my-way';
import type { Place, ServiceStatus, ServiceType } from './place';
import { PlaceSet } from './place-set';

/** Metres north and east of a spot on the equator, where a degree is the same both ways. */
const at = (northM: number, eastM = 0): Point => ({
  lat: northM / METRES_PER_DEGREE,
  lng: eastM / METRES_PER_DEGREE,
});

const station = (id: string, point: Point, stock: Partial<Record<ServiceType, ServiceStatus>>) =>
  ({
    id,
    ...point,
    category: 'fuel',
    revision: 1,
    services: Object.entries(stock).map(([type, status]) => ({ type, status })),
  }) as Place;

const lineThrough = (...points: Point[]) => measureLine(points.map(toLngLat));
/** Ten kilometres north, then ten east. */
const road = lineThrough(at(0), at(10_000), at(10_000, 10_000));
const idsOf = (stops: { place: Place }[]) => stops.map(({ place }) => place.id);

describe('stations on my way', () => {
  const places = new PlaceSet([
    station('after the bend', at(10_100, 4000), { diesel: 'available' }),
    station('dry', at(6000, -50), { diesel: 'out_of_stock' }),
    station('first', at(2000, 490), { diesel: 'unconfirmed' }),
    station('too far off', at(3000, 510), { diesel: 'available' }),
    station('behind the start', at(-300), { diesel: 'available' }),
    station('petrol only', at(4000), { petrol: 'available' }),
  ]);

  it('lists those near the road that sell the service, in driving order, whatever their stock', () => {
    const stops = stopsAlong(places, road, 'diesel');
    expect(idsOf(stops)).toEqual(['first', 'dry', 'after the bend']);
    expect(stops.map(({ aheadM }) => Math.round(aheadM))).toEqual([2000, 6000, 14_000]);
    expect(stops.map(({ offsetM }) => Math.round(offsetM!))).toEqual([490, 50, 100]);
  });

  it.each([
    [6090, ['dry', 'after the bend'], 50],
    [6110, ['after the bend'], 7890],
  ])('measures from the driver and drops what is behind, after %i m', (drivenM, ids, aheadM) => {
    const stops = stopsAlong(places, road, 'diesel', at(drivenM));
    expect(idsOf(stops)).toEqual(ids);
    expect(stops[0]!.aheadM).toBeCloseTo(aheadM, 0);
  });

  it('reaches further from a straight line, which is not the road', () => {
    const straight = lineThrough(at(0), at(10_000));
    expect(idsOf(stopsAlong(places, straight, 'diesel'))).toEqual(['first', 'too far off', 'dry']);
  });

  it('finds what a scan of every station against every segment finds', () => {
    const metres = fc.integer({ min: 0, max: 20_000 });
    const point = fc.tuple(metres, metres).map(([north, east]) => at(north + 0.37, east + 0.11));
    const vertices = fc.array(fc.tuple(metres, metres), {
      minLength: 3,
      maxLength: 90,
      size: 'max',
    });
    fc.assert(
      fc.property(vertices, fc.array(point, { maxLength: 30 }), (bends, spots) => {
        const line = lineThrough(...bends.map(([north, east]) => at(north, east)));
        const all = spots.map((spot, i) => station(`${i}`, spot, { petrol: 'available' }));
        const near = all.filter((place) => {
          const { alongM, offsetM } = projectOnLine(line, place);
          return offsetM < (alongM > 0 ? 500 : 100);
        });
        const stops = stopsAlong(new PlaceSet(all), line, 'petrol');
        expect(idsOf(stops).sort()).toEqual(near.map(({ id }) => id).sort());
      }),
    );
  });
});

describe('when the destination runs out', () => {
  const destination = station('destination', at(10_000, 10_000), { diesel: 'out_of_stock' });
  const next = (...others: Place[]) =>
    nextStation(new PlaceSet([destination, ...others]), {
      destination,
      type: 'diesel',
      line: road,
      position: at(5000),
    })?.place.id;
  const onTheWay = (status: ServiceStatus) => station('on the way', at(9000), { diesel: status });
  const behind = station('behind', at(4000), { diesel: 'available' });

  it('offers the next one on the way before a nearer one behind', () => {
    expect(next(behind, onTheWay('available'))).toBe('on the way');
  });

  it('offers confirmed stock before unknown stock, and unknown stock before nothing', () => {
    expect(next(behind, onTheWay('unconfirmed'))).toBe('behind');
    expect(next(onTheWay('unconfirmed'))).toBe('on the way');
  });

  it('offers neither a dry station nor a distant one', () => {
    const distant = station('distant', at(-16_000), { diesel: 'available' });
    expect(next(onTheWay('out_of_stock'), distant)).toBeUndefined();
  });

  it('minds the service asked for, or else any that the station had at the start', () => {
    const before = station('a', at(0), { petrol: 'unconfirmed', diesel: 'out_of_stock' });
    const after = station('a', at(0), { petrol: 'out_of_stock', diesel: 'out_of_stock' });
    expect(ranOutOf(before, countedOn(before))).toBeUndefined();
    expect(ranOutOf(before, countedOn(before, 'diesel'))).toBe('diesel');
    expect(ranOutOf(after, countedOn(before))).toBe('petrol');
    expect(ranOutOf(after, countedOn(before, 'wash'))).toBe('petrol');
    expect(ranOutOf(station('a', at(0), {}), countedOn(before))).toBe('petrol');
  });
});
