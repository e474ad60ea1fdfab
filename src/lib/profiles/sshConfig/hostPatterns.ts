export function isWildcardPattern(pattern: string): boolean {
  return pattern.includes('*') || pattern.includes('?');
}

/** Matches `*` and `?`, case-sensitively as ssh does. A regular expression could backtrack exponentially. */
export function matchesPattern(name: string, pattern: string): boolean {
  let nameIndex = 0;
  let patternIndex = 0;
  let starIndex = -1;
  let starEndIndex = 0;
  while (nameIndex < name.length) {
    if (pattern[patternIndex] === '*') {
      starIndex = patternIndex;
      starEndIndex = nameIndex;
      patternIndex += 1;
    } else if (pattern[patternIndex] === '?' || pattern[patternIndex] === name[nameIndex]) {
      patternIndex += 1;
      nameIndex += 1;
    } else if (starIndex !== -1) {
      starEndIndex += 1;
      nameIndex = starEndIndex;
      patternIndex = starIndex + 1;
    } else {
      return false;
    }
  }
  while (pattern[patternIndex] === '*') patternIndex += 1;
  return patternIndex === pattern.length;
}

/** Files each pattern under its literal text, prefix or suffix, so that a lookup does not visit them all. */
export class PatternIndex<Value> {
  private readonly buckets = new Map<string, { pattern: string; value: Value }[]>();
  private readonly prefixLengths = new Set<number>();
  private readonly suffixLengths = new Set<number>();

  add(pattern: string, value: Value): void {
    const key = this.registerKey(pattern);
    const bucket = this.buckets.get(key) ?? [];
    bucket.push({ pattern, value });
    this.buckets.set(key, bucket);
  }

  /** Returns a superset of the patterns that match `name`. */
  findCandidates(name: string): { pattern: string; value: Value }[] {
    const keys = [name];
    for (const length of this.prefixLengths) keys.push(`${name.slice(0, length)}*`);
    for (const length of this.suffixLengths) keys.push(`*${name.slice(-length)}`);
    return keys.flatMap((key) => this.buckets.get(key) ?? []);
  }

  private registerKey(pattern: string): string {
    if (!isWildcardPattern(pattern)) return pattern;
    const literals = pattern.split(/[*?]/);
    const prefix = literals[0] ?? '';
    const suffix = literals[literals.length - 1] ?? '';
    if (prefix.length >= suffix.length) {
      this.prefixLengths.add(prefix.length);
      return `${prefix}*`;
    }
    this.suffixLengths.add(suffix.length);
    return `*${suffix}`;
  }
}
