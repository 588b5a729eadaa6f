import type { ImportProblem } from '@carpool/contract/imports/schemas';
import { placeInput } from '@carpool/contract/places/admin-schemas';
import { id } from '@carpool/contract/shapes';
import type { Country } from '@carpool/rules/country';
import type { Point } from '@carpool/rules/geo';
import { tidyText } from '@carpool/rules/names';
import { z } from 'zod';
import { countryOf, fileKeyOf, type FilePlace } from '../places/service';
import { toCategory, toDegrees, toHours, toPhone, toPosition, toServices } from './cell-values';
import { undefuse } from './formulas';
import { COLUMN_WORDS, spellings, type PlaceField } from './place-words';
import { Problem, problemIn } from './problems';
import { readRows } from './read-file';
import type { Layout } from './read-table';
import { onceEach, type Reading, type SourceRow } from './source-row';

const LAYOUT: Layout<PlaceField> = {
  headings: spellings(COLUMN_WORDS),
  missing(fields) {
    const position = fields.has('position') ? [] : (['lat', 'lng'] as const);
    const field = [...position, 'name' as const, 'category' as const].find((it) => !fields.has(it));
    return field && [...new Set([COLUMN_WORDS[field].fr, COLUMN_WORDS[field].en])].join(' / ');
  },
};

const NOTHING =
  /^(#?n\/?a|n\/?d|n\/?c|nan|null|none|néant|aucune?|inconnue?s?|unknown|\\N|[-–—?]+)$/i;
const MAX_CELL_LENGTH = 1000;
const NORTHERNMOST_LAT = 12.5;

const vertex = z.tuple([z.number(), z.number()], z.unknown());
const pointLike = z.union([
  z.object({ type: z.literal('Point'), coordinates: vertex }).transform((it) => [it.coordinates]),
  z
    .object({ type: z.literal('MultiPoint'), coordinates: z.array(vertex).length(1) })
    .transform((it) => it.coordinates),
  z
    .object({ type: z.literal('Polygon'), coordinates: z.array(z.array(vertex).min(3)).min(1) })
    .transform((it) => it.coordinates[0]?.slice(1) ?? []),
]);

/** A point, or the middle of a forecourt that was drawn as an area. */
function centreOf(geometry: unknown): Point {
  const vertices = pointLike.safeParse(geometry).data;
  if (!vertices) throw new Problem('invalid_geometry');
  const mean = (axis: 0 | 1): number =>
    vertices.reduce((sum, it) => sum + it[axis], 0) / vertices.length;
  if (Math.abs(mean(0)) > 180 || Math.abs(mean(1)) > 90) throw new Problem('wrong_projection');
  return { lng: mean(0), lat: mean(1) };
}

function placed({ lat, lng }: Point): Point & { country: Country } {
  const country = countryOf({ lat, lng });
  if (country) return { lat, lng, country };
  const code = countryOf({ lat: lng, lng: lat }) ? 'swapped_coordinates' : 'outside_countries';
  throw new Problem(code, { value: `${lat}, ${lng}` });
}

const textOf =
  (field: 'name' | 'brand' | 'address') =>
  (typed: string): string => {
    if (!placeInput.shape[field].safeParse(typed).success) throw new Problem('invalid_text');
    return typed;
  };

/** A row as a place. Every problem of the row is reported, so that one correction is enough. */
function readPlace(
  source: SourceRow<PlaceField>,
  problems: ImportProblem[],
): FilePlace | undefined {
  const { row, cells, headings, geometry } = source;
  const problemsBefore = problems.length;
  function attempt<T>(read: () => T, where: Partial<ImportProblem> = {}): T | undefined {
    try {
      return read();
    } catch (error) {
      const { code, value = where.value } = problemIn(error);
      problems.push(new Problem(code, { row, column: where.column, value }).detail);
    }
  }
  /** Undefined without the column; `blank` for an empty cell, which without it is a problem. */
  function cell<T, Blank = never>(
    field: PlaceField,
    parse: (typed: string) => T,
    blank?: Blank,
  ): T | Blank | undefined {
    const raw = cells[field];
    if (raw === undefined && blank !== undefined) return undefined;
    // In an export, a name such as "N/A" is what somebody really typed.
    const isBlank = !raw?.trim() || (!cells.version && NOTHING.test(raw.trim()));
    const read = (): T | Blank => {
      if (isBlank && blank !== undefined) return blank;
      if (isBlank || !raw) throw new Problem('missing_value');
      if (raw.length > MAX_CELL_LENGTH) throw new Problem('invalid_text');
      return parse(tidyText(undefuse(raw)));
    };
    return attempt(read, { column: headings[field] ?? field, value: raw || undefined });
  }

  function position(): Point | undefined {
    if (geometry) return attempt(() => centreOf(geometry), { column: 'geometry' });
    if (geometry === null && cells.lat === undefined) return attempt(() => centreOf(geometry));
    if (cells.position !== undefined && !cells.lat) return cell('position', toPosition);
    const [lat, lng] = [cell('lat', toDegrees), cell('lng', toDegrees)];
    return lat === undefined || lng === undefined ? undefined : { lat, lng };
  }

  const point = position();
  const spot = point && attempt(() => placed(point));
  const category = cell('category', toCategory);
  const rest = {
    ref: cell('ref', textOf('name'), '') ?? '',
    version:
      cell('version', (typed) => (/^\d{1,9}$/.test(typed) ? Number(typed) : null), null) ??
      undefined,
    name: cell('name', textOf('name'), ''),
    brand: cell('brand', textOf('brand'), null),
    address: cell('address', textOf('address'), ''),
    phone: spot && cell('phone', (typed) => toPhone(typed, spot.country), null),
    hours: cell('hours', toHours, null),
    services: cell('services', toServices, []),
  };
  if (!spot || !category || problems.length > problemsBefore) return undefined;
  return { ...rest, category, lat: spot.lat, lng: spot.lng };
}

/** Total is also a brand of fuel, so the word alone does not make a row a sum. */
const isSum = ({ cells: { category, ...others } }: SourceRow<PlaceField>): boolean =>
  !category?.trim() &&
  Object.values(others).some((cell) => /^total( g[ée]n[ée]ral)?[\s:\d]*$/i.test(cell)) &&
  !(parseFloat(others.lat ?? others.position ?? '') < NORTHERNMOST_LAT);

export async function readPlaces(bytes: Buffer): Promise<Reading<FilePlace>> {
  const { rows, ignoredColumns } = await readRows(bytes, LAYOUT);
  const reading: Reading<FilePlace> = { entries: [], problems: [], ignoredColumns };
  const add = onceEach(reading, (place) => id.safeParse(place.ref).data ?? fileKeyOf(place));
  for (const source of rows) {
    if (source === rows.at(-1) && rows.length > 1 && !source.geometry && isSum(source)) break;
    if (source.problem) reading.problems.push(source.problem);
    const place = source.problem ? undefined : readPlace(source, reading.problems);
    if (place) add(source.row, place);
  }
  return reading;
}
