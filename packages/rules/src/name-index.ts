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
    const taken = new Uint8Array(this.entries.length);
    for (const [match, runs] of this.matches(query)) {
      // After a few letters, the station down the road is likelier than a distant village.
      const lowest = match === MATCH.start ? STANDING.locality : STANDING.spot;
      this.collect(runs, taken, near, limit, hits, match, lowest);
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

  /** Inserts the entries not yet taken into `hits`, which stays sorted and within `limit`. */
  private collect(
    runs: Uint32Array[],
    taken: Uint8Array,
    near: Point,
    limit: number,
    hits: NameHit[],
    match: number,
    lowestStanding: number,
  ): void {
    const { standings, lats, lngs } = this;
    const [lat, lng] = [toGrid(near.lat), toGrid(near.lng)];
    // Once `hits` is full, what ranks no better than its last and lies outside this box is out.
    let [worstRank, latReach, lngReach] = [Infinity, 0, 0];
    for (const run of runs) {
      for (let i = 0, end = run.length; i < end; i++) {
        const entry = run[i] as number;
        if (taken[entry] === 1) continue;
        taken[entry] = 1;
        const standing = standings[entry] as number;
        const rank = match + (standing < lowestStanding ? standing : lowestStanding);
        if (rank > worstRank) continue;
        if (rank === worstRank) {
          const north = (lats[entry] as number) - lat;
          if (north > latReach || north < -latReach) continue;
          const east = (lngs[entry] as number) - lng;
          if (east > lngReach || east < -lngReach) continue;
        }
        const hit = { entry, rank, distanceM: distanceM(near, this.entries[entry] as Named) };
        let at = hits.length;
        while (at > 0 && compareHits(hit, hits[at - 1] as NameHit) < 0) at--;
        hits.splice(at, 0, hit);
        if (hits.length < limit) continue;
        hits.length = limit;
        const worst = hits[limit - 1] as NameHit;
        worstRank = worst.rank;
        [latReach, lngReach] = reachOf(near, worst.distanceM);
      }
    }
  }
}

export const compareHits = (a: Omit<NameHit, 'entry'>, b: Omit<NameHit, 'entry'>): number =>
  a.rank - b.rank || a.distanceM - b.distanceM;

/** Degrees as whole numbers, which an interpreter compares without allocating. */
const toGrid = (degrees: number): number => Math.round(degrees * 1e5);

/** Half the sides of a box, in grid units, that holds every point within a distance. */
function reachOf(centre: Point, metres: number): [lat: number, lng: number] {
  const lat = metres / METRES_PER_DEGREE;
  const narrowest = Math.cos(Math.min(90, Math.abs(centre.lat) + lat) * RADIANS_PER_DEGREE);
  return [toGrid(lat) + 2, toGrid(Math.min(360, lat / narrowest)) + 2];
}
