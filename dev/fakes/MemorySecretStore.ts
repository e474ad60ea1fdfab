import type { SecretStore } from '../../src/lib/storage/KeyValueStore';

export class MemorySecretStore implements SecretStore {
  readonly secrets = new Map<string, string>();
  isRefusing = false;

  async getSecret(key: string): Promise<string | null> {
    this.checkAccess(key);
    return this.secrets.get(key) ?? null;
  }

  async setSecret(key: string, value: string): Promise<void> {
    this.checkAccess(key);
    this.secrets.set(key, value);
  }

  async deleteSecret(key: string): Promise<void> {
    this.checkAccess(key);
    this.secrets.delete(key);
  }

  private checkAccess(key: string): void {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure storage key: ${key}`);
    if (this.isRefusing) throw new Error('Secure storage is not available');
  }
}
