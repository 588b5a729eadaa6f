import { packGeometry } from '@carpool/contract/zones/packed';
import { zoneInput, type ZoneInput } from '@carpool/contract/zones/schemas';
import { tidyText } from '@carpool/rules/names';
import { z } from 'zod';
import { zoneCountry } from '../zones/service';
import { Problem, problemIn } from './problems';
import { readFeatures } from './read-file';
import { onceEach, type Reading, type SourceRow } from './source-row';

const HEADINGS = {
  limit: [
    'limitkmh',
    'limitekmh',
    'limit',
    'limite',
    'maxspeed',
    'speedlimit',
    'limitedevitesse',
    'vitessemax',
    'vitesse',
    'speed',
  ],
  name: ['name', 'nom', 'libelle', 'title'],
};
type Row = SourceRow<keyof typeof HEADINGS>;

const several = z.object({
  type: z.enum(['MultiLineString', 'MultiPolygon']),
  coordinates: z.array(z.unknown()).min(1).max(1000),
});

/** Mapping programs save even a single line as a multi-line. Each part becomes a zone. */
function partsOf(geometry: unknown): unknown[] {
  const { data } = several.safeParse(geometry);
  const type = data?.type.replace('Multi', '');
  return data ? data.coordinates.map((coordinates) => ({ type, coordinates })) : [geometry];
}

function checked(part: unknown): ZoneInput['geometry'] {
  const { data, error } = zoneInput.shape.geometry.safeParse(part);
  if (error) {
    const inMetres = error.issues.some((it) => it.code === 'too_big' && it.origin === 'number');
    const value = error.issues[0]?.message;
    throw inMetres ? new Problem('wrong_projection') : new Problem('invalid_geometry', { value });
  }
  if (zoneCountry(data)) return data;
  const vertices = data.type === 'Polygon' ? data.coordinates.flat() : data.coordinates;
  const mirrored = zoneCountry({
    type: 'LineString',
    coordinates: vertices.map(([x, y]) => [y, x]),
  });
  throw new Problem(mirrored ? 'swapped_coordinates' : 'outside_countries');
}

function zonesOf({ cells, headings, geometry }: Row): ZoneInput[] {
  const column = headings.limit ?? 'limitKmh';
  const typed = tidyText(cells.limit ?? '');
  if (typed === '') throw new Problem('missing_value', { column });
  const kmh = /^(\d+)(?:[.,]0{1,2})? ?(?:km\/?h|kph)?$/i.exec(typed)?.[1];
  const limitKmh = zoneInput.shape.limitKmh.safeParse(Number(kmh)).data;
  if (!limitKmh) throw new Problem('invalid_limit', { column, value: typed });
  const name = zoneInput.shape.name.safeParse(tidyText(cells.name ?? '')).data;
  if (name === undefined) {
    throw new Problem('invalid_text', { column: headings.name, value: cells.name });
  }
  return partsOf(geometry).map((part) => ({ name, limitKmh, geometry: checked(part) }));
}

export function readZones(bytes: Buffer): Reading<ZoneInput> {
  const { rows, ignoredColumns } = readFeatures(bytes, HEADINGS);
  const reading: Reading<ZoneInput> = { entries: [], problems: [], ignoredColumns };
  const add = onceEach(reading, ({ geometry }) => JSON.stringify(packGeometry(geometry)));
  for (const source of rows) {
    try {
      if (source.problem) throw new Problem(source.problem.code);
      for (const zone of zonesOf(source)) add(source.row, zone);
    } catch (error) {
      reading.problems.push({ ...problemIn(error), row: source.row });
    }
  }
  return reading;
}
