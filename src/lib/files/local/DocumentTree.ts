import type { DocumentOperations, NativeDocument } from './DirectoryAccess';
import type { DocumentBackups } from './DocumentBackups';
import { DocumentIndex } from './DocumentIndex';
import { createCodedError } from './nativeErrors';

const CONTROL_CHARACTERS = String.fromCharCode(...Array.from({ length: 31 }, (_, index) => index + 1), 0x7f);

/** The characters that Android's shared storage replaces with an underscore. */
export const RESERVED_CHARACTERS = `"*:<>?\\|${CONTROL_CHARACTERS}`;

function assertValidName(name: string): void {
  if ([...name].some((character) => RESERVED_CHARACTERS.includes(character))) {
    throw createCodedError('EILSEQ', 'Names in this folder cannot contain " * : < > ? \\ |');
  }
}

/** Gives the documents of one provider exact names: a call fails rather than accept another name. */
export class DocumentTree {
  private readonly native: DocumentOperations;
  private readonly index: DocumentIndex;

  constructor(native: DocumentOperations, backups: DocumentBackups) {
    this.native = native;
    this.index = new DocumentIndex((directoryUri) => backups.listRecoveredDocuments(directoryUri));
  }

  listDocuments(directoryUri: string): Promise<NativeDocument[]> {
    return this.index.listDocuments(directoryUri);
  }

  /** Follows `segments` down from `rootUri` through cached listings. */
  async getDirectoryUri(rootUri: string, segments: string[]): Promise<string> {
    let uri = rootUri;
    for (const name of segments) {
      const document = (await this.index.findDocument(uri, name)) ?? (await this.findAfterRefresh(uri, name));
      if (document?.kind !== 'dir') throw createCodedError('ENOENT', `No folder named ${name}`);
      uri = document.uri;
    }
    return uri;
  }

  /** A hit is confirmed with the provider, so its metadata is current. A miss comes from the cached listing. */
  async findDocument(directoryUri: string, name: string): Promise<NativeDocument | undefined> {
    const cached = await this.index.findDocument(directoryUri, name);
    if (!cached) return undefined;
    // Providers report a missing document with various exceptions, so a new listing decides.
    const current = await this.native.statDocument(cached.uri).catch(() => undefined);
    return current?.name === cached.name ? current : this.findAfterRefresh(directoryUri, name);
  }

  private async findAfterRefresh(directoryUri: string, name: string): Promise<NativeDocument | undefined> {
    await this.index.listDocuments(directoryUri);
    return this.index.findDocument(directoryUri, name);
  }

  async createDocument(directoryUri: string, name: string, isDirectory: boolean): Promise<NativeDocument> {
    await this.assertAvailableName(directoryUri, name);
    const document = await this.native.createDocument(directoryUri, name, isDirectory);
    if (document.name !== name) {
      // On a collision a provider may return the existing document, so only an empty one is deleted.
      if (await this.isDocumentEmpty(document)) await this.native.deleteDocument(document.uri);
      throw await this.getRefusalError(directoryUri, name);
    }
    this.index.addDocument(directoryUri, document);
    return document;
  }

  async renameDocument(
    directoryUri: string,
    document: NativeDocument,
    name: string,
  ): Promise<NativeDocument> {
    await this.assertAvailableName(directoryUri, name);
    const renamed = await this.requestRename(directoryUri, document, name);
    if (renamed.name !== name) {
      if (renamed.name !== document.name) await this.requestRename(directoryUri, renamed, document.name);
      throw await this.getRefusalError(directoryUri, name);
    }
    // The URIs below a renamed directory may have changed.
    if (document.kind === 'dir') this.index.clearListings();
    this.index.removeDocument(directoryUri, document);
    this.index.addDocument(directoryUri, renamed);
    return renamed;
  }

  /** Fails with ENOTEMPTY for a directory with content, which the provider would delete recursively. */
  async deleteDocument(directoryUri: string, document: NativeDocument): Promise<void> {
    if (document.kind === 'dir' && !(await this.isDocumentEmpty(document))) {
      throw createCodedError('ENOTEMPTY', 'The folder is not empty');
    }
    await this.native.deleteDocument(document.uri);
    this.index.removeDocument(directoryUri, document);
  }

  private async isDocumentEmpty({ kind, size, uri }: NativeDocument): Promise<boolean> {
    return kind === 'dir' ? (await this.index.listDocuments(uri)).length === 0 : size === 0;
  }

  /** A provider can report a failure after it has renamed the document, so a new listing decides. */
  private async requestRename(
    directoryUri: string,
    document: NativeDocument,
    name: string,
  ): Promise<NativeDocument> {
    try {
      return await this.native.renameDocument(document.uri, name);
    } catch (error) {
      const documents = await this.index.listDocuments(directoryUri);
      const renamed = documents.find((candidate) => candidate.name === name);
      if (!renamed || documents.some((candidate) => candidate.name === document.name)) throw error;
      return renamed;
    }
  }

  private async assertAvailableName(directoryUri: string, name: string): Promise<void> {
    assertValidName(name);
    if (await this.findDocument(directoryUri, name)) throw createCodedError('EEXIST', 'The name is in use');
  }

  /** Returns the reason why the provider substituted another name for `name`. */
  private async getRefusalError(directoryUri: string, name: string): Promise<Error> {
    return (await this.findAfterRefresh(directoryUri, name))
      ? createCodedError('EEXIST', 'The name is in use')
      : createCodedError('EILSEQ', 'The storage provider does not accept this name');
  }
}
