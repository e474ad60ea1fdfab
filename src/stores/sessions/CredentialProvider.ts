import { CancelledError } from '@/lib/errors';
import { KeyError } from '@/lib/keys/KeyOperations';
import { ProfileError } from '@/lib/profiles/ProfileError';
import { createAuthError, isRefusedCredential } from '@/lib/ssh/connectionErrors';
import { type Credential, type CredentialRequest, formatAddress } from '@/lib/ssh/SshTransport';
import type { ProfileDraft, SshKey } from '@/lib/storage/records';
import { formatAccount, readSavedPassword } from '@/lib/storage/savedPasswords';

import type { LoginContext } from './LoginContext';

/** Supplies the credentials of one login, from secure storage or from the user. */
export class CredentialProvider {
  /** The keys that the user chose in a sign-in prompt, by profile id. */
  readonly chosenKeys = new Map<string, SshKey>();
  /** By profile id. They are saved only once the login has succeeded. */
  private readonly passwordsToRemember = new Map<string, { hop: ProfileDraft; password: string }>();
  /** The profile id, if the latest credential was its saved password. */
  private savedPasswordHopId: string | null = null;

  constructor(
    private readonly context: LoginContext,
    private readonly signal: AbortSignal,
  ) {}

  async getCredential(hop: ProfileDraft, request: CredentialRequest): Promise<Credential> {
    this.savedPasswordHopId = null;
    if (hop.keyId !== undefined && !request.isAdditionalFactor) {
      const key = this.context.keys.getState().keys.find(({ id }) => id === hop.keyId);
      if (!key) throw createUnusableKeyError(hop, `The key of ${hop.name} is missing`);
      return this.unlockKey(hop, key);
    }
    const isPasswordAccepted = request.acceptedMethods.some((method) => method !== 'publickey');
    const password = isPasswordAccepted ? await this.getSavedPassword(hop) : null;
    return password === null
      ? this.askUser(hop, request, isPasswordAccepted)
      : { type: 'password', password };
  }

  async rememberPasswords(): Promise<void> {
    const { getProfile, rememberPassword } = this.context.profiles.getState();
    for (const { hop, password } of this.passwordsToRemember.values()) {
      const profile = getProfile(hop.id);
      // The editor tests unsaved edits, whose account can differ from that of the saved profile.
      if (!profile || formatAccount(profile) !== formatAccount(hop)) continue;
      if (await rememberPassword(hop.id, password)) continue;
      this.context.toasts.getState().showToast('Secure storage refused the password', 'error');
    }
    this.passwordsToRemember.clear();
  }

  /** Repeating a refused password can get the device banned, so the next login asks for one. */
  handleFailure(error: unknown): void {
    if (this.savedPasswordHopId !== null && isRefusedCredential(error, 'password')) {
      this.context.profiles.getState().markPasswordRefused(this.savedPasswordHopId);
    }
  }

  private async getSavedPassword(hop: ProfileDraft): Promise<string | null> {
    const { getProfile, refusedPasswordIds } = this.context.profiles.getState();
    if (!getProfile(hop.id)?.hasSavedPassword || refusedPasswordIds.includes(hop.id)) return null;
    const saved = await readSavedPassword(this.context.services.secretStore, hop.id);
    if (saved === null) return null;
    if (saved.account === formatAccount(hop)) {
      this.savedPasswordHopId = hop.id;
      return saved.password;
    }

    const { ask } = this.context.prompts.getState();
    const answer = await ask('savedPassword', hop, { savedAccount: saved.account }, this.signal);
    if (answer === null) throw new CancelledError();
    if (answer === 'enterAnother') return null;
    this.passwordsToRemember.set(hop.id, { hop, password: saved.password });
    return saved.password;
  }

  private async askUser(
    hop: ProfileDraft,
    { acceptedMethods }: CredentialRequest,
    isPasswordAccepted: boolean,
  ): Promise<Credential> {
    const profile = this.context.profiles.getState().getProfile(hop.id);
    const canRemember = profile !== undefined && formatAccount(profile) === formatAccount(hop);
    const keys = acceptedMethods.includes('publickey') ? this.context.keys.getState().keys : [];
    if (!isPasswordAccepted && keys.length === 0) {
      throw createAuthError(hop, 'publickey', `Server accepts: ${acceptedMethods.join(', ')}`);
    }

    const { ask } = this.context.prompts.getState();
    const answer = await ask('signIn', hop, { isPasswordAccepted, canRemember, keys }, this.signal);
    if (answer === null) throw new CancelledError();
    if (answer.type === 'key') {
      this.chosenKeys.set(hop.id, answer.key);
      return this.unlockKey(hop, answer.key);
    }
    if (answer.shouldRemember) this.passwordsToRemember.set(hop.id, { hop, password: answer.password });
    return { type: 'password', password: answer.password };
  }

  private async unlockKey(hop: ProfileDraft, key: SshKey): Promise<Credential> {
    const { secretStore, keyOperations } = this.context.services;
    const secret = await secretStore.getSecret(key.id).catch(() => {
      const message = `Secure storage refused to open the key ${key.label}`;
      throw createUnusableKeyError(hop, message, 'Unlock the device and try again.');
    });
    if (secret === null)
      throw createUnusableKeyError(hop, `Secure storage has no private key for ${key.label}`);

    const { ask } = this.context.prompts.getState();
    for (let hasFailed = false; ; hasFailed = true) {
      const passphrase = key.hasPassphrase
        ? await ask('passphrase', hop, { sshKey: key, hasFailed }, this.signal)
        : undefined;
      if (passphrase === null) throw new CancelledError();
      try {
        return { type: 'privateKey', privateKey: await keyOperations.unlockKey(secret, passphrase) };
      } catch (error) {
        if (!(error instanceof KeyError)) throw error;
        if (error.reason === 'wrongPassphrase') continue;
        throw createUnusableKeyError(hop, `Could not use the key ${key.label}`, error.message);
      }
    }
  }
}

function createUnusableKeyError(
  hop: ProfileDraft,
  message: string,
  advice: string = 'Import the key again in Settings, or edit the connection and choose another.',
): ProfileError {
  return new ProfileError('AUTH_FAILED', message, `${formatAddress(hop)} · No key was sent`, advice);
}
