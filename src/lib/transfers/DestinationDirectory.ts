import { findEntry } from '../files/entryLookup';
import type { FileEntry, FileSystem, NameRules } from '../files/FileSystem';
import { joinPath } from '../files/paths';
import type { TreeNode } from '../files/walkTree';
import { addHashSuffix, addNameSuffix, replaceReservedCharacters } from './destinationNames';

/** A directory that receives entries. It knows which names are taken, and gives each source its own. */
export class DestinationDirectory {
  /** By `foldName`. Null if the directory was not listed, so that each lookup is a `stat`. */
  private readonly entries: Map<string, FileEntry> | null;
  private readonly claimedKeys = new Set<string>();
  private readonly mappedNames = new Map<string, string>();

  /** `sources` must be in the same order in every run, because the first of two colliding names stays. */
  constructor(
    private readonly fileSystem: FileSystem,
    readonly path: string,
    private readonly rules: NameRules,
    listing: FileEntry[] | null,
    sources: readonly TreeNode[],
  ) {
    this.entries = listing && new Map(listing.map((entry) => [this.foldName(entry.name), entry]));
    for (const source of sources) this.claimName(source);
  }

  /** Returns the name that stands for `sourceName` under the name rules of this directory. */
  getMappedName(sourceName: string): string {
    return this.mappedNames.get(sourceName) ?? sourceName;
  }

  getPath(name: string): string {
    return joinPath(this.path, name);
  }

  async findEntry(name: string): Promise<FileEntry | null> {
    if (!this.entries) return findEntry(this.fileSystem, this.getPath(name));
    return this.entries.get(this.foldName(name)) ?? null;
  }

  /** Returns the first of "name (1)", "name (2)", … that neither exists nor belongs to another source. */
  async claimNumberedName(name: string, isDirectory: boolean): Promise<string> {
    for (let number = 1; ; number += 1) {
      const candidate = addNameSuffix(name, number, isDirectory);
      const key = this.foldName(candidate);
      if (this.claimedKeys.has(key)) continue;
      this.claimedKeys.add(key);
      if (!(await this.findEntry(candidate))) return candidate;
    }
  }

  private claimName({ name: sourceName, entry }: TreeNode): void {
    let name = replaceReservedCharacters(sourceName, this.rules.reservedCharacters);
    const key = this.foldName(name);
    const existingName = this.entries?.get(key)?.name ?? name;
    if (this.claimedKeys.has(key) || existingName !== name) {
      name = addHashSuffix(name, sourceName, entry.kind === 'dir');
    }
    this.claimedKeys.add(this.foldName(name));
    if (name !== sourceName) this.mappedNames.set(sourceName, name);
  }

  private foldName(name: string): string {
    return this.rules.isCaseSensitive ? name : name.toLowerCase();
  }
}
