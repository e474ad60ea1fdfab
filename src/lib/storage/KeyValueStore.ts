/** Plain storage. It never receives a secret. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** The Keychain or Keystore. Keys match `[\w.-]+`. Every method may reject if the system refuses. */
export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  /** Resolves only if `value` can be read back. */
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
