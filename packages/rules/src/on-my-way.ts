import { distanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from './geo';
import { projectOnLine, projectOnSegment, type MeasuredLine, type Segment } from './line';
import type { Place, PlaceService, ServiceType } from './place';
import type { PlaceSet } from './place-set';
import type { Bounds } from './point-index';

export interface Stop {
  place: Place;
  service: PlaceService;
  /** Along the route, and never less than `offsetM`. As the crow flies for one that is off it. */
  aheadM: number;
  /** How far it stands from the route. Null for one that is not on the way at all. */
  offsetM: number | null;
}

/** A station this close to the road is on the way. */
const ROAD_REACH_M = 500;
/** A straight line only hints at the road, so it reaches a tenth of its length, up to this. */
const STRAIGHT_REACH_M = 5000;
/** A station just passed is still worth turning back for, and GPS is not exact. */
const JUST_PASSED_M = 100;
/** How far from the driver or the destination another station may be and still be offered. */
const DETOUR_M = 20_000;
const SEGMENTS_PER_LOOKUP = 32;

const serviceOf = (place: Place, type: ServiceType): PlaceService | undefined =>
  place.services.find((service) => service.type === type);

function boundsAround(segments: Segment[], reachM: number): Bounds {
  const vertices = segments.flatMap(({ from, to }) => [from, to]);
  const lngs = vertices.map(([lng]) => lng);
  const lats = vertices.map(([, lat]) => lat);
  const dLat = reachM / METRES_PER_DEGREE;
  const dLng = dLat / Math.cos(Math.max(...lats.map(Math.abs)) * RADIANS_PER_DEGREE);
  return {
    west: Math.min(...lngs) - dLng,
    south: Math.min(...lats) - dLat,
    east: Math.max(...lngs) + dLng,
    north: Math.max(...lats) + dLat,
  };
}

/** The places along a route that sell a service, whatever their stock, in driving order. */
export function stopsAlong(
  places: PlaceSet,
  line: MeasuredLine,
  type: ServiceType,
  position: Point | null = null,
): Stop[] {
  const { segments, lengthM } = line;
  const straightReachM = segments.length === 1 ? Math.min(STRAIGHT_REACH_M, lengthM / 10) : 0;
  const reachM = Math.max(ROAD_REACH_M, straightReachM);
  const drivenM = position ? projectOnLine(line, position).alongM : 0;
  const stops = new Map<string, Stop & { offsetM: number }>();

  for (let first = 0; first < segments.length; first += SEGMENTS_PER_LOOKUP) {
    const stretch = segments.slice(first, first + SEGMENTS_PER_LOOKUP);
    for (const place of places.within(boundsAround(stretch, reachM), { service: type })) {
      const service = serviceOf(place, type) as PlaceService;
      for (const segment of stretch) {
        const { fraction, offsetM } = projectOnSegment(place, segment.from, segment.to);
        if (offsetM >= (stops.get(place.id)?.offsetM ?? reachM)) continue;
        // What is nearest to the very start of the line lies behind it.
        const alongM = segment.startM + fraction * segment.lengthM || -offsetM;
        const aheadM = alongM - drivenM;
        stops.set(place.id, { place, service, aheadM, offsetM });
      }
    }
  }
  return [...stops.values()]
    .filter(({ aheadM }) => aheadM >= -JUST_PASSED_M)
    .map((stop) => ({ ...stop, aheadM: Math.max(stop.aheadM, stop.offsetM) }))
    .sort((a, b) => a.aheadM - b.aheadM);
}

/** What a driver counts on at a station: the service asked for, else all that it has not run out of. */
export function countedOn(place: Place, wanted?: ServiceType): ServiceType[] {
  if (wanted && serviceOf(place, wanted)) return [wanted];
  return place.services.filter(({ status }) => status !== 'out_of_stock').map(({ type }) => type);
}

/** The first of those services that the station no longer has. */
export function ranOutOf(place: Place, counted: readonly ServiceType[]): ServiceType | undefined {
  return counted.find(
    (type) => (serviceOf(place, type)?.status ?? 'out_of_stock') === 'out_of_stock',
  );
}

interface Drive {
  destination: Place;
  type: ServiceType;
  line: MeasuredLine | null;
  position: Point | null;
}

/**
 * Where to go when the destination has run out. Confirmed stock comes before unknown stock, and
 * within each the first station on the way before the nearest one off it.
 */
export function nextStation(places: PlaceSet, drive: Drive): Stop | undefined {
  const { destination, type, line, position } = drive;
  const from = position ?? destination;
  const around = [from, destination]
    .flatMap((centre) =>
      [true, false].flatMap((available) =>
        places.nearest(centre, { service: type, available }, 10),
      ),
    )
    .filter((nearby) => nearby.distanceM <= DETOUR_M)
    .map(({ place }): Stop => {
      const service = serviceOf(place, type) as PlaceService;
      return { place, service, aheadM: distanceM(from, place), offsetM: null };
    })
    .sort((a, b) => a.aheadM - b.aheadM);
  const others = [...(line ? stopsAlong(places, line, type, position) : []), ...around].filter(
    ({ place }) => place.id !== destination.id,
  );
  return (
    others.find(({ service }) => service.status === 'available') ??
    others.find(({ service }) => service.status === 'unconfirmed')
  );
}
