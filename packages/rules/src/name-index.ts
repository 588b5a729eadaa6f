import { distanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from './geo';
import { Lexicon } from './lexicon';
import { nameTails, queryTokens } from './names';
import type { Bounds } from './point-index';

/** Which comes first among equally good matches. */
export const STANDING = { town: 0, locality: 1, spot: 2 } as const;

export interface Named extends Point {
  name: string;
  /** Other words that find it, such as its brand. */
  aliases: string;
  /** Where it is. These words narrow a search (`total cotonou`) but find nothing alone. */
  surroundings: string;
  standing: number;
}

export interface NameHit {
  /** A position in the list that the index was built from. */
  entry: number;
  /** Lower is a better match. Comparable between indexes. */
  rank: number;
  distanceM: number;
}

/** Ranks start at these values; the standing is added. */
const MATCH = { exact: 0, start: 3, words: 5, slip: 8 } as const;
const MAX_TOKENS = 16;

type Spellings = (lexicon: Lexicon, token: string) => string[];
const asTyped: Spellings = (_lexicon, token) => [token];
const corrected: Spellings = (lexicon, token) => lexicon.corrections(token);

const sizeOf = (runs: Uint32Array[]): number => runs.reduce((sum, run) => sum + run.length, 0);

/**
 * Finds entries by name, whatever the accents, case and punctuation: by the whole name, its start,
 * the start of any words, or with one slip. The loops that run once per match use only typed
 * arrays, because Hermes has no JIT.
 */
export class NameIndex {
  private readonly wholeNames: Lexicon;
  private readonly words: Lexicon;
  private readonly surroundings: Lexicon;
  private readonly standings: Uint8Array;
  private readonly lats: Int32Array;
  private readonly lngs: Int32Array;

  constructor(private readonly entries: readonly Named[]) {
    const known = new Map<string, string[]>();
    const tailsOf = (text: string): string[] => {
      const tails = known.get(text) ?? nameTails(text);
      known.set(text, tails);
      return tails;
    };
    this.wholeNames = new Lexicon(entries.map(({ name }) => tailsOf(name).slice(0, 1)));
    this.words = new Lexicon(entries.map((e) => tailsOf(e.name).concat(tailsOf(e.aliases))));
    this.surroundings = new Lexicon(entries.map((e) => tailsOf(e.surroundings)));
    this.standings = Uint8Array.from(entries, ({ standing }) => standing);
    this.lats = Int32Array.from(entries, ({ lat }) => toGrid(lat));
    this.lngs = Int32Array.from(entries, ({ lng }) => toGrid(lng));
  }

  /** The best matches, and among equals the nearest. */
  search(query: string, near: Point, limit: number): NameHit[] {
    const hits: NameHit[] = [];
    for (const [match, runs] of this.matches(query)) {
      this.collect(match, runs, near, limit, hits);
      if (hits.length === limit) break;
    }
    return hits;
  }

  /** Every match, unordered. */
  all(query: string): number[] {
    const found = new Set<number>();
    for (const [, runs] of this.matches(query)) {
      for (const run of runs) for (const entry of run) found.add(entry);
    }
    return [...found];
  }

  /** Each quality of match, best first. The costlier ones are worked out only if asked for. */
  private *matches(query: string): Generator<[match: number, runs: Uint32Array[]]> {
    const tokens = queryTokens(query).slice(0, MAX_TOKENS);
    const key = tokens.join('');
    if (key === '') return;
    yield [MATCH.exact, [this.wholeNames.equalTo(key)]];
    yield [MATCH.start, [this.wholeNames.startingWith(key)]];
    const byWords = [this.words.startingWith(key)];
    if (tokens.length > 1) byWords.push(...this.withEvery(tokens, asTyped));
    yield [MATCH.words, byWords];
    // What matches as typed is no slip, and its near misses would only be noise.
    if (sizeOf(byWords) === 0) yield [MATCH.slip, this.withEvery(tokens, corrected)];
  }

  /** Entries that have every token, at least one of them in their name. */
  private withEvery(tokens: string[], spellings: Spellings): Uint32Array[] {
    const { words, surroundings } = this;
    const wanted = tokens.map((token) => {
      const named = spellings(words, token);
      const around = tokens.length > 1 ? spellings(surroundings, token) : [];
      const runs = [
        ...named.map((prefix) => words.startingWith(prefix)),
        ...around.map((prefix) => surroundings.startingWith(prefix)),
      ];
      return { named, around, runs };
    });
    const rarest = wanted.reduce((a, b) => (sizeOf(a.runs) <= sizeOf(b.runs) ? a : b));
    if (tokens.length === 1) return rarest.runs;
    const hasAll = (entry: number): boolean => {
      let inName = false;
      for (const { named, around } of wanted) {
        if (words.startsAny(entry, named)) inName = true;
        else if (!surroundings.startsAny(entry, around)) return false;
      }
      return inName;
    };
    return rarest.runs.map((run) => run.filter(hasAll));
  }

  /** Inserts matches into `hits`, which stays sorted, within `limit` and free of repeats. */
  private collect(
    match: number,
    runs: Uint32Array[],
    near: Point,
    limit: number,
    hits: NameHit[],
  ): void {
    const { standings, lats, lngs } = this;
    // After a few letters, the station down the road is likelier than a distant village.
    const lowest = match === MATCH.start ? STANDING.locality : STANDING.spot;
    // Once `hits` is full, what stands no better than its last and lies outside this box is out.
    let [worstStanding, south, north, west, east] = [STANDING.spot + 1, 0, 0, 0, 0];
    for (const run of runs) {
      for (let i = 0, end = run.length; i < end; i++) {
        const entry = run[i] as number;
        if ((standings[entry] as number) >= worstStanding) {
          const lat = lats[entry] as number;
          if (lat < south || lat > north) continue;
          const lng = lngs[entry] as number;
          if (lng < west || lng > east) continue;
        }
        const rank = match + Math.min(standings[entry] as number, lowest);
        const hit = { entry, rank, distanceM: distanceM(near, this.entries[entry] as Named) };
        let at = hits.length;
        while (at > 0 && compareHits(hit, hits[at - 1] as NameHit) < 0) at--;
        if (at === limit || hits.some((other) => other.entry === entry)) continue;
        hits.splice(at, 0, hit);
        if (hits.length > limit) hits.pop();
        const worst = hits[limit - 1];
        if (!worst) continue;
        worstStanding = worst.rank - match;
        ({ south, north, west, east } = boxAround(near, worst.distanceM));
      }
    }
  }
}

export const compareHits = (a: Omit<NameHit, 'entry'>, b: Omit<NameHit, 'entry'>): number =>
  a.rank - b.rank || a.distanceM - b.distanceM;

/** Degrees as whole numbers, which an interpreter compares without allocating. */
const toGrid = (degrees: number): number => Math.round(degrees * 1e5);

/** A box, in grid units, that holds every point within a distance. */
function boxAround({ lat, lng }: Point, metres: number): Bounds {
  const height = metres / METRES_PER_DEGREE + 1e-4;
  const narrowest = Math.cos(Math.min(90, Math.abs(lat) + height) * RADIANS_PER_DEGREE);
  const width = Math.min(360, height / narrowest);
  return {
    south: toGrid(lat - height),
    north: toGrid(lat + height),
    west: toGrid(lng - width),
    east: toGrid(lng + width),
  };
}
