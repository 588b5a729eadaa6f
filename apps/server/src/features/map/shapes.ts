import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MAX_TILE_ZOOM } from '@carpool/contract/map/endpoints';
import type { LngLat } from '@carpool/rules/geo';
import { boundsOf } from '@carpool/rules/polygon';
import { decodePolyline, encodePolyline } from '@carpool/rules/polyline';
import { tilesOver, type Tile } from './tile-grid';

/** A road or a stretch of water, to be drawn. */
export interface Shape {
  kind: 'major' | 'main' | 'link' | 'street' | 'water';
  name?: string;
  /** The furthest zoom level at which it shows. */
  minZoom: number;
  /** A road's one line, or the rings of the water. */
  lines: LngLat[][];
}

type PackedShape = Omit<Shape, 'lines'> & { lines: string[] };

/** Part of the folder's name, so that a later format is simply not found by this code. */
const FOLDER = 'shapes-v1';
const OVERVIEW = 'overview';

const nameOf = ({ x, y }: Tile): string => `${x}-${y}`;

/**
 * Servers keep the overview in memory. Streets are most of a country and show only on the closest
 * tiles, so each such tile has a file of its own.
 */
export async function writeShapes(editionFolder: string, shapes: Iterable<Shape>): Promise<void> {
  const files = new Map<string, string[]>();
  for (const { lines, ...shape } of shapes) {
    const text = JSON.stringify({ ...shape, lines: lines.map((line) => encodePolyline(line)) });
    const isDetail = shape.minZoom >= MAX_TILE_ZOOM;
    const names = isDetail
      ? tilesOver(boundsOf(lines.flat()), MAX_TILE_ZOOM).map(nameOf)
      : [OVERVIEW];
    for (const name of names) if (!files.get(name)?.push(text)) files.set(name, [text]);
  }
  await mkdir(join(editionFolder, FOLDER));
  for (const [name, texts] of files) {
    await writeFile(join(editionFolder, FOLDER, `${name}.json`), `[${texts.join()}]`);
  }
}

/** The overview, or the details of one of the closest tiles. */
export async function readShapes(editionFolder: string, tile?: Tile): Promise<Shape[]> {
  const path = join(editionFolder, FOLDER, `${tile ? nameOf(tile) : OVERVIEW}.json`);
  const text = await readFile(path, 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return '[]';
    throw error;
  });
  return (JSON.parse(text) as PackedShape[]).map((shape) => ({
    ...shape,
    lines: shape.lines.map((line) => decodePolyline(line)),
  }));
}
