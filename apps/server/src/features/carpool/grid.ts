import type { Course } from '@carpool/rules/carpool/course';
import { NEAR_M } from '@carpool/rules/carpool/match';
import { METRES_PER_DEGREE, type Point } from '@carpool/rules/geo';

/** Trip alerts store their cells, so a new size needs a migration. */
const CELLS_PER_DEGREE = 5;
/** The widest radius in degrees, with room for a degree of longitude to shrink up to 17° north. */
const REACH = (NEAR_M.max / METRES_PER_DEGREE) * 1.05;
const cellKey = (column: number, row: number): number => column * 4096 + row;
const cellOf = (degrees: number): number => Math.floor(degrees * CELLS_PER_DEGREE);

export const cellAt = ({ lng, lat }: Point): number => cellKey(cellOf(lng), cellOf(lat));

/** Every cell from which a passenger could be near the course, at the widest radius. */
export function cellsInReach({ points, boxes }: Course): Set<number> {
  const parts = points.map(({ lng, lat }) => Float32Array.of(lng, lat, lng, lat));
  for (let i = 0; i < boxes.length; i += 4) parts.push(boxes.slice(i, i + 4));
  const cells = new Set<number>();
  for (const [west = 0, south = 0, east = 0, north = 0] of parts) {
    for (let column = cellOf(west - REACH); column <= cellOf(east + REACH); column++) {
      for (let row = cellOf(south - REACH); row <= cellOf(north + REACH); row++) {
        cells.add(cellKey(column, row));
      }
    }
  }
  return cells;
}
