import { z } from 'zod';
import { defineEndpoints } from '../endpoint';
import { language } from '../shapes';
import { importReport, MAX_IMPORT_BYTES } from './schemas';

export const IMPORT_KINDS = ['places', 'zones'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const fileImport = {
  method: 'POST',
  access: 'admin',
  params: z.object({ kind: z.enum(IMPORT_KINDS) }),
  upload: { maxBytes: MAX_IMPORT_BYTES },
  output: importReport,
} as const;

export const importsEndpoints = defineEndpoints({
  previewImport: {
    ...fileImport,
    path: '/admin/imports/:kind/preview',
    summary: 'What importing a file would do, with its problems by row. Changes nothing',
  },
  importFile: {
    ...fileImport,
    path: '/admin/imports/:kind',
    summary: 'Import places (CSV, xlsx, GeoJSON) or zones (GeoJSON): every row, or none',
  },
  exportPlaces: {
    method: 'GET',
    path: '/admin/exports/places.csv',
    access: 'admin',
    summary: 'Every open place, as a file that a spreadsheet opens and the import reads back',
    query: z.object({ language: language.default('fr') }),
    produces: 'text/csv',
  },
});
