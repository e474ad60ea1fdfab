import { useEffect, useState } from 'react';

import { type ConnError, toConnError } from '@/lib/errors';
import { loadViewedFile, type ViewedFile } from '@/lib/files/loadViewedFile';
import type { Side } from '@/stores/workspace/paneStore';
import type { Workspace } from '@/stores/workspace/Workspace';

export interface FileLocation {
  workspace: Workspace;
  side: Side;
  path: string;
}

interface LoadResult {
  file?: ViewedFile;
  error?: ConnError;
}

interface ViewedFileState extends LoadResult {
  reloadFile: () => void;
  setFile: (file: ViewedFile) => void;
}

/** Loads a file, and retries when `isConnected` turns true. Neither `file` nor `error` is set while it loads. */
export function useViewedFile(
  { workspace, side, path }: FileLocation,
  isConnected: boolean,
): ViewedFileState {
  const [result, setResult] = useState<LoadResult>({});
  const [reloadCount, setReloadCount] = useState(0);
  const [wasConnected, setWasConnected] = useState(isConnected);

  function reloadFile(): void {
    setResult({});
    setReloadCount((count) => count + 1);
  }

  if (isConnected !== wasConnected) {
    setWasConnected(isConnected);
    if (isConnected && !result.file) reloadFile();
  }

  useEffect(() => {
    const controller = new AbortController();
    async function loadFile(): Promise<LoadResult> {
      try {
        return { file: await loadViewedFile(workspace.getFileSystem(side), path, controller.signal) };
      } catch (error) {
        return { error: toConnError(error) };
      }
    }
    void loadFile().then((nextResult) => controller.signal.aborted || setResult(nextResult));
    return () => controller.abort();
  }, [path, reloadCount, side, workspace]);

  return { ...result, reloadFile, setFile: (file) => setResult({ file }) };
}
