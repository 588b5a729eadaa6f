import type { Point } from '@carpool/rules/geo';
import { offsetOf, pointAt, type Offset, type Size, type Viewport } from './viewport';

/**
 * Sets pins that would cover each other side by side, each at its own height, so that all can be
 * read and tapped. Zooming in brings them back to their true spots.
 */
export function spreadApart<T extends Point>(pins: T[], viewport: Viewport, size: Size): T[] {
  const rows: (Offset & { pin: T })[][] = [];
  const fromTheLeft = pins
    .map((pin) => ({ pin, ...offsetOf(pin, viewport) }))
    .sort((a, b) => a.x - b.x);
  for (const next of fromTheLeft) {
    const covers = ({ x, y }: Offset): boolean =>
      next.x - x < size.width && Math.abs(next.y - y) < size.height;
    const row = rows.find((members) => members.some(covers));
    if (row) row.push(next);
    else rows.push([next]);
  }
  return rows.flatMap((row) => {
    if (row.length === 1) return row.map(({ pin }) => pin);
    const middle = row.reduce((sum, { x }) => sum + x, 0) / row.length;
    return row.map(({ pin, y }, index) => {
      const x = middle + (index - (row.length - 1) / 2) * size.width;
      return { ...pin, ...pointAt({ x, y }, viewport) };
    });
  });
}
