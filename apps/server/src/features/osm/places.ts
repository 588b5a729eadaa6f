import { normalisePhone } from '@carpool/rules/phone';
import {
  SERVICE_TYPES,
  USUAL_SERVICES,
  type Category,
  type ServiceType,
} from '@carpool/rules/place';
import { PointIndex } from '@carpool/rules/point-index';
import { boundsOf, containsPoint } from '@carpool/rules/polygon';
import type { MapPlace } from '../places/service';
import { readHours } from './hours';
import type { Tags } from './pbf/elements';
import type { Site } from './sites';
import { categoryOf, nameOf, textOf } from './tags';

const PETROL = /^fuel:(gasoline|petrol|octane_\d+|e\d+)$/;
/** A station without 98 may well sell petrol; one without the ordinary grade does not. */
const ORDINARY_PETROL = /^fuel:(gasoline|petrol|octane_9[015])$/;

/** What the tags say of each service: sold, not sold, or nothing. */
function claimsOf(tags: Tags): Partial<Record<ServiceType, boolean>> {
  const claim = (sold: RegExp, refused = sold): boolean | undefined => {
    const has = (key: RegExp, value: string): boolean =>
      Object.keys(tags).some((name) => key.test(name) && tags[name] === value);
    return has(sold, 'yes') || (has(refused, 'no') ? false : undefined);
  };
  return {
    petrol: claim(PETROL, ORDINARY_PETROL),
    diesel: claim(/^fuel:\w*diesel$/, /^fuel:diesel$/),
    gas_cylinder: tags.shop === 'gas' || claim(/^fuel:(lpg|butane|propane)$/, /^$/),
    wash: tags.amenity === 'car_wash' || claim(/^(service:vehicle:)?car_wash$/),
    air: tags.amenity === 'compressed_air' || claim(/^compressed_air$/),
  };
}

function servicesOf(tags: Tags, category: Category): ServiceType[] {
  const claims = claimsOf(tags);
  return SERVICE_TYPES.filter((type) => claims[type] ?? USUAL_SERVICES[category].includes(type));
}

function phoneOf({ tags, country }: Site): string | null {
  const typed = [tags.phone, tags['contact:phone'], tags['contact:mobile'], tags.mobile];
  const numbers = typed.flatMap((value) => value?.split(/[;,/]/) ?? []);
  return numbers.map((number) => normalisePhone(number, country)).find(Boolean) ?? null;
}

function addressOf(tags: Tags): string {
  const street = [tags['addr:housenumber'], tags['addr:street']].filter(Boolean).join(' ');
  const parts = [street, tags['addr:suburb'], tags['addr:city']].filter(Boolean);
  return textOf(tags['addr:full'] ?? parts.join(', '), 200) ?? '';
}

const isInService = ({ disused, abandoned, access }: Tags): boolean =>
  disused !== 'yes' && abandoned !== 'yes' && access !== 'private' && access !== 'no';

/** A station mapped both as a forecourt and as a point on it is one station, under the point's id. */
function withoutDoubles(sites: Site[]): Site[] {
  const points = new Map(sites.filter(({ rings }) => rings.length === 0).map((it) => [it.id, it]));
  const index = new PointIndex([...points.values()], (point) => point);
  const areas = sites.filter(({ rings, tags }) => {
    if (rings.length === 0) return false;
    const double = index
      .within(boundsOf(rings.flat()))
      .find((point) => categoryOf(point.tags) === categoryOf(tags) && containsPoint(rings, point));
    if (double) points.set(double.id, { ...double, tags: { ...tags, ...double.tags } });
    return !double;
  });
  return [...points.values(), ...areas];
}

export function placesOf(sites: Site[], nowMs: number): MapPlace[] {
  const open = sites.filter(({ tags }) => categoryOf(tags) && isInService(tags));
  return withoutDoubles(open).map((site) => {
    const { tags } = site;
    const category = categoryOf(tags) ?? 'other';
    return {
      sourceId: `osm:${site.id}`,
      name: nameOf(tags) ?? '',
      // A garage's operator is usually a person; a station's is the oil company.
      brand: textOf(tags.brand ?? (category === 'fuel' ? tags.operator : undefined), 60) ?? null,
      category,
      lat: site.lat,
      lng: site.lng,
      address: addressOf(tags),
      phone: phoneOf(site),
      hours: readHours(tags.opening_hours, nowMs),
      services: servicesOf(tags, category),
    };
  });
}
