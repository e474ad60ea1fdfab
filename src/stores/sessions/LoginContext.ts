import type { Services } from '@/services/Services';

import type { KeyStore } from '../keyStore';
import type { KnownHostStore } from '../knownHostStore';
import type { ProfileStore } from '../profileStore';
import type { StorageStore } from '../storageStore';
import type { ToastStore } from '../toastStore';
import type { PromptStore } from './promptStore';

/** The stores and services that a login reads and updates. */
export interface LoginContext {
  services: Pick<Services, 'createTransport' | 'secretStore' | 'keyOperations'>;
  storage: StorageStore;
  profiles: ProfileStore;
  keys: KeyStore;
  knownHosts: KnownHostStore;
  prompts: PromptStore;
  toasts: ToastStore;
}
