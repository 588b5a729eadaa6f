import type { LngLat } from '@carpool/rules/geo';
import { angleBetweenDeg, bearingDeg } from '@carpool/rules/line';
import { lineOf, vertexOf, type Way } from './extract';

interface End {
  way: Way;
  atStart: boolean;
}

const nodeAt = ({ way, atStart }: End): number => way.refs.at(atStart ? 0 : -1) ?? 0;

/** The direction in which a way leaves one of its ends. */
function bearingFrom({ way, atStart }: End): number {
  const last = way.refs.length - 1;
  return bearingDeg(vertexOf(way, atStart ? 0 : last), vertexOf(way, atStart ? 1 : last - 1));
}

/** Joins ways end to end into long lines, going straightest on at each junction. */
export function chainWays(ways: Way[], sharpestTurnDeg: number): LngLat[][] {
  const endsAt = new Map<number, End[]>();
  for (const end of ways.flatMap((way) => [true, false].map((atStart) => ({ way, atStart })))) {
    if (!endsAt.get(nodeAt(end))?.push(end)) endsAt.set(nodeAt(end), [end]);
  }
  const taken = new Set<Way>();

  /** The vertices that follow an end, going outwards. */
  function follow(from: End): LngLat[] {
    const parts: LngLat[][] = [];
    for (let end = from; ;) {
      const turnDeg = (next: End): number =>
        180 - angleBetweenDeg(bearingFrom(end), bearingFrom(next));
      const [next] = (endsAt.get(nodeAt(end)) ?? [])
        .filter((other) => !taken.has(other.way) && turnDeg(other) <= sharpestTurnDeg)
        .sort((a, b) => turnDeg(a) - turnDeg(b));
      if (!next) return parts.flat();
      taken.add(next.way);
      parts.push((next.atStart ? lineOf(next.way) : lineOf(next.way).reverse()).slice(1));
      end = { way: next.way, atStart: !next.atStart };
    }
  }

  return ways.flatMap((way) => {
    if (taken.has(way)) return [];
    taken.add(way);
    const before = follow({ way, atStart: true }).reverse();
    return [before.concat(lineOf(way), follow({ way, atStart: false }))];
  });
}

/** Chains the ways that have the same key, and only those. */
export function chainBy<Key>(
  ways: Way[],
  keyOf: (way: Way) => Key,
): { key: Key; line: LngLat[] }[] {
  const groups = new Map<string | undefined, { key: Key; members: Way[] }>();
  for (const way of ways) {
    const key = keyOf(way);
    const text = JSON.stringify(key);
    if (!groups.get(text)?.members.push(way)) groups.set(text, { key, members: [way] });
  }
  return [...groups.values()].flatMap(({ key, members }) =>
    chainWays(members, 60).map((line) => ({ key, line })),
  );
}
