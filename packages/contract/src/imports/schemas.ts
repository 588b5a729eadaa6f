import { CATEGORIES } from '@carpool/rules/place';
import { z } from 'zod';
import { lat, lng } from '../shapes';

export const MAX_IMPORT_BYTES = 32 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 100_000;

/** Why a row, or a whole file, cannot be imported. The English text is for the command line. */
export const IMPORT_PROBLEMS = {
  unreadable_file: 'This is not a readable CSV, xlsx or GeoJSON file',
  old_spreadsheet: 'Save this spreadsheet as xlsx or CSV, without a password',
  broken_csv: 'A quotation mark is not closed',
  broken_json: 'This is not valid JSON',
  not_geojson: 'Expected a GeoJSON FeatureCollection',
  wrong_projection: 'Export the file in WGS 84 (EPSG:4326)',
  empty_file: 'The file has no rows',
  file_too_large: 'The file is over 32 MB, or too large once unpacked',
  too_many_rows: 'The file has more than 100,000 rows',
  missing_column: 'This column is missing',
  duplicate_column: 'Two columns mean the same thing',
  extra_cells: 'The row has more cells than the header; a separator may need quotation marks',
  missing_value: 'A value is needed here',
  invalid_text: 'The text is too long, or has a character that cannot be stored',
  invalid_coordinate: 'Expected degrees, such as 6.3654 or 6,3654',
  swapped_coordinates: 'Latitude and longitude seem to be swapped',
  outside_countries: 'The position is outside Benin and Togo',
  unknown_category: 'Expected fuel, car wash, gas, garage or other',
  unknown_service: 'Expected petrol, diesel, gas, wash, air or other',
  invalid_phone: 'Expected one Benin or Togo phone number',
  invalid_hours: 'Expected hours such as "Mon-Fri 06:00-22:00; Sat 08:00-12:00" or "24/7"',
  invalid_geometry: 'The geometry is missing, malformed or of the wrong kind',
  invalid_limit: 'Expected a speed limit in km/h',
  duplicate_row: 'An earlier row describes the same thing differently',
} as const;
export type ImportProblemCode = keyof typeof IMPORT_PROBLEMS;

const importProblem = z.object({
  code: z.enum(Object.keys(IMPORT_PROBLEMS) as ImportProblemCode[]),
  /** The row number that a spreadsheet shows, or the feature's number. Absent for the whole file. */
  row: z.number().int().optional(),
  column: z.string().optional(),
  /** What was found there. For `duplicate_row`, the earlier row's number. */
  value: z.string().optional(),
});
export type ImportProblem = z.infer<typeof importProblem>;

export const IMPORT_ACTIONS = ['added', 'updated', 'unchanged'] as const;
export type ImportAction = (typeof IMPORT_ACTIONS)[number];

export const importReport = z.object({
  /** What happened, or in a preview what would. */
  counts: z.record(z.enum(IMPORT_ACTIONS), z.number().int()),
  /** Rows that gave way, wholly or in part, to a closure or a later edit by a person. */
  kept: z.number().int().optional(),
  /** With any problem, nothing is imported. */
  problemCount: z.number().int(),
  /** The first 200. */
  problems: z.array(importProblem),
  /** Columns or properties that were not recognised, and so not read. */
  ignoredColumns: z.array(z.string()),
  /** The first 50 rows as they were understood, those that change something first. */
  rows: z.array(
    z.object({
      row: z.number().int(),
      action: z.enum(IMPORT_ACTIONS),
      name: z.string(),
      lat,
      lng,
      /** Places only. */
      category: z.enum(CATEGORIES).optional(),
      /** Zones only. */
      limitKmh: z.number().optional(),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReport>;
