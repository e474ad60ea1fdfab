import type { ConnError } from '../errors';
import type { FileSystem } from '../files/FileSystem';

export interface SshEndpoint {
  /** A host name, an IPv4 address or a bracketed IPv6 address. */
  host: string;
  port: number;
  username: string;
}

/** What a transport needs to reach one server. It holds no secret. */
export interface SshProfile extends SshEndpoint {
  id: string;
  /** 0 turns keep-alive messages off. */
  keepAliveSec: number;
  /** The `keyType` of each trusted host key. These types are negotiated first. */
  trustedKeyTypes: string[];
  /** The hop to tunnel through, which may have a `jumpHost` of its own. */
  jumpHost?: SshProfile;
}

export interface HostKey {
  /** The type in the key blob: `ssh-ed25519`, `ecdsa-sha2-nistp256`, `ssh-rsa`. */
  keyType: string;
  /** As `ssh-keygen -l` prints it: `SHA256:` and unpadded base64. */
  fingerprintSha256: string;
}

/**
 * Resolves to accept the key of `hop`. Rejects to refuse it; `connect` then rejects with the same
 * error, and no credential has been requested or sent.
 */
export type HostKeyCallback = (hostKey: HostKey, hop: SshProfile) => Promise<void>;

export type Credential =
  | { type: 'password'; password: string }
  /** `privateKey` is the unencrypted text that `KeyOperations.unlockKey` returns. */
  | { type: 'privateKey'; privateKey: string };

export interface CredentialRequest {
  hop: SshProfile;
  /** The server's methods: `publickey`, `password`, `keyboard-interactive`. */
  acceptedMethods: string[];
  /** True if one credential was accepted and the server demands another. */
  isAdditionalFactor: boolean;
}

/** A keyboard-interactive round that the password does not answer, such as a one-time code. */
export interface LoginChallenge {
  hop: SshProfile;
  title: string;
  instructions: string;
  prompts: { text: string; isSecret: boolean }[];
}

export type ConnectStep = 'connecting' | 'verifyingHost' | 'authenticating';

/** The connect timeout does not run while a callback is pending. A callback that rejects ends the attempt. */
export interface ConnectOptions {
  signal?: AbortSignal;
  /** Called only after the host key of the hop was accepted. */
  getCredential: (request: CredentialRequest) => Promise<Credential>;
  /** Resolves with one answer per prompt. */
  answerChallenge: (challenge: LoginChallenge) => Promise<string[]>;
  onStep?: (step: ConnectStep, hop: SshProfile) => void;
  onBanner?: (text: string, hop: SshProfile) => void;
  /** Called at most once, if an established connection ends other than through `disconnect`. */
  onConnectionLost?: (error: ConnError) => void;
}

export interface ServerInfo {
  /** From the identification string, such as `OpenSSH_9.2p1`. */
  software: string;
  hostKey: HostKey;
}

export type ShellEnd =
  /** `exitCode` is null if the shell was closed or ended by a signal. */
  { type: 'exited'; exitCode: number | null } | { type: 'connectionLost' };

export interface ShellListener {
  onData: (bytes: Uint8Array) => void;
  /** Called exactly once, after the last `onData`. */
  onEnd: (end: ShellEnd) => void;
}

export interface Shell {
  write(bytes: Uint8Array): void;
  resize(cols: number, rows: number): void;
  /** Stops `onData`, and with it the server's output once the channel window is used up. */
  pause(): void;
  resume(): void;
  close(): void;
}

/**
 * One SSH connection; a reconnect uses a new transport. SFTP starts with the first file operation,
 * so a server with only a shell, or only SFTP, is still usable. Every failure is a ConnError.
 */
export interface SshTransport extends FileSystem {
  connect(profile: SshProfile, onHostKey: HostKeyCallback, options: ConnectOptions): Promise<ServerInfo>;
  /** Starts a login shell on an `xterm-256color` PTY. */
  openShell(cols: number, rows: number, listener: ShellListener): Promise<Shell>;
  /** Sends a request that the server must answer, so that a dead connection is reported as lost. */
  checkConnection(): void;
  /** Closes the connection. Pending operations reject with NETWORK_LOST. Safe to call repeatedly. */
  disconnect(): void;
}

/** Returns `host:port`, as shown in errors and prompts. */
export function formatAddress({ host, port }: Pick<SshEndpoint, 'host' | 'port'>): string {
  return `${host}:${port}`;
}

/** Returns `user@host`, with `:port` unless the port is 22. */
export function formatEndpoint({ username, host, port }: SshEndpoint): string {
  return port === 22 ? `${username}@${host}` : `${username}@${host}:${port}`;
}
