import { countryAt } from '@carpool/geodata/country-at';
import type { Country } from '@carpool/rules/country';
import { toPoint } from '@carpool/rules/geo';
import { toVertex, vertexOf, type Extract, type Way } from './extract';
import { NodeTable } from './node-table';
import type { OsmNode } from './pbf/elements';
import { writePbf } from './pbf/write';
import { isOnRoad, isTurnRestriction, isWater, roadClassOf } from './tags';

/**
 * The roads and waters that touch some countries. A road wholly abroad is left out, which is what
 * keeps routes from taking a short cut through Ghana or Nigeria.
 */
export function networkIn({ nodes, ways, relations }: Extract, countries: Country[]): Extract {
  const isInside = (vertex: [number, number]): boolean =>
    countries.includes(countryAt(toPoint(vertex)) as Country);
  const inside = ways.filter((way) => way.refs.some((_, i) => isInside(vertexOf(way, i))));
  const insideIds = new Set(inside.map(({ id }) => id));
  const kept = relations.filter(
    ({ tags, members }) =>
      (isTurnRestriction(tags) || isWater(tags)) &&
      members.some(({ type, ref }) => type === 'way' && insideIds.has(ref)),
  );
  const shores = new Set(
    kept.flatMap(({ tags, members }) => (isWater(tags) ? members.map(({ ref }) => ref) : [])),
  );
  const isKept = ({ id, tags }: Way): boolean =>
    shores.has(id) || (insideIds.has(id) && Boolean(roadClassOf(tags) || isWater(tags)));
  return {
    nodes: nodes.filter(({ x, y, tags }) => isOnRoad(tags) && isInside(toVertex(x, y))),
    ways: ways.filter(isKept),
    relations: kept,
  };
}

/** One sorted file with nothing twice, which is what Valhalla needs. */
export function writeNetwork(path: string, { nodes, ways, relations }: Extract): Promise<void> {
  const table = new NodeTable(ways);
  for (const { refs, coords } of ways) {
    refs.forEach((ref, i) => table.set(ref, coords[2 * i] ?? 0, coords[2 * i + 1] ?? 0));
  }
  const tagsById = new Map(nodes.map(({ id, tags }) => [id, tags]));
  function* allNodes(): Generator<OsmNode> {
    const untagged = {};
    for (const id of table.ids) {
      const [x, y] = table.get(id) ?? [0, 0];
      yield { id, x, y, tags: tagsById.get(id) ?? untagged };
    }
  }
  return writePbf(path, { nodes: allNodes(), ways, relations });
}
