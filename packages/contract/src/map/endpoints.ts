import { LOCALITY_KINDS, type Locality } from '@carpool/rules/locality';
import { z } from 'zod';
import { syncPage, syncQuery } from '../catalogue';
import { defineEndpoints } from '../endpoint';
import { country, lat, lng, queryNumber } from '../shapes';

const MAP_THEMES = ['light', 'dark'] as const;
export type MapTheme = (typeof MAP_THEMES)[number];

/** Closer in, the map enlarges these tiles and fetches nothing more. */
export const MAX_TILE_ZOOM = 13;

const locality: z.ZodType<Locality> = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  countryCode: country,
  kind: z.enum(LOCALITY_KINDS),
  lat,
  lng,
});

const wholeUpTo = (max: number): ReturnType<typeof queryNumber> =>
  queryNumber(z.number().int().min(0).max(max));

export const mapEndpoints = defineEndpoints({
  syncLocalities: {
    method: 'GET',
    path: '/localities/sync',
    access: 'public',
    summary: 'The imported localities and meeting points that changed since a cursor, or all',
    query: syncQuery,
    output: syncPage(locality),
  },
  mapStyle: {
    method: 'GET',
    path: '/map/style',
    access: 'public',
    summary: "The MapLibre style of the server's own base map",
    query: z.object({ theme: z.enum(MAP_THEMES).default('light') }),
    output: z.looseObject({ version: z.literal(8) }),
  },
  mapTile: {
    method: 'GET',
    path: '/map/tiles/:z/:x/:y',
    access: 'public',
    summary: 'A vector tile of the base map',
    params: z.object({
      z: wholeUpTo(MAX_TILE_ZOOM),
      x: wholeUpTo(2 ** MAX_TILE_ZOOM - 1),
      y: wholeUpTo(2 ** MAX_TILE_ZOOM - 1),
    }),
    query: z.object({
      v: z.string().max(80).optional().describe('From the style; lets the tile be kept for good'),
    }),
    produces: 'application/vnd.mapbox-vector-tile',
  },
});
