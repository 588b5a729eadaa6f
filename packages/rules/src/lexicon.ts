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
    const attempt = (prefix: string, from: number): void => {
      if (this.terms[this.firstFrom(prefix, from)]?.startsWith(prefix)) found.add(prefix);
    };
    for (let i = 0; i < typed.length; i++) {
      const head = typed.slice(0, i);
      const [here, rest] = [typed.charAt(i), typed.slice(i + 1)];
      let t = this.firstFrom(head);
      attempt(head + rest, t);
      if (rest === '') break;
      attempt(head + rest.charAt(0) + here + rest.slice(1), t);
      // Only letters that really follow the head in some term are worth trying.
      if (this.terms[t] === head) t++;
      for (let term = this.terms[t]; term?.startsWith(head); term = this.terms[t]) {
        const stem = term.slice(0, i + 1);
        if (term[i] !== here) attempt(stem + rest, t);
        attempt(stem + here + rest, t);
        t = this.firstFrom(stem + AFTER_EVERY_LETTER, t);
      }
    }
    return [...found];
  }

  private entriesOf(firstTerm: number, endTerm: number): Uint32Array {
    return this.entries.subarray(this.offsets[firstTerm], this.offsets[endTerm]);
  }

  /** The position of the first term that does not sort before `text`. */
  private firstFrom(text: string, low = 0): number {
    const { terms } = this;
    let high = terms.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((terms[middle] as string) < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
