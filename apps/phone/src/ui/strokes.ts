import type { ColorRole } from '@carpool/contract/palette';

/** One shape of a drawing: flat paint inside an ink outline. */
export interface Stroke {
  d: string;
  fill?: ColorRole;
  /** The outline's colour, ink unless given. */
  line?: ColorRole;
  /** The outline's width; 0 for none. */
  width?: number;
}

export interface Picture {
  width: number;
  height: number;
  strokes: readonly Stroke[];
}

/** A stroke as SVG attributes. */
export function attributesOf(
  { d, fill, line = 'onPaint', width = 2.5 }: Stroke,
  colors: Record<ColorRole, string>,
): { d: string; fill: string; stroke: string; strokeWidth: number } {
  return { d, fill: fill ? colors[fill] : 'none', stroke: colors[line], strokeWidth: width };
}
