const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** The wait before another try. It is spread out so that phones do not all return at once. */
export const backoffMs = (failures: number): number =>
  Math.min(LONGEST_MS, FIRST_MS * 2 ** failures) * (0.5 + Math.random() / 2);
