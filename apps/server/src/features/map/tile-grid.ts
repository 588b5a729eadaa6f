import { RADIANS_PER_DEGREE } from '@carpool/rules/geo';
import type { Bounds } from '@carpool/rules/point-index';

/** A square of the web Mercator grid, counted from the north-west. */
export interface Tile {
  z: number;
  x: number;
  y: number;
}

const lngAt = (x: number, z: number): number => (x / 2 ** z) * 360 - 180;
const latAt = (y: number, z: number): number =>
  Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) / RADIANS_PER_DEGREE;

const xAt = (lng: number, z: number): number => Math.floor(((lng + 180) / 360) * 2 ** z);
const yAt = (lat: number, z: number): number =>
  Math.floor(((1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2) * 2 ** z);

/** `margin` is a share of the tile's width, added on each side. */
export const boundsOfTile = ({ z, x, y }: Tile, margin: number): Bounds => ({
  west: lngAt(x - margin, z),
  south: latAt(y + 1 + margin, z),
  east: lngAt(x + 1 + margin, z),
  north: latAt(y - margin, z),
});

export function tilesOver({ west, south, east, north }: Bounds, z: number): Tile[] {
  const tiles: Tile[] = [];
  for (let x = xAt(west, z); x <= xAt(east, z); x++) {
    for (let y = yAt(north, z); y <= yAt(south, z); y++) tiles.push({ z, x, y });
  }
  return tiles;
}
