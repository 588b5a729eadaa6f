import { countryAt } from '@carpool/geodata/country-at';
import type { Country } from '@carpool/rules/country';
import { distanceM, toPoint, type LngLat, type Point } from '@carpool/rules/geo';
import { simplifyLine } from '../../platform/simplify';
import type { ImportedZone } from '../zones/service';
import { chainBy } from './chains';
import type { Way } from './extract';
import { OPEN_ROAD_LIMIT_KMH, postedLimitOf, TOWN_LIMIT_KMH } from './limits';
import { roadClassOf } from './tags';

/** A limit can change this often along a road. */
const STEP_M = 50;
/** Less open road than this between two settlements is not worth speeding up for. */
const SHORTEST_OPEN_ROAD_M = 600;
/** Well inside the 30 m within which a phone takes a road for the one being driven. */
const TOLERANCE_M = 6;

interface Stretch {
  line: LngLat[];
  lengthM: number;
  country: Country | null;
  builtUp: boolean;
}

function* stepsAlong(line: LngLat[]): Generator<{ from: LngLat; to: LngLat; lengthM: number }> {
  for (const [index, end] of line.entries()) {
    const start = line[index - 1] ?? end;
    const lengthM = distanceM(toPoint(start), toPoint(end));
    const count = Math.ceil(lengthM / STEP_M);
    const at = (step: number): LngLat => [
      start[0] + ((end[0] - start[0]) * step) / count,
      start[1] + ((end[1] - start[1]) * step) / count,
    ];
    for (let step = 0; step < count; step++) {
      yield { from: at(step), to: at(step + 1), lengthM: lengthM / count };
    }
  }
}

/** Joins each stretch to the one before it, where nothing changes between them. */
function joined(stretches: Iterable<Stretch>): Stretch[] {
  const all: Stretch[] = [];
  for (const next of stretches) {
    const last = all.at(-1);
    if (last?.country === next.country && last.builtUp === next.builtUp) {
      for (const vertex of next.line.slice(1)) last.line.push(vertex);
      last.lengthM += next.lengthM;
    } else all.push(next);
  }
  return all;
}

function stretchesOf(line: LngLat[], isBuiltUp: (point: Point) => boolean): Stretch[] {
  const stretches = joined(
    Array.from(stepsAlong(line), ({ from, to, lengthM }) => {
      const middle = { lng: (from[0] + to[0]) / 2, lat: (from[1] + to[1]) / 2 };
      return { line: [from, to], lengthM, country: countryAt(middle), builtUp: isBuiltUp(middle) };
    }),
  );
  const isGap = ({ lengthM }: Stretch, i: number): boolean =>
    lengthM < SHORTEST_OPEN_ROAD_M &&
    Boolean(stretches[i - 1]?.builtUp && stretches[i + 1]?.builtUp);
  return joined(stretches.map((it, i) => ({ ...it, builtUp: it.builtUp || isGap(it, i) })));
}

/** Posted limits on any road, and the legal limit as estimated along main roads that have none. */
export function zonesOf(roads: Way[], isBuiltUp: (point: Point) => boolean): ImportedZone[] {
  const limited = roads.filter(({ tags }) => {
    const roadClass = roadClassOf(tags);
    return roadClass === 'major' || roadClass === 'main' || postedLimitOf(tags);
  });
  return chainBy(limited, ({ tags }) => postedLimitOf(tags)).flatMap(({ key: postedKmh, line }) =>
    stretchesOf(line, postedKmh ? () => false : isBuiltUp).flatMap(({ line, country, builtUp }) =>
      country
        ? {
            country,
            source: postedKmh ? 'posted' : 'estimated',
            limitKmh: postedKmh ?? (builtUp ? TOWN_LIMIT_KMH : OPEN_ROAD_LIMIT_KMH[country]),
            line: simplifyLine(line, TOLERANCE_M),
          }
        : [],
    ),
  );
}
