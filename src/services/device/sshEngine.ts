/* eslint-disable @typescript-eslint/no-require-imports */
import type * as KeysModule from '@/lib/keys/cryptoKeyOperations';
import type { KeyOperations } from '@/lib/keys/KeyOperations';
import type * as TransportModule from '@/lib/ssh/createSsh2Transport';
import type { SshTransport } from '@/lib/ssh/SshTransport';

import { createTcpSocket } from './createTcpSocket';

// ssh2 generates keys and signs as it loads. These wrappers defer that from start-up to the first use.

export function createTransport(): SshTransport {
  const { createSsh2Transport }: typeof TransportModule = require('@/lib/ssh/createSsh2Transport');
  return createSsh2Transport(createTcpSocket);
}

function loadKeyOperations(): KeyOperations {
  return (require('@/lib/keys/cryptoKeyOperations') as typeof KeysModule).keyOperations;
}

export const keyOperations: KeyOperations = {
  importKey: (...args) => loadKeyOperations().importKey(...args),
  generateKey: (...args) => loadKeyOperations().generateKey(...args),
  unlockKey: (...args) => loadKeyOperations().unlockKey(...args),
};
