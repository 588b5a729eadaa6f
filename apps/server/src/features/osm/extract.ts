import type { LngLat } from '@carpool/rules/geo';
import { UNITS_PER_DEGREE, type OsmNode, type OsmRelation, type OsmWay } from './pbf/elements';

export interface Way extends OsmWay {
  /** The x and y of each of `refs` in turn. Millions of small arrays would not fit in memory. */
  coords: number[];
}

/** The elements of a file that are of use here. */
export interface Extract {
  nodes: OsmNode[];
  ways: Way[];
  relations: OsmRelation[];
}

export const toVertex = (x = 0, y = 0): LngLat => [x / UNITS_PER_DEGREE, y / UNITS_PER_DEGREE];

export const vertexOf = ({ coords }: Way, index: number): LngLat =>
  toVertex(coords[2 * index], coords[2 * index + 1]);

export const lineOf = (way: Way): LngLat[] => way.refs.map((_, index) => vertexOf(way, index));

/** Each element once, by ascending id. Where extracts overlap, the last one's version is kept. */
export function mergeExtracts(extracts: Extract[]): Extract {
  const distinct = <T extends { id: number }>(elements: T[]): T[] =>
    elements.sort((a, b) => a.id - b.id).filter(({ id }, i) => id !== elements[i + 1]?.id);
  return {
    nodes: distinct(extracts.flatMap(({ nodes }) => nodes)),
    ways: distinct(extracts.flatMap(({ ways }) => ways)),
    relations: distinct(extracts.flatMap(({ relations }) => relations)),
  };
}
