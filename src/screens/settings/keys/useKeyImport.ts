import { useEffect, useRef, useState } from 'react';

import { useServices, useStores } from '@/hooks/useApp';
import { getErrorMessage, throwIfAborted } from '@/lib/errors';
import { KeyError, type KeyMaterial } from '@/lib/keys/KeyOperations';
import { MAX_NAME_LENGTH, type SshKey } from '@/lib/storage/records';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';

export type KeyImportStatus =
  | { type: 'idle' }
  | { type: 'running'; percent: number }
  | { type: 'wrongPassphrase' | 'failed'; message: string };

export interface KeyImportRequest {
  text: string;
  fileName?: string;
  /** Empty to derive one. */
  label: string;
  passphrase: string;
}

interface KeyImport {
  status: KeyImportStatus;
  /** True once an attempt has found the key to be encrypted. */
  isPassphraseRequired: boolean;
  /** Resolves with null unless the key was added. */
  importKey: (request: KeyImportRequest) => Promise<SshKey | null>;
  cancelImport: () => void;
  /** Forgets what earlier attempts found, for a different key. */
  resetImport: () => void;
}

function chooseLabel({ label, fileName }: KeyImportRequest, material: KeyMaterial, keys: SshKey[]): string {
  const savedLabel = keys.find(({ fingerprint }) => fingerprint === material.fingerprint)?.label;
  const comment = escapeControlCharacters(material.publicKey.split(' ').slice(2).join(' '));
  return (label.trim() || savedLabel || fileName || comment || 'Imported key').slice(0, MAX_NAME_LENGTH);
}

export function useKeyImport(): KeyImport {
  const { keyOperations } = useServices();
  const { keys } = useStores();
  const [status, setStatus] = useState<KeyImportStatus>({ type: 'idle' });
  const [isPassphraseRequired, setIsPassphraseRequired] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportFailure(error: unknown): void {
    const reason = error instanceof KeyError ? error.reason : undefined;
    if (reason === 'passphraseRequired') {
      setIsPassphraseRequired(true);
      setStatus({ type: 'idle' });
    } else {
      setStatus({ type: reason === 'wrongPassphrase' ? reason : 'failed', message: getErrorMessage(error) });
    }
  }

  async function importKey(request: KeyImportRequest): Promise<SshKey | null> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus({ type: 'running', percent: 0 });
    try {
      const material = await keyOperations.importKey(request.text, request.passphrase || undefined, {
        signal,
        onProgress: (fraction) => setStatus({ type: 'running', percent: fraction * 100 }),
      });
      throwIfAborted(signal);
      return await keys.getState().addKey(chooseLabel(request, material, keys.getState().keys), material);
    } catch (error) {
      if (!signal.aborted) reportFailure(error);
      return null;
    }
  }

  function cancelImport(): void {
    controllerRef.current?.abort();
    setStatus({ type: 'idle' });
  }

  function resetImport(): void {
    cancelImport();
    setIsPassphraseRequired(false);
  }

  return { status, isPassphraseRequired, importKey, cancelImport, resetImport };
}
