import type { NativeDocument } from './DirectoryAccess';
import { createCodedError } from './nativeErrors';

const MIN_LIFETIME_MS = 2000;
/** The query time includes any period in which the app was suspended. */
const MAX_LIFETIME_MS = 60_000;
/** A listing stays valid for this multiple of its query time, which bounds the share of time spent on queries. */
const LIFETIME_FACTOR = 20;

/** Keyed by lower-case name. A provider may hold several documents under one key. */
type DocumentsByName = Map<string, NativeDocument[]>;

type ListDocuments = (directoryUri: string) => Promise<NativeDocument[]>;

interface Listing {
  documents: Promise<DocumentsByName>;
  expiresAt: number;
}

function insertDocument(documents: DocumentsByName, document: NativeDocument): void {
  const key = document.name.toLowerCase();
  const others = documents.get(key)?.filter(({ uri }) => uri !== document.uri) ?? [];
  documents.set(key, [...others, document]);
}

/**
 * Maps names to documents. The Storage Access Framework has no lookup by name, so each directory
 * is listed once, and the listing is then kept current with this app's own changes until it expires.
 */
export class DocumentIndex {
  private readonly queryDocuments: ListDocuments;
  private readonly listings = new Map<string, Listing>();

  constructor(queryDocuments: ListDocuments) {
    this.queryDocuments = queryDocuments;
  }

  /** Queries the provider, and replaces the cached listing of `directoryUri`. */
  async listDocuments(directoryUri: string): Promise<NativeDocument[]> {
    return [...(await this.loadListing(directoryUri).documents).values()].flat();
  }

  /** Prefers an exact match to one that differs in case. Rejects if several documents have exactly `name`. */
  async findDocument(directoryUri: string, name: string): Promise<NativeDocument | undefined> {
    const cached = this.listings.get(directoryUri);
    const listing = cached && cached.expiresAt > Date.now() ? cached : this.loadListing(directoryUri);
    const candidates = (await listing.documents).get(name.toLowerCase()) ?? [];
    const exactMatches = candidates.filter((document) => document.name === name);
    if (exactMatches.length > 1) throw createCodedError('EILSEQ', 'Several files have this name');
    return exactMatches[0] ?? candidates[0];
  }

  addDocument(directoryUri: string, document: NativeDocument): void {
    this.listings.delete(document.uri);
    this.updateListing(directoryUri, (documents) => insertDocument(documents, document));
  }

  removeDocument(directoryUri: string, document: NativeDocument): void {
    this.updateListing(directoryUri, (documents) => {
      const key = document.name.toLowerCase();
      documents.set(key, documents.get(key)?.filter(({ uri }) => uri !== document.uri) ?? []);
    });
  }

  clearListings(): void {
    this.listings.clear();
  }

  /** A query in flight may predate the change, so `update` is applied to its result as well. */
  private updateListing(directoryUri: string, update: (documents: DocumentsByName) => void): void {
    // A failed query is reported to the caller that started it.
    this.listings.get(directoryUri)?.documents.then(update, () => {});
  }

  private loadListing(directoryUri: string): Listing {
    const startedAt = Date.now();
    for (const [uri, { expiresAt }] of this.listings) {
      if (expiresAt <= startedAt) this.listings.delete(uri);
    }
    const listing: Listing = {
      expiresAt: Infinity,
      documents: this.queryDocuments(directoryUri).then(
        (rows) => {
          const documents: DocumentsByName = new Map();
          for (const row of rows) insertDocument(documents, row);
          const now = Date.now();
          const lifetimeMs = Math.max(MIN_LIFETIME_MS, (now - startedAt) * LIFETIME_FACTOR);
          listing.expiresAt = now + Math.min(lifetimeMs, MAX_LIFETIME_MS);
          return documents;
        },
        (error: unknown) => {
          listing.expiresAt = 0;
          throw error;
        },
      ),
    };
    this.listings.set(directoryUri, listing);
    return listing;
  }
}
