import type { Extract, Way } from './extract';
import { IdFilter } from './id-filter';
import { NodeTable } from './node-table';
import { blocksBackwards } from './pbf/blocks';
import { decodeBlock, type Visitor } from './pbf/decode';
import { ExtractError, MEMBER_TYPES, type OsmWay } from './pbf/elements';
import { isKeptArea, isOnRoad, isSite, isTurnRestriction, roadClassOf, TELLING_KEYS } from './tags';

/** Maps do hold a few stray nodes, left by failed uploads. */
const STRAYS_TOLERATED = { count: 20, share: 0.01 };

/** A way clipped at the extract's edge lacks nodes; its longest unbroken part is kept. */
function locate({ id, refs, tags }: OsmWay, table: NodeTable): Way {
  const coords = new Array<number>(2 * refs.length);
  let [start, bestStart, bestEnd] = [0, 0, 0];
  refs.forEach((ref, i) => {
    const found = table.get(ref);
    if (!found) return void (start = i + 1);
    [coords[2 * i], coords[2 * i + 1]] = found;
    if (i + 1 - start > bestEnd - bestStart) [bestStart, bestEnd] = [start, i + 1];
  });
  if (bestEnd - bestStart === refs.length) return { id, tags, refs, coords };
  return {
    id,
    tags,
    refs: refs.slice(bestStart, bestEnd),
    coords: coords.slice(2 * bestStart, 2 * bestEnd),
  };
}

export interface Reading extends Extract {
  /** The format has no end mark, but a file cut between two blocks leaves nodes that nothing uses. */
  looksCut: boolean;
}

/**
 * Files hold nodes, then ways, then relations. Read backwards, each part says what is needed from
 * the next, so one pass is enough and no building's corner is ever held in memory.
 */
export async function readExtract(
  path: string,
  onProgress?: (done: number) => void,
): Promise<Reading> {
  const { nodes, relations }: Omit<Extract, 'ways'> = { nodes: [], relations: [] };
  const ways: OsmWay[] = [];
  const memberWays = new Set<number>();
  const used = new IdFilter();
  let table: NodeTable | undefined;
  let [rank, nodeCount, strays] = [Infinity, 0, 0];

  const visitor: Visitor = {
    keys: TELLING_KEYS,
    entering(type) {
      const next = MEMBER_TYPES.indexOf(type);
      if (next > rank) throw new ExtractError('is not sorted; sort it with "osmium sort"');
      rank = next;
      if (type === 'node') table ??= new NodeTable(ways);
    },
    relation(relation) {
      const { members, tags } = relation;
      const isArea = (tags.type === 'multipolygon' || tags.type === 'boundary') && isKeptArea(tags);
      if (isArea || isTurnRestriction(tags)) relations.push(relation);
      for (const { type, ref } of members) {
        if (type === 'node') used.add(ref);
        else if (type === 'way' && isArea) memberWays.add(ref);
      }
    },
    way(id, refs, tags) {
      for (const ref of refs) used.add(ref);
      const wanted = (tags && (roadClassOf(tags) || isKeptArea(tags))) || memberWays.has(id);
      // The copy has no spare capacity.
      if (wanted) ways.push({ id, refs: refs.slice(), tags: tags ?? {} });
    },
    node(id, x, y, tags, tagCount) {
      nodeCount++;
      if (tagCount === 0 && !used.has(id)) strays++;
      if (tags && (isSite(tags) || isOnRoad(tags))) nodes.push({ id, x, y, tags });
      table?.set(id, x, y);
    },
  };

  try {
    for await (const { bytes, done } of blocksBackwards(path)) {
      decodeBlock(bytes, visitor);
      onProgress?.(done);
    }
  } catch (cause) {
    if (cause instanceof ExtractError || !(cause instanceof Error) || 'syscall' in cause)
      throw cause;
    throw new ExtractError(`is damaged (${cause.message}); download it again`, { cause });
  }

  const positions = table;
  if (!positions) throw new ExtractError('holds no map data');
  const located = ways.map((way) => locate(way, positions)).filter(({ refs }) => refs.length > 1);
  if (located.length < ways.length / 2) throw new ExtractError('lacks the nodes of its ways');
  const looksCut = strays > STRAYS_TOLERATED.count && strays > STRAYS_TOLERATED.share * nodeCount;
  return { nodes, ways: located, relations, looksCut };
}
