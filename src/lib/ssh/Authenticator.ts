import { type AnyAuthMethod, type ParsedKey, utils } from 'ssh2';

import { createAuthError } from './connectionErrors';
import { isPasswordPrompt } from './isPasswordPrompt';
import type { ConnectOptions, Credential, LoginChallenge, SshProfile } from './SshTransport';

type AuthMethod = 'publickey' | 'password' | 'keyboard-interactive';

export interface AuthenticatorCallbacks extends Pick<ConnectOptions, 'getCredential' | 'answerChallenge'> {
  onError: (error: Error) => void;
}

/** The state of one factor. A server that demands another factor starts a new one. */
interface Factor {
  isAdditional: boolean;
  acceptedMethods: string[];
  credential: Credential | null;
  hasTriedKeyboardInteractive: boolean;
  /** Once the server has refused an answer, the login fails: nothing is sent a second time. */
  hasSentAnswer: boolean;
  hasSentPassword: boolean;
}

function createFactor(isAdditional: boolean): Factor {
  return {
    isAdditional,
    acceptedMethods: [],
    credential: null,
    hasTriedKeyboardInteractive: false,
    hasSentAnswer: false,
    hasSentPassword: false,
  };
}

/** Chooses the authentication requests of one login. */
export class Authenticator {
  /** The kind of the last answer that was sent, as named in an error. */
  lastMethod: AuthMethod | null = null;
  private readonly hop: SshProfile;
  private readonly callbacks: AuthenticatorCallbacks;
  private factor = createFactor(false);
  private secretErasers: (() => void)[] = [];

  constructor(hop: SshProfile, callbacks: AuthenticatorCallbacks) {
    this.hop = hop;
    this.callbacks = callbacks;
  }

  /** Returns the next request, or throws AUTH_FAILED. `acceptedMethods` is null before the first one. */
  async chooseRequest(acceptedMethods: string[] | null, isPartialSuccess: boolean): Promise<AnyAuthMethod> {
    if (acceptedMethods === null) return { type: 'none', username: this.hop.username };
    if (isPartialSuccess) this.factor = createFactor(true);
    const { factor } = this;
    factor.acceptedMethods = acceptedMethods;
    if (factor.hasSentAnswer) throw this.createRefusalError(this.lastMethod);

    if (acceptedMethods.includes('publickey')) {
      const credential = await this.getCredential();
      if (credential.type === 'privateKey') return this.createKeyRequest(credential.privateKey);
    }
    // Keyboard-interactive comes before password, as in OpenSSH: a PAM stack that asks for a code offers both.
    if (acceptedMethods.includes('keyboard-interactive') && !factor.hasTriedKeyboardInteractive) {
      return this.createKeyboardInteractiveRequest();
    }
    const credential = await this.getCredential();
    if (credential.type === 'password' && acceptedMethods.includes('password')) {
      return this.createPasswordRequest(credential.password);
    }
    throw this.createRefusalError(credential.type === 'password' ? 'password' : 'publickey');
  }

  /** ssh2 keeps its last request for the life of the connection, so the secrets in it are made unusable. */
  eraseSecrets(): void {
    for (const eraseSecret of this.secretErasers) eraseSecret();
    this.secretErasers = [];
    this.factor.credential = null;
  }

  private async getCredential(): Promise<Credential> {
    const { factor, hop } = this;
    factor.credential ??= await this.callbacks.getCredential({
      hop,
      acceptedMethods: factor.acceptedMethods,
      isAdditionalFactor: factor.isAdditional,
    });
    return factor.credential;
  }

  private recordAnswer(method: AuthMethod): void {
    this.lastMethod = method;
    this.factor.hasSentAnswer = true;
  }

  private createRefusalError(method: AuthMethod | null): Error {
    const reason = `Server accepts: ${this.factor.acceptedMethods.join(', ') || 'no method'}`;
    return createAuthError(this.hop, method ?? 'none', reason);
  }

  private createKeyRequest(privateKey: string): AnyAuthMethod {
    const key = utils.parseKey(privateKey);
    if (key instanceof Error || !key.isPrivateKey()) {
      throw createAuthError(this.hop, 'publickey', 'The private key cannot be read');
    }
    const { proxy, revoke } = Proxy.revocable<ParsedKey>(key, {});
    this.secretErasers.push(revoke);
    this.recordAnswer('publickey');
    return { type: 'publickey', username: this.hop.username, key: proxy };
  }

  private createPasswordRequest(password: string): AnyAuthMethod {
    const passwordBytes = Buffer.from(password);
    this.secretErasers.push(() => passwordBytes.fill(0));
    this.recordAnswer('password');
    // ssh2 2.x also takes a Buffer here, which its 1.x typings do not declare.
    return { type: 'password', username: this.hop.username, password: passwordBytes as unknown as string };
  }

  private createKeyboardInteractiveRequest(): AnyAuthMethod {
    this.factor.hasTriedKeyboardInteractive = true;
    return {
      type: 'keyboard-interactive',
      username: this.hop.username,
      // ssh2 answers a round without prompts itself.
      prompt: (title, instructions, _language, ssh2Prompts, finish) => {
        const prompts = ssh2Prompts.map(({ prompt, echo }) => ({ text: prompt, isSecret: !echo }));
        this.answerRound({ hop: this.hop, title, instructions, prompts })
          .then(finish)
          .catch(this.callbacks.onError);
      },
    };
  }

  /** The password answers the first password prompt of a factor. The user answers every other prompt. */
  private async answerRound(round: LoginChallenge): Promise<string[]> {
    const passwordIndex = this.factor.hasSentPassword
      ? -1
      : round.prompts.findIndex((prompt) => isPasswordPrompt(prompt, round));
    const credential = passwordIndex === -1 ? null : await this.getCredential();
    if (credential?.type !== 'password') return this.askUser(round);

    this.factor.hasSentPassword = true;
    this.recordAnswer('password');
    const prompts = round.prompts.filter((_prompt, index) => index !== passwordIndex);
    const answers = prompts.length === 0 ? [] : await this.askUser({ ...round, prompts });
    return [...answers.slice(0, passwordIndex), credential.password, ...answers.slice(passwordIndex)];
  }

  private askUser(challenge: LoginChallenge): Promise<string[]> {
    this.recordAnswer('keyboard-interactive');
    return this.callbacks.answerChallenge(challenge);
  }
}
