import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { LngLat } from '@carpool/rules/geo';
import { importOsm, type OsmOptions } from '../src/features/osm/command';
import { UNITS_PER_DEGREE } from '../src/features/osm/pbf/elements';
import type { OsmNode, OsmRelation, OsmWay, Tags } from '../src/features/osm/pbf/elements';
import { writePbf } from '../src/features/osm/pbf/write';
import type { Platform } from '../src/platform/platform';

const byId = (a: { id: number }, b: { id: number }): number => a.id - b.id;

export const square = ([lng, lat]: LngLat, half: number): LngLat[] => [
  [lng - half, lat - half],
  [lng + half, lat - half],
  [lng + half, lat + half],
  [lng - half, lat + half],
  [lng - half, lat - half],
];

/** An invented extract. A vertex's id follows from its position, so ways that meet are joined. */
export class TestExtract {
  private readonly nodes = new Map<number, OsmNode>();
  private readonly ways: OsmWay[] = [];
  private readonly relations: OsmRelation[] = [];

  node(id: number, [lng, lat]: LngLat, tags: Tags): this {
    const [x, y] = [Math.round(lng * UNITS_PER_DEGREE), Math.round(lat * UNITS_PER_DEGREE)];
    this.nodes.set(id, { id, x, y, tags });
    return this;
  }

  way(id: number, line: LngLat[], tags: Tags = {}): this {
    const refs = line.map((vertex) => {
      const ref = Math.round(vertex[1] * 1e4) * 1e6 + Math.round((vertex[0] + 10) * 1e4);
      this.node(ref, vertex, {});
      return ref;
    });
    this.ways.push({ id, refs, tags });
    return this;
  }

  multipolygon(id: number, wayIds: number[], tags: Tags): this {
    const members = wayIds.map((ref) => ({ type: 'way' as const, ref, role: 'outer' }));
    this.relations.push({ id, members, tags: { type: 'multipolygon', ...tags } });
    return this;
  }

  async save(path: string): Promise<string> {
    await writePbf(path, {
      nodes: [...this.nodes.values()].sort(byId),
      ways: this.ways.toSorted(byId),
      relations: this.relations.toSorted(byId),
    });
    return path;
  }
}

/** The one road that both national extracts hold, since it crosses the border. */
const borderRoad = (extract: TestExtract): TestExtract =>
  extract.way(
    100,
    [
      [1.5, 6.3],
      [1.6, 6.24],
      [1.7, 6.255],
      [1.9, 6.4],
    ],
    { highway: 'trunk', ref: 'N2' },
  );

/** A road from the border to Cotonou, and another north from there through a village. */
export const smallBenin = (): TestExtract =>
  borderRoad(new TestExtract())
    .node(1, [2.42, 6.37], { place: 'city', name: 'Cotonou', population: '700 000' })
    .node(2, [2.3, 7], { place: 'village', name: 'Village-Test' })
    .node(3, [2.45, 6.37], { place: 'suburb', name: 'Quartier-Test' })
    .node(4, [2.451, 6.371], { amenity: 'fuel' })
    .way(
      101,
      [
        [1.9, 6.4],
        [2.3, 6.38],
      ],
      { highway: 'trunk', name: 'Route des Pêches' },
    )
    .way(
      102,
      [
        [2.3, 6.38],
        [2.42, 6.37],
      ],
      { highway: 'primary', maxspeed: '60' },
    )
    .way(
      103,
      [
        [2.3, 6.38],
        [2.3, 7],
        [2.3, 7.5],
      ],
      { highway: 'primary', name: 'Route du Nord' },
    );

/** A road from Lomé to the border, and a station that the extract's margin takes from Benin. */
export const smallTogo = (): TestExtract =>
  borderRoad(new TestExtract())
    .node(11, [1.22, 6.13], { place: 'city', name: 'Lome' })
    .node(12, [1.23, 6.14], { amenity: 'fuel', name: 'Station du Port' })
    .node(13, [1.24, 6.15], { amenity: 'car_wash' })
    .node(14, [1.25, 6.16], { amenity: 'marketplace', name: 'Marché-Test' })
    .node(15, [1.64, 6.243], { amenity: 'fuel', name: 'Au-delà de la frontière' })
    .way(
      111,
      [
        [1.22, 6.13],
        [1.5, 6.3],
      ],
      { highway: 'trunk' },
    );

/** Imports files, URLs or invented extracts, and returns what the command printed. */
export async function runImport(
  { platform }: { platform: Platform },
  extracts: (string | TestExtract)[],
  options: Partial<OsmOptions> = {},
): Promise<string> {
  const sources = await Promise.all(
    extracts.map(async (it) =>
      typeof it === 'string' ? it : it.save(join(platform.dataDir, `${randomUUID()}.osm.pbf`)),
    ),
  );
  const lines: string[] = [];
  await importOsm(platform, { sources, say: (line) => lines.push(line), ...options });
  return lines.join('\n');
}

/** The offset at which each block of a PBF file ends. */
export function blockEnds(file: Buffer): number[] {
  const starts: number[] = [];
  for (let at = file.indexOf('OSMData'); at >= 0; at = file.indexOf('OSMData', at + 1)) {
    starts.push(at - 6);
  }
  return [...starts, file.length];
}
