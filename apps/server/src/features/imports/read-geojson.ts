import { MAX_IMPORT_ROWS } from '@carpool/contract/imports/schemas';
import { z } from 'zod';
import { recognise, type Headings } from './columns';
import { Problem } from './problems';
import type { Source, SourceRow } from './source-row';

/** Each costs memory far beyond its one byte. A 32 MB file of real coordinates has half as many. */
const MAX_BRACKETS = 3_000_000;
const MAX_PROPERTIES = 500;
const MULTI_POLYGON_DEPTH = 4;

/** Converters from spreadsheets often leave coordinates in quotation marks. */
function numbersIn(value: unknown, depth = 0): unknown {
  if (typeof value === 'string' && /^-?\d+(\.\d+)?$/.test(value)) return Number(value);
  return Array.isArray(value) && depth < MULTI_POLYGON_DEPTH
    ? value.map((item) => numbersIn(item, depth + 1))
    : value;
}

const feature = z.object({
  geometry: z
    .looseObject({
      coordinates: z
        .unknown()
        .optional()
        .transform((it) => numbersIn(it)),
    })
    .nullish(),
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});

const collection = z.object({
  features: z.array(z.unknown()),
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
});

function parseJson(text: string): unknown {
  const brackets = /[[{]/g;
  for (let count = 0; brackets.test(text); count++) {
    if (count > MAX_BRACKETS) throw new Problem('file_too_large');
  }
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Problem('broken_json', { value: (error as Error).message });
  }
}

function featuresIn(json: unknown): unknown[] {
  if (Array.isArray(json)) return json;
  if ((json as { type?: unknown }).type === 'Feature') return [json];
  const { data } = collection.safeParse(json);
  if (!data) throw new Problem('not_geojson');
  const value = data.crs?.properties.name;
  if (value && !/CRS:?84|4326/i.test(value)) throw new Problem('wrong_projection', { value });
  return data.features;
}

const scalar = (value: unknown): string =>
  ['string', 'number', 'boolean'].includes(typeof value) ? String(value) : value ? '{…}' : '';

const asText = (value: unknown): string =>
  Array.isArray(value) ? value.map(scalar).join(', ') : scalar(value);

/** Each feature as a row, numbered from 1, with its properties as the cells. */
export function readGeoJson<Field extends string>(
  text: string,
  known: Headings<Field>,
): Source<Field> {
  const features = featuresIn(parseJson(text));
  if (features.length > MAX_IMPORT_ROWS) throw new Problem('too_many_rows');
  const ignored = new Set<string>();
  const rows = features.map((unchecked, i): SourceRow<Field> => {
    const { data } = feature.safeParse(unchecked);
    const properties = Object.entries({ id: data?.id, ...data?.properties })
      .filter(([, value]) => value !== undefined)
      .slice(0, MAX_PROPERTIES);
    const columns = recognise(
      properties.map(([name]) => name),
      known,
    );
    const row: SourceRow<Field> = {
      row: i + 1,
      cells: {},
      headings: {},
      geometry: data?.geometry ?? null,
    };
    for (const [field, position] of columns.positions) {
      const [heading, value] = properties[position] ?? [];
      row.headings[field] = heading;
      row.cells[field] = asText(value);
    }
    for (const name of columns.ignored) ignored.add(name);
    return data ? row : { ...row, problem: { code: 'not_geojson', row: row.row } };
  });
  return { rows, ignoredColumns: [...ignored] };
}
