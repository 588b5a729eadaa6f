const SHORTEST_WORD_WITH_A_SLIP = 5;
const AFTER_EVERY_LETTER = '\uffff';

/** Finds numbered entries by the start of their terms. */
export class Lexicon {
  private readonly terms: string[];
  /** The entries of term `t` are `entries[offsets[t]]` up to `entries[offsets[t + 1]]`. */
  private readonly offsets: Uint32Array;
  private readonly entries: Uint32Array;

  constructor(private readonly termsOfEntries: readonly (readonly string[])[]) {
    const byTerm = new Map<string, number[]>();
    let count = 0;
    termsOfEntries.forEach((terms, entry) => {
      for (const term of terms) {
        const entries = byTerm.get(term);
        if (entries) entries.push(entry);
        else byTerm.set(term, [entry]);
      }
      count += terms.length;
    });
    this.terms = [...byTerm.keys()].sort();
    this.offsets = new Uint32Array(this.terms.length + 1);
    this.entries = new Uint32Array(count);
    let offset = 0;
    this.terms.forEach((term, t) => {
      for (const entry of byTerm.get(term) ?? []) this.entries[offset++] = entry;
      this.offsets[t + 1] = offset;
    });
  }

  equalTo(term: string): Uint32Array {
    const t = this.firstFrom(term);
    return this.entriesOf(t, this.terms[t] === term ? t + 1 : t);
  }

  startingWith(prefix: string): Uint32Array {
    const first = this.firstFrom(prefix);
    return this.entriesOf(first, this.firstFrom(prefix + AFTER_EVERY_LETTER, first));
  }

  startsAny(entry: number, prefixes: readonly string[]): boolean {
    const terms = this.termsOfEntries[entry] ?? [];
    return prefixes.some((prefix) => terms.some((term) => term.startsWith(prefix)));
  }

  /** The starts of terms that a long word could be, with one wrong, extra, missing or swapped letter. */
  corrections(typed: string): string[] {
    if (typed.length < SHORTEST_WORD_WITH_A_SLIP) return [typed];
    const found = new Set<string>();
    const attempt = (prefix: string, from: number, to: number): void => {
      if (this.terms[this.firstFrom(prefix, from, to)]?.startsWith(prefix)) found.add(prefix);
    };
    // The slip is at `i`, so the terms in question are those that start with what precedes it.
    for (let i = 0, first = 0, end = this.terms.length; i < typed.length && first < end; i++) {
      const head = typed.slice(0, i);
      const here = typed.charAt(i);
      const rest = typed.slice(i + 1);
      attempt(head + rest, first, end);
      if (rest === '') break;
      attempt(head + rest.charAt(0) + here + rest.slice(1), first, end);
      // Only letters that really follow the head in some term are worth trying.
      for (let t = this.terms[first] === head ? first + 1 : first; t < end;) {
        const stem = (this.terms[t] as string).slice(0, i + 1);
        const next = this.firstFrom(stem + AFTER_EVERY_LETTER, t, end);
        if (stem[i] !== here) attempt(stem + rest, t, next);
        attempt(stem + here + rest, t, next);
        t = next;
      }
      first = this.firstFrom(head + here, first, end);
      end = this.firstFrom(head + here + AFTER_EVERY_LETTER, first, end);
    }
    return [...found];
  }

  private entriesOf(firstTerm: number, endTerm: number): Uint32Array {
    return this.entries.subarray(this.offsets[firstTerm], this.offsets[endTerm]);
  }

  /** The position of the first term that does not sort before `text`. */
  private firstFrom(text: string, low = 0, high = this.terms.length): number {
    const { terms } = this;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((terms[middle] as string) < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
