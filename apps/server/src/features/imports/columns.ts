import { nameKey } from '@carpool/rules/names';
import { Problem } from './problems';

/** Each field's headings as `nameKey` writes them, the surest first. */
export type Headings<Field extends string> = Record<Field, readonly string[]>;

export interface Columns<Field extends string> {
  /** Where each recognised field is among the headings. */
  positions: Map<Field, number>;
  ignored: string[];
}

/** `Latitude (°) *` gives `latitude`. */
const keyOf = (heading: string): string => nameKey(heading.slice(0, 100).replace(/\(.*\)/, ''));

export function recognise<Field extends string>(
  headings: string[],
  known: Headings<Field>,
): Columns<Field> {
  const keys = headings.map(keyOf);
  const positions = new Map<Field, number>();
  for (const field of Object.keys(known) as Field[]) {
    const key = known[field].find((candidate) => keys.includes(candidate));
    if (key) positions.set(field, keys.indexOf(key));
  }
  const used = [...positions.values()];
  return { positions, ignored: headings.filter((it, i) => it.trim() !== '' && !used.includes(i)) };
}

/** Two columns of one name leave no way to tell which is meant. */
export function refuseTwins(headings: string[], { positions }: Columns<string>, row: number): void {
  const keys = headings.map(keyOf);
  for (const position of positions.values()) {
    const twin = keys.indexOf(keys[position] ?? '', position + 1);
    if (twin >= 0) throw new Problem('duplicate_column', { row, column: headings[twin] });
  }
}
