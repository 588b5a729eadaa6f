export type Tags = Readonly<Record<string, string | undefined>>;

/** Coordinates are whole numbers of ten-millionths of a degree, as OpenStreetMap keeps them. */
export const UNITS_PER_DEGREE = 1e7;

export interface OsmNode {
  id: number;
  x: number;
  y: number;
  tags: Tags;
}

export interface OsmWay {
  id: number;
  refs: number[];
  tags: Tags;
}

export const MEMBER_TYPES = ['node', 'way', 'relation'] as const;
export type ElementType = (typeof MEMBER_TYPES)[number];

export interface OsmRelation {
  id: number;
  members: { type: ElementType; ref: number; role: string }[];
  tags: Tags;
}

/** Field numbers, from the format's fileformat.proto and osmformat.proto. */
export const FIELD = {
  blobHeader: { type: 1, size: 3 },
  blob: { raw: 1, rawSize: 2, zlib: 3 },
  header: { requiredFeature: 4, optionalFeature: 5 },
  block: { strings: 1, group: 2, granularity: 17, latOffset: 19, lngOffset: 20 },
  group: { node: 1, denseNodes: 2, way: 3, relation: 4 },
  element: { id: 1, keys: 2, values: 3 },
  node: { lat: 8, lng: 9, denseTags: 10 },
  way: { refs: 8 },
  relation: { roles: 8, refs: 9, types: 10 },
} as const;

export const REQUIRED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

/** What is wrong with an extract, in words that follow its name: "togo.osm.pbf is cut short". */
export class ExtractError extends Error {
  override readonly name = 'ExtractError';
}
