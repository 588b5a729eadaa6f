import { distanceM, METRES_PER_DEGREE, RADIANS_PER_DEGREE, type Point } from './geo';
import { Lexicon } from './lexicon';
import { nameTails, queryTokens } from './names';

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
const corrected: Spellings = (lexicon, token) =>
  lexicon.startingWith(token).length > 0 ? [token] : lexicon.corrections(token);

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
    const nearLat = toGrid(near.lat);
    const nearLng = toGrid(near.lng);
    // Once `hits` is full, what stands no better than its last and lies beyond this reach is out.
    let worstStanding = STANDING.spot + 1;
    let reach = 0;
    for (const run of runs) {
      for (let i = 0, end = run.length; i < end; i++) {
        const entry = run[i] as number;
        const standing = standings[entry] as number;
        if (standing >= worstStanding) {
          const north = (lats[entry] as number) - nearLat;
          if (north > reach || -north > reach) continue;
          const east = (lngs[entry] as number) - nearLng;
          if (east > reach || -east > reach) continue;
        }
        const rank = match + (standing < lowest ? standing : lowest);
        const hit = { entry, rank, distanceM: distanceM(near, this.entries[entry] as Named) };
        const worst = insert(hits, hit, limit);
        if (!worst) continue;
        worstStanding = worst.rank - match;
        reach = reachOf(near, worst.distanceM);
      }
    }
  }
}

/** Puts a hit in its place, unless it is too poor or already there. Returns the last of a full list. */
function insert(hits: NameHit[], hit: NameHit, limit: number): NameHit | undefined {
  let at = hits.length;
  while (at > 0 && compareHits(hit, hits[at - 1] as NameHit) < 0) at--;
  if (at === limit) return undefined;
  for (let i = 0; i < at; i++) if ((hits[i] as NameHit).entry === hit.entry) return undefined;
  for (let i = Math.min(hits.length, limit - 1); i > at; i--) hits[i] = hits[i - 1] as NameHit;
  hits[at] = hit;
  return hits[limit - 1];
}

export const compareHits = (a: Omit<NameHit, 'entry'>, b: Omit<NameHit, 'entry'>): number =>
  a.rank - b.rank || a.distanceM - b.distanceM;

/** Degrees as whole numbers, which an interpreter compares without allocating. */
const toGrid = (degrees: number): number => Math.round(degrees * 1e5);

/** Half the side of a square, in grid units, that holds every point within a distance. */
function reachOf(centre: Point, metres: number): number {
  const degrees = metres / METRES_PER_DEGREE + 1e-4;
  const narrowest = Math.cos(Math.min(90, Math.abs(centre.lat) + degrees) * RADIANS_PER_DEGREE);
  return toGrid(Math.min(360, degrees / narrowest));
}
