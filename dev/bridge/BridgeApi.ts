import type { KeyOperations } from '../../src/lib/keys/KeyOperations';
import type { SshTransport } from '../../src/lib/ssh/SshTransport';

/** What the dev process does for the preview, because a browser has neither TCP nor node:crypto. */
export interface BridgeApi {
  createTransport(): Promise<SshTransport>;
  keyOperations: KeyOperations;
}
