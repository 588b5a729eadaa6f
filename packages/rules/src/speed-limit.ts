import type { Country } from './country';
import { followCourse, isAccurate, type Course, type Reading } from './reading';
import { isSameRoad, matchRoad, STRAY_M, type RoadMatch } from './road-match';
import { ZONE_SOURCES, type SpeedZone, type ZoneSource } from './speed-zone';
import { zonesAround, type ZoneIndex } from './zone-index';

export const VEHICLE_KINDS = ['car', 'motorcycle'] as const;
type VehicleKind = (typeof VEHICLE_KINDS)[number];

export const DEFAULT_LIMIT_KMH = 50;

/** Togo allows 90 above 125 cc, which few motorcycles there are. In doubt, the lower. */
const MOTORCYCLE_CAP_KMH: Record<Country, number> = { BJ: 60, TG: 70 };

export interface Limit {
  limitKmh: number;
  source: ZoneSource | 'default';
}

export interface LimitSettings {
  defaultLimitKmh: number;
  vehicle: VehicleKind;
}

/** Where the vehicle is among the zones. */
export interface ZoneState {
  course: Course | null;
  match: RoadMatch | null;
  /** The zone whose limit applies. */
  zone: SpeedZone | null;
}

export const NO_ZONE: ZoneState = { course: null, match: null, zone: null };

function prevailing(held: SpeedZone | null, rival: SpeedZone): SpeedZone {
  if (!held) return rival;
  const rank = ZONE_SOURCES.indexOf(rival.source) - ZONE_SOURCES.indexOf(held.source);
  return (rank || rival.limitKmh - held.limitKmh) < 0 ? rival : held;
}

/** Finds the road being driven, then the zone that prevails among that road's and the areas'. */
export function followZones(index: ZoneIndex, state: ZoneState, reading: Reading): ZoneState {
  if (!isAccurate(reading)) return state;
  const course = followCourse(state.course, reading);
  const { roads, areas } = zonesAround(index, reading, STRAY_M);
  const match = matchRoad(state.match, roads, reading, course.headingDeg);
  let zone = areas.reduce(prevailing, null);
  for (const road of roads) {
    if (match && isSameRoad(match.road, road)) zone = prevailing(zone, road.zone);
  }
  return { course, match, zone };
}

export function limitOf(zone: SpeedZone | null, settings: LimitSettings): Limit {
  const capKmh =
    settings.vehicle === 'motorcycle' ? MOTORCYCLE_CAP_KMH[zone?.country ?? 'BJ'] : Infinity;
  return {
    limitKmh: Math.min(zone?.limitKmh ?? settings.defaultLimitKmh, capKmh),
    source: zone?.source ?? 'default',
  };
}
