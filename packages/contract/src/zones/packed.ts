import { decodePolyline, encodePolyline } from '@carpool/rules/polyline';
import type { SpeedZone, ZoneGeometry } from '@carpool/rules/speed-zone';
import type { PackedZone } from './schemas';

export const packGeometry = (geometry: ZoneGeometry): PackedZone['path'] =>
  geometry.type === 'LineString'
    ? encodePolyline(geometry.coordinates)
    : geometry.coordinates.map((ring) => encodePolyline(ring));

export const unpackZone = ({ path, ...zone }: PackedZone): Required<SpeedZone> => ({
  ...zone,
  geometry:
    typeof path === 'string'
      ? { type: 'LineString', coordinates: decodePolyline(path) }
      : { type: 'Polygon', coordinates: path.map((ring) => decodePolyline(ring)) },
});
