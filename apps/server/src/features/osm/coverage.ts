import { borderLine } from '@carpool/geodata/borders';
import { countryAt } from '@carpool/geodata/country-at';
import { COUNTRIES, type Country } from '@carpool/rules/country';
import { toLngLat, toPoint, type Point } from '@carpool/rules/geo';
import { boundsOf } from '@carpool/rules/polygon';
import { toVertex, vertexOf, type Extract } from './extract';
import { toDegrees } from './geometry';
import { isSite, roadClassOf } from './tags';

export const COUNTRY_NAMES: Record<Country, string> = { BJ: 'Benin', TG: 'Togo' };

/** An extract is cut a little outside its country, and keeps whole any way that crosses the cut. */
const SPILL = { withinM: 20_000, mostShare: 0.2 };

/** Of a country's width and height. A box around either country reaches about half-way over the other. */
const WHOLE_SHARE = 0.75;

function spansCountry(points: Point[], country: Country): boolean {
  const part = boundsOf(points.map(toLngLat));
  const whole = boundsOf([...borderLine(country), ...borderLine('shared')]);
  return (
    part.east - part.west > WHOLE_SHARE * (whole.east - whole.west) &&
    part.north - part.south > WHOLE_SHARE * (whole.north - whole.south)
  );
}

/** The common border runs north to south, with Togo to the west. */
function isNearNeighbour({ lat, lng }: Point, country: Country): boolean {
  const towards = (country === 'BJ' ? -1 : 1) * toDegrees(SPILL.withinM);
  return [0.25, 1].some((share) => countryAt({ lat, lng: lng + share * towards }) !== country);
}

/** The countries that a file describes, as against those that it only spills into. */
export function countriesCovered({ nodes, ways }: Extract): Country[] {
  const sites = nodes.filter(({ tags }) => isSite(tags)).map(({ x, y }) => toPoint(toVertex(x, y)));
  // A road across the border is in both countries' files, and so tells nothing.
  const lines = ways.flatMap((way) => {
    const [start, end] = [toPoint(vertexOf(way, 0)), toPoint(vertexOf(way, way.refs.length - 1))];
    const tells =
      (roadClassOf(way.tags) || isSite(way.tags)) && countryAt(start) === countryAt(end);
    return tells ? start : [];
  });
  const points = sites.concat(lines);
  const found = COUNTRIES.map((country) => ({
    country,
    inside: points.filter((point) => countryAt(point) === country),
  }));
  const whole = found.filter(({ country, inside }) => spansCountry(inside, country));
  if (whole.length > 0) return whole.map(({ country }) => country);

  // The file is a region's or a city's.
  const total = found.reduce((sum, { inside }) => sum + inside.length, 0);
  return found
    .filter(({ country, inside }) => {
      if (inside.length > SPILL.mostShare * total) return true;
      return inside.filter((point) => !isNearNeighbour(point, country)).length > inside.length / 2;
    })
    .map(({ country }) => country);
}
