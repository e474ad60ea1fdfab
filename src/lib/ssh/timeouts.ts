export interface Timeouts {
  /** For each stretch of a login between two callbacks, and for starting SFTP or a shell. */
  connectMs: number;
  /** Replaces `connectMs` once the server may be waiting for a push approval or a browser sign-in. */
  approvalMs: number;
  /** The silence after which a probe is sent, if a reply is outstanding. */
  silenceMs: number;
  /** The silence after a probe that counts as a lost connection. */
  probeMs: number;
}

export const DEFAULT_TIMEOUTS: Timeouts = {
  connectMs: 20_000,
  approvalMs: 120_000,
  silenceMs: 5_000,
  probeMs: 15_000,
};
